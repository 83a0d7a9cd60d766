package planning

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/idempotency"
)

const (
	keptRunCount       = 10
	maxRunAttemptCount = 3
)

var errStaleSnapshot = apperror.Conflict("planning_busy", "suggestions of the site were accepted during the run")

// runResult holds the rows of a computed run.
type runResult struct {
	run          db.InsertRunParams
	suggestions  []db.CopySuggestionsParams
	requirements []db.CopyRequirementsParams
}

// createRunFromSnapshot computes a run on one snapshot and stores it in a second transaction.
// It starts again if an acceptance in between has created orders that the snapshot lacks.
func createRunFromSnapshot(ctx context.Context, pool *database.DB, input planningapi.MrpRunInput, key *uuid.UUID) (planningapi.MrpRun, error) {
	for attemptCount := 1; ; attemptCount++ {
		result, err := database.ReadSnapshot(ctx, pool, func(tx *database.Tx) (runResult, error) { return computeRun(ctx, tx, input) })
		if err != nil {
			return planningapi.MrpRun{}, err
		}
		run, err := database.Transact(ctx, pool, func(tx *database.Tx) (planningapi.MrpRun, error) {
			if key == nil {
				return storeRun(ctx, tx, result)
			}
			return storeRunOnce(ctx, tx, result, *key)
		})
		if !errors.Is(err, errStaleSnapshot) || attemptCount == maxRunAttemptCount {
			return run, err
		}
	}
}

func storeRunOnce(ctx context.Context, tx *database.Tx, result runResult, key uuid.UUID) (run planningapi.MrpRun, err error) {
	request := fmt.Appendf(nil, "/mrp-runs %s %d", result.run.SiteID, result.run.HorizonDays)
	response, err := idempotency.RunOnce(ctx, tx, idempotency.Key{ID: key}, request, func() (idempotency.Response, error) {
		stored, err := storeRun(ctx, tx, result)
		if err != nil {
			return idempotency.Response{}, err
		}
		body, err := json.Marshal(stored)
		return idempotency.Response{Status: http.StatusCreated, Body: body}, err
	})
	if err == nil {
		err = json.Unmarshal(response.Body, &run)
	}
	return run, err
}

func storeRun(ctx context.Context, tx *database.Tx, result runResult) (planningapi.MrpRun, error) {
	if err := replaceCurrentRun(ctx, tx, result.run); err != nil {
		return planningapi.MrpRun{}, err
	}
	queries := db.New(tx)
	if _, err := queries.CopySuggestions(ctx, result.suggestions); err != nil {
		return planningapi.MrpRun{}, err
	}
	if _, err := queries.CopyRequirements(ctx, result.requirements); err != nil {
		return planningapi.MrpRun{}, err
	}
	if err := refreshStatistics(ctx, tx, len(result.suggestions)); err != nil {
		return planningapi.MrpRun{}, err
	}
	if err := refreshRunTotals(ctx, tx, result.run.ID); err != nil {
		return planningapi.MrpRun{}, err
	}
	tx.Publish(commonapi.RecordTypeMrpRun, event.Created, result.run.ID, result.run.SiteID)
	return getRun(ctx, tx, result.run.ID)
}

// refreshRunTotals must follow every change of the suggestions of runIDs, under the lock of their sites.
func refreshRunTotals(ctx context.Context, tx *database.Tx, runIDs ...uuid.UUID) error {
	return db.New(tx).RefreshRunTotals(ctx, db.RefreshRunTotalsParams{
		CompanyID: tx.Actor.CompanyID, RunIds: runIDs, CurrencyDigits: tx.Actor.Currency.Digits,
	})
}

func replaceCurrentRun(ctx context.Context, tx *database.Tx, run db.InsertRunParams) error {
	if err := lockSite(ctx, tx, run.SiteID); err != nil {
		return err
	}
	queries := db.New(tx)
	version, err := queries.GetCurrentRunVersion(ctx, db.GetCurrentRunVersionParams{CompanyID: run.CompanyID, SiteID: run.SiteID})
	if err != nil {
		return err
	}
	if version != run.Version {
		return errStaleSnapshot
	}
	if err := queries.SupersedeRun(ctx, db.SupersedeRunParams{CompanyID: run.CompanyID, SiteID: run.SiteID}); err != nil {
		return err
	}
	if err := queries.DeleteOldRuns(ctx, db.DeleteOldRunsParams{CompanyID: run.CompanyID, SiteID: run.SiteID, KeptCount: keptRunCount - 1}); err != nil {
		return err
	}
	return queries.InsertRun(ctx, run)
}
