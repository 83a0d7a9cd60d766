package quality

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/quality/internal/db"
)

// InspectionRequest is stock to quarantine until it is inspected. Its JSON names are columns of inspections.
type InspectionRequest struct {
	SiteID  uuid.UUID            `json:"site_id"`
	ItemID  uuid.UUID            `json:"item_id"`
	Lot     string               `json:"lot"`
	Qty     decimal.Decimal      `json:"qty"`
	RefType commonapi.RecordType `json:"ref_type"`
	RefID   uuid.UUID            `json:"ref_id"`
	// RefLineID is the receipt line or operation log that brought the stock in.
	RefLineID uuid.UUID `json:"ref_line_id,omitzero"`
	// LocationID is where to hold the stock by preference. It may be uuid.Nil.
	LocationID uuid.UUID `json:"-"`
}

// RequestInspections creates one pending inspection per request and quarantines its quantity.
// Call it after the stock has been posted in.
func RequestInspections(ctx context.Context, tx *database.Tx, requests []InspectionRequest) error {
	_, err := startInspections(ctx, tx, requests)
	return err
}

// CancelInspections releases what the inspections of receipt lines or operation logs hold, so that their moves
// can be reversed. It cancels the pending inspections; the non-conformance of a failed one stays open.
func CancelInspections(ctx context.Context, tx *database.Tx, refLineIDs []uuid.UUID) error {
	if err := cancelPendingInspections(ctx, tx, refLineIDs); err != nil {
		return err
	}
	findings, err := db.New(tx).ListOpenNonConformancesOfLines(ctx, db.ListOpenNonConformancesOfLinesParams{
		CompanyID: tx.Actor.CompanyID, RefLineIds: refLineIDs,
	})
	if err != nil {
		return err
	}
	for _, finding := range findings {
		if err := inventory.ReleaseHolds(ctx, tx, finding.ID); err != nil {
			return err
		}
		tx.Publish(commonapi.RecordTypeNonConformance, event.Updated, finding.ID, finding.SiteID)
	}
	return nil
}

// cancelPendingInspections matches ids against both the inspections' ids and their ref_line_ids.
func cancelPendingInspections(ctx context.Context, tx *database.Tx, ids []uuid.UUID) error {
	cancelled, err := db.New(tx).CancelPendingInspections(ctx, db.CancelPendingInspectionsParams{CompanyID: tx.Actor.CompanyID, Ids: ids})
	if err != nil {
		return err
	}
	for _, inspection := range cancelled {
		if err := inventory.ReleaseHolds(ctx, tx, inspection.ID); err != nil {
			return err
		}
		tx.Publish(commonapi.RecordTypeInspection, verbCancelled, inspection.ID, inspection.SiteID)
	}
	return nil
}

func startInspections(ctx context.Context, tx *database.Tx, requests []InspectionRequest) ([]uuid.UUID, error) {
	if len(requests) == 0 {
		return nil, nil
	}
	ids, err := insertInspections(ctx, tx, requests)
	if err != nil {
		return nil, err
	}
	holdsBySite := map[uuid.UUID][]inventory.HoldLine{}
	for index, request := range requests {
		holdsBySite[request.SiteID] = append(holdsBySite[request.SiteID], inventory.HoldLine{
			ItemID: request.ItemID, LocationID: request.LocationID, Lot: request.Lot, Qty: request.Qty,
			Ref: inventory.HoldRef{Type: commonapi.RecordTypeInspection, ID: ids[index]},
		})
	}
	for siteID, holds := range holdsBySite {
		if err := inventory.HoldStock(ctx, tx, siteID, holds); err != nil {
			return nil, err
		}
	}
	return ids, nil
}

// insertInspections copies each item's template, and holds no stock.
func insertInspections(ctx context.Context, tx *database.Tx, requests []InspectionRequest) ([]uuid.UUID, error) {
	type inspectionRow struct {
		InspectionRequest
		ID uuid.UUID `json:"id"`
	}
	ids := make([]uuid.UUID, len(requests))
	rows := make([]inspectionRow, len(requests))
	for index, request := range requests {
		ids[index] = uuid.Must(uuid.NewV7())
		rows[index] = inspectionRow{request, ids[index]}
		tx.Publish(commonapi.RecordTypeInspection, event.Created, ids[index], request.SiteID)
	}
	encoded, err := json.Marshal(rows)
	if err != nil {
		return nil, fmt.Errorf("encode %d inspection requests: %w", len(rows), err)
	}
	return ids, db.New(tx).InsertInspections(ctx, db.InsertInspectionsParams{CompanyID: tx.Actor.CompanyID, Requests: encoded})
}

// resolveHoldQty returns requestedQty, or else all stock of the lot at the site. It refuses more than that stock.
func resolveHoldQty(ctx context.Context, tx *database.Tx, siteID uuid.UUID, lot inventory.LotKey, requestedQty *decimal.Decimal) (decimal.Decimal, error) {
	if _, err := tx.Actor.GetSite(siteID); err != nil {
		return decimal.Zero, err
	}
	item, err := catalog.LoadItem(ctx, tx, lot.ItemID)
	if err != nil {
		return decimal.Zero, err
	}
	if err := item.CheckQty("qty", optional.Get(requestedQty)); err != nil {
		return decimal.Zero, err
	}
	onHandQty, err := db.New(tx).SumLotStock(ctx, db.SumLotStockParams{
		CompanyID: tx.Actor.CompanyID, SiteID: siteID, ItemID: lot.ItemID, Lot: lot.Lot,
	})
	if err != nil {
		return decimal.Zero, err
	}
	qty := optional.GetOr(requestedQty, onHandQty)
	if onHandQty.IsZero() || qty.GreaterThan(onHandQty) {
		return decimal.Zero, apperror.Conflict("exceeds_lot_stock", "lot %s has %s on hand, and qty is %s", lot.Lot, onHandQty, qty).
			WithValue("lot", lot.Lot).WithValue("on_hand_qty", onHandQty).WithValue("unit", item.Unit)
	}
	return qty, nil
}
