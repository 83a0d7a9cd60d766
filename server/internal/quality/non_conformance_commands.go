package quality

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/numbering"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/quality/internal/db"
	"taktline/server/internal/quality/qualityapi"
)

// createNonConformance opens a non-conformance by hand, and quarantines its stock if it names a lot.
func createNonConformance(ctx context.Context, tx *database.Tx, input qualityapi.NonConformanceInput) (qualityapi.NonConformance, error) {
	row := db.InsertNonConformanceParams{
		SiteID: input.SiteID, ItemID: input.ItemID, Lot: optional.TrimText(input.Lot), Description: strings.TrimSpace(input.Description),
	}
	var err error
	switch {
	case row.Lot == "" && input.Qty != nil:
		err = apperror.Invalid("lot", "required", "qty needs a lot")
	case row.Lot != "" && input.ItemID == nil:
		err = apperror.Invalid("item_id", "required", "lot needs an item_id")
	case row.Lot != "":
		row.Qty, err = resolveHoldQty(ctx, tx, input.SiteID, inventory.LotKey{ItemID: *input.ItemID, Lot: row.Lot}, input.Qty)
	}
	if err != nil {
		return qualityapi.NonConformance{}, err
	}
	if row, err = insertNonConformance(ctx, tx, row); err != nil {
		return qualityapi.NonConformance{}, err
	}
	if row.Lot != "" {
		hold := inventory.HoldLine{ItemID: *row.ItemID, Lot: row.Lot, Qty: row.Qty, Ref: buildHoldRef(row.ID)}
		if err := inventory.HoldStock(ctx, tx, row.SiteID, []inventory.HoldLine{hold}); err != nil {
			return qualityapi.NonConformance{}, err
		}
	}
	return getNonConformance(ctx, tx, row.ID)
}

// insertNonConformance completes row with its id, number and creator, and returns it. It holds no stock.
func insertNonConformance(ctx context.Context, tx *database.Tx, row db.InsertNonConformanceParams) (db.InsertNonConformanceParams, error) {
	site, err := tx.Actor.GetSite(row.SiteID)
	if err != nil {
		return row, err
	}
	if row.Number, err = numbering.TakeNumber(ctx, tx, numbering.NonConformance, site.GetDate(tx.Now)); err != nil {
		return row, err
	}
	row.ID, row.CompanyID, row.CreatedBy = uuid.Must(uuid.NewV7()), tx.Actor.CompanyID, optional.OmitZero(tx.Actor.UserID)
	tx.Publish(commonapi.RecordTypeNonConformance, event.Created, row.ID, row.SiteID)
	return row, db.New(tx).InsertNonConformance(ctx, row)
}

func scrapNonConformance(ctx context.Context, tx *database.Tx, id uuid.UUID, note string) (qualityapi.NonConformance, error) {
	finding, _, err := lockUndecided(ctx, tx, id, "scrap")
	if err != nil {
		return qualityapi.NonConformance{}, err
	}
	if _, err := inventory.RemoveHeldStock(ctx, tx, buildPosting(tx, finding, inventory.ReasonScrap), id, nil); err != nil {
		return qualityapi.NonConformance{}, err
	}
	if err := closeNonConformance(ctx, tx, finding, qualityapi.DispositionScrap, note); err != nil {
		return qualityapi.NonConformance{}, err
	}
	return getNonConformance(ctx, tx, id)
}

func acceptNonConformance(ctx context.Context, tx *database.Tx, id uuid.UUID, note string) (qualityapi.NonConformance, error) {
	finding, _, err := lockUndecided(ctx, tx, id, "accept")
	if err != nil {
		return qualityapi.NonConformance{}, err
	}
	if err := inventory.ReleaseHolds(ctx, tx, id); err != nil {
		return qualityapi.NonConformance{}, err
	}
	if err := closeNonConformance(ctx, tx, finding, qualityapi.DispositionUseAsIs, note); err != nil {
		return qualityapi.NonConformance{}, err
	}
	return getNonConformance(ctx, tx, id)
}

func closeNonConformance(ctx context.Context, tx *database.Tx, finding db.NonConformance, disposition qualityapi.Disposition, note string) error {
	tx.Publish(commonapi.RecordTypeNonConformance, verbClosed, finding.ID, finding.SiteID)
	return db.New(tx).SetDisposition(ctx, db.SetDispositionParams{
		ID: finding.ID, CompanyID: finding.CompanyID, Disposition: string(disposition), DispositionNote: strings.TrimSpace(note), ClosedAt: &tx.Now,
	})
}

func lockNonConformance(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.NonConformance, error) {
	finding, err := db.New(tx).LockNonConformance(ctx, db.LockNonConformanceParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	return finding, database.MapNoRows(err, commonapi.RecordTypeNonConformance, id)
}

// lockUndecided locks a non-conformance that has no disposition yet and whose held stock the actor can access.
func lockUndecided(ctx context.Context, tx *database.Tx, id uuid.UUID, command string) (db.NonConformance, heldStock, error) {
	finding, err := lockNonConformance(ctx, tx, id)
	if err != nil {
		return finding, nil, err
	}
	if finding.Disposition != string(qualityapi.DispositionOpen) {
		return finding, nil, apperror.InvalidStatus(command, finding.Number, finding.Disposition)
	}
	held, err := loadHeldStock(ctx, tx, id)
	if err != nil {
		return finding, nil, err
	}
	return finding, held, held.requireAccess(tx.Actor)
}

func buildPosting(tx *database.Tx, finding db.NonConformance, reason inventory.Reason) inventory.Posting {
	return inventory.Posting{
		SiteID: finding.SiteID, Reason: reason, RefType: commonapi.RecordTypeNonConformance, RefID: finding.ID, RefLabel: finding.Number, At: tx.Now,
	}
}
