package catalog

import (
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/apperror"
)

// CheckQty returns a 422 on field if the item has integer quantities and qty is not an integer.
func (i Item) CheckQty(field string, qty decimal.Decimal) error {
	if i.HasIntegerQty && !qty.IsInteger() {
		return apperror.Invalid(field, "not_integer", "item %s has integer quantities, but %s is %s", i.Sku, field, qty)
	}
	return nil
}
