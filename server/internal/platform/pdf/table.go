package pdf

import (
	"strconv"
	"strings"
)

const (
	positionWidth      = 8.0
	minItemWidth       = 50.0
	maxTextColumnWidth = 55.0
	columnGap          = 6.0
	rowPadding         = 1.8
	tableHeaderHeight  = 6.5
)

// columnLayout places one of Document.Columns.
type columnLayout struct {
	Column
	cellIndex int
	x         float64
	width     float64
}

type tableLayout struct {
	itemWidth float64
	columns   []columnLayout
}

// layOutTable gives each column the width of its content and the item column the rest.
// If that leaves the item less than minItemWidth, all columns shrink in proportion.
func (p *page) layOutTable() tableLayout {
	var columns []columnLayout
	usedWidth := 0.0
	for cellIndex, column := range p.document.Columns {
		width := 0.0
		for _, row := range p.document.Rows {
			width = max(width, p.measureWidth(row.Cells[cellIndex], bodyStyle))
		}
		if width == 0 {
			continue
		}
		if column.IsText {
			width = min(width+1, maxTextColumnWidth)
		}
		width = max(width, p.measureWidth(strings.ToUpper(column.Title), labelStyle))
		columns = append(columns, columnLayout{Column: column, cellIndex: cellIndex, width: width})
		usedWidth += width + columnGap
	}

	availableWidth := p.width - positionWidth - cellPadding
	itemWidth := max(availableWidth-usedWidth, minItemWidth)
	x := margin + positionWidth + itemWidth
	for index := range columns {
		scale := (availableWidth - itemWidth) / usedWidth
		columns[index].x = x + columnGap*scale
		columns[index].width *= scale
		x = columns[index].x + columns[index].width
	}
	return tableLayout{itemWidth: itemWidth, columns: columns}
}

func (p *page) drawTable() {
	layout := p.layOutTable()
	for index, row := range p.document.Rows {
		height := p.measureRow(layout, row)
		requiredHeight := height
		if index == 0 {
			requiredHeight += tableHeaderHeight
		}
		// The totals never stand on a page without a line.
		if index == len(p.document.Rows)-1 {
			requiredHeight += p.measureTotals()
		}
		if isNewPage := p.reserveSpace(requiredHeight); isNewPage || index == 0 {
			p.drawTableHeader(layout)
		}
		p.drawRow(layout, index+1, row)
		p.y += height
		p.drawDivider(p.y, dividerColor, hairline)
	}
}

func (p *page) drawTableHeader(layout tableLayout) {
	p.drawFittedLine("#", labelStyle, margin, p.y, positionWidth, AlignLeft)
	p.drawFittedLine("ITEM", labelStyle, margin+positionWidth, p.y, layout.itemWidth, AlignLeft)
	for _, column := range layout.columns {
		alignment := AlignRight
		if column.IsText {
			alignment = AlignLeft
		}
		p.drawFittedLine(strings.ToUpper(column.Title), labelStyle, column.x, p.y, column.width, alignment)
	}
	p.y += tableHeaderHeight
	p.drawDivider(p.y-0.5, accentColor, 2*hairline)
}

func (p *page) measureRow(layout tableLayout, row Row) float64 {
	height := p.measureHeight(row.Name, bodyStyle, layout.itemWidth) + p.measureHeight(row.Detail, detailStyle, layout.itemWidth)
	for _, column := range layout.columns {
		if column.IsText {
			height = max(height, p.measureHeight(row.Cells[column.cellIndex], bodyStyle, column.width))
		}
	}
	return height + 2*rowPadding
}

func (p *page) drawRow(layout tableLayout, position int, row Row) {
	top := p.y + rowPadding
	p.drawFittedLine(strconv.Itoa(position), secondaryStyle, margin, top+0.2, positionWidth, AlignLeft)
	y := p.drawText(row.Name, bodyStyle, margin+positionWidth, top, layout.itemWidth)
	p.drawText(row.Detail, detailStyle, margin+positionWidth, y, layout.itemWidth)
	for _, column := range layout.columns {
		if column.IsText {
			p.drawText(row.Cells[column.cellIndex], bodyStyle, column.x, top, column.width)
		} else {
			p.drawFittedLine(row.Cells[column.cellIndex], bodyStyle, column.x, top, column.width, AlignRight)
		}
	}
}
