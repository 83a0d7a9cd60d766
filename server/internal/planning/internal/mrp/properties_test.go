package mrp

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"taktline/server/internal/platform/calendar"
)

func drawQty(t *rapid.T, minimum int64, label string) decimal.Decimal {
	return decimal.New(rapid.Int64Range(minimum, 5000).Draw(t, label), -2)
}

func drawEntries(t *rapid.T, sourceType SourceType) []Entry {
	entries := make([]Entry, rapid.IntRange(0, 3).Draw(t, "entry count"))
	for index := range entries {
		entries[index] = Entry{Type: sourceType, Qty: drawQty(t, 1, "qty"), Date: today.AddDays(rapid.IntRange(-10, 60).Draw(t, "day"))}
	}
	return entries
}

// drawPlant returns items whose components have a higher index, which rules out cycles.
func drawPlant(t *rapid.T) []*Item {
	items := make([]*Item, rapid.IntRange(1, 15).Draw(t, "item count"))
	for index := len(items) - 1; index >= 0; index-- {
		item := &Item{
			ID:            uuid.UUID{byte(index + 1)},
			HasIntegerQty: rapid.Bool().Draw(t, "has integer qty"),
			LeadTimeDays:  rapid.IntRange(0, 20).Draw(t, "lead time"),
			MinOrderQty:   drawQty(t, 0, "minimum"),
			OrderMultiple: drawQty(t, 0, "multiple"),
			Requirement: Requirement{
				Stock:       drawQty(t, 0, "stock"),
				SafetyStock: drawQty(t, 0, "safety stock"),
				Demands:     drawEntries(t, FromSalesOrder),
				Supplies:    drawEntries(t, FromPurchaseOrder),
			},
		}
		for range rapid.IntRange(0, min(3, len(items)-index-1)).Draw(t, "component count") {
			item.HasBom = true
			item.Components = append(item.Components, Component{
				Item:     rapid.SampledFrom(items[index+1:]).Draw(t, "component"),
				QtyPer:   drawQty(t, 1, "qty per"),
				ScrapPct: drawQty(t, 0, "scrap"),
			})
		}
		items[index] = item
	}
	return items
}

func removeSuggestedDemands(items []*Item) {
	for _, item := range items {
		item.Demands = slices.DeleteFunc(item.Demands, func(demand Entry) bool { return demand.Type == FromSuggestion })
	}
}

func TestComputeSuggestions_AfterAcceptingEverything_SuggestsNothing(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		items := drawPlant(t)
		suggestions, err := ComputeSuggestions(items, today)
		require.NoError(t, err)
		removeSuggestedDemands(items)

		for _, suggestion := range suggestions {
			item, startDate := suggestion.Item, calendar.Later(today, suggestion.NeedBy)
			item.Supplies = append(item.Supplies, Entry{Type: FromWorkOrder, Qty: suggestion.Qty, Date: startDate.AddDays(item.LeadTimeDays)})
			for _, component := range item.Components {
				demand := Entry{Type: FromWorkOrder, Qty: component.ComputeRequiredQty(suggestion.Qty), Date: startDate}
				component.Item.Demands = append(component.Item.Demands, demand)
			}
		}

		require.Empty(t, describeSuggestions(t, items...))
	})
}

func TestComputeSuggestions_InAnyInputOrder_GivesTheSameResult(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		items := drawPlant(t)
		expected := describeSuggestions(t, items...)
		removeSuggestedDemands(items)

		for _, item := range items {
			item.Demands = rapid.Permutation(item.Demands).Draw(t, "demands")
			item.Supplies = rapid.Permutation(item.Supplies).Draw(t, "supplies")
			slices.Reverse(item.Components)
		}

		require.Equal(t, expected, describeSuggestions(t, rapid.Permutation(items).Draw(t, "items")...))
	})
}

func TestProjectStock_WithTheSuggestion_EndsAtOrAboveSafetyStock(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		suggestions, err := ComputeSuggestions(drawPlant(t), today)
		require.NoError(t, err)

		for _, suggestion := range suggestions {
			balances := suggestion.Item.ProjectStock(today, Entry{Date: suggestion.DemandDate, Qty: suggestion.Qty})
			require.True(t, balances[len(balances)-1].QtyIfAccepted.GreaterThanOrEqual(suggestion.Item.SafetyStock))
		}
	})
}
