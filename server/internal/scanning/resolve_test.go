package scanning_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/scanning/scanningapi"
)

func scanCode(client *apptest.Client, code string) []scanningapi.ScanMatch {
	return apptest.Decode[scanningapi.ScanResult](client.Get("/scan-results?code=" + url.QueryEscape(code))).Matches
}

// describeMatches returns "<type> <code>" for each match.
func describeMatches(matches []scanningapi.ScanMatch) []string {
	descriptions := make([]string, len(matches))
	for index, match := range matches {
		descriptions[index] = string(match.Type) + " " + match.Code
	}
	return descriptions
}

func TestResolveScan_IgnoresCaseAndSurroundingSpaces(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateItem("Rm-R800", apptest.JSON{"barcode": "Bar-1"})

	for _, code := range []string{" rM-r800 ", "BAR-1"} {
		assert.Equal(t, []string{"item Rm-R800"}, describeMatches(scanCode(company.Client, code)), code)
	}
}

func TestResolveScan_CodeOfSeveralRecords_ReturnsEach(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateItem("DEFAULT")

	assert.Equal(t, []string{"item DEFAULT", "location DEFAULT"}, describeMatches(scanCode(company.Client, "default")))
}

func TestResolveScan_UnknownCode_HasNoMatches(t *testing.T) {
	company := apptest.NewCompany(t)

	for _, code := range []string{"NOTHING", "A/10", "taktline:item:7", "taktline:lot:" + company.ID.String() + ":%"} {
		assert.Empty(t, scanCode(company.Client, code), code)
	}
}

func TestResolveScan_Gtin14_MatchesAShorterBarcode(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateItem("RIM", apptest.JSON{"barcode": "9524000123459"})
	company.CreateItem("WITHOUT-BARCODE")

	actual := apptest.Decode[scanningapi.ScanResult](company.Get("/scan-results?gtin=09524000123459"))

	assert.Equal(t, []string{"item RIM"}, describeMatches(actual.Matches))
}

func TestResolveScan_WorkOrderNumberWithSequence_MatchesOnlyAnExistingOperation(t *testing.T) {
	company := apptest.NewCompany(t)
	number := releaseWheelOrder(company).Number

	actual := scanCode(company.Client, number+"/20")

	require.Equal(t, []string{"operation " + number}, describeMatches(actual))
	assert.EqualValues(t, 20, *actual[0].Seq)
	assert.Empty(t, scanCode(company.Client, number+"/30"))
}

func TestResolveScan_WithoutCodeOrGtin_IsInvalid(t *testing.T) {
	company := apptest.NewCompany(t)

	company.Get("/scan-results?code=%20").RequireInvalidField("code")
}

func TestResolveScan_LocationOfAnotherSite_DoesNotMatch(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateSite("Second plant")

	actual := scanCode(company.CreateUser("Operator"), "DEFAULT")

	require.Len(t, actual, 1)
	assert.Equal(t, company.LocationID, actual[0].ID)
}

func TestResolveScan_TypeThatTheRoleCannotRead_DoesNotMatch(t *testing.T) {
	company := apptest.NewCompany(t)
	item := company.CreateItem("RIM")
	user := company.CreateUserWithPermissions("stock.read")

	assert.Empty(t, scanCode(user, "RIM"))
	assert.Empty(t, scanCode(user, "taktline:item:"+item.ID.String()))
}

func TestListScanCodes_PagesThroughEveryActiveItem(t *testing.T) {
	company := apptest.NewCompany(t)
	_, err := company.Server.DB.Pool.Exec(t.Context(), `
		INSERT INTO items (company_id, sku, name, type, unit, has_integer_qty, archived)
		SELECT $1, number, 'Part', 'part', 'ea', true, number > 2005 FROM generate_series(1, 2010) AS number`, company.ID)
	require.NoError(t, err)

	first := apptest.Decode[scanningapi.ScanCodePage](company.Get("/scan-codes?type=item"))
	require.NotNil(t, first.NextCursor)
	second := apptest.Decode[scanningapi.ScanCodePage](company.Get("/scan-codes?type=item&cursor=" + *first.NextCursor))

	assert.Equal(t, []int{2000, 5}, []int{len(first.Data), len(second.Data)})
	assert.Nil(t, second.NextCursor)
}

func TestResolveScan_LotAtTwoSites_MatchesOnce(t *testing.T) {
	company := apptest.NewCompany(t)
	itemID := company.CreateItem("RIM").ID
	company.AddStock(itemID, "5")
	company.AddStock(itemID, "5", apptest.JSON{"location_id": company.CreateSite("Second plant").DefaultLocationID})

	assert.Equal(t, []string{"lot RIM"}, describeMatches(scanCode(company.Client, "l1")))
}

func TestResolveScan_Asset_MatchesForEveryRole(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreateAsset("Welder", apptest.JSON{"barcode": "TIG-2"})

	assert.Equal(t, []string{"asset TIG-2"}, describeMatches(scanCode(company.CreateUser("Operator"), "tig-2")))
}
