package mrp

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestListLateSupplies_StockCoversPartOfTheDemand_ReportsTheRest(t *testing.T) {
	covered, atRisk := newSalesDemand("10", 5), newSalesDemand("50", 10)
	requirement := Requirement{Stock: parseQty("30"), Demands: []Entry{covered, atRisk}, Supplies: []Entry{newEntry(FromPurchaseOrder, "50", 25)}}

	actual := requirement.ListLateSupplies(today)

	require.Len(t, actual, 1)
	require.Len(t, actual[0].Demands, 1)
	assert.Equal(t, atRisk.OrderID, actual[0].Demands[0].OrderID)
	assert.Equal(t, "30", actual[0].Demands[0].Qty.String())
}

func TestListLateSupplies_OverdueDemandAndSupplyDueToday_ReportsNothing(t *testing.T) {
	requirement := Requirement{Demands: []Entry{newSalesDemand("5", -3)}, Supplies: []Entry{newEntry(FromPurchaseOrder, "5", 0)}}

	assert.Empty(t, requirement.ListLateSupplies(today))
}

func TestTraceDemands_ParentStockCoversOneOrder_LeadsOnlyToTheOther(t *testing.T) {
	covered, short := newSalesDemand("5", 5), newSalesDemand("5", 9)
	top, middle, bottom := newItem(covered, short), newItem(), newItem()
	top.Stock = parseQty("5")
	addComponent(top, middle, "1")
	addComponent(middle, bottom, "1")
	describeSuggestions(t, top, middle, bottom)

	actual := TraceDemands(bottom.Demands, map[uuid.UUID]*Requirement{top.ID: &top.Requirement, middle.ID: &middle.Requirement})

	assert.Equal(t, []TracedOrder{{SalesOrderID: short.OrderID, Path: []uuid.UUID{middle.ID, top.ID}}}, actual)
}

func TestProjectStock_ShowsEachChangeWithAndWithoutTheSuggestion(t *testing.T) {
	requirement := Requirement{
		Stock:    parseQty("120"),
		Demands:  []Entry{newSalesDemand("40", -2), newSalesDemand("320", 18)},
		Supplies: []Entry{newEntry(FromPurchaseOrder, "100", 8)},
	}

	var actual []string
	for _, balance := range requirement.ProjectStock(today, newEntry(FromSuggestion, "200", 18)) {
		actual = append(actual, fmt.Sprintf("day %d: %s or %s", balance.Date.DaysSince(today), balance.Qty, balance.QtyIfAccepted))
	}

	assert.Equal(t, []string{"day 0: 80 or 80", "day 8: 180 or 180", "day 18: -140 or 60"}, actual)
}

func TestTakeUncommitted_SecondCall_CannotTakeTheSameStock(t *testing.T) {
	requirement := Requirement{Stock: parseQty("10"), Demands: []Entry{newSalesDemand("3", 1)}}
	requirement.TakeUncommitted(parseQty("5"), today)

	shortQty, _ := requirement.TakeUncommitted(parseQty("5"), today)

	assert.Equal(t, "3", shortQty.String())
}
