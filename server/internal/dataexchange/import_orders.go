package dataexchange

import (
	"context"
	"fmt"
	"maps"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/dataexchange/internal/db"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/sales"
)

var errArchived = newRowError("archived", "the record is archived")

// orderKey identifies an order by its customer and its lower-case reference or number.
type orderKey struct {
	customerID uuid.UUID
	reference  string
}

// importSalesOrders creates confirmed orders. It never amends one: an existing order must equal its rows.
func importSalesOrders(ctx context.Context, tx *database.Tx, job *importJob) error {
	items, err := resolveItems(ctx, tx, job, "sku")
	if err != nil {
		return err
	}
	customers, err := resolvePartners(ctx, tx, job, "customer", partnersapi.PartnerKindCustomer)
	if err != nil {
		return err
	}
	storedLines, err := loadStoredOrders(ctx, tx, job)
	if err != nil {
		return err
	}
	// Until every row is valid, an order's rows may be incomplete and cannot be compared with the stored order.
	canCompare := !job.hasErrors()
	var orders []sales.ImportedOrder
	for _, group := range job.groupRecords("order_ref", "customer") {
		first, customer := group[0], customers[group[0].getKey("customer")]
		order := sales.ImportedOrder{CustomerID: customer.ID, CustomerReference: first.getText("order_ref"), TaxRatePct: customer.TaxRatePct}
		for _, parsed := range group {
			order.Lines = append(order.Lines, job.buildOrderLine(parsed, items[parsed.getKey("sku")], job.site.GetDate(tx.Now)))
		}
		stored, exists := storedLines[orderKey{customer.ID, first.getKey("order_ref")}]
		job.countRows(len(group), !exists, false)
		if !exists {
			job.checkNewOrder(group, customer, items)
			orders = append(orders, order)
		} else if canCompare && !hasSameLines(order.Lines, stored, first.hasValue("promised_date")) {
			job.addError(first.row, "order_ref",
				newRowError("order_differs", "order %s exists with other lines", stored[0].Number).WithValue("number", stored[0].Number))
		}
	}
	if job.hasErrors() || len(orders) == 0 {
		return nil
	}
	return sales.CreateConfirmedOrders(ctx, tx, job.site.ID, orders)
}

func loadStoredOrders(ctx context.Context, tx *database.Tx, job *importJob) (map[orderKey][]db.ListReferencedOrderLinesRow, error) {
	rows, err := db.New(tx).ListReferencedOrderLines(ctx, db.ListReferencedOrderLinesParams{
		CompanyID: tx.Actor.CompanyID, SiteID: job.site.ID, OrderRefs: job.listTexts("order_ref"),
	})
	lines := map[orderKey][]db.ListReferencedOrderLinesRow{}
	for _, row := range rows {
		byNumber := orderKey{row.CustomerID, strings.ToLower(row.Number)}
		lines[byNumber] = append(lines[byNumber], row)
		if byReference := (orderKey{row.CustomerID, strings.ToLower(row.CustomerReference)}); byReference != byNumber {
			lines[byReference] = append(lines[byReference], row)
		}
	}
	return lines, err
}

func (j *importJob) buildOrderLine(parsed *record, item referencedItem, today calendar.Date) sales.ImportedLine {
	line := sales.ImportedLine{ItemID: item.ID, Qty: parsed.getNumber("qty"), Price: item.Price, DiscountPct: parsed.getNumber("discount_pct")}
	parsed.copyNumber("price", &line.Price)
	switch {
	case parsed.hasValue("promised_date"):
		line.PromisedDate = parsed.getValue("promised_date").date
	case parsed.hasValue("promised_in_days"):
		line.PromisedDate = today.AddDays(int(parsed.getNumber("promised_in_days").IntPart()))
	default:
		j.addError(parsed.row, "promised_date", errRequired)
	}
	j.checkIntegerQty(parsed, item)
	return line
}

func (j *importJob) checkNewOrder(group []*record, customer db.ListPartnersByNameRow, items map[string]referencedItem) {
	j.checkGroupSize(group, "order_ref", maxLineCount)
	if customer.Archived {
		j.addError(group[0].row, "customer", errArchived)
	}
	for _, parsed := range group {
		if items[parsed.getKey("sku")].Archived {
			j.addError(parsed.row, "sku", errArchived)
		}
	}
}

// hasSameLines compares the total quantity of each item, price and discount, and of each date if hasDates is true.
func hasSameLines(imported []sales.ImportedLine, stored []db.ListReferencedOrderLinesRow, hasDates bool) bool {
	addLine := func(qtys map[string]decimal.Decimal, line sales.ImportedLine) {
		key := fmt.Sprintln(line.ItemID, line.Price, line.DiscountPct)
		if hasDates {
			key += line.PromisedDate.String()
		}
		qtys[key] = qtys[key].Add(line.Qty)
	}
	importedQtys, storedQtys := map[string]decimal.Decimal{}, map[string]decimal.Decimal{}
	for _, line := range imported {
		addLine(importedQtys, line)
	}
	for _, row := range stored {
		addLine(storedQtys, sales.ImportedLine{ItemID: row.ItemID, Qty: row.Qty, Price: row.Price, DiscountPct: row.DiscountPct, PromisedDate: row.PromisedDate})
	}
	return maps.EqualFunc(importedQtys, storedQtys, decimal.Decimal.Equal)
}
