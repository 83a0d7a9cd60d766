package pdf

import (
	"slices"
	"strings"
	"testing"

	"github.com/go-text/typesetting/font"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func listRunTexts(line string) []string {
	var texts []string
	for _, run := range loadShaper().shapeLine(line, false).runs {
		texts = append(texts, strings.TrimSpace(run.text))
	}
	return texts
}

func listOutlines(line string) []font.GlyphOutline {
	var outlines []font.GlyphOutline
	for _, run := range loadShaper().shapeLine(line, false).runs {
		for _, glyph := range run.glyphs {
			outlines = append(outlines, glyph.outline)
		}
	}
	return outlines
}

func reverseText(text string) string {
	characters := []rune(text)
	slices.Reverse(characters)
	return string(characters)
}

func TestShapeLine_EachScript_HasGlyphs(t *testing.T) {
	const unassignedCharacter = "\u0378"
	missingGlyph := listOutlines(unassignedCharacter)[0]

	for _, word := range []string{"华强电子", "とうきょう", "삼성정밀", "บริษัท", "الخليج", "מפעלי", "लिमिटेड"} {
		assert.False(t, slices.ContainsFunc(listOutlines(word), func(outline font.GlyphOutline) bool {
			return slices.Equal(outline.Segments, missingGlyph.Segments)
		}), "no font for %s; install Noto Sans and Noto Sans CJK", word)
	}
}

func TestShapeLine_ArabicWord_JoinsItsLetters(t *testing.T) {
	assert.NotContains(t, listOutlines("ععع"), listOutlines("ع")[0])
}

func TestShapeLine_HebrewAddress_RunsFromRightToLeft(t *testing.T) {
	assert.Equal(t, []string{reverseText("חיפה"), "15", reverseText("הרצל")}, listRunTexts("הרצל 15 חיפה"))
}

func TestShapeLine_NumberInAHebrewPhraseInEnglishText_StaysInThePhrase(t *testing.T) {
	assert.Equal(t, []string{"Ship", reverseText("חיפה"), "15", reverseText("הרצל"), "today"}, listRunTexts("Ship הרצל 15 חיפה today"))
}

func TestWrapParagraph_HebrewLineThatStartsInLatin_KeepsItsDirection(t *testing.T) {
	lines := loadShaper().wrapParagraph("מפעלימתכת ABC חיפה", false, 6)

	require.Len(t, lines, 2)
	assert.Equal(t, reverseText("חיפה")+"ABC", strings.Join(listRunTexts(lines[1]), ""))
}

func TestNeedsShaping_Hebrew_IsTrueAlthoughTheEmbeddedFontHasIt(t *testing.T) {
	assert.True(t, needsShaping("חיפה"))
}

func TestNeedsShaping_LatinGreekAndCyrillic_IsFalse(t *testing.T) {
	assert.False(t, needsShaping("Żółć × Αφοί · «Київ»…"))
}

func TestCleanText_CombiningAccent_IsComposed(t *testing.T) {
	assert.Equal(t, "é", cleanText("e\u0301"))
}

func TestWrapParagraph_ChineseText_FitsTheWidth(t *testing.T) {
	const width = 8.8

	for _, line := range loadShaper().wrapParagraph("不锈钢内六角圆柱头螺钉 M8×40 深圳市华强电子有限公司", false, width) {
		assert.LessOrEqual(t, loadShaper().shapeLine(line, false).width, width, line)
	}
}
