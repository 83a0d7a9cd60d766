package production

import (
	"slices"

	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/production/internal/db"
	"taktline/server/internal/production/productionapi"
)

func convertOrder(tx *database.Tx, source *order, row db.ListWorkOrdersRow) productionapi.WorkOrder {
	converted := productionapi.WorkOrder{
		ID:               source.ID,
		SiteID:           source.SiteID,
		Number:           source.Number,
		Status:           productionapi.WorkOrderStatus(source.Status),
		ItemID:           source.ItemID,
		Sku:              row.Sku,
		ItemName:         row.ItemName,
		Unit:             row.Unit,
		HasIntegerQty:    row.HasIntegerQty,
		BomID:            source.BomID,
		BomRevision:      row.BomRevision,
		Qty:              source.Qty,
		GoodQty:          source.GoodQty,
		ScrapQty:         source.ScrapQty,
		StartDate:        source.StartDate,
		DueDate:          source.DueDate,
		SoID:             source.SoID,
		SoNumber:         row.SoNumber,
		SalesOrderLineID: source.SalesOrderLineID,
		Notes:            source.Notes,
		Version:          source.Version,
		ReleasedAt:       source.ReleasedAt,
		EndedAt:          source.EndedAt,
		Operations:       make([]productionapi.WorkOrderOperation, len(source.operations)),
		Components:       convertComponents(tx.Actor, source),
		ScrapReasons:     row.ScrapReasons,
		AllowedActions:   listOrderActions(tx.Actor, source),
	}
	for index, current := range source.operations {
		converted.Operations[index] = convertOperation(current, source.Qty)
	}
	if source.IsOpen {
		converted.DaysLate = countDaysLate(tx, source.SiteID, source.DueDate)
	}
	addCosts(&converted, tx.Actor, source)
	return converted
}

func convertOperation(source operation, orderQty decimal.Decimal) productionapi.WorkOrderOperation {
	return productionapi.WorkOrderOperation{
		ID:             source.ID,
		Seq:            source.Seq,
		Name:           source.Name,
		WorkCentreID:   source.WorkCentreID,
		WorkCentreName: source.workCentreName,
		Status:         productionapi.OperationStatus(source.Status),
		MinutesPerUnit: source.MinutesPerUnit,
		PlannedMinutes: orderQty.Mul(source.MinutesPerUnit),
		GoodQty:        source.GoodQty,
		ScrapQty:       source.ScrapQty,
		WorkedSeconds:  source.WorkedSeconds,
		RunningSince:   source.RunningSince,
		OperatorID:     source.OperatorID,
		OperatorName:   source.operatorName,
	}
}

func convertComponents(actor *access.Actor, source *order) []productionapi.WorkOrderComponent {
	startedQty := source.computeStartedQty()
	components := make([]productionapi.WorkOrderComponent, len(source.components))
	for index, current := range source.components {
		components[index] = productionapi.WorkOrderComponent{
			ID:            current.ID,
			ItemID:        current.ItemID,
			Sku:           current.sku,
			ItemName:      current.itemName,
			Unit:          current.unit,
			HasIntegerQty: current.hasIntegerQty,
			QtyPer:        current.QtyPer,
			ScrapPct:      current.ScrapPct,
			RequiredQty:   current.RequiredQty,
			IssuedQty:     current.IssuedQty,
			AvailableQty:  current.availableQty,
			PlannedCost:   actor.RevealCost(current.PlannedCost),
			IssuedValue:   actor.RevealCost(current.IssuedValue),
		}
		if source.IsOpen {
			components[index].ShortQty = subtractToZero(current.computeUnissuedQty(), current.availableQty)
			components[index].UnusedQty = current.computeUnusedQty(startedQty)
			components[index].ReturnableQty = current.computeReturnableQty(source.GoodQty)
		}
	}
	return components
}

func addCosts(converted *productionapi.WorkOrder, actor *access.Actor, source *order) {
	var plannedMaterial, actualMaterial, plannedRouting, actualRouting decimal.Decimal
	for _, current := range source.components {
		plannedMaterial = plannedMaterial.Add(current.PlannedCost)
		actualMaterial = actualMaterial.Add(current.IssuedValue)
	}
	for index, processedQty := range listProcessedQtys(source.operations) {
		plannedRouting = plannedRouting.Add(source.operations[index].computeRoutingCost(source.Qty))
		actualRouting = actualRouting.Add(source.operations[index].computeActualCost(processedQty))
	}
	converted.PlannedMaterialCost = actor.RevealCost(plannedMaterial)
	converted.PlannedRoutingCost = actor.RevealCost(actor.Currency.Round(plannedRouting))
	converted.ActualMaterialCost = actor.RevealCost(actualMaterial)
	converted.ActualRoutingCost = actor.RevealCost(actor.Currency.Round(actualRouting))
	converted.OutputValue = actor.RevealCost(actualMaterial.Add(source.RoutingCost).Sub(source.WipValue).Sub(source.ScrapCost))
	converted.WipValue = actor.RevealCost(source.WipValue)
	converted.ScrapCost = actor.RevealCost(source.ScrapCost)
}

func listOrderActions(actor *access.Actor, source *order) []productionapi.WorkOrderAction {
	canWrite := actor.Can(commonapi.PermissionWoWrite)
	isPlanned := source.hasStatus(productionapi.WorkOrderStatusPlanned)
	isActive := source.hasStatus(activeStatuses...)
	canMoveMaterial := isActive && (canWrite || actor.Can(commonapi.PermissionStockWrite))
	hasReturnable := slices.ContainsFunc(source.components, func(current component) bool {
		return current.computeReturnableQty(source.GoodQty).IsPositive()
	})
	return access.ListActions(
		access.AllowIf(productionapi.WorkOrderActionEdit, canWrite && source.IsOpen),
		access.AllowIf(productionapi.WorkOrderActionDelete, canWrite && isPlanned),
		access.AllowIf(productionapi.WorkOrderActionRelease, canWrite && isPlanned),
		access.AllowIf(productionapi.WorkOrderActionBook, actor.Can(commonapi.PermissionWoComplete) && isActive),
		access.AllowIf(productionapi.WorkOrderActionIssue, canMoveMaterial && len(source.components) > 0),
		access.AllowIf(productionapi.WorkOrderActionReturn, canMoveMaterial && hasReturnable),
		access.AllowIf(productionapi.WorkOrderActionReroute, canWrite && source.IsOpen),
		access.AllowIf(productionapi.WorkOrderActionClose, canWrite && source.hasStatus(productionapi.WorkOrderStatusCompleted)),
		access.AllowIf(productionapi.WorkOrderActionCancel, canWrite && source.IsOpen),
	)
}
