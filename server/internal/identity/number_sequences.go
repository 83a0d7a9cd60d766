package identity

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/identity/identityapi"
	"taktline/server/internal/identity/internal/db"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/event"
	"taktline/server/internal/platform/numbering"
)

type documentKind struct {
	prefix     numbering.Prefix
	recordType commonapi.RecordType
	// isGapless sequences can be set only before the year's first document.
	isGapless bool
}

var documentKinds = []documentKind{
	{prefix: numbering.Quote, recordType: commonapi.RecordTypeQuote},
	{prefix: numbering.SalesOrder, recordType: commonapi.RecordTypeSalesOrder},
	{prefix: numbering.Shipment, recordType: commonapi.RecordTypeShipment},
	{prefix: numbering.PurchaseOrder, recordType: commonapi.RecordTypePurchaseOrder},
	{prefix: numbering.Receipt, recordType: commonapi.RecordTypeReceipt},
	{prefix: numbering.WorkOrder, recordType: commonapi.RecordTypeWorkOrder},
	{prefix: numbering.Invoice, recordType: commonapi.RecordTypeInvoice, isGapless: true},
	{prefix: numbering.CreditNote, recordType: commonapi.RecordTypeCreditNote, isGapless: true},
	{prefix: numbering.NonConformance, recordType: commonapi.RecordTypeNonConformance},
	{prefix: numbering.MaintenanceJob, recordType: commonapi.RecordTypeMaintenanceJob},
}

func listNumberSequences(ctx context.Context, tx *database.Tx) (identityapi.NumberSequencePage, error) {
	year := GetCompanyDate(tx).Year()
	lastSequences, err := numbering.LoadLastSequences(ctx, tx, year)
	if err != nil {
		return identityapi.NumberSequencePage{}, err
	}
	sequences := make([]identityapi.NumberSequence, len(documentKinds))
	for index, kind := range documentKinds {
		sequences[index] = buildNumberSequence(kind, year, lastSequences[kind.prefix]+1)
		if kind.isGapless {
			highestSequence, err := getHighestSequence(ctx, tx, kind, year)
			if err != nil {
				return identityapi.NumberSequencePage{}, err
			}
			sequences[index].IsEditable = highestSequence == 0
		}
	}
	return identityapi.NumberSequencePage{Data: sequences}, nil
}

func updateNumberSequence(ctx context.Context, tx *database.Tx, prefix identityapi.NumberPrefix, nextSequence int32) (identityapi.NumberSequence, error) {
	kind := documentKinds[slices.IndexFunc(documentKinds, func(kind documentKind) bool { return kind.prefix == numbering.Prefix(prefix) })]
	year := GetCompanyDate(tx).Year()
	// The counter is set first: its lock keeps new documents out while the existing ones are checked.
	if err := numbering.SetNextSequence(ctx, tx, kind.prefix, year, nextSequence); err != nil {
		return identityapi.NumberSequence{}, err
	}
	highestSequence, err := getHighestSequence(ctx, tx, kind, year)
	if err != nil {
		return identityapi.NumberSequence{}, err
	}
	highestNumber := numbering.FormatNumber(kind.prefix, year, int(highestSequence))
	if kind.isGapless && highestSequence > 0 {
		return identityapi.NumberSequence{}, apperror.Conflict("sequence_started", "%s exists and %s has no gaps", highestNumber, prefix).
			WithValue("number", highestNumber)
	}
	if nextSequence <= highestSequence {
		return identityapi.NumberSequence{}, apperror.Conflict("number_taken", "next_sequence %d is not above %s", nextSequence, highestNumber).
			WithValue("number", highestNumber)
	}
	tx.Publish(commonapi.RecordTypeCompany, event.Updated, tx.Actor.CompanyID, uuid.Nil)
	sequence := buildNumberSequence(kind, year, nextSequence)
	return sequence, db.New(tx).RecordSetNumber(ctx, db.RecordSetNumberParams{ID: tx.Actor.CompanyID, Number: sequence.NextNumber})
}

func getHighestSequence(ctx context.Context, tx *database.Tx, kind documentKind, year int) (int32, error) {
	return db.New(tx).GetHighestSequence(ctx, db.GetHighestSequenceParams{
		CompanyID: tx.Actor.CompanyID, RecordType: string(kind.recordType), NumberStart: fmt.Sprintf("%s-%d-", kind.prefix, year),
	})
}

func buildNumberSequence(kind documentKind, year int, nextSequence int32) identityapi.NumberSequence {
	return identityapi.NumberSequence{
		Prefix:       identityapi.NumberPrefix(kind.prefix),
		NextSequence: nextSequence,
		NextNumber:   numbering.FormatNumber(kind.prefix, year, int(nextSequence)),
		IsEditable:   true,
	}
}
