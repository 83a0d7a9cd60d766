package quality

import (
	"context"
	"encoding/json"
	"strings"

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
	"taktline/server/internal/quality/qualityapi"
)

// createInspection starts an inspection by hand.
func createInspection(ctx context.Context, tx *database.Tx, input qualityapi.InspectionInput) (qualityapi.Inspection, error) {
	lot := inventory.LotKey{ItemID: input.ItemID, Lot: strings.TrimSpace(input.Lot)}
	qty, err := resolveHoldQty(ctx, tx, input.SiteID, lot, input.Qty)
	if err != nil {
		return qualityapi.Inspection{}, err
	}
	ids, err := startInspections(ctx, tx, []InspectionRequest{{
		SiteID: input.SiteID, ItemID: lot.ItemID, Lot: lot.Lot, Qty: qty, RefType: commonapi.RecordTypeItem, RefID: lot.ItemID,
	}})
	if err != nil {
		return qualityapi.Inspection{}, err
	}
	return getInspection(ctx, tx, ids[0])
}

func saveInspectionDraft(ctx context.Context, tx *database.Tx, id uuid.UUID, input qualityapi.InspectionDraftInput) (qualityapi.Inspection, error) {
	inspection, err := lockPendingInspection(ctx, tx, id, "save")
	if err != nil {
		return qualityapi.Inspection{}, err
	}
	if err := apperror.CheckVersion(&input.Version, inspection.Version); err != nil {
		return qualityapi.Inspection{}, err
	}
	results, err := mergeResults(inspection.Results, input.Results)
	if err != nil {
		return qualityapi.Inspection{}, err
	}
	encoded, err := json.Marshal(results)
	if err != nil {
		return qualityapi.Inspection{}, err
	}
	err = db.New(tx).SaveInspectionDraft(ctx, db.SaveInspectionDraftParams{
		ID: id, CompanyID: tx.Actor.CompanyID, Results: encoded, Notes: optional.TrimText(input.Notes), InspectorID: &tx.Actor.UserID,
	})
	if err != nil {
		return qualityapi.Inspection{}, err
	}
	tx.Publish(commonapi.RecordTypeInspection, event.Updated, id, inspection.SiteID)
	return getInspection(ctx, tx, id)
}

// completeInspection releases the accepted stock, and moves the hold on the rejected stock to a new non-conformance.
func completeInspection(ctx context.Context, tx *database.Tx, id uuid.UUID, input qualityapi.InspectionCompletionInput) (qualityapi.Inspection, error) {
	inspection, err := lockPendingInspection(ctx, tx, id, "complete")
	if err != nil {
		return qualityapi.Inspection{}, err
	}
	results, err := mergeResults(inspection.Results, input.Results)
	if err != nil {
		return qualityapi.Inspection{}, err
	}
	if err := requireAllResults(results, input.Results); err != nil {
		return qualityapi.Inspection{}, err
	}
	failures := describeFailures(results)
	rejectedQty, err := resolveRejectedQty(inspection, len(failures) > 0, input.RejectedQty)
	if err != nil {
		return qualityapi.Inspection{}, err
	}
	encoded, err := json.Marshal(results)
	if err != nil {
		return qualityapi.Inspection{}, err
	}

	status := qualityapi.InspectionStatusPassed
	if len(failures) == 0 {
		err = inventory.ReleaseHolds(ctx, tx, id)
	} else {
		status = qualityapi.InspectionStatusFailed
		err = rejectStock(ctx, tx, inspection, rejectedQty, strings.Join(failures, "\n"))
	}
	if err != nil {
		return qualityapi.Inspection{}, err
	}
	err = db.New(tx).FinishInspection(ctx, db.FinishInspectionParams{
		ID: id, CompanyID: tx.Actor.CompanyID, Status: string(status), Results: encoded, RejectedQty: rejectedQty,
		Notes: strings.TrimSpace(optional.GetOr(input.Notes, inspection.Notes)), InspectorID: optional.OmitZero(tx.Actor.UserID),
	})
	if err != nil {
		return qualityapi.Inspection{}, err
	}
	tx.Publish(commonapi.RecordTypeInspection, string(status), id, inspection.SiteID)
	return getInspection(ctx, tx, id)
}

func resolveRejectedQty(inspection qualityapi.Inspection, hasFailed bool, requestedQty *decimal.Decimal) (decimal.Decimal, error) {
	if !hasFailed {
		if optional.Get(requestedQty).IsPositive() {
			return decimal.Zero, apperror.Invalid("rejected_qty", "invalid", "rejected_qty is %s, but every check passed", requestedQty)
		}
		return decimal.Zero, nil
	}
	qty := optional.GetOr(requestedQty, inspection.Qty)
	if qty.IsZero() || qty.GreaterThan(inspection.Qty) {
		return decimal.Zero, apperror.Invalid("rejected_qty", "out_of_range", "rejected_qty must be above 0 and at most %s", inspection.Qty)
	}
	return qty, catalog.CheckIntegerQty("rejected_qty", optional.Get(requestedQty), inspection.HasIntegerQty, inspection.Sku)
}

func rejectStock(ctx context.Context, tx *database.Tx, inspection qualityapi.Inspection, qty decimal.Decimal, description string) error {
	finding, err := insertNonConformance(ctx, tx, db.InsertNonConformanceParams{
		SiteID: inspection.SiteID, InspectionID: &inspection.ID, ItemID: &inspection.ItemID, Lot: inspection.Lot,
		Qty: qty, Description: description,
	})
	if err != nil {
		return err
	}
	// A full rejection has no limit, because the inspection of a reworked recall also holds stock that arrived later.
	var maxQty *decimal.Decimal
	if qty.LessThan(inspection.Qty) {
		maxQty = &qty
	}
	return inventory.ReassignHolds(ctx, tx, inspection.ID, buildHoldRef(finding.ID), maxQty)
}

func cancelInspection(ctx context.Context, tx *database.Tx, id uuid.UUID) (qualityapi.Inspection, error) {
	inspection, err := lockPendingInspection(ctx, tx, id, "cancel")
	if err != nil {
		return qualityapi.Inspection{}, err
	}
	if inspection.RefType != commonapi.RecordTypeItem {
		return qualityapi.Inspection{}, apperror.Conflict("inspection_required", "inspection %s was requested by a %s", id, inspection.RefType)
	}
	if err := cancelPendingInspections(ctx, tx, []uuid.UUID{id}); err != nil {
		return qualityapi.Inspection{}, err
	}
	return getInspection(ctx, tx, id)
}

func lockPendingInspection(ctx context.Context, tx *database.Tx, id uuid.UUID, command string) (qualityapi.Inspection, error) {
	locked, err := db.New(tx).LockInspection(ctx, db.LockInspectionParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	if err != nil {
		return qualityapi.Inspection{}, database.MapNoRows(err, commonapi.RecordTypeInspection, id)
	}
	if locked.Status != string(qualityapi.InspectionStatusPending) {
		return qualityapi.Inspection{}, apperror.InvalidStatus(command, locked.Lot, locked.Status)
	}
	return getInspection(ctx, tx, id)
}
