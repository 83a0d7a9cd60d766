package quality

import (
	"context"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/quality/qualityapi"
)

// getLotTrace needs a transaction with one snapshot, so that its queries agree.
func getLotTrace(ctx context.Context, tx *database.Tx, lot inventory.LotKey) (qualityapi.LotTrace, error) {
	forward, err := loadLotGraph(ctx, tx, lot, true)
	if err != nil {
		return qualityapi.LotTrace{}, err
	}
	backward, err := loadLotGraph(ctx, tx, lot, false)
	if err != nil {
		return qualityapi.LotTrace{}, err
	}
	openRecall, err := findOpenRecall(ctx, tx, lot)
	item, balance := forward.flowsByLot[lot][0], forward.computeBalance(lot)
	canWrite := tx.Actor.Can(commonapi.PermissionQualityWrite)
	return qualityapi.LotTrace{
		ItemID:      lot.ItemID,
		Sku:         item.Sku,
		ItemName:    item.ItemName,
		Unit:        item.Unit,
		Lot:         lot.Lot,
		Balance:     balance,
		Backward:    listSteps(backward, tx.Actor),
		Forward:     listSteps(forward, tx.Actor),
		RecallScope: buildRecallScope(forward, tx.Actor),
		OpenRecall:  openRecall,
		AllowedActions: access.ListActions(
			access.AllowIf(qualityapi.LotTraceActionRecall, canWrite && openRecall == nil),
			access.AllowIf(qualityapi.LotTraceActionInspect, canWrite && balance.OnHandQty.IsPositive()),
			access.AllowIf(qualityapi.LotTraceActionOpenNonConformance, canWrite && balance.OnHandQty.IsPositive()),
		),
	}, err
}
