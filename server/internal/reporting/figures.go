package reporting

import (
	"github.com/shopspring/decimal"

	"taktline/server/internal/reporting/internal/db"
	"taktline/server/internal/reporting/reportingapi"
)

const percentPlaces = 2

// daySum is the sum of one day's facts.
type daySum = db.SumFactsByDateRow

// buildFigure leaves a ratio without data absent, never 0.
func buildFigure(unit reportingapi.ReportUnit, amount, base decimal.Decimal) reportingapi.ReportFigure {
	figure := reportingapi.ReportFigure{Amount: amount, Base: base}
	switch {
	case unit == reportingapi.ReportUnitMoney:
		figure.Value = &amount
	case base.IsPositive():
		figure.Value = new(amount.Shift(2).DivRound(base, percentPlaces))
	}
	return figure
}

func sumDays(unit reportingapi.ReportUnit, days []daySum, dates period) reportingapi.ReportFigure {
	var amount, base decimal.Decimal
	for _, day := range days {
		if dates.containsDate(day.Date) {
			amount, base = amount.Add(day.Amount), base.Add(day.Base)
		}
	}
	return buildFigure(unit, amount, base)
}

func buildMonthlyPoints(unit reportingapi.ReportUnit, days []daySum, dates period) []reportingapi.ReportPoint {
	var points []reportingapi.ReportPoint
	for _, start := range dates.listMonthStarts() {
		month := period{from: start, to: getMonthStart(start, 1).AddDays(-1)}
		points = append(points, reportingapi.ReportPoint{Key: start.String(), Figure: sumDays(unit, days, month)})
	}
	return points
}
