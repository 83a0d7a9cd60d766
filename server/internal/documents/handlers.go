package documents

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"taktline/server/internal/documents/documentsapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/filestore"
)

func (h handlers) getFileStore() filestore.Directory {
	return filestore.Directory(h.Config.StorageDirectory)
}

func (h handlers) ListDocuments(ctx context.Context, request documentsapi.ListDocumentsRequestObject) (documentsapi.ListDocumentsResponseObject, error) {
	page, err := listDocuments(ctx, h.DB.Read(ctx), request.Params)
	return documentsapi.ListDocuments200JSONResponse(page), err
}

func (h handlers) GetDocument(ctx context.Context, request documentsapi.GetDocumentRequestObject) (documentsapi.GetDocumentResponseObject, error) {
	document, err := getDocument(ctx, h.DB.Read(ctx), request.ID)
	return documentsapi.GetDocument200JSONResponse(document), err
}

func (h handlers) ListDocumentRevisions(ctx context.Context, request documentsapi.ListDocumentRevisionsRequestObject) (documentsapi.ListDocumentRevisionsResponseObject, error) {
	page, err := listRevisions(ctx, h.DB.Read(ctx), request.ID)
	return documentsapi.ListDocumentRevisions200JSONResponse(page), err
}

// UploadDocument stores the file before it opens the transaction, so a slow upload holds no connection.
func (h handlers) UploadDocument(ctx context.Context, request documentsapi.UploadDocumentRequestObject) (documentsapi.UploadDocumentResponseObject, error) {
	store := h.getFileStore()
	form, err := receiveForm(request.Body, store, access.GetActor(ctx).CompanyID)
	var document documentsapi.Document
	if err == nil {
		// A client that disconnects must not interrupt the commit: its outcome decides whether the file stays.
		ctx := context.WithoutCancel(ctx)
		document, err = database.Transact(ctx, h.DB, func(tx *database.Tx) (documentsapi.Document, error) {
			return createRevision(ctx, tx, form)
		})
	}
	// With a document, the error is the commit's, which may have succeeded before the connection was lost.
	if err != nil && form.file != nil && document.ID == uuid.Nil {
		err = errors.Join(err, store.Remove(form.file.path))
	}
	return documentsapi.UploadDocument201JSONResponse(document), err
}

func (h handlers) DownloadDocument(ctx context.Context, request documentsapi.DownloadDocumentRequestObject) (documentsapi.DownloadDocumentResponseObject, error) {
	history, err := loadHistory(ctx, h.DB.Read(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	revision := history.requested.Document
	file, err := h.getFileStore().Open(revision.FilePath)
	if err != nil {
		return nil, fmt.Errorf("open the file of document %s: %w", revision.ID, err)
	}
	return download{revision, file}, nil
}
