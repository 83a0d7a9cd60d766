package quality

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/csvexport"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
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

func buildRecallScope(graph *lotGraph, actor *access.Actor) qualityapi.RecallScope {
	scope := qualityapi.RecallScope{
		Lots: []qualityapi.AffectedLot{}, Shipments: []qualityapi.AffectedShipment{}, OpenWorkOrders: []commonapi.RecordLink{},
	}
	isCustomer, isListedWorkOrder := map[uuid.UUID]bool{}, map[uuid.UUID]bool{}
	for _, lot := range graph.lots {
		flows := graph.listVisibleFlows(lot)
		if len(flows) == 0 {
			continue
		}
		balance := graph.computeBalance(lot)
		scope.Lots = append(scope.Lots, qualityapi.AffectedLot{
			ItemID: lot.ItemID, Sku: flows[0].Sku, ItemName: flows[0].ItemName, Unit: flows[0].Unit, Lot: lot.Lot,
			OnHandQty: balance.OnHandQty, ShippedQty: balance.ShippedQty,
		})
		for _, flow := range flows {
			switch {
			case inventory.Reason(flow.Reason) == inventory.ReasonDispatch && !flow.Qty.IsZero():
				isCustomer[optional.Get(flow.PartnerID)] = true
				scope.Shipments = append(scope.Shipments, convertShipmentFlow(flow, actor))
			case graph.isLink(flow) && flow.IsOpenWorkOrder && !isListedWorkOrder[flow.RefID]:
				isListedWorkOrder[flow.RefID] = true
				scope.OpenWorkOrders = append(scope.OpenWorkOrders, commonapi.RecordLink{Type: commonapi.RecordTypeWorkOrder, ID: flow.RefID, Label: flow.RefLabel})
			}
		}
	}
	scope.CustomerCount = int32(len(isCustomer))
	return scope
}

func convertShipmentFlow(flow lotFlow, actor *access.Actor) qualityapi.AffectedShipment {
	shipment := qualityapi.AffectedShipment{
		ShipmentID: flow.RefID, ShipmentNumber: flow.RefLabel, At: flow.At,
		ItemID: flow.ItemID, Sku: flow.Sku, ItemName: flow.ItemName, Unit: flow.Unit, Lot: flow.Lot, Qty: flow.Qty.Neg(),
	}
	if actor.Can(commonapi.PermissionPartnerRead) {
		shipment.CustomerID, shipment.CustomerName = flow.PartnerID, flow.PartnerName
	}
	return shipment
}

// encodeTraceCSV writes one row per step. A step's date is the date at its site; a lot's own row has neither.
func encodeTraceCSV(trace qualityapi.LotTrace, actor *access.Actor) []byte {
	file := csvexport.NewFile([]string{"direction", "depth", "step", "date", "site", "record", "order", "partner", "sku", "item", "lot", "qty", "unit"})
	for index, step := range slices.Concat(trace.Backward, trace.Forward) {
		direction := "forward"
		if index < len(trace.Backward) {
			direction = "backward"
		}
		date := ""
		siteIndex := slices.IndexFunc(actor.Sites, func(site access.Site) bool { return site.Name == optional.Get(step.SiteName) })
		if step.At != nil && siteIndex >= 0 {
			date = actor.Sites[siteIndex].GetDate(*step.At).String()
		}
		file.AddRow(
			csvexport.Text(direction), csvexport.Number(decimal.NewFromInt32(step.Depth)), csvexport.Text(string(step.Kind)),
			csvexport.Text(date), csvexport.Text(optional.Get(step.SiteName)), csvexport.Text(optional.Get(step.Record).Label),
			csvexport.Text(optional.Get(step.OrderNumber)), csvexport.Text(optional.Get(step.PartnerName)),
			csvexport.Text(step.Sku), csvexport.Text(step.ItemName), csvexport.Text(step.Lot), csvexport.Number(step.Qty), csvexport.Text(step.Unit),
		)
	}
	return file.GetBytes()
}
