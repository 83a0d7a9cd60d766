package dataexchange_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"
)

const expectedItemRow = "007,Rädchen,raw,ea,yes,0,1200,0,12.5,0,,0,0,"

func buildWorkbook(t *testing.T, rows ...[]any) *excelize.File {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetCellStr("Sheet1", "A1", "Notes"))
	_, err := workbook.NewSheet("Data")
	require.NoError(t, err)
	for index, row := range rows {
		reference, _ := excelize.CoordinatesToCellName(2, index+2)
		require.NoError(t, workbook.SetSheetRow("Data", reference, &row))
	}
	return workbook
}

func encodeWorkbook(t *testing.T, workbook *excelize.File) string {
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestCreateImport_FileAsPeopleSaveIt_GivesTheSameItem(t *testing.T) {
	const clean = "sku,name,safety_stock,cost\n007,Rädchen,1200,12.5\n"
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(strings.ReplaceAll(clean, ",", "\t"))
	require.NoError(t, err)
	files := map[string]string{
		"clean":                  clean,
		"byte order mark":        "\uFEFF" + clean,
		"UTF-16 with tabs":       utf16,
		"semicolons":             "sku;name;safety_stock;cost\r\n007;Rädchen;1.200;12,50 €\r\n",
		"decomposed accent":      strings.Replace(clean, "ä", "a\u0308", 1),
		"thousands separators":   "sku,name,safety_stock,cost\n007,Rädchen,\"1,200\",$12.50\n",
		"title and empty rows":   "Item list, March\n\n" + strings.Replace(clean, "\n", "\n,,,\n", 1) + "Total,,1200,12.5\n",
		"headers as words":       " Part No. , DESCRIPTION, Safety Stock, Unit cost,\r007, Rädchen, 1200, 12.5,\r",
		"workbook, second sheet": encodeWorkbook(t, buildWorkbook(t, []any{"SKU", "Name", "Safety stock", "Cost"}, []any{"007", "Rädchen", 1200, 12.5})),
	}
	server := newImporter(t).Server
	for name, content := range files {
		company := importer{server.CreateCompany(), t}

		company.importFile("items", content)

		assert.Equal(t, []string{expectedItemRow}, company.exportRows("items"), name)
	}
}

// codePageItem has the byte E4 in its name, which is not UTF-8 and is another letter in each code page.
const codePageItem = "sku,name\nA,R\xE4d\n"

func TestCreateImport_TextThatIsNotUTF8_IsReported(t *testing.T) {
	assert.Equal(t, []string{"2 name unknown_encoding"}, newImporter(t).listErrors("items", codePageItem))
}

func TestCreateImport_ChosenEncoding_DecodesTheText(t *testing.T) {
	company := newImporter(t)

	for encoding, expected := range map[string]string{"windows-1252": "A,Räd,", "windows-1251": "A,Rдd,"} {
		company.importFile("items&encoding="+encoding, codePageItem)

		assert.Contains(t, company.exportFile("items"), expected)
	}
}

func TestCreateImport_WorkbookNumbers_AreReadAsStored(t *testing.T) {
	company := newLoadedImporter(t)
	workbook := buildWorkbook(t, []any{"parent_sku", "component_sku", "qty_per", "scrap_pct"}, []any{"CART", "PAINT", 1.234, 0.05})
	percentStyle, err := workbook.NewStyle(&excelize.Style{NumFmt: 9})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Data", "E3", "E3", percentStyle))

	company.importFile("bom_lines", encodeWorkbook(t, workbook))

	assert.Equal(t, []string{"CART,PAINT,1.234,5"}, company.exportRows("bom_lines"))
}

func TestCreateImport_AmbiguousNumber_IsReported(t *testing.T) {
	assert.Equal(t, []string{"2 qty ambiguous_number"}, newLoadedImporter(t).listErrors("opening_stock", "sku;qty\nPAINT;1,234\n"))
}

func TestCreateImport_AmbiguousNumberWithAChosenSeparator_FollowsIt(t *testing.T) {
	actual := newLoadedImporter(t).importFile("opening_stock&decimal_separator=comma", "sku;qty\nPAINT;1,234\n")

	assert.Equal(t, "1.234", actual.QtyTotal.String())
}

const ambiguousOrder = "order_ref,customer,promised_date,sku,qty\nR-2,River Cycles,03/04/2027,CART,1\n"

func TestCreateImport_AmbiguousDate_IsReported(t *testing.T) {
	assert.Equal(t, []string{"2 promised_date ambiguous_date"}, newLoadedImporter(t).listErrors("sales_order_lines", ambiguousOrder))
}

func TestCreateImport_AmbiguousDateWithAChosenOrder_FollowsIt(t *testing.T) {
	company := newLoadedImporter(t)

	company.importFile("sales_order_lines&date_order=day_first", ambiguousOrder)

	assert.Contains(t, company.exportRows("sales_order_lines"), "R-2,River Cycles,2027-04-03,,CART,1,120,0")
}

func TestCreateImport_BarcodeRoundedByASpreadsheet_IsReported(t *testing.T) {
	assert.Equal(t, []string{"2 barcode truncated_code"}, newImporter(t).listErrors("items", "sku,name,barcode\nA,Axle,4.00638E+12\n"))
}

func TestCreateImport_UnreadableFile_NamesTheField(t *testing.T) {
	company := newImporter(t)

	for _, content := range []string{"", "sku,name\n", "PK\x03\x04broken", "\xD0\xCF\x11\xE0", "sku,name\nA,\"Axle\nB,Bolt\n"} {
		postFile(t, company.Client, "items", content).RequireInvalidField("file")
	}
}

func TestCreateImport_MoreThanTheRowLimit_IsRefused(t *testing.T) {
	content := "sku,name\n" + strings.Repeat("A,Axle\n", 100_001)

	postFile(t, newImporter(t).Client, "items", content).RequireProblem(http.StatusRequestEntityTooLarge, "too_many_rows")
}

func TestCreateImport_MoreThanTheSizeLimit_IsRefused(t *testing.T) {
	postFile(t, newImporter(t).Client, "items", strings.Repeat("A", 20<<20+1)).RequireProblem(http.StatusRequestEntityTooLarge, "too_large")
}
