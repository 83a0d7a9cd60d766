package production

import (
	"slices"

	"github.com/shopspring/decimal"

	"taktline/server/internal/engineering"
)

// maxOutputRatio limits an operation's good quantity relative to the order's quantity.
var maxOutputRatio = decimal.RequireFromString("1.1")

// listProcessedQtys returns how many units passed through each operation. Operations may be booked
// out of sequence or not at all, so a unit that a later operation handled counts for the earlier ones.
func listProcessedQtys(operations []operation) []decimal.Decimal {
	processedQtys := make([]decimal.Decimal, len(operations))
	passedOnQty := decimal.Zero
	for index, current := range slices.Backward(operations) {
		passedOnQty = decimal.Max(current.GoodQty, passedOnQty).Add(current.ScrapQty)
		processedQtys[index] = passedOnQty
	}
	return processedQtys
}

// computeStartedQty returns how many units entered the first operation.
func (o *order) computeStartedQty() decimal.Decimal { return listProcessedQtys(o.operations)[0] }

// computeUnissuedQty returns what is still required.
func (c component) computeUnissuedQty() decimal.Decimal {
	return subtractToZero(c.RequiredQty, c.IssuedQty)
}

// computeConsumedQty returns what goodQty of output contains, without the scrap allowance.
func (c component) computeConsumedQty(goodQty decimal.Decimal) decimal.Decimal {
	return engineering.ComputeRequiredQty(goodQty, c.QtyPer, decimal.Zero, c.hasIntegerQty)
}

// computeReturnableQty returns the issued quantity that goodQty of output does not contain.
func (c component) computeReturnableQty(goodQty decimal.Decimal) decimal.Decimal {
	return subtractToZero(c.IssuedQty, c.computeConsumedQty(goodQty))
}

// computeUnusedQty returns the issued quantity beyond what startedQty units need, with their scrap allowance.
func (c component) computeUnusedQty(startedQty decimal.Decimal) decimal.Decimal {
	return subtractToZero(c.IssuedQty, engineering.ComputeRequiredQty(startedQty, c.QtyPer, c.ScrapPct, c.hasIntegerQty))
}

func subtractToZero(minuend, subtrahend decimal.Decimal) decimal.Decimal {
	return decimal.Max(minuend.Sub(subtrahend), decimal.Zero)
}
