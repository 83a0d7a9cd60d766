package reporting

import (
	"context"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"taktline/server/internal/planning"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/reporting/internal/db"
	"taktline/server/internal/reporting/reportingapi"
)

func getWorkCounts(ctx context.Context, tx *database.Tx, siteID *uuid.UUID) (reportingapi.WorkCounts, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(siteID)
	if err != nil {
		return reportingapi.WorkCounts{}, err
	}
	var counts db.GetWorkCountsRow
	var overloadCount int
	// Each part takes its own connection, because tx is not a transaction.
	parts, ctx := errgroup.WithContext(ctx)
	parts.Go(func() (err error) {
		counts, err = db.New(tx).GetWorkCounts(ctx, db.GetWorkCountsParams{CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, Now: tx.Now})
		return err
	})
	parts.Go(func() (err error) {
		overloadCount, err = sumOverloads(ctx, tx, siteIDs)
		return err
	})
	err = parts.Wait()
	revealCount := func(permission commonapi.Permission, count int64) *int {
		if !tx.Actor.Can(permission) {
			return nil
		}
		return new(int(count))
	}
	return reportingapi.WorkCounts{
		OpenQuotes:             revealCount(commonapi.PermissionQuoteRead, counts.OpenQuotes),
		OpenSalesOrders:        revealCount(commonapi.PermissionSoRead, counts.OpenSalesOrders),
		ReadySalesOrders:       revealCount(commonapi.PermissionSoRead, counts.ReadySalesOrders),
		Customers:              revealCount(commonapi.PermissionPartnerRead, counts.Customers),
		Suppliers:              revealCount(commonapi.PermissionPartnerRead, counts.Suppliers),
		OpenSuggestions:        revealCount(commonapi.PermissionMrpRead, counts.OpenSuggestions),
		OverloadedDays:         revealCount(commonapi.PermissionWoRead, int64(overloadCount)),
		ReleasedBoms:           revealCount(commonapi.PermissionBomRead, counts.ReleasedBoms),
		OpenPurchaseOrders:     revealCount(commonapi.PermissionPoRead, counts.OpenPurchaseOrders),
		DueReceipts:            revealCount(commonapi.PermissionPoRead, counts.DueReceipts),
		LateWorkOrders:         revealCount(commonapi.PermissionWoRead, counts.LateWorkOrders),
		RunningOperations:      revealCount(commonapi.PermissionWoRead, counts.RunningOperations),
		OverdueMaintenanceJobs: revealCount(commonapi.PermissionMaintenanceRead, counts.OverdueMaintenanceJobs),
		LowStockItems:          revealCount(commonapi.PermissionItemRead, counts.LowStockItems),
		PendingInspections:     revealCount(commonapi.PermissionQualityRead, counts.PendingInspections),
		OpenNonConformances:    revealCount(commonapi.PermissionQualityRead, counts.OpenNonConformances),
		OverdueInvoices:        revealCount(commonapi.PermissionInvoiceRead, counts.OverdueInvoices),
	}, err
}

func sumOverloads(ctx context.Context, tx *database.Tx, siteIDs []uuid.UUID) (int, error) {
	overloadCount := 0
	for _, siteID := range siteIDs {
		siteCount, err := planning.CountOverloads(ctx, tx, siteID)
		if err != nil {
			return 0, err
		}
		overloadCount += siteCount
	}
	return overloadCount, nil
}
