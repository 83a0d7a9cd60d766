package maintenance

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"taktline/server/internal/identity"
	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

const evaluationInterval = time.Minute

type evaluationArguments struct{}

func (evaluationArguments) Kind() string { return "evaluate_maintenance_plans" }

// InsertOpts disables retries, because the next periodic run does the same work.
func (evaluationArguments) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 1} }

type evaluationWorker struct {
	river.WorkerDefaults[evaluationArguments]
	db *database.DB
}

func (w *evaluationWorker) Work(ctx context.Context, _ *river.Job[evaluationArguments]) error {
	return EvaluatePlans(ctx, w.db)
}

// EvaluatePlans opens a job and a task for every due plan that has no open job, in one transaction per company.
// Several processes may run it at once. One company's failure does not stop the others.
func EvaluatePlans(ctx context.Context, pool *database.DB) error {
	reader := pool.Read(ctx)
	companies, err := db.New(reader).ListAssetsWithDuePlans(ctx, db.ListAssetsWithDuePlansParams{Now: reader.Now})
	for _, company := range companies {
		err = errors.Join(err, evaluateAssets(ctx, pool, company.CompanyID, company.AssetIds))
	}
	return err
}

func evaluateAssets(ctx context.Context, pool *database.DB, companyID uuid.UUID, assetIDs []uuid.UUID) error {
	actor, err := identity.LoadSystemActor(ctx, pool.Read(ctx), companyID)
	if err != nil {
		return err
	}
	return pool.Transact(access.WithActor(ctx, actor), func(tx *database.Tx) error {
		if _, err := lockAssets(ctx, tx, assetIDs...); err != nil {
			return err
		}
		return openDueJobs(ctx, tx, assetIDs...)
	})
}

// openDueJobs needs the assets locked, so that its query sees the job of any concurrent evaluation.
func openDueJobs(ctx context.Context, tx *database.Tx, assetIDs ...uuid.UUID) error {
	rows, err := db.New(tx).ListDuePlans(ctx, db.ListDuePlansParams{CompanyID: tx.Actor.CompanyID, AssetIds: assetIDs})
	if err != nil {
		return err
	}
	for _, row := range rows {
		plan := row.MaintenancePlan
		site, err := tx.Actor.GetSite(plan.SiteID)
		if err != nil {
			return err
		}
		today := site.GetDate(tx.Now)
		_, err = openJob(ctx, tx, row.Asset, newJob{
			kind: maintenanceapi.MaintenanceJobKindPlanned, planID: &plan.ID, title: plan.Title, checklist: plan.Checklist,
			assigneeID: plan.AssigneeID, dueDate: new(calendar.Earlier(today, optional.GetOr(computeNextDueDate(plan, site), today))),
		})
		if err != nil {
			return err
		}
	}
	return nil
}
