package planning

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/platform/database"
)

// lockSite serializes the planning commands of a site until tx ends. A site that is not the actor's is a 404.
func lockSite(ctx context.Context, tx *database.Tx, siteID uuid.UUID) error {
	if _, err := tx.Actor.GetSite(siteID); err != nil {
		return err
	}
	return db.New(tx).LockSitePlanning(ctx, db.LockSitePlanningParams{SiteID: siteID})
}
