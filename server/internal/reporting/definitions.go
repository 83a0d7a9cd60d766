package reporting

import "taktline/server/internal/reporting/reportingapi"

type reportDefinition struct {
	unit          reportingapi.ReportUnit
	needsCostRead bool
	// groupings lists the allowed group_by values, the default first. Without any, a row is one dated fact.
	groupings []reportingapi.ReportGrouping
	// amountHeader and baseHeader title the CSV columns. An empty baseHeader omits its column.
	amountHeader, baseHeader string
}

func (d reportDefinition) hasDatedRows() bool { return len(d.groupings) == 0 }

var definitions = map[reportingapi.ReportName]reportDefinition{
	reportingapi.ReportNameSalesByMonth: {
		unit: reportingapi.ReportUnitMoney, amountHeader: "net_amount",
	},
	reportingapi.ReportNameOnTimeDelivery: {
		unit: reportingapi.ReportUnitPercent, amountHeader: "lines_on_time", baseHeader: "lines_due",
	},
	reportingapi.ReportNameSupplierOnTime: {
		unit: reportingapi.ReportUnitPercent, amountHeader: "lines_on_time", baseHeader: "lines_due",
	},
	reportingapi.ReportNameScrap: {
		unit: reportingapi.ReportUnitPercent, amountHeader: "scrap_qty", baseHeader: "good_and_scrap_qty",
		groupings: []reportingapi.ReportGrouping{
			reportingapi.ReportGroupingReason, reportingapi.ReportGroupingItem, reportingapi.ReportGroupingWorkCentre,
		},
	},
	reportingapi.ReportNameMargins: {
		unit: reportingapi.ReportUnitMoney, needsCostRead: true, amountHeader: "margin", baseHeader: "net_amount",
		groupings: []reportingapi.ReportGrouping{reportingapi.ReportGroupingCustomer, reportingapi.ReportGroupingItem},
	},
	reportingapi.ReportNameStockValue: {
		unit: reportingapi.ReportUnitMoney, needsCostRead: true, amountHeader: "value", baseHeader: "qty",
		groupings: []reportingapi.ReportGrouping{reportingapi.ReportGroupingItem},
	},
}
