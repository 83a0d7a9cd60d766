package production

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/engineering"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/money"
	"taktline/server/internal/production/internal/db"
)

// defaultOperationSeq is the seq of the one operation that a BOM without operations gives.
const defaultOperationSeq = 10

// bomCopier copies released BOMs into work orders of one site.
type bomCopier struct {
	tx              *database.Tx
	bomIDsByItemID  map[uuid.UUID]uuid.UUID
	linesByBomID    map[uuid.UUID][]db.ListStockBomLinesRow
	routingsByBomID map[uuid.UUID][]db.ListSiteBomOperationsRow
	components      []db.InsertComponentsParams
	operations      []db.InsertOperationsParams
}

func loadBomCopier(ctx context.Context, tx *database.Tx, siteID uuid.UUID, itemIDs []uuid.UUID) (*bomCopier, error) {
	queries, companyID := db.New(tx), tx.Actor.CompanyID
	copier := &bomCopier{
		tx:              tx,
		bomIDsByItemID:  map[uuid.UUID]uuid.UUID{},
		linesByBomID:    map[uuid.UUID][]db.ListStockBomLinesRow{},
		routingsByBomID: map[uuid.UUID][]db.ListSiteBomOperationsRow{},
	}
	boms, err := queries.ListReleasedBoms(ctx, db.ListReleasedBomsParams{CompanyID: companyID, ItemIds: itemIDs})
	if err != nil {
		return nil, err
	}
	bomIDs := make([]uuid.UUID, len(boms))
	for index, bom := range boms {
		copier.bomIDsByItemID[bom.ItemID], bomIDs[index] = bom.ID, bom.ID
	}
	lines, err := queries.ListStockBomLines(ctx, db.ListStockBomLinesParams{CompanyID: companyID, SiteID: siteID, BomIds: bomIDs})
	if err != nil {
		return nil, err
	}
	for _, line := range lines {
		copier.linesByBomID[line.BomID] = append(copier.linesByBomID[line.BomID], line)
	}
	routings, err := queries.ListSiteBomOperations(ctx, db.ListSiteBomOperationsParams{CompanyID: companyID, SiteID: siteID, BomIds: bomIDs})
	for _, routing := range routings {
		copier.routingsByBomID[routing.BomID] = append(copier.routingsByBomID[routing.BomID], routing)
	}
	return copier, err
}

// copyBom prepares the components and operations of an order for qty of item, and returns the BOM's id.
func (c *bomCopier) copyBom(orderID uuid.UUID, item catalog.Item, qty decimal.Decimal) (uuid.UUID, error) {
	if err := item.CheckQty("qty", qty); err != nil {
		return uuid.Nil, err
	}
	bomID, isReleased := c.bomIDsByItemID[item.ID]
	if !isReleased {
		return uuid.Nil, apperror.Conflict("no_released_bom", "item %s has no released BOM", item.Sku).
			WithValue("sku", item.Sku).WithField("item_id")
	}
	c.copyLines(orderID, c.linesByBomID[bomID], qty)
	routings := c.routingsByBomID[bomID]
	if len(routings) == 0 {
		routings = []db.ListSiteBomOperationsRow{{Seq: defaultOperationSeq}}
	}
	for _, routing := range routings {
		c.operations = append(c.operations, db.InsertOperationsParams{
			CompanyID: c.tx.Actor.CompanyID, WoID: orderID, Seq: routing.Seq, Name: routing.Name,
			WorkCentreID: routing.WorkCentreID, MinutesPerUnit: routing.MinutesPerUnit, HourlyRate: routing.HourlyRate,
		})
	}
	return bomID, nil
}

// copyLines rounds each line on its own, then merges the lines of one item into one component.
func (c *bomCopier) copyLines(orderID uuid.UUID, lines []db.ListStockBomLinesRow, qty decimal.Decimal) {
	indexesByItemID := make(map[uuid.UUID]int, len(lines))
	for position, line := range lines {
		index, isCopied := indexesByItemID[line.ItemID]
		if !isCopied {
			index = len(c.components)
			indexesByItemID[line.ItemID] = index
			c.components = append(c.components, db.InsertComponentsParams{
				ID: uuid.Must(uuid.NewV7()), CompanyID: c.tx.Actor.CompanyID, WoID: orderID, Position: int32(position), ItemID: line.ItemID,
			})
		}
		merged := &c.components[index]
		weightedScrapPct := merged.QtyPer.Mul(merged.ScrapPct).Add(line.QtyPer.Mul(line.ScrapPct))
		merged.QtyPer = merged.QtyPer.Add(line.QtyPer)
		merged.ScrapPct = weightedScrapPct.DivRound(merged.QtyPer, money.QuantityPlaces)
		merged.RequiredQty = merged.RequiredQty.Add(engineering.ComputeRequiredQty(qty, line.QtyPer, line.ScrapPct, line.HasIntegerQty))
		merged.PlannedCost = c.tx.Actor.Currency.Round(merged.RequiredQty.Mul(line.UnitCost))
	}
}

// insertCopies stores what copyBom prepared. The orders must exist.
func (c *bomCopier) insertCopies(ctx context.Context) error {
	if _, err := db.New(c.tx).InsertComponents(ctx, c.components); err != nil {
		return err
	}
	_, err := db.New(c.tx).InsertOperations(ctx, c.operations)
	return err
}
