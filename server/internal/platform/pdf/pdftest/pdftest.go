// Package pdftest reads back the files that package pdf renders.
package pdftest

import (
	"bytes"
	"compress/zlib"
	"io"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

var (
	contentStreamPattern = regexp.MustCompile(`(?s)/Type /Page\n.*?stream\n`)
	shownTextPattern     = regexp.MustCompile(`(?s)Td \(((?:\\.|[^\\)])*)\) ?Tj`)
	stringUnescaper      = strings.NewReplacer(`\\`, `\`, `\(`, `(`, `\)`, `)`, `\r`, "\r")
)

// ExtractPages returns the lines of text of each page, in the order in which they were drawn.
func ExtractPages(t testing.TB, content []byte) [][]string {
	t.Helper()
	decoder := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder()
	var pages [][]string
	for _, match := range contentStreamPattern.FindAllIndex(content, -1) {
		reader, err := zlib.NewReader(bytes.NewReader(content[match[1]:]))
		require.NoError(t, err)
		operators, err := io.ReadAll(reader)
		require.NoError(t, err)
		var lines []string
		for _, shown := range shownTextPattern.FindAllSubmatch(operators, -1) {
			line, err := decoder.String(stringUnescaper.Replace(string(shown[1])))
			require.NoError(t, err)
			lines = append(lines, line)
		}
		pages = append(pages, lines)
	}
	require.NotEmpty(t, pages, "content has no pages")
	return pages
}
