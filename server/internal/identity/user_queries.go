package identity

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listUsers(ctx context.Context, tx *database.Tx, filter identityapi.ListUsersParams) (identityapi.UserPage, error) {
	rows, nextCursor, err := listUserRows(ctx, tx, filter, filter.SiteID == nil)
	users := make([]identityapi.User, len(rows))
	for index, row := range rows {
		users[index] = convertUser(tx.Actor, row)
	}
	return identityapi.UserPage{Data: users, NextCursor: nextCursor}, err
}

func listColleagues(ctx context.Context, tx *database.Tx, filter identityapi.ListColleaguesParams) (identityapi.ColleaguePage, error) {
	userFilter := identityapi.ListUsersParams{Limit: filter.Limit, Cursor: filter.Cursor, Q: filter.Q, SiteID: filter.SiteID}
	if !optional.Get(filter.IncludesDeactivated) {
		userFilter.Status = new(identityapi.UserStatusActive)
	}
	rows, nextCursor, err := listUserRows(ctx, tx, userFilter, false)
	colleagues := make([]identityapi.Colleague, len(rows))
	for index, row := range rows {
		colleagues[index] = identityapi.Colleague{ID: row.User.ID, Name: row.User.Name, RoleName: row.RoleName}
	}
	return identityapi.ColleaguePage{Data: colleagues, NextCursor: nextCursor}, err
}

// listUserRows returns a page of users and the next cursor. includesSiteless adds the users without any site.
func listUserRows(ctx context.Context, tx *database.Tx, filter identityapi.ListUsersParams, includesSiteless bool) ([]db.ListUsersRow, *string, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return nil, nil, err
	}
	page, err := paging.ParsePage[string](filter.Limit, filter.Cursor)
	if err != nil {
		return nil, nil, err
	}
	parameters := db.ListUsersParams{
		CompanyID:        tx.Actor.CompanyID,
		SiteIds:          siteIDs,
		IncludesSiteless: includesSiteless,
		Pattern:          paging.BuildSearchPattern(filter.Q),
		AfterName:        page.AfterValue,
		AfterID:          page.AfterID,
		RowLimit:         page.RowLimit,
	}
	if filter.Status != nil {
		parameters.Active = new(*filter.Status == identityapi.UserStatusActive)
	}
	rows, err := db.New(tx).ListUsers(ctx, parameters)
	if err != nil {
		return nil, nil, err
	}
	return paging.CutPage(page, rows, func(row db.ListUsersRow) paging.Key[string] {
		return paging.Key[string]{Value: row.SortName, ID: row.User.ID}
	})
}

func getUser(ctx context.Context, tx *database.Tx, id uuid.UUID) (identityapi.User, error) {
	row, err := getUserRow(ctx, tx, id)
	return convertUser(tx.Actor, row), err
}

func getUserRow(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.ListUsersRow, error) {
	rows, err := db.New(tx).ListUsers(ctx, db.ListUsersParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), IncludesSiteless: true, ID: &id, RowLimit: 1,
	})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeUser, id); err != nil {
		return db.ListUsersRow{}, err
	}
	return rows[0], nil
}

func convertUser(actor *access.Actor, row db.ListUsersRow) identityapi.User {
	user := row.User
	canManage := checkHoldsAccess(actor, row.Permissions, user.SiteIds) == nil
	return identityapi.User{
		ID:              user.ID,
		Email:           user.Email,
		Name:            user.Name,
		RoleID:          user.RoleID,
		RoleName:        row.RoleName,
		SiteIds:         user.SiteIds,
		SiteNames:       row.SiteNames,
		DepartmentIds:   user.DepartmentIds,
		DepartmentNames: row.DepartmentNames,
		Active:          user.Active,
		HasPassword:     user.PasswordHash != nil,
		Version:         user.Version,
		AllowedActions: access.ListActions(
			access.AllowIf(identityapi.UserActionEdit, canManage),
			access.AllowIf(identityapi.UserActionDeactivate, canManage && user.Active),
			access.AllowIf(identityapi.UserActionActivate, canManage && !user.Active),
			access.AllowIf(identityapi.UserActionInvite, canManage && user.Active && user.PasswordHash == nil),
		),
	}
}
