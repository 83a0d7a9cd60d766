package reporting

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/reporting/reportingapi"
)

const percentPlaces = 2

func sumFacts(unit reportingapi.ReportUnit, facts []fact) reportingapi.ReportFigure {
	var figure reportingapi.ReportFigure
	for _, entry := range facts {
		figure.Amount, figure.Base = figure.Amount.Add(entry.Amount), figure.Base.Add(entry.Base)
	}
	return deriveValue(unit, figure)
}

// deriveValue leaves a ratio without data absent, never 0.
func deriveValue(unit reportingapi.ReportUnit, figure reportingapi.ReportFigure) reportingapi.ReportFigure {
	switch {
	case unit == reportingapi.ReportUnitMoney:
		figure.Value = new(figure.Amount)
	case figure.Base.IsPositive():
		figure.Value = new(figure.Amount.Shift(2).DivRound(figure.Base, percentPlaces))
	}
	return figure
}

func groupFacts[Key comparable](facts []fact, getKey func(fact) Key) map[Key][]fact {
	groups := map[Key][]fact{}
	for _, entry := range facts {
		key := getKey(entry)
		groups[key] = append(groups[key], entry)
	}
	return groups
}

func buildMonthlyPoints(unit reportingapi.ReportUnit, covered period, facts []fact) []reportingapi.ReportPoint {
	factsByMonth := groupFacts(facts, func(entry fact) string { return getMonthStart(entry.Date, 0).String() })
	var points []reportingapi.ReportPoint
	for _, start := range covered.listMonthStarts() {
		points = append(points, reportingapi.ReportPoint{Key: start.String(), Figure: sumFacts(unit, factsByMonth[start.String()])})
	}
	return points
}

// buildRows orders dated rows newest first, and grouped rows by amount.
// A row links to its record only if actor may read that record.
func buildRows(report definition, facts []fact, actor *access.Actor) []reportingapi.ReportRow {
	isDated := len(report.groupings) == 0
	rows := []reportingapi.ReportRow{}
	for key, group := range groupFacts(facts, func(entry fact) string { return entry.Key }) {
		first := group[0]
		row := reportingapi.ReportRow{Key: key, Label: first.Label, Reference: first.Reference, Figure: sumFacts(report.unit, group)}
		if recordType := commonapi.RecordType(first.RecordType); first.RecordID != uuid.Nil && actor.CanRead(recordType) {
			row.RecordType, row.RecordID = &recordType, &first.RecordID
		}
		if isDated {
			row.Date = &first.Date
		}
		rows = append(rows, row)
	}
	slices.SortFunc(rows, func(first, second reportingapi.ReportRow) int {
		if isDated {
			return cmp.Or(second.Date.Compare(*first.Date), cmp.Compare(second.Key, first.Key))
		}
		return cmp.Or(second.Figure.Amount.Cmp(first.Figure.Amount), cmp.Compare(first.Key, second.Key))
	})
	return rows
}

// shareScrapRows drops groups without scrap. Good output belongs to no reason and to only the last work centre,
// so those rows are measured against the whole output, and their percentages add up to the total.
func shareScrapRows(report *reportingapi.Report, grouping reportingapi.ReportGrouping) {
	report.Data = slices.DeleteFunc(report.Data, func(row reportingapi.ReportRow) bool { return row.Figure.Amount.IsZero() })
	if grouping == reportingapi.ReportGroupingItem {
		return
	}
	for index, row := range report.Data {
		report.Data[index].Figure = deriveValue(report.Unit, reportingapi.ReportFigure{Amount: row.Figure.Amount, Base: report.Total.Base})
	}
}
