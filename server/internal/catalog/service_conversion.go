package catalog

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/catalog/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/database"
)

// ServiceRefusal is the reason why an item cannot become a service.
type ServiceRefusal struct {
	ItemID uuid.UUID
	Reason *apperror.Error
}

// ListServiceRefusals returns those of ids that have stock moves or a BOM. A service has neither.
func ListServiceRefusals(ctx context.Context, tx *database.Tx, ids []uuid.UUID) ([]ServiceRefusal, error) {
	rows, err := db.New(tx).ListItemUses(ctx, db.ListItemUsesParams{CompanyID: tx.Actor.CompanyID, Ids: ids})
	var refusals []ServiceRefusal
	for _, row := range rows {
		switch {
		case row.HasStockMoves:
			refusals = append(refusals, ServiceRefusal{row.ID, apperror.Conflict("has_stock_history", "item %s has stock moves and cannot become a service", row.Sku)})
		case row.HasBom:
			refusals = append(refusals, ServiceRefusal{row.ID, apperror.Conflict("has_bom", "item %s has a BOM and cannot become a service", row.Sku)})
		}
	}
	return refusals, err
}
