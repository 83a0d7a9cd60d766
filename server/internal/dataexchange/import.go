package dataexchange

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/text/encoding/htmlindex"

	"taktline/server/internal/dataexchange/dataexchangeapi"
	"taktline/server/internal/dataexchange/internal/db"
	"taktline/server/internal/dataexchange/internal/tabular"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

const maxReportedErrorCount = 100

var (
	errRequired = newRowError("required", "the value is required")
	errRollback = errors.New("roll back the dry run")
)

// Request is a file to import. POST /imports describes the options.
type Request struct {
	Type    dataexchangeapi.ImportType
	Content []byte
	// SiteID may be uuid.Nil for a company-wide type, and for an actor with one site.
	SiteID uuid.UUID
	// ColumnMapping maps field names to headers.
	ColumnMapping map[string]string
	// Encoding is empty for UTF-8.
	Encoding           dataexchangeapi.ImportEncoding
	DecimalSeparator   tabular.DecimalSeparator
	DateOrder          tabular.DateOrder
	ParentSku          string
	MergeRepeatedKeys  bool
	SkipRowsWithoutKey bool
}

// importJob is one pass over a file.
type importJob struct {
	request Request
	site    access.Site
	table   *table
	records []*record
	report  dataexchangeapi.ImportReport
}

// ImportFile imports a file inside tx. If any row is invalid it returns a 422, and the caller must roll tx back.
func ImportFile(ctx context.Context, tx *database.Tx, request Request) (dataexchangeapi.ImportReport, error) {
	report, err := runImport(ctx, tx, request)
	if err != nil || report.ErrorCount == 0 {
		return report, err
	}
	fieldErrors := make([]commonapi.FieldError, len(report.Errors))
	for index, rowError := range report.Errors {
		fieldErrors[index] = convertRowError(rowError)
	}
	return report, apperror.InvalidFields(fieldErrors).WithValue("error_count", report.ErrorCount)
}

func convertRowError(rowError dataexchangeapi.ImportError) commonapi.FieldError {
	fieldError := commonapi.FieldError{Field: optional.GetOr(rowError.Field, "file"), Code: rowError.Code, Detail: rowError.Detail}
	if rowError.Row != nil {
		fieldError.Field = fmt.Sprintf("rows.%d.%s", *rowError.Row, optional.GetOr(rowError.Field, "cells"))
	}
	if rowError.Value != nil {
		fieldError.Detail = fmt.Sprintf("%q: %s", *rowError.Value, rowError.Detail)
	}
	return fieldError
}

// previewImport runs the whole import and rolls it back, so that it finds every error that the real one would.
func previewImport(ctx context.Context, pool *database.DB, request Request) (report dataexchangeapi.ImportReport, err error) {
	err = pool.Transact(ctx, func(tx *database.Tx) (err error) {
		report, err = runImport(ctx, tx, request)
		return cmp.Or(err, errRollback)
	})
	if errors.Is(err, errRollback) {
		return report, nil
	}
	return report, err
}

func runImport(ctx context.Context, tx *database.Tx, request Request) (dataexchangeapi.ImportReport, error) {
	job, err := prepareJob(tx.Actor, request)
	if err != nil {
		return dataexchangeapi.ImportReport{}, err
	}
	if err := db.New(tx).LockCompanyImports(ctx, db.LockCompanyImportsParams{CompanyID: tx.Actor.CompanyID}); err != nil {
		return dataexchangeapi.ImportReport{}, err
	}
	err = formats[request.Type].importRecords(ctx, tx, job)
	// Another module's rule, such as a BOM cycle, refuses the file as a whole.
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Status == http.StatusConflict {
		job.addError(tabular.Row{}, "", refusal)
	} else if err != nil {
		return dataexchangeapi.ImportReport{}, err
	}
	if job.hasErrors() {
		job.report.CreatedCount, job.report.UpdatedCount, job.report.UnchangedCount = 0, 0, 0
	}
	slices.SortStableFunc(job.report.Errors, func(first, second dataexchangeapi.ImportError) int {
		return cmp.Compare(optional.Get(first.Row), optional.Get(second.Row))
	})
	return job.report, nil
}

// prepareJob reads the file and parses its cells.
func prepareJob(actor *access.Actor, request Request) (*importJob, error) {
	definition := formats[request.Type]
	site, err := resolveSite(actor, definition, request.SiteID)
	if err != nil {
		return nil, err
	}
	textEncoding, err := htmlindex.Get(cmp.Or(string(request.Encoding), "utf-8"))
	if err != nil {
		return nil, err
	}
	sheets, err := tabular.ReadSheets(request.Content, textEncoding)
	if err != nil {
		return nil, err
	}
	fields := slices.DeleteFunc(slices.Clone(definition.fields), func(candidate field) bool { return !candidate.isVisibleTo(actor) })
	source, err := findTable(sheets, fields, request.ColumnMapping)
	if err != nil {
		return nil, err
	}
	job := &importJob{request: request, site: site, table: source, report: dataexchangeapi.ImportReport{
		RowCount:   len(source.rows),
		Columns:    source.describeColumns(),
		ErrorCodes: []string{},
		Errors:     []dataexchangeapi.ImportError{},
	}}
	for _, candidate := range fields {
		isRequired := candidate.isRequired && (candidate.name != parentSkuField.name || request.ParentSku == "")
		header := source.getHeader(candidate.name)
		job.report.Fields = append(job.report.Fields, dataexchangeapi.ImportField{Name: candidate.name, IsRequired: isRequired, Header: header})
		if isRequired && header == nil {
			job.addError(tabular.Row{}, candidate.name, newRowError("unmapped_field", "no column is mapped to the field; set column_mapping"))
		}
	}
	if !job.hasErrors() {
		job.parseRecords(buildParsers(source, fields, request, actor.Currency))
	}
	return job, nil
}

// resolveSite returns the zero Site for a company-wide type without a siteID.
func resolveSite(actor *access.Actor, definition format, siteID uuid.UUID) (access.Site, error) {
	switch {
	case siteID != uuid.Nil:
		return actor.GetSite(siteID)
	case !definition.needsSite:
		return access.Site{}, nil
	case len(actor.Sites) == 1:
		return actor.Sites[0], nil
	default:
		return access.Site{}, apperror.Invalid("site_id", "required", "site_id is required for this type")
	}
}

func (j *importJob) hasErrors() bool { return j.report.ErrorCount > 0 }

// addError takes the zero Row for an error of the whole file, and "" as fieldName for one of a whole row.
func (j *importJob) addError(row tabular.Row, fieldName string, refusal *apperror.Error) {
	j.report.ErrorCount++
	if !slices.Contains(j.report.ErrorCodes, refusal.Code) {
		j.report.ErrorCodes = append(j.report.ErrorCodes, refusal.Code)
	}
	if len(j.report.Errors) == maxReportedErrorCount {
		return
	}
	j.report.Errors = append(j.report.Errors, dataexchangeapi.ImportError{
		Row:    optional.OmitZero(row.Number),
		Field:  optional.OmitZero(fieldName),
		Header: j.table.getHeader(fieldName),
		Value:  optional.OmitZero(shortenText(j.getCell(row, fieldName).Text)),
		Code:   refusal.Code,
		Detail: refusal.Detail,
		Values: refusal.Values,
	})
}

// countRows adds rowCount rows of one record to the report.
func (j *importJob) countRows(rowCount int, isNew, isChanged bool) {
	switch {
	case isNew:
		j.report.CreatedCount += rowCount
	case isChanged:
		j.report.UpdatedCount += rowCount
	default:
		j.report.UnchangedCount += rowCount
	}
}
