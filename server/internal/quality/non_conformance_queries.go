package quality

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/quality/internal/db"
	"taktline/server/internal/quality/qualityapi"
)

func listNonConformances(ctx context.Context, tx *database.Tx, filter qualityapi.ListNonConformancesParams) (qualityapi.NonConformancePage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return qualityapi.NonConformancePage{}, err
	}
	page, err := paging.ParsePage[struct{}](filter.Limit, filter.Cursor)
	if err != nil {
		return qualityapi.NonConformancePage{}, err
	}
	rows, err := db.New(tx).ListNonConformances(ctx, db.ListNonConformancesParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, Status: (*string)(filter.Status), ItemID: filter.ItemID,
		InspectionID: filter.InspectionID, Pattern: paging.BuildSearchPattern(filter.Q), AfterID: page.AfterID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return qualityapi.NonConformancePage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListNonConformancesRow) paging.Key[struct{}] {
		return paging.Key[struct{}]{ID: row.NonConformance.ID}
	})
	result := qualityapi.NonConformancePage{Data: make([]qualityapi.NonConformance, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		result.Data[index] = convertNonConformance(row)
	}
	if err != nil || page.AfterID != nil {
		return result, err
	}
	counts, err := db.New(tx).CountNonConformances(ctx, db.CountNonConformancesParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs})
	result.Summary = &qualityapi.NonConformanceSummary{OpenCount: counts.OpenCount, ClosedCount: counts.ClosedCount}
	return result, err
}

func getNonConformance(ctx context.Context, tx *database.Tx, id uuid.UUID) (qualityapi.NonConformance, error) {
	rows, err := db.New(tx).ListNonConformances(ctx, db.ListNonConformancesParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1,
	})
	if err := database.RequireRow(rows, err, commonapi.RecordTypeNonConformance, id); err != nil {
		return qualityapi.NonConformance{}, err
	}
	stored := rows[0].NonConformance
	held, err := loadHeldStock(ctx, tx, id)
	if err != nil {
		return qualityapi.NonConformance{}, err
	}
	receiptLines, err := listReturnableLines(ctx, tx, stored, held)
	if err != nil {
		return qualityapi.NonConformance{}, err
	}
	rework, err := db.New(tx).GetReworkLinks(ctx, db.GetReworkLinksParams{ID: id, CompanyID: tx.Actor.CompanyID})

	finding := convertNonConformance(rows[0])
	finding.HeldLots = new(held.listVisible(tx.Actor))
	finding.ReworkTaskID, finding.ReinspectionID = rework.TaskID, rework.InspectionID
	finding.AllowedActions = new(listDispositionActions(tx.Actor, stored, held, len(receiptLines) > 0))
	if len(receiptLines) > 0 && tx.Actor.Can(commonapi.PermissionPartnerRead) {
		finding.SupplierName = &receiptLines[0].SupplierName
	}
	return finding, err
}

func listDispositionActions(actor *access.Actor, stored db.NonConformance, held heldStock, isReturnable bool) []qualityapi.NonConformanceAction {
	canWrite := actor.Can(commonapi.PermissionQualityWrite) && stored.ClosedAt == nil
	canDecide := canWrite && stored.Disposition == string(qualityapi.DispositionOpen)
	return access.ListActions(
		access.AllowIf(qualityapi.NonConformanceActionReturn, canDecide && isReturnable),
		access.AllowIf(qualityapi.NonConformanceActionRework, canDecide && held.countLots() <= 1),
		access.AllowIf(qualityapi.NonConformanceActionScrap, canDecide),
		access.AllowIf(qualityapi.NonConformanceActionUseAsIs, canDecide),
		access.AllowIf(qualityapi.NonConformanceActionSeparateLot, canDecide && held.countLots() > 1),
		access.AllowIf(qualityapi.NonConformanceActionCompleteRework, canWrite && !canDecide),
	)
}

func convertNonConformance(row db.ListNonConformancesRow) qualityapi.NonConformance {
	stored := row.NonConformance
	status := qualityapi.NonConformanceStatusOpen
	if stored.ClosedAt != nil {
		status = qualityapi.NonConformanceStatusClosed
	}
	return qualityapi.NonConformance{
		ID:              stored.ID,
		SiteID:          stored.SiteID,
		Number:          stored.Number,
		InspectionID:    stored.InspectionID,
		ItemID:          stored.ItemID,
		Sku:             row.Sku,
		ItemName:        row.ItemName,
		Unit:            row.Unit,
		Lot:             optional.OmitZero(stored.Lot),
		Qty:             stored.Qty,
		Description:     stored.Description,
		IsRecall:        stored.IsRecall,
		Status:          status,
		Disposition:     qualityapi.Disposition(stored.Disposition),
		DispositionNote: stored.DispositionNote,
		CreatedByName:   row.CreatedByName,
		CreatedAt:       stored.CreatedAt,
		ClosedAt:        stored.ClosedAt,
	}
}
