package production

import (
	"github.com/shopspring/decimal"

	"taktline/server/internal/engineering"
	"taktline/server/internal/platform/money"
)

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
