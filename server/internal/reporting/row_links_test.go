package reporting_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
)

func TestSalesByMonth_WithInvoiceRead_LinksRowToInvoice(t *testing.T) {
	company := apptest.NewCompany(t)
	invoice := sellItem(company, createStockedItem(company, "A").ID, "10")

	rows := getReport(company.CreateUser("Finance"), "sales-by-month").Data

	require.Len(t, rows, 1)
	assert.Equal(t, &invoice.ID, rows[0].RecordID)
}

func TestSalesByMonth_WithoutInvoiceRead_OmitsRowLink(t *testing.T) {
	company := apptest.NewCompany(t)
	sellItem(company, createStockedItem(company, "A").ID, "10")

	rows := getReport(company.CreateUser("Sales"), "sales-by-month").Data

	require.Len(t, rows, 1)
	assert.Nil(t, rows[0].RecordID)
}
