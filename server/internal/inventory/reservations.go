package inventory

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/inventory/internal/ledger"
	"taktline/server/internal/platform/database"
)

// Reservation names a sales order line and the most that may be reserved for it in total.
type Reservation struct {
	SalesOrderID, SalesOrderLineID, ItemID uuid.UUID
	MaxQty                                 decimal.Decimal
}

// ReserveStock raises each line's reservation toward MaxQty, in the order of lines, as far as stock allows.
func ReserveStock(ctx context.Context, tx *database.Tx, siteID uuid.UUID, lines []Reservation) error {
	return changeReservations(ctx, tx, siteID, lines, func(position *ledger.Position, line Reservation) {
		position.Reserve(line.SalesOrderID, line.SalesOrderLineID, line.MaxQty)
	})
}

// LimitReservations lowers each line's reservation to MaxQty. A MaxQty of 0 releases it.
func LimitReservations(ctx context.Context, tx *database.Tx, siteID uuid.UUID, lines []Reservation) error {
	return changeReservations(ctx, tx, siteID, lines, func(position *ledger.Position, line Reservation) {
		position.LimitReservation(line.SalesOrderLineID, line.MaxQty)
	})
}

func changeReservations(ctx context.Context, tx *database.Tx, siteID uuid.UUID, lines []Reservation, change func(*ledger.Position, Reservation)) error {
	set, err := lockSiteStock(ctx, tx, siteID, collectIDs(lines, func(line Reservation) uuid.UUID { return line.ItemID }), tx.Now)
	if err != nil {
		return err
	}
	for _, line := range lines {
		if position := set.getPosition(line.ItemID, siteID); position != nil {
			change(position, line)
		}
	}
	return set.save(ctx)
}
