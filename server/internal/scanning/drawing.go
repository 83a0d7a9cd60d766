package scanning

import (
	"bytes"
	"fmt"
	"image/color"

	"github.com/boombuler/barcode/qr"

	"taktline/server/internal/platform/pdf"
)

// Lengths are in millimetres, and font sizes in points.
const (
	a4Width             = 210.0
	a4Height            = 297.0
	lineHeightPerPoint  = 0.42
	minShrunkenFontSize = 7.0
)

// drawQRCode draws content as vector shapes, which stay sharp at any printer's resolution.
// The caller leaves a blank margin around it.
func drawQRCode(canvas pdf.Canvas, content string, x, y, size float64) {
	symbol, err := qr.Encode(content, qr.M, qr.Auto)
	if err != nil {
		canvas.SetError(fmt.Errorf("encode %q as a QR code: %w", content, err))
		return
	}
	moduleCount := symbol.Bounds().Dx()
	isDark := func(column, row int) bool { return column < moduleCount && symbol.At(column, row) == color.Black }
	// The transformation makes a module one unit wide. All runs of dark modules form one path,
	// because separate fills would show hairlines between them.
	pointsPerMillimetre := canvas.GetConversionRatio()
	_, pageHeight := canvas.GetPageSize()
	scale := size / float64(moduleCount) * pointsPerMillimetre
	var path bytes.Buffer
	fmt.Fprintf(&path, "q 0 g %.4f 0 0 %.4f %.2f %.2f cm\n", scale, -scale, x*pointsPerMillimetre, (pageHeight-y)*pointsPerMillimetre)
	for row := range moduleCount {
		for column := 0; column < moduleCount; column++ {
			start := column
			for isDark(column, row) {
				column++
			}
			if column > start {
				fmt.Fprintf(&path, "%d %d %d 1 re\n", start, row, column-start)
			}
		}
	}
	canvas.RawWriteStr(path.String() + "f Q")
}

// textBox is an area for text that wraps at width and ends with an ellipsis after maxLineCount lines.
type textBox struct {
	x, y, width  float64
	fontSize     float64
	isBold       bool
	maxLineCount int
}

// drawText returns the y coordinate below the text.
func drawText(canvas pdf.Canvas, box textBox, text string) float64 {
	style := ""
	if box.isBold {
		style = "B"
	}
	canvas.SetFont(pdf.FontFamily, style, box.fontSize)
	lines := canvas.WrapText(text, box.width)
	if len(lines) > box.maxLineCount {
		lines = lines[:box.maxLineCount]
		last := []rune(lines[len(lines)-1])
		lines[len(lines)-1] = string(last[:max(len(last)-2, 0)]) + "…"
	}
	y := box.y
	for _, line := range lines {
		canvas.DrawLine(line, box.x, y, box.width, box.fontSize*lineHeightPerPoint, pdf.AlignLeft)
		y += box.fontSize * lineHeightPerPoint
	}
	return y
}

// fitFontSize returns the largest size up to maxSize at which bold text fits on one line of width.
func fitFontSize(canvas pdf.Canvas, text string, width, maxSize float64) float64 {
	canvas.SetFont(pdf.FontFamily, "B", maxSize)
	const tolerance = 0.97
	return min(maxSize, max(minShrunkenFontSize, maxSize*tolerance*width/canvas.MeasureLine(text)))
}

func encodeCanvas(canvas pdf.Canvas) (*bytes.Buffer, error) {
	var content bytes.Buffer
	if err := canvas.Output(&content); err != nil {
		return nil, fmt.Errorf("render the PDF: %w", err)
	}
	return &content, nil
}
