package production

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/production/internal/db"
	"taktline/server/internal/production/productionapi"
)

// order is a work order with its components, and its operations in routing order.
// A command locks one, changes it in memory and saves it.
type order struct {
	db.WorkOrder
	// item is set on a locked order, and has only the fields that CheckQty needs.
	item       catalog.Item
	components []component
	operations []operation
}

type component struct {
	db.WorkOrderComponent
	sku, itemName, unit string
	hasIntegerQty       bool
	availableQty        decimal.Decimal
	isChanged           bool
}

type operation struct {
	db.WorkOrderOperation
	workCentreName, operatorName *string
}

func lockOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (*order, error) {
	row, err := db.New(tx).LockWorkOrder(ctx, db.LockWorkOrderParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return nil, database.MapNoRows(err, commonapi.RecordTypeWorkOrder, id)
	}
	locked := &order{WorkOrder: row.WorkOrder, item: catalog.Item{Sku: row.Sku, HasIntegerQty: row.HasIntegerQty}}
	return locked, loadContents(ctx, tx, locked)
}

// lockOrderInStatus refuses command unless the order has one of statuses.
func lockOrderInStatus(ctx context.Context, tx *database.Tx, id uuid.UUID, command string, statuses ...productionapi.WorkOrderStatus) (*order, error) {
	locked, err := lockOrder(ctx, tx, id)
	if err != nil {
		return nil, err
	}
	if !locked.hasStatus(statuses...) {
		return nil, apperror.InvalidStatus(command, locked.Number, locked.Status)
	}
	return locked, nil
}

// loadContents fills the components and operations of orders with two queries.
func loadContents(ctx context.Context, tx *database.Tx, orders ...*order) error {
	ordersByID := make(map[uuid.UUID]*order, len(orders))
	ids := make([]uuid.UUID, len(orders))
	for index, loaded := range orders {
		ordersByID[loaded.ID], ids[index] = loaded, loaded.ID
	}
	componentRows, err := db.New(tx).ListComponents(ctx, db.ListComponentsParams{CompanyID: tx.Actor.CompanyID, WoIds: ids})
	if err != nil {
		return err
	}
	for _, row := range componentRows {
		owner := ordersByID[row.WorkOrderComponent.WoID]
		owner.components = append(owner.components, component{
			WorkOrderComponent: row.WorkOrderComponent, sku: row.Sku, itemName: row.ItemName, unit: row.Unit,
			hasIntegerQty: row.HasIntegerQty, availableQty: row.AvailableQty,
		})
	}
	operationRows, err := db.New(tx).ListOperations(ctx, db.ListOperationsParams{CompanyID: tx.Actor.CompanyID, WoIds: ids})
	for _, row := range operationRows {
		owner := ordersByID[row.WorkOrderOperation.WoID]
		owner.operations = append(owner.operations, operation{row.WorkOrderOperation, row.WorkCentreName, row.OperatorName})
	}
	return err
}

func (o *order) hasStatus(statuses ...productionapi.WorkOrderStatus) bool {
	return slices.Contains(statuses, productionapi.WorkOrderStatus(o.Status))
}

func (o *order) setStatus(status productionapi.WorkOrderStatus) { o.Status = string(status) }

// findUnfinishedOperation refuses an unknown seq and a completed operation.
func (o *order) findUnfinishedOperation(seq int32) (*operation, error) {
	index := slices.IndexFunc(o.operations, func(candidate operation) bool { return candidate.Seq == seq })
	if index < 0 {
		return nil, apperror.NotFound("operation", seq).WithField("seq")
	}
	if o.operations[index].hasStatus(productionapi.OperationStatusDone) {
		return nil, apperror.Conflict("operation_done", "operation %d of %s is already complete", seq, o.Number).
			WithValue("seq", seq).WithValue("number", o.Number)
	}
	return &o.operations[index], nil
}

// findComponent returns nil if the order does not use the item.
func (o *order) findComponent(itemID uuid.UUID) *component {
	index := slices.IndexFunc(o.components, func(candidate component) bool { return candidate.ItemID == itemID })
	if index < 0 {
		return nil
	}
	return &o.components[index]
}

func (o *order) getLastOperation() *operation { return &o.operations[len(o.operations)-1] }

// saveProgress writes the order's status, quantities and values, and its changed components.
func (o *order) saveProgress(ctx context.Context, tx *database.Tx) error {
	material := db.UpdateIssuedMaterialParams{CompanyID: o.CompanyID}
	for _, changed := range o.components {
		if changed.isChanged {
			material.Ids = append(material.Ids, changed.ID)
			material.IssuedQtys = append(material.IssuedQtys, changed.IssuedQty)
			material.IssuedValues = append(material.IssuedValues, changed.IssuedValue)
		}
	}
	if len(material.Ids) > 0 {
		if err := db.New(tx).UpdateIssuedMaterial(ctx, material); err != nil {
			return err
		}
	}
	return db.New(tx).UpdateWorkOrderProgress(ctx, db.UpdateWorkOrderProgressParams{
		ID: o.ID, CompanyID: o.CompanyID, Status: o.Status, GoodQty: o.GoodQty, ScrapQty: o.ScrapQty, WipValue: o.WipValue,
		RoutingCost: o.RoutingCost, ScrapCost: o.ScrapCost, ReleasedAt: o.ReleasedAt, EndedAt: o.EndedAt,
	})
}

// finishCommand saves the order, publishes verb and returns the order as the API shows it.
func (o *order) finishCommand(ctx context.Context, tx *database.Tx, verb string) (productionapi.WorkOrder, error) {
	if err := o.saveProgress(ctx, tx); err != nil {
		return productionapi.WorkOrder{}, err
	}
	publishOrderEvent(tx, verb, o.WorkOrder)
	return getWorkOrder(ctx, tx, o.ID)
}

// publishOrderEvent also announces the linked sales order, whose status derives from its work orders.
func publishOrderEvent(tx *database.Tx, verb string, changed db.WorkOrder) {
	tx.Publish(commonapi.RecordTypeWorkOrder, verb, changed.ID, changed.SiteID)
	if changed.SoID != nil {
		tx.Publish(commonapi.RecordTypeSalesOrder, event.Updated, *changed.SoID, changed.SiteID)
	}
}
