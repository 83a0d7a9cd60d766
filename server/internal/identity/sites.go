package identity

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

// CreateSite creates a site and assigns it to the actor, and to all admins unless the actor is one.
// The caller must create its default location.
func CreateSite(ctx context.Context, tx *database.Tx, input identityapi.SiteInput) (identityapi.Site, error) {
	queries := db.New(tx)
	site, err := queries.InsertSite(ctx, db.InsertSiteParams{
		CompanyID: tx.Actor.CompanyID,
		Name:      strings.TrimSpace(input.Name),
		Timezone:  input.Timezone,
		Address:   optional.TrimText(input.Address),
	})
	if err != nil {
		return identityapi.Site{}, err
	}
	tx.Publish(commonapi.RecordTypeSite, event.Created, site.ID, uuid.Nil)
	if err := queries.AssignSite(ctx, db.AssignSiteParams{ID: tx.Actor.UserID, CompanyID: tx.Actor.CompanyID, SiteID: site.ID}); err != nil {
		return identityapi.Site{}, err
	}
	// Without an admin at the site, no one could change or deactivate its creator.
	err = queries.AssignSiteToAdmins(ctx, db.AssignSiteToAdminsParams{CompanyID: tx.Actor.CompanyID, SiteID: site.ID, AllPermissions: allPermissions})
	return convertSite(site), err
}

func listSites(ctx context.Context, tx *database.Tx) (identityapi.SitePage, error) {
	rows, err := db.New(tx).ListSites(ctx, db.ListSitesParams{CompanyID: tx.Actor.CompanyID, Ids: tx.Actor.GetSiteIDs()})
	sites := make([]identityapi.Site, len(rows))
	for index, row := range rows {
		sites[index] = convertSite(row)
	}
	return identityapi.SitePage{Data: sites}, err
}

func getSite(ctx context.Context, tx *database.Tx, id uuid.UUID) (identityapi.Site, error) {
	if _, err := tx.Actor.GetSite(id); err != nil {
		return identityapi.Site{}, err
	}
	rows, err := db.New(tx).ListSites(ctx, db.ListSitesParams{CompanyID: tx.Actor.CompanyID, Ids: []uuid.UUID{id}})
	if err != nil {
		return identityapi.Site{}, err
	}
	return convertSite(rows[0]), nil
}

func updateSite(ctx context.Context, tx *database.Tx, id uuid.UUID, input identityapi.SiteInput) (identityapi.Site, error) {
	queries := db.New(tx)
	storedVersion, err := queries.LockSite(ctx, db.LockSiteParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return identityapi.Site{}, database.MapNoRows(err, commonapi.RecordTypeSite, id)
	}
	if err := apperror.CheckVersion(input.Version, storedVersion); err != nil {
		return identityapi.Site{}, err
	}
	site, err := queries.UpdateSite(ctx, db.UpdateSiteParams{
		ID:        id,
		CompanyID: tx.Actor.CompanyID,
		Name:      strings.TrimSpace(input.Name),
		Timezone:  input.Timezone,
		Address:   optional.TrimText(input.Address),
	})
	tx.Publish(commonapi.RecordTypeSite, event.Updated, id, id)
	return convertSite(site), err
}

func convertSite(site db.Site) identityapi.Site {
	return identityapi.Site{ID: site.ID, Name: site.Name, Timezone: site.Timezone, Address: site.Address, Version: site.Version}
}
