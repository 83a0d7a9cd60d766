// Package numbering assigns document numbers such as SO-2027-0042.
package numbering

import (
	"context"
	"fmt"

	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
)

// Prefix identifies a company's sequence of one kind of document.
type Prefix string

// The document prefixes.
const (
	Quote          Prefix = "QT"
	SalesOrder     Prefix = "SO"
	PurchaseOrder  Prefix = "PO"
	WorkOrder      Prefix = "WO"
	Receipt        Prefix = "GR"
	Shipment       Prefix = "DN"
	Invoice        Prefix = "INV"
	CreditNote     Prefix = "CN"
	NonConformance Prefix = "NC"
	MaintenanceJob Prefix = "MJ"
)

// TakeNumber returns the next number in the year of siteDate, the document's date at its site.
func TakeNumber(ctx context.Context, tx *database.Tx, prefix Prefix, siteDate calendar.Date) (string, error) {
	numbers, err := TakeNumbers(ctx, tx, prefix, siteDate, 1)
	if err != nil {
		return "", err
	}
	return numbers[0], nil
}

// TakeNumbers returns the next count numbers. The counter stays locked until tx ends, so a
// rollback leaves no gap. Call it after locking the document and before locking stock.
func TakeNumbers(ctx context.Context, tx *database.Tx, prefix Prefix, siteDate calendar.Date, count int) ([]string, error) {
	const sql = `
		INSERT INTO number_counters AS counters (company_id, prefix, year, last_sequence) VALUES ($1, $2, $3, $4)
		ON CONFLICT (company_id, prefix, year) DO UPDATE SET last_sequence = counters.last_sequence + $4
		RETURNING last_sequence`
	var lastSequence int
	if err := tx.QueryRow(ctx, sql, tx.Actor.CompanyID, prefix, siteDate.Year(), count).Scan(&lastSequence); err != nil {
		return nil, fmt.Errorf("take %d numbers of %s: %w", count, prefix, err)
	}
	numbers := make([]string, count)
	for index := range numbers {
		numbers[index] = FormatNumber(prefix, siteDate.Year(), lastSequence-count+index+1)
	}
	return numbers, nil
}

// FormatNumber returns the document number of a sequence value.
func FormatNumber(prefix Prefix, year, sequence int) string {
	return fmt.Sprintf("%s-%d-%04d", prefix, year, sequence)
}
