package pdf

import (
	"bytes"
	"strings"
	"sync"
	"unicode"

	"codeberg.org/go-fonts/liberation/liberationsansbold"
	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

// FontFamily is the font of a Canvas, in the styles "" and "B". It covers Latin, Greek and Cyrillic.
const FontFamily = "sans"

const (
	missingGlyph = '□'
	// fpdf indexes glyph widths by code point, in a table that covers only the Basic Multilingual Plane.
	maxCodePoint = 0xFFFF
)

// Canvas is an empty PDF in millimetres, with the font loaded and without automatic page breaks.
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

// WrapText cleans text and splits it into lines of at most width in the current font.
// It breaks inside a word only if the word is wider than width. Blank text gives no lines.
func (c Canvas) WrapText(text string, width float64) []string {
	text = strings.TrimSpace(CleanText(text))
	if text == "" {
		return nil
	}
	return c.SplitText(text, width)
}

var parseFont = sync.OnceValues(func() (*sfnt.Font, error) { return sfnt.Parse(liberationsansregular.TTF) })

// CleanText composes accents, drops control characters other than the line feed, and replaces each
// character that the font lacks with a box. Pass all user text through it before drawing.
func CleanText(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character == '\n' || (character >= ' ' && character <= '~'):
			return character
		case character == '\t' || unicode.Is(unicode.Zs, character):
			return ' '
		case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
			return -1
		case hasGlyph(character):
			return character
		}
		return missingGlyph
	}, norm.NFC.String(text))
}

func hasGlyph(character rune) bool {
	font, err := parseFont()
	if err != nil || character > maxCodePoint {
		return false
	}
	index, err := font.GlyphIndex(nil, character)
	return err == nil && index != 0
}
