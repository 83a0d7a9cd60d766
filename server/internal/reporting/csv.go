package reporting

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"taktline/server/internal/platform/csvexport"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/reporting/reportingapi"
)

// exportBatchSize is the number of rows that an export reads at a time.
const exportBatchSize = 10_000

// csvResponse sends a report's rows as a download.
type csvResponse struct {
	fileName string
	content  []byte
}

func (r csvResponse) VisitGetReportResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/csv; charset=utf-8")
	w.Header().Set("Content-Disposition", csvexport.FormatDisposition(r.fileName))
	_, err := w.Write(r.content)
	return err
}

type column struct {
	header  string
	isShown bool
	getCell func(reportingapi.ReportRow) csvexport.Cell
}

func listColumns(definition reportDefinition) []column {
	type row = reportingapi.ReportRow
	return slices.DeleteFunc([]column{
		{"date", definition.hasDatedRows(), func(r row) csvexport.Cell { return csvexport.Text(r.Date.String()) }},
		{"name", true, func(r row) csvexport.Cell { return csvexport.Text(r.Label) }},
		{"reference", true, func(r row) csvexport.Cell { return csvexport.Text(r.Reference) }},
		{definition.amountHeader, true, func(r row) csvexport.Cell { return csvexport.Number(r.Figure.Amount) }},
		{definition.baseHeader, definition.baseHeader != "", func(r row) csvexport.Cell { return csvexport.Number(r.Figure.Base) }},
		{"percent", definition.unit == reportingapi.ReportUnitPercent, func(r row) csvexport.Cell { return csvexport.Number(optional.Get(r.Figure.Value)) }},
	}, func(candidate column) bool { return !candidate.isShown })
}

func exportReport(ctx context.Context, tx *database.Tx, name reportingapi.ReportName, request reportingapi.GetReportParams) (csvResponse, error) {
	report, err := openReport(ctx, tx, name, request)
	if err != nil {
		return csvResponse{}, err
	}
	definition := definitions[name]
	columns := listColumns(definition)
	header, cells := make([]string, len(columns)), make([]csvexport.Cell, len(columns))
	for index, shown := range columns {
		header[index] = shown.header
	}
	file := csvexport.NewFile(header)
	for offset := int32(0); ; offset += exportBatchSize {
		rows, err := report.loadRows(offset, exportBatchSize)
		if err != nil {
			return csvResponse{}, err
		}
		for _, stored := range rows {
			row := convertRow(definition, stored, tx.Actor)
			for index, shown := range columns {
				cells[index] = shown.getCell(row)
			}
			file.AddRow(cells...)
		}
		if len(rows) < exportBatchSize {
			return csvResponse{fileName: fmt.Sprintf("%s-%s.csv", name, report.To), content: file.GetBytes()}, nil
		}
	}
}
