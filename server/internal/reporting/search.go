package reporting

import (
	"context"
	"strings"
	"unicode/utf8"

	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/reporting/internal/db"
	"taktline/server/internal/reporting/reportingapi"
)

const (
	maxSearchRowCountPerType = 10
	// minCodeSearchLength is the length of a trigram. No index serves a shorter part of a document number or a lot.
	minCodeSearchLength = 3
)

// searchedTypes are in the order of the results. Lots are searched for those who may read locations.
var searchedTypes = []commonapi.RecordType{
	commonapi.RecordTypeItem, commonapi.RecordTypePartner, commonapi.RecordTypeSalesOrder, commonapi.RecordTypeWorkOrder,
	commonapi.RecordTypePurchaseOrder, commonapi.RecordTypeQuote, commonapi.RecordTypeInvoice, commonapi.RecordTypeAsset,
	commonapi.RecordTypeLocation,
}

func searchRecords(ctx context.Context, tx *database.Tx, filter reportingapi.ListSearchResultsParams) (reportingapi.SearchResultPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return reportingapi.SearchResultPage{}, err
	}
	if err := useCustomPlans(ctx, tx); err != nil {
		return reportingapi.SearchResultPage{}, err
	}
	readableTypes := []string{}
	for _, recordType := range searchedTypes {
		if tx.Actor.CanRead(recordType) {
			readableTypes = append(readableTypes, string(recordType))
		}
	}
	search := db.SearchParams{
		CompanyID: tx.Actor.CompanyID,
		SiteIds:   siteIDs,
		Types:     readableTypes,
		Text:      strings.TrimSpace(filter.Q),
		Pattern:   optional.Get(paging.BuildSearchPattern(&filter.Q)),
		RowLimit:  maxSearchRowCountPerType,
	}
	if utf8.RuneCountInString(search.Text) >= minCodeSearchLength {
		search.CodePattern = &search.Pattern
	}
	rows, err := db.New(tx).Search(ctx, search)
	results := make([]reportingapi.SearchResult, len(rows))
	for index, row := range rows {
		results[index] = reportingapi.SearchResult{
			RecordType: commonapi.RecordType(row.RecordType),
			RecordID:   row.RecordID,
			Title:      row.Title,
			Reference:  row.Reference,
			Lot:        optional.OmitZero(row.Lot),
		}
	}
	return reportingapi.SearchResultPage{Data: results}, err
}
