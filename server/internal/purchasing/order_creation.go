package purchasing

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/partners"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/numbering"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
)

// MaxLineCount is the maxItems of an order's and a receipt's lines. A longer order could not be edited or received at once.
const MaxLineCount = 500

// DraftOrder is an order for CreateDraftOrders. It has 1 to MaxLineCount lines.
type DraftOrder struct {
	SupplierID uuid.UUID
	Lines      []DraftLine
}

// DraftLine is a line of a DraftOrder.
type DraftLine struct {
	ItemID       uuid.UUID
	Qty          decimal.Decimal
	ExpectedDate calendar.Date
}

// CreatedOrder identifies a new order.
type CreatedOrder struct {
	ID     uuid.UUID
	Number string
}

type newOrder struct {
	supplierID   uuid.UUID
	expectedDate calendar.Date
	notes        string
	lines        []orderLine
}

// createOrder creates a draft.
func createOrder(ctx context.Context, tx *database.Tx, input purchasingapi.PurchaseOrderInput) (purchasingapi.PurchaseOrder, error) {
	if _, err := partners.LoadActivePartner(ctx, tx, input.SupplierID, partnersapi.PartnerKindSupplier); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	lines, err := resolveLines(ctx, tx, input, nil)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	created, err := insertOrders(ctx, tx, input.SiteID, []newOrder{{
		supplierID: input.SupplierID, expectedDate: input.ExpectedDate, notes: optional.TrimText(input.Notes), lines: lines,
	}})
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	return getOrder(ctx, tx, created[0].ID)
}

// CreateDraftOrders creates drafts at default prices with a fixed number of queries, and returns them in
// the order of drafts. An order's expected date is the earliest of its lines.
// An archived supplier, or a partner that is only a customer, is a 422 on supplier_id.
func CreateDraftOrders(ctx context.Context, tx *database.Tx, siteID uuid.UUID, drafts []DraftOrder) ([]CreatedOrder, error) {
	if len(drafts) == 0 {
		return nil, nil
	}
	var supplierIDs, itemIDs []uuid.UUID
	for _, draft := range drafts {
		supplierIDs = append(supplierIDs, draft.SupplierID)
		for _, line := range draft.Lines {
			itemIDs = append(itemIDs, line.ItemID)
		}
	}
	if err := checkSuppliers(ctx, tx, supplierIDs); err != nil {
		return nil, err
	}
	items, err := catalog.LoadItems(ctx, tx, itemIDs, "lines.%d.item_id")
	if err != nil {
		return nil, err
	}
	prices, err := loadLastPrices(ctx, tx, supplierIDs...)
	if err != nil {
		return nil, err
	}
	orders := make([]newOrder, len(drafts))
	for index, draft := range drafts {
		order := newOrder{supplierID: draft.SupplierID, expectedDate: draft.Lines[0].ExpectedDate}
		for lineIndex, line := range draft.Lines {
			order.expectedDate = calendar.Earlier(order.expectedDate, line.ExpectedDate)
			order.lines = append(order.lines, orderLine{
				id:           uuid.Must(uuid.NewV7()),
				itemID:       line.ItemID,
				qty:          line.Qty,
				price:        prices.getDefaultPrice(draft.SupplierID, items[lineIndex]),
				expectedDate: line.ExpectedDate,
			})
		}
		orders[index], items = order, items[len(draft.Lines):]
	}
	return insertOrders(ctx, tx, siteID, orders)
}

func checkSuppliers(ctx context.Context, tx *database.Tx, ids []uuid.UUID) error {
	unusable, err := db.New(tx).ListUnusableSuppliers(ctx, db.ListUnusableSuppliersParams{CompanyID: tx.Actor.CompanyID, Ids: ids})
	if err != nil || len(unusable) == 0 {
		return err
	}
	code := "wrong_kind"
	if unusable[0].Archived {
		code = "archived"
	}
	return apperror.Invalid("supplier_id", code, "partner %s is not an active supplier", unusable[0].Name).WithValue("name", unusable[0].Name)
}

func insertOrders(ctx context.Context, tx *database.Tx, siteID uuid.UUID, orders []newOrder) ([]CreatedOrder, error) {
	site, err := tx.Actor.GetSite(siteID)
	if err != nil {
		return nil, err
	}
	numbers, err := numbering.TakeNumbers(ctx, tx, numbering.PurchaseOrder, site.GetDate(tx.Now), len(orders))
	if err != nil {
		return nil, err
	}
	orderRows := db.InsertOrdersParams{CompanyID: tx.Actor.CompanyID, SiteID: siteID, Numbers: numbers}
	lineRows := db.UpsertOrderLinesParams{CompanyID: tx.Actor.CompanyID}
	created := make([]CreatedOrder, len(orders))
	for index, order := range orders {
		id := uuid.Must(uuid.NewV7())
		created[index] = CreatedOrder{ID: id, Number: numbers[index]}
		orderRows.Ids = append(orderRows.Ids, id)
		orderRows.SupplierIds = append(orderRows.SupplierIds, order.supplierID)
		orderRows.ExpectedDates = append(orderRows.ExpectedDates, order.expectedDate)
		orderRows.Notes = append(orderRows.Notes, order.notes)
		orderRows.Totals = append(orderRows.Totals, computeTotal(tx.Actor.Currency, order.lines))
		appendLineRows(&lineRows, id, order.lines)
		tx.Publish(commonapi.RecordTypePurchaseOrder, event.Created, id, siteID)
	}
	if err := db.New(tx).InsertOrders(ctx, orderRows); err != nil {
		return nil, err
	}
	return created, db.New(tx).UpsertOrderLines(ctx, lineRows)
}
