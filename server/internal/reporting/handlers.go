package reporting

import (
	"context"

	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/reporting/reportingapi"
)

func (h handlers) GetDashboard(ctx context.Context, request reportingapi.GetDashboardRequestObject) (reportingapi.GetDashboardResponseObject, error) {
	dashboard, err := getDashboard(ctx, h.DB.Read(ctx), request.Params.SiteID)
	return reportingapi.GetDashboard200JSONResponse(dashboard), err
}

func (h handlers) GetWorkCounts(ctx context.Context, request reportingapi.GetWorkCountsRequestObject) (reportingapi.GetWorkCountsResponseObject, error) {
	counts, err := getWorkCounts(ctx, h.DB.Read(ctx), request.Params.SiteID)
	return reportingapi.GetWorkCounts200JSONResponse(counts), err
}

func (h handlers) GetReport(ctx context.Context, request reportingapi.GetReportRequestObject) (reportingapi.GetReportResponseObject, error) {
	return database.ReadSnapshot(ctx, h.DB, func(tx *database.Tx) (reportingapi.GetReportResponseObject, error) {
		if optional.Get(request.Params.Format) == reportingapi.GetReportParamsFormatCsv {
			return exportReport(ctx, tx, request.Name, request.Params)
		}
		report, err := getReportPage(ctx, tx, request.Name, request.Params)
		return reportingapi.GetReport200JSONResponse(report), err
	})
}

func (h handlers) ListSearchResults(ctx context.Context, request reportingapi.ListSearchResultsRequestObject) (reportingapi.ListSearchResultsResponseObject, error) {
	page, err := database.ReadSnapshot(ctx, h.DB, func(tx *database.Tx) (reportingapi.SearchResultPage, error) {
		return searchRecords(ctx, tx, request.Params)
	})
	return reportingapi.ListSearchResults200JSONResponse(page), err
}
