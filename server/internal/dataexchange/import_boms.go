package dataexchange

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/dataexchange/internal/db"
	"taktline/server/internal/engineering"
	"taktline/server/internal/engineering/engineeringapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

const maxLineCount, maxOperationCount = 500, 100

func importBomLines(ctx context.Context, tx *database.Tx, job *importJob) error {
	items, err := resolveItems(ctx, tx, job, "parent_sku", "component_sku")
	if err != nil {
		return err
	}
	return releaseRevisions(ctx, tx, job, items, maxLineCount, func(revision *engineering.Revision, parsed *record) {
		revision.Lines = append(revision.Lines, engineeringapi.BomLineInput{
			ItemID:   items[parsed.getKey("component_sku")].ID,
			QtyPer:   parsed.getNumber("qty_per"),
			ScrapPct: new(parsed.getNumber("scrap_pct")),
		})
	})
}

func importBomOperations(ctx context.Context, tx *database.Tx, job *importJob) error {
	items, err := resolveItems(ctx, tx, job, "parent_sku")
	if err != nil {
		return err
	}
	rows, err := db.New(tx).ListWorkCentres(ctx, db.ListWorkCentresParams{CompanyID: tx.Actor.CompanyID, SiteID: job.site.ID})
	if err != nil {
		return err
	}
	workCentres := indexByKey(rows, func(row db.ListWorkCentresRow) string { return row.Name })
	return releaseRevisions(ctx, tx, job, items, maxOperationCount, func(revision *engineering.Revision, parsed *record) {
		workCentre, exists := workCentres[parsed.getKey("work_centre")]
		if !exists {
			job.addError(parsed.row, "work_centre", newRowError("unknown_work_centre", "the site has no work centre with this name"))
		}
		revision.Operations = append(revision.Operations, engineeringapi.BomOperationInput{
			Seq:            int32(parsed.getNumber("seq").IntPart()),
			Name:           optional.OmitZero(parsed.getText("name")),
			WorkCentreID:   workCentre.ID,
			MinutesPerUnit: parsed.getNumber("minutes_per_unit"),
		})
	})
}

// releaseRevisions builds one revision per parent by calling addRecord for each of its rows.
func releaseRevisions(
	ctx context.Context, tx *database.Tx, job *importJob, items map[string]referencedItem, maxRowCount int,
	addRecord func(revision *engineering.Revision, parsed *record),
) error {
	groups := job.groupRecords("parent_sku")
	revisions := make([]engineering.Revision, len(groups))
	for index, group := range groups {
		parent := items[group[0].getKey("parent_sku")]
		if parent.IsService {
			job.addError(group[0].row, "parent_sku", errServiceItem)
		}
		job.checkGroupSize(group, "parent_sku", maxRowCount)
		revisions[index].ItemID = parent.ID
		for _, parsed := range group {
			addRecord(&revisions[index], parsed)
		}
	}
	if job.hasErrors() {
		return nil
	}
	changedItemIDs, err := engineering.ReleaseRevisions(ctx, tx, revisions)
	isChanged := map[uuid.UUID]bool{}
	for _, itemID := range changedItemIDs {
		isChanged[itemID] = true
	}
	for _, group := range groups {
		parent := items[group[0].getKey("parent_sku")]
		job.countRows(len(group), !parent.HasBom, isChanged[parent.ID])
	}
	return err
}
