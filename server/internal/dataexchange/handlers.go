package dataexchange

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"taktline/server/internal/dataexchange/dataexchangeapi"
	"taktline/server/internal/dataexchange/internal/tabular"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/csvexport"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/httpserver"
	"taktline/server/internal/platform/optional"
)

var decimalSeparators = map[dataexchangeapi.ImportDecimalSeparator]tabular.DecimalSeparator{
	dataexchangeapi.ImportDecimalSeparatorPoint: tabular.DecimalPoint,
	dataexchangeapi.ImportDecimalSeparatorComma: tabular.DecimalComma,
}

func (h handlers) CreateImport(ctx context.Context, request dataexchangeapi.CreateImportRequestObject) (dataexchangeapi.CreateImportResponseObject, error) {
	options := request.Params
	if err := access.GetActor(ctx).Require(formats[options.Type].writePermission); err != nil {
		return nil, err
	}
	upload := Request{
		Type:               options.Type,
		SiteID:             optional.Get(options.SiteID),
		Encoding:           optional.Get(options.Encoding),
		DecimalSeparator:   decimalSeparators[optional.Get(options.DecimalSeparator)],
		DateOrder:          tabular.DateOrder(optional.Get(options.DateOrder)),
		ParentSku:          optional.TrimText(options.ParentSku),
		MergeRepeatedKeys:  optional.Get(options.MergeRepeatedKeys),
		SkipRowsWithoutKey: optional.Get(options.SkipRowsWithoutKey),
	}
	if err := readParts(request.Body, &upload); err != nil {
		return nil, err
	}
	if optional.Get(options.DryRun) {
		report, err := previewImport(ctx, h.DB, upload)
		return dataexchangeapi.CreateImport200JSONResponse(report), err
	}
	report, err := database.Transact(ctx, h.DB, func(tx *database.Tx) (dataexchangeapi.ImportReport, error) {
		return ImportFile(ctx, tx, upload)
	})
	if err != nil {
		return nil, err
	}
	if err := refreshStatistics(ctx, h.DB, upload.Type, report); err != nil {
		h.Logger.WarnContext(ctx, "the import is committed, but ANALYZE failed", "error", err)
	}
	return dataexchangeapi.CreateImport201JSONResponse(report), nil
}

func readParts(reader *multipart.Reader, upload *Request) error {
	contents := map[string][]byte{}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err == nil {
			contents[part.FormName()], err = io.ReadAll(part)
		}
		if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
			return err
		}
		if err != nil {
			return apperror.Invalid("body", "invalid", "the body is not multipart/form-data: %v", err)
		}
	}
	if upload.Content = contents["file"]; upload.Content == nil {
		return apperror.Invalid("file", "required", "the part named file is missing")
	}
	mapping := contents["column_mapping"]
	if len(mapping) > 0 && (!httpserver.IsStorableText(string(mapping)) || json.Unmarshal(mapping, &upload.ColumnMapping) != nil) {
		return apperror.Invalid("column_mapping", "invalid", "expected a JSON object from field name to column header")
	}
	return nil
}

func (h handlers) GetImportTemplate(ctx context.Context, request dataexchangeapi.GetImportTemplateRequestObject) (dataexchangeapi.GetImportTemplateResponseObject, error) {
	content := csvexport.NewFile(listHeader(access.GetActor(ctx), formats[request.Params.Type])).GetBytes()
	response := dataexchangeapi.GetImportTemplate200TextCsvResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}
	response.Headers.ContentDisposition = csvexport.FormatDisposition(string(request.Params.Type) + "_template.csv")
	return response, nil
}

func (h handlers) GetExport(ctx context.Context, request dataexchangeapi.GetExportRequestObject) (dataexchangeapi.GetExportResponseObject, error) {
	content, err := exportFile(ctx, h.DB.Read(ctx), request.Params.Type, optional.Get(request.Params.SiteID))
	response := dataexchangeapi.GetExport200TextCsvResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}
	response.Headers.ContentDisposition = csvexport.FormatDisposition(string(request.Params.Type) + ".csv")
	return response, err
}
