// Package mrp nets demand against stock and supply. It reads no database and no clock.
package mrp

import (
	"bytes"
	"cmp"
	"errors"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/engineering"
	"taktline/server/internal/platform/calendar"
)

// SourceType is the kind of record that a demand or a supply comes from.
type SourceType string

// The source types. FromSuggestion is a make suggestion of the same run.
const (
	FromSalesOrder    SourceType = "sales_order"
	FromPurchaseOrder SourceType = "purchase_order"
	FromWorkOrder     SourceType = "work_order"
	FromSuggestion    SourceType = "suggestion"
	FromInspection    SourceType = "inspection"
)

// Entry is a dated demand for an item or a dated supply of it.
type Entry struct {
	Type SourceType `json:"type"`
	// OrderID is uuid.Nil for a suggestion and for an inspection.
	OrderID uuid.UUID `json:"order_id,omitzero"`
	// ParentItemID is the item that a work order or a suggestion makes. Only a demand has it.
	ParentItemID uuid.UUID `json:"parent_item_id,omitzero"`
	// SalesOrderID is the sales order that the work order of a demand is linked to.
	SalesOrderID uuid.UUID       `json:"sales_order_id,omitzero"`
	Date         calendar.Date   `json:"date"`
	Qty          decimal.Decimal `json:"qty"`
}

// Requirement is the position of one item. ComputeSuggestions sorts its entries by date.
type Requirement struct {
	Stock       decimal.Decimal `json:"stock"`
	SafetyStock decimal.Decimal `json:"safety_stock"`
	Demands     []Entry         `json:"demands,omitempty"`
	Supplies    []Entry         `json:"supplies,omitempty"`
}

// Item is a stocked item with its position at the site.
type Item struct {
	Requirement
	ID            uuid.UUID
	HasIntegerQty bool
	LeadTimeDays  int
	// MinOrderQty and OrderMultiple apply to a buy. 0 means none.
	MinOrderQty   decimal.Decimal
	OrderMultiple decimal.Decimal
	// HasBom is true for an item with a released BOM, whose stocked lines are Components.
	HasBom     bool
	Components []Component
}

// Component is a line of a released BOM.
type Component struct {
	Item     *Item
	QtyPer   decimal.Decimal
	ScrapPct decimal.Decimal
}

// ComputeRequiredQty returns the quantity of the component that parentQty of its parent needs.
func (c Component) ComputeRequiredQty(parentQty decimal.Decimal) decimal.Decimal {
	return engineering.ComputeRequiredQty(parentQty, c.QtyPer, c.ScrapPct, c.Item.HasIntegerQty)
}

// Suggestion proposes to make Item if it has a BOM, and otherwise to buy it.
type Suggestion struct {
	Item       *Item
	Qty        decimal.Decimal
	Gross      decimal.Decimal
	Supply     decimal.Decimal
	DemandDate calendar.Date
	NeedBy     calendar.Date
}

// ErrCycle means that the BOMs contain a cycle, which BOM release rules out.
var ErrCycle = errors.New("the released BOMs contain a cycle")

// ComputeSuggestions nets each item once, after all of its parents, and returns at most one suggestion per item.
// It appends the demand of each make suggestion to the Demands of the components, which must all be in items.
func ComputeSuggestions(items []*Item, today calendar.Date) ([]Suggestion, error) {
	sortedItems, err := SortParentsFirst(items)
	if err != nil {
		return nil, err
	}
	var suggestions []Suggestion
	for _, item := range sortedItems {
		item.SortEntries()
		suggestion, isShort := netItem(item, today)
		if !isShort {
			continue
		}
		suggestions = append(suggestions, suggestion)
		for _, component := range item.Components {
			component.Item.Demands = append(component.Item.Demands, Entry{
				Type: FromSuggestion, ParentItemID: item.ID, Date: suggestion.NeedBy, Qty: component.ComputeRequiredQty(suggestion.Qty),
			})
		}
	}
	return suggestions, nil
}

// SortParentsFirst returns items so that each comes after all of its parents, or ErrCycle.
func SortParentsFirst(items []*Item) ([]*Item, error) {
	parentCounts := make(map[*Item]int, len(items))
	for _, item := range items {
		for _, component := range item.Components {
			parentCounts[component.Item]++
		}
	}
	sorted := slices.DeleteFunc(slices.Clone(items), func(item *Item) bool { return parentCounts[item] > 0 })
	for index := 0; index < len(sorted); index++ {
		for _, component := range sorted[index].Components {
			parentCounts[component.Item]--
			if parentCounts[component.Item] == 0 {
				sorted = append(sorted, component.Item)
			}
		}
	}
	if len(sorted) != len(items) {
		return nil, ErrCycle
	}
	return sorted, nil
}

func netItem(item *Item, today calendar.Date) (suggestion Suggestion, isShort bool) {
	gross, supply := SumEntries(item.Demands), SumEntries(item.Supplies)
	available := item.Stock.Add(supply).Sub(item.SafetyStock)
	net := gross.Sub(available)
	if !net.IsPositive() {
		return Suggestion{}, false
	}
	demandDate := findDemandDate(item.Demands, available, today)
	return Suggestion{
		Item:       item,
		Qty:        item.RoundOrderQty(net),
		Gross:      gross,
		Supply:     supply,
		DemandDate: demandDate,
		NeedBy:     demandDate.AddDays(-item.LeadTimeDays),
	}, true
}

// findDemandDate returns the first date on which cumulative demand exceeds available,
// or today if available is negative, which means that safety stock alone exceeds stock and supply.
func findDemandDate(demands []Entry, available decimal.Decimal, today calendar.Date) calendar.Date {
	if available.IsNegative() {
		return today
	}
	for _, demand := range demands {
		if available = available.Sub(demand.Qty); available.IsNegative() {
			return demand.Date
		}
	}
	return today
}

// RoundOrderQty returns the smallest quantity of at least net that the item can be ordered in.
func (item *Item) RoundOrderQty(net decimal.Decimal) decimal.Decimal {
	qty := net
	if item.HasIntegerQty {
		qty = qty.Ceil()
	}
	if item.HasBom {
		return qty
	}
	qty = decimal.Max(qty, item.MinOrderQty)
	if item.OrderMultiple.IsPositive() {
		if remainder := qty.Mod(item.OrderMultiple); remainder.IsPositive() {
			qty = qty.Sub(remainder).Add(item.OrderMultiple)
		}
	}
	if item.HasIntegerQty {
		return qty.Ceil()
	}
	return qty
}

// SumEntries returns the total quantity of entries.
func SumEntries(entries []Entry) decimal.Decimal {
	var total decimal.Decimal
	for _, entry := range entries {
		total = total.Add(entry.Qty)
	}
	return total
}

// SortEntries sorts the demands and the supplies by date. The order does not depend on the input order.
func (r *Requirement) SortEntries() {
	slices.SortFunc(r.Demands, compareEntries)
	slices.SortFunc(r.Supplies, compareEntries)
}

func compareEntries(first, second Entry) int {
	order := cmp.Or(
		first.Date.Compare(second.Date),
		bytes.Compare(first.OrderID[:], second.OrderID[:]),
		bytes.Compare(first.ParentItemID[:], second.ParentItemID[:]),
	)
	if order != 0 {
		return order
	}
	return first.Qty.Cmp(second.Qty)
}
