package finance

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/finance/financeapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/money"
	"taktline/server/internal/sales/salesapi"
)

// credit is the content of a credit note.
type credit struct {
	lines []creditLine
	taxes []salesapi.TaxAmount
	net   decimal.Decimal
	tax   decimal.Decimal
}

type creditLine struct {
	invoiceLine financeapi.InvoiceLine
	qty         decimal.Decimal
	net         decimal.Decimal
}

func hasUncreditedQty(line financeapi.InvoiceLine) bool { return line.QtyCredited.LessThan(line.Qty) }

// buildFullCredit returns the inputs that credit all that remains of lines.
func buildFullCredit(lines []financeapi.InvoiceLine) []financeapi.CreditNoteLineInput {
	var inputs []financeapi.CreditNoteLineInput
	for _, line := range lines {
		if hasUncreditedQty(line) {
			inputs = append(inputs, financeapi.CreditNoteLineInput{InvoiceLineID: line.ID, Qty: new(line.Qty.Sub(line.QtyCredited))})
		}
	}
	return inputs
}

// computeCredit prices inputs against what earlier credit notes have left of invoiceLines.
// However an invoice is split, the credit notes that cover all of it sum to its net and tax exactly.
func computeCredit(currency money.Currency, invoiceLines []financeapi.InvoiceLine, inputs []financeapi.CreditNoteLineInput) (credit, error) {
	unusedLines := make(map[uuid.UUID]financeapi.InvoiceLine, len(invoiceLines))
	for _, line := range invoiceLines {
		unusedLines[line.ID] = line
	}
	var result credit
	for index, input := range inputs {
		invoiceLine, exists := unusedLines[input.InvoiceLineID]
		if !exists {
			return credit{}, apperror.Invalid(apperror.FormatLineField(index, "invoice_line_id"), "invalid", "line %s is repeated or not on the invoice", input.InvoiceLineID)
		}
		delete(unusedLines, invoiceLine.ID)
		line, err := computeCreditLine(currency, invoiceLine, input, index)
		if err != nil {
			return credit{}, err
		}
		result.lines = append(result.lines, line)
	}
	result.taxes = computeCreditTaxes(currency, invoiceLines, result.lines)
	for _, amount := range result.taxes {
		result.net, result.tax = result.net.Add(amount.Net), result.tax.Add(amount.Tax)
	}
	return result, nil
}

func computeCreditLine(currency money.Currency, line financeapi.InvoiceLine, input financeapi.CreditNoteLineInput, index int) (creditLine, error) {
	remainingQty, remainingNet := line.Qty.Sub(line.QtyCredited), line.NetAmount.Sub(line.CreditedNetAmount)
	newExcessError := func(field string, requested, remaining decimal.Decimal) error {
		return apperror.Conflict("over_credit", "%s %s of %s exceeds the uncredited %s", field, requested, line.Sku, remaining).
			WithValue("item_name", line.ItemName).WithValue("remaining", remaining).WithField(apperror.FormatLineField(index, field))
	}
	switch {
	case (input.Qty == nil) == (input.NetAmount == nil):
		return creditLine{}, apperror.Invalid(apperror.FormatLineField(index, "qty"), "required", "exactly one of qty and net_amount is required")
	case input.NetAmount != nil && input.NetAmount.GreaterThan(remainingNet):
		return creditLine{}, newExcessError("net_amount", *input.NetAmount, remainingNet)
	case input.NetAmount != nil:
		return creditLine{invoiceLine: line, net: *input.NetAmount}, checkMinorUnit(currency, apperror.FormatLineField(index, "net_amount"), *input.NetAmount)
	case input.Qty.GreaterThan(remainingQty):
		return creditLine{}, newExcessError("qty", *input.Qty, remainingQty)
	case line.HasIntegerQty && !input.Qty.IsInteger() && !input.Qty.Equal(remainingQty):
		return creditLine{}, apperror.Invalid(apperror.FormatLineField(index, "qty"), "not_integer", "qty %s of %s is not an integer", input.Qty, line.Sku)
	}
	return creditLine{invoiceLine: line, qty: *input.Qty, net: remainingNet.Mul(*input.Qty).DivRound(remainingQty, currency.Digits)}, nil
}

// computeCreditTaxes returns, per rate, the tax on all that is credited less the tax on what was credited before.
func computeCreditTaxes(currency money.Currency, invoiceLines []financeapi.InvoiceLine, lines []creditLine) []salesapi.TaxAmount {
	rates := make([]decimal.Decimal, len(lines))
	for index, line := range lines {
		rates[index] = line.invoiceLine.TaxRatePct
	}
	slices.SortFunc(rates, decimal.Decimal.Cmp)

	var taxes []salesapi.TaxAmount
	for _, rate := range slices.CompactFunc(rates, decimal.Decimal.Equal) {
		var earlierNet, net decimal.Decimal
		for _, line := range invoiceLines {
			if line.TaxRatePct.Equal(rate) {
				earlierNet = earlierNet.Add(line.CreditedNetAmount)
			}
		}
		for _, line := range lines {
			if line.invoiceLine.TaxRatePct.Equal(rate) {
				net = net.Add(line.net)
			}
		}
		tax := currency.Round(money.TakePercent(earlierNet.Add(net), rate)).Sub(currency.Round(money.TakePercent(earlierNet, rate)))
		taxes = append(taxes, salesapi.TaxAmount{RatePct: rate, Net: net, Tax: tax})
	}
	return taxes
}
