package reporting

import (
	"context"
	"time"

	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/reporting/internal/db"
	"taktline/server/internal/reporting/reportingapi"
)

const stockComparisonDays = 30

var stockedItemTypes = []string{"raw", "part", "finished"}

// openStockValue values the stock at the end of the period, and compares it with the start.
func openStockValue(ctx context.Context, tx *database.Tx, scope siteScope, request reportingapi.GetReportParams) (openedReport, error) {
	defaultFrom := optional.GetOr(request.To, scope.today).AddDays(1 - stockComparisonDays)
	current, err := resolvePeriod(new(optional.GetOr(request.From, defaultFrom)), request.To, scope.today)
	if err != nil {
		return openedReport{}, err
	}
	queries, starts, cutoffs := db.New(tx), scope.listDayEnds(current.from.AddDays(-1)), scope.listDayEnds(current.to)
	items, err := queries.ListStockValues(ctx, db.ListStockValuesParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: scope.siteIDs, Cutoffs: cutoffs, EarliestTime: getEarliestDayEnd(current.to),
	})
	if err != nil {
		return openedReport{}, err
	}
	inflow, err := queries.SumNetInflow(ctx, db.SumNetInflowParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: scope.siteIDs, Starts: starts, Cutoffs: cutoffs,
		EarliestTime: getEarliestDayEnd(current.from.AddDays(-1)), LatestTime: getEarliestDayEnd(current.to.AddDays(2)),
	})
	if err != nil {
		return openedReport{}, err
	}
	workInProgress, err := queries.GetWorkInProgressValue(ctx, db.GetWorkInProgressValueParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: scope.siteIDs, Cutoffs: cutoffs,
	})

	report := reportingapi.Report{
		Name: reportingapi.ReportNameStockValue, Unit: reportingapi.ReportUnitMoney, From: current.from, To: current.to,
		WorkInProgressValue: &workInProgress,
	}
	report.Points, report.Total = sumStockByType(items)
	report.PreviousTotal = buildFigure(report.Unit, report.Total.Amount.Sub(inflow.Value), report.Total.Base.Sub(inflow.Qty))
	return openedReport{report, func(offset, limit int32) ([]storedRow, error) {
		return cutStockRows(items, int(offset), int(limit)), nil
	}}, err
}

// getEarliestDayEnd returns a time before which date ends in no timezone.
func getEarliestDayEnd(date calendar.Date) time.Time { return date.StartIn(time.UTC) }

// sumStockByType returns one point per item type, and their total.
func sumStockByType(items []db.ListStockValuesRow) ([]reportingapi.ReportPoint, reportingapi.ReportFigure) {
	var points []reportingapi.ReportPoint
	var totalValue, totalQty decimal.Decimal
	for _, itemType := range stockedItemTypes {
		var value, qty decimal.Decimal
		for _, item := range items {
			if item.Type == itemType {
				value, qty = value.Add(item.Value), qty.Add(item.Qty)
			}
		}
		points = append(points, reportingapi.ReportPoint{Key: itemType, Figure: buildFigure(reportingapi.ReportUnitMoney, value, qty)})
		totalValue, totalQty = totalValue.Add(value), totalQty.Add(qty)
	}
	return points, buildFigure(reportingapi.ReportUnitMoney, totalValue, totalQty)
}

func cutStockRows(items []db.ListStockValuesRow, offset, limit int) []storedRow {
	var rows []storedRow
	for _, item := range items[min(offset, len(items)):min(offset+limit, len(items))] {
		rows = append(rows, storedRow{
			Key: item.ID.String(), Label: item.Name, Reference: item.Sku, RecordType: string(commonapi.RecordTypeItem), RecordID: item.ID,
			Amount: item.Value, Base: item.Qty, RowCount: int32(len(items)),
		})
	}
	return rows
}
