package reporting_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/reporting/reportingapi"
)

// 31 January, 21:00 UTC is 1 February, 08:00 in Sydney.
var sydneyFebruaryMorning = time.Date(2028, time.January, 31, 21, 0, 0, 0, time.UTC)

func TestSalesByMonth_SubtractsCreditNotesInTheirOwnMonth(t *testing.T) {
	company := apptest.NewCompany(t)
	invoice := sellItem(company, createStockedItem(company, "A").ID, "10")
	company.Server.Clock.Advance(30 * day)
	creditInvoice(company, invoice, "2")

	report := getReport(company.Client, "sales-by-month")

	require.Len(t, report.Points, 12)
	assert.Equal(t, "90", report.Points[10].Figure.Value.String())
	assert.Equal(t, "-18", report.Points[11].Figure.Value.String())
	assert.Equal(t, "72", report.Total.Value.String())
}

func TestSalesByMonth_UsesTheSitesMonth(t *testing.T) {
	company := apptest.NewCompany(t, JSON{"timezone": "Australia/Sydney"})
	company.Server.Clock.Set(sydneyFebruaryMorning)
	sellItem(company, createStockedItem(company, "A").ID, "10")

	lastPoint := getReport(company.Client, "sales-by-month").Points[11]

	assert.Equal(t, "2028-02-01", lastPoint.Key)
	assert.Equal(t, "90", lastPoint.Figure.Value.String())
}

func TestSalesByMonth_ComparesWithThePreviousPeriod(t *testing.T) {
	company := apptest.NewCompany(t)
	item := createStockedItem(company, "A")
	sellItem(company, item.ID, "1")
	company.Server.Clock.Advance(31 * day)
	sellItem(company, item.ID, "2")

	report := getReport(company.Client, "sales-by-month?from=2027-04-01")

	assert.Equal(t, "18", report.Total.Value.String())
	assert.Equal(t, "9", report.PreviousTotal.Value.String())
}

func TestSalesByMonth_PagesAcrossDays_ListsEachRowOnceNewestFirst(t *testing.T) {
	company := apptest.NewCompany(t)
	item := createStockedItem(company, "A")
	var expected []string
	for _, invoiceCount := range []int{2, 3, 1} {
		for range invoiceCount {
			expected = slices.Insert(expected, 0, sellItem(company, item.ID, "1").Number)
		}
		company.Server.Clock.Advance(day)
	}

	var actual []string
	for _, row := range listPagedRows(company.Client, "sales-by-month") {
		actual = append(actual, row.Reference)
	}

	assert.Equal(t, expected, actual)
}

func TestSalesByMonth_RowCount_CoversEveryPage(t *testing.T) {
	company := apptest.NewCompany(t)
	item := createStockedItem(company, "A")
	for range 3 {
		sellItem(company, item.ID, "1")
		company.Server.Clock.Advance(day)
	}

	assert.Equal(t, 3, getReport(company.Client, "sales-by-month?limit=1").RowCount)
}

func TestOnTimeDelivery_CountsPartialReversedAndOverdueLinesAsLate(t *testing.T) {
	company := apptest.NewCompany(t)
	item := createStockedItem(company, "A")
	dueToday := JSON{"promised_date": company.GetDate(0)}
	company.ShipLine(createOrder(company, item.ID, "2", dueToday), 0, "2")
	company.ShipLine(createOrder(company, item.ID, "2", dueToday), 0, "1")
	reversed := company.ShipLine(createOrder(company, item.ID, "2", dueToday), 0, "2")
	company.Post("/shipments/"+reversed.ID.String()+"/reverse", JSON{"reason": "Wrong order"}).RequireSuccess()
	createOrder(company, item.ID, "2", dueToday)
	company.Server.Clock.Advance(day)

	assert.Equal(t, "25", getReport(company.Client, "on-time-delivery").Total.Value.String())
}

func TestOnTimeDelivery_OpenLineDueToday_IsNotLateYet(t *testing.T) {
	company := apptest.NewCompany(t)
	createOrder(company, createStockedItem(company, "A").ID, "2", JSON{"promised_date": company.GetDate(0)})

	assert.Nil(t, getReport(company.Client, "on-time-delivery").Total.Value)
}

func TestOnTimeDelivery_ShippedAfterMidnightAtTheSite_IsLate(t *testing.T) {
	company := apptest.NewCompany(t, JSON{"timezone": "Australia/Sydney"})
	order := createOrder(company, createStockedItem(company, "A").ID, "2", JSON{"promised_date": "2028-01-31"})
	company.Server.Clock.Set(sydneyFebruaryMorning)
	company.ShipLine(order, 0, "2")

	assert.Equal(t, "0", getReport(company.Client, "on-time-delivery").Total.Value.String())
}

func TestSupplierOnTime_MeasuresAgainstTheExpectedDate(t *testing.T) {
	company := apptest.NewCompany(t)
	lines := []JSON{
		apptest.BuildPurchaseLine(company.CreateItem("A").ID, "5", "1"),
		apptest.BuildPurchaseLine(company.CreateItem("B").ID, "5", "1"),
	}
	order := company.CreateSentPurchaseOrder(company.CreatePartner("Supplier").ID, lines, JSON{"expected_date": company.GetDate(0)})
	company.ReceiveLine(order, 0, "5")
	company.Server.Clock.Advance(day)
	company.ReceiveLine(order, 1, "5")

	assert.Equal(t, "50", getReport(company.Client, "supplier-on-time").Total.Value.String())
}

func TestSupplierOnTime_ReversedReceipt_IsLate(t *testing.T) {
	company := apptest.NewCompany(t)
	lines := []JSON{apptest.BuildPurchaseLine(company.CreateItem("A").ID, "5", "1")}
	order := company.CreateSentPurchaseOrder(company.CreatePartner("Supplier").ID, lines, JSON{"expected_date": company.GetDate(0)})
	company.Post("/receipts/"+company.ReceiveLine(order, 0, "5").ID.String()+"/reverse", JSON{"reason": "Wrong order"}).RequireSuccess()
	company.Server.Clock.Advance(day)

	assert.Equal(t, "0", getReport(company.Client, "supplier-on-time").Total.Value.String())
}

func bookScrap(company *apptest.Company) {
	product := createProduct(company,
		apptest.BuildBomOperation(10, company.CreateWorkCentre("Saw").ID, "1"),
		apptest.BuildBomOperation(20, company.CreateWorkCentre("Bench").ID, "1"))
	order := company.ReleaseWorkOrder(product.ID, "40")
	company.BookOperation(order, "complete", "37", JSON{"seq": 10, "scrap_qty": "3", "scrap_reason": "Burr"})
	company.BookOperation(order, "complete", "36", JSON{"seq": 20, "scrap_qty": "1", "scrap_reason": "Dent"})
}

func TestScrap_GroupsByReasonItemAndWorkCentre(t *testing.T) {
	company := apptest.NewCompany(t)
	bookScrap(company)

	for grouping, expected := range map[string]map[string]string{
		"reason":      {"Burr": "7.5", "Dent": "2.5"},
		"item":        {"PRODUCT": "10"},
		"work_centre": {"Saw": "7.5", "Bench": "2.5"},
	} {
		report := getReport(company.Client, "scrap?group_by="+grouping)
		assert.Equal(t, expected, listValuesByLabel(report), grouping)
		assert.Equal(t, "10", report.Total.Value.String(), grouping)
	}
}

func TestScrap_IgnoresReversedBookings(t *testing.T) {
	company := apptest.NewCompany(t)
	order := company.ReleaseWorkOrder(createProduct(company).ID, "10")
	booking := company.BookOperation(order, "pause", "4", JSON{"scrap_qty": "1", "scrap_reason": "Burr"})
	company.Post("/operation-logs/"+booking.ID.String()+"/reverse", JSON{"reason": "Wrong order"}).RequireSuccess()

	assert.Nil(t, getReport(company.Client, "scrap").Total.Value)
}

func TestStockValue_AtAnEarlierDate_ExcludesLaterMoves(t *testing.T) {
	company := apptest.NewCompany(t)
	item := createStockedItem(company, "A")
	company.Server.Clock.Advance(day)
	sellItem(company, item.ID, "10")

	assert.Equal(t, "360", getReport(company.Client, "stock-value").Total.Value.String())
	assert.Equal(t, "400", getReport(company.Client, "stock-value?to="+company.GetDate(-1).String()).Total.Value.String())
}

func TestStockValue_ComparesWithTheDayBeforeThePeriod(t *testing.T) {
	company := apptest.NewCompany(t)
	item := createStockedItem(company, "A")
	for _, qty := range []string{"10", "20"} {
		company.Server.Clock.Advance(day)
		sellItem(company, item.ID, qty)
	}
	yesterday := company.GetDate(-1).String()

	assert.Equal(t, "400", getReport(company.Client, "stock-value?from="+yesterday+"&to="+yesterday).PreviousTotal.Value.String())
}

func TestStockValue_ShowsWorkInProgressAtTheDate(t *testing.T) {
	company := apptest.NewCompany(t)
	order := company.ReleaseWorkOrder(createProduct(company).ID, "10")
	company.BookOperation(order, "pause", "4")
	company.Server.Clock.Advance(day)
	company.BookOperation(order, "complete", "6")

	assert.Equal(t, "24", getReport(company.Client, "stock-value?to="+company.GetDate(-1).String()).WorkInProgressValue.String())
	assert.Equal(t, "0", getReport(company.Client, "stock-value").WorkInProgressValue.String())
}

func TestStockValue_UserOfOneSite_SeesOnlyThatSite(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("A", JSON{"cost": "100"})
	secondSite := company.CreateSite("Second")
	company.AddStock(item.ID, "7")
	company.AddStock(item.ID, "3", JSON{"location_id": secondSite.DefaultLocationID})
	accountant := company.CreateUser("Finance", secondSite.ID)

	assert.Equal(t, "1000", getReport(company.Client, "stock-value").Total.Value.String())
	assert.Equal(t, "300", getReport(accountant, "stock-value").Total.Value.String())
	assert.Equal(t, "300", sumCSVColumn(t, accountant, "stock-value", "value").String())
}

func TestMargins_IsInvoicedNetLessDispatchValue(t *testing.T) {
	company := apptest.NewCompany(t)
	creditInvoice(company, sellItem(company, createStockedItem(company, "A").ID, "10"), "1")

	assert.Equal(t, map[string]string{"A": "41"}, listValuesByLabel(getReport(company.Client, "margins?group_by=item")))
	assert.Equal(t, "41", getReport(company.Client, "margins").Data[0].Figure.Value.String())
}

func TestCostReports_WithoutCostRead_AreRefused(t *testing.T) {
	salesperson := apptest.NewCompany(t).CreateUser("Sales")

	for _, path := range []string{"margins", "stock-value", "stock-value?format=csv"} {
		salesperson.Get("/reports/"+path).RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestRatioReports_EmptyCompany_HaveNoValue(t *testing.T) {
	company := apptest.NewCompany(t)

	for _, name := range []string{"on-time-delivery", "supplier-on-time", "scrap"} {
		assert.Nil(t, getReport(company.Client, name).Total.Value, name)
	}
}

func TestReport_FromAfterTo_IsRefused(t *testing.T) {
	apptest.NewCompany(t).Get("/reports/scrap?from=2027-03-02&to=2027-03-01").RequireInvalidField("from")
}

func TestReports_ChartRowsAndCSVAgreeWithTheTotal(t *testing.T) {
	company := apptest.NewCompany(t)
	bookScrap(company)
	item := createStockedItem(company, "A")
	for range 3 {
		creditInvoice(company, sellItem(company, item.ID, "10"), "1")
		purchase := company.CreateSentPurchaseOrder(company.CreatePartner(apptest.GenerateEmail()).ID, []JSON{apptest.BuildPurchaseLine(item.ID, "5", "3")})
		company.ReceiveLine(purchase, 0, "5")
		company.Server.Clock.Advance(40 * day)
	}

	for name, amountHeader := range map[string]string{
		"sales-by-month": "net_amount", "on-time-delivery": "lines_on_time", "supplier-on-time": "lines_on_time",
		"scrap": "scrap_qty", "stock-value": "value", "margins": "margin",
	} {
		report := getReport(company.Client, name)
		var chartSum decimal.Decimal
		for _, point := range report.Points {
			chartSum = chartSum.Add(point.Figure.Amount)
		}
		expected := report.Total.Amount.String()
		assert.NotEqual(t, "0", expected, name)
		assert.Equal(t, expected, chartSum.String(), name)
		assert.Equal(t, expected, sumPagedRows(company.Client, name).String(), name)
		assert.Equal(t, expected, sumCSVColumn(t, company.Client, name, amountHeader).String(), name)
	}
}

func listPagedRows(client *apptest.Client, name string) []reportingapi.ReportRow {
	var rows []reportingapi.ReportRow
	for page := (reportingapi.Report{NextCursor: new("")}); page.NextCursor != nil; {
		page = getReport(client, name+"?limit=2&cursor="+*page.NextCursor)
		rows = append(rows, page.Data...)
	}
	return rows
}

func sumPagedRows(client *apptest.Client, name string) decimal.Decimal {
	var sum decimal.Decimal
	for _, row := range listPagedRows(client, name) {
		sum = sum.Add(row.Figure.Amount)
	}
	return sum
}

func sumCSVColumn(t *testing.T, client *apptest.Client, name, header string) decimal.Decimal {
	records, err := csv.NewReader(bytes.NewReader(client.Get("/reports/" + name + "?format=csv").Body)).ReadAll()
	require.NoError(t, err)
	columnIndex := slices.Index(records[0], header)
	var sum decimal.Decimal
	for _, record := range records[1:] {
		sum = sum.Add(decimal.RequireFromString(record[columnIndex]))
	}
	return sum
}

func TestSalesByMonth_WithInvoiceRead_LinksRowToInvoice(t *testing.T) {
	company := apptest.NewCompany(t)
	invoice := sellItem(company, createStockedItem(company, "A").ID, "10")

	rows := getReport(company.CreateUser("Finance"), "sales-by-month").Data

	require.Len(t, rows, 1)
	assert.Equal(t, &invoice.ID, rows[0].RecordID)
}

func TestSalesByMonth_WithoutInvoiceRead_OmitsRowLink(t *testing.T) {
	company := apptest.NewCompany(t)
	sellItem(company, createStockedItem(company, "A").ID, "10")

	rows := getReport(company.CreateUser("Sales"), "sales-by-month").Data

	require.Len(t, rows, 1)
	assert.Nil(t, rows[0].RecordID)
}
