package production

import (
	"context"

	"taktline/server/internal/inventory"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/production/internal/db"
	"taktline/server/internal/quality/qualityapi"
)

// reserveInspectedOutput reserves output for its sales line when an inspection releases it,
// because the booking could not reserve quarantined stock.
func reserveInspectedOutput(ctx context.Context, tx *database.Tx, events []event.Event) error {
	for _, published := range events {
		status := qualityapi.InspectionStatus(published.Verb)
		if published.RecordType != commonapi.RecordTypeInspection || (status != qualityapi.InspectionStatusPassed && status != qualityapi.InspectionStatusFailed) {
			continue
		}
		outputs, err := db.New(tx).ListInspectedOutput(ctx, db.ListInspectedOutputParams{InspectionID: published.RecordID, CompanyID: tx.Actor.CompanyID})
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
