package reporting

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/reporting/internal/db"
	"taktline/server/internal/reporting/reportingapi"
)

// storedRow is a row as the database returns it. Its RowCount is that of the whole report.
type storedRow = db.ListReportRowsRow

// openedReport is a report's figures, with a function that reads its rows in the same snapshot.
type openedReport struct {
	reportingapi.Report
	loadRows func(offset, limit int32) ([]storedRow, error)
}

func openReport(ctx context.Context, tx *database.Tx, name reportingapi.ReportName, request reportingapi.GetReportParams) (openedReport, error) {
	definition := definitions[name]
	if definition.needsCostRead && !tx.Actor.Can(commonapi.PermissionCostRead) {
		return openedReport{}, apperror.Forbidden(commonapi.PermissionCostRead)
	}
	if request.GroupBy != nil && !slices.Contains(definition.groupings, *request.GroupBy) {
		return openedReport{}, apperror.Invalid("group_by", "invalid", "%s takes group_by in %v", name, definition.groupings)
	}
	scope, err := resolveScope(tx, request.SiteID)
	if err != nil {
		return openedReport{}, err
	}
	if err := useCustomPlans(ctx, tx); err != nil {
		return openedReport{}, err
	}
	if name == reportingapi.ReportNameStockValue {
		return openStockValue(ctx, tx, scope, request)
	}
	return openPeriodReport(ctx, tx, name, scope, request)
}

// getReportPage returns a report with one page of its rows. They are computed, so the cursor holds an offset.
func getReportPage(ctx context.Context, tx *database.Tx, name reportingapi.ReportName, request reportingapi.GetReportParams) (reportingapi.Report, error) {
	opened, err := openReport(ctx, tx, name, request)
	if err != nil {
		return reportingapi.Report{}, err
	}
	page, err := paging.ParsePage[int32](request.Limit, request.Cursor)
	if err != nil {
		return reportingapi.Report{}, err
	}
	offset := max(optional.Get(page.AfterValue), 0)
	rows, err := opened.loadRows(offset, page.RowLimit)
	if err != nil {
		return reportingapi.Report{}, err
	}
	report := opened.Report
	rows, report.NextCursor, err = paging.CutPage(page, rows, func(storedRow) paging.Key[int32] {
		return paging.Key[int32]{Value: offset + page.RowLimit - 1}
	})
	report.Data = make([]reportingapi.ReportRow, len(rows))
	for index, row := range rows {
		report.Data[index], report.RowCount = convertRow(definitions[name], row, tx.Actor), int(row.RowCount)
	}
	return report, err
}

// convertRow links a row to its record only if actor may read that record.
func convertRow(definition reportDefinition, stored storedRow, actor *access.Actor) reportingapi.ReportRow {
	row := reportingapi.ReportRow{
		Key: stored.Key, Label: stored.Label, Reference: stored.Reference, Figure: buildFigure(definition.unit, stored.Amount, stored.Base),
	}
	if recordType := commonapi.RecordType(stored.RecordType); stored.RecordID != uuid.Nil && actor.CanRead(recordType) {
		row.RecordType, row.RecordID = &recordType, &stored.RecordID
	}
	if definition.hasDatedRows() {
		row.Date = &stored.Date
	}
	return row
}
