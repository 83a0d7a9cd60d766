package reporting_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/reporting/reportingapi"
)

func listMatches(client *apptest.Client, text string) []string {
	var matches []string
	for _, result := range apptest.Decode[reportingapi.SearchResultPage](client.Get("/search-results?q=" + text)).Data {
		matches = append(matches, string(result.RecordType)+" "+result.Reference)
	}
	return matches
}

func TestSearch_FindsItemsPartnersAssetsAndLots_ExactMatchFirst(t *testing.T) {
	company := apptest.NewCompany(t)
	company.AddStock(company.CreateItem("AX-100").ID, "1", JSON{"lot": "AX"})
	company.CreatePartner("Axle Company")
	company.Post("/assets", JSON{"site_id": company.SiteID, "name": "Press", "barcode": "AX-P"}).RequireSuccess()

	assert.Equal(t, []string{"item AX", "item AX-100", "partner ", "asset AX-P"}, listMatches(company.Client, "ax"))
}

func TestSearch_PartOfANumber_FindsTheOrder(t *testing.T) {
	company := apptest.NewCompany(t)
	order := createOrder(company, company.CreateItem("A").ID, "1")

	assert.Equal(t, []string{"sales_order " + order.Number}, listMatches(company.CreateUser("Sales"), "so-2027"))
}

func TestSearch_WithoutSalesOrderRead_FindsNoOrder(t *testing.T) {
	company := apptest.NewCompany(t)
	createOrder(company, company.CreateItem("A").ID, "1")

	assert.Empty(t, listMatches(company.CreateUser("Operator"), "so-2027"))
}

func TestSearch_UserOfAnotherSite_FindsNoOrder(t *testing.T) {
	company := apptest.NewCompany(t)
	createOrder(company, company.CreateItem("A").ID, "1")

	assert.Empty(t, listMatches(company.CreateUser("Sales", company.CreateSite("Second").ID), "so-2027"))
}

func TestSearch_TwoCharacters_MatchNoPartOfANumber(t *testing.T) {
	company := apptest.NewCompany(t)
	order := createOrder(company, company.CreateItem("A").ID, "1")

	assert.NotContains(t, listMatches(company.Client, "27"), "sales_order "+order.Number)
}

func TestSearch_MoreMatchesThanTheLimit_KeepsAnOlderExactLot(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("A")
	company.AddStock(item.ID, "1", JSON{"lot": "LOT"})
	for index := range 10 {
		company.AddStock(item.ID, "1", JSON{"lot": "LOT-" + strconv.Itoa(index)})
	}

	assert.Equal(t, "item LOT", listMatches(company.Client, "lot")[0])
}
