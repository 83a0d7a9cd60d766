package audit

import (
	"context"
	"maps"
	"regexp"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/audit/internal/db"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/records"
)

var uuidPattern = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)

// nameIndex holds the label of every record, user and line that a page of entries mentions.
type nameIndex struct {
	labels    map[uuid.UUID]string
	isDeleted map[uuid.UUID]bool
}

func loadNames(ctx context.Context, tx *database.Tx, rows []db.ListEntriesRow) (nameIndex, error) {
	names := nameIndex{labels: map[uuid.UUID]string{}, isDeleted: map[uuid.UUID]bool{}}
	ids := listMentionedIDs(rows)
	recordsByID, err := records.FindByID(ctx, tx, ids)
	if err != nil {
		return names, err
	}
	var missingIDs []uuid.UUID
	for _, id := range ids {
		if record, exists := recordsByID[id]; exists {
			names.labels[id] = record.Label
		} else {
			missingIDs = append(missingIDs, id)
		}
	}
	if len(missingIDs) > 0 {
		deleted, err := db.New(tx).ListDeletedLabels(ctx, db.ListDeletedLabelsParams{CompanyID: tx.Actor.CompanyID, Ids: missingIDs})
		if err != nil {
			return names, err
		}
		for _, record := range deleted {
			names.labels[record.RecordID], names.isDeleted[record.RecordID] = record.Label, true
		}
	}
	return names, names.addPartLabels(ctx, tx, rows)
}

func (n nameIndex) addPartLabels(ctx context.Context, tx *database.Tx, rows []db.ListEntriesRow) error {
	parameters := db.ListPartLabelsParams{CompanyID: tx.Actor.CompanyID}
	for _, row := range rows {
		if row.RowID != nil && isPart(row) {
			parameters.RecordIds = append(parameters.RecordIds, row.RecordID)
			parameters.RowIds = append(parameters.RowIds, *row.RowID)
		}
	}
	if len(parameters.RowIds) == 0 {
		return nil
	}
	parts, err := db.New(tx).ListPartLabels(ctx, parameters)
	for _, part := range parts {
		n.labels[*part.RowID] = part.Label
	}
	return err
}

func listMentionedIDs(rows []db.ListEntriesRow) []uuid.UUID {
	isMentioned := map[uuid.UUID]bool{}
	for _, row := range rows {
		isMentioned[row.RecordID] = true
		if row.UserID != nil {
			isMentioned[*row.UserID] = true
		}
		for _, match := range uuidPattern.FindAll(slices.Concat(row.OldValues, row.NewValues), -1) {
			isMentioned[uuid.MustParse(string(match))] = true
		}
	}
	return slices.Collect(maps.Keys(isMentioned))
}
