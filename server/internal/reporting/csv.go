package reporting

import (
	"fmt"
	"net/http"

	"taktline/server/internal/platform/csvexport"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/reporting/reportingapi"
)

// csvResponse sends a report's rows as a download.
type csvResponse struct{ report reportingapi.Report }

func (r csvResponse) VisitGetReportResponse(w http.ResponseWriter) error {
	content, err := encodeReport(r.report)
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "text/csv; charset=utf-8")
	w.Header().Set("Content-Disposition", csvexport.FormatDisposition(fmt.Sprintf("%s-%s.csv", r.report.Name, r.report.To)))
	_, err = w.Write(content)
	return err
}

func encodeReport(report reportingapi.Report) ([]byte, error) {
	defined := definitions[report.Name]
	type row = reportingapi.ReportRow
	columns := []struct {
		header  string
		isShown bool
		getCell func(row) csvexport.Cell
	}{
		{"date", len(defined.groupings) == 0, func(r row) csvexport.Cell { return csvexport.Text(r.Date.String()) }},
		{"name", true, func(r row) csvexport.Cell { return csvexport.Text(r.Label) }},
		{"reference", true, func(r row) csvexport.Cell { return csvexport.Text(r.Reference) }},
		{defined.amountHeader, true, func(r row) csvexport.Cell { return csvexport.Number(r.Figure.Amount) }},
		{defined.baseHeader, defined.baseHeader != "", func(r row) csvexport.Cell { return csvexport.Number(r.Figure.Base) }},
		{"percent", report.Unit == reportingapi.ReportUnitPercent, func(r row) csvexport.Cell { return csvexport.Number(optional.Get(r.Figure.Value)) }},
	}

	var header []string
	cells := make([][]csvexport.Cell, len(report.Data))
	for _, column := range columns {
		if !column.isShown {
			continue
		}
		header = append(header, column.header)
		for index, reportRow := range report.Data {
			cells[index] = append(cells[index], column.getCell(reportRow))
		}
	}
	return csvexport.Encode(header, cells)
}
