package pdf_test

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"slices"
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"taktline/server/internal/platform/money"
	"taktline/server/internal/platform/pdf"
	"taktline/server/internal/platform/pdf/pdftest"
)

func buildDocument(rowCount int) pdf.Document {
	document := pdf.Document{
		Company: pdf.Company{Name: "Test Works", Currency: "EUR"},
		Title:   "Invoice",
		Number:  "INV-2027-0001",
		Columns: []pdf.Column{{Title: "Discount"}, {Title: "Amount"}},
		Totals:  []pdf.Field{{Label: "Total", Value: "EUR 60.00"}},
	}
	for index := range rowCount {
		document.Rows = append(document.Rows, pdf.Row{Name: fmt.Sprint("Item ", index+1), Detail: "SKU", Cells: []string{"", "1.00"}})
	}
	return document
}

func renderPages(t *testing.T, document pdf.Document) [][]string {
	t.Helper()
	file, err := pdf.Render(document)
	require.NoError(t, err)
	return pdftest.ExtractPages(t, file.Content)
}

func TestRender_SixtyRows_RepeatsTheHeaderAndNumbersThePages(t *testing.T) {
	pages := renderPages(t, buildDocument(60))

	require.Greater(t, len(pages), 1)
	for index, lines := range pages {
		assert.Subset(t, lines, []string{"ITEM", "AMOUNT", fmt.Sprintf("Page %d of %d", index+1, len(pages))})
	}
}

func TestRender_AnyRowCount_KeepsTheTotalWithTheLastRow(t *testing.T) {
	for rowCount := 15; rowCount <= 25; rowCount++ {
		pages := renderPages(t, buildDocument(rowCount))

		assert.Subset(t, pages[len(pages)-1], []string{fmt.Sprint("Item ", rowCount), "EUR 60.00"})
	}
}

func TestRender_EmptyColumn_IsLeftOut(t *testing.T) {
	assert.NotContains(t, renderPages(t, buildDocument(1))[0], "DISCOUNT")
}

func TestRender_NameInAnyScript_StaysText(t *testing.T) {
	for _, name := range []string{
		"Żółć Müller Nguyễn", "Αφοί Παπαδόπουλοι", "Завод «Прогрес» Київ", "深圳市华强电子有限公司", "삼성정밀 주식회사", "บริษัท น้ำดื่ม จำกัด",
	} {
		document := buildDocument(1)
		document.Parties = []pdf.Party{{Label: "Customer", Name: name}}

		assert.Contains(t, renderPages(t, document)[0], name)
	}
}

func TestRender_LongName_WrapsWithoutLosingText(t *testing.T) {
	for _, letter := range []string{"W", "钢"} {
		document := buildDocument(1)
		document.Rows[0].Name = strings.Repeat(letter, 200)

		lines := slices.DeleteFunc(renderPages(t, document)[0], func(line string) bool { return !strings.HasPrefix(line, letter) })

		assert.Greater(t, len(lines), 1)
		assert.Equal(t, document.Rows[0].Name, strings.Join(lines, ""))
	}
}

func TestRender_TransparentLogo_IsEmbedded(t *testing.T) {
	var logo bytes.Buffer
	require.NoError(t, png.Encode(&logo, image.NewNRGBA(image.Rect(0, 0, 4, 2))))
	document := buildDocument(1)
	document.Company.LogoPNG = logo.Bytes()

	file, err := pdf.Render(document)

	require.NoError(t, err)
	assert.True(t, bytes.Contains(file.Content, []byte("/Subtype /Image")))
}

func TestRender_ArbitraryText_Succeeds(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.String().Draw(t, "text")
		document := buildDocument(1)
		document.Company.Name, document.Rows[0].Name, document.Rows[0].Cells[0] = text, text, text
		document.Notes = []pdf.Field{{Label: "Notes", Value: text}}

		_, err := pdf.Render(document)

		require.NoError(t, err)
	})
}

func TestFormatAmount_GroupsThousandsAndFollowsTheMinorUnit(t *testing.T) {
	assert.Equal(t, "-123,456.50", pdf.FormatAmount(money.Currency{Code: "USD", Digits: 2}, decimal.RequireFromString("-123456.5")))
	assert.Equal(t, "1,234,567", pdf.FormatAmount(money.Currency{Code: "JPY"}, decimal.RequireFromString("1234567")))
}

func TestFormatPrice_KeepsFurtherDecimalPlaces(t *testing.T) {
	assert.Equal(t, "0.0375", pdf.FormatPrice(money.Currency{Code: "USD", Digits: 2}, decimal.RequireFromString("0.037500")))
}
