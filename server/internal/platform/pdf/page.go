package pdf

import (
	"fmt"
	"slices"
	"strings"
)

// All lengths are millimetres.
const (
	margin       = 18.0
	footerHeight = 22.0
	sectionGap   = 7.0
	cellPadding  = 2.5
	hairline     = 0.2
)

type color struct{ red, green, blue int }

var (
	textColor      = color{0x1F, 0x2A, 0x37}
	secondaryColor = color{0x53, 0x63, 0x78}
	accentColor    = color{0x0A, 0x3A, 0x8F}
	warningColor   = color{0xB9, 0x1C, 0x1C}
	panelColor     = color{0xF1, 0xF5, 0xF9}
	dividerColor   = color{0xDE, 0xE4, 0xEA}
)

type textStyle struct {
	fontStyle  string
	points     float64
	lineHeight float64
	color      color
}

var (
	titleStyle     = textStyle{"B", 21, 9, accentColor}
	headingStyle   = textStyle{"B", 12, 5.6, textColor}
	totalStyle     = textStyle{"B", 11.5, 5.6, accentColor}
	stampStyle     = textStyle{"B", 10, 6, warningColor}
	strongStyle    = textStyle{"B", 9.5, 4.6, textColor}
	bodyStyle      = textStyle{"", 9.5, 4.6, textColor}
	secondaryStyle = textStyle{"", 9, 4.3, secondaryColor}
	detailStyle    = textStyle{"", 8, 3.8, secondaryColor}
	labelStyle     = textStyle{"B", 7, 4.4, secondaryColor}
)

// letterCurrencies identify the countries that print on US Letter instead of A4.
var letterCurrencies = []string{"USD", "CAD", "MXN"}

// page draws a document from top to bottom. y is the top of the free space on the current page.
type page struct {
	Canvas
	document Document
	width    float64
	bottom   float64
	y        float64
}

func newPage(document Document) *page {
	paperWidth, paperHeight := 210.0, 297.0
	if slices.Contains(letterCurrencies, document.Company.Currency) {
		paperWidth, paperHeight = 215.9, 279.4
	}
	canvas := NewCanvas(paperWidth, paperHeight)
	canvas.SetTitle(document.Title+" "+document.Number, true)
	canvas.SetAuthor(dropSupplementary(cleanLine(document.Company.Name)), true)
	canvas.SetCreationDate(document.CreatedAt)
	canvas.SetModificationDate(document.CreatedAt)
	canvas.SetCatalogSort(true)
	canvas.AddPage()
	return &page{Canvas: canvas, document: document, width: paperWidth - 2*margin, bottom: paperHeight - footerHeight, y: margin}
}

// reserveSpace starts a new page unless height fits on this one, and reports whether it did.
func (p *page) reserveSpace(height float64) bool {
	if p.y+height <= p.bottom {
		return false
	}
	p.AddPage()
	p.drawFittedLine(p.document.Title+" "+p.document.Number, strongStyle, margin, margin, p.width, AlignLeft)
	p.y = margin + strongStyle.lineHeight + sectionGap/2
	return true
}

func (p *page) applyStyle(style textStyle) {
	p.SetFont(FontFamily, style.fontStyle, style.points)
	p.SetTextColor(style.color.red, style.color.green, style.color.blue)
}

func (p *page) measureWidth(text string, style textStyle) float64 {
	p.applyStyle(style)
	return p.MeasureLine(text)
}

func (p *page) wrapText(text string, style textStyle, width float64) []string {
	p.applyStyle(style)
	return p.WrapText(text, width)
}

func (p *page) measureHeight(text string, style textStyle, width float64) float64 {
	return float64(len(p.wrapText(text, style, width))) * style.lineHeight
}

// drawFittedLine draws text on one line, in a smaller size if it is wider than width.
func (p *page) drawFittedLine(text string, style textStyle, x, y, width float64, alignment string) {
	if textWidth := p.measureWidth(text, style); textWidth > width {
		p.SetFontSize(style.points * width / textWidth)
	}
	p.DrawLine(text, x, y, width, style.lineHeight, alignment)
}

// drawText draws wrapped text and returns the y below it.
func (p *page) drawText(text string, style textStyle, x, y, width float64) float64 {
	for _, line := range p.wrapText(text, style, width) {
		p.drawFittedLine(line, style, x, y, width, AlignLeft)
		y += style.lineHeight
	}
	return y
}

func (p *page) drawDivider(y float64, lineColor color, thickness float64) {
	p.SetDrawColor(lineColor.red, lineColor.green, lineColor.blue)
	p.SetLineWidth(thickness)
	p.Line(margin, y, margin+p.width, y)
}

func (p *page) drawPanel(x, y, width, height float64) {
	const radius = 2
	p.SetFillColor(panelColor.red, panelColor.green, panelColor.blue)
	p.RoundedRect(x, y, width, height, radius, "1234", "F")
}

// drawFooters runs last, when the page count is known.
func (p *page) drawFooters() {
	const pageNumberWidth = 50
	company, top := p.document.Company, p.bottom+sectionGap
	contact := joinNonEmpty("  ·  ", company.Name, company.Email, company.Phone)
	for pageNumber := 1; pageNumber <= p.PageCount(); pageNumber++ {
		p.SetPage(pageNumber)
		p.drawDivider(top-cellPadding, dividerColor, hairline)
		p.drawFittedLine(contact, detailStyle, margin, top, p.width-pageNumberWidth, AlignLeft)
		position := fmt.Sprintf("Page %d of %d", pageNumber, p.PageCount())
		p.drawFittedLine(position, detailStyle, margin, top, p.width, AlignRight)
	}
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), separator)
}
