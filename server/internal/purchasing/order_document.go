package purchasing

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/partners"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/module"
	"taktline/server/internal/platform/money"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/pdf"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
)

var stampsByStatus = map[purchasingapi.PurchaseOrderStatus]string{
	purchasingapi.PurchaseOrderStatusDraft:     "Draft",
	purchasingapi.PurchaseOrderStatusCancelled: "Cancelled",
}

func renderOrder(ctx context.Context, tx *database.Tx, id uuid.UUID) (pdf.File, error) {
	order, err := getOrder(ctx, tx, id)
	if err != nil {
		return pdf.File{}, err
	}
	document, err := buildOrderDocument(ctx, tx, order)
	if err != nil {
		return pdf.File{}, err
	}
	return pdf.Render(document)
}

// mailOrder mails an order to recipient, and marks it as sent if it is a draft.
func mailOrder(ctx context.Context, tx *database.Tx, host *module.Host, id uuid.UUID, recipient string) (purchasingapi.PurchaseOrder, error) {
	stored, err := lockOrder(ctx, tx, id, "send", statusDraft, statusSent, statusPartial)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	if stored.Status == statusDraft {
		if err := markOrderSent(ctx, tx, stored); err != nil {
			return purchasingapi.PurchaseOrder{}, err
		}
	}
	order, err := getOrder(ctx, tx, id)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	document, err := buildOrderDocument(ctx, tx, order)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	return order, pdf.QueueMail(ctx, tx, host, id, recipient, document)
}

func buildOrderDocument(ctx context.Context, tx *database.Tx, order purchasingapi.PurchaseOrder) (pdf.Document, error) {
	company, err := pdf.LoadCompany(ctx, tx)
	if err != nil {
		return pdf.Document{}, err
	}
	supplier, err := partners.LoadPartner(ctx, tx, order.SupplierID, "supplier_id")
	if err != nil {
		return pdf.Document{}, err
	}
	site, err := tx.Actor.GetSite(order.SiteID)
	if err != nil {
		return pdf.Document{}, err
	}
	siteAddress, err := db.New(tx).GetSiteAddress(ctx, db.GetSiteAddressParams{ID: site.ID, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return pdf.Document{}, err
	}
	document := pdf.Document{
		Company: company,
		Title:   "Purchase order",
		Number:  order.Number,
		Stamp:   stampsByStatus[order.Status],
		Parties: []pdf.Party{
			{Label: "Supplier", Name: supplier.Name, Address: supplier.BillingAddress, TaxID: supplier.TaxID},
			{Label: "Deliver to", Name: company.Name + ", " + site.Name, Address: cmp.Or(siteAddress, company.Address)},
		},
		Facts: []pdf.Field{
			{Label: "Order date", Value: pdf.FormatDate(site.GetDate(optional.GetOr(order.SentAt, order.CreatedAt)))},
			{Label: "Deliver by", Value: pdf.FormatDate(order.ExpectedDate)},
			{Label: "Payment terms", Value: pdf.FormatTerms(supplier.TermsDays)},
			{Label: "Currency", Value: company.Currency},
		},
		Columns: []pdf.Column{{Title: "Deliver by"}, {Title: "Quantity"}, {Title: "Unit price"}, {Title: "Amount"}},
		Rows:    buildOrderRows(tx.Actor.Currency, order),
		Notes: []pdf.Field{
			{Label: "Notes", Value: order.Notes},
			{Label: "Reference", Value: "Please quote " + order.Number + " on your delivery note and invoice."},
		},
		CreatedAt: tx.Now,
	}
	if order.Total != nil {
		document.Totals = []pdf.Field{{Label: "Total before tax", Value: pdf.FormatMoney(tx.Actor.Currency, *order.Total)}}
	}
	return document, nil
}

func buildOrderRows(currency money.Currency, order purchasingapi.PurchaseOrder) []pdf.Row {
	rows := make([]pdf.Row, len(order.Lines))
	hasOwnDates := slices.ContainsFunc(order.Lines, func(line purchasingapi.PurchaseOrderLine) bool { return line.ExpectedDate != order.ExpectedDate })
	for index, line := range order.Lines {
		var date, price, amount string
		if hasOwnDates {
			date = pdf.FormatDate(line.ExpectedDate)
		}
		if line.Price != nil {
			price, amount = pdf.FormatPrice(currency, *line.Price), pdf.FormatAmount(currency, *line.NetAmount)
		}
		detail := line.Sku
		if line.Closed {
			detail += " · closed after " + pdf.FormatQty(line.QtyReceived, line.Unit) + "; do not deliver the rest"
		}
		rows[index] = pdf.Row{Name: line.ItemName, Detail: detail, Cells: []string{date, pdf.FormatQty(line.Qty, line.Unit), price, amount}}
	}
	return rows
}
