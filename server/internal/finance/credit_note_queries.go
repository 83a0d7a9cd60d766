package finance

import (
	"context"

	"github.com/google/uuid"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/finance/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listCreditNotes(ctx context.Context, tx *database.Tx, filter financeapi.ListCreditNotesParams) (financeapi.CreditNotePage, error) {
	loadRows := func(page paging.SitePage) ([]financeapi.CreditNote, error) {
		return loadCreditNotes(ctx, tx, db.ListCreditNotesParams{
			CompanyID: tx.Actor.CompanyID,
			SiteIds:   page.SiteIDs,
			InvoiceID: filter.InvoiceID,
			Pattern:   paging.BuildSearchPattern(filter.Q),
			AfterID:   page.AfterID,
			RowLimit:  page.RowLimit,
		})
	}
	notes, nextCursor, err := paging.LoadSitePage(tx.Actor, filter.SiteID, filter.Limit, filter.Cursor, loadRows,
		func(note financeapi.CreditNote) uuid.UUID { return note.ID })
	return financeapi.CreditNotePage{Data: notes, NextCursor: nextCursor}, err
}

func getCreditNote(ctx context.Context, tx *database.Tx, id uuid.UUID) (financeapi.CreditNote, error) {
	notes, err := loadCreditNotes(ctx, tx, db.ListCreditNotesParams{CompanyID: tx.Actor.CompanyID, SiteIds: tx.Actor.GetSiteIDs(), ID: &id, RowLimit: 1})
	if err := database.RequireRow(notes, err, commonapi.RecordTypeCreditNote, id); err != nil {
		return financeapi.CreditNote{}, err
	}
	return notes[0], nil
}

func loadCreditNotes(ctx context.Context, tx *database.Tx, filter db.ListCreditNotesParams) ([]financeapi.CreditNote, error) {
	rows, err := db.New(tx).ListCreditNotes(ctx, filter)
	if err != nil {
		return nil, err
	}
	ids := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		ids[index] = row.CreditNote.ID
	}
	linesByNoteID, err := loadCreditNoteLines(ctx, tx, ids)
	if err != nil {
		return nil, err
	}
	notes := make([]financeapi.CreditNote, len(rows))
	for index, row := range rows {
		if notes[index], err = convertCreditNote(tx.Actor, row, linesByNoteID[row.CreditNote.ID]); err != nil {
			return nil, err
		}
	}
	return notes, nil
}

func loadCreditNoteLines(ctx context.Context, tx *database.Tx, noteIDs []uuid.UUID) (map[uuid.UUID][]financeapi.CreditNoteLine, error) {
	rows, err := db.New(tx).ListCreditNoteLines(ctx, db.ListCreditNoteLinesParams{CreditNoteIds: noteIDs, CompanyID: tx.Actor.CompanyID})
	linesByNoteID := make(map[uuid.UUID][]financeapi.CreditNoteLine, len(noteIDs))
	for _, row := range rows {
		line := row.CreditNoteLine
		linesByNoteID[line.CreditNoteID] = append(linesByNoteID[line.CreditNoteID], financeapi.CreditNoteLine{
			ID:            line.ID,
			InvoiceLineID: line.InvoiceLineID,
			ItemID:        row.ItemID,
			Sku:           row.Sku,
			ItemName:      row.ItemName,
			Unit:          row.Unit,
			Qty:           line.Qty,
			TaxRatePct:    row.TaxRatePct,
			NetAmount:     line.NetAmount,
		})
	}
	return linesByNoteID, err
}

func convertCreditNote(actor *access.Actor, row db.ListCreditNotesRow, lines []financeapi.CreditNoteLine) (financeapi.CreditNote, error) {
	note := row.CreditNote
	taxes, err := parseTaxes(note.Taxes)
	return financeapi.CreditNote{
		ID:             note.ID,
		Number:         note.Number,
		SiteID:         note.SiteID,
		InvoiceID:      note.InvoiceID,
		InvoiceNumber:  row.InvoiceNumber,
		CustomerID:     row.CustomerID,
		CustomerName:   row.CustomerName,
		CustomerEmail:  optional.OmitZero(row.CustomerEmail),
		IssueDate:      note.IssueDate,
		Reason:         note.Reason,
		ReopensOrder:   note.ReopensOrder,
		NetAmount:      note.NetAmount,
		Taxes:          taxes,
		TaxAmount:      note.TaxAmount,
		Amount:         note.Amount,
		Lines:          lines,
		AllowedActions: access.ListActions(access.AllowIf(financeapi.CreditNoteActionSend, actor.Can(commonapi.PermissionInvoiceWrite))),
	}, err
}
