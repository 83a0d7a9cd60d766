package scanning

import (
	"context"
	"fmt"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/scanning/internal/db"
	"taktline/server/internal/scanning/scanningapi"
)

const codePageSize = 2000

// recordTypes names the record type whose read permission applies to each row of scan_codes.
var recordTypes = map[scanningapi.ScanType]commonapi.RecordType{
	scanningapi.ScanTypeItem:          commonapi.RecordTypeItem,
	scanningapi.ScanTypeLocation:      commonapi.RecordTypeLocation,
	scanningapi.ScanTypeLot:           commonapi.RecordTypeStockMove,
	scanningapi.ScanTypeWorkOrder:     commonapi.RecordTypeWorkOrder,
	scanningapi.ScanTypePurchaseOrder: commonapi.RecordTypePurchaseOrder,
	scanningapi.ScanTypeSalesOrder:    commonapi.RecordTypeSalesOrder,
	scanningapi.ScanTypeAsset:         commonapi.RecordTypeAsset,
}

// canScan admits everyone to assets, because anyone may report a breakdown.
func canScan(actor *access.Actor, scanType scanningapi.ScanType) bool {
	return scanType == scanningapi.ScanTypeAsset || actor.CanRead(recordTypes[scanType])
}

func listScanCodes(ctx context.Context, tx *database.Tx, filter scanningapi.ListScanCodesParams) (scanningapi.ScanCodePage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return scanningapi.ScanCodePage{}, err
	}
	page, err := paging.ParsePage[string](new(codePageSize), filter.Cursor)
	scanType := optional.GetOr(filter.Type, scanningapi.ScanTypeItem)
	if err != nil || !canScan(tx.Actor, scanType) {
		return scanningapi.ScanCodePage{Data: []scanningapi.ScanMatch{}}, err
	}
	rows, err := db.New(tx).ListActiveCodes(ctx, db.ListActiveCodesParams{
		CompanyID: tx.Actor.CompanyID,
		SiteIds:   siteIDs,
		Type:      string(scanType),
		AfterID:   optional.Get(page.AfterID),
		AfterLot:  optional.Get(page.AfterValue),
		RowLimit:  page.RowLimit,
	})
	if err != nil {
		return scanningapi.ScanCodePage{}, fmt.Errorf("list %s codes: %w", scanType, err)
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ScanCode) paging.Key[string] {
		return paging.Key[string]{Value: row.Lot, ID: row.ID}
	})
	return scanningapi.ScanCodePage{Data: convertMatches(rows), NextCursor: nextCursor}, err
}

// convertMatches merges the rows that one lot has at several locations. They must be adjacent.
func convertMatches(rows []db.ScanCode) []scanningapi.ScanMatch {
	matches := make([]scanningapi.ScanMatch, 0, len(rows))
	for index, row := range rows {
		if index > 0 && rows[index-1].Type == row.Type && rows[index-1].ID == row.ID && rows[index-1].Lot == row.Lot {
			continue
		}
		match := scanningapi.ScanMatch{
			Type:    scanningapi.ScanType(row.Type),
			ID:      row.ID,
			Code:    row.Code,
			Name:    row.Name,
			SiteID:  row.SiteID,
			Barcode: row.Barcode,
			Lot:     optional.OmitZero(row.Lot),
		}
		if row.Unit != "" {
			match.SiteID, match.Unit, match.HasIntegerQty = nil, &row.Unit, &row.HasIntegerQty
		}
		matches = append(matches, match)
	}
	return matches
}
