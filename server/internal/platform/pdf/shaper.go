package pdf

import (
	"slices"
	"strings"
	"sync"

	"github.com/go-text/typesetting/di"
	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/fontscan"
	"github.com/go-text/typesetting/shaping"
	"golang.org/x/image/math/fixed"
)

// shapingSize is the font size at which text is shaped. Results are divided by it, which gives ems.
const shapingSize fixed.Int26_6 = 100 << 6

// shapedLine is a line of text whose lengths are in ems.
type shapedLine struct {
	// runs are ordered from left to right.
	runs  []shapedRun
	width float64
}

// shapedRun is a part of a line with one font, script and direction.
type shapedRun struct {
	// text is ordered from left to right, as PDF readers expect.
	text     string
	x, width float64
	glyphs   []shapedGlyph
}

// shapedGlyph is positioned relative to the start of the line's baseline. Its y axis points up.
type shapedGlyph struct {
	x, y       float64
	outline    font.GlyphOutline
	unitsPerEm float64
}

// shaper chooses fonts, glyphs and their order. All canvases share one, so that a font is in memory once.
type shaper struct {
	mutex     sync.Mutex
	fonts     *fontscan.FontMap
	segmenter shaping.Segmenter
	harfbuzz  shaping.HarfbuzzShaper
}

var loadShaper = sync.OnceValue(func() *shaper { return &shaper{fonts: loadFonts()} })

// shapeLine lays out line, which must not be empty.
func (s *shaper) shapeLine(line string, isBold bool) shapedLine {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	text := []rune(line)
	outputs := s.shapeRuns(text, isBold)
	sortVisually(outputs, text)
	var shaped shapedLine
	for _, output := range outputs {
		run := buildRun(output, text, shaped.width)
		shaped.runs = append(shaped.runs, run)
		shaped.width += run.width
	}
	return shaped
}

// wrapParagraph splits paragraph into lines of at most width ems, each of which keeps the paragraph's direction.
func (s *shaper) wrapParagraph(paragraph string, isBold bool, width float64) []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	text := []rune(paragraph)
	config := shaping.WrapConfig{Direction: detectDirection(text)}
	runs := shaping.NewSliceIterator(s.shapeRuns(text, isBold))
	wrapped, _ := new(shaping.LineWrapper).WrapParagraphF(config, fixed.Int26_6(width*float64(shapingSize)), text, runs)
	var lines []string
	for _, line := range wrapped {
		first, last := line[0].Runes, line[len(line)-1].Runes
		lines = append(lines, strings.TrimRight(forceDirection(text[first.Offset:last.Offset+last.Count], config.Direction), " "))
	}
	return lines
}

// shapeRuns returns the runs of text in reading order. The caller holds the mutex.
func (s *shaper) shapeRuns(text []rune, isBold bool) []shaping.Output {
	s.fonts.SetQuery(buildFontQuery(isBold))
	input := shaping.Input{Text: text, RunEnd: len(text), Direction: detectDirection(text), Size: shapingSize}
	var outputs []shaping.Output
	for _, run := range s.segmenter.Split(input, s.fonts) {
		outputs = append(outputs, s.harfbuzz.Shape(run))
	}
	return outputs
}

func buildRun(output shaping.Output, text []rune, x float64) shapedRun {
	characters := slices.DeleteFunc(slices.Clone(text[output.Runes.Offset:][:output.Runes.Count]), isDirectionMark)
	if output.Direction == di.DirectionRTL {
		slices.Reverse(characters)
	}
	run := shapedRun{text: string(characters), x: x, width: convertToEms(output.Advance)}
	for _, glyph := range output.Glyphs {
		// A colour emoji is a bitmap, and prints as a space.
		outline, _ := output.Face.GlyphDataOutline(glyph.GlyphID)
		run.glyphs = append(run.glyphs, shapedGlyph{
			x: x + convertToEms(glyph.XOffset), y: convertToEms(glyph.YOffset),
			outline: outline, unitsPerEm: float64(output.Face.Upem()),
		})
		x += convertToEms(glyph.Advance)
	}
	return run
}

func convertToEms(length fixed.Int26_6) float64 { return float64(length) / float64(shapingSize) }
