package finance

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/calendar"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/money"
	"taktline/server/internal/platform/optional"
)

// resolveTransferDate returns the date on which money moved. It defaults to today at the site, and cannot be later.
func resolveTransferDate(tx *database.Tx, siteID uuid.UUID, field string, date *calendar.Date) (calendar.Date, error) {
	site, err := tx.Actor.GetSite(siteID)
	if err != nil {
		return calendar.Date{}, err
	}
	today := site.GetDate(tx.Now)
	if date != nil && date.After(today) {
		return calendar.Date{}, apperror.Invalid(field, "in_future", "%s %s is after today, %s", field, date, today)
	}
	return optional.GetOr(date, today), nil
}

func checkMinorUnit(currency money.Currency, field string, amount decimal.Decimal) error {
	if !currency.Round(amount).Equal(amount) {
		return apperror.Invalid(field, "too_precise", "%s has more than the %d decimal places of %s", amount, currency.Digits, currency.Code)
	}
	return nil
}
