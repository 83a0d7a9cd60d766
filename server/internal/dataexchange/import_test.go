package dataexchange_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/dataexchange"
	"taktline/server/internal/planning/planningapi"
)

func TestCreateImport_SevenFiles_GiveAPlantThatMrpCanPlan(t *testing.T) {
	company := newLoadedImporter(t)
	company.Post("/mrp-runs", apptest.JSON{"site_id": company.SiteID, "horizon_days": 30}).RequireSuccess()

	actual := map[string]string{}
	for _, suggestion := range apptest.Decode[planningapi.MrpSuggestionPage](company.Get("/mrp-suggestions")).Data {
		actual[suggestion.Sku] = suggestion.Qty.String()
	}

	assert.Equal(t, map[string]string{"CART": "5", "WHEEL": "7", "PAINT": "3.40625"}, actual)
}

func TestCreateImport_SameFilesAgain_ChangeNothing(t *testing.T) {
	company := newLoadedImporter(t)

	for importType, content := range plantFiles {
		report := company.importFile(string(importType), content)

		assert.Equal(t, report.RowCount, report.UnchangedCount, importType)
	}
}

func TestGetExport_ImportedIntoTheSameCompany_ChangesNothing(t *testing.T) {
	company := newLoadedImporter(t)

	for importType := range plantFiles {
		report := company.importFile(string(importType), company.exportFile(string(importType)))

		assert.Equal(t, report.RowCount, report.UnchangedCount, importType)
	}
}

func TestGetExport_ImportedIntoANewCompany_ExportsTheSame(t *testing.T) {
	source := newLoadedImporter(t)
	target := importer{source.Server.CreateCompany(), t}

	for _, importType := range dataexchange.ImportOrder {
		expected := source.exportFile(string(importType))
		target.importFile(string(importType), expected)

		assert.Equal(t, expected, target.exportFile(string(importType)))
	}
}

func TestGetExport_TextThatStartsAFormula_IsEscaped(t *testing.T) {
	assert.Contains(t, newLoadedImporter(t).exportFile("items"), "WHEEL,'=Wheel,")
}

func TestGetExport_WithoutCostRead_HasNoCostColumn(t *testing.T) {
	actual := string(newLoadedImporter(t).CreateUser("Storekeeper").Get("/exports?type=items").Body)

	assert.Contains(t, actual, "lead_time_days,price,")
	assert.Contains(t, actual, ",2,120,")
}

func TestGetImportTemplate_WithARowAdded_Imports(t *testing.T) {
	company := newImporter(t)
	template := string(company.Get("/import-templates?type=work_centres").Body)

	assert.Equal(t, 1, company.importFile("work_centres", template+"Lathe,480,20\r\n").CreatedCount)
}

func TestCreateImport_OneInvalidRow_NamesItAndImportsNothing(t *testing.T) {
	company := newImporter(t)

	postFile(t, company.Client, "items", "sku,name,cost\nA,Axle,1\nB,Bolt,cheap\n").RequireInvalidField("rows.3.cost")

	assert.Empty(t, company.exportRows("items"))
}

func TestCreateImport_DryRun_CountsTheRowsAndChangesNothing(t *testing.T) {
	company := newImporter(t)

	assert.Equal(t, 2, company.importFile("partners&dry_run=true", plantFiles["partners"]).CreatedCount)
	assert.Empty(t, company.exportRows("partners"))
}

func TestCreateImport_DryRun_ListsEveryErrorByRowAndField(t *testing.T) {
	content := "sku,location,qty\nWHEEL,A,1.5\nNONE,A,1\n\n,A,1\nPAINT,A,-1\nWHEEL,a,2\nPAINT,B,\nPAINT,C,1,5\n"

	expected := []string{
		"2 qty not_integer", "3 sku unknown_item", "5 sku missing_key", "6 qty too_small", "7 sku repeated_key", "8 qty required", "9  too_many_cells",
	}
	assert.Equal(t, expected, newLoadedImporter(t).listErrors("opening_stock", content))
}

func TestCreateImport_BlankCellAndAbsentColumn_KeepTheStoredValues(t *testing.T) {
	company := newLoadedImporter(t)

	company.importFile("items", "sku,name,price\ncart,,125\n")

	assert.Equal(t, "CART,Hand cart,finished,ea,yes,0,0,2,80,125,,0,0,", company.exportRows("items")[0])
}

func TestCreateImport_ChangedBomLines_KeepTheOperations(t *testing.T) {
	company := newLoadedImporter(t)

	company.importFile("bom_lines", "parent_sku,component_sku,qty_per\nCART,WHEEL,4\n")

	assert.Equal(t, []string{"CART,WHEEL,4,0"}, company.exportRows("bom_lines"))
	assert.Equal(t, []string{"CART,10,,Assembly,12"}, company.exportRows("bom_operations"))
}

func TestCreateImport_BomCycle_IsReportedByTheDryRun(t *testing.T) {
	assert.Equal(t, []string{"0  bom_cycle"}, newLoadedImporter(t).listErrors("bom_lines", "parent_sku,component_sku,qty_per\nWHEEL,CART,1\n"))
}

func TestCreateImport_PartsListOfOneParent_SumsRepeatsAndSkipsRowsWithoutAKey(t *testing.T) {
	company := newLoadedImporter(t)
	query := "bom_lines&parent_sku=CART&merge_repeated_keys=true&skip_rows_without_key=true"

	company.importFile(query, "Ref,Needed\nWHEEL,2\n,9\nWHEEL,1\n", `{"component_sku": "Ref", "qty_per": "needed"}`)

	assert.Equal(t, []string{"CART,WHEEL,3,0"}, company.exportRows("bom_lines"))
}

func TestCreateImport_ExistingOrderWithOtherLines_IsRefused(t *testing.T) {
	content := "order_ref,customer,promised_in_days,sku,qty,price\nR-1,River Cycles,12,CART,6,110\n"

	assert.Equal(t, []string{"2 order_ref order_differs"}, newLoadedImporter(t).listErrors("sales_order_lines", content))
}

func TestCreateImport_ItemWithStockBecomesAService_IsRefused(t *testing.T) {
	assert.Equal(t, []string{"2 type has_stock_history"}, newLoadedImporter(t).listErrors("items", "sku,type\nWHEEL,service\n"))
}

func TestCreateImport_ItemWithABomBecomesAService_IsRefused(t *testing.T) {
	assert.Equal(t, []string{"2 type has_bom"}, newLoadedImporter(t).listErrors("items", "sku,type\nCART,service\n"))
}

// stockOfOneLot names the default location and lot in one row and leaves them blank in the other. The book quantity is 2.5.
const stockOfOneLot = "sku,location,lot,qty\nPAINT,,,2.5\nPAINT,DEFAULT,OPENING,4\n"

func TestCreateImport_BlankAndNamedDefaultLot_IsARepeatedKey(t *testing.T) {
	assert.Equal(t, []string{"3 sku repeated_key"}, newLoadedImporter(t).listErrors("opening_stock", stockOfOneLot))
}

func TestCreateImport_BlankAndNamedDefaultLotWithMerging_CountsTheirSum(t *testing.T) {
	company := newLoadedImporter(t)

	company.importFile("opening_stock&merge_repeated_keys=true", stockOfOneLot)

	assert.Contains(t, company.exportRows("opening_stock"), "PAINT,DEFAULT,OPENING,6.5")
}

func TestCreateImport_WithoutThePermissionOfTheType_IsForbidden(t *testing.T) {
	seller := newImporter(t).CreateUser("Sales")

	postFile(t, seller, "items", plantFiles["items"]).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestCreateImport_SiteTypeForAUserOfTwoSites_NeedsTheSite(t *testing.T) {
	company := newImporter(t)
	company.CreateSite("Annex")

	postFile(t, company.Client, "work_centres", plantFiles["work_centres"]).RequireInvalidField("site_id")
}
