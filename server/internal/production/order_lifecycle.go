package production

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/production/productionapi"
)

// releaseWorkOrder issues all of a planned order's materials or none. With allow_shortage it issues what is available.
func releaseWorkOrder(ctx context.Context, tx *database.Tx, id uuid.UUID, input productionapi.WorkOrderReleaseInput) (productionapi.WorkOrder, error) {
	locked, err := lockOrderInStatus(ctx, tx, id, "release", productionapi.WorkOrderStatusPlanned)
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	postStockOut := inventory.PostStockOut
	if optional.Get(input.AllowShortage) {
		postStockOut = inventory.PostAvailableStockOut
	}
	moves, err := postStockOut(ctx, tx, locked.buildPosting(inventory.ReasonIssue, tx.Now), locked.listIssueLines(component.computeUnissuedQty))
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	locked.recordMaterialMoves(moves)
	locked.setStatus(productionapi.WorkOrderStatusReleased)
	locked.ReleasedAt = &tx.Now
	return locked.finishCommand(ctx, tx, verbReleased)
}

// closeWorkOrder closes a completed order, which makes its bookings final.
func closeWorkOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (productionapi.WorkOrder, error) {
	locked, err := lockOrderInStatus(ctx, tx, id, "close", productionapi.WorkOrderStatusCompleted)
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	locked.setStatus(productionapi.WorkOrderStatusClosed)
	return locked.finishCommand(ctx, tx, verbClosed)
}

// cancelWorkOrder keeps booked output, returns unused material and stores the remaining value as scrap cost.
func cancelWorkOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (productionapi.WorkOrder, error) {
	locked, err := lockOrderInStatus(ctx, tx, id, "cancel", openStatuses...)
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	logs, err := locked.listLogs(ctx, tx)
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	locked.setStatus(productionapi.WorkOrderStatusCancelled)
	locked.EndedAt = &tx.Now
	if err := locked.replayLogs(ctx, tx, logs); err != nil {
		return productionapi.WorkOrder{}, err
	}
	if err := locked.returnUnusedMaterial(ctx, tx, tx.Now); err != nil {
		return productionapi.WorkOrder{}, err
	}
	locked.takeValue(locked.computeRemainingValue(tx.Actor.Currency), false)
	return locked.finishCommand(ctx, tx, verbCancelled)
}
