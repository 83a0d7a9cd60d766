package planning

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/catalog"
	"taktline/server/internal/partners"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

type lockedSuggestion = db.ListSuggestionsByIDRow

// lockSuggestions locks the sites of ids and returns the suggestions by need_by. An unknown id is a 404.
func lockSuggestions(ctx context.Context, tx *database.Tx, ids []uuid.UUID) ([]lockedSuggestion, error) {
	queries := db.New(tx)
	filter := db.ListSuggestionsByIDParams{CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), Ids: ids}
	siteIDs, err := queries.ListSuggestionSiteIDs(ctx, db.ListSuggestionSiteIDsParams(filter))
	if err != nil {
		return nil, err
	}
	for _, siteID := range siteIDs {
		if err := lockSite(ctx, tx, siteID); err != nil {
			return nil, err
		}
	}
	rows, err := queries.ListSuggestionsByID(ctx, filter)
	if err != nil {
		return nil, err
	}
	isFound := make(map[uuid.UUID]bool, len(rows))
	for _, row := range rows {
		isFound[row.MrpSuggestion.ID] = true
		tx.Publish(commonapi.RecordTypeMrpRun, event.Updated, row.MrpSuggestion.RunID, row.MrpSuggestion.SiteID)
	}
	for _, id := range ids {
		if !isFound[id] {
			return nil, apperror.NotFound(suggestionRecordType, id)
		}
	}
	return rows, nil
}

// checkState refuses a suggestion unless it is open or is in targetState already, which makes the command idempotent.
func checkState(row lockedSuggestion, command string, targetState planningapi.MrpSuggestionState) error {
	switch state := getState(row.MrpSuggestion, row.IsCurrent); state {
	case planningapi.MrpSuggestionStateOpen, targetState:
		return nil
	case planningapi.MrpSuggestionStateSuperseded:
		return newSupersededError(row.MrpSuggestion.RunID)
	default:
		return apperror.InvalidStatus(command, row.Sku, state)
	}
}

func newSupersededError(runID uuid.UUID) error {
	return apperror.Conflict("run_superseded", "a newer run has superseded run %s", runID)
}

// loadSupplierName refuses an id of no active supplier, and returns "" for nil.
func loadSupplierName(ctx context.Context, tx *database.Tx, supplierID *uuid.UUID) (string, error) {
	if supplierID == nil {
		return "", nil
	}
	supplier, err := partners.LoadActivePartner(ctx, tx, *supplierID, partnersapi.PartnerKindSupplier)
	return supplier.Name, err
}

func listRunIDs(rows []lockedSuggestion) []uuid.UUID {
	var runIDs []uuid.UUID
	for _, row := range rows {
		if !slices.Contains(runIDs, row.MrpSuggestion.RunID) {
			runIDs = append(runIDs, row.MrpSuggestion.RunID)
		}
	}
	return runIDs
}

func dismissSuggestions(ctx context.Context, tx *database.Tx, ids []uuid.UUID) (planningapi.MrpDismissal, error) {
	rows, err := lockSuggestions(ctx, tx, ids)
	if err != nil {
		return planningapi.MrpDismissal{}, err
	}
	for _, row := range rows {
		if err := checkState(row, "dismiss", planningapi.MrpSuggestionStateDismissed); err != nil {
			return planningapi.MrpDismissal{}, err
		}
	}
	rowCount, err := db.New(tx).DismissSuggestions(ctx, db.DismissSuggestionsParams{CompanyID: tx.Actor.CompanyID, Ids: ids})
	if err != nil {
		return planningapi.MrpDismissal{}, err
	}
	return planningapi.MrpDismissal{DismissedCount: int(rowCount)}, refreshRunTotals(ctx, tx, listRunIDs(rows)...)
}

func updateSuggestion(ctx context.Context, tx *database.Tx, id uuid.UUID, input planningapi.MrpSuggestionInput) (planningapi.MrpExplanation, error) {
	rows, err := lockSuggestions(ctx, tx, []uuid.UUID{id})
	if err != nil {
		return planningapi.MrpExplanation{}, err
	}
	if err := checkEdit(ctx, tx, rows[0], input); err != nil {
		return planningapi.MrpExplanation{}, err
	}
	queries, stored := db.New(tx), rows[0].MrpSuggestion
	update := db.UpdateSuggestionParams{ID: id, CompanyID: tx.Actor.CompanyID, Qty: input.Qty, GroupKey: stored.GroupKey}
	if isBuy(stored) {
		sources, err := queries.ListItemSourcing(ctx, db.ListItemSourcingParams{
			CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ItemIds: []uuid.UUID{stored.ItemID}, SupplierID: input.SupplierID,
		})
		if err != nil {
			return planningapi.MrpExplanation{}, err
		}
		update.SupplierID, update.UnitCost = sources[0].SupplierID, sources[0].UnitCost
		update.GroupKey = buildBuyGroupKey(optional.Get(sources[0].SupplierName))
	}
	if err := queries.UpdateSuggestion(ctx, update); err != nil {
		return planningapi.MrpExplanation{}, err
	}
	if err := refreshRunTotals(ctx, tx, stored.RunID); err != nil {
		return planningapi.MrpExplanation{}, err
	}
	return explainSuggestion(ctx, tx, id)
}

func checkEdit(ctx context.Context, tx *database.Tx, row lockedSuggestion, input planningapi.MrpSuggestionInput) error {
	if err := checkState(row, "edit", planningapi.MrpSuggestionStateOpen); err != nil {
		return err
	}
	if err := apperror.CheckVersion(input.Version, row.MrpSuggestion.Version); err != nil {
		return err
	}
	if err := catalog.CheckIntegerQty("qty", input.Qty, row.HasIntegerQty, row.Sku); err != nil {
		return err
	}
	if input.SupplierID != nil && !isBuy(row.MrpSuggestion) {
		return apperror.Invalid("supplier_id", "invalid", "a make suggestion has no supplier")
	}
	_, err := loadSupplierName(ctx, tx, input.SupplierID)
	return err
}
