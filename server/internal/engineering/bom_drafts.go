package engineering

import (
	"context"
	"fmt"
	"slices"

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

// Revision is the content of one item's BOM.
type Revision struct {
	ItemID     uuid.UUID
	Lines      []engineeringapi.BomLineInput
	Operations []engineeringapi.BomOperationInput
}

// createBom creates the item's next revision as a draft.
func createBom(ctx context.Context, tx *database.Tx, input engineeringapi.BomInput) (engineeringapi.Bom, error) {
	revision := Revision{ItemID: input.ItemID, Lines: input.Lines, Operations: input.Operations}
	if err := checkDraft(ctx, tx, revision); err != nil {
		return engineeringapi.Bom{}, err
	}
	if err := lockCompanyBoms(ctx, tx); err != nil {
		return engineeringapi.Bom{}, err
	}
	ids, err := insertRevisions(ctx, tx, []Revision{revision}, engineeringapi.BomStatusDraft)
	if err != nil {
		return engineeringapi.Bom{}, err
	}
	tx.Publish(commonapi.RecordTypeBom, event.Created, ids[0], uuid.Nil)
	return getBom(ctx, tx, ids[0])
}

func updateBom(ctx context.Context, tx *database.Tx, id uuid.UUID, input engineeringapi.BomInput) (engineeringapi.Bom, error) {
	stored, err := lockDraft(ctx, tx, id, "edit")
	if err != nil {
		return engineeringapi.Bom{}, err
	}
	if err := apperror.CheckVersion(input.Version, stored.Version); err != nil {
		return engineeringapi.Bom{}, err
	}
	if input.ItemID != stored.ItemID {
		return engineeringapi.Bom{}, apperror.Invalid("item_id", "immutable", "item_id of a BOM cannot change")
	}
	revision := Revision{ItemID: input.ItemID, Lines: input.Lines, Operations: input.Operations}
	if err := checkDraft(ctx, tx, revision); err != nil {
		return engineeringapi.Bom{}, err
	}
	if err := db.New(tx).ClearBomDraft(ctx, db.ClearBomDraftParams{ID: id, CompanyID: stored.CompanyID}); err != nil {
		return engineeringapi.Bom{}, err
	}
	if err := insertContents(ctx, tx, []uuid.UUID{id}, []Revision{revision}); err != nil {
		return engineeringapi.Bom{}, err
	}
	tx.Publish(commonapi.RecordTypeBom, event.Updated, id, uuid.Nil)
	return getBom(ctx, tx, id)
}

func deleteBom(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if _, err := lockDraft(ctx, tx, id, "delete"); err != nil {
		return err
	}
	tx.Publish(commonapi.RecordTypeBom, event.Deleted, id, uuid.Nil)
	return db.New(tx).DeleteBom(ctx, db.DeleteBomParams{ID: id, CompanyID: tx.Actor.CompanyID})
}

func lockCompanyBoms(ctx context.Context, tx *database.Tx) error {
	return db.New(tx).LockCompanyBoms(ctx, db.LockCompanyBomsParams{CompanyID: tx.Actor.CompanyID})
}

// lockDraft refuses command unless the BOM is a draft.
func lockDraft(ctx context.Context, tx *database.Tx, id uuid.UUID, command string) (db.Bom, error) {
	if err := lockCompanyBoms(ctx, tx); err != nil {
		return db.Bom{}, err
	}
	row, err := db.New(tx).GetBom(ctx, db.GetBomParams{ID: id, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return db.Bom{}, database.MapNoRows(err, commonapi.RecordTypeBom, id)
	}
	if row.Bom.Status != string(engineeringapi.BomStatusDraft) {
		return db.Bom{}, apperror.InvalidStatus(command, fmt.Sprintf("%s rev %d", row.Sku, row.Bom.Revision), row.Bom.Status)
	}
	return row.Bom, nil
}

func checkDraft(ctx context.Context, tx *database.Tx, revision Revision) error {
	parent, err := catalog.LoadItem(ctx, tx, revision.ItemID)
	if err != nil {
		return err
	}
	if err := checkRevision(parent, revision); err != nil {
		return err
	}
	componentIDs := make([]uuid.UUID, len(revision.Lines))
	for index, line := range revision.Lines {
		componentIDs[index] = line.ItemID
	}
	if _, err := catalog.LoadItems(ctx, tx, componentIDs, "lines.%d.item_id"); err != nil {
		return err
	}
	return checkWorkCentres(ctx, tx, revision)
}

// checkRevision applies the rules that need no query.
func checkRevision(parent catalog.Item, revision Revision) error {
	if parent.IsService() {
		return apperror.Invalid("item_id", "service_item", "item %s is a service and cannot have a BOM", parent.Sku)
	}
	if len(revision.Lines) == 0 && len(revision.Operations) == 0 {
		return apperror.Invalid("lines", "required", "the BOM of %s has no lines and no operations", parent.Sku)
	}
	isSeqUsed := map[int32]bool{}
	for index, operation := range revision.Operations {
		if isSeqUsed[operation.Seq] {
			return apperror.Invalid(fmt.Sprintf("operations.%d.seq", index), "duplicate", "the BOM of %s has seq %d twice", parent.Sku, operation.Seq)
		}
		isSeqUsed[operation.Seq] = true
	}
	return nil
}

func checkWorkCentres(ctx context.Context, tx *database.Tx, revision Revision) error {
	requestedIDs := make([]uuid.UUID, len(revision.Operations))
	for index, operation := range revision.Operations {
		requestedIDs[index] = operation.WorkCentreID
	}
	routableIDs, err := db.New(tx).ListRoutableWorkCentreIDs(ctx, db.ListRoutableWorkCentreIDsParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ItemID: revision.ItemID, Ids: requestedIDs,
	})
	if err != nil {
		return err
	}
	for index, id := range requestedIDs {
		if !slices.Contains(routableIDs, id) {
			return apperror.NotFound(commonapi.RecordTypeWorkCentre, id).WithField(fmt.Sprintf("operations.%d.work_centre_id", index))
		}
	}
	return nil
}

// insertRevisions numbers and stores revisions of distinct items, and returns their ids.
func insertRevisions(ctx context.Context, tx *database.Tx, revisions []Revision, status engineeringapi.BomStatus) ([]uuid.UUID, error) {
	headers := db.InsertBomsParams{CompanyID: tx.Actor.CompanyID, Status: string(status), ItemIds: listItemIDs(revisions)}
	if status == engineeringapi.BomStatusReleased {
		headers.ReleasedAt = &tx.Now
	}
	for range revisions {
		headers.Ids = append(headers.Ids, uuid.Must(uuid.NewV7()))
	}
	if err := db.New(tx).InsertBoms(ctx, headers); err != nil {
		return nil, err
	}
	return headers.Ids, insertContents(ctx, tx, headers.Ids, revisions)
}

// insertContents stores the lines and operations of revisions[index] under bomIDs[index].
func insertContents(ctx context.Context, tx *database.Tx, bomIDs []uuid.UUID, revisions []Revision) error {
	var lines []db.InsertBomLinesParams
	var operations []db.InsertBomOperationsParams
	for index, revision := range revisions {
		for position, line := range revision.Lines {
			lines = append(lines, db.InsertBomLinesParams{
				ID: uuid.Must(uuid.NewV7()), CompanyID: tx.Actor.CompanyID, BomID: bomIDs[index], Position: int32(position),
				ItemID: line.ItemID, QtyPer: line.QtyPer, ScrapPct: optional.Get(line.ScrapPct),
			})
		}
		for _, operation := range revision.Operations {
			operations = append(operations, db.InsertBomOperationsParams{
				CompanyID: tx.Actor.CompanyID, BomID: bomIDs[index], Seq: operation.Seq, Name: optional.TrimText(operation.Name),
				WorkCentreID: operation.WorkCentreID, MinutesPerUnit: operation.MinutesPerUnit,
			})
		}
	}
	if _, err := db.New(tx).InsertBomLines(ctx, lines); err != nil {
		return err
	}
	_, err := db.New(tx).InsertBomOperations(ctx, operations)
	return err
}

func listItemIDs(revisions []Revision) []uuid.UUID {
	itemIDs := make([]uuid.UUID, len(revisions))
	for index, revision := range revisions {
		itemIDs[index] = revision.ItemID
	}
	return itemIDs
}
