// Package records finds a record of any type by its id, and decides whether an actor may read it.
package records

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

// Record is a row of the records view.
type Record struct {
	Type commonapi.RecordType
	ID   uuid.UUID
	// SiteID is nil for a company-wide record.
	SiteID *uuid.UUID
	Label  string
}

// GetLink returns the record's reference for a response.
func (r Record) GetLink() commonapi.RecordLink {
	return commonapi.RecordLink{Type: r.Type, ID: r.ID, Label: r.Label}
}

// Resolve returns a record that the actor may read. It returns a 403 if the actor's role may not read
// recordType, and a 404 if the record is unknown or belongs to another company or site.
func Resolve(ctx context.Context, tx *database.Tx, recordType commonapi.RecordType, id uuid.UUID) (Record, error) {
	if err := tx.Actor.RequireRead(recordType); err != nil {
		return Record{}, err
	}
	const sql = `
		SELECT site_id, label FROM records
		WHERE record_type = $1 AND id = $2 AND company_id = $3 AND (site_id IS NULL OR site_id = ANY ($4))`
	record := Record{Type: recordType, ID: id}
	err := tx.QueryRow(ctx, sql, recordType, id, tx.Actor.CompanyID, tx.Actor.GetSiteIDs()).Scan(&record.SiteID, &record.Label)
	if err != nil {
		return Record{}, database.MapNoRows(err, recordType, id)
	}
	switch recordType {
	case commonapi.RecordTypeTask:
		return record, checkTaskAccess(ctx, tx, id)
	case commonapi.RecordTypeDocument:
		return record, checkDocumentAccess(ctx, tx, id)
	case commonapi.RecordTypeUser, commonapi.RecordTypeAPIKey:
		return record, checkUserAccess(ctx, tx, record)
	}
	return record, nil
}

// FindByID returns the company's records among ids, in one query. It checks neither permission nor site.
func FindByID(ctx context.Context, tx *database.Tx, ids []uuid.UUID) (map[uuid.UUID]Record, error) {
	recordsByID := make(map[uuid.UUID]Record, len(ids))
	if len(ids) == 0 {
		return recordsByID, nil
	}
	rows, _ := tx.Query(ctx, // ForEachRow returns the query's error.
		"SELECT record_type, id, site_id, label FROM records WHERE id = ANY ($1) AND company_id = $2", ids, tx.Actor.CompanyID)
	var record Record
	_, err := pgx.ForEachRow(rows, []any{&record.Type, &record.ID, &record.SiteID, &record.Label}, func() error {
		recordsByID[record.ID] = record
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("find %d records: %w", len(ids), err)
	}
	return recordsByID, nil
}

// checkTaskAccess admits the task's participants and whoever may read its linked record.
func checkTaskAccess(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	const sql = `
		SELECT is_responsible OR is_in_department OR is_manager, ref_type, ref_id
		FROM task_relations JOIN tasks ON tasks.id = task_id WHERE task_id = $1 AND user_id = $2`
	var isParticipant bool
	var refType *commonapi.RecordType
	var refID *uuid.UUID
	if err := tx.QueryRow(ctx, sql, id, tx.Actor.UserID).Scan(&isParticipant, &refType, &refID); err != nil {
		return database.MapNoRows(err, commonapi.RecordTypeTask, id)
	}
	if isParticipant {
		return nil
	}
	if refID == nil {
		return apperror.NotFound(commonapi.RecordTypeTask, id)
	}
	_, err := Resolve(ctx, tx, *refType, *refID)
	return err
}

// checkDocumentAccess admits whoever may read the document's linked record.
func checkDocumentAccess(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	var refType commonapi.RecordType
	var refID uuid.UUID
	if err := tx.QueryRow(ctx, "SELECT ref_type, ref_id FROM documents WHERE id = $1", id).Scan(&refType, &refID); err != nil {
		return database.MapNoRows(err, commonapi.RecordTypeDocument, id)
	}
	_, err := Resolve(ctx, tx, refType, refID)
	return err
}

// checkUserAccess admits whoever shares a site with a user or API key. One without sites is visible from every site.
func checkUserAccess(ctx context.Context, tx *database.Tx, user Record) error {
	const sql = "SELECT FROM users WHERE id = $1 AND (site_ids = '{}' OR site_ids && $2)"
	return database.MapNoRows(tx.QueryRow(ctx, sql, user.ID, tx.Actor.GetSiteIDs()).Scan(), user.Type, user.ID)
}

// ListReadableTypes returns the record types that the actor's role may read. It leaves out tasks
// and documents, whose access is decided per record.
func ListReadableTypes(actor *access.Actor) []string {
	readableTypes := []string{}
	for _, recordType := range access.ListRestrictedTypes() {
		if actor.CanRead(recordType) {
			readableTypes = append(readableTypes, string(recordType))
		}
	}
	return readableTypes
}
