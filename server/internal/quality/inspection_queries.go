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

func listInspections(ctx context.Context, tx *database.Tx, filter qualityapi.ListInspectionsParams) (qualityapi.InspectionPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return qualityapi.InspectionPage{}, err
	}
	page, err := paging.ParsePage[struct{}](filter.Limit, filter.Cursor)
	if err != nil {
		return qualityapi.InspectionPage{}, err
	}
	inspections, err := loadInspections(ctx, tx, db.ListInspectionsParams{
		SiteIds: siteIDs, Statuses: expandStatusFilter(filter.Status), ItemID: filter.ItemID, RefID: filter.RefID,
		Pattern: paging.BuildSearchPattern(filter.Q), AfterID: page.AfterID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return qualityapi.InspectionPage{}, err
	}
	var result qualityapi.InspectionPage
	result.Data, result.NextCursor, err = paging.CutPage(page, inspections, func(inspection qualityapi.Inspection) paging.Key[struct{}] {
		return paging.Key[struct{}]{ID: inspection.ID}
	})
	if err != nil || page.AfterID != nil {
		return result, err
	}
	counts, err := db.New(tx).CountInspections(ctx, db.CountInspectionsParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs})
	result.Summary = &qualityapi.InspectionSummary{PendingCount: counts.PendingCount, PassedCount: counts.PassedCount, FailedCount: counts.FailedCount}
	return result, err
}

func expandStatusFilter(filter *qualityapi.InspectionStatusFilter) []string {
	switch {
	case filter == nil:
		return nil
	case *filter == qualityapi.InspectionStatusFilterDone:
		return []string{string(qualityapi.InspectionStatusPassed), string(qualityapi.InspectionStatusFailed)}
	default:
		return []string{string(*filter)}
	}
}

func getInspection(ctx context.Context, tx *database.Tx, id uuid.UUID) (qualityapi.Inspection, error) {
	inspections, err := loadInspections(ctx, tx, db.ListInspectionsParams{SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1})
	if err := database.RequireRow(inspections, err, commonapi.RecordTypeInspection, id); err != nil {
		return qualityapi.Inspection{}, err
	}
	return inspections[0], nil
}

func loadInspections(ctx context.Context, tx *database.Tx, filter db.ListInspectionsParams) ([]qualityapi.Inspection, error) {
	filter.CompanyID = tx.Actor.CompanyID
	rows, err := db.New(tx).ListInspections(ctx, filter)
	if err != nil {
		return nil, err
	}
	inspections := make([]qualityapi.Inspection, len(rows))
	for index, row := range rows {
		if inspections[index], err = convertInspection(tx.Actor, row); err != nil {
			return nil, err
		}
	}
	return inspections, nil
}

func convertInspection(actor *access.Actor, row db.ListInspectionsRow) (qualityapi.Inspection, error) {
	stored := row.Inspection
	results, err := decodeResults(stored.Results)
	canWork := actor.Can(commonapi.PermissionQualityWrite) && stored.Status == string(qualityapi.InspectionStatusPending)
	inspection := qualityapi.Inspection{
		ID:            stored.ID,
		SiteID:        stored.SiteID,
		ItemID:        stored.ItemID,
		Sku:           row.Sku,
		ItemName:      row.ItemName,
		Unit:          row.Unit,
		HasIntegerQty: row.HasIntegerQty,
		Lot:           stored.Lot,
		Qty:           stored.Qty,
		RefType:       commonapi.RecordType(stored.RefType),
		RefID:         stored.RefID,
		RefLabel:      optional.OmitZero(row.RefLabel),
		Status:        qualityapi.InspectionStatus(stored.Status),
		Results:       results,
		Photos:        row.PhotoIds,
		RejectedQty:   stored.RejectedQty,
		Notes:         stored.Notes,
		InspectorID:   stored.InspectorID,
		InspectorName: row.InspectorName,
		CreatedAt:     stored.CreatedAt,
		CompletedAt:   stored.CompletedAt,
		Version:       stored.Version,
		AllowedActions: access.ListActions(
			access.AllowIf(qualityapi.InspectionActionComplete, canWork),
			access.AllowIf(qualityapi.InspectionActionCancel, canWork && stored.RefType == string(commonapi.RecordTypeItem)),
		),
	}
	if row.NonConformanceID != nil {
		inspection.NonConformance = &commonapi.RecordLink{
			Type: commonapi.RecordTypeNonConformance, ID: *row.NonConformanceID, Label: *row.NonConformanceNumber,
		}
	}
	return inspection, err
}
