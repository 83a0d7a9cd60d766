package sales

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/partners"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

// storedContent is the customer and lines of the document being replaced, and zero for a new document.
// What it references stays valid even if it has been archived since.
type storedContent struct {
	customerID    uuid.UUID
	itemIDsByLine map[uuid.UUID]uuid.UUID
}

// resolvedLine is a valid document line with its id and defaults.
type resolvedLine struct {
	PricedLine
	id     uuid.UUID
	itemID uuid.UUID
	// promisedDate is nil on a line that follows its order's date.
	promisedDate *calendar.Date
}

// resolveLines validates the customer and the lines, and returns the lines with their net total.
func resolveLines(
	ctx context.Context, tx *database.Tx, customerID uuid.UUID, inputs []salesapi.SalesOrderLineInput, stored storedContent,
) ([]resolvedLine, decimal.Decimal, error) {
	defaultTaxRate, err := loadDefaultTaxRate(ctx, tx, customerID, stored.customerID)
	if err != nil {
		return nil, decimal.Zero, err
	}
	itemIDs := make([]uuid.UUID, len(inputs))
	for index, input := range inputs {
		itemIDs[index] = input.ItemID
	}
	items, err := catalog.LoadItems(ctx, tx, itemIDs, "lines.%d.item_id")
	if err != nil {
		return nil, decimal.Zero, err
	}

	lines := make([]resolvedLine, len(inputs))
	isUsedID := make(map[uuid.UUID]bool, len(lines))
	total := decimal.Zero
	for index, input := range inputs {
		id := optional.GetOr(input.ID, uuid.Must(uuid.NewV7()))
		storedItemID, isStored := stored.itemIDsByLine[id]
		if input.ID != nil && (!isStored || isUsedID[id]) {
			return nil, decimal.Zero, apperror.Invalid(apperror.FormatLineField(index, "id"), "invalid", "id %s is repeated or is not a line of this document", id)
		}
		isUsedID[id] = true
		item := items[index]
		if item.Archived && item.ID != storedItemID {
			return nil, decimal.Zero, apperror.Invalid(apperror.FormatLineField(index, "item_id"), "archived", "item %s is archived", item.Sku)
		}
		if err := item.CheckQty(apperror.FormatLineField(index, "qty"), input.Qty); err != nil {
			return nil, decimal.Zero, err
		}
		lines[index] = resolvedLine{id: id, itemID: item.ID, promisedDate: input.PromisedDate, PricedLine: PricedLine{
			Qty:         input.Qty,
			Price:       input.Price,
			DiscountPct: optional.Get(input.DiscountPct),
			TaxRatePct:  optional.GetOr(input.TaxRatePct, defaultTaxRate),
		}}
		total = total.Add(tx.Actor.Currency.ComputeLineNet(input.Qty, input.Price, lines[index].DiscountPct))
	}
	return lines, total, nil
}

func loadDefaultTaxRate(ctx context.Context, tx *database.Tx, customerID, storedCustomerID uuid.UUID) (decimal.Decimal, error) {
	var customer partnersapi.Partner
	var err error
	if customerID == storedCustomerID {
		customer, err = partners.LoadPartner(ctx, tx, customerID, "customer_id")
	} else {
		customer, err = partners.LoadActivePartner(ctx, tx, customerID, partnersapi.PartnerKindCustomer)
	}
	if err != nil {
		return decimal.Zero, err
	}
	if customer.TaxRatePct != nil {
		return *customer.TaxRatePct, nil
	}
	return db.New(tx).GetCompanyTaxRate(ctx, db.GetCompanyTaxRateParams{CompanyID: tx.Actor.CompanyID})
}

func checkSiteUnchanged(requested, stored uuid.UUID) error {
	if requested != stored {
		return apperror.Invalid("site_id", "immutable", "site_id is %s, but the document belongs to site %s", requested, stored)
	}
	return nil
}
