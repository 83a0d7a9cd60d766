package dataexchange

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/dataexchange/dataexchangeapi"
	"taktline/server/internal/dataexchange/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/csvexport"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

type cells = []csvexport.Cell

var (
	textCell   = csvexport.Text
	numberCell = csvexport.Number
)

func integerCell(integer int32) csvexport.Cell { return numberCell(decimal.NewFromInt32(integer)) }

func exportFile(ctx context.Context, tx *database.Tx, importType dataexchangeapi.ImportType, siteID uuid.UUID) ([]byte, error) {
	definition := formats[importType]
	if err := tx.Actor.Require(definition.readPermission); err != nil {
		return nil, err
	}
	site, err := resolveSite(tx.Actor, definition, siteID)
	if err != nil {
		return nil, err
	}
	rows, err := definition.exportRows(ctx, tx, site)
	if err != nil {
		return nil, err
	}
	return encodeFile(tx.Actor, definition, rows)
}

// encodeFile leaves out the columns that the actor may not see.
func encodeFile(actor *access.Actor, definition format, rows []cells) ([]byte, error) {
	var header []string
	for _, column := range definition.fields {
		if column.isVisibleTo(actor) {
			header = append(header, column.name)
			continue
		}
		for index, row := range rows {
			rows[index] = slices.Delete(row, len(header), len(header)+1)
		}
	}
	return csvexport.Encode(header, rows)
}

func convertRows[Row any](rows []Row, convertRow func(Row) cells) []cells {
	converted := make([]cells, len(rows))
	for index, row := range rows {
		converted[index] = convertRow(row)
	}
	return converted
}

func exportPartners(ctx context.Context, tx *database.Tx, _ access.Site) ([]cells, error) {
	rows, err := db.New(tx).ListActivePartners(ctx, db.ListActivePartnersParams{CompanyID: tx.Actor.CompanyID})
	return convertRows(rows, func(row db.ListActivePartnersRow) cells {
		var taxRate csvexport.Cell
		if row.TaxRatePct != nil {
			taxRate = numberCell(*row.TaxRatePct)
		}
		return cells{
			textCell(row.Name), textCell(row.Kind), integerCell(row.TermsDays), textCell(row.BillingAddress),
			textCell(row.ShippingAddress), textCell(row.TaxID), taxRate,
		}
	}), err
}

func exportItems(ctx context.Context, tx *database.Tx, _ access.Site) ([]cells, error) {
	rows, err := db.New(tx).ListActiveItems(ctx, db.ListActiveItemsParams{CompanyID: tx.Actor.CompanyID})
	return convertRows(rows, func(row db.ListActiveItemsRow) cells {
		return cells{
			textCell(row.Sku), textCell(row.Name), textCell(row.Type), textCell(row.Unit), textCell(row.HasIntegerQty),
			numberCell(row.ReorderPoint), numberCell(row.SafetyStock), integerCell(row.LeadTimeDays), numberCell(row.Cost),
			numberCell(row.Price), textCell(optional.Get(row.SupplierName)), numberCell(row.MinOrderQty),
			numberCell(row.OrderMultiple), textCell(optional.Get(row.Barcode)),
		}
	}), err
}

func exportWorkCentres(ctx context.Context, tx *database.Tx, site access.Site) ([]cells, error) {
	rows, err := db.New(tx).ListWorkCentres(ctx, db.ListWorkCentresParams{CompanyID: tx.Actor.CompanyID, SiteID: site.ID})
	rows = slices.DeleteFunc(rows, func(row db.ListWorkCentresRow) bool { return row.Archived })
	return convertRows(rows, func(row db.ListWorkCentresRow) cells {
		return cells{textCell(row.Name), integerCell(row.CapacityMinPerDay), numberCell(row.HourlyRate)}
	}), err
}

func exportBomLines(ctx context.Context, tx *database.Tx, _ access.Site) ([]cells, error) {
	rows, err := db.New(tx).ListReleasedBomLines(ctx, db.ListReleasedBomLinesParams{CompanyID: tx.Actor.CompanyID})
	return convertRows(rows, func(row db.ListReleasedBomLinesRow) cells {
		return cells{textCell(row.ParentSku), textCell(row.ComponentSku), numberCell(row.QtyPer), numberCell(row.ScrapPct)}
	}), err
}

func exportBomOperations(ctx context.Context, tx *database.Tx, site access.Site) ([]cells, error) {
	rows, err := db.New(tx).ListReleasedBomOperations(ctx, db.ListReleasedBomOperationsParams{CompanyID: tx.Actor.CompanyID, SiteID: site.ID})
	return convertRows(rows, func(row db.ListReleasedBomOperationsRow) cells {
		return cells{textCell(row.ParentSku), integerCell(row.Seq), textCell(row.Name), textCell(row.WorkCentreName), numberCell(row.MinutesPerUnit)}
	}), err
}

func exportStock(ctx context.Context, tx *database.Tx, site access.Site) ([]cells, error) {
	rows, err := db.New(tx).ListStock(ctx, db.ListStockParams{CompanyID: tx.Actor.CompanyID, SiteID: site.ID})
	return convertRows(rows, func(row db.ListStockRow) cells {
		return cells{textCell(row.Sku), textCell(row.LocationCode), textCell(row.Lot), numberCell(row.Qty)}
	}), err
}

func exportSalesOrders(ctx context.Context, tx *database.Tx, site access.Site) ([]cells, error) {
	rows, err := db.New(tx).ListOpenOrderLines(ctx, db.ListOpenOrderLinesParams{CompanyID: tx.Actor.CompanyID, SiteID: site.ID})
	return convertRows(rows, func(row db.ListOpenOrderLinesRow) cells {
		return cells{
			textCell(row.OrderRef), textCell(row.CustomerName), textCell(row.PromisedDate.String()), {}, textCell(row.Sku),
			numberCell(row.Qty), numberCell(row.Price), numberCell(row.DiscountPct),
		}
	}), err
}
