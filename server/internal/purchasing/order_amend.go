package purchasing

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/partners"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/purchasing/internal/db"
	"taktline/server/internal/purchasing/purchasingapi"
)

func updateOrder(ctx context.Context, tx *database.Tx, id uuid.UUID, input purchasingapi.PurchaseOrderInput) (purchasingapi.PurchaseOrder, error) {
	order, err := lockOrder(ctx, tx, id, "edit", statusDraft, statusSent, statusPartial, statusReceived)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	if err := apperror.CheckVersion(input.Version, order.Version); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	if err := checkSiteAndSupplier(ctx, tx, order, input); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	storedLines, err := listStoredLines(ctx, tx, order)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	lines, err := resolveLines(ctx, tx, input, storedLines)
	if err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	if err := db.New(tx).UpdateOrder(ctx, db.UpdateOrderParams{
		ID:           id,
		CompanyID:    order.CompanyID,
		SupplierID:   input.SupplierID,
		ExpectedDate: input.ExpectedDate,
		Notes:        optional.TrimText(input.Notes),
		Total:        computeTotal(tx.Actor.Currency, lines),
	}); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	if err := replaceLines(ctx, tx, order, lines); err != nil {
		return purchasingapi.PurchaseOrder{}, err
	}
	return getOrder(ctx, tx, id)
}

// checkSiteAndSupplier keeps the site, which decides who sees the order's history. Only a draft can change its supplier.
func checkSiteAndSupplier(ctx context.Context, tx *database.Tx, order db.PurchaseOrder, input purchasingapi.PurchaseOrderInput) error {
	switch {
	case input.SiteID != order.SiteID:
		return apperror.Invalid("site_id", "immutable", "site_id is %s, but %s belongs to site %s", input.SiteID, order.Number, order.SiteID)
	case input.SupplierID == order.SupplierID:
		return nil
	case order.Status != statusDraft:
		return apperror.InvalidStatus("change the supplier of", order.Number, order.Status).WithField("supplier_id")
	}
	_, err := partners.LoadActivePartner(ctx, tx, input.SupplierID, partnersapi.PartnerKindSupplier)
	return err
}

func replaceLines(ctx context.Context, tx *database.Tx, order db.PurchaseOrder, lines []orderLine) error {
	queries, rows := db.New(tx), db.UpsertOrderLinesParams{CompanyID: order.CompanyID}
	appendLineRows(&rows, order.ID, lines)
	err := queries.DeleteOtherOrderLines(ctx, db.DeleteOtherOrderLinesParams{OrderID: order.ID, CompanyID: order.CompanyID, KeptIds: rows.Ids})
	if err != nil {
		return err
	}
	if err := queries.UpsertOrderLines(ctx, rows); err != nil {
		return err
	}
	if order.Status != statusDraft {
		if err := queries.SetFirstExpectedDates(ctx, db.SetFirstExpectedDatesParams{OrderID: order.ID, CompanyID: order.CompanyID}); err != nil {
			return err
		}
	}
	return refreshOrderStatus(ctx, tx, order)
}
