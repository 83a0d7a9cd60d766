package scanning

import (
	"taktline/server/internal/platform/pdf"
	"taktline/server/internal/scanning/scanningapi"
)

const (
	labelWidth       = 50.0
	labelHeight      = 30.0
	labelPadding     = 2.5
	labelCodeSize    = 22.0
	sheetColumnCount = 4
	sheetRowCount    = 9
	cutLineGrey      = 200
)

func drawLabels(labels []label, layout scanningapi.LabelLayout) pdf.Canvas {
	if layout == scanningapi.LabelLayoutSheet {
		return drawSheets(labels)
	}
	canvas := pdf.NewCanvas(labelWidth, labelHeight)
	for _, content := range labels {
		canvas.AddPage()
		drawLabel(canvas, content, 0, 0)
	}
	return canvas
}

func drawSheets(labels []label) pdf.Canvas {
	const left, top = (a4Width - sheetColumnCount*labelWidth) / 2, (a4Height - sheetRowCount*labelHeight) / 2
	canvas := pdf.NewCanvas(a4Width, a4Height)
	canvas.SetDrawColor(cutLineGrey, cutLineGrey, cutLineGrey)
	for index, content := range labels {
		position := index % (sheetColumnCount * sheetRowCount)
		if position == 0 {
			canvas.AddPage()
		}
		column, row := position%sheetColumnCount, position/sheetColumnCount
		x, y := left+float64(column)*labelWidth, top+float64(row)*labelHeight
		canvas.Rect(x, y, labelWidth, labelHeight, "D")
		drawLabel(canvas, content, x, y)
	}
	return canvas
}

func drawLabel(canvas pdf.Canvas, content label, x, y float64) {
	top := y + (labelHeight-labelCodeSize)/2
	drawQRCode(canvas, content.code.String(), x+labelPadding, top, labelCodeSize)

	const textOffset = 2*labelPadding + labelCodeSize
	const textWidth = labelWidth - textOffset - labelPadding/2
	headingSize := fitFontSize(canvas, content.heading, textWidth, 14)
	box := textBox{x: x + textOffset, y: top, width: textWidth, fontSize: headingSize, isBold: true, maxLineCount: 3}
	box.y = drawText(canvas, box, content.heading) + 1
	box.fontSize, box.isBold, box.maxLineCount = 7, false, 4
	drawText(canvas, box, content.detail)
}
