package reporting

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"golang.org/x/sync/errgroup"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/reporting/internal/db"
	"taktline/server/internal/reporting/reportingapi"
)

const (
	outputDayCount              = 30
	maxAttentionRowCountPerKind = 3
)

// attentionKinds are in order of priority. The list shows the most urgent entry of each kind, then the second most urgent.
var attentionKinds = []struct {
	kind       reportingapi.AttentionKind
	permission commonapi.Permission
}{
	{reportingapi.AttentionKindLateWorkOrder, commonapi.PermissionWoRead},
	{reportingapi.AttentionKindLateSalesOrder, commonapi.PermissionSoRead},
	{reportingapi.AttentionKindMaterialShortage, commonapi.PermissionWoRead},
	{reportingapi.AttentionKindNonConformance, commonapi.PermissionQualityRead},
	{reportingapi.AttentionKindLatePurchaseOrder, commonapi.PermissionPoRead},
	{reportingapi.AttentionKindLowStock, commonapi.PermissionItemRead},
	{reportingapi.AttentionKindOverdueMaintenance, commonapi.PermissionMaintenanceRead},
}

func getDashboard(ctx context.Context, tx *database.Tx, siteID *uuid.UUID) (reportingapi.Dashboard, error) {
	var dashboard reportingapi.Dashboard
	scope, err := resolveScope(tx, siteID)
	if err != nil {
		return dashboard, err
	}
	// Each part sets its own fields, and takes its own connection because tx is not a transaction.
	parts, ctx := errgroup.WithContext(ctx)
	for _, addPart := range []func(context.Context, *database.Tx, siteScope, *reportingapi.Dashboard) error{
		addAttention, addOpenOrders, addOutput, addSetupProgress,
	} {
		parts.Go(func() error { return addPart(ctx, tx, scope, &dashboard) })
	}
	err = parts.Wait()
	return dashboard, err
}

// addAttention also sets the four counting tiles, each of which is the total of one kind.
func addAttention(ctx context.Context, tx *database.Tx, scope siteScope, dashboard *reportingapi.Dashboard) error {
	kinds := []string{}
	counts := map[reportingapi.AttentionKind]*int{}
	for _, candidate := range attentionKinds {
		if tx.Actor.Can(candidate.permission) {
			kinds = append(kinds, string(candidate.kind))
			counts[candidate.kind] = new(0)
		}
	}
	rows, err := db.New(tx).ListAttention(ctx, db.ListAttentionParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: scope.siteIDs, Now: tx.Now, Kinds: kinds, RowLimit: maxAttentionRowCountPerKind,
	})
	dashboard.Attention = make([]reportingapi.AttentionEntry, len(rows))
	for index, row := range rows {
		kind := reportingapi.AttentionKind(row.Kind)
		if row.Rank == 1 {
			*counts[kind] = int(row.KindCount)
			dashboard.AttentionCount += int(row.KindCount)
		}
		dashboard.Attention[index] = reportingapi.AttentionEntry{
			Kind:       kind,
			RecordType: commonapi.RecordType(row.RecordType),
			RecordID:   row.RecordID,
			Title:      row.Title,
			Reference:  row.Reference,
			DayCount:   row.DayCount,
			Qty:        row.Qty,
			LimitQty:   row.LimitQty,
		}
	}
	dashboard.LateWorkOrderCount = counts[reportingapi.AttentionKindLateWorkOrder]
	dashboard.BelowReorderPointCount = counts[reportingapi.AttentionKindLowStock]
	dashboard.OpenNonConformanceCount = counts[reportingapi.AttentionKindNonConformance]
	dashboard.OverdueMaintenanceCount = counts[reportingapi.AttentionKindOverdueMaintenance]
	return err
}

func addOpenOrders(ctx context.Context, tx *database.Tx, scope siteScope, dashboard *reportingapi.Dashboard) error {
	if !tx.Actor.Can(commonapi.PermissionSoRead) {
		return nil
	}
	orders, err := db.New(tx).GetOpenOrders(ctx, db.GetOpenOrdersParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: scope.siteIDs, CurrencyDigits: tx.Actor.Currency.Digits,
	})
	dashboard.OpenOrdersValue, dashboard.OpenOrderCount = &orders.Value, new(int(orders.OrderCount))
	return err
}

func addOutput(ctx context.Context, tx *database.Tx, scope siteScope, dashboard *reportingapi.Dashboard) error {
	if !tx.Actor.Can(commonapi.PermissionWoRead) {
		return nil
	}
	firstDate := scope.today.AddDays(1 - outputDayCount)
	rows, err := db.New(tx).ListDailyOutput(ctx, db.ListDailyOutputParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: scope.siteIDs, FirstDate: firstDate, LastDate: scope.today,
	})
	qtyByDate := map[calendar.Date]decimal.Decimal{}
	for _, row := range rows {
		qtyByDate[row.Date] = row.Qty
	}
	for offset := range outputDayCount {
		date := firstDate.AddDays(offset)
		dashboard.Output = append(dashboard.Output, reportingapi.DailyOutput{Date: date, Qty: qtyByDate[date]})
	}
	return err
}

func addSetupProgress(ctx context.Context, tx *database.Tx, scope siteScope, dashboard *reportingapi.Dashboard) error {
	if !tx.Actor.Can(commonapi.PermissionSettingsManage) {
		return nil
	}
	progress, err := db.New(tx).GetSetupProgress(ctx, db.GetSetupProgressParams{
		CompanyID: tx.Actor.CompanyID, SiteIds: scope.siteIDs, UserID: tx.Actor.UserID,
	})
	dashboard.Setup = &reportingapi.SetupProgress{
		HasItem:      progress.HasItem,
		HasPartner:   progress.HasPartner,
		HasBom:       progress.HasBom,
		HasStock:     progress.HasStock,
		HasColleague: progress.HasColleague,
	}
	return err
}
