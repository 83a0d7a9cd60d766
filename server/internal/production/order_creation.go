package production

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/numbering"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/production/internal/db"
	"taktline/server/internal/production/productionapi"
)

// NewWorkOrder describes an order for CreateWorkOrders.
type NewWorkOrder struct {
	ItemID    uuid.UUID
	Qty       decimal.Decimal
	StartDate calendar.Date
	DueDate   calendar.Date
	// SalesOrderID and SalesOrderLineID are both set, or both nil. Output is reserved for the line.
	SalesOrderID     *uuid.UUID
	SalesOrderLineID *uuid.UUID
	Notes            string
}

// CreatedWorkOrder identifies a new order.
type CreatedWorkOrder struct {
	ID     uuid.UUID
	Number string
}

func createWorkOrder(ctx context.Context, tx *database.Tx, input productionapi.WorkOrderInput) (productionapi.WorkOrder, error) {
	if _, err := tx.Actor.GetSite(input.SiteID); err != nil {
		return productionapi.WorkOrder{}, err
	}
	if _, err := catalog.LoadItem(ctx, tx, input.ItemID); err != nil {
		return productionapi.WorkOrder{}, err
	}
	if err := checkDates(input); err != nil {
		return productionapi.WorkOrder{}, err
	}
	salesOrderID, salesLineID, err := resolveSalesLink(ctx, tx, input)
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	created, err := CreateWorkOrders(ctx, tx, input.SiteID, []NewWorkOrder{{
		ItemID: input.ItemID, Qty: input.Qty, StartDate: input.StartDate, DueDate: input.DueDate,
		SalesOrderID: salesOrderID, SalesOrderLineID: salesLineID, Notes: optional.TrimText(input.Notes),
	}})
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	return getWorkOrder(ctx, tx, created[0].ID)
}

// CreateWorkOrders plans orders at one site with a fixed number of queries, and returns them in input order.
// An item without a released BOM is a 409 no_released_bom.
func CreateWorkOrders(ctx context.Context, tx *database.Tx, siteID uuid.UUID, newOrders []NewWorkOrder) ([]CreatedWorkOrder, error) {
	site, err := tx.Actor.GetSite(siteID)
	if err != nil || len(newOrders) == 0 {
		return nil, err
	}
	itemIDs := make([]uuid.UUID, len(newOrders))
	for index, newOrder := range newOrders {
		itemIDs[index] = newOrder.ItemID
	}
	items, err := catalog.LoadItems(ctx, tx, itemIDs, "orders.%d.item_id")
	if err != nil {
		return nil, err
	}
	copier, err := loadBomCopier(ctx, tx, siteID, itemIDs)
	if err != nil {
		return nil, err
	}
	numbers, err := numbering.TakeNumbers(ctx, tx, numbering.WorkOrder, site.GetDate(tx.Now), len(newOrders))
	if err != nil {
		return nil, err
	}

	rows := make([]db.InsertWorkOrdersParams, len(newOrders))
	created := make([]CreatedWorkOrder, len(newOrders))
	for index, newOrder := range newOrders {
		id := uuid.Must(uuid.NewV7())
		bomID, err := copier.copyBom(id, items[index], newOrder.Qty)
		if err != nil {
			return nil, err
		}
		rows[index] = db.InsertWorkOrdersParams{
			ID: id, CompanyID: tx.Actor.CompanyID, SiteID: siteID, Number: numbers[index], ItemID: newOrder.ItemID, BomID: bomID,
			Qty: newOrder.Qty, StartDate: newOrder.StartDate, DueDate: newOrder.DueDate,
			SoID: newOrder.SalesOrderID, SalesOrderLineID: newOrder.SalesOrderLineID, Notes: newOrder.Notes,
		}
		created[index] = CreatedWorkOrder{ID: id, Number: numbers[index]}
		publishOrderEvent(tx, event.Created, db.WorkOrder{ID: id, SiteID: siteID, SoID: newOrder.SalesOrderID})
	}
	if _, err := db.New(tx).InsertWorkOrders(ctx, rows); err != nil {
		return nil, err
	}
	return created, copier.insertCopies(ctx)
}

func checkDates(input productionapi.WorkOrderInput) error {
	if input.DueDate.Before(input.StartDate) {
		return apperror.Invalid("due_date", "before_start_date", "due_date %s is before start_date %s", input.DueDate, input.StartDate)
	}
	return nil
}

// resolveSalesLink returns the sales order and line that input names, or nil for both.
func resolveSalesLink(ctx context.Context, tx *database.Tx, input productionapi.WorkOrderInput) (salesOrderID, lineID *uuid.UUID, err error) {
	filter := db.ListLinkableSalesLinesParams{CompanyID: tx.Actor.CompanyID, SiteID: input.SiteID}
	field, requestedID := "sales_order_line_id", input.SalesOrderLineID
	switch {
	case input.SalesOrderLineID != nil:
		filter.LineID = input.SalesOrderLineID
	case input.SoID != nil:
		filter.SalesOrderID, field, requestedID = input.SoID, "so_id", input.SoID
	default:
		return nil, nil, nil
	}
	lines, err := db.New(tx).ListLinkableSalesLines(ctx, filter)
	if err != nil {
		return nil, nil, err
	}
	if len(lines) == 0 {
		return nil, nil, apperror.NotFound(commonapi.RecordTypeSalesOrder, *requestedID).WithField(field)
	}
	for _, line := range lines {
		if line.ItemID == input.ItemID {
			return &line.SalesOrderID, &line.ID, nil
		}
	}
	return nil, nil, apperror.Invalid(field, "item_not_ordered", "%s %s does not order item %s", field, *requestedID, input.ItemID)
}
