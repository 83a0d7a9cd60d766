package pdf

import (
	"bytes"
	"slices"
	"strings"

	"codeberg.org/go-pdf/fpdf"
)

const (
	maxLogoWidth, maxLogoHeight = 55.0, 16.0
	titleWidth                  = 78.0
	totalsWidth                 = 88.0
	factsPerRow                 = 4
	// An address with more lines is joined with commas, so that it cannot fill the page.
	maxAddressLineCount = 8
)

func (p *page) drawLetterhead() {
	document, company := p.document, p.document.Company
	companyWidth := p.width - titleWidth - sectionGap
	left := p.drawText(company.Name, headingStyle, margin, p.drawLogo(), companyWidth)
	left = p.drawText(formatAddress(company.Address, company.TaxID), secondaryStyle, margin, left+1, companyWidth)

	x, right := margin+p.width-titleWidth, p.y-1
	p.drawFittedLine(document.Title, titleStyle, x, right, titleWidth, AlignRight)
	right += titleStyle.lineHeight + 1
	p.drawFittedLine(document.Number, headingStyle, x, right, titleWidth, AlignRight)
	right += headingStyle.lineHeight + 1
	p.drawFittedLine(strings.ToUpper(document.Stamp), stampStyle, x, right, titleWidth, AlignRight)

	p.y = max(left, right) + sectionGap + 2
}

// drawLogo returns the y below the logo.
func (p *page) drawLogo() float64 {
	if p.document.Company.LogoPNG == nil {
		return p.y
	}
	options := fpdf.ImageOptions{ImageType: "PNG"}
	logo := p.RegisterImageOptionsReader("logo", options, bytes.NewReader(p.document.Company.LogoPNG))
	if p.Err() {
		return p.y
	}
	scale := min(maxLogoWidth/logo.Width(), maxLogoHeight/logo.Height())
	height := scale * logo.Height()
	p.ImageOptions("logo", margin, p.y, scale*logo.Width(), height, false, options, 0, "")
	return p.y + height + 3
}

func formatAddress(address, taxID string) string {
	address = strings.TrimSpace(address)
	if strings.Count(address, "\n") >= maxAddressLineCount {
		address = joinNonEmpty(", ", strings.Split(address, "\n")...)
	}
	if taxID == "" {
		return address
	}
	return joinNonEmpty("\n", address, "Tax ID "+taxID)
}

func (p *page) drawParties() {
	columnWidth := p.width / float64(max(len(p.document.Parties), 2))
	width, bottom := columnWidth-sectionGap, p.y
	for index, party := range p.document.Parties {
		x := margin + float64(index)*columnWidth
		y := p.drawText(strings.ToUpper(party.Label), labelStyle, x, p.y, width)
		y = p.drawText(party.Name, strongStyle, x, y+0.5, width)
		bottom = max(bottom, p.drawText(formatAddress(party.Address, party.TaxID), bodyStyle, x, y, width))
	}
	p.y = bottom + sectionGap
}

func (p *page) drawFacts() {
	const padding = 4.0
	facts := removeEmptyFields(p.document.Facts)
	if len(facts) == 0 {
		return
	}
	// A fifth fact shares the first row instead of standing alone in a second one.
	columnCount := factsPerRow
	if len(facts) == factsPerRow+1 {
		columnCount++
	}
	columnWidth := (p.width - padding) / float64(columnCount)
	for row := range slices.Chunk(facts, columnCount) {
		valueHeight := 0.0
		for _, fact := range row {
			valueHeight = max(valueHeight, p.measureHeight(fact.Value, strongStyle, columnWidth-padding))
		}
		height := 2*cellPadding + labelStyle.lineHeight + valueHeight + 1
		p.reserveSpace(height)
		p.drawPanel(margin, p.y, p.width, height)
		for index, fact := range row {
			x, y := margin+padding+float64(index)*columnWidth, p.y+cellPadding
			p.drawFittedLine(strings.ToUpper(fact.Label), labelStyle, x, y, columnWidth-padding, AlignLeft)
			p.drawText(fact.Value, strongStyle, x, y+labelStyle.lineHeight, columnWidth-padding)
		}
		p.y += height + 1
	}
	p.y += sectionGap - 1
}

const totalRowHeight, lastTotalHeight = 6.2, 11.0

func (p *page) measureTotals() float64 {
	if len(p.document.Totals) == 0 {
		return 0
	}
	return cellPadding + float64(len(p.document.Totals)-1)*totalRowHeight + lastTotalHeight
}

func (p *page) drawTotals() {
	const labelWidth = 36.0
	x, width := margin+p.width-totalsWidth+cellPadding, totalsWidth-2*cellPadding
	p.y += cellPadding
	for index, total := range p.document.Totals {
		style, height := bodyStyle, totalRowHeight
		if index == len(p.document.Totals)-1 {
			style, height = totalStyle, lastTotalHeight
		}
		p.reserveSpace(height)
		if style == totalStyle {
			p.drawPanel(x-cellPadding, p.y+1, totalsWidth, height-2)
		}
		y := p.y + (height-style.lineHeight)/2
		valueWidth := min(p.measureWidth(total.Value, style), width-labelWidth)
		p.drawFittedLine(total.Label, style, x, y, width-valueWidth-cellPadding, AlignLeft)
		p.drawFittedLine(total.Value, style, x+width-valueWidth, y, valueWidth, AlignRight)
		p.y += height
	}
}

func (p *page) drawNotes() {
	for _, note := range removeEmptyFields(p.document.Notes) {
		p.y += sectionGap / 2
		p.reserveSpace(labelStyle.lineHeight + 2*bodyStyle.lineHeight)
		p.y = p.drawText(strings.ToUpper(note.Label), labelStyle, margin, p.y, p.width)
		for _, line := range p.wrapText(note.Value, bodyStyle, p.width) {
			p.reserveSpace(bodyStyle.lineHeight)
			p.drawFittedLine(line, bodyStyle, margin, p.y, p.width, AlignLeft)
			p.y += bodyStyle.lineHeight
		}
	}
}

func removeEmptyFields(fields []Field) []Field {
	return slices.DeleteFunc(slices.Clone(fields), func(field Field) bool { return strings.TrimSpace(field.Value) == "" })
}
