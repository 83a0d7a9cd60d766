package inventory

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

// maxCandidateCount is the most items that a list looks up by id. With more, a scan in list order fills a page sooner.
const maxCandidateCount = 300

func parseListFilter[Value any](tx *database.Tx, siteID *uuid.UUID, limit *int, cursor *string) ([]uuid.UUID, paging.Page[Value], error) {
	page, err := paging.ParsePage[Value](limit, cursor)
	if err != nil {
		return nil, page, err
	}
	siteIDs, err := tx.Actor.ResolveSiteFilter(siteID)
	return siteIDs, page, err
}

// lotSortValue orders stock rows: by item name, then within the item.
type lotSortValue struct{ Name, Key string }

func listStockLots(ctx context.Context, tx *database.Tx, filter inventoryapi.ListStockLotsParams) (inventoryapi.StockLotPage, error) {
	siteIDs, page, err := parseListFilter[lotSortValue](tx, filter.SiteID, filter.Limit, filter.Cursor)
	if err != nil {
		return inventoryapi.StockLotPage{}, err
	}
	itemIDs, err := listCandidateItemIDs(ctx, tx, siteIDs, filter)
	if err != nil {
		return inventoryapi.StockLotPage{}, err
	}
	after := optional.Get(page.AfterValue)
	rows, err := db.New(tx).ListLots(ctx, db.ListLotsParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, ItemIds: itemIDs, LocationID: filter.LocationID, Lot: filter.Lot,
		Status: (*string)(filter.Status), Pattern: paging.BuildSearchPattern(filter.Q),
		AfterID: page.AfterID, AfterName: after.Name, AfterKey: after.Key, RowLimit: page.RowLimit,
	})
	if err != nil {
		return inventoryapi.StockLotPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListLotsRow) paging.Key[lotSortValue] {
		return paging.Key[lotSortValue]{Value: lotSortValue{row.SortName, row.SortKey}, ID: row.ItemID}
	})
	lots := make([]inventoryapi.StockLot, len(rows))
	for index, row := range rows {
		lots[index] = inventoryapi.StockLot{
			ID:     uuid.NewSHA1(row.ID, []byte(row.Status)),
			ItemID: row.ItemID, Sku: row.Sku, ItemName: row.ItemName, Unit: row.Unit, HasIntegerQty: row.HasIntegerQty,
			SiteID: row.SiteID, SiteName: getSiteName(tx.Actor, row.SiteID), LocationID: row.LocationID, LocationCode: row.LocationCode,
			Lot: row.Lot, Qty: row.Qty, Status: inventoryapi.StockLotStatus(row.Status), ReceivedAt: row.ReceivedAt,
		}
	}
	result := inventoryapi.StockLotPage{Data: lots, NextCursor: nextCursor}
	if err == nil && page.AfterID == nil && filter.ItemID == nil && filter.LocationID == nil {
		result.Summary, err = summarizeStock(ctx, tx, siteIDs)
	}
	return result, err
}

func summarizeStock(ctx context.Context, tx *database.Tx, siteIDs []uuid.UUID) (*inventoryapi.StockSummary, error) {
	row, err := db.New(tx).SummarizeStock(ctx, db.SummarizeStockParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs})
	return &inventoryapi.StockSummary{
		ItemCount: row.ItemCount, ReservedItemCount: row.ReservedItemCount, QuarantineItemCount: row.QuarantineItemCount,
		Value: tx.Actor.RevealCost(row.Value),
	}, err
}

// listCandidateItemIDs narrows a selective filter to its items, so that ListLots does not visit the whole catalog.
// It returns nil for all items.
func listCandidateItemIDs(ctx context.Context, tx *database.Tx, siteIDs []uuid.UUID, filter inventoryapi.ListStockLotsParams) ([]uuid.UUID, error) {
	switch pattern := paging.BuildSearchPattern(filter.Q); {
	case filter.ItemID != nil:
		return []uuid.UUID{*filter.ItemID}, nil
	case filter.LocationID != nil:
		return db.New(tx).ListItemIDsAtLocation(ctx, db.ListItemIDsAtLocationParams{CompanyID: tx.Actor.CompanyID, LocationID: *filter.LocationID})
	case pattern != nil:
		return keepIfSelective(db.New(tx).ListMatchingItemIDs(ctx, db.ListMatchingItemIDsParams{
			CompanyID: tx.Actor.CompanyID, Pattern: *pattern, RowLimit: maxCandidateCount + 1,
		}))
	case filter.Status != nil && *filter.Status != inventoryapi.StockLotStatusAvailable:
		return db.New(tx).ListItemIDsWithClaims(ctx, db.ListItemIDsWithClaimsParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs})
	}
	return keepIfSelective(db.New(tx).ListStockedItemIDs(ctx, db.ListStockedItemIDsParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, RowLimit: maxCandidateCount + 1,
	}))
}

func keepIfSelective(itemIDs []uuid.UUID, err error) ([]uuid.UUID, error) {
	if len(itemIDs) > maxCandidateCount {
		return nil, err
	}
	return itemIDs, err
}

// getSiteName returns the name of one of the actor's sites.
func getSiteName(actor *access.Actor, siteID uuid.UUID) string {
	site, _ := actor.GetSite(siteID)
	return site.Name
}
