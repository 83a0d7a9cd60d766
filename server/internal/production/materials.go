package production

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/production/productionapi"
	"taktline/server/internal/quality"
)

// issueMaterial issues more of an order's components, also beyond their required quantities.
func issueMaterial(ctx context.Context, tx *database.Tx, id uuid.UUID, input productionapi.MaterialIssueInput) (productionapi.WorkOrder, error) {
	locked, err := lockOrderInStatus(ctx, tx, id, "issue material to", activeStatuses...)
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	lines := make([]inventory.OutLine, len(input.Lines))
	for index, line := range input.Lines {
		issued, err := locked.findLineComponent(index, line.ItemID, line.Qty)
		if err != nil {
			return productionapi.WorkOrder{}, err
		}
		lines[index] = inventory.OutLine{
			LineID: issued.ID, ItemID: line.ItemID, Qty: line.Qty, Lot: optional.TrimText(line.Lot), LocationID: optional.Get(line.LocationID),
		}
	}
	moves, err := inventory.PostStockOut(ctx, tx, locked.buildPosting(inventory.ReasonIssue, tx.Now), lines)
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	locked.recordMaterialMoves(moves)
	return locked.finishCommand(ctx, tx, event.Updated)
}

func returnMaterial(ctx context.Context, tx *database.Tx, id uuid.UUID, input productionapi.MaterialReturnInput) (productionapi.WorkOrder, error) {
	locked, err := lockOrderInStatus(ctx, tx, id, "return material from", activeStatuses...)
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	qtysByItemID := map[uuid.UUID]decimal.Decimal{}
	for index, line := range input.Lines {
		returned, err := locked.findLineComponent(index, line.ItemID, line.Qty)
		if err != nil {
			return productionapi.WorkOrder{}, err
		}
		qty := qtysByItemID[line.ItemID].Add(line.Qty)
		if maxQty := returned.computeReturnableQty(locked.GoodQty); qty.GreaterThan(maxQty) {
			return productionapi.WorkOrder{}, apperror.Conflict("over_return", "cannot return %s of %s; %s is returnable", qty, returned.sku, maxQty).
				WithValue("sku", returned.sku).WithValue("max_qty", maxQty).WithField(apperror.FormatLineField(index, "qty"))
		}
		qtysByItemID[line.ItemID] = qty
	}
	posting := locked.buildPosting(inventory.ReasonReturn, tx.Now)
	err = locked.returnComponents(ctx, tx, posting, func(current component) decimal.Decimal { return qtysByItemID[current.ItemID] })
	if err != nil {
		return productionapi.WorkOrder{}, err
	}
	return locked.finishCommand(ctx, tx, event.Updated)
}

// findLineComponent validates the request line at index and returns its component.
func (o *order) findLineComponent(index int, itemID uuid.UUID, qty decimal.Decimal) (*component, error) {
	found := o.findComponent(itemID)
	if found == nil {
		return nil, apperror.NotFound(commonapi.RecordTypeItem, itemID).WithField(apperror.FormatLineField(index, "item_id"))
	}
	return found, catalog.CheckIntegerQty(apperror.FormatLineField(index, "qty"), qty, found.hasIntegerQty, found.sku)
}

func (o *order) buildPosting(reason inventory.Reason, at time.Time) inventory.Posting {
	return inventory.Posting{SiteID: o.SiteID, Reason: reason, RefType: commonapi.RecordTypeWorkOrder, RefID: o.ID, RefLabel: o.Number, At: at}
}

// listIssueLines returns a line for each component whose getQty is positive.
func (o *order) listIssueLines(getQty func(component) decimal.Decimal) []inventory.OutLine {
	var lines []inventory.OutLine
	for _, current := range o.components {
		if qty := getQty(current); qty.IsPositive() {
			lines = append(lines, inventory.OutLine{LineID: current.ID, ItemID: current.ItemID, Qty: qty})
		}
	}
	return lines
}

// returnComponents returns getQty of each component to the lots that it came from.
func (o *order) returnComponents(ctx context.Context, tx *database.Tx, posting inventory.Posting, getQty func(component) decimal.Decimal) error {
	var lines []inventory.ReturnLine
	for _, current := range o.components {
		if qty := getQty(current); qty.IsPositive() {
			lines = append(lines, inventory.ReturnLine{LineID: current.ID, ItemID: current.ItemID, Qty: qty})
		}
	}
	if len(lines) == 0 {
		return nil
	}
	moves, err := inventory.ReturnIssuedStock(ctx, tx, posting, lines)
	if err != nil {
		return err
	}
	o.recordMaterialMoves(moves)
	return quality.HoldRecalledStock(ctx, tx, o.ID)
}

// returnUnusedMaterial returns what no started unit needs.
func (o *order) returnUnusedMaterial(ctx context.Context, tx *database.Tx, at time.Time) error {
	posting, startedQty := o.buildPosting(inventory.ReasonReturn, at), o.computeStartedQty()
	return o.returnComponents(ctx, tx, posting, func(current component) decimal.Decimal { return current.computeUnusedQty(startedQty) })
}

// recordMaterialMoves adds issues to the components and to the work in progress, and subtracts returns.
func (o *order) recordMaterialMoves(moves []inventory.Move) {
	for _, move := range moves {
		qty, value := move.Qty, move.Value
		if move.IsInbound {
			qty, value = qty.Neg(), value.Neg()
		}
		moved := o.findComponent(move.ItemID)
		moved.IssuedQty, moved.IssuedValue, moved.isChanged = moved.IssuedQty.Add(qty), moved.IssuedValue.Add(value), true
		o.WipValue = o.WipValue.Add(value)
	}
	// Output takes the average of what was issued, while a return takes its own lot's value, which can be more.
	if o.WipValue.IsNegative() {
		o.ScrapCost, o.WipValue = o.ScrapCost.Add(o.WipValue), decimal.Zero
	}
}
