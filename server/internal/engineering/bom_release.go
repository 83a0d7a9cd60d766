package engineering

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/catalog"
	"taktline/server/internal/engineering/engineeringapi"
	"taktline/server/internal/engineering/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

// MaxBomDepth is the greatest number of levels that may lie below a top item.
const MaxBomDepth = 100

const verbReleased = "released"

// releaseBom releases a draft and makes the item's previous revision obsolete.
func releaseBom(ctx context.Context, tx *database.Tx, id uuid.UUID) (engineeringapi.Bom, error) {
	draft, err := lockDraft(ctx, tx, id, "release")
	if err != nil {
		return engineeringapi.Bom{}, err
	}
	if err := checkDraftIsNewer(ctx, tx, id); err != nil {
		return engineeringapi.Bom{}, err
	}
	itemIDs := []uuid.UUID{draft.ItemID}
	if err := obsoleteReleasedBoms(ctx, tx, itemIDs); err != nil {
		return engineeringapi.Bom{}, err
	}
	if err := db.New(tx).ReleaseBom(ctx, db.ReleaseBomParams{ID: id, CompanyID: draft.CompanyID}); err != nil {
		return engineeringapi.Bom{}, err
	}
	if err := checkReleasedStructure(ctx, tx, itemIDs); err != nil {
		return engineeringapi.Bom{}, err
	}
	tx.Publish(commonapi.RecordTypeBom, verbReleased, id, uuid.Nil)
	tx.Publish(commonapi.RecordTypeItem, event.Updated, draft.ItemID, uuid.Nil)
	return getBom(ctx, tx, id)
}

// checkDraftIsNewer refuses a draft that would discard the changes of a revision that was created and released after it.
func checkDraftIsNewer(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	history, index, err := loadRevisionHistory(ctx, tx, id)
	if err != nil {
		return err
	}
	for _, newer := range history[:index] {
		if newer.Bom.Status == string(engineeringapi.BomStatusReleased) {
			return apperror.Conflict("bom_superseded", "revision %d of %s is released and newer than this draft", newer.Bom.Revision, newer.Sku).
				WithValue("revision", newer.Bom.Revision)
		}
	}
	return nil
}

// ReleaseRevisions releases a new revision for each item whose content differs from its released BOM,
// and returns the ids of those items. Nil Lines or Operations keep that part of the released BOM.
// The items must be distinct, and the caller has resolved the components and work centres.
// The number of queries does not depend on the number of revisions.
func ReleaseRevisions(ctx context.Context, tx *database.Tx, revisions []Revision) ([]uuid.UUID, error) {
	parents, err := catalog.LoadItems(ctx, tx, listItemIDs(revisions), "revisions.%d.item_id")
	if err != nil {
		return nil, err
	}
	if err := lockCompanyBoms(ctx, tx); err != nil {
		return nil, err
	}
	releasedByItemID, err := loadReleasedRevisions(ctx, tx, listItemIDs(revisions))
	if err != nil {
		return nil, err
	}
	var changed []Revision
	var restructuredItemIDs []uuid.UUID
	for index, revision := range revisions {
		released := releasedByItemID[revision.ItemID]
		hasNewLines := revision.Lines != nil && !hasSameLines(revision.Lines, released.Lines)
		revision = fillOmittedParts(revision, released)
		if err := checkRevision(parents[index], revision); err != nil {
			return nil, err
		}
		if hasNewLines {
			restructuredItemIDs = append(restructuredItemIDs, revision.ItemID)
		}
		if hasNewLines || !slices.EqualFunc(revision.Operations, released.Operations, isSameOperation) {
			changed = append(changed, revision)
		}
	}
	if err := insertReleasedRevisions(ctx, tx, changed); err != nil {
		return nil, err
	}
	return listItemIDs(changed), checkReleasedStructure(ctx, tx, restructuredItemIDs)
}

func insertReleasedRevisions(ctx context.Context, tx *database.Tx, revisions []Revision) error {
	if err := obsoleteReleasedBoms(ctx, tx, listItemIDs(revisions)); err != nil {
		return err
	}
	bomIDs, err := insertRevisions(ctx, tx, revisions, engineeringapi.BomStatusReleased)
	for _, id := range bomIDs {
		tx.Publish(commonapi.RecordTypeBom, verbReleased, id, uuid.Nil)
	}
	return err
}

func obsoleteReleasedBoms(ctx context.Context, tx *database.Tx, itemIDs []uuid.UUID) error {
	ids, err := db.New(tx).ObsoleteReleasedBoms(ctx, db.ObsoleteReleasedBomsParams{CompanyID: tx.Actor.CompanyID, ItemIds: itemIDs})
	for _, id := range ids {
		tx.Publish(commonapi.RecordTypeBom, event.Updated, id, uuid.Nil)
	}
	return err
}

// checkReleasedStructure refuses a cycle or too many levels through the items that tx has just released.
func checkReleasedStructure(ctx context.Context, tx *database.Tx, itemIDs []uuid.UUID) error {
	edges, err := db.New(tx).ListConnectedEdges(ctx, db.ListConnectedEdgesParams{CompanyID: tx.Actor.CompanyID, ItemIds: itemIDs})
	if err != nil {
		return err
	}
	graph := componentGraph{}
	for _, edge := range edges {
		graph[edge.ParentID] = append(graph[edge.ParentID], edge.ComponentID)
	}
	depth, cycle := graph.measureDepth(itemIDs)
	if cycle != nil {
		return buildCycleError(ctx, tx, cycle)
	}
	if depth > MaxBomDepth {
		return apperror.Conflict("bom_too_deep", "the structure would have %d levels, and the limit is %d", depth, MaxBomDepth).
			WithValue("depth", depth).WithValue("max_depth", MaxBomDepth)
	}
	return nil
}

func buildCycleError(ctx context.Context, tx *database.Tx, cycle []uuid.UUID) error {
	items, err := catalog.LoadItems(ctx, tx, cycle, "path.%d")
	if err != nil {
		return err
	}
	skus := make([]string, len(items))
	for index, item := range items {
		skus[index] = item.Sku
	}
	path := strings.Join(skus, " → ")
	return apperror.Conflict("bom_cycle", "the BOM contains its own item: %s", path).WithValue("path", path).WithValue("sku", skus[0])
}

func loadReleasedRevisions(ctx context.Context, tx *database.Tx, itemIDs []uuid.UUID) (map[uuid.UUID]Revision, error) {
	lines, err := db.New(tx).ListReleasedLines(ctx, db.ListReleasedLinesParams{CompanyID: tx.Actor.CompanyID, ItemIds: itemIDs})
	if err != nil {
		return nil, err
	}
	operations, err := db.New(tx).ListReleasedOperations(ctx, db.ListReleasedOperationsParams{CompanyID: tx.Actor.CompanyID, ItemIds: itemIDs})
	if err != nil {
		return nil, err
	}
	revisions := map[uuid.UUID]Revision{}
	for _, line := range lines {
		revision := revisions[line.ParentID]
		revision.Lines = append(revision.Lines, engineeringapi.BomLineInput{ItemID: line.ItemID, QtyPer: line.QtyPer, ScrapPct: &line.ScrapPct})
		revisions[line.ParentID] = revision
	}
	for _, operation := range operations {
		revision := revisions[operation.ParentID]
		revision.Operations = append(revision.Operations, engineeringapi.BomOperationInput{
			Seq: operation.Seq, Name: &operation.Name, WorkCentreID: operation.WorkCentreID, MinutesPerUnit: operation.MinutesPerUnit,
		})
		revisions[operation.ParentID] = revision
	}
	return revisions, nil
}

// fillOmittedParts takes nil lines, nil operations and nil operation names from released.
func fillOmittedParts(revision, released Revision) Revision {
	if revision.Lines == nil {
		revision.Lines = released.Lines
	}
	if revision.Operations == nil {
		revision.Operations = released.Operations
	}
	revision.Operations = slices.SortedFunc(slices.Values(revision.Operations), func(first, second engineeringapi.BomOperationInput) int {
		return cmp.Compare(first.Seq, second.Seq)
	})
	namesBySeq := map[int32]*string{}
	for _, operation := range released.Operations {
		namesBySeq[operation.Seq] = operation.Name
	}
	for index, operation := range revision.Operations {
		revision.Operations[index].Name = cmp.Or(operation.Name, namesBySeq[operation.Seq])
	}
	return revision
}

// hasSameLines ignores the order of lines.
func hasSameLines(first, second []engineeringapi.BomLineInput) bool {
	sortLines := func(lines []engineeringapi.BomLineInput) []engineeringapi.BomLineInput {
		return slices.SortedFunc(slices.Values(lines), compareLines)
	}
	return slices.CompareFunc(sortLines(first), sortLines(second), compareLines) == 0
}

func isSameOperation(first, second engineeringapi.BomOperationInput) bool {
	return first.Seq == second.Seq && first.WorkCentreID == second.WorkCentreID &&
		first.MinutesPerUnit.Equal(second.MinutesPerUnit) && optional.TrimText(first.Name) == optional.TrimText(second.Name)
}

func compareLines(first, second engineeringapi.BomLineInput) int {
	return cmp.Or(
		slices.Compare(first.ItemID[:], second.ItemID[:]),
		first.QtyPer.Cmp(second.QtyPer),
		optional.Get(first.ScrapPct).Cmp(optional.Get(second.ScrapPct)),
	)
}
