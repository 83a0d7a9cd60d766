package engineering

import (
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/money"
)

var minutesPerHour = decimal.NewFromInt(60)

// ComputeRequiredQty returns parentQty × qtyPer × (1 + scrapPct/100), rounded up once:
// to an integer if the component hasIntegerQty, otherwise to 6 places.
func ComputeRequiredQty(parentQty, qtyPer, scrapPct decimal.Decimal, hasIntegerQty bool) decimal.Decimal {
	exactQty := addScrap(parentQty.Mul(qtyPer), scrapPct)
	if hasIntegerQty {
		return exactQty.Ceil()
	}
	return exactQty.RoundCeil(money.QuantityPlaces)
}

// ComputeRoutingCost returns the cost of minutes at hourlyRate, to 6 places.
func ComputeRoutingCost(minutes, hourlyRate decimal.Decimal) decimal.Decimal {
	return minutes.Mul(hourlyRate).DivRound(minutesPerHour, money.QuantityPlaces)
}

func addScrap(qty, scrapPct decimal.Decimal) decimal.Decimal {
	return qty.Add(money.TakePercent(qty, scrapPct))
}
