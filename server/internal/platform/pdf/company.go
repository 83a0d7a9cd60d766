package pdf

import (
	"context"
	"fmt"

	"taktline/server/internal/platform/database"
)

// Company is the issuer of a document.
type Company struct {
	Name                string
	Address             string
	TaxID               string
	Email               string
	Phone               string
	PaymentInstructions string
	Currency            string
	// LogoPNG has 8 bits a channel and no interlacing. It is nil without a logo.
	LogoPNG []byte
}

// LoadCompany returns the actor's company with its logo.
func LoadCompany(ctx context.Context, tx *database.Tx) (Company, error) {
	const sql = `
		SELECT name, address, tax_id, email, phone, payment_instructions, currency, png
		FROM companies LEFT JOIN company_logos ON company_logos.company_id = companies.id
		WHERE companies.id = $1`
	var company Company
	err := tx.QueryRow(ctx, sql, tx.Actor.CompanyID).Scan(
		&company.Name, &company.Address, &company.TaxID, &company.Email, &company.Phone,
		&company.PaymentInstructions, &company.Currency, &company.LogoPNG)
	if err != nil {
		return Company{}, fmt.Errorf("load company %s: %w", tx.Actor.CompanyID, err)
	}
	return company, nil
}
