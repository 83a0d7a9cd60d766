package quality

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/quality/internal/db"
	"taktline/server/internal/quality/qualityapi"
)

// createRecall quarantines a lot and every lot made from it, also at the sites that the actor cannot access.
func createRecall(ctx context.Context, tx *database.Tx, input qualityapi.RecallInput) (qualityapi.Recall, error) {
	root := inventory.LotKey{ItemID: input.ItemID, Lot: strings.TrimSpace(input.Lot)}
	if err := db.New(tx).LockRecalls(ctx, db.LockRecallsParams{CompanyID: tx.Actor.CompanyID}); err != nil {
		return qualityapi.Recall{}, err
	}
	graph, err := loadLotGraph(ctx, tx, root, true)
	if err != nil {
		return qualityapi.Recall{}, err
	}
	openRecall, err := findOpenRecall(ctx, tx, root)
	if err != nil {
		return qualityapi.Recall{}, err
	}
	if openRecall != nil {
		return qualityapi.Recall{}, apperror.Conflict("already_recalled", "%s already holds lot %s", openRecall.Label, root.Lot).
			WithValue("number", openRecall.Label)
	}
	recall, err := insertRecall(ctx, tx, graph.lots, db.InsertNonConformanceParams{
		SiteID: graph.listVisibleFlows(root)[0].SiteID, Qty: graph.computeBalance(root).OnHandQty, Description: strings.TrimSpace(input.Reason),
	})
	if err != nil {
		return qualityapi.Recall{}, err
	}
	// A shipment may have committed between the first read and the hold.
	if graph, err = loadLotGraph(ctx, tx, root, true); err != nil {
		return qualityapi.Recall{}, err
	}
	return qualityapi.Recall{ID: recall.ID, Number: recall.Number, Scope: buildRecallScope(graph, tx.Actor)}, nil
}

// HoldRecalledStock quarantines the output and returned material that this transaction has posted for a work order,
// if the order holds material of a recalled lot. It opens a new non-conformance if the recall already has a disposition.
func HoldRecalledStock(ctx context.Context, tx *database.Tx, workOrderID uuid.UUID) error {
	queries := db.New(tx)
	if err := queries.LockRecallsShared(ctx, db.LockRecallsSharedParams{CompanyID: tx.Actor.CompanyID}); err != nil {
		return err
	}
	arrivals, err := queries.ListUnheldRecalledStock(ctx, db.ListUnheldRecalledStockParams{CompanyID: tx.Actor.CompanyID, WorkOrderID: workOrderID})
	if err != nil {
		return err
	}
	for _, arrival := range arrivals {
		lots := []inventory.LotKey{{ItemID: arrival.ItemID, Lot: arrival.Lot}}
		if arrival.Disposition == string(qualityapi.DispositionOpen) {
			err = holdRecalledLots(ctx, tx, arrival.RecallID, lots)
			tx.Publish(commonapi.RecordTypeNonConformance, event.Updated, arrival.RecallID, arrival.SiteID)
		} else {
			_, err = insertRecall(ctx, tx, lots, db.InsertNonConformanceParams{
				SiteID: arrival.SiteID, Qty: arrival.Qty, Description: describeFollowUp(arrival.Number, arrival.Description),
			})
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func separateRecalledLot(ctx context.Context, tx *database.Tx, id uuid.UUID, input qualityapi.RecalledLotInput) (qualityapi.NonConformance, error) {
	queries := db.New(tx)
	if err := queries.LockRecalls(ctx, db.LockRecallsParams{CompanyID: tx.Actor.CompanyID}); err != nil {
		return qualityapi.NonConformance{}, err
	}
	recall, held, err := lockUndecided(ctx, tx, id, "separate a lot from")
	if err != nil {
		return qualityapi.NonConformance{}, err
	}
	lot := inventory.LotKey{ItemID: input.ItemID, Lot: input.Lot}
	lotStock := held.filterLot(lot)
	if len(lotStock) == 0 || held.countLots() < 2 {
		return qualityapi.NonConformance{}, apperror.Conflict("lot_not_separable", "%s does not hold lot %s beside another lot", recall.Number, lot.Lot)
	}
	separated, err := insertRecall(ctx, tx, []inventory.LotKey{lot}, db.InsertNonConformanceParams{
		SiteID: lotStock[0].SiteID, Qty: lotStock.sumQty(), Description: describeFollowUp(recall.Number, recall.Description),
	})
	if err != nil {
		return qualityapi.NonConformance{}, err
	}
	if err := removeRecalledLot(ctx, tx, id, lot); err != nil {
		return qualityapi.NonConformance{}, err
	}
	tx.Publish(commonapi.RecordTypeNonConformance, event.Updated, id, recall.SiteID)
	return getNonConformance(ctx, tx, separated.ID)
}

// removeRecalledLot releases all of a recall's holds and holds its other lots again.
func removeRecalledLot(ctx context.Context, tx *database.Tx, recallID uuid.UUID, lot inventory.LotKey) error {
	queries := db.New(tx)
	err := queries.DeleteRecalledLot(ctx, db.DeleteRecalledLotParams{
		CompanyID: tx.Actor.CompanyID, NonConformanceID: recallID, ItemID: lot.ItemID, Lot: lot.Lot,
	})
	if err != nil {
		return err
	}
	rows, err := queries.ListRecalledLots(ctx, db.ListRecalledLotsParams{CompanyID: tx.Actor.CompanyID, NonConformanceID: recallID})
	if err != nil {
		return err
	}
	remainingLots := make([]inventory.LotKey, len(rows))
	for index, row := range rows {
		remainingLots[index] = inventory.LotKey(row)
	}
	if err := inventory.ReleaseHolds(ctx, tx, recallID); err != nil {
		return err
	}
	return inventory.HoldWholeLots(ctx, tx, buildHoldRef(recallID), remainingLots)
}

// insertRecall inserts row as the non-conformance of lots[0], and holds all of lots under it.
func insertRecall(ctx context.Context, tx *database.Tx, lots []inventory.LotKey, row db.InsertNonConformanceParams) (db.InsertNonConformanceParams, error) {
	row.ItemID, row.Lot, row.IsRecall = &lots[0].ItemID, lots[0].Lot, true
	row, err := insertNonConformance(ctx, tx, row)
	if err != nil {
		return row, err
	}
	return row, holdRecalledLots(ctx, tx, row.ID, lots)
}

func holdRecalledLots(ctx context.Context, tx *database.Tx, recallID uuid.UUID, lots []inventory.LotKey) error {
	itemIDs, codes := splitLotKeys(lots)
	err := db.New(tx).InsertRecalledLots(ctx, db.InsertRecalledLotsParams{
		CompanyID: tx.Actor.CompanyID, NonConformanceID: recallID, ItemIds: itemIDs, Lots: codes,
	})
	if err != nil {
		return err
	}
	return inventory.HoldWholeLots(ctx, tx, buildHoldRef(recallID), lots)
}

// findOpenRecall returns nil if no open recall at the actor's sites holds the lot.
func findOpenRecall(ctx context.Context, tx *database.Tx, lot inventory.LotKey) (*commonapi.RecordLink, error) {
	recalls, err := db.New(tx).ListOpenRecallsOfLot(ctx, db.ListOpenRecallsOfLotParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ItemID: lot.ItemID, Lot: lot.Lot,
	})
	if len(recalls) == 0 {
		return nil, err
	}
	return &commonapi.RecordLink{Type: commonapi.RecordTypeNonConformance, ID: recalls[0].ID, Label: recalls[0].Number}, nil
}

func describeFollowUp(recallNumber, recallDescription string) string {
	return fmt.Sprintf("From recall %s: %s", recallNumber, recallDescription)
}
