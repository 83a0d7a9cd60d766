package inventory

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/catalog"
	"taktline/server/internal/inventory/internal/db"
	"taktline/server/internal/inventory/internal/ledger"
	"taktline/server/internal/inventory/inventoryapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
)

// CreateStockTransfer moves stock between two locations, at one or two of the actor's sites.
func CreateStockTransfer(ctx context.Context, tx *database.Tx, input inventoryapi.StockTransferInput) (inventoryapi.StockTransfer, error) {
	id := uuid.Must(uuid.NewV7())
	if err := postTransfer(ctx, tx, id, input); err != nil {
		return inventoryapi.StockTransfer{}, err
	}
	return getStockTransfer(ctx, tx, id)
}

func postTransfer(ctx context.Context, tx *database.Tx, id uuid.UUID, input inventoryapi.StockTransferInput) error {
	item, err := catalog.LoadItem(ctx, tx, input.ItemID)
	if err != nil {
		return err
	}
	source, err := loadLocation(ctx, tx, input.FromLocationID, "from_location_id")
	if err != nil {
		return err
	}
	target, err := loadActiveLocation(ctx, tx, input.ToLocationID, "to_location_id")
	if err != nil {
		return err
	}
	if source.ID == target.ID {
		return apperror.Invalid("to_location_id", "same_location", "to_location_id equals from_location_id")
	}
	if err := checkStockQty(item, input.Qty, "item_id", "qty"); err != nil {
		return err
	}
	at := ResolveOccurredAt(tx, input.OccurredAt)
	set, err := lockStock(ctx, tx, []uuid.UUID{item.ID}, []uuid.UUID{source.SiteID, target.SiteID}, at)
	if err != nil {
		return err
	}
	lot := optional.TrimText(input.Lot)
	origin := ledger.Origin{
		Reason: string(inventoryapi.StockMoveReasonTransfer), RefType: commonapi.RecordTypeStockTransfer, RefID: id,
		RefLabel: source.Code + " → " + target.Code, At: at,
	}
	movedQty := set.Transfer(origin, ledger.Transfer{
		Demand:            ledger.Demand{Qty: input.Qty, LocationID: source.ID, Lot: lot},
		Source:            set.getPosition(item.ID, source.SiteID),
		Target:            set.getPosition(item.ID, target.SiteID),
		TargetLocationID:  target.ID,
		IsQuarantineFirst: optional.Get(input.QuarantineFirst),
	})
	if err := checkShortage(item, lot, source.Code, input.Qty, movedQty); err != nil {
		return err
	}
	if err := set.save(ctx); err != nil {
		return err
	}
	tx.Publish(commonapi.RecordTypeStockTransfer, event.Created, id, source.SiteID)
	return db.New(tx).InsertTransfer(ctx, db.InsertTransferParams{
		ID: id, CompanyID: tx.Actor.CompanyID, SiteID: source.SiteID, ToSiteID: target.SiteID, ItemID: item.ID,
		FromLocationID: source.ID, ToLocationID: target.ID, Qty: input.Qty, At: at, UserID: optional.OmitZero(tx.Actor.UserID),
	})
}

func reverseStockTransfer(ctx context.Context, tx *database.Tx, id uuid.UUID, input commonapi.StockReversalInput) (inventoryapi.StockTransfer, error) {
	transfer, err := getStockTransfer(ctx, tx, id)
	if err != nil {
		return transfer, err
	}
	rowCount, err := db.New(tx).MarkTransferReversed(ctx, db.MarkTransferReversedParams{ID: id, CompanyID: tx.Actor.CompanyID, Reason: strings.TrimSpace(input.Reason)})
	if err != nil {
		return transfer, err
	}
	if err := publishReversal(tx, commonapi.RecordTypeStockTransfer, id, transfer.SiteID, rowCount); err != nil {
		return transfer, err
	}
	if err := ReverseMoves(ctx, tx, id, uuid.Nil, Correction{KeepCountedQty: input.KeepCountedQty}); err != nil {
		return transfer, err
	}
	return getStockTransfer(ctx, tx, id)
}
