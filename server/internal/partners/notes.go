package partners

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/partners/internal/db"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/paging"
)

// createNote appends the actor's note to a partner's log.
func createNote(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, input partnersapi.PartnerNoteInput) (partnersapi.PartnerNote, error) {
	row, err := db.New(tx).InsertNote(ctx, db.InsertNoteParams{
		CompanyID: tx.Actor.CompanyID,
		PartnerID: partnerID,
		UserID:    tx.Actor.UserID,
		Text:      strings.TrimSpace(input.Text),
	})
	if err != nil {
		return partnersapi.PartnerNote{}, err
	}
	tx.Publish(commonapi.RecordTypePartner, event.Updated, partnerID, uuid.Nil)
	return convertNote(db.ListNotesRow(row)), nil
}

func listNotes(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, filter partnersapi.ListPartnerNotesParams) (partnersapi.PartnerNotePage, error) {
	page, err := paging.ParsePage[struct{}](filter.Limit, filter.Cursor)
	if err != nil {
		return partnersapi.PartnerNotePage{}, err
	}
	if _, err := LoadPartner(ctx, tx, partnerID, "id"); err != nil {
		return partnersapi.PartnerNotePage{}, err
	}
	rows, err := db.New(tx).ListNotes(ctx, db.ListNotesParams{
		PartnerID: partnerID, CompanyID: tx.Actor.CompanyID, AfterID: page.AfterID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return partnersapi.PartnerNotePage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListNotesRow) paging.Key[struct{}] {
		return paging.Key[struct{}]{ID: row.ID}
	})
	notes := make([]partnersapi.PartnerNote, len(rows))
	for index, row := range rows {
		notes[index] = convertNote(row)
	}
	return partnersapi.PartnerNotePage{Data: notes, NextCursor: nextCursor}, err
}

func convertNote(row db.ListNotesRow) partnersapi.PartnerNote {
	return partnersapi.PartnerNote{ID: row.ID, Text: row.Text, UserName: row.UserName, CreatedAt: row.CreatedAt}
}
