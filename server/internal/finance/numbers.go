package finance

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/numbering"
)

// takeDatedNumber returns the number and the issue date of a document that is issued now.
func takeDatedNumber(ctx context.Context, tx *database.Tx, prefix numbering.Prefix, siteID uuid.UUID) (string, calendar.Date, error) {
	site, err := tx.Actor.GetSite(siteID)
	if err != nil {
		return "", calendar.Date{}, err
	}
	today := site.GetDate(tx.Now)
	number, err := numbering.TakeNumber(ctx, tx, prefix, today)
	return number, today, err
}
