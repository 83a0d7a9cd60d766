package tabular

import (
	"bytes"
	"errors"
	"regexp"
	"strings"

	"github.com/xuri/excelize/v2"

	"taktline/server/internal/platform/optional"
)

const (
	maxUnzippedSize = 200 << 20
	maxSheetCount   = 10
)

var storedNumberPattern = regexp.MustCompile(`^-?(0|[1-9]\d*)(\.\d+)?([eE][-+]?\d{1,2})?$`)

func readWorkbook(content []byte) (sheets []*Sheet, err error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedSize})
	if err != nil {
		return nil, newUnreadableError(err)
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, newUnreadableError(err)
	}
	cellCount := 0
	for _, name := range workbook.GetSheetList() {
		if isVisible, _ := workbook.GetSheetVisible(name); !isVisible || len(sheets) == maxSheetCount {
			continue
		}
		sheet := &Sheet{Is1904: optional.Get(properties.Date1904), cellCount: cellCount}
		if err := readWorksheet(workbook, name, sheet); err != nil {
			return nil, err
		}
		sheets, cellCount = append(sheets, sheet), sheet.cellCount
	}
	return sheets, nil
}

// readWorksheet streams the worksheet twice, because one pass gives either the shown or the stored values.
func readWorksheet(workbook *excelize.File, name string, sheet *Sheet) (err error) {
	shownRows, err := workbook.Rows(name)
	if err != nil {
		return newUnreadableError(err)
	}
	defer func() { err = errors.Join(err, shownRows.Close()) }()
	storedRows, err := workbook.Rows(name)
	if err != nil {
		return newUnreadableError(err)
	}
	defer func() { err = errors.Join(err, storedRows.Close()) }()

	for rowNumber := 1; shownRows.Next() && storedRows.Next(); rowNumber++ {
		shown, shownErr := shownRows.Columns()
		stored, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		if err := errors.Join(shownErr, storedErr); err != nil {
			return newUnreadableError(err)
		}
		row := Row{Number: rowNumber, Cells: make([]Cell, min(len(stored), maxColumnCount))}
		for index, text := range shown[:min(len(shown), len(row.Cells))] {
			row.Cells[index].Text = cleanText(text)
		}
		for index := range row.Cells {
			if isNumericCell(workbook, name, rowNumber, index, stored[index]) {
				row.Cells[index].setNumber(stored[index])
			}
		}
		if err := sheet.addRow(row); err != nil {
			return err
		}
	}
	if err := shownRows.Error(); err != nil {
		return newUnreadableError(err)
	}
	return nil
}

// isNumericCell looks up the cell's type, which is slow, only where the same text would be ambiguous.
func isNumericCell(workbook *excelize.File, sheetName string, rowNumber, columnIndex int, stored string) bool {
	if !storedNumberPattern.MatchString(stored) {
		return false
	}
	if !readNumber(stored).isAmbiguous() {
		return true
	}
	reference, _ := excelize.CoordinatesToCellName(columnIndex+1, rowNumber)
	cellType, err := workbook.GetCellType(sheetName, reference)
	return err == nil && (cellType == excelize.CellTypeUnset || cellType == excelize.CellTypeNumber)
}

// setNumber also shows the stored digits where the cell's format hides them.
func (c *Cell) setNumber(stored string) {
	c.Number = stored
	if c.Text == "" || strings.Contains(c.Text, "E+") {
		c.Text = stored
	}
}
