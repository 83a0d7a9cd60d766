package mrp

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/platform/calendar"
)

var (
	today    = calendar.DateOf(time.Date(2027, time.March, 10, 0, 0, 0, 0, time.UTC))
	parseQty = decimal.RequireFromString
)

func newItem(demands ...Entry) *Item {
	return &Item{ID: uuid.New(), HasIntegerQty: true, Requirement: Requirement{Demands: demands}}
}

func newEntry(sourceType SourceType, qty string, dayOffset int) Entry {
	return Entry{Type: sourceType, OrderID: uuid.New(), Qty: parseQty(qty), Date: today.AddDays(dayOffset)}
}

func newSalesDemand(qty string, dayOffset int) Entry { return newEntry(FromSalesOrder, qty, dayOffset) }

func addComponent(parent, component *Item, qtyPer string) {
	parent.HasBom = true
	parent.Components = append(parent.Components, Component{Item: component, QtyPer: parseQty(qtyPer)})
}

// describeSuggestions returns "<qty> on day <need_by>" for each item with a suggestion.
func describeSuggestions(t require.TestingT, items ...*Item) map[uuid.UUID]string {
	suggestions, err := ComputeSuggestions(items, today)
	require.NoError(t, err)
	descriptions := map[uuid.UUID]string{}
	for _, suggestion := range suggestions {
		descriptions[suggestion.Item.ID] = fmt.Sprintf("%s on day %d", suggestion.Qty, suggestion.NeedBy.DaysSince(today))
	}
	require.Len(t, descriptions, len(suggestions))
	return descriptions
}

func TestComputeSuggestions_TwoDemandsAndSafetyStock_BuysTheirSumToday(t *testing.T) {
	item := newItem(newSalesDemand("30", 5), newSalesDemand("45", 9))
	item.SafetyStock = parseQty("20")

	assert.Equal(t, "95 on day 0", describeSuggestions(t, item)[item.ID])
}

func TestComputeSuggestions_ThreeParentsBelowMinimumOrder_BuysTheMinimumOnce(t *testing.T) {
	component := newItem()
	component.MinOrderQty = parseQty("60")
	items := []*Item{component}
	for range 3 {
		parent := newItem(newSalesDemand("15", 10))
		addComponent(parent, component, "1")
		items = append(items, parent)
	}

	assert.Equal(t, "60 on day 10", describeSuggestions(t, items...)[component.ID])
}

func TestComputeSuggestions_StockCoversTheFirstDemand_IsDatedByTheSecond(t *testing.T) {
	item := newItem(newSalesDemand("10", 20), newSalesDemand("10", 5))
	item.Stock, item.LeadTimeDays = parseQty("10"), 7

	assert.Equal(t, "10 on day 13", describeSuggestions(t, item)[item.ID])
}

func TestComputeSuggestions_LeadTimesExceedTheTimeLeft_KeepsThePastDate(t *testing.T) {
	parent, component := newItem(newSalesDemand("1", 5)), newItem()
	parent.LeadTimeDays, component.LeadTimeDays = 2, 10
	addComponent(parent, component, "1")

	assert.Equal(t, "1 on day -7", describeSuggestions(t, parent, component)[component.ID])
}

func TestComputeSuggestions_ItemOnTwoLevels_IsNettedOnceAfterBothParents(t *testing.T) {
	top, middle, shared := newItem(newSalesDemand("10", 5)), newItem(), newItem()
	shared.Stock = parseQty("15")
	addComponent(top, shared, "1")
	addComponent(top, middle, "1")
	addComponent(middle, shared, "2")

	assert.Equal(t, "15 on day 5", describeSuggestions(t, shared, middle, top)[shared.ID])
}

func TestComputeSuggestions_Cycle_Fails(t *testing.T) {
	first, second := newItem(), newItem()
	addComponent(first, second, "1")
	addComponent(second, first, "1")

	_, err := ComputeSuggestions([]*Item{first, second}, today)

	assert.ErrorIs(t, err, ErrCycle)
}

func TestRoundOrderQty_AppliesTheItemsRules(t *testing.T) {
	cases := map[string]struct {
		item          Item
		net, expected string
	}{
		"integer item":           {Item{HasIntegerQty: true}, "7.01", "8"},
		"fractional item":        {Item{}, "7.01", "7.01"},
		"multiple":               {Item{OrderMultiple: parseQty("25")}, "51", "75"},
		"exact multiple":         {Item{OrderMultiple: parseQty("0.25")}, "1.5", "1.5"},
		"minimum, then multiple": {Item{MinOrderQty: parseQty("60"), OrderMultiple: parseQty("25")}, "1", "75"},
		"made item":              {Item{HasBom: true, MinOrderQty: parseQty("60")}, "1", "1"},
	}
	for name, testCase := range cases {
		assert.Equal(t, testCase.expected, testCase.item.RoundOrderQty(parseQty(testCase.net)).String(), name)
	}
}
