package quality

import (
	"github.com/google/uuid"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/quality/qualityapi"
)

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
