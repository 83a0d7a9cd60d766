package reporting

import (
	"context"
	"slices"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/reporting/internal/db"
	"taktline/server/internal/reporting/reportingapi"
)

// openPeriodReport opens a report that sums list_report_facts over a period.
func openPeriodReport(
	ctx context.Context, tx *database.Tx, name reportingapi.ReportName, scope siteScope, request reportingapi.GetReportParams,
) (openedReport, error) {
	current, err := resolvePeriod(request.From, request.To, scope.today)
	if err != nil {
		return openedReport{}, err
	}
	previous, definition := current.getPreviousPeriod(), definitions[name]
	days, err := db.New(tx).SumFactsByDate(ctx, db.SumFactsByDateParams{
		ReportName: string(name), CompanyID: tx.Actor.CompanyID, SiteIds: scope.siteIDs, FirstDate: previous.from, LastDate: current.to, Now: tx.Now,
	})
	if err != nil {
		return openedReport{}, err
	}
	report := reportingapi.Report{Name: name, Unit: definition.unit, From: current.from, To: current.to, PreviousTotal: sumDays(definition.unit, days, previous)}
	days = slices.DeleteFunc(days, func(day daySum) bool { return !current.containsDate(day.Date) })
	report.Total, report.Points = sumDays(definition.unit, days, current), buildMonthlyPoints(definition.unit, days, current)

	return openedReport{report, func(offset, limit int32) ([]storedRow, error) {
		filter := db.ListReportRowsParams{
			ReportName: string(name), CompanyID: tx.Actor.CompanyID, SiteIds: scope.siteIDs, FirstDate: current.from, LastDate: current.to,
			Now: tx.Now, RowOffset: offset, RowLimit: limit,
		}
		if definition.hasDatedRows() {
			return loadDatedRows(ctx, tx, filter, days)
		}
		filter.Grouping = string(optional.GetOr(request.GroupBy, definition.groupings[0]))
		if name == reportingapi.ReportNameScrap {
			return loadScrapRows(ctx, tx, filter, report.Total)
		}
		return db.New(tx).ListReportRows(ctx, filter)
	}}, nil
}

// loadDatedRows reads only the days that hold the page's rows. Each fact is one row, and days is newest first.
func loadDatedRows(ctx context.Context, tx *database.Tx, filter db.ListReportRowsParams, days []daySum) ([]storedRow, error) {
	offset, rowCount := filter.RowOffset, int32(0)
	for _, day := range days {
		if rowCount <= offset {
			filter.LastDate, filter.RowOffset = day.Date, offset-rowCount
		}
		if rowCount-offset < filter.RowLimit {
			filter.FirstDate = day.Date
		}
		rowCount += day.FactCount
	}
	rows, err := db.New(tx).ListReportRows(ctx, filter)
	for index := range rows {
		rows[index].RowCount = rowCount
	}
	return rows, err
}

// loadScrapRows omits groups without scrap. Good output belongs to no reason and to only the last work centre,
// so those rows are measured against the whole output, and their percentages add up to the total.
func loadScrapRows(ctx context.Context, tx *database.Tx, filter db.ListReportRowsParams, total reportingapi.ReportFigure) ([]storedRow, error) {
	filter.OmitsZeroAmounts = true
	rows, err := db.New(tx).ListReportRows(ctx, filter)
	if filter.Grouping != string(reportingapi.ReportGroupingItem) {
		for index := range rows {
			rows[index].Base = total.Base
		}
	}
	return rows, err
}
