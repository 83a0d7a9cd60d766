package documents

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"taktline/server/internal/documents/documentsapi"
	"taktline/server/internal/documents/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/records"
)

func createRevision(ctx context.Context, tx *database.Tx, form uploadForm) (documentsapi.Document, error) {
	prepareRevision := prepareFirstRevision
	if form.fields["document_id"] != "" {
		prepareRevision = prepareNextRevision
	}
	revision, err := prepareRevision(ctx, tx, form)
	if err != nil {
		return documentsapi.Document{}, err
	}
	revision.CompanyID, revision.UploadedBy = tx.Actor.CompanyID, tx.Actor.UserID
	revision.Title = cmp.Or(form.fields["title"], revision.Title, form.file.name)
	revision.FilePath, revision.FileName = form.file.path, form.file.name
	revision.ContentType, revision.SizeBytes = form.file.contentType, form.file.sizeBytes
	id, err := db.New(tx).InsertRevision(ctx, revision)
	if err != nil {
		return documentsapi.Document{}, fmt.Errorf("insert revision %d: %w", revision.Revision, err)
	}
	tx.Publish(commonapi.RecordTypeDocument, event.Created, id, optional.Get(revision.SiteID))
	return getDocument(ctx, tx, id)
}

func prepareFirstRevision(ctx context.Context, tx *database.Tx, form uploadForm) (db.InsertRevisionParams, error) {
	refType := commonapi.RecordType(form.fields["ref_type"])
	if !refType.Valid() || refType == commonapi.RecordTypeDocument {
		return db.InsertRevisionParams{}, apperror.Invalid("ref_type", "invalid", "%q is not a record type that takes documents", refType)
	}
	refID, err := parseID(form, "ref_id")
	if err != nil {
		return db.InsertRevisionParams{}, err
	}
	record, err := records.Resolve(ctx, tx, refType, refID)
	return db.InsertRevisionParams{SiteID: record.SiteID, RefType: string(refType), RefID: refID, Revision: 1}, err
}

// prepareNextRevision supersedes the current revision. Concurrent uploads wait for the lock on revision 1.
func prepareNextRevision(ctx context.Context, tx *database.Tx, form uploadForm) (db.InsertRevisionParams, error) {
	id, err := parseID(form, "document_id")
	if err != nil {
		return db.InsertRevisionParams{}, err
	}
	history, err := loadHistory(ctx, tx, id)
	if err != nil {
		return db.InsertRevisionParams{}, err
	}
	queries, firstID := db.New(tx), history.requested.Document.FirstRevisionID
	if err := queries.LockFirstRevision(ctx, db.LockFirstRevisionParams{ID: firstID, CompanyID: tx.Actor.CompanyID}); err != nil {
		return db.InsertRevisionParams{}, fmt.Errorf("lock document %s: %w", firstID, err)
	}
	previous, err := queries.SupersedeCurrentRevision(ctx, db.SupersedeCurrentRevisionParams{
		FirstRevisionID: firstID, CompanyID: tx.Actor.CompanyID,
	})
	if err != nil {
		return db.InsertRevisionParams{}, fmt.Errorf("supersede the current revision of document %s: %w", firstID, err)
	}
	tx.Publish(commonapi.RecordTypeDocument, event.Updated, previous.ID, optional.Get(previous.SiteID))
	return db.InsertRevisionParams{
		SiteID:          previous.SiteID,
		FirstRevisionID: &firstID,
		RefType:         previous.RefType,
		RefID:           previous.RefID,
		Title:           previous.Title,
		Revision:        previous.Revision + 1,
	}, nil
}

func parseID(form uploadForm, field string) (uuid.UUID, error) {
	id, err := uuid.Parse(form.fields[field])
	if err != nil {
		return uuid.Nil, apperror.Invalid(field, "uuid", "%s is missing or is not a UUID", field)
	}
	return id, nil
}
