package sales

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/sales/internal/db"
	"taktline/server/internal/sales/salesapi"
)

func listShipments(ctx context.Context, tx *database.Tx, filter salesapi.ListShipmentsParams) (salesapi.ShipmentPage, error) {
	loadRows := func(page paging.SitePage) ([]db.ListShipmentsRow, error) {
		return db.New(tx).ListShipments(ctx, db.ListShipmentsParams{
			CompanyID:    tx.Actor.CompanyID,
			SiteIds:      page.SiteIDs,
			SalesOrderID: filter.SalesOrderID,
			Pattern:      paging.BuildSearchPattern(filter.Q),
			AfterID:      page.AfterID,
			RowLimit:     page.RowLimit,
		})
	}
	rows, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(row db.ListShipmentsRow) uuid.UUID { return row.Shipment.ID })
	shipments := make([]salesapi.ShipmentRow, len(rows))
	for index, row := range rows {
		shipments[index] = salesapi.ShipmentRow{
			ID:                row.Shipment.ID,
			Number:            row.Shipment.Number,
			SiteID:            row.Shipment.SiteID,
			SalesOrderID:      row.Shipment.SalesOrderID,
			SalesOrderNumber:  row.SalesOrderNumber,
			CustomerID:        row.CustomerID,
			CustomerName:      row.CustomerName,
			Carrier:           row.Shipment.Carrier,
			TrackingReference: row.Shipment.TrackingReference,
			At:                row.Shipment.At,
			ReversedAt:        row.Shipment.ReversedAt,
		}
	}
	return salesapi.ShipmentPage{Data: shipments, NextCursor: nextCursor}, err
}

func loadShipment(ctx context.Context, tx *database.Tx, id uuid.UUID) (db.GetShipmentRow, error) {
	row, err := db.New(tx).GetShipment(ctx, db.GetShipmentParams{ID: id, CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs()})
	return row, database.MapNoRows(err, commonapi.RecordTypeShipment, id)
}

func getShipment(ctx context.Context, tx *database.Tx, id uuid.UUID) (salesapi.Shipment, error) {
	row, err := loadShipment(ctx, tx, id)
	if err != nil {
		return salesapi.Shipment{}, err
	}
	lots, err := db.New(tx).ListShipmentLots(ctx, db.ListShipmentLotsParams{ShipmentID: id, CompanyID: tx.Actor.CompanyID})
	stored := row.Shipment
	shipment := salesapi.Shipment{
		ID:                id,
		Number:            stored.Number,
		SiteID:            stored.SiteID,
		SalesOrderID:      stored.SalesOrderID,
		SalesOrderNumber:  row.SalesOrderNumber,
		CustomerID:        row.CustomerID,
		CustomerName:      row.CustomerName,
		CustomerEmail:     optional.OmitZero(row.CustomerEmail),
		CustomerReference: row.CustomerReference,
		ShippingAddress:   stored.ShippingAddress,
		Carrier:           stored.Carrier,
		TrackingReference: stored.TrackingReference,
		At:                stored.At,
		ReversedAt:        stored.ReversedAt,
		ReversalReason:    stored.ReversalReason,
		Lines:             groupShipmentLots(lots),
		Version:           stored.Version,
		AllowedActions:    listShipmentActions(tx.Actor, row),
	}
	if tx.Actor.CanRead(commonapi.RecordTypeInvoice) {
		shipment.InvoiceID, shipment.InvoiceNumber = stored.InvoiceID, row.InvoiceNumber
	}
	return shipment, err
}

// groupShipmentLots turns rows that are sorted by line into lines with their lots.
func groupShipmentLots(rows []db.ListShipmentLotsRow) []salesapi.ShipmentLine {
	lines := []salesapi.ShipmentLine{}
	for _, row := range rows {
		if len(lines) == 0 || lines[len(lines)-1].ID != row.ID {
			lines = append(lines, salesapi.ShipmentLine{
				ID:               row.ID,
				SalesOrderLineID: row.SalesOrderLineID,
				ItemID:           row.ItemID,
				Sku:              row.Sku,
				ItemName:         row.ItemName,
				Unit:             row.Unit,
				Qty:              row.Qty,
				Lots:             []salesapi.ShipmentLot{},
			})
		}
		if line := &lines[len(lines)-1]; row.Lot != nil {
			line.Lots = append(line.Lots, salesapi.ShipmentLot{Lot: *row.Lot, LocationCode: *row.LocationCode, Qty: *row.LotQty})
		}
	}
	return lines
}

func listShipmentActions(actor *access.Actor, row db.GetShipmentRow) []salesapi.ShipmentAction {
	isPosted := row.Shipment.ReversedAt == nil
	canWrite := actor.Can(commonapi.PermissionShipmentWrite)
	return access.ListActions(
		access.AllowIf(salesapi.ShipmentActionEdit, isPosted && canWrite),
		access.AllowIf(salesapi.ShipmentActionReverse, isPosted && !row.IsInvoiced && actor.Can(commonapi.PermissionStockReverse)),
		access.AllowIf(salesapi.ShipmentActionSend, isPosted && (canWrite || actor.Can(commonapi.PermissionSoWrite))),
	)
}
