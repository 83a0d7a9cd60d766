package pdf

import (
	"bytes"
	"fmt"
	"unicode/utf16"

	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/font/opentype"
)

// drawShapedLine fills the outlines of the line's glyphs, because fpdf embeds no CFF font and cannot select a glyph.
// The same characters lie over them as invisible text, which a reader can search and copy.
func (c Canvas) drawShapedLine(line shapedLine, x, baseline float64) {
	pointsPerMillimetre, emSize := c.GetConversionRatio(), c.getEmSize()
	_, pageHeight := c.GetPageSize()
	red, green, blue := c.GetTextColor()
	var operators bytes.Buffer
	fmt.Fprintf(&operators, "q %.3f %.3f %.3f rg\n", float64(red)/255, float64(green)/255, float64(blue)/255)
	for _, run := range line.runs {
		for _, glyph := range run.glyphs {
			scale := emSize / glyph.unitsPerEm * pointsPerMillimetre
			fmt.Fprintf(&operators, "q %.6f 0 0 %.6f %.2f %.2f cm\n", scale, scale,
				(x+glyph.x*emSize)*pointsPerMillimetre, (pageHeight-baseline+glyph.y*emSize)*pointsPerMillimetre)
			writeOutline(&operators, glyph.outline)
			operators.WriteString("Q\n")
		}
	}
	c.RawWriteStr(operators.String() + "Q")
	for _, run := range line.runs {
		c.drawInvisibleText(run.text, x+run.x*emSize, baseline, run.width*emSize)
	}
}

// writeOutline writes the operators that fill outline, in font units.
func writeOutline(operators *bytes.Buffer, outline font.GlyphOutline) {
	var current font.SegmentPoint
	for _, segment := range outline.Segments {
		points := segment.ArgsSlice()
		end, operator := points[len(points)-1], "c"
		switch segment.Op {
		case opentype.SegmentOpMoveTo:
			operator = "m"
		case opentype.SegmentOpLineTo:
			operator = "l"
		case opentype.SegmentOpQuadTo:
			points = []font.SegmentPoint{getCubicControl(current, points[0]), getCubicControl(end, points[0]), end}
		case opentype.SegmentOpCubeTo:
		}
		for _, point := range points {
			fmt.Fprintf(operators, "%d %d ", int(point.X), int(point.Y))
		}
		operators.WriteString(operator + "\n")
		current = end
	}
	if len(outline.Segments) > 0 {
		operators.WriteString("f ")
	}
}

// getCubicControl returns the control point beside endpoint of the cubic curve that equals a quadratic one.
func getCubicControl(endpoint, quadraticControl font.SegmentPoint) font.SegmentPoint {
	return font.SegmentPoint{X: (endpoint.X + 2*quadraticControl.X) / 3, Y: (endpoint.Y + 2*quadraticControl.Y) / 3}
}

// drawInvisibleText stretches text to width, so that a selection covers the outlines.
func (c Canvas) drawInvisibleText(text string, x, baseline, width float64) {
	shownText, markedContent := dropSupplementary(text), "/Span BMC"
	if shownText != text {
		shownText += "□"
		markedContent = fmt.Sprintf("/Span <</ActualText <FEFF%s>>> BDC", encodeUTF16Hex(text))
	}
	shownWidth := c.GetStringWidth(shownText)
	if shownWidth == 0 {
		return
	}
	c.RawWriteStr(fmt.Sprintf("q 3 Tr %.2f Tz %s", 100*width/shownWidth, markedContent))
	c.Text(x, baseline, shownText)
	c.RawWriteStr("EMC Q")
}

func encodeUTF16Hex(text string) string {
	var digits []byte
	for _, unit := range utf16.Encode([]rune(text)) {
		digits = fmt.Appendf(digits, "%04X", unit)
	}
	return string(digits)
}
