package planning

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/internal/mrp"
	"taktline/server/internal/platform/calendar"
)

// lineCoverage is an open sales order line with the stock and work orders that belong to it.
type lineCoverage struct {
	line db.ListOpenSalesLinesRow
	// coveredQty is the reserved quantity plus the unfinished quantity of linked work orders.
	coveredQty decimal.Decimal
	// coveredDate is when the last linked work order is expected, or nil if the reservation is all there is.
	coveredDate *calendar.Date
}

// addCommitments adds the sales demand that has priority over a sales order promised on promisedDate: all of any line
// promised by then, and of any other line what is reserved or being made for it. It returns the order's own lines.
// For a quote, salesOrderID is uuid.Nil and promisedDate lies after every order.
func (p *plant) addCommitments(salesOrderID uuid.UUID, promisedDate calendar.Date) []lineCoverage {
	linkedOrders := map[uuid.UUID][]db.ListUnfinishedWorkOrdersRow{}
	for _, order := range p.workOrders {
		if order.SalesOrderLineID != nil {
			linkedOrders[*order.SalesOrderLineID] = append(linkedOrders[*order.SalesOrderLineID], order)
		}
	}
	var ownLines []lineCoverage
	for _, line := range p.salesLines {
		coverage := lineCoverage{line: line, coveredQty: line.ReservedQty}
		for _, order := range linkedOrders[line.ID] {
			if coverage.coveredQty.LessThan(line.QtyOpen) {
				coverage.coveredQty = decimal.Min(coverage.coveredQty.Add(order.Qty), line.QtyOpen)
				coverage.coveredDate = &order.ExpectedDate
			}
		}
		committedQty := coverage.coveredQty
		if line.SalesOrderID == salesOrderID {
			ownLines = append(ownLines, coverage)
		} else if hasPriority(line, salesOrderID, promisedDate) {
			committedQty = line.QtyOpen
		}
		p.addDemand(line.ItemID, mrp.Entry{Type: mrp.FromSalesOrder, OrderID: line.SalesOrderID, Date: line.PromisedDate, Qty: committedQty})
	}
	for _, item := range p.items {
		item.SortEntries()
	}
	return ownLines
}

// hasPriority breaks a tie in favour of the older order, which has the smaller id.
func hasPriority(line db.ListOpenSalesLinesRow, salesOrderID uuid.UUID, promisedDate calendar.Date) bool {
	if line.PromisedDate == promisedDate {
		return line.SalesOrderID.String() < salesOrderID.String()
	}
	return line.PromisedDate.Before(promisedDate)
}
