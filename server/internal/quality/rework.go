package quality

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/quality/internal/db"
	"taktline/server/internal/quality/qualityapi"
	"taktline/server/internal/tasks"
)

func startRework(ctx context.Context, tx *database.Tx, id uuid.UUID, input qualityapi.ReworkInput) (qualityapi.NonConformance, error) {
	finding, held, err := lockUndecided(ctx, tx, id, "rework")
	if err != nil {
		return qualityapi.NonConformance{}, err
	}
	if held.countLots() > 1 {
		return qualityapi.NonConformance{}, apperror.Conflict("several_lots_held", "%s holds %d lots, and rework takes one", finding.Number, held.countLots())
	}
	site, err := tx.Actor.GetSite(finding.SiteID)
	if err != nil {
		return qualityapi.NonConformance{}, err
	}
	note := optional.TrimText(input.Note)
	err = db.New(tx).SetDisposition(ctx, db.SetDispositionParams{
		ID: id, CompanyID: tx.Actor.CompanyID, Disposition: string(qualityapi.DispositionRework), DispositionNote: note,
	})
	if err != nil {
		return qualityapi.NonConformance{}, err
	}
	title := "Rework " + finding.Number
	if len(held) > 0 {
		title = fmt.Sprintf("Rework %s %s of %s, lot %s", held.sumQty(), held[0].Unit, held[0].ItemName, held[0].Lot)
	}
	err = tasks.CreateTask(ctx, tx, tasks.NewTask{
		SiteID: site.ID, Title: title, Notes: cmp.Or(note, finding.Description), Due: optional.GetOr(input.Due, site.GetDate(tx.Now)),
		RefType: commonapi.RecordTypeNonConformance, RefID: id,
		AssigneeID: cmp.Or(input.AssigneeID, &tx.Actor.UserID), PoolPermission: commonapi.PermissionQualityWrite,
	})
	if err != nil {
		return qualityapi.NonConformance{}, err
	}
	tx.Publish(commonapi.RecordTypeNonConformance, event.Updated, id, finding.SiteID)
	return getNonConformance(ctx, tx, id)
}

func completeRework(ctx context.Context, tx *database.Tx, id uuid.UUID) (qualityapi.NonConformance, error) {
	finding, err := lockNonConformance(ctx, tx, id)
	if err != nil {
		return qualityapi.NonConformance{}, err
	}
	if finding.Disposition != string(qualityapi.DispositionRework) || finding.ClosedAt != nil {
		return qualityapi.NonConformance{}, apperror.InvalidStatus("complete the rework of", finding.Number, finding.Disposition)
	}
	if err := requestReinspection(ctx, tx, finding); err != nil {
		return qualityapi.NonConformance{}, err
	}
	if err := tasks.CompleteTasksOf(ctx, tx, commonapi.RecordTypeNonConformance, id); err != nil {
		return qualityapi.NonConformance{}, err
	}
	return getNonConformance(ctx, tx, id)
}

// completeReworkOfTasks is the subscriber that finishes a rework when its task is completed from the task list.
func completeReworkOfTasks(ctx context.Context, tx *database.Tx, events []event.Event) error {
	var taskIDs []uuid.UUID
	for _, published := range events {
		if published.Name() == "task.completed" {
			taskIDs = append(taskIDs, published.RecordID)
		}
	}
	if len(taskIDs) == 0 {
		return nil
	}
	findings, err := db.New(tx).LockReworksOfTasks(ctx, db.LockReworksOfTasksParams{CompanyID: tx.Actor.CompanyID, TaskIds: taskIDs})
	if err != nil {
		return err
	}
	for _, finding := range findings {
		if err := requestReinspection(ctx, tx, finding); err != nil {
			return err
		}
	}
	return nil
}

// requestReinspection closes a non-conformance in rework and moves its hold to a new inspection.
func requestReinspection(ctx context.Context, tx *database.Tx, finding db.NonConformance) error {
	if err := closeNonConformance(ctx, tx, finding, qualityapi.DispositionRework, finding.DispositionNote); err != nil {
		return err
	}
	held, err := loadHeldStock(ctx, tx, finding.ID)
	if err != nil {
		return err
	}
	if len(held) == 0 {
		return inventory.ReleaseHolds(ctx, tx, finding.ID)
	}
	request := InspectionRequest{
		SiteID: held[0].SiteID, ItemID: held[0].ItemID, Lot: held[0].Lot, Qty: held.sumQty(),
		RefType: commonapi.RecordTypeNonConformance, RefID: finding.ID,
	}
	if finding.InspectionID != nil {
		lineID, err := db.New(tx).GetInspectionLineID(ctx, db.GetInspectionLineIDParams{ID: *finding.InspectionID, CompanyID: finding.CompanyID})
		if err != nil {
			return err
		}
		request.RefLineID = optional.Get(lineID)
	}
	ids, err := insertInspections(ctx, tx, []InspectionRequest{request})
	if err != nil {
		return err
	}
	return inventory.ReassignHolds(ctx, tx, finding.ID, inventory.HoldRef{Type: commonapi.RecordTypeInspection, ID: ids[0]}, nil)
}
