package inventory

import (
	"slices"

	"github.com/shopspring/decimal"

	"taktline/server/internal/catalog"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/optional"
)

// shortageList sums what a posting required and found, per item, lot and location.
type shortageList []commonapi.Shortage

func (l *shortageList) add(item catalog.Item, lot, locationCode string, requiredQty, availableQty decimal.Decimal) {
	index := slices.IndexFunc(*l, func(entry commonapi.Shortage) bool {
		return entry.ItemID == item.ID && optional.Get(entry.Lot) == lot && optional.Get(entry.LocationCode) == locationCode
	})
	if index < 0 {
		index = len(*l)
		*l = append(*l, commonapi.Shortage{
			ItemID: item.ID, Sku: item.Sku, ItemName: item.Name, Unit: item.Unit,
			Lot: optional.OmitZero(lot), LocationCode: optional.OmitZero(locationCode),
		})
	}
	entry := &(*l)[index]
	entry.RequiredQty, entry.AvailableQty = entry.RequiredQty.Add(requiredQty), entry.AvailableQty.Add(availableQty)
}

// buildError returns nil if every requirement was met.
func (l *shortageList) buildError() error {
	shortages := slices.DeleteFunc(slices.Clone(*l), func(entry commonapi.Shortage) bool {
		return entry.AvailableQty.GreaterThanOrEqual(entry.RequiredQty)
	})
	if len(shortages) == 0 {
		return nil
	}
	first := shortages[0]
	conflict := apperror.Conflict("insufficient_stock", "item %s requires %s, but %s is available", first.Sku, first.RequiredQty, first.AvailableQty)
	conflict.Shortages = shortages
	return conflict
}

// checkShortage returns the 409 of a posting with one requirement, or nil if it was met.
func checkShortage(item catalog.Item, lot, locationCode string, requiredQty, availableQty decimal.Decimal) error {
	var shortages shortageList
	shortages.add(item, lot, locationCode, requiredQty, availableQty)
	return shortages.buildError()
}
