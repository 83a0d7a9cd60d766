package reporting

import (
	"context"
	"time"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/reporting/internal/db"
	"taktline/server/internal/reporting/reportingapi"
)

const stockComparisonDays = 30

var stockedItemTypes = []string{"raw", "part", "finished"}

// computeStockValue values the stock at the end of the period, and compares it with the start.
func computeStockValue(ctx context.Context, tx *database.Tx, covered scope, request reportingapi.GetReportParams) (reportingapi.Report, error) {
	defaultFrom := optional.GetOr(request.To, covered.today).AddDays(1 - stockComparisonDays)
	current, err := resolvePeriod(new(optional.GetOr(request.From, defaultFrom)), request.To, covered.today)
	if err != nil {
		return reportingapi.Report{}, err
	}
	factsByType, err := loadStockFacts(ctx, tx, covered, current.to)
	if err != nil {
		return reportingapi.Report{}, err
	}
	previousFactsByType, err := loadStockFacts(ctx, tx, covered, current.from.AddDays(-1))
	if err != nil {
		return reportingapi.Report{}, err
	}
	workInProgress, err := db.New(tx).GetWorkInProgressValue(ctx, db.GetWorkInProgressValueParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: covered.siteIDs, Cutoffs: covered.listDayEnds(current.to),
	})

	defined := definitions[reportingapi.ReportNameStockValue]
	report := reportingapi.Report{Name: reportingapi.ReportNameStockValue, Unit: defined.unit, From: current.from, To: current.to}
	var facts, previousFacts []fact
	for _, itemType := range stockedItemTypes {
		report.Points = append(report.Points, reportingapi.ReportPoint{Key: itemType, Figure: sumFacts(defined.unit, factsByType[itemType])})
		facts = append(facts, factsByType[itemType]...)
		previousFacts = append(previousFacts, previousFactsByType[itemType]...)
	}
	report.Total, report.PreviousTotal = sumFacts(defined.unit, facts), sumFacts(defined.unit, previousFacts)
	report.Data = buildRows(defined, facts, tx.Actor)
	report.WorkInProgressValue = &workInProgress
	return report, err
}

// loadStockFacts returns each item's value and quantity at the end of date, by item type.
func loadStockFacts(ctx context.Context, tx *database.Tx, covered scope, date calendar.Date) (map[string][]fact, error) {
	rows, err := db.New(tx).ListStockValues(ctx, db.ListStockValuesParams{
		CompanyID: tx.Actor.CompanyID,
		SiteIds:   covered.siteIDs,
		Cutoffs:   covered.listDayEnds(date),
		// No timezone ends a day before it has begun in UTC.
		EarliestCutoff: date.StartIn(time.UTC),
	})
	factsByType := map[string][]fact{}
	for _, row := range rows {
		factsByType[row.Type] = append(factsByType[row.Type], fact{
			Key: row.ID.String(), Label: row.Name, Reference: row.Sku,
			RecordType: string(commonapi.RecordTypeItem), RecordID: row.ID, Amount: row.Value, Base: row.Qty,
		})
	}
	return factsByType, err
}
