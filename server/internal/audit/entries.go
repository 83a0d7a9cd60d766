package audit

import (
	"context"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"

	"taktline/server/internal/audit/auditapi"
	"taktline/server/internal/audit/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
	"taktline/server/internal/platform/records"
)

// maxSearchedRecordCount bounds a search to the newest records that match.
const maxSearchedRecordCount = 500

// entryKey is the position of an entry in the log.
type entryKey struct {
	At time.Time
	ID int64
}

func listEntries(ctx context.Context, tx *database.Tx, filter auditapi.ListAuditEntriesParams) (auditapi.AuditEntryPage, error) {
	if err := checkAccess(ctx, tx, filter.RecordID); err != nil {
		return auditapi.AuditEntryPage{}, err
	}
	page, err := paging.ParsePage[entryKey](filter.Limit, filter.Cursor)
	if err != nil {
		return auditapi.AuditEntryPage{}, err
	}
	parameters, err := buildParameters(ctx, tx, filter)
	if err != nil {
		return auditapi.AuditEntryPage{}, err
	}
	parameters.RowLimit = page.RowLimit
	if after := page.AfterValue; after != nil {
		parameters.AfterTime, parameters.AfterID = &after.At, after.ID
	}
	rows, err := db.New(tx).ListEntries(ctx, parameters)
	if err != nil {
		return auditapi.AuditEntryPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListEntriesRow) paging.Key[entryKey] {
		return paging.Key[entryKey]{Value: entryKey{At: row.At, ID: row.ID}}
	})
	if err != nil {
		return auditapi.AuditEntryPage{}, err
	}
	entries, err := convertEntries(ctx, tx, rows)
	return auditapi.AuditEntryPage{Data: entries, NextCursor: nextCursor}, err
}

// checkAccess requires audit.read for the whole log, and only access to the record for one record's history.
func checkAccess(ctx context.Context, tx *database.Tx, recordID *uuid.UUID) error {
	if recordID == nil || tx.Actor.Can(commonapi.PermissionAuditRead) {
		return tx.Actor.Require(commonapi.PermissionAuditRead)
	}
	recordsByID, err := records.FindByID(ctx, tx, []uuid.UUID{*recordID})
	if err != nil {
		return err
	}
	record, exists := recordsByID[*recordID]
	if !exists {
		return apperror.NotFound("record", *recordID)
	}
	_, err = records.Resolve(ctx, tx, record.Type, record.ID)
	return err
}

func buildParameters(ctx context.Context, tx *database.Tx, filter auditapi.ListAuditEntriesParams) (db.ListEntriesParams, error) {
	siteIDs, err := tx.Actor.ResolveSiteFilter(filter.SiteID)
	if err != nil {
		return db.ListEntriesParams{}, err
	}
	parameters := db.ListEntriesParams{
		CompanyID:     tx.Actor.CompanyID,
		SiteIds:       siteIDs,
		ReadableTypes: append(records.ListReadableTypes(tx.Actor), string(commonapi.RecordTypeTask), string(commonapi.RecordTypeDocument)),
		RecordType:    (*string)(filter.RecordType),
		UserID:        filter.UserID,
		HiddenPattern: getHiddenColumns(tx.Actor).String(),
	}
	timezone := getTimezone(tx.Actor, siteIDs)
	if filter.FromDate != nil {
		parameters.FromTime = new(filter.FromDate.StartIn(timezone))
	}
	if filter.ToDate != nil {
		parameters.BeforeTime = new(filter.ToDate.AddDays(1).StartIn(timezone))
	}
	switch pattern := paging.BuildSearchPattern(filter.Q); {
	case filter.RecordID != nil:
		parameters.RecordIds = []uuid.UUID{*filter.RecordID}
	case pattern != nil:
		parameters.RecordIds, err = db.New(tx).SearchRecordIDs(ctx, db.SearchRecordIDsParams{
			CompanyID: tx.Actor.CompanyID, Pattern: *pattern, RowLimit: maxSearchedRecordCount,
		})
	}
	return parameters, err
}

// getTimezone returns the timezone of the first of siteIDs, in which the date filters are read.
func getTimezone(actor *access.Actor, siteIDs []uuid.UUID) *time.Location {
	for _, site := range actor.Sites {
		if slices.Contains(siteIDs, site.ID) {
			return site.Timezone
		}
	}
	return time.UTC
}

func convertEntries(ctx context.Context, tx *database.Tx, rows []db.ListEntriesRow) ([]auditapi.AuditEntry, error) {
	names, err := loadNames(ctx, tx, rows)
	if err != nil {
		return nil, err
	}
	entries := make([]auditapi.AuditEntry, len(rows))
	for index, row := range rows {
		diff, err := buildDiff(row, getHiddenColumns(tx.Actor), names.labels)
		if err != nil {
			return nil, err
		}
		entries[index] = auditapi.AuditEntry{
			ID:              strconv.FormatInt(row.ID, 10),
			UserID:          row.UserID,
			UserName:        optional.OmitZero(names.labels[optional.Get(row.UserID)]),
			Table:           row.TableName,
			RecordType:      commonapi.RecordType(row.RecordType),
			RecordID:        row.RecordID,
			RecordLabel:     names.labels[row.RecordID],
			IsRecordDeleted: names.isDeleted[row.RecordID],
			IsPart:          isPart(row),
			Action:          auditapi.AuditAction(row.Action),
			Diff:            diff,
			At:              row.At,
		}
		if isPart(row) {
			entries[index].PartLabel = optional.OmitZero(names.labels[optional.Get(row.RowID)])
		}
	}
	return entries, nil
}

func isPart(row db.ListEntriesRow) bool { return optional.Get(row.RowID) != row.RecordID }
