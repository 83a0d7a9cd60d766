package quality

import (
	"context"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/quality/internal/db"
	"taktline/server/internal/quality/qualityapi"
)

// lotFlow is what one record added to or took from a lot at one site.
type lotFlow = db.ListLotFlowsRow

// reasonCount and reasonTransfer complete inventory's posting reasons.
const (
	reasonCount    inventory.Reason = "count"
	reasonTransfer inventory.Reason = "transfer"
)

// lotGraph links a lot, through work orders, to the lots made from it (forward) or to the lots that it was made from.
// It covers all sites; isVisible decides what a response may show.
type lotGraph struct {
	isForward bool
	siteIDs   []uuid.UUID
	// lots is in breadth-first order, and starts with the traced lot.
	lots             []inventory.LotKey
	flowsByLot       map[inventory.LotKey][]lotFlow
	linksByWorkOrder map[uuid.UUID][]db.ListWorkOrderLotsRow
	stockByLot       map[inventory.LotKey][]db.ListLotStockRow
}

// loadLotGraph runs two queries per level. It returns a 404 unless root has moves at one of the actor's sites.
func loadLotGraph(ctx context.Context, tx *database.Tx, root inventory.LotKey, isForward bool) (*lotGraph, error) {
	graph := &lotGraph{
		isForward:        isForward,
		siteIDs:          tx.Actor.GetSiteIDs(),
		flowsByLot:       map[inventory.LotKey][]lotFlow{root: nil},
		linksByWorkOrder: map[uuid.UUID][]db.ListWorkOrderLotsRow{},
		stockByLot:       map[inventory.LotKey][]db.ListLotStockRow{},
	}
	for level := []inventory.LotKey{root}; len(level) > 0; {
		graph.lots = append(graph.lots, level...)
		workOrderIDs, err := graph.loadFlows(ctx, tx, level)
		if err != nil {
			return nil, err
		}
		if level, err = graph.loadLinks(ctx, tx, workOrderIDs); err != nil {
			return nil, err
		}
	}
	if len(graph.listVisibleFlows(root)) == 0 {
		return nil, apperror.New(http.StatusNotFound, "not_found", "item %s has no lot %q", root.ItemID, root.Lot).WithField("lot")
	}
	if !isForward {
		return graph, nil
	}
	return graph, graph.loadStock(ctx, tx)
}

// loadFlows returns the work orders that lots lead to and that the graph did not contain.
func (g *lotGraph) loadFlows(ctx context.Context, tx *database.Tx, lots []inventory.LotKey) ([]uuid.UUID, error) {
	itemIDs, codes := splitLotKeys(lots)
	flows, err := db.New(tx).ListLotFlows(ctx, db.ListLotFlowsParams{
		CompanyID: tx.Actor.CompanyID, ItemIds: itemIDs, Lots: codes, OnlyOrigins: !g.isForward,
	})
	var workOrderIDs []uuid.UUID
	for _, flow := range flows {
		lot := inventory.LotKey{ItemID: flow.ItemID, Lot: flow.Lot}
		g.flowsByLot[lot] = append(g.flowsByLot[lot], flow)
		if _, isKnown := g.linksByWorkOrder[flow.RefID]; g.isLink(flow) && !isKnown {
			g.linksByWorkOrder[flow.RefID] = nil
			workOrderIDs = append(workOrderIDs, flow.RefID)
		}
	}
	return workOrderIDs, err
}

// loadLinks returns the lots that the work orders lead to and that the graph did not contain.
func (g *lotGraph) loadLinks(ctx context.Context, tx *database.Tx, workOrderIDs []uuid.UUID) ([]inventory.LotKey, error) {
	if len(workOrderIDs) == 0 {
		return nil, nil
	}
	links, err := db.New(tx).ListWorkOrderLots(ctx, db.ListWorkOrderLotsParams{
		CompanyID: tx.Actor.CompanyID, WorkOrderIds: workOrderIDs, IsOutput: g.isForward,
	})
	var lots []inventory.LotKey
	for _, link := range links {
		g.linksByWorkOrder[link.WorkOrderID] = append(g.linksByWorkOrder[link.WorkOrderID], link)
		lot := inventory.LotKey{ItemID: link.ItemID, Lot: link.Lot}
		if _, isKnown := g.flowsByLot[lot]; !isKnown {
			g.flowsByLot[lot] = nil
			lots = append(lots, lot)
		}
	}
	return lots, err
}

func (g *lotGraph) loadStock(ctx context.Context, tx *database.Tx) error {
	itemIDs, codes := splitLotKeys(g.lots)
	rows, err := db.New(tx).ListLotStock(ctx, db.ListLotStockParams{CompanyID: tx.Actor.CompanyID, SiteIds: g.siteIDs, ItemIds: itemIDs, Lots: codes})
	for _, row := range rows {
		lot := inventory.LotKey{ItemID: row.ItemID, Lot: row.Lot}
		g.stockByLot[lot] = append(g.stockByLot[lot], row)
	}
	return err
}

// isLink reports whether flow leads to a work order in the graph's direction.
func (g *lotGraph) isLink(flow lotFlow) bool {
	if flow.RefType != string(commonapi.RecordTypeWorkOrder) || flow.Qty.IsZero() {
		return false
	}
	return (inventory.Reason(flow.Reason) == inventory.ReasonOutput) != g.isForward
}

func (g *lotGraph) isVisible(flow lotFlow) bool { return slices.Contains(g.siteIDs, flow.SiteID) }

func (g *lotGraph) listVisibleFlows(lot inventory.LotKey) []lotFlow {
	return slices.DeleteFunc(slices.Clone(g.flowsByLot[lot]), func(flow lotFlow) bool { return !g.isVisible(flow) })
}

// computeBalance takes the stock from the lot's balances and all else from its moves. A backward graph has only origins.
func (g *lotGraph) computeBalance(lot inventory.LotKey) qualityapi.LotBalance {
	sums := map[inventory.Reason]decimal.Decimal{}
	for _, flow := range g.listVisibleFlows(lot) {
		reason := inventory.Reason(flow.Reason)
		sums[reason] = sums[reason].Add(flow.Qty)
	}
	balance := qualityapi.LotBalance{
		ReceivedQty:    sums[inventory.ReasonReceipt],
		ProducedQty:    sums[inventory.ReasonOutput],
		CountedQty:     sums[reasonCount],
		TransferredQty: sums[reasonTransfer],
		ConsumedQty:    sums[inventory.ReasonIssue].Neg(),
		ShippedQty:     sums[inventory.ReasonDispatch].Neg(),
		ScrappedQty:    sums[inventory.ReasonScrap].Neg(),
		ReturnedQty:    sums[inventory.ReasonReturn].Neg(),
	}
	for _, stock := range g.stockByLot[lot] {
		balance.OnHandQty = balance.OnHandQty.Add(stock.Qty)
		balance.QuarantineQty = balance.QuarantineQty.Add(stock.QuarantineQty)
	}
	return balance
}

func splitLotKeys(lots []inventory.LotKey) (itemIDs []uuid.UUID, codes []string) {
	for _, lot := range lots {
		itemIDs, codes = append(itemIDs, lot.ItemID), append(codes, lot.Lot)
	}
	return itemIDs, codes
}
