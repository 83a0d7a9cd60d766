package maintenance

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/inventory"
	"taktline/server/internal/maintenance/internal/db"
	"taktline/server/internal/maintenance/maintenanceapi"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

func replaceParts(ctx context.Context, tx *database.Tx, jobID uuid.UUID, parts []maintenanceapi.MaintenancePartInput) error {
	itemIDs, qtys := make([]uuid.UUID, len(parts)), make([]decimal.Decimal, len(parts))
	for index, part := range parts {
		itemIDs[index], qtys[index] = part.ItemID, part.Qty
	}
	items, err := catalog.LoadItems(ctx, tx, itemIDs, "parts.%d.item_id")
	if err != nil {
		return err
	}
	for index, item := range items {
		if err := item.CheckQty(fmt.Sprintf("parts.%d.qty", index), qtys[index]); err != nil {
			return err
		}
	}
	return db.New(tx).ReplaceJobParts(ctx, db.ReplaceJobPartsParams{CompanyID: tx.Actor.CompanyID, JobID: jobID, ItemIds: itemIDs, Qtys: qtys})
}

func issueParts(ctx context.Context, tx *database.Tx, job maintenanceapi.MaintenanceJob) error {
	if len(job.Parts) == 0 {
		return nil
	}
	lines := make([]inventory.OutLine, len(job.Parts))
	for index, part := range job.Parts {
		lines[index] = inventory.OutLine{ItemID: part.ItemID, Qty: part.Qty}
	}
	_, err := inventory.PostStockOut(ctx, tx, inventory.Posting{
		SiteID: job.SiteID, Reason: inventory.ReasonIssue, RefType: commonapi.RecordTypeMaintenanceJob, RefID: job.ID, RefLabel: job.Number, At: tx.Now,
	}, lines)
	return err
}
