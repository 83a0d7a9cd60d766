package demo

import (
	"fmt"
	"slices"
	"strconv"

	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/calendar"
)

type orderLine struct {
	sku string
	qty int
}

func sumQty(lines []orderLine, sku string) int {
	qty := 0
	for _, line := range lines {
		if line.sku == sku {
			qty += line.qty
		}
	}
	return qty
}

// openOrder is a confirmed sales order that ships on day, or as soon after as stock allows.
type openOrder struct {
	order    record
	customer partner
	lines    []orderLine
	day      calendar.Date
}

var carriers = []string{"Pennine Freight", "Palletline", "Own van"}

func (f *Factory) pickCustomer() partner { return customers[f.random.IntN(len(customers))] }

// takeOrder takes an order on about every second day, and some of them from a quote.
func (f *Factory) takeOrder() {
	if f.random.IntN(100) >= 55 {
		return
	}
	lines := []orderLine{{smallPump, 2 * (2 + f.random.IntN(4))}}
	switch f.random.IntN(6) {
	case 0:
		lines = []orderLine{{boosterSet, 1 + f.random.IntN(3)}, {commissioning, 4}}
	case 1, 2:
		lines = append(lines, orderLine{largePump, 2 + f.random.IntN(4)})
	case 3:
		lines = []orderLine{{largePump, 4 + f.random.IntN(5)}}
	}
	customer, promisedDay := f.pickCustomer(), findWorkingDay(f.day.AddDays(7+f.random.IntN(10)))
	shippingDay := promisedDay.AddDays(-f.random.IntN(4))
	if f.random.IntN(12) == 0 {
		shippingDay = promisedDay.AddDays(2)
	}
	f.backlog = append(f.backlog, openOrder{f.winOrder(customer, promisedDay, lines), customer, lines, shippingDay})
}

func (f *Factory) winOrder(customer partner, promisedDay calendar.Date, lines []orderLine) record {
	if f.random.IntN(6) > 0 {
		return f.createConfirmedOrder(f.plant, customer, promisedDay, lines...)
	}
	quote := f.createSentQuote(customer, f.day.AddDays(30), lines...)
	accepted := f.post(salesperson, "/quotes/"+quote.ID+"/accept", object{"promised_date": promisedDay})
	return f.get(salesperson, "/sales-orders/"+accepted.SalesOrderID)
}

func (f *Factory) buildSalesLines(lines []orderLine) []object {
	var bodies []object
	for _, line := range lines {
		body := object{"item_id": f.ids[line.sku], "qty": strconv.Itoa(line.qty), "price": findProduct(line.sku).price}
		if line.qty >= 10 {
			body["discount_pct"] = "5"
		}
		bodies = append(bodies, body)
	}
	return bodies
}

func (f *Factory) createQuote(customer partner, validUntil calendar.Date, lines ...orderLine) record {
	return f.post(salesperson, "/quotes", object{
		"site_id": f.plant.id, "customer_id": f.ids[customer.name], "valid_until": validUntil, "lines": f.buildSalesLines(lines),
	})
}

func (f *Factory) createSentQuote(customer partner, validUntil calendar.Date, lines ...orderLine) record {
	return f.post(salesperson, "/quotes/"+f.createQuote(customer, validUntil, lines...).ID+"/send", object{})
}

func (f *Factory) createOrder(site site, customer partner, promisedDay calendar.Date, lines ...orderLine) record {
	return f.post(salesperson, "/sales-orders", object{
		"site_id": site.id, "customer_id": f.ids[customer.name], "promised_date": promisedDay,
		"customer_reference": fmt.Sprintf("P%05d", 40000+f.random.IntN(9000)), "lines": f.buildSalesLines(lines),
	})
}

func (f *Factory) createConfirmedOrder(site site, customer partner, promisedDay calendar.Date, lines ...orderLine) record {
	return f.post(salesperson, "/sales-orders/"+f.createOrder(site, customer, promisedDay, lines...).ID+"/confirm", nil)
}

func (f *Factory) sumBacklogQty(sku string) int {
	qty := 0
	for _, open := range f.backlog {
		qty += sumQty(open.lines, sku)
	}
	return qty
}

func (f *Factory) shipDueOrders() {
	f.backlog = slices.DeleteFunc(f.backlog, func(open openOrder) bool {
		isShort := slices.ContainsFunc(open.lines, func(line orderLine) bool {
			return line.sku != commissioning && f.availableQtys[line.sku] < float64(line.qty)
		})
		if isShort || open.day.After(f.day) {
			return false
		}
		for _, line := range open.lines {
			f.availableQtys[line.sku] -= float64(line.qty)
		}
		f.shipOrder(open.order)
		f.scheduleInvoice(f.plant, open.customer, open.order)
		return true
	})
}

func (f *Factory) shipOrder(order record) { f.shipLines(order, order.Lines) }

func (f *Factory) shipLines(order record, lines []record) {
	var bodies []object
	for _, line := range lines {
		bodies = append(bodies, object{"sales_order_line_id": line.ID, "qty": line.Qty})
	}
	f.post(storekeeper, "/shipments", object{
		"sales_order_id": order.ID, "carrier": carriers[f.random.IntN(len(carriers))],
		"tracking_reference": fmt.Sprintf("GB%09d", f.random.IntN(1e9)), "lines": bodies,
	})
}

// scheduleInvoice invoices on the next working day. Most customers pay near the due date; some pay half or nothing.
func (f *Factory) scheduleInvoice(site site, customer partner, order record) {
	f.schedule(f.day.AddDays(1), func() {
		invoice := f.post(accountant, "/invoices", object{"so_id": order.ID})
		f.invoiceCount++
		amount := invoice.Amount
		switch f.invoiceCount % 11 {
		case 4:
			return
		case 9:
			amount = amount.Div(decimal.NewFromInt(2)).Round(2)
		}
		f.schedule(f.day.AddDays(customer.termsDays-6+f.random.IntN(12)), func() {
			f.post(accountant, "/payments", object{
				"customer_id": f.ids[customer.name], "site_id": site.id, "amount": amount,
				"allocations": []object{{"invoice_id": invoice.ID, "amount": amount}},
			})
		})
	})
}
