package production

import (
	"cmp"
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/production/internal/db"
	"taktline/server/internal/production/productionapi"
	"taktline/server/internal/quality"
)

// settleBooking moves the material, value and output of a booking on the last operation, and records
// them in log. The order's quantities already include the booking.
func (o *order) settleBooking(ctx context.Context, tx *database.Tx, log *db.OperationLog, input productionapi.OperationLogInput) error {
	// The sales order is a document, so it is locked before any stock.
	reservation, err := o.lockReservation(ctx, tx)
	if err != nil {
		return err
	}
	if err := o.backflushMaterial(ctx, tx, log); err != nil {
		return err
	}
	if isCompletion(*log) && optional.Get(input.ReturnUnusedMaterial) {
		if err := o.returnUnusedMaterial(ctx, tx, log.At); err != nil {
			return err
		}
	}
	value := o.computePartialValue(tx.Actor.Currency)
	if isCompletion(*log) {
		value = o.computeRemainingValue(tx.Actor.Currency)
	}
	o.takeValue(value, hasOutput(*log))
	log.MaterialValue, log.RoutingCost = value.material, value.routing
	if !hasOutput(*log) {
		return nil
	}
	log.Lot = cmp.Or(optional.TrimText(input.Lot), o.Number)
	return o.postOutput(ctx, tx, *log, input, reservation)
}

// backflushMaterial issues what the order's good quantity contains beyond the issued quantities.
func (o *order) backflushMaterial(ctx context.Context, tx *database.Tx, log *db.OperationLog) error {
	lines := o.listIssueLines(func(current component) decimal.Decimal {
		return current.computeConsumedQty(o.GoodQty).Sub(current.IssuedQty)
	})
	if len(lines) == 0 {
		return nil
	}
	moves, err := inventory.PostStockOut(ctx, tx, o.buildPosting(inventory.ReasonIssue, log.At), lines)
	if err != nil {
		return err
	}
	o.recordMaterialMoves(moves)
	qtysByItemID := map[uuid.UUID]decimal.Decimal{}
	for _, line := range lines {
		qtysByItemID[line.ItemID] = line.Qty
	}
	log.BackflushedQtys, err = json.Marshal(qtysByItemID)
	return err
}

func (o *order) postOutput(ctx context.Context, tx *database.Tx, log db.OperationLog, input productionapi.OperationLogInput, reservation *inventory.Reservation) error {
	line := inventory.InLine{
		LineID: log.ID, ItemID: o.ItemID, LocationID: optional.Get(input.LocationID), Lot: log.Lot,
		Qty: log.GoodQty, Value: new(log.MaterialValue.Add(log.RoutingCost)),
	}
	needsInspection := optional.Get(input.RequestInspection)
	if !needsInspection {
		line.ReserveFor = reservation
	}
	moves, err := inventory.PostStockIn(ctx, tx, o.buildPosting(inventory.ReasonOutput, log.At), []inventory.InLine{line})
	if err != nil {
		return err
	}
	if needsInspection && len(moves) > 0 {
		err := quality.RequestInspections(ctx, tx, []quality.InspectionRequest{{
			SiteID: o.SiteID, ItemID: o.ItemID, LocationID: moves[0].LocationID, Lot: log.Lot, Qty: log.GoodQty,
			RefType: commonapi.RecordTypeWorkOrder, RefID: o.ID, RefLineID: log.ID,
		}})
		if err != nil {
			return err
		}
	}
	return quality.HoldRecalledStock(ctx, tx, o.ID)
}

// lockReservation returns the reservation that output adds to, or nil without a confirmed sales line.
func (o *order) lockReservation(ctx context.Context, tx *database.Tx) (*inventory.Reservation, error) {
	if o.SalesOrderLineID == nil {
		return nil, nil
	}
	openQtys, err := db.New(tx).LockReservableSalesLine(ctx, db.LockReservableSalesLineParams{
		ID: *o.SalesOrderLineID, CompanyID: o.CompanyID, ItemID: o.ItemID,
	})
	if err != nil || len(openQtys) == 0 {
		return nil, err
	}
	return &inventory.Reservation{SalesOrderID: *o.SoID, SalesOrderLineID: *o.SalesOrderLineID, ItemID: o.ItemID, MaxQty: openQtys[0]}, nil
}
