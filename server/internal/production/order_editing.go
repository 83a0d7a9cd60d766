package production

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/catalog"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/production/internal/db"
	"taktline/server/internal/production/productionapi"
)

func updateWorkOrder(ctx context.Context, tx *database.Tx, id uuid.UUID, input productionapi.WorkOrderInput) (productionapi.WorkOrder, error) {
	locked, err := lockOrderInStatus(ctx, tx, id, "edit", openStatuses...)
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	if err := checkEdit(locked, input); err != nil {
		return productionapi.WorkOrder{}, err
	}
	salesOrderID, salesLineID, err := resolveSalesLink(ctx, tx, input)
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	bomID := locked.BomID
	if !input.Qty.Equal(locked.Qty) {
		if bomID, err = copyBomAgain(ctx, tx, id, input); err != nil {
			return productionapi.WorkOrder{}, err
		}
	}
	err = db.New(tx).UpdateWorkOrderPlan(ctx, db.UpdateWorkOrderPlanParams{
		ID: id, CompanyID: locked.CompanyID, BomID: bomID, Qty: input.Qty, StartDate: input.StartDate, DueDate: input.DueDate,
		SoID: salesOrderID, SalesOrderLineID: salesLineID, Notes: optional.TrimText(input.Notes),
	})
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	publishOrderEvent(tx, event.Updated, locked.WorkOrder)
	if salesOrderID != nil && *salesOrderID != optional.Get(locked.SoID) {
		tx.Publish(commonapi.RecordTypeSalesOrder, event.Updated, *salesOrderID, locked.SiteID)
	}
	return getWorkOrder(ctx, tx, id)
}

func checkEdit(stored *order, input productionapi.WorkOrderInput) error {
	if err := apperror.CheckVersion(input.Version, stored.Version); err != nil {
		return err
	}
	switch {
	case input.SiteID != stored.SiteID:
		return apperror.Invalid("site_id", "immutable", "site_id of a work order cannot change")
	case input.ItemID != stored.ItemID:
		return apperror.Invalid("item_id", "immutable", "item_id of a work order cannot change")
	case !input.Qty.Equal(stored.Qty) && !stored.hasStatus(productionapi.WorkOrderStatusPlanned):
		return apperror.InvalidStatus("change the qty of", stored.Number, stored.Status).WithField("qty")
	case input.StartDate == stored.StartDate && input.DueDate == stored.DueDate:
		// Levelling may have moved the start past the due date; that must not block other edits.
		return nil
	default:
		return checkDates(input)
	}
}

// copyBomAgain replaces an order's components and operations, and returns the id of the BOM that it copied.
func copyBomAgain(ctx context.Context, tx *database.Tx, id uuid.UUID, input productionapi.WorkOrderInput) (uuid.UUID, error) {
	item, err := catalog.LoadItem(ctx, tx, input.ItemID)
	if err != nil {
		return uuid.Nil, err
	}
	copier, err := loadBomCopier(ctx, tx, input.SiteID, []uuid.UUID{item.ID})
	if err != nil {
		return uuid.Nil, err
	}
	bomID, err := copier.copyBom(id, item, input.Qty)
	if err != nil {
		return uuid.Nil, err
	}
	if err := db.New(tx).DeleteWorkOrderContents(ctx, db.DeleteWorkOrderContentsParams{WoID: id, CompanyID: tx.Actor.CompanyID}); err != nil {
		return uuid.Nil, err
	}
	return bomID, copier.insertCopies(ctx)
}

func deleteWorkOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	locked, err := lockOrderInStatus(ctx, tx, id, "delete", productionapi.WorkOrderStatusPlanned)
	if err != nil {
		return err
	}
	publishOrderEvent(tx, event.Deleted, locked.WorkOrder)
	err = db.New(tx).DeleteWorkOrder(ctx, db.DeleteWorkOrderParams{ID: id, CompanyID: locked.CompanyID})
	return database.MapInUse(err, commonapi.RecordTypeWorkOrder, id)
}

func rerouteWorkOrder(ctx context.Context, tx *database.Tx, id uuid.UUID, input productionapi.RerouteInput) (productionapi.WorkOrder, error) {
	locked, err := lockOrderInStatus(ctx, tx, id, "reroute", openStatuses...)
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	rerouted, err := locked.findUnfinishedOperation(input.Seq)
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	hourlyRate, err := db.New(tx).GetWorkCentreRate(ctx, db.GetWorkCentreRateParams{
		ID: input.WorkCentreID, CompanyID: locked.CompanyID, SiteID: locked.SiteID,
	})
	if err != nil {
		return productionapi.WorkOrder{}, database.MapNoRows(err, commonapi.RecordTypeWorkCentre, input.WorkCentreID)
	}
	err = db.New(tx).SetOperationWorkCentre(ctx, db.SetOperationWorkCentreParams{
		ID: rerouted.ID, CompanyID: locked.CompanyID, WorkCentreID: &input.WorkCentreID, HourlyRate: hourlyRate,
	})
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	publishOrderEvent(tx, event.Updated, locked.WorkOrder)
	return getWorkOrder(ctx, tx, id)
}

// StartDateChange moves one order.
type StartDateChange struct {
	ID        uuid.UUID
	StartDate calendar.Date
}

// SetStartDates moves open orders at the actor's sites and ignores any other id.
// Due dates stay, so an order may start after it is due.
func SetStartDates(ctx context.Context, tx *database.Tx, changes []StartDateChange) error {
	parameters := db.SetStartDatesParams{CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()}
	for _, change := range changes {
		parameters.Ids = append(parameters.Ids, change.ID)
		parameters.StartDates = append(parameters.StartDates, change.StartDate)
	}
	movedOrders, err := db.New(tx).SetStartDates(ctx, parameters)
	for _, moved := range movedOrders {
		tx.Publish(commonapi.RecordTypeWorkOrder, event.Updated, moved.ID, moved.SiteID)
	}
	return err
}
