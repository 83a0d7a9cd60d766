package contract_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/tidwall/gjson"

	"taktline/server/internal/apptest"
)

// createSearchedCompany buys a rim, inspects it, and makes and ships a wheel: one document of each type.
func createSearchedCompany(t *testing.T) *apptest.Company {
	company := apptest.NewCompany(t)
	rim, wheel := company.CreateItem("RIM"), company.CreateItem("WHEEL")
	company.ReleaseBom(wheel.ID, []apptest.JSON{apptest.BuildBomLine(rim.ID, "1")})
	purchase := company.CreateSentPurchaseOrder(company.CreatePartner("Alloy Works").ID, []apptest.JSON{apptest.BuildPurchaseLine(rim.ID, "5", "2")})
	company.ReceiveLine(purchase, 0, "5", apptest.JSON{"lot": "HEAT-7Z"})
	company.BookOperation(company.ReleaseWorkOrder(wheel.ID, "1"), "complete", "1")
	company.StartInspection(rim.ID, "HEAT-7Z")
	customer, lines := company.CreatePartner("Cycle Hut"), []apptest.JSON{apptest.BuildSalesLine(wheel.ID, "1", "9")}
	company.CreateQuote(customer.ID, lines, apptest.JSON{"customer_reference": "Enquiry 88"})
	company.ShipLine(company.CreateConfirmedSalesOrder(customer.ID, lines, apptest.JSON{"customer_reference": "Job 55"}), 0, "1")
	return company
}

func TestSearch_MatchesEachOfAListsTexts(t *testing.T) {
	company := createSearchedCompany(t)
	cases := []struct {
		path             string
		texts            []string
		expectedRowCount int
	}{
		{"/quotes", []string{"qt-2027", "ENQUIRY", "cycle"}, 1},
		{"/sales-orders", []string{"so-2027", "JOB 55", "cycle"}, 1},
		{"/shipments", []string{"dn-2027", "so-2027", "cycle"}, 1},
		{"/uninvoiced-orders", []string{"so-2027", "cycle"}, 1},
		{"/purchase-orders", []string{"po-2027", "01", "alloy"}, 1},
		{"/receipts", []string{"gr-2027", "po-2027", "alloy"}, 1},
		{"/work-orders", []string{"wo-2027", "01", "wheel", "w"}, 1},
		{"/inspections", []string{"heat", "7z", "rim"}, 1},
		{"/traceable-lots", []string{"heat", "7z", "rim"}, 1},
		{"/stock-moves", []string{"heat", "7z", "rim"}, 2},
	}
	for _, testCase := range cases {
		countRows := func(text string) int {
			return len(gjson.GetBytes(company.Get(testCase.path+"?q="+url.QueryEscape(text)).Body, "data").Array())
		}
		for _, text := range testCase.texts {
			assert.Equal(t, testCase.expectedRowCount, countRows(text), "%s?q=%s", testCase.path, text)
		}
		assert.Zero(t, countRows("sprocket"), testCase.path)
	}
}
