package inventory

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/platform/database"
)

// CreateDefaultLocation creates the location that a new site's postings use when they name none.
func CreateDefaultLocation(ctx context.Context, tx *database.Tx, siteID uuid.UUID) error {
	return db.New(tx).InsertDefaultLocation(ctx, db.InsertDefaultLocationParams{CompanyID: tx.Actor.CompanyID, SiteID: siteID})
}
