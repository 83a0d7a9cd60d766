package identity

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/paging"
)

func listRoles(ctx context.Context, tx *database.Tx, filter identityapi.ListRolesParams) (identityapi.RolePage, error) {
	page, err := paging.ParsePage[string](filter.Limit, filter.Cursor)
	if err != nil {
		return identityapi.RolePage{}, err
	}
	rows, err := db.New(tx).ListRoles(ctx, db.ListRolesParams{
		CompanyID: tx.Actor.CompanyID,
		SiteIds:   tx.Actor.GetSiteIDs(),
		Pattern:   paging.BuildSearchPattern(filter.Q),
		AfterName: page.AfterValue,
		AfterID:   page.AfterID,
		RowLimit:  page.RowLimit,
	})
	if err != nil {
		return identityapi.RolePage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListRolesRow) paging.Key[string] {
		return paging.Key[string]{Value: row.SortName, ID: row.Role.ID}
	})
	roles := make([]identityapi.Role, len(rows))
	for index, row := range rows {
		roles[index] = convertRole(tx.Actor, row)
	}
	return identityapi.RolePage{Data: roles, NextCursor: nextCursor}, err
}

func getRole(ctx context.Context, tx *database.Tx, id uuid.UUID) (identityapi.Role, error) {
	rows, err := db.New(tx).ListRoles(ctx, db.ListRolesParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1,
	})
	if err != nil {
		return identityapi.Role{}, err
	}
	if len(rows) == 0 {
		return identityapi.Role{}, apperror.NotFound(commonapi.RecordTypeRole, id).WithField("role_id")
	}
	return convertRole(tx.Actor, rows[0]), nil
}

func createRole(ctx context.Context, tx *database.Tx, input identityapi.RoleInput) (identityapi.Role, error) {
	if err := checkHoldsPermissions(tx.Actor, input.Permissions); err != nil {
		return identityapi.Role{}, err
	}
	id, err := db.New(tx).InsertRole(ctx, db.InsertRoleParams{
		CompanyID: tx.Actor.CompanyID, Name: strings.TrimSpace(input.Name), Permissions: normalizePermissions(input.Permissions),
	})
	if err != nil {
		return identityapi.Role{}, err
	}
	tx.Publish(commonapi.RecordTypeRole, event.Created, id, uuid.Nil)
	return getRole(ctx, tx, id)
}

func updateRole(ctx context.Context, tx *database.Tx, id uuid.UUID, input identityapi.RoleInput) (identityapi.Role, error) {
	err := changeAccess(ctx, tx, func() error {
		stored, err := getRole(ctx, tx, id)
		if err != nil {
			return err
		}
		if err := checkHoldsPermissions(tx.Actor, slices.Concat(stored.Permissions, input.Permissions)); err != nil {
			return err
		}
		if err := apperror.CheckVersion(input.Version, stored.Version); err != nil {
			return err
		}
		return db.New(tx).UpdateRole(ctx, db.UpdateRoleParams{
			ID: id, CompanyID: tx.Actor.CompanyID, Name: strings.TrimSpace(input.Name), Permissions: normalizePermissions(input.Permissions),
		})
	})
	if err != nil {
		return identityapi.Role{}, err
	}
	tx.Publish(commonapi.RecordTypeRole, event.Updated, id, uuid.Nil)
	return getRole(ctx, tx, id)
}

func deleteRole(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if err := checkGrant(ctx, tx, &id, nil); err != nil {
		return err
	}
	tx.Publish(commonapi.RecordTypeRole, event.Deleted, id, uuid.Nil)
	err := db.New(tx).DeleteRole(ctx, db.DeleteRoleParams{ID: id, CompanyID: tx.Actor.CompanyID})
	return database.MapInUse(err, commonapi.RecordTypeRole, id)
}

// normalizePermissions returns permissions without duplicates, in the order of allPermissions.
func normalizePermissions(permissions []commonapi.Permission) []string {
	return slices.DeleteFunc(slices.Clone(allPermissions), func(name string) bool {
		return !slices.Contains(permissions, commonapi.Permission(name))
	})
}

func convertRole(actor *access.Actor, row db.ListRolesRow) identityapi.Role {
	permissions := convertPermissions(row.Role.Permissions)
	canEdit := actor.Can(commonapi.PermissionUserManage) && checkHoldsPermissions(actor, permissions) == nil
	return identityapi.Role{
		ID:          row.Role.ID,
		Name:        row.Role.Name,
		Permissions: permissions,
		UserCount:   row.UserCount,
		Version:     row.Role.Version,
		AllowedActions: access.ListActions(
			access.AllowIf(identityapi.RoleActionEdit, canEdit),
			access.AllowIf(identityapi.RoleActionDelete, canEdit && !row.IsAssigned),
		),
	}
}
