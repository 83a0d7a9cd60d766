package finance_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/finance/financeapi"
)

const elapsedDays = 100

// createAgedInvoices leaves one invoice per entry, that many days past its due date.
func (f fixture) createAgedInvoices(amountsByDaysPastDue map[int]string) {
	for daysPastDue, amount := range amountsByDaysPastDue {
		f.withCustomer(fmt.Sprint("Customer ", daysPastDue), apptest.JSON{"terms_days": elapsedDays - daysPastDue}).invoiceAmount(amount)
	}
	f.Server.Clock.Set(apptest.StartTime.AddDate(0, 0, elapsedDays))
}

func (f fixture) listInvoices(query string) financeapi.InvoicePage {
	return apptest.Decode[financeapi.InvoicePage](f.Get("/invoices?" + query))
}

func (f fixture) listAgingAmounts() []string {
	var amounts []string
	for _, total := range f.listInvoices("").Summary.Aging {
		amounts = append(amounts, total.Amount.String())
	}
	return amounts
}

func TestAging_SeparatesNotDueFromOverdue(t *testing.T) {
	f := newFixture(t)

	f.createAgedInvoices(map[int]string{-10: "400", 30: "250", 31: "100"})

	assert.Equal(t, []string{"400", "250", "100", "0", "0"}, f.listAgingAmounts())
}

func TestAging_BucketLimitsAreInclusive(t *testing.T) {
	f := newFixture(t)

	f.createAgedInvoices(map[int]string{-1: "1", 0: "2", 60: "4", 61: "8", 90: "16", 91: "32"})

	assert.Equal(t, []string{"1", "2", "4", "24", "32"}, f.listAgingAmounts())
}

func TestAging_UsesTheOpenBalance(t *testing.T) {
	f := newFixture(t)

	f.createPayment("150", buildAllocation(f.invoiceAmount("400"), "150"))

	assert.Equal(t, "250", f.listAgingAmounts()[0])
}

func TestListInvoices_AgingBucket_ReturnsOnlyThatBucket(t *testing.T) {
	f := newFixture(t)
	f.createAgedInvoices(map[int]string{30: "250", 31: "100", 61: "7"})

	actual := f.listInvoices("aging_bucket=days_31_to_60").Data

	require.Len(t, actual, 1)
	assert.Equal(t, 31, actual[0].DaysPastDue)
}

func TestListInvoices_Unpaid_ExcludesPaidInvoices(t *testing.T) {
	f := newFixture(t)
	f.createPayment("5", buildAllocation(f.invoiceAmount("5"), "5"))
	expected := f.invoiceAmount("7")

	actual := f.listInvoices("status=unpaid").Data

	require.Len(t, actual, 1)
	assert.Equal(t, expected.ID, actual[0].ID)
}

func TestListInvoices_FollowsTheCursorNewestFirst(t *testing.T) {
	f := newFixture(t)
	older, newer := f.invoiceAmount("1"), f.invoiceAmount("2")

	first := f.listInvoices("limit=1")
	second := f.listInvoices("limit=1&cursor=" + *first.NextCursor)

	assert.Equal(t, []string{newer.Number, older.Number}, []string{first.Data[0].Number, second.Data[0].Number})
	assert.Nil(t, second.NextCursor)
}
