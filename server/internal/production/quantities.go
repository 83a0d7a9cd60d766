package production

import (
	"slices"

	"github.com/shopspring/decimal"

	"taktline/server/internal/engineering"
	"taktline/server/internal/platform/money"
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

// outputValue is what a booking on the last operation takes from the order.
type outputValue struct {
	material decimal.Decimal
	routing  decimal.Decimal
}

// computePartialValue returns the share of the order's good quantity that earlier output has not taken.
// The share is computed per component, so an order that was released short is not undervalued.
func (o *order) computePartialValue(currency money.Currency) outputValue {
	var consumedValue, issuedValue, routingCost decimal.Decimal
	for _, current := range o.components {
		issuedValue = issuedValue.Add(current.IssuedValue)
		if current.IssuedQty.IsPositive() {
			// The share is good/qty × required/issued, at most 1. Dividing last keeps it exact.
			denominator := o.Qty.Mul(current.IssuedQty)
			numerator := decimal.Min(o.GoodQty.Mul(current.RequiredQty), denominator)
			consumedValue = consumedValue.Add(current.IssuedValue.Mul(numerator).Div(denominator))
		}
	}
	for _, current := range o.operations {
		routingCost = routingCost.Add(current.computeRoutingCost(o.GoodQty))
	}
	takenValue := issuedValue.Sub(o.WipValue)
	return outputValue{
		material: decimal.Min(subtractToZero(currency.Round(consumedValue), takenValue), o.WipValue),
		routing:  subtractToZero(currency.Round(routingCost), o.RoutingCost),
	}
}

// computeRemainingValue returns all that the order holds, with the routing cost of every processed unit.
func (o *order) computeRemainingValue(currency money.Currency) outputValue {
	routingCost := decimal.Zero
	for index, processedQty := range listProcessedQtys(o.operations) {
		routingCost = routingCost.Add(o.operations[index].computeRoutingCost(processedQty))
	}
	return outputValue{material: o.WipValue, routing: subtractToZero(currency.Round(routingCost), o.RoutingCost)}
}

// takeValue removes value from the order. Unless hasOutput, it becomes scrap cost.
func (o *order) takeValue(value outputValue, hasOutput bool) {
	o.WipValue = o.WipValue.Sub(value.material)
	o.RoutingCost = o.RoutingCost.Add(value.routing)
	if !hasOutput {
		o.ScrapCost = o.ScrapCost.Add(value.material).Add(value.routing)
	}
}

func (o operation) computeRoutingCost(qty decimal.Decimal) decimal.Decimal {
	return engineering.ComputeRoutingCost(qty.Mul(o.MinutesPerUnit), o.HourlyRate)
}

// computeActualCost prices the measured time, or the routing's time for processedQty if no time was measured.
func (o operation) computeActualCost(processedQty decimal.Decimal) decimal.Decimal {
	if o.WorkedSeconds == 0 {
		return o.computeRoutingCost(processedQty)
	}
	return engineering.ComputeRoutingCost(convertToMinutes(o.WorkedSeconds), o.HourlyRate)
}

func convertToMinutes(seconds int32) decimal.Decimal {
	return decimal.NewFromInt32(seconds).DivRound(decimal.NewFromInt(60), money.QuantityPlaces)
}
