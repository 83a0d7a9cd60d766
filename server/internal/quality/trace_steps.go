package quality

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/quality/internal/db"
	"taktline/server/internal/quality/qualityapi"
)

// The step kinds of the flows that end a branch of the trace.
var (
	originKinds = map[inventory.Reason]qualityapi.TraceStepKind{
		inventory.ReasonReceipt: qualityapi.TraceStepKindReceipt,
	}
	destinationKinds = map[inventory.Reason]qualityapi.TraceStepKind{
		inventory.ReasonIssue:    qualityapi.TraceStepKindMaintenance,
		inventory.ReasonDispatch: qualityapi.TraceStepKindShipment,
		inventory.ReasonScrap:    qualityapi.TraceStepKindScrap,
		inventory.ReasonReturn:   qualityapi.TraceStepKindReturn,
	}
)

// stepWriter lists a lotGraph depth first. It expands each lot and work order once, so the result is linear in the
// size of the graph and a cycle ends. It passes through the records of inaccessible sites without listing them.
type stepWriter struct {
	graph               *lotGraph
	actor               *access.Actor
	steps               []qualityapi.TraceStep
	isLotExpanded       map[inventory.LotKey]bool
	isWorkOrderExpanded map[uuid.UUID]bool
}

func listSteps(graph *lotGraph, actor *access.Actor) []qualityapi.TraceStep {
	writer := stepWriter{
		graph: graph, actor: actor, steps: []qualityapi.TraceStep{},
		isLotExpanded: map[inventory.LotKey]bool{}, isWorkOrderExpanded: map[uuid.UUID]bool{},
	}
	writer.expandLot(graph.lots[0], 0)
	return writer.steps
}

func (w *stepWriter) expandLot(lot inventory.LotKey, depth int32) {
	w.isLotExpanded[lot] = true
	endKinds := pickByDirection(w.graph, destinationKinds, originKinds)
	for _, flow := range w.graph.flowsByLot[lot] {
		kind, isEnd := endKinds[inventory.Reason(flow.Reason)]
		switch {
		case w.graph.isLink(flow):
			w.writeWorkOrder(flow, depth)
		case flow.Qty.IsZero() || !w.graph.isVisible(flow):
		case isEnd:
			w.steps = append(w.steps, w.buildFlowStep(kind, flow, depth))
		case inventory.Reason(flow.Reason) == reasonCount && flow.Qty.IsNegative() == w.graph.isForward:
			w.steps = append(w.steps, w.buildFlowStep(qualityapi.TraceStepKindCount, flow, depth))
		}
	}
	if qty := w.graph.computeBalance(lot).TransferredQty; !qty.IsZero() && qty.IsNegative() == w.graph.isForward {
		w.steps = append(w.steps, w.buildLotStep(qualityapi.TraceStepKindOtherSite, lot, qty, depth))
	}
	for _, stock := range w.graph.stockByLot[lot] {
		step := w.buildLotStep(qualityapi.TraceStepKindStock, lot, stock.Qty, depth)
		step.Record = &commonapi.RecordLink{Type: commonapi.RecordTypeLocation, ID: stock.LocationID, Label: stock.LocationCode}
		step.SiteName, step.QuarantineQty = w.findSiteName(stock.SiteID), &stock.QuarantineQty
		w.steps = append(w.steps, step)
	}
}

func (w *stepWriter) writeWorkOrder(flow lotFlow, depth int32) {
	isRepeat, isVisible := w.isWorkOrderExpanded[flow.RefID], w.graph.isVisible(flow)
	if isVisible {
		step := w.buildFlowStep(pickByDirection(w.graph, qualityapi.TraceStepKindUsedBy, qualityapi.TraceStepKindMadeBy), flow, depth)
		step.IsRepeat = optional.OmitZero(isRepeat)
		w.steps = append(w.steps, step)
		depth++
	}
	if isRepeat {
		return
	}
	w.isWorkOrderExpanded[flow.RefID] = true
	for _, link := range w.graph.linksByWorkOrder[flow.RefID] {
		w.writeLinkedLot(link, isVisible, depth)
	}
}

func (w *stepWriter) writeLinkedLot(link db.ListWorkOrderLotsRow, isWorkOrderVisible bool, depth int32) {
	lot := inventory.LotKey{ItemID: link.ItemID, Lot: link.Lot}
	if len(w.graph.listVisibleFlows(lot)) > 0 {
		kind := pickByDirection(w.graph, qualityapi.TraceStepKindOutputLot, qualityapi.TraceStepKindInputLot)
		step := w.buildLotStep(kind, lot, w.graph.computeBalance(lot).TransferredQty, depth)
		if isWorkOrderVisible {
			step.Qty, step.At = link.Qty, &link.At
		}
		step.IsRepeat = optional.OmitZero(w.isLotExpanded[lot])
		w.steps = append(w.steps, step)
		depth++
	}
	if !w.isLotExpanded[lot] {
		w.expandLot(lot, depth)
	}
}

func (w *stepWriter) buildLotStep(kind qualityapi.TraceStepKind, lot inventory.LotKey, qty decimal.Decimal, depth int32) qualityapi.TraceStep {
	item := w.graph.flowsByLot[lot][0]
	return qualityapi.TraceStep{
		Kind: kind, Depth: depth, ItemID: lot.ItemID, Sku: item.Sku, ItemName: item.ItemName, Unit: item.Unit, Lot: lot.Lot, Qty: qty.Abs(),
	}
}

func (w *stepWriter) buildFlowStep(kind qualityapi.TraceStepKind, flow lotFlow, depth int32) qualityapi.TraceStep {
	step := w.buildLotStep(kind, inventory.LotKey{ItemID: flow.ItemID, Lot: flow.Lot}, flow.Qty, depth)
	step.At, step.SiteName, step.OrderNumber = &flow.At, w.findSiteName(flow.SiteID), optional.OmitZero(flow.OrderNumber)
	if flow.RefID != uuid.Nil {
		step.Record = &commonapi.RecordLink{Type: commonapi.RecordType(flow.RefType), ID: flow.RefID, Label: flow.RefLabel}
	}
	if w.actor.Can(commonapi.PermissionPartnerRead) {
		step.PartnerName = flow.PartnerName
	}
	return step
}

func (w *stepWriter) findSiteName(siteID uuid.UUID) *string {
	site, err := w.actor.GetSite(siteID)
	if err != nil {
		return nil
	}
	return &site.Name
}

func pickByDirection[Value any](graph *lotGraph, forward, backward Value) Value {
	if graph.isForward {
		return forward
	}
	return backward
}
