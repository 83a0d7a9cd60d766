package reporting

import (
	"context"

	"taktline/server/internal/reporting/internal/db"
	"taktline/server/internal/reporting/reportingapi"
)

// fact is one dated contribution to a report. The total, the chart and the rows are all sums of the same facts.
type fact = db.ListSalesFactsRow

// factFilter has the parameters of every fact query.
type factFilter struct {
	db.ListDeliveryFactsParams
	grouping reportingapi.ReportGrouping
}

type definition struct {
	unit          reportingapi.ReportUnit
	needsCostRead bool
	// groupings lists the allowed group_by values, the default first. Without any, a row is one dated fact.
	groupings []reportingapi.ReportGrouping
	// amountHeader and baseHeader title the CSV columns. An empty baseHeader omits its column.
	amountHeader, baseHeader string
	// loadFacts is nil for stock-value, which is a balance and not a sum over a period.
	loadFacts func(ctx context.Context, queries *db.Queries, filter factFilter) ([]fact, error)
}

var definitions = map[reportingapi.ReportName]definition{
	reportingapi.ReportNameSalesByMonth: {
		unit: reportingapi.ReportUnitMoney, amountHeader: "net_amount", loadFacts: loadSalesFacts,
	},
	reportingapi.ReportNameOnTimeDelivery: {
		unit: reportingapi.ReportUnitPercent, amountHeader: "lines_on_time", baseHeader: "lines_due", loadFacts: loadDeliveryFacts,
	},
	reportingapi.ReportNameSupplierOnTime: {
		unit: reportingapi.ReportUnitPercent, amountHeader: "lines_on_time", baseHeader: "lines_due", loadFacts: loadSupplierFacts,
	},
	reportingapi.ReportNameScrap: {
		unit: reportingapi.ReportUnitPercent, amountHeader: "scrap_qty", baseHeader: "good_and_scrap_qty", loadFacts: loadScrapFacts,
		groupings: []reportingapi.ReportGrouping{
			reportingapi.ReportGroupingReason, reportingapi.ReportGroupingItem, reportingapi.ReportGroupingWorkCentre,
		},
	},
	reportingapi.ReportNameMargins: {
		unit: reportingapi.ReportUnitMoney, needsCostRead: true, amountHeader: "margin", baseHeader: "net_amount", loadFacts: loadMarginFacts,
		groupings: []reportingapi.ReportGrouping{reportingapi.ReportGroupingCustomer, reportingapi.ReportGroupingItem},
	},
	reportingapi.ReportNameStockValue: {
		unit: reportingapi.ReportUnitMoney, needsCostRead: true, amountHeader: "value", baseHeader: "qty",
		groupings: []reportingapi.ReportGrouping{reportingapi.ReportGroupingItem},
	},
}

func loadSalesFacts(ctx context.Context, queries *db.Queries, filter factFilter) ([]fact, error) {
	return queries.ListSalesFacts(ctx, db.ListSalesFactsParams{
		CompanyID: filter.CompanyID, SiteIds: filter.SiteIds, FirstDate: filter.FirstDate, LastDate: filter.LastDate,
	})
}

func loadDeliveryFacts(ctx context.Context, queries *db.Queries, filter factFilter) ([]fact, error) {
	return convertFacts(queries.ListDeliveryFacts(ctx, filter.ListDeliveryFactsParams))
}

func loadSupplierFacts(ctx context.Context, queries *db.Queries, filter factFilter) ([]fact, error) {
	return convertFacts(queries.ListSupplierFacts(ctx, db.ListSupplierFactsParams(filter.ListDeliveryFactsParams)))
}

func loadScrapFacts(ctx context.Context, queries *db.Queries, filter factFilter) ([]fact, error) {
	return convertFacts(queries.ListScrapFacts(ctx, db.ListScrapFactsParams{
		CompanyID: filter.CompanyID, SiteIds: filter.SiteIds, FirstDate: filter.FirstDate, LastDate: filter.LastDate,
		Grouping: string(filter.grouping),
	}))
}

func loadMarginFacts(ctx context.Context, queries *db.Queries, filter factFilter) ([]fact, error) {
	return convertFacts(queries.ListMarginFacts(ctx, db.ListMarginFactsParams{
		CompanyID: filter.CompanyID, SiteIds: filter.SiteIds, FirstDate: filter.FirstDate, LastDate: filter.LastDate,
		Grouping: string(filter.grouping),
	}))
}

type factRow interface {
	db.ListDeliveryFactsRow | db.ListSupplierFactsRow | db.ListScrapFactsRow | db.ListMarginFactsRow
}

func convertFacts[Row factRow](rows []Row, err error) ([]fact, error) {
	facts := make([]fact, len(rows))
	for index, row := range rows {
		facts[index] = fact(row)
	}
	return facts, err
}
