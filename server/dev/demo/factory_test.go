package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/dev/demo"
	"taktline/server/internal/apptest"
)

func TestSeed_EmptyDatabase_LeavesSomethingLateShortAndOverdue(t *testing.T) {
	server := apptest.NewServer(t)
	logins, err := demo.ReadLogins("../../../dev/logins.json")
	require.NoError(t, err)

	require.NoError(t, demo.NewFactory(t.Context(), server.Handler, server.Clock, logins).Seed())

	for _, rows := range []string{
		"work_orders WHERE is_open AND due_date < $1",
		"sales_orders WHERE status = 'confirmed' AND promised_date < $1",
		"purchase_orders WHERE status = 'sent' AND expected_date < $1",
		"invoices WHERE paid_amount < amount AND due_date < $1",
		"mrp_suggestions WHERE action = 'buy' AND need_by < $1",
	} {
		var exists bool
		require.NoError(t, server.DB.Pool.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM "+rows+")", apptest.StartTime).Scan(&exists))
		assert.True(t, exists, rows)
	}
}
