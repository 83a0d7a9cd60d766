package reporting_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/reporting/reportingapi"
	"taktline/server/internal/sales/salesapi"
)

func countRows(client *apptest.Client, path string) int {
	return len(apptest.Decode[struct{ Data []any }](client.Get(path)).Data)
}

// createCompanyWithLateRecords has one late record of each kind, and one that is not late.
func createCompanyWithLateRecords(t *testing.T) *apptest.Company {
	company := apptest.NewCompany(t)
	product := createProduct(company)
	asset := apptest.Decode[struct{ ID string }](company.Post("/assets", JSON{"site_id": company.SiteID, "name": "Press"}))
	for _, dueDate := range []any{company.GetDate(0), company.GetDate(1)} {
		company.CreateWorkOrder(product.ID, "1", JSON{"start_date": company.GetDate(0), "due_date": dueDate})
		createOrder(company, product.ID, "3", JSON{"promised_date": dueDate})
		supplier := company.CreatePartner(apptest.GenerateEmail())
		company.CreateSentPurchaseOrder(supplier.ID, []JSON{apptest.BuildPurchaseLine(product.ID, "1", "1")}, JSON{"expected_date": dueDate})
		company.Post("/maintenance-jobs", JSON{"asset_id": asset.ID, "title": "Oil", "due_date": dueDate}).RequireSuccess()
	}
	company.AddStock(company.CreateItem("LOW", JSON{"reorder_point": "5"}).ID, "4")
	company.AddStock(company.CreateItem("ENOUGH", JSON{"reorder_point": "5"}).ID, "5")
	company.Post("/non-conformances", JSON{"site_id": company.SiteID, "description": "Rust"}).RequireSuccess()
	company.Server.Clock.Advance(day)
	return company
}

func TestDashboard_EachCountEqualsItsList(t *testing.T) {
	company := createCompanyWithLateRecords(t)

	dashboard := getDashboard(company.Client)

	for path, actual := range map[string]*int{
		"/work-orders?status=late":          dashboard.LateWorkOrderCount,
		"/items?status=below_reorder_point": dashboard.BelowReorderPointCount,
		"/non-conformances?status=open":     dashboard.OpenNonConformanceCount,
		"/maintenance-jobs?status=overdue":  dashboard.OverdueMaintenanceCount,
	} {
		assert.Equal(t, 1, *actual, path)
		assert.Equal(t, 1, countRows(company.Client, path), path)
	}
}

func TestDashboard_OpenOrdersValue_EqualsTheListsTotalOfUnshippedQuantities(t *testing.T) {
	company := apptest.NewCompany(t)
	company.ShipLine(createOrder(company, createStockedItem(company, "A").ID, "10"), 0, "4")

	list := apptest.Decode[salesapi.SalesOrderPage](company.Get("/sales-orders?status=open"))

	assert.Equal(t, "54", getDashboard(company.Client).OpenOrdersValue.String())
	assert.Equal(t, "54", list.Summary.OpenValue.String())
}

func TestDashboard_LowStockAtOneOfTwoSites_EqualsTheList(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateSite("Second")
	company.AddStock(company.CreateItem("A", JSON{"reorder_point": "5"}).ID, "9")

	assert.Equal(t, 1, *getDashboard(company.Client).BelowReorderPointCount)
	assert.Equal(t, 1, countRows(company.Client, "/items?status=below_reorder_point"))
}

func TestDashboard_RanksOneEntryOfEachKind(t *testing.T) {
	var actual []reportingapi.AttentionKind
	for _, entry := range getDashboard(createCompanyWithLateRecords(t).Client).Attention {
		actual = append(actual, entry.Kind)
	}

	assert.Equal(t, []reportingapi.AttentionKind{
		"late_work_order", "late_sales_order", "non_conformance", "late_purchase_order", "low_stock", "overdue_maintenance",
	}, actual)
}

func TestDashboard_StartedOrderWithoutMaterial_NeedsAttention(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateWorkOrder(createProduct(company).ID, "101", JSON{"start_date": company.GetDate(0)})

	attention := getDashboard(company.Client).Attention

	require.Len(t, attention, 1)
	assert.Equal(t, reportingapi.AttentionKindMaterialShortage, attention[0].Kind)
}

func TestDashboard_Operator_GetsOnlyWhatTheRoleMayRead(t *testing.T) {
	dashboard := getDashboard(createCompanyWithLateRecords(t).CreateUser("Operator"))

	assert.Nil(t, dashboard.OpenOrdersValue)
	assert.Nil(t, dashboard.OpenNonConformanceCount)
	assert.Equal(t, 2, dashboard.AttentionCount)
}

func TestDashboard_UserOfAnotherSite_SeesNoneOfItsOrders(t *testing.T) {
	company := createCompanyWithLateRecords(t)

	dashboard := getDashboard(company.CreateUser("Admin", company.CreateSite("Second").ID))

	assert.Equal(t, "0", dashboard.OpenOrdersValue.String())
	assert.Equal(t, 0, *dashboard.LateWorkOrderCount)
}

func TestDashboard_Output_CountsFinalGoodOnTheSitesDayAndNoOpeningStock(t *testing.T) {
	company := apptest.NewCompany(t, JSON{"timezone": "Australia/Sydney"})
	company.Server.Clock.Set(sydneyFebruaryMorning)
	company.BookOperation(company.ReleaseWorkOrder(createProduct(company).ID, "10"), "pause", "7")

	output := getDashboard(company.Client).Output

	require.Len(t, output, 30)
	assert.Equal(t, "2028-02-01", output[29].Date.String())
	assert.Equal(t, "7", output[29].Qty.String())
}

func TestWorkCounts_EqualTheirLists(t *testing.T) {
	company := createCompanyWithLateRecords(t)

	counts := apptest.Decode[reportingapi.WorkCounts](company.Get("/work-counts"))

	for path, actual := range map[string]*int{
		"/sales-orders?status=open":         counts.OpenSalesOrders,
		"/purchase-orders?status=open":      counts.OpenPurchaseOrders,
		"/partners?kind=customer":           counts.Customers,
		"/work-orders?status=late":          counts.LateWorkOrders,
		"/items?status=below_reorder_point": counts.LowStockItems,
		"/maintenance-jobs?status=overdue":  counts.OverdueMaintenanceJobs,
	} {
		assert.Equal(t, countRows(company.Client, path), *actual, path)
	}
}
