package production

import (
	"context"
	"encoding/json"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/production/internal/db"
	"taktline/server/internal/production/productionapi"
	"taktline/server/internal/quality"
)

// reverseOperationLog takes back a booking's quantities, output and value. Reversing the booking that
// completed the order reopens it. The time that was worked stays.
func reverseOperationLog(ctx context.Context, tx *database.Tx, id uuid.UUID, input commonapi.StockReversalInput) (productionapi.OperationLog, error) {
	unlocked, err := getOperationLog(ctx, tx, id)
	if err != nil {
		return productionapi.OperationLog{}, err
	}
	locked, err := lockOrder(ctx, tx, unlocked.WoID)
	if err != nil {
		return productionapi.OperationLog{}, err
	}
	logs, err := locked.listLogs(ctx, tx)
	if err != nil {
		return productionapi.OperationLog{}, err
	}
	log := &logs[slices.IndexFunc(logs, func(candidate db.OperationLog) bool { return candidate.ID == id })]
	if err := checkReversible(*log, locked.Number, productionapi.WorkOrderStatus(locked.Status)); err != nil {
		return productionapi.OperationLog{}, err
	}
	log.ReversedAt = &tx.Now
	if isCompletion(*log) {
		locked.EndedAt = nil
	}
	if err := locked.replayLogs(ctx, tx, logs); err != nil {
		return productionapi.OperationLog{}, err
	}
	if err := locked.undoSettlement(ctx, tx, *log, inventory.Correction{KeepCountedQty: input.KeepCountedQty}); err != nil {
		return productionapi.OperationLog{}, err
	}
	err = db.New(tx).ReverseOperationLog(ctx, db.ReverseOperationLogParams{ID: id, CompanyID: locked.CompanyID, Reason: strings.TrimSpace(input.Reason)})
	if err != nil {
		return productionapi.OperationLog{}, err
	}
	if err := locked.saveProgress(ctx, tx); err != nil {
		return productionapi.OperationLog{}, err
	}
	publishOrderEvent(tx, event.Updated, locked.WorkOrder)
	return getOperationLog(ctx, tx, id)
}

func checkReversible(log db.OperationLog, orderNumber string, orderStatus productionapi.WorkOrderStatus) error {
	isCompleted := orderStatus == productionapi.WorkOrderStatusCompleted
	switch {
	case log.ReversedAt != nil:
		return apperror.Conflict("already_reversed", "booking %s is already reversed", log.ID).WithValue("number", orderNumber)
	case log.Event != string(productionapi.OperationEventComplete) && log.GoodQty.Add(log.ScrapQty).IsZero():
		return apperror.Conflict("nothing_to_reverse", "booking %s has no quantities", log.ID)
	case !isCompleted && !slices.Contains(activeStatuses, orderStatus):
		return apperror.InvalidStatus("reverse a booking of", orderNumber, orderStatus)
	case isCompleted && log.IsFinal && !isCompletion(log):
		// A completed order must hold no value, so it cannot take back that of earlier output.
		return apperror.Conflict("completion_not_reversed", "reverse the booking that completed %s first", orderNumber).WithValue("number", orderNumber)
	default:
		return nil
	}
}

// undoSettlement is the opposite of settleBooking, except that returned material stays in stock.
func (o *order) undoSettlement(ctx context.Context, tx *database.Tx, log db.OperationLog, correction inventory.Correction) error {
	o.takeValue(outputValue{material: log.MaterialValue.Neg(), routing: log.RoutingCost.Neg()}, hasOutput(log))
	if !hasOutput(log) {
		return nil
	}
	if err := quality.CancelInspections(ctx, tx, []uuid.UUID{log.ID}); err != nil {
		return err
	}
	if err := inventory.ReverseMoves(ctx, tx, o.ID, log.ID, correction); err != nil {
		return err
	}
	var backflushedQtys map[uuid.UUID]decimal.Decimal
	if err := json.Unmarshal(log.BackflushedQtys, &backflushedQtys); err != nil {
		return err
	}
	posting := o.buildPosting(inventory.ReasonReturn, log.At)
	posting.Correction = &correction
	return o.returnComponents(ctx, tx, posting, func(current component) decimal.Decimal {
		return decimal.Min(backflushedQtys[current.ItemID], current.computeReturnableQty(o.GoodQty))
	})
}
