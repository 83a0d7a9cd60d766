package reporting

import (
	"context"
	"slices"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/reporting/internal/db"
	"taktline/server/internal/reporting/reportingapi"
)

// computeReport returns a report with all of its rows.
func computeReport(ctx context.Context, tx *database.Tx, name reportingapi.ReportName, request reportingapi.GetReportParams) (reportingapi.Report, error) {
	defined := definitions[name]
	if defined.needsCostRead && !tx.Actor.Can(commonapi.PermissionCostRead) {
		return reportingapi.Report{}, apperror.Forbidden(commonapi.PermissionCostRead)
	}
	if request.GroupBy != nil && !slices.Contains(defined.groupings, *request.GroupBy) {
		return reportingapi.Report{}, apperror.Invalid("group_by", "invalid", "%s takes group_by in %v", name, defined.groupings)
	}
	covered, err := resolveScope(tx, request.SiteID)
	if err != nil {
		return reportingapi.Report{}, err
	}
	if name == reportingapi.ReportNameStockValue {
		return computeStockValue(ctx, tx, covered, request)
	}

	current, err := resolvePeriod(request.From, request.To, covered.today)
	if err != nil {
		return reportingapi.Report{}, err
	}
	previous := current.getPrevious()
	filter := factFilter{ListDeliveryFactsParams: db.ListDeliveryFactsParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: covered.siteIDs, FirstDate: previous.from, LastDate: current.to, Now: tx.Now,
	}}
	if len(defined.groupings) > 0 {
		filter.grouping = optional.GetOr(request.GroupBy, defined.groupings[0])
	}
	facts, err := defined.loadFacts(ctx, db.New(tx), filter)
	if err != nil {
		return reportingapi.Report{}, err
	}

	currentFacts := selectFacts(facts, current)
	report := reportingapi.Report{
		Name:          name,
		Unit:          defined.unit,
		From:          current.from,
		To:            current.to,
		Total:         sumFacts(defined.unit, currentFacts),
		PreviousTotal: sumFacts(defined.unit, selectFacts(facts, previous)),
		Points:        buildMonthlyPoints(defined.unit, current, currentFacts),
		Data:          buildRows(defined, currentFacts, tx.Actor),
	}
	if name == reportingapi.ReportNameScrap {
		shareScrapRows(&report, filter.grouping)
	}
	return report, nil
}

func selectFacts(facts []fact, covered period) []fact {
	return slices.DeleteFunc(slices.Clone(facts), func(entry fact) bool {
		return entry.Date.Before(covered.from) || entry.Date.After(covered.to)
	})
}

// cutReportPage keeps one page of the rows. They are computed, so the cursor holds a row count.
func cutReportPage(report reportingapi.Report, limit *int, cursor *string) (reportingapi.Report, error) {
	page, err := paging.ParsePage[uint32](limit, cursor)
	if err != nil {
		return report, err
	}
	report.RowCount = len(report.Data)
	skippedCount := optional.Get(page.AfterValue)
	remaining := report.Data[min(int(skippedCount), report.RowCount):]
	report.Data, report.NextCursor, err = paging.CutPage(page, remaining, func(reportingapi.ReportRow) paging.Key[uint32] {
		return paging.Key[uint32]{Value: skippedCount + uint32(page.RowLimit-1)}
	})
	return report, err
}
