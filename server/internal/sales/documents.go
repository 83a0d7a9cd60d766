package sales

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/partners"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/money"
	"taktline/server/internal/platform/pdf"
	"taktline/server/internal/sales/salesapi"
)

// documentBuilder returns the printable content of the record with id.
type documentBuilder func(ctx context.Context, tx *database.Tx, id uuid.UUID) (pdf.Document, error)

var pricedColumns = []pdf.Column{{Title: "Quantity"}, {Title: "Unit price"}, {Title: "Discount"}, {Title: "Tax"}, {Title: "Amount"}}

func renderDocument(ctx context.Context, tx *database.Tx, id uuid.UUID, build documentBuilder) (pdf.File, error) {
	document, err := build(ctx, tx, id)
	if err != nil {
		return pdf.File{}, err
	}
	return pdf.Render(document)
}

func buildQuoteDocument(ctx context.Context, tx *database.Tx, id uuid.UUID) (pdf.Document, error) {
	quote, err := getQuote(ctx, tx, id)
	if err != nil {
		return pdf.Document{}, err
	}
	document, customer, err := startDocument(ctx, tx, quote.CustomerID)
	document.Title, document.Number = "Quote", quote.Number
	document.Parties = listParties(customer, customer.ShippingAddress)
	document.Facts = []pdf.Field{
		{Label: "Date", Value: pdf.FormatDate(quote.IssueDate)},
		{Label: "Valid until", Value: pdf.FormatDate(quote.ValidUntil)},
		{Label: "Your reference", Value: quote.CustomerReference},
		{Label: "Payment terms", Value: pdf.FormatTerms(customer.TermsDays)},
	}
	document.Columns = pricedColumns
	for _, line := range quote.Lines {
		cells := formatPricedCells(tx.Actor.Currency, getQuoteLinePricing(line), line.Unit)
		document.Rows = append(document.Rows, pdf.Row{Name: line.ItemName, Detail: line.Sku, Cells: cells})
	}
	document.Totals = ListTotalFields(tx.Actor.Currency, quote.Total, quote.Taxes, quote.GrossTotal)
	document.Notes = []pdf.Field{{Label: "Notes", Value: quote.Notes}}
	return document, err
}

var orderStamps = map[salesapi.SalesOrderStatus]string{
	salesapi.SalesOrderStatusDraft:     "Draft",
	salesapi.SalesOrderStatusCancelled: "Cancelled",
}

func buildOrderDocument(ctx context.Context, tx *database.Tx, id uuid.UUID) (pdf.Document, error) {
	order, err := getOrder(ctx, tx, id)
	if err != nil {
		return pdf.Document{}, err
	}
	document, customer, err := startDocument(ctx, tx, order.CustomerID)
	document.Title, document.Number, document.Stamp = "Order confirmation", order.Number, orderStamps[order.Status]
	document.Parties = listParties(customer, order.ShippingAddress)
	document.Facts = []pdf.Field{
		{Label: "Order date", Value: pdf.FormatDate(order.IssueDate)},
		{Label: "Delivery date", Value: pdf.FormatDate(order.PromisedDate)},
		{Label: "Your order", Value: order.CustomerReference},
		{Label: "Payment terms", Value: pdf.FormatTerms(customer.TermsDays)},
	}
	document.Columns = pricedColumns
	for _, line := range order.Lines {
		detail := line.Sku
		if line.PromisedDate != order.PromisedDate {
			detail += " · Delivery " + pdf.FormatDate(line.PromisedDate)
		}
		if line.Closed && order.Status != salesapi.SalesOrderStatusCancelled {
			detail += " · Closed with " + pdf.FormatQty(line.QtyShipped, line.Unit) + " delivered"
		}
		cells := formatPricedCells(tx.Actor.Currency, getOrderLinePricing(line), line.Unit)
		document.Rows = append(document.Rows, pdf.Row{Name: line.ItemName, Detail: detail, Cells: cells})
	}
	document.Totals = ListTotalFields(tx.Actor.Currency, order.Total, order.Taxes, order.GrossTotal)
	document.Notes = []pdf.Field{{Label: "Notes", Value: order.Notes}}
	return document, err
}

// buildShipmentDocument returns a delivery note, which travels with the goods and so has no prices.
func buildShipmentDocument(ctx context.Context, tx *database.Tx, id uuid.UUID) (pdf.Document, error) {
	shipment, err := getShipment(ctx, tx, id)
	if err != nil {
		return pdf.Document{}, err
	}
	site, err := tx.Actor.GetSite(shipment.SiteID)
	if err != nil {
		return pdf.Document{}, err
	}
	document, customer, err := startDocument(ctx, tx, shipment.CustomerID)
	document.Title, document.Number = "Delivery note", shipment.Number
	if shipment.ReversedAt != nil {
		document.Stamp = "Reversed"
	}
	document.Parties = listParties(customer, shipment.ShippingAddress)
	document.Facts = []pdf.Field{
		{Label: "Dispatched", Value: pdf.FormatDate(site.GetDate(shipment.At))},
		{Label: "Our order", Value: shipment.SalesOrderNumber},
		{Label: "Your order", Value: shipment.CustomerReference},
		{Label: "Carrier", Value: shipment.Carrier},
	}
	document.Columns = []pdf.Column{{Title: "Lot", IsText: true}, {Title: "Quantity"}}
	for _, line := range shipment.Lines {
		cells := []string{formatLots(line), pdf.FormatQty(line.Qty, line.Unit)}
		document.Rows = append(document.Rows, pdf.Row{Name: line.ItemName, Detail: line.Sku, Cells: cells})
	}
	document.Notes = []pdf.Field{
		{Label: "Tracking reference", Value: shipment.TrackingReference},
		{Label: "Received in good condition", Value: "\nName and signature ______________________________     Date ______________"},
	}
	return document, err
}

func startDocument(ctx context.Context, tx *database.Tx, customerID uuid.UUID) (pdf.Document, partnersapi.Partner, error) {
	company, err := pdf.LoadCompany(ctx, tx)
	if err != nil {
		return pdf.Document{}, partnersapi.Partner{}, err
	}
	customer, err := partners.LoadPartner(ctx, tx, customerID, "customer_id")
	return pdf.Document{Company: company, CreatedAt: tx.Now}, customer, err
}

func listParties(customer partnersapi.Partner, shippingAddress string) []pdf.Party {
	parties := []pdf.Party{{Label: "Customer", Name: customer.Name, Address: customer.BillingAddress, TaxID: customer.TaxID}}
	if shippingAddress != "" && shippingAddress != customer.BillingAddress {
		parties = append(parties, pdf.Party{Label: "Deliver to", Name: customer.Name, Address: shippingAddress})
	}
	return parties
}

// formatPricedCells returns the cells of pricedColumns.
func formatPricedCells(currency money.Currency, line PricedLine, unit string) []string {
	return []string{
		pdf.FormatQty(line.Qty, unit),
		pdf.FormatPrice(currency, line.Price),
		pdf.FormatPercent(line.DiscountPct),
		pdf.FormatPercent(line.TaxRatePct),
		pdf.FormatAmount(currency, currency.ComputeLineNet(line.Qty, line.Price, line.DiscountPct)),
	}
}

// ListTotalFields returns the totals block of a priced customer document.
func ListTotalFields(currency money.Currency, net decimal.Decimal, taxes []salesapi.TaxAmount, gross decimal.Decimal) []pdf.Field {
	total := pdf.Field{Label: "Total", Value: pdf.FormatMoney(currency, gross)}
	if net.Equal(gross) {
		return []pdf.Field{total}
	}
	fields := []pdf.Field{{Label: "Subtotal", Value: pdf.FormatAmount(currency, net)}}
	for _, amount := range taxes {
		if amount.RatePct.IsPositive() {
			label := fmt.Sprintf("Tax %s on %s", pdf.FormatPercent(amount.RatePct), pdf.FormatAmount(currency, amount.Net))
			fields = append(fields, pdf.Field{Label: label, Value: pdf.FormatAmount(currency, amount.Tax)})
		}
	}
	return append(fields, total)
}

// formatLots names a single lot, and adds the quantities if there are several.
func formatLots(line salesapi.ShipmentLine) string {
	if len(line.Lots) == 1 {
		return line.Lots[0].Lot
	}
	descriptions := make([]string, len(line.Lots))
	for index, lot := range line.Lots {
		descriptions[index] = fmt.Sprintf("%s (%s)", lot.Lot, pdf.FormatQty(lot.Qty, line.Unit))
	}
	return strings.Join(descriptions, "\n")
}
