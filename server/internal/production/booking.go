package production

import (
	"context"
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/production/internal/db"
	"taktline/server/internal/production/productionapi"
)

// CreateOperationLog starts, pauses or completes an operation. Good quantity on the last operation
// becomes stock, and completing that operation completes the order.
func CreateOperationLog(ctx context.Context, tx *database.Tx, input productionapi.OperationLogInput) (productionapi.OperationLog, error) {
	locked, err := lockOrder(ctx, tx, input.WoID)
	if err != nil {
		return productionapi.OperationLog{}, err
	}
	log, err := locked.buildLog(tx, input)
	if err != nil {
		return productionapi.OperationLog{}, err
	}
	earlierLogs, err := locked.listLogs(ctx, tx)
	if err != nil {
		return productionapi.OperationLog{}, err
	}
	verb := event.Updated
	if isCompletion(log) {
		verb, locked.EndedAt = verbCompleted, &log.At
		locked.setStatus(productionapi.WorkOrderStatusCompleted)
	}
	if err := locked.replayLogs(ctx, tx, append(earlierLogs, log)); err != nil {
		return productionapi.OperationLog{}, err
	}
	if isCompletion(log) || hasOutput(log) {
		if err := locked.settleBooking(ctx, tx, &log, input); err != nil {
			return productionapi.OperationLog{}, err
		}
	}
	if err := insertLog(ctx, tx, log); err != nil {
		return productionapi.OperationLog{}, err
	}
	if err := locked.saveProgress(ctx, tx); err != nil {
		return productionapi.OperationLog{}, err
	}
	publishOrderEvent(tx, verb, locked.WorkOrder)
	return getOperationLog(ctx, tx, log.ID)
}

// isCompletion reports whether log completes its order.
func isCompletion(log db.OperationLog) bool {
	return log.IsFinal && log.Event == string(productionapi.OperationEventComplete)
}

func hasOutput(log db.OperationLog) bool { return log.IsFinal && log.GoodQty.IsPositive() }

// buildLog validates input against the order and returns the log that it describes.
func (o *order) buildLog(tx *database.Tx, input productionapi.OperationLogInput) (db.OperationLog, error) {
	at := inventory.ResolveOccurredAt(tx, input.OccurredAt)
	isFinal := input.Seq == o.getLastOperation().Seq
	if !o.hasStatus(activeStatuses...) && (isFinal || !o.isCompletedAfter(at)) {
		return db.OperationLog{}, apperror.InvalidStatus("book on", o.Number, o.Status)
	}
	booked, err := o.findUnfinishedOperation(input.Seq)
	if err != nil {
		return db.OperationLog{}, err
	}
	log := db.OperationLog{
		ID: uuid.Must(uuid.NewV7()), CompanyID: o.CompanyID, SiteID: o.SiteID, WoID: o.ID, Seq: input.Seq, UserID: tx.Actor.UserID,
		Event: string(input.Event), GoodQty: optional.Get(input.GoodQty), ScrapQty: optional.Get(input.ScrapQty),
		IsFinal: isFinal, WorkCentreID: booked.WorkCentreID, BackflushedQtys: []byte("{}"), At: at,
	}
	if log.ScrapQty.IsPositive() {
		log.ScrapReason = optional.TrimText(input.ScrapReason)
	}
	return log, o.checkLogQuantities(booked, log)
}

// isCompletedAfter lets a phone that was offline deliver an earlier operation's work after another phone finished the order.
func (o *order) isCompletedAfter(at time.Time) bool {
	return o.hasStatus(productionapi.WorkOrderStatusCompleted) && o.EndedAt.After(at)
}

func (o *order) checkLogQuantities(booked *operation, log db.OperationLog) error {
	if err := o.item.CheckQty("good_qty", log.GoodQty); err != nil {
		return err
	}
	if err := o.item.CheckQty("scrap_qty", log.ScrapQty); err != nil {
		return err
	}
	goodQty, scrapQty := booked.GoodQty.Add(log.GoodQty), booked.ScrapQty.Add(log.ScrapQty)
	maxQty := o.Qty.Mul(maxOutputRatio)
	switch logEvent := productionapi.OperationEvent(log.Event); {
	case logEvent == productionapi.OperationEventStart && log.GoodQty.Add(log.ScrapQty).IsPositive():
		return apperror.Invalid("event", "start_with_qty", "event start takes no good_qty or scrap_qty")
	case logEvent == productionapi.OperationEventComplete && goodQty.Add(scrapQty).IsZero():
		return apperror.Invalid("good_qty", "nothing_booked", "completing operation %d needs a good_qty or scrap_qty above 0", log.Seq)
	case goodQty.GreaterThan(maxQty):
		return apperror.Conflict("over_production", "operation %d would have %s good, and 110%% of the order is %s", log.Seq, goodQty, maxQty).
			WithValue("number", o.Number).WithValue("total_qty", goodQty).WithValue("max_qty", maxQty).WithField("good_qty")
	default:
		return nil
	}
}

func insertLog(ctx context.Context, tx *database.Tx, log db.OperationLog) error {
	site, err := tx.Actor.GetSite(log.SiteID)
	if err != nil {
		return err
	}
	return db.New(tx).InsertOperationLog(ctx, db.InsertOperationLogParams{
		ID: log.ID, CompanyID: log.CompanyID, SiteID: log.SiteID, WoID: log.WoID, Seq: log.Seq, UserID: log.UserID, Event: log.Event,
		GoodQty: log.GoodQty, ScrapQty: log.ScrapQty, ScrapReason: log.ScrapReason, IsFinal: log.IsFinal, WorkCentreID: log.WorkCentreID,
		Lot: log.Lot, MaterialValue: log.MaterialValue, RoutingCost: log.RoutingCost, BackflushedQtys: log.BackflushedQtys, At: log.At,
		SiteDate: site.GetDate(log.At),
	})
}
