package pdf

import (
	"slices"

	"github.com/go-text/typesetting/bidi"
	"github.com/go-text/typesetting/di"
	"github.com/go-text/typesetting/shaping"
	bidiclass "golang.org/x/text/unicode/bidi"
)

// detectDirection returns the direction of the first character of text that has one.
func detectDirection(text []rune) di.Direction {
	for _, character := range text {
		properties, _ := bidiclass.LookupRune(character)
		if class := properties.Class(); class == bidiclass.R || class == bidiclass.AL {
			return di.DirectionRTL
		} else if class == bidiclass.L {
			break
		}
	}
	return di.DirectionLTR
}

// forceDirection prefixes line with a mark if detectDirection would otherwise not return direction.
func forceDirection(line []rune, direction di.Direction) string {
	switch {
	case detectDirection(line) == direction:
		return string(line)
	case direction == di.DirectionRTL:
		return string(rightToLeftMark) + string(line)
	}
	return string(leftToRightMark) + string(line)
}

// sortVisually orders the runs of text from left to right, by rule L2 of the Unicode Bidirectional Algorithm.
// The order from shaping.LineWrapper has two levels only, and misplaces a number in an Arabic phrase in English text.
func sortVisually(runs []shaping.Output, text []rune) {
	levels := make([]bidi.Level, len(text))
	segments := new(bidi.Paragraph).Segment(text, bidi.Neutral)
	for segmentIndex := range segments.NumRuns() {
		segment := segments.Run(segmentIndex)
		for index := segment.Start; index < segment.End; index++ {
			levels[index] = segment.Level
		}
	}
	for level := slices.Max(levels); level > 0; level-- {
		start := 0
		for end := 0; end <= len(runs); end++ {
			if end == len(runs) || levels[runs[end].Runes.Offset] < level {
				slices.Reverse(runs[start:end])
				start = end + 1
			}
		}
	}
}
