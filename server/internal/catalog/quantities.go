package catalog

import (
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/apperror"
)

// CheckQty returns a 422 on field if the item has integer quantities and qty is not an integer.
func (i Item) CheckQty(field string, qty decimal.Decimal) error {
	return CheckIntegerQty(field, qty, i.HasIntegerQty, i.Sku)
}

// CheckIntegerQty is Item.CheckQty for a caller that has only those columns of the item.
func CheckIntegerQty(field string, qty decimal.Decimal, hasIntegerQty bool, sku string) error {
	if hasIntegerQty && !qty.IsInteger() {
		return apperror.Invalid(field, "not_integer", "item %s has integer quantities, but %s is %s", sku, field, qty)
	}
	return nil
}
