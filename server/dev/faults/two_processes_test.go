package faults

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/tidwall/gjson"

	"taktline/server/dev/blackbox"
	"taktline/server/internal/apptest"
)

const hubTimeout = 30 * time.Second

// startTwoProcesses returns one admin's clients of two processes on one database.
func startTwoProcesses(t *testing.T) [2]*blackbox.Client {
	t.Parallel()
	installation := blackbox.Install(t)
	first := blackbox.Onboard(t, installation.Start())
	t.Cleanup(installation.RequireInvariants)
	return [2]*blackbox.Client{first, first.ConnectTo(installation.Start())}
}

// postConcurrently alternates between the clients.
func postConcurrently(t *testing.T, clients [2]*blackbox.Client, path string, bodies []json) []blackbox.Response {
	responses := make([]blackbox.Response, len(bodies))
	var group sync.WaitGroup
	for index, body := range bodies {
		group.Go(func() {
			var err error
			responses[index], err = clients[index%2].TrySend(http.MethodPost, path, body)
			assert.NoError(t, err)
		})
	}
	group.Wait()
	return responses
}

func buildOrders(client *blackbox.Client, itemID string, orderCount int) []json {
	order := json{
		"site_id":       client.GetSiteID(),
		"customer_id":   client.Create("/partners", apptest.BuildPartner("Customer")),
		"promised_date": time.Now().Format(time.DateOnly),
		"lines":         []json{{"item_id": itemID, "qty": "1", "price": "5"}},
	}
	orders := make([]json, orderCount)
	for index := range orders {
		orders[index] = order
	}
	return orders
}

func TestTwoProcesses_AssignNoNumberTwice(t *testing.T) {
	clients := startTwoProcesses(t)
	orders := buildOrders(clients[0], createStockedItem(clients[0], "1"), 40)

	numbers := map[string]bool{}
	for _, response := range postConcurrently(t, clients, "/sales-orders", orders) {
		require.Equal(t, http.StatusCreated, response.Status)
		numbers[gjson.GetBytes(response.Body, "number").Str] = true
	}

	assert.Len(t, numbers, len(orders))
}

func TestTwoProcesses_DoNotOversell(t *testing.T) {
	clients := startTwoProcesses(t)
	var shipments []json
	for _, body := range buildOrders(clients[0], createStockedItem(clients[0], "7"), 20) {
		order := clients[0].Post("/sales-orders/"+clients[0].Create("/sales-orders", body)+"/confirm", nil)
		lines := []json{{"sales_order_line_id": order.Get("lines.0.id").Str, "qty": "1"}}
		shipments = append(shipments, json{"sales_order_id": order.Get("id").Str, "lines": lines})
	}

	countsByStatus := map[int]int{}
	for _, response := range postConcurrently(t, clients, "/shipments", shipments) {
		countsByStatus[response.Status]++
	}

	assert.Equal(t, map[int]int{http.StatusCreated: 7, http.StatusConflict: 13}, countsByStatus)
}

func TestTwoProcesses_BothAnnounceAChange(t *testing.T) {
	clients := startTwoProcesses(t)
	ctx, cancel := context.WithTimeout(t.Context(), hubTimeout)
	defer cancel()
	firstHub, secondHub := clients[0].OpenHub(), clients[1].OpenHub()

	expectedID := clients[0].Create("/items", apptest.BuildItem("BOLT"))

	var first, second struct{ ID string }
	for first.ID != expectedID {
		require.NoError(t, wsjson.Read(ctx, firstHub, &first))
	}
	for second.ID != expectedID {
		require.NoError(t, wsjson.Read(ctx, secondHub, &second))
	}
}
