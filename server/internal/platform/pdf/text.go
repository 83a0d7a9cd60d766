package pdf

import (
	"strings"
	"sync"
	"unicode"

	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

const (
	leftToRightMark = '\u200E'
	rightToLeftMark = '\u200F'
	// maxCodePoint is the end of the Basic Multilingual Plane, beyond which fpdf encodes nothing.
	maxCodePoint = 0xFFFF
)

// cleanText composes accents and drops control characters, except the line feed and those that affect shaping.
func cleanText(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character == '\n' || (character >= ' ' && character <= '~'):
			return character
		case character == '\t' || unicode.In(character, unicode.Z):
			return ' '
		case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector) && !isShapingControl(character):
			return -1
		}
		return character
	}, norm.NFC.String(text))
}

func cleanLine(text string) string { return strings.ReplaceAll(cleanText(text), "\n", " ") }

// dropSupplementary removes the characters above maxCodePoint.
func dropSupplementary(text string) string {
	return strings.Map(func(character rune) rune {
		if character > maxCodePoint {
			return -1
		}
		return character
	}, text)
}

func isShapingControl(character rune) bool {
	return isDirectionMark(character) || unicode.Is(unicode.Join_Control, character)
}

func isDirectionMark(character rune) bool {
	return character == leftToRightMark || character == rightToLeftMark
}

// needsShaping reports whether text takes more than the embedded font's glyphs, drawn from left to right.
func needsShaping(text string) bool {
	return strings.ContainsFunc(text, func(character rune) bool {
		return character > unicode.MaxASCII &&
			(unicode.Is(unicode.Hebrew, character) || isShapingControl(character) || !hasEmbeddedGlyph(character))
	})
}

var parseEmbeddedFont = sync.OnceValues(func() (*sfnt.Font, error) { return sfnt.Parse(liberationsansregular.TTF) })

func hasEmbeddedGlyph(character rune) bool {
	font, err := parseEmbeddedFont()
	if err != nil || character > maxCodePoint {
		return false
	}
	index, err := font.GlyphIndex(nil, character)
	return err == nil && index != 0
}
