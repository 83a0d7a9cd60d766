package faults

import (
	"context"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/tidwall/gjson"

	"taktline/server/dev/blackbox"
	"taktline/server/internal/apptest"
)

const eventTimeout = 30 * time.Second

// startTwoProcesses returns one admin's clients of two processes on one database.
func startTwoProcesses(t *testing.T) [2]*blackbox.Client {
	t.Parallel()
	installation := blackbox.Install(t)
	installation.Variables = []string{"WEBHOOK_ALLOWED_NETWORKS=127.0.0.1/32"}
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
	return slices.Repeat([]json{order}, orderCount)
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

func TestTwoProcesses_RunEachBackgroundJobOnce(t *testing.T) {
	clients := startTwoProcesses(t)
	var requestCount atomic.Int32
	receiver := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { requestCount.Add(1) }))
	defer receiver.Close()
	webhookID := clients[0].Create("/webhooks", json{"url": receiver.URL, "events": []string{"sales_order.created"}})
	orders := buildOrders(clients[0], createStockedItem(clients[0], "1"), 30)

	postConcurrently(t, clients, "/sales-orders", orders)

	require.Eventually(t, func() bool {
		return len(clients[0].Get("/webhook-deliveries?webhook_id="+webhookID).Get(`data.#(status=="delivered")#`).Array()) == len(orders)
	}, eventTimeout, retryInterval)
	assert.EqualValues(t, len(orders), requestCount.Load())
}

func TestTwoProcesses_OpenOneJobForADuePlan(t *testing.T) {
	clients := startTwoProcesses(t)
	assetID := clients[0].Create("/assets", json{"site_id": clients[0].GetSiteID(), "name": "Saw"})
	clients[0].Create("/maintenance-plans", json{"asset_id": assetID, "title": "Oil", "interval_hours": "100"})

	postConcurrently(t, clients, "/meter-readings", slices.Repeat([]json{{"asset_id": assetID, "run_hours": "150"}}, 10))

	assert.Len(t, clients[1].Get("/maintenance-jobs").Get("data").Array(), 1)
}

func TestTwoProcesses_BothAnnounceAChange(t *testing.T) {
	clients := startTwoProcesses(t)
	ctx, cancel := context.WithTimeout(t.Context(), eventTimeout)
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
