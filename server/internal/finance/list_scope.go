package finance

import (
	"github.com/google/uuid"

	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/paging"
)

// listScope is the sites and the page of a list. Every list of this module is ordered by id.
type listScope struct {
	paging.Page[struct{}]
	siteIDs []uuid.UUID
}

func parseListScope(tx *database.Tx, siteID *uuid.UUID, limit *int, cursor *string) (listScope, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(siteID)
	if err != nil {
		return listScope{}, err
	}
	page, err := paging.ParsePage[struct{}](limit, cursor)
	return listScope{Page: page, siteIDs: siteIDs}, err
}

func cutPage[Row any](scope listScope, rows []Row, getID func(Row) uuid.UUID) ([]Row, *string, error) {
	return paging.CutPage(scope.Page, rows, func(row Row) paging.Key[struct{}] { return paging.Key[struct{}]{ID: getID(row)} })
}

// getOnlyRow returns the record that a list query, filtered by id, has loaded.
func getOnlyRow[Row any](rows []Row, err error, recordType commonapi.RecordType, id uuid.UUID) (Row, error) {
	var none Row
	if err := database.RequireRow(rows, err, recordType, id); err != nil {
		return none, err
	}
	return rows[0], nil
}
