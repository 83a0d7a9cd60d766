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
	"taktline/server/internal/platform/paging"
)

func listDepartments(ctx context.Context, tx *database.Tx, filter identityapi.ListDepartmentsParams) (identityapi.DepartmentPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return identityapi.DepartmentPage{}, err
	}
	page, err := paging.ParsePage[string](filter.Limit, filter.Cursor)
	if err != nil {
		return identityapi.DepartmentPage{}, err
	}
	rows, err := db.New(tx).ListDepartments(ctx, db.ListDepartmentsParams{
		CompanyID: tx.Actor.CompanyID,
		SiteIds:   siteIDs,
		Pattern:   paging.BuildSearchPattern(filter.Q),
		AfterName: page.AfterValue,
		AfterID:   page.AfterID,
		RowLimit:  page.RowLimit,
	})
	if err != nil {
		return identityapi.DepartmentPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListDepartmentsRow) paging.Key[string] {
		return paging.Key[string]{Value: row.SortName, ID: row.Department.ID}
	})
	departments := make([]identityapi.Department, len(rows))
	for index, row := range rows {
		departments[index] = convertDepartment(row)
	}
	return identityapi.DepartmentPage{Data: departments, NextCursor: nextCursor}, err
}

func getDepartment(ctx context.Context, tx *database.Tx, id uuid.UUID) (identityapi.Department, error) {
	rows, err := db.New(tx).ListDepartments(ctx, db.ListDepartmentsParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1,
	})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeDepartment, id); err != nil {
		return identityapi.Department{}, err
	}
	return convertDepartment(rows[0]), nil
}

func createDepartment(ctx context.Context, tx *database.Tx, input identityapi.DepartmentInput) (identityapi.Department, error) {
	if _, err := tx.Actor.GetSite(input.SiteID); err != nil {
		return identityapi.Department{}, err
	}
	id, err := db.New(tx).InsertDepartment(ctx, db.InsertDepartmentParams{
		CompanyID: tx.Actor.CompanyID, SiteID: input.SiteID, Name: strings.TrimSpace(input.Name),
	})
	if err != nil {
		return identityapi.Department{}, err
	}
	tx.Publish(commonapi.RecordTypeDepartment, event.Created, id, input.SiteID)
	return getDepartment(ctx, tx, id)
}

func updateDepartment(ctx context.Context, tx *database.Tx, id uuid.UUID, input identityapi.DepartmentInput) (identityapi.Department, error) {
	stored, err := lockDepartment(ctx, tx, id)
	if err != nil {
		return identityapi.Department{}, err
	}
	if err := apperror.CheckVersion(input.Version, stored.Version); err != nil {
		return identityapi.Department{}, err
	}
	if input.SiteID != stored.SiteID {
		return identityapi.Department{}, apperror.Invalid("site_id", "invalid", "site_id must stay %s", stored.SiteID)
	}
	err = db.New(tx).UpdateDepartment(ctx, db.UpdateDepartmentParams{ID: id, CompanyID: tx.Actor.CompanyID, Name: strings.TrimSpace(input.Name)})
	if err != nil {
		return identityapi.Department{}, err
	}
	tx.Publish(commonapi.RecordTypeDepartment, event.Updated, id, stored.SiteID)
	return getDepartment(ctx, tx, id)
}

func deleteDepartment(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	stored, err := lockDepartment(ctx, tx, id)
	if err != nil {
		return err
	}
	tx.Publish(commonapi.RecordTypeDepartment, event.Deleted, id, stored.SiteID)
	err = db.New(tx).DeleteDepartment(ctx, db.DeleteDepartmentParams{ID: id, CompanyID: tx.Actor.CompanyID})
	return database.MapInUse(err, commonapi.RecordTypeDepartment, id)
}

func lockDepartment(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.Department, error) {
	stored, err := db.New(tx).LockDepartment(ctx, db.LockDepartmentParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	return stored, database.MapNoRows(err, commonapi.RecordTypeDepartment, id)
}

func convertDepartment(row db.ListDepartmentsRow) identityapi.Department {
	return identityapi.Department{
		ID:        row.Department.ID,
		SiteID:    row.Department.SiteID,
		SiteName:  row.SiteName,
		Name:      row.Department.Name,
		UserCount: row.UserCount,
		Version:   row.Department.Version,
	}
}
