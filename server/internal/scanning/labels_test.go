package scanning_test

import (
	"image"
	"net/http"
	"net/url"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/makiuchi-d/gozxing"
	"github.com/makiuchi-d/gozxing/multi/qrcode"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/scanning/scanningapi"
)

// thermalPrinterDPI is the resolution of the cheapest label printers.
const thermalPrinterDPI = 203

var loadRenderers = sync.OnceValues(func() (pdfium.Pool, error) {
	return webassembly.Init(webassembly.Config{MaxIdle: 1, MaxTotal: 1})
})

// scanFirstPage renders the first page of the PDF at path to an image, and resolves each QR code in it.
func scanFirstPage(t *testing.T, company *apptest.Company, path string) []scanningapi.ScanMatch {
	response := company.Get(path)
	response.RequireSuccess()
	renderers, err := loadRenderers()
	require.NoError(t, err)
	renderer, err := renderers.GetInstance(time.Minute)
	require.NoError(t, err)
	defer func() { assert.NoError(t, renderer.Close()) }()
	opened, err := renderer.OpenDocument(&requests.OpenDocument{File: &response.Body})
	require.NoError(t, err)
	rendered, err := renderer.RenderPageInDPI(&requests.RenderPageInDPI{
		DPI: thermalPrinterDPI, Page: requests.Page{ByIndex: &requests.PageByIndex{Document: opened.Document}},
	})
	require.NoError(t, err)
	defer rendered.Cleanup()

	var matches []scanningapi.ScanMatch
	for _, code := range decodeQRCodes(t, rendered.Result.Image) {
		matches = append(matches, scanCode(company.Client, code.GetText())...)
	}
	return matches
}

func decodeQRCodes(t *testing.T, page image.Image) []*gozxing.Result {
	bitmap, err := gozxing.NewBinaryBitmapFromImage(page)
	require.NoError(t, err)
	codes, err := qrcode.NewQRCodeMultiReader().DecodeMultiple(bitmap, map[gozxing.DecodeHintType]any{gozxing.DecodeHintType_TRY_HARDER: true})
	require.NoError(t, err)
	return codes
}

func TestRenderLabels_ItemLabel_OpensTheItem(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("RM-R800", apptest.JSON{"name": "Felge für Rennräder, schwarz eloxiert, 32 Löcher, mit Ösen"})

	actual := scanFirstPage(t, company, "/labels?type=item&id="+item.ID.String())

	assert.Equal(t, []string{"item RM-R800"}, describeMatches(actual))
}

func TestRenderLabels_Sheet_HasALabelForEachRecord(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateItem("RIM")
	company.CreateItem("HUB")

	actual := scanFirstPage(t, company, "/labels?type=item&layout=sheet")

	assert.ElementsMatch(t, []string{"item HUB", "item RIM"}, describeMatches(actual))
}

func TestRenderLabels_LocationLabel_OpensOnlyItsOwnSitesLocation(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateSite("Second plant")

	actual := scanFirstPage(t, company, "/labels?type=location&id="+company.LocationID.String())

	require.Len(t, actual, 1)
	assert.Equal(t, company.LocationID, actual[0].ID)
}

func TestRenderLabels_OverTheLimit_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	for _, sku := range []string{"A", "B", "C", "D", "E"} {
		company.CreateItem(sku)
	}

	company.Get("/labels?type=item&copies=500").RequireProblem(http.StatusConflict, "too_many_labels")
}

func TestRenderLabels_TypeThatTheRoleCannotRead_IsForbidden(t *testing.T) {
	company := apptest.NewCompany(t)

	company.CreateUser("Operator").Get("/labels?type=asset").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestRenderLabels_LotLabel_OpensThatLotOfTheItem(t *testing.T) {
	company := apptest.NewCompany(t)
	itemID := company.CreateItem("RIM").ID
	company.AddStock(itemID, "5")
	company.AddStock(itemID, "5", apptest.JSON{"lot": "A:B/ü 7"})

	actual := scanFirstPage(t, company, "/labels?type=lot&id="+itemID.String()+"&lot="+url.QueryEscape("A:B/ü 7"))

	require.Equal(t, []string{"lot RIM"}, describeMatches(actual))
	assert.Equal(t, "A:B/ü 7", *actual[0].Lot)
}

func TestRenderTraveller_HasACodeForTheOrderAndForEachOperation(t *testing.T) {
	company := apptest.NewCompany(t)
	workOrder := releaseWheelOrder(company)

	actual := scanFirstPage(t, company, "/work-orders/"+workOrder.ID.String()+"/traveller")

	operation := "operation " + workOrder.Number
	assert.ElementsMatch(t, []string{"work_order " + workOrder.Number, operation, operation}, describeMatches(actual))
}

func TestRenderLabels_LotsAtSeveralLocations_CountsEveryLot(t *testing.T) {
	company := apptest.NewCompany(t)
	itemID := company.CreateItem("RIM").ID
	lines := make([]apptest.JSON, 450)
	for index := range lines {
		lines[index] = apptest.JSON{"item_id": itemID, "lot": strconv.Itoa(index), "counted_qty": "1"}
	}
	for index := range 10 {
		company.Post("/stock-counts", apptest.JSON{"location_id": company.CreateLocation(strconv.Itoa(index)).ID, "lines": lines}).RequireSuccess()
	}

	company.Get("/labels?type=lot&copies=5").RequireProblem(http.StatusConflict, "too_many_labels")
}
