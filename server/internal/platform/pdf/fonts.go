package pdf

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"log"
	"log/slog"
	"os"

	"codeberg.org/go-fonts/liberation/liberationsansbold"
	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/fontscan"
)

const embeddedFamily = "embedded"

// preferredFamilies are tried in order for each character, before the host's other fonts.
var preferredFamilies = []string{embeddedFamily, "Noto Sans Arabic", "Noto Sans Thai", "Noto Sans CJK SC", fontscan.SansSerif}

// loadFonts indexes the embedded font and the host's fonts. A host's font is read when a character first needs it.
// If indexing fails, the characters that the embedded font lacks print as boxes.
func loadFonts() *fontscan.FontMap {
	fonts := fontscan.NewFontMap(log.New(io.Discard, "", 0))
	err := errors.Join(
		fonts.AddFont(bytes.NewReader(liberationsansregular.TTF), "regular", embeddedFamily),
		fonts.AddFont(bytes.NewReader(liberationsansbold.TTF), "bold", embeddedFamily),
		addHostFonts(fonts),
	)
	if err != nil {
		slog.Error("index the fonts for PDFs", "error", err)
	}
	return fonts
}

func addHostFonts(fonts *fontscan.FontMap) error {
	// fontscan always writes its index to a directory. The process keeps the index in memory.
	cacheDirectory, err := os.MkdirTemp("", "taktline-fonts-")
	if err != nil {
		return fmt.Errorf("create the font cache directory: %w", err)
	}
	return errors.Join(fonts.UseSystemFonts(cacheDirectory), os.RemoveAll(cacheDirectory))
}

func buildFontQuery(isBold bool) fontscan.Query {
	query := fontscan.Query{Families: preferredFamilies, Aspect: font.Aspect{Weight: font.WeightNormal}}
	if isBold {
		query.Aspect.Weight = font.WeightBold
	}
	return query
}
