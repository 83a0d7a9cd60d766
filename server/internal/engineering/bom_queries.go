package engineering

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/engineering/engineeringapi"
	"taktline/server/internal/engineering/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

// bomSortValue is a row's position in the BOM list. The cursor's id is the item's.
type bomSortValue struct {
	Name     string `json:"name"`
	Revision int32  `json:"revision"`
}

func listBoms(ctx context.Context, tx *database.Tx, filter engineeringapi.ListBomsParams) (engineeringapi.BomPage, error) {
	page, err := paging.ParsePage[bomSortValue](filter.Limit, filter.Cursor)
	if err != nil {
		return engineeringapi.BomPage{}, err
	}
	after := optional.Get(page.AfterValue)
	rows, err := db.New(tx).ListBoms(ctx, db.ListBomsParams{
		CompanyID:     tx.Actor.CompanyID,
		Statuses:      listFilterStatuses(filter.Status),
		ItemID:        filter.ItemID,
		ComponentID:   filter.ComponentID,
		WorkCentreID:  filter.WorkCentreID,
		Pattern:       paging.BuildSearchPattern(filter.Q),
		AfterItemID:   page.AfterID,
		AfterName:     after.Name,
		AfterRevision: max(after.Revision, 0),
		RowLimit:      page.RowLimit,
	})
	if err != nil {
		return engineeringapi.BomPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListBomsRow) paging.Key[bomSortValue] {
		return paging.Key[bomSortValue]{Value: bomSortValue{Name: row.SortName, Revision: row.Revision}, ID: row.ItemID}
	})
	if err != nil {
		return engineeringapi.BomPage{}, err
	}
	result := engineeringapi.BomPage{Data: make([]engineeringapi.BomRow, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		result.Data[index] = convertBomRow(row)
	}
	if page.AfterID != nil {
		return result, nil
	}
	counts, err := db.New(tx).CountBoms(ctx, db.CountBomsParams{CompanyID: tx.Actor.CompanyID})
	result.Summary = &engineeringapi.BomListSummary{
		DraftCount: counts.DraftCount, ReleasedCount: counts.ReleasedCount, ObsoleteCount: counts.ObsoleteCount,
	}
	return result, err
}

func listFilterStatuses(filter *engineeringapi.BomStatusFilter) []string {
	current := []string{string(engineeringapi.BomStatusDraft), string(engineeringapi.BomStatusReleased)}
	switch {
	case filter == nil:
		return append(current, string(engineeringapi.BomStatusObsolete))
	case *filter == engineeringapi.BomStatusFilterCurrent:
		return current
	default:
		return []string{string(*filter)}
	}
}

func convertBomRow(row db.ListBomsRow) engineeringapi.BomRow {
	converted := engineeringapi.BomRow{
		ID:             row.ID,
		ItemID:         row.ItemID,
		Sku:            row.Sku,
		ItemName:       row.ItemName,
		Revision:       row.Revision,
		Status:         engineeringapi.BomStatus(row.Status),
		CreatedAt:      row.CreatedAt,
		ReleasedAt:     row.ReleasedAt,
		LineCount:      row.LineCount,
		OperationCount: row.OperationCount,
	}
	if row.ComponentQtyPer.IsPositive() {
		converted.ComponentQtyPer = &row.ComponentQtyPer
	}
	return converted
}

// revisionHistory is every revision of one item, newest first.
type revisionHistory []db.ListSiblingRevisionsRow

// loadRevisionHistory returns the history of a BOM's item, and the BOM's index in it.
func loadRevisionHistory(ctx context.Context, tx *database.Tx, id uuid.UUID) (revisionHistory, int, error) {
	rows, err := db.New(tx).ListSiblingRevisions(ctx, db.ListSiblingRevisionsParams{ID: id, CompanyID: tx.Actor.CompanyID})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeBom, id); err != nil {
		return nil, 0, err
	}
	history := revisionHistory(rows)
	return history, history.findIndex(id), nil
}

func (h revisionHistory) findIndex(id uuid.UUID) int {
	return slices.IndexFunc(h, func(row db.ListSiblingRevisionsRow) bool { return row.Bom.ID == id })
}

func (h revisionHistory) findNewestID(status engineeringapi.BomStatus) *uuid.UUID {
	for _, row := range h {
		if row.Bom.Status == string(status) {
			return &row.Bom.ID
		}
	}
	return nil
}

func getBom(ctx context.Context, tx *database.Tx, id uuid.UUID) (engineeringapi.Bom, error) {
	history, index, err := loadRevisionHistory(ctx, tx, id)
	if err != nil {
		return engineeringapi.Bom{}, err
	}
	loaded, err := loadStructure(ctx, tx, id)
	if err != nil {
		return engineeringapi.Bom{}, err
	}
	row := history[index]
	status := engineeringapi.BomStatus(row.Bom.Status)
	cost := loaded.rollUpCost(id)
	return engineeringapi.Bom{
		ID:             id,
		ItemID:         row.Bom.ItemID,
		Sku:            row.Sku,
		ItemName:       row.ItemName,
		Unit:           row.Unit,
		Revision:       row.Bom.Revision,
		NextRevision:   history[0].Bom.Revision + 1,
		Status:         status,
		Version:        row.Bom.Version,
		CreatedAt:      row.Bom.CreatedAt,
		ReleasedAt:     row.Bom.ReleasedAt,
		ReleasedBomID:  history.findNewestID(engineeringapi.BomStatusReleased),
		DraftBomID:     history.findNewestID(engineeringapi.BomStatusDraft),
		Lines:          loaded.convertLines(id),
		Operations:     loaded.convertOperations(id),
		Subassemblies:  loaded.convertSubassemblies(),
		UsedInCount:    row.UsedInCount,
		MaterialCost:   tx.Actor.RevealCost(cost.material),
		RoutingCost:    tx.Actor.RevealCost(cost.routing),
		RolledUpCost:   tx.Actor.RevealCost(cost.getTotal()),
		AllowedActions: listBomActions(tx.Actor, status),
	}, nil
}

func listBomActions(actor *access.Actor, status engineeringapi.BomStatus) []engineeringapi.BomAction {
	canWrite := actor.Can(commonapi.PermissionBomWrite)
	isDraft := status == engineeringapi.BomStatusDraft
	return access.ListActions(
		access.AllowIf(engineeringapi.BomActionEdit, canWrite && isDraft),
		access.AllowIf(engineeringapi.BomActionRelease, canWrite && isDraft),
		access.AllowIf(engineeringapi.BomActionDelete, canWrite && isDraft),
		access.AllowIf(engineeringapi.BomActionRevise, canWrite && !isDraft),
		access.AllowIf(engineeringapi.BomActionCreateWorkOrder, actor.Can(commonapi.PermissionWoWrite) && status == engineeringapi.BomStatusReleased),
	)
}
