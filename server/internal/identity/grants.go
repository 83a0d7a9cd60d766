package identity

import (
	"bytes"
	"context"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

// checkHoldsPermissions returns a 403 unless actor has all of permissions.
func checkHoldsPermissions(actor *access.Actor, permissions []commonapi.Permission) error {
	for _, permission := range permissions {
		if !actor.Can(permission) {
			return apperror.New(http.StatusForbidden, "exceeds_own_access", "the caller lacks permission %s", permission).
				WithValue("permission", permission)
		}
	}
	return nil
}

// checkHoldsAccess returns a 403 unless actor has every permission and site of another user.
// Without it, setting that user's password would grant actor the difference.
func checkHoldsAccess(actor *access.Actor, permissions []string, siteIDs []uuid.UUID) error {
	for _, siteID := range siteIDs {
		if _, err := actor.GetSite(siteID); err != nil {
			return apperror.New(http.StatusForbidden, "exceeds_own_access", "the caller lacks site %s", siteID)
		}
	}
	return checkHoldsPermissions(actor, convertPermissions(permissions))
}

// checkGrant refuses a role or site that goes beyond the actor's own. roleID is nil for no role.
func checkGrant(ctx context.Context, tx *database.Tx, roleID *uuid.UUID, siteIDs []uuid.UUID) error {
	for _, siteID := range siteIDs {
		if _, err := tx.Actor.GetSite(siteID); err != nil {
			return apperror.NotFound(commonapi.RecordTypeSite, siteID).WithField("site_ids")
		}
	}
	if roleID == nil {
		return nil
	}
	role, err := getRole(ctx, tx, *roleID)
	if err != nil {
		return err
	}
	return checkHoldsPermissions(tx.Actor, role.Permissions)
}

// changeAccess runs change under the company's access lock, and refuses it if a site loses its last admin:
// an active user with every permission. No one grants what they lack, so that loss could not be undone.
func changeAccess(ctx context.Context, tx *database.Tx, change func() error) error {
	queries := db.New(tx)
	if err := queries.LockAccessChanges(ctx, db.LockAccessChangesParams{CompanyID: tx.Actor.CompanyID}); err != nil {
		return err
	}
	parameters := db.ListAdministeredSitesParams{CompanyID: tx.Actor.CompanyID, AllPermissions: allPermissions}
	sitesBefore, err := queries.ListAdministeredSites(ctx, parameters)
	if err != nil {
		return err
	}
	if err := change(); err != nil {
		return err
	}
	sitesAfter, err := queries.ListAdministeredSites(ctx, parameters)
	if err != nil {
		return err
	}
	for _, site := range sitesBefore {
		if !slices.ContainsFunc(sitesAfter, func(after db.ListAdministeredSitesRow) bool { return after.ID == site.ID }) {
			return apperror.Conflict("last_admin", "site %s would have no active user with every permission", site.Name).
				WithValue("site_name", site.Name)
		}
	}
	return nil
}

// normalizeIDs returns ids sorted and without duplicates. The result is never nil.
func normalizeIDs(ids []uuid.UUID) []uuid.UUID {
	sorted := append([]uuid.UUID{}, ids...)
	slices.SortFunc(sorted, func(first, second uuid.UUID) int { return bytes.Compare(first[:], second[:]) })
	return slices.Compact(sorted)
}
