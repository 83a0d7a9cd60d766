package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/catalog/catalogapi"
)

// orderItem returns the supply path of an item with 100 ordered, 30 of them received, and 5 more on a draft.
func orderItem(company *apptest.Company) string {
	itemID, supplierID := company.CreateItem("A").ID, company.CreatePartner("Supplier").ID
	company.ReceiveLine(company.CreateSentPurchaseOrder(supplierID, []apptest.JSON{apptest.BuildPurchaseLine(itemID, "100", "1")}), 0, "30")
	company.CreatePurchaseOrder(supplierID, []apptest.JSON{apptest.BuildPurchaseLine(itemID, "5", "1")})
	return "/items/" + itemID.String() + "/supply"
}

func TestGetItemSupply_PartlyReceivedOrderAndDraft_CountsOnlyTheSentRemainder(t *testing.T) {
	company := apptest.NewCompany(t)

	supply := apptest.Decode[catalogapi.ItemSupply](company.Get(orderItem(company)))

	assert.Equal(t, "70", supply.OnOrderQty.String())
	assert.Len(t, supply.Entries, 1)
}

func TestGetItemSupply_WithoutPurchaseOrderRead_ListsNoOrder(t *testing.T) {
	company := apptest.NewCompany(t)

	supply := apptest.Decode[catalogapi.ItemSupply](company.CreateUser("Operator").Get(orderItem(company)))

	assert.Empty(t, supply.Entries)
}
