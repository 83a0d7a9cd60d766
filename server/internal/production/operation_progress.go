package production

import (
	"context"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/maintenance"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/production/internal/db"
	"taktline/server/internal/production/productionapi"
)

// progress is the part of an operation that derives from its logs. Replaying the logs in the order
// of the work gives the same result whichever phone synchronizes first, and after a reversal.
type progress struct {
	status            productionapi.OperationStatus
	goodQty, scrapQty decimal.Decimal
	workedTime        time.Duration
	runningSince      *time.Time
	operatorID        *uuid.UUID
}

// computeProgress replays the logs of seq from logs, which are sorted by time. An operation that
// is still running when its order ends stops at endedAt.
func computeProgress(logs []db.OperationLog, seq int32, endedAt *time.Time) progress {
	result := progress{status: productionapi.OperationStatusWaiting}
	for _, log := range logs {
		if log.Seq == seq {
			result.applyLog(log)
		}
	}
	if endedAt != nil && result.runningSince != nil {
		result.stopTimer(*endedAt, productionapi.OperationStatusPaused)
	}
	return result
}

// applyLog treats a reversed log as a pause without quantities: its time was still worked.
func (p *progress) applyLog(log db.OperationLog) {
	isReversed := log.ReversedAt != nil
	if !isReversed {
		p.goodQty, p.scrapQty = p.goodQty.Add(log.GoodQty), p.scrapQty.Add(log.ScrapQty)
	}
	if p.status == productionapi.OperationStatusDone {
		return
	}
	p.operatorID = &log.UserID
	switch logEvent := productionapi.OperationEvent(log.Event); {
	case logEvent == productionapi.OperationEventStart:
		p.status = productionapi.OperationStatusRunning
		if p.runningSince == nil {
			p.runningSince = &log.At
		}
	case logEvent == productionapi.OperationEventComplete && !isReversed:
		p.stopTimer(log.At, productionapi.OperationStatusDone)
	default:
		p.stopTimer(log.At, productionapi.OperationStatusPaused)
	}
}

func (p *progress) stopTimer(at time.Time, status productionapi.OperationStatus) {
	if p.runningSince != nil {
		p.workedTime += max(at.Sub(*p.runningSince), 0)
	}
	p.status, p.runningSince = status, nil
}

// getWorkedSeconds fits the column even if a phone's clock was decades wrong.
func (p *progress) getWorkedSeconds() int32 {
	return int32(min(p.workedTime/time.Second, math.MaxInt32))
}

func (p *progress) matchesOperation(stored operation) bool {
	return stored.hasStatus(p.status) && stored.GoodQty.Equal(p.goodQty) && stored.ScrapQty.Equal(p.scrapQty) &&
		stored.WorkedSeconds == p.getWorkedSeconds() && optional.Get(stored.RunningSince).Equal(optional.Get(p.runningSince)) &&
		optional.Get(stored.OperatorID) == optional.Get(p.operatorID)
}

func (o *order) listLogs(ctx context.Context, tx *database.Tx) ([]db.OperationLog, error) {
	return db.New(tx).ListOrderLogs(ctx, db.ListOrderLogsParams{WoID: o.ID, CompanyID: o.CompanyID})
}

// replayLogs derives the operations, the order's quantities and its active status from all of its
// logs, given in order of arrival. It saves the operations that changed.
func (o *order) replayLogs(ctx context.Context, tx *database.Tx, logs []db.OperationLog) error {
	logs = slices.SortedStableFunc(slices.Values(logs), func(first, second db.OperationLog) int { return first.At.Compare(second.At) })
	o.ScrapQty = decimal.Zero
	for index := range o.operations {
		current := &o.operations[index]
		derived := computeProgress(logs, current.Seq, o.EndedAt)
		o.ScrapQty = o.ScrapQty.Add(derived.scrapQty)
		if derived.matchesOperation(*current) {
			continue
		}
		if err := current.saveProgress(ctx, tx, derived); err != nil {
			return err
		}
	}
	o.GoodQty = o.getLastOperation().GoodQty
	if o.EndedAt == nil {
		o.setStatus(deriveActiveStatus(o.operations))
	}
	return nil
}

// saveProgress also adds the change in worked time to the run-hours of the work centre's assets.
func (o *operation) saveProgress(ctx context.Context, tx *database.Tx, derived progress) error {
	addedSeconds := derived.getWorkedSeconds() - o.WorkedSeconds
	o.Status, o.GoodQty, o.ScrapQty = string(derived.status), derived.goodQty, derived.scrapQty
	o.WorkedSeconds, o.RunningSince, o.OperatorID = derived.getWorkedSeconds(), derived.runningSince, derived.operatorID
	err := db.New(tx).UpdateOperationProgress(ctx, db.UpdateOperationProgressParams{
		ID: o.ID, CompanyID: o.CompanyID, Status: o.Status, GoodQty: o.GoodQty, ScrapQty: o.ScrapQty,
		WorkedSeconds: o.WorkedSeconds, RunningSince: o.RunningSince, OperatorID: o.OperatorID,
	})
	if err != nil || addedSeconds == 0 || o.WorkCentreID == nil {
		return err
	}
	return maintenance.AddOperationTime(ctx, tx, *o.WorkCentreID, convertToMinutes(addedSeconds))
}
