package production

import (
	"context"
	"slices"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/production/internal/db"
)

var qualityDecisionEvents = []string{"inspection.passed", "inspection.failed", "non_conformance.closed"}

// reserveAcceptedOutput is the subscriber that reserves output for its sales line when an inspection or a disposition
// releases it, because the booking could not reserve quarantined stock.
func reserveAcceptedOutput(ctx context.Context, tx *database.Tx, events []event.Event) error {
	for _, published := range events {
		if !slices.Contains(qualityDecisionEvents, published.Name()) {
			continue
		}
		outputs, err := db.New(tx).ListAcceptedOutput(ctx, db.ListAcceptedOutputParams{RecordID: published.RecordID, CompanyID: tx.Actor.CompanyID})
		if err != nil {
			return err
		}
		for _, output := range outputs {
			err := inventory.ReserveStock(ctx, tx, output.SiteID, []inventory.Reservation{{
				SalesOrderID: output.SalesOrderID, SalesOrderLineID: output.SalesOrderLineID, ItemID: output.ItemID, MaxQty: output.MaxReservedQty,
			}})
			if err != nil {
				return err
			}
			tx.Publish(commonapi.RecordTypeSalesOrder, event.Updated, output.SalesOrderID, output.SiteID)
		}
	}
	return nil
}
