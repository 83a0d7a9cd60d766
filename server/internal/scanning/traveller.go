package scanning

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/pdf"
	"taktline/server/internal/scanning/internal/db"
	"taktline/server/internal/scanning/scanningapi"
)

const (
	pageMargin        = 15.0
	contentWidth      = a4Width - 2*pageMargin
	orderCodeSize     = 32.0
	operationCodeSize = 24.0
	// operationHeight keeps the codes far enough apart that a camera reads the intended one.
	operationHeight = 34.0
	componentHeight = 6.5
)

// traveller is the sheet that goes through the shop with a work order.
type traveller struct {
	id         uuid.UUID
	header     db.GetTravellerHeaderRow
	operations []db.ListOperationsRow
	components []db.ListComponentsRow
}

func loadTraveller(ctx context.Context, tx *database.Tx, id uuid.UUID) (traveller, error) {
	queries, companyID := db.New(tx), tx.Actor.CompanyID
	header, err := queries.GetTravellerHeader(ctx, db.GetTravellerHeaderParams{ID: id, CompanyID: companyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return traveller{}, database.MapNoRows(err, commonapi.RecordTypeWorkOrder, id)
	}
	operations, err := queries.ListOperations(ctx, db.ListOperationsParams{WoID: id, CompanyID: companyID})
	if err != nil {
		return traveller{}, fmt.Errorf("list the operations of %s: %w", header.Number, err)
	}
	components, err := queries.ListComponents(ctx, db.ListComponentsParams{WoID: id, CompanyID: companyID})
	return traveller{id, header, operations, components}, err
}

// travellerPage draws a traveller from top to bottom.
type travellerPage struct {
	traveller
	canvas pdf.Canvas
	y      float64
}

func drawTraveller(content traveller) pdf.Canvas {
	page := &travellerPage{traveller: content, canvas: pdf.NewCanvas(a4Width, a4Height)}
	page.canvas.SetDrawColor(cutLineGrey, cutLineGrey, cutLineGrey)
	page.drawHeader()
	page.drawSectionTitle("Operations")
	for _, operation := range content.operations {
		page.drawOperation(operation)
	}
	page.drawSectionTitle("Materials")
	for _, component := range content.components {
		page.drawComponent(component)
	}
	return page.canvas
}

func (p *travellerPage) drawHeader() {
	p.canvas.AddPage()
	code := labelCode{scanType: scanningapi.ScanTypeWorkOrder, id: p.id}
	drawQRCode(p.canvas, code.String(), a4Width-pageMargin-orderCodeSize, pageMargin, orderCodeSize)
	box := textBox{x: pageMargin, y: pageMargin, width: contentWidth - orderCodeSize - 8, fontSize: 22, isBold: true, maxLineCount: 1}
	box.y = drawText(p.canvas, box, p.header.Number) + 1
	box.fontSize, box.maxLineCount = 13, 2
	box.y = drawText(p.canvas, box, fmt.Sprintf("%s %s × %s", p.header.Qty, p.header.Unit, p.header.Name)) + 1
	box.fontSize, box.isBold = 10, false
	drawText(p.canvas, box, fmt.Sprintf("%s · Start %s · Due %s", p.header.Sku, p.header.StartDate, p.header.DueDate))
	p.y = pageMargin + orderCodeSize
}

func (p *travellerPage) drawSectionTitle(title string) {
	p.y += 6
	p.reserveHeight(operationHeight + 8)
	p.y = drawText(p.canvas, textBox{x: pageMargin, y: p.y, width: contentWidth, fontSize: 12, isBold: true, maxLineCount: 1}, title) + 2
}

func (p *travellerPage) drawOperation(operation db.ListOperationsRow) {
	p.startRow(operationHeight)
	seq, top := strconv.Itoa(int(operation.Seq)), p.y+(operationHeight-operationCodeSize)/2
	drawQRCode(p.canvas, labelCode{scanningapi.ScanTypeOperation, p.id, seq}.String(), pageMargin, top, operationCodeSize)
	box := textBox{x: pageMargin + operationCodeSize + 6, y: top, width: 76, fontSize: 13, isBold: true, maxLineCount: 2}
	box.y = drawText(p.canvas, box, strings.TrimSuffix(seq+" · "+operation.Name, " · ")) + 1
	box.fontSize, box.isBold, box.maxLineCount = 10, false, 3
	drawText(p.canvas, box, operation.WorkCentreName+"\n"+p.header.Number+"/"+seq)

	const fieldWidth, fieldHeight, fieldGap = 22.0, 16.0, 2.0
	for index, caption := range []string{"Good", "Scrap", "Initials"} {
		x := a4Width - pageMargin - float64(3-index)*(fieldWidth+fieldGap) + fieldGap
		drawText(p.canvas, textBox{x: x, y: top, width: fieldWidth, fontSize: 8, maxLineCount: 1}, caption)
		p.canvas.Rect(x, top+4.5, fieldWidth, fieldHeight, "D")
	}
	p.y += operationHeight
}

func (p *travellerPage) drawComponent(component db.ListComponentsRow) {
	p.startRow(componentHeight)
	box := textBox{x: pageMargin, y: p.y + 1.2, width: 38, fontSize: 10, maxLineCount: 1}
	drawText(p.canvas, box, component.Sku)
	box.x, box.width = pageMargin+40, 100
	drawText(p.canvas, box, component.Name)
	p.canvas.DrawLine(component.RequiredQty.String()+" "+component.Unit, pageMargin, p.y, contentWidth, componentHeight, pdf.AlignRight)
	p.y += componentHeight
}

func (p *travellerPage) startRow(height float64) {
	p.reserveHeight(height)
	p.canvas.Line(pageMargin, p.y, a4Width-pageMargin, p.y)
}

// reserveHeight starts a new page, headed by the order number, unless height fits on this one.
func (p *travellerPage) reserveHeight(height float64) {
	if p.y+height <= a4Height-pageMargin {
		return
	}
	p.canvas.AddPage()
	p.y = drawText(p.canvas, textBox{x: pageMargin, y: pageMargin, width: contentWidth, fontSize: 10, maxLineCount: 1}, p.header.Number) + 3
}
