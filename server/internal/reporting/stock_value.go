package reporting

import (
	"context"
	"time"

	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/reporting/internal/db"
	"taktline/server/internal/reporting/reportingapi"
)

const stockComparisonDays = 30

var stockedItemTypes = []string{"raw", "part", "finished"}

// openStockValue values the stock at the end of the period, and compares it with the start.
func openStockValue(ctx context.Context, tx *database.Tx, covered scope, request reportingapi.GetReportParams) (openedReport, error) {
	defaultFrom := optional.GetOr(request.To, covered.today).AddDays(1 - stockComparisonDays)
	current, err := resolvePeriod(new(optional.GetOr(request.From, defaultFrom)), request.To, covered.today)
	if err != nil {
		return openedReport{}, err
	}
	queries, atEnd := db.New(tx), buildStockFilter(tx, covered, current.to)
	sums, err := queries.SumStockByType(ctx, db.SumStockByTypeParams(atEnd))
	if err != nil {
		return openedReport{}, err
	}
	previous, err := queries.SumStock(ctx, buildStockFilter(tx, covered, current.from.AddDays(-1)))
	if err != nil {
		return openedReport{}, err
	}
	workInProgress, err := queries.GetWorkInProgressValue(ctx, db.GetWorkInProgressValueParams{CompanyID: atEnd.CompanyID, SiteIds: atEnd.SiteIds, Cutoffs: atEnd.Cutoffs})
	if err != nil {
		return openedReport{}, err
	}
	report := reportingapi.Report{
		Name: reportingapi.ReportNameStockValue, Unit: reportingapi.ReportUnitMoney, From: current.from, To: current.to,
		PreviousTotal: buildFigure(reportingapi.ReportUnitMoney, previous.Amount, previous.Base), WorkInProgressValue: &workInProgress,
	}
	report.Points, report.Total = buildStockFigures(sums)

	return openedReport{report, func(offset, limit int32) ([]storedRow, error) {
		stockRows, err := queries.ListStockRows(ctx, db.ListStockRowsParams{
			CompanyID: atEnd.CompanyID, SiteIds: atEnd.SiteIds, Cutoffs: atEnd.Cutoffs, EarliestCutoff: atEnd.EarliestCutoff,
			LastDate: current.to, RowOffset: offset, RowLimit: limit,
		})
		rows := make([]storedRow, len(stockRows))
		for index, row := range stockRows {
			rows[index] = storedRow(row)
		}
		return rows, err
	}}, nil
}

// buildStockFilter selects the stock at the end of date.
func buildStockFilter(tx *database.Tx, covered scope, date calendar.Date) db.SumStockParams {
	return db.SumStockParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: covered.siteIDs, Cutoffs: covered.listDayEnds(date),
		// No timezone ends a day before it has begun in UTC.
		EarliestCutoff: date.StartIn(time.UTC),
	}
}

// buildStockFigures returns one point per item type, and their total.
func buildStockFigures(sums []db.SumStockByTypeRow) ([]reportingapi.ReportPoint, reportingapi.ReportFigure) {
	sumsByType := map[string]db.SumStockByTypeRow{}
	var value, qty decimal.Decimal
	for _, sum := range sums {
		sumsByType[sum.Type] = sum
		value, qty = value.Add(sum.Amount), qty.Add(sum.Base)
	}
	var points []reportingapi.ReportPoint
	for _, itemType := range stockedItemTypes {
		sum := sumsByType[itemType]
		points = append(points, reportingapi.ReportPoint{Key: itemType, Figure: buildFigure(reportingapi.ReportUnitMoney, sum.Amount, sum.Base)})
	}
	return points, buildFigure(reportingapi.ReportUnitMoney, value, qty)
}
