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
	report, err := database.ReadSnapshot(ctx, h.DB, func(tx *database.Tx) (reportingapi.Report, error) {
		return computeReport(ctx, tx, request.Name, request.Params)
	})
	if err != nil {
		return nil, err
	}
	if optional.Get(request.Params.Format) == reportingapi.GetReportParamsFormatCsv {
		return csvResponse{report}, nil
	}
	report, err = cutReportPage(report, request.Params.Limit, request.Params.Cursor)
	return reportingapi.GetReport200JSONResponse(report), err
}

func (h handlers) ListSearchResults(ctx context.Context, request reportingapi.ListSearchResultsRequestObject) (reportingapi.ListSearchResultsResponseObject, error) {
	page, err := searchRecords(ctx, h.DB.Read(ctx), request.Params)
	return reportingapi.ListSearchResults200JSONResponse(page), err
}
