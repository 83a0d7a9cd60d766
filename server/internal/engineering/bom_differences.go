package engineering

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/engineering/engineeringapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

// getBomDifferences compares a revision with baseID, or with the previous revision if baseID is nil.
func getBomDifferences(ctx context.Context, tx *database.Tx, id uuid.UUID, baseID *uuid.UUID) (engineeringapi.BomDifferences, error) {
	history, index, err := loadRevisionHistory(ctx, tx, id)
	if err != nil {
		return engineeringapi.BomDifferences{}, err
	}
	baseIndex := index + 1
	if baseID != nil {
		if baseIndex = history.findIndex(*baseID); baseIndex < 0 {
			return engineeringapi.BomDifferences{}, apperror.NotFound(commonapi.RecordTypeBom, *baseID).WithField("base_id")
		}
	}
	row := history[index]
	differences := engineeringapi.BomDifferences{ItemID: row.Bom.ItemID, Sku: row.Sku, ItemName: row.ItemName, Revision: row.Bom.Revision}
	// The first revision is compared with uuid.Nil, which has no lines and no operations.
	comparedID := uuid.Nil
	if baseIndex < len(history) {
		base := history[baseIndex].Bom
		comparedID, differences.BaseID, differences.BaseRevision = base.ID, &base.ID, &base.Revision
	}
	loaded, err := loadStructure(ctx, tx, id, comparedID)
	if err != nil {
		return engineeringapi.BomDifferences{}, err
	}
	differences.Lines = listLineChanges(loaded.convertLines(comparedID), loaded.convertLines(id))
	differences.Operations = listOperationChanges(loaded.convertOperations(comparedID), loaded.convertOperations(id))
	differences.RolledUpCost = tx.Actor.RevealCost(loaded.rollUpCost(id).getTotal())
	differences.BaseRolledUpCost = tx.Actor.RevealCost(loaded.rollUpCost(comparedID).getTotal())
	return differences, nil
}

func listLineChanges(before, after []engineeringapi.BomLine) []engineeringapi.BomLineChange {
	changes := []engineeringapi.BomLineChange{}
	hasSameItem := func(first, second engineeringapi.BomLine) bool { return first.ItemID == second.ItemID }
	for _, pair := range pairRows(before, after, hasSameItem) {
		if !pair.isMatched() || !pair.before.QtyPer.Equal(pair.after.QtyPer) || !pair.before.ScrapPct.Equal(pair.after.ScrapPct) {
			changes = append(changes, engineeringapi.BomLineChange{Before: pair.before, After: pair.after})
		}
	}
	return changes
}

func listOperationChanges(before, after []engineeringapi.BomOperation) []engineeringapi.BomOperationChange {
	changes := []engineeringapi.BomOperationChange{}
	hasSameSeq := func(first, second engineeringapi.BomOperation) bool { return first.Seq == second.Seq }
	for _, pair := range pairRows(before, after, hasSameSeq) {
		if !pair.isMatched() || pair.before.Name != pair.after.Name || pair.before.WorkCentreID != pair.after.WorkCentreID ||
			!pair.before.MinutesPerUnit.Equal(pair.after.MinutesPerUnit) {
			changes = append(changes, engineeringapi.BomOperationChange{Before: pair.before, After: pair.after})
		}
	}
	return changes
}

type rowPair[Row any] struct{ before, after *Row }

func (p rowPair[Row]) isMatched() bool { return p.before != nil && p.after != nil }

// pairRows matches each row of after with the first unmatched row of before that has the same key.
// The unmatched rows of before come last.
func pairRows[Row any](before, after []Row, hasSameKey func(first, second Row) bool) []rowPair[Row] {
	unmatched := slices.Clone(before)
	var pairs []rowPair[Row]
	for _, row := range after {
		pair := rowPair[Row]{after: &row}
		if index := slices.IndexFunc(unmatched, func(candidate Row) bool { return hasSameKey(candidate, row) }); index >= 0 {
			pair.before = new(unmatched[index])
			unmatched = slices.Delete(unmatched, index, index+1)
		}
		pairs = append(pairs, pair)
	}
	for _, row := range unmatched {
		pairs = append(pairs, rowPair[Row]{before: &row})
	}
	return pairs
}
