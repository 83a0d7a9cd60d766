package documents

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/documents/documentsapi"
	"taktline/server/internal/documents/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/platform/records"
)

// history is a document's revisions, newest first, with the one that a request named.
type history struct {
	revisions []db.ListRevisionsRow
	requested db.ListRevisionsRow
	refLabel  string
}

// loadHistory returns a 403 or 404 unless the actor may read the record that revision id is linked to.
func loadHistory(ctx context.Context, tx *database.Tx, id uuid.UUID) (history, error) {
	revisions, err := db.New(tx).ListRevisions(ctx, db.ListRevisionsParams{ID: id, CompanyID: tx.Actor.CompanyID})
	if err != nil {
		return history{}, fmt.Errorf("list the revisions of document %s: %w", id, err)
	}
	index := slices.IndexFunc(revisions, func(row db.ListRevisionsRow) bool { return row.Document.ID == id })
	if index < 0 {
		return history{}, apperror.NotFound(commonapi.RecordTypeDocument, id)
	}
	requested := revisions[index]
	record, err := records.Resolve(ctx, tx, commonapi.RecordType(requested.Document.RefType), requested.Document.RefID)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Status == http.StatusNotFound {
		// The record's own 404 would reveal its id.
		return history{}, apperror.NotFound(commonapi.RecordTypeDocument, id)
	}
	return history{revisions: revisions, requested: requested, refLabel: record.Label}, err
}

func getDocument(ctx context.Context, tx *database.Tx, id uuid.UUID) (documentsapi.Document, error) {
	loaded, err := loadHistory(ctx, tx, id)
	return convertDocument(tx.Actor, loaded.requested, loaded.refLabel), err
}

func listRevisions(ctx context.Context, tx *database.Tx, id uuid.UUID) (documentsapi.DocumentPage, error) {
	loaded, err := loadHistory(ctx, tx, id)
	page := documentsapi.DocumentPage{Data: make([]documentsapi.Document, len(loaded.revisions))}
	for index, row := range loaded.revisions {
		page.Data[index] = convertDocument(tx.Actor, row, loaded.refLabel)
	}
	return page, err
}

func listDocuments(ctx context.Context, tx *database.Tx, filter documentsapi.ListDocumentsParams) (documentsapi.DocumentPage, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return documentsapi.DocumentPage{}, err
	}
	page, err := paging.ParsePage[struct{}](filter.Limit, filter.Cursor)
	if err != nil {
		return documentsapi.DocumentPage{}, err
	}
	refTypes, err := listReadableRefTypes(ctx, tx, filter)
	if err != nil {
		return documentsapi.DocumentPage{}, err
	}
	rows, err := db.New(tx).ListDocuments(ctx, db.ListDocumentsParams{
		CompanyID: tx.Actor.CompanyID,
		SiteIds:   siteIDs,
		RefTypes:  refTypes,
		RefID:     filter.RefID,
		Status:    string(optional.GetOr(filter.Status, documentsapi.DocumentStatusCurrent)),
		Pattern:   paging.BuildSearchPattern(filter.Q),
		AfterID:   page.AfterID,
		RowLimit:  page.RowLimit,
	})
	if err != nil {
		return documentsapi.DocumentPage{}, fmt.Errorf("list documents: %w", err)
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListDocumentsRow) paging.Key[struct{}] {
		return paging.Key[struct{}]{ID: row.Document.ID}
	})
	if err != nil {
		return documentsapi.DocumentPage{}, err
	}
	documents, err := convertLinkedDocuments(ctx, tx, rows)
	return documentsapi.DocumentPage{Data: documents, NextCursor: nextCursor}, err
}

// listReadableRefTypes returns the record types whose documents the list may hold. Access to a task is
// decided per task, so a task's documents are listed only by its ref_type and ref_id.
func listReadableRefTypes(ctx context.Context, tx *database.Tx, filter documentsapi.ListDocumentsParams) ([]string, error) {
	if filter.RefType != nil && filter.RefID != nil {
		_, err := records.Resolve(ctx, tx, *filter.RefType, *filter.RefID)
		return []string{string(*filter.RefType)}, err
	}
	return slices.DeleteFunc(records.ListReadableTypes(tx.Actor), func(refType string) bool {
		return filter.RefType != nil && refType != string(*filter.RefType)
	}), nil
}

// convertLinkedDocuments omits the documents of deleted records.
func convertLinkedDocuments(ctx context.Context, tx *database.Tx, rows []db.ListDocumentsRow) ([]documentsapi.Document, error) {
	refIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		refIDs[index] = row.Document.RefID
	}
	recordsByID, err := records.FindByID(ctx, tx, refIDs)
	documents := make([]documentsapi.Document, 0, len(rows))
	for _, row := range rows {
		if record, exists := recordsByID[row.Document.RefID]; exists {
			documents = append(documents, convertDocument(tx.Actor, db.ListRevisionsRow(row), record.Label))
		}
	}
	return documents, err
}

func convertDocument(actor *access.Actor, row db.ListRevisionsRow, refLabel string) documentsapi.Document {
	document := row.Document
	return documentsapi.Document{
		ID:             document.ID,
		RefType:        commonapi.RecordType(document.RefType),
		RefID:          document.RefID,
		RefLabel:       refLabel,
		Title:          document.Title,
		Revision:       document.Revision,
		Status:         documentsapi.DocumentStatus(document.Status),
		FileName:       document.FileName,
		ContentType:    document.ContentType,
		SizeBytes:      document.SizeBytes,
		UploadedBy:     document.UploadedBy,
		UploadedByName: row.UploadedByName,
		UploadedAt:     document.CreatedAt.UTC(),
		AllowedActions: access.ListActions(
			access.AllowIf(documentsapi.DocumentActionRevise, actor.Can(commonapi.PermissionDocumentWrite)),
		),
	}
}
