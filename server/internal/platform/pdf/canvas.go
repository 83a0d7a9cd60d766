package pdf

import (
	"bytes"
	"strings"

	"codeberg.org/go-fonts/liberation/liberationsansbold"
	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"codeberg.org/go-pdf/fpdf"
)

// FontFamily is the font of a Canvas, in the styles "" and "B".
const FontFamily = "sans"

// Alignments of Canvas.DrawLine, as fpdf names them.
const (
	AlignLeft  = "L"
	AlignRight = "R"
)

// Canvas is an empty PDF in millimetres, with the font loaded and without automatic page breaks.
// Text must go through its own methods, which handle every script; fpdf's do not.
type Canvas struct{ *fpdf.Fpdf }

// NewCanvas returns a canvas whose pages are width by height millimetres.
func NewCanvas(width, height float64) Canvas {
	canvas := Canvas{fpdf.NewCustom(&fpdf.InitType{UnitStr: "mm", Size: fpdf.SizeType{Wd: width, Ht: height}})}
	// Subsetting writes into the font's bytes, so concurrent canvases must not share them.
	canvas.AddUTF8FontFromBytes(FontFamily, "", bytes.Clone(liberationsansregular.TTF))
	canvas.AddUTF8FontFromBytes(FontFamily, "B", bytes.Clone(liberationsansbold.TTF))
	canvas.SetFont(FontFamily, "", 10)
	canvas.SetMargins(0, 0, 0)
	canvas.SetCellMargin(0)
	canvas.SetAutoPageBreak(false, 0)
	return canvas
}

// MeasureLine returns the width of text on one line in the current font.
func (c Canvas) MeasureLine(text string) float64 {
	text = cleanLine(text)
	if !needsShaping(text) {
		return c.GetStringWidth(text)
	}
	return c.shapeLine(text).width * c.getEmSize()
}

// WrapText splits text into lines of at most width in the current font.
// It breaks inside a word only if the word is wider than width. Blank text gives no lines.
func (c Canvas) WrapText(text string, width float64) []string {
	var lines []string
	for paragraph := range strings.Lines(strings.TrimSpace(cleanText(text))) {
		switch paragraph = strings.TrimSuffix(paragraph, "\n"); {
		case paragraph == "":
			lines = append(lines, "")
		case needsShaping(paragraph):
			lines = append(lines, loadShaper().wrapParagraph(paragraph, c.isBold(), width/c.getEmSize())...)
		default:
			lines = append(lines, c.SplitText(paragraph, width)...)
		}
	}
	return lines
}

// DrawLine draws text on one line in the current font, centred vertically in the box at x and y.
func (c Canvas) DrawLine(text string, x, y, width, height float64, alignment string) {
	text = cleanLine(text)
	if !needsShaping(text) {
		c.SetXY(x, y)
		c.CellFormat(width, height, text, "", 0, alignment, false, 0, "")
		return
	}
	line := c.shapeLine(text)
	if alignment == AlignRight {
		x += width - line.width*c.getEmSize()
	}
	// This is where CellFormat puts the baseline.
	c.drawShapedLine(line, x, y+height/2+0.3*c.getEmSize())
}

func (c Canvas) shapeLine(text string) shapedLine { return loadShaper().shapeLine(text, c.isBold()) }

func (c Canvas) isBold() bool { return c.GetFontStyle() == "B" }

// getEmSize returns the current font size in millimetres.
func (c Canvas) getEmSize() float64 {
	_, size := c.GetFontSize()
	return size
}
