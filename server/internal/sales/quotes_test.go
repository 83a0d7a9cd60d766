package sales_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"taktline/server/internal/apptest"
	"taktline/server/internal/sales/salesapi"
)

func (f fixture) createQuote(overrides ...apptest.JSON) string {
	return "/quotes/" + f.CreateQuote(f.customerID, f.buildLines("2"), overrides...).ID.String()
}

func (f fixture) getQuote(path string) salesapi.Quote {
	return apptest.Decode[salesapi.Quote](f.Get(path))
}

func TestCreateQuote_TakesTheFirstNumberOfTheYear(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "QT-2027-0001", f.getQuote(f.createQuote()).Number)
}

func TestCreateQuote_Discount_ReducesTheTotal(t *testing.T) {
	f := newFixture(t)

	quote := f.CreateQuote(f.customerID, f.buildLines("2", apptest.JSON{"price": "100", "discount_pct": "10"}))

	assert.Equal(t, "180", quote.Total.String())
}

func TestCreateQuote_DiscountAbove100_NamesTheField(t *testing.T) {
	f := newFixture(t)

	f.Post("/quotes", f.BuildQuote(f.customerID, f.buildLines("2", apptest.JSON{"discount_pct": "120"}))).RequireInvalidField("lines.0.discount_pct")
}

func TestGetQuote_WithCostRead_ShowsTheMargin(t *testing.T) {
	f := newFixture(t)

	quote := f.getQuote(f.createQuote())

	assert.Equal(t, "10", quote.Lines[0].Margin.String())
	assert.Equal(t, "8", quote.Cost.String())
}

func TestGetQuote_WithoutCostRead_HasNoCostOrMargin(t *testing.T) {
	f := newFixture(t)

	response := f.CreateUser("Sales").Get(f.createQuote())

	response.RequireSuccess()
	assert.NotRegexp(t, "cost|margin", string(response.Body))
}

func TestGetQuote_ExpiresAfterValidUntilEndsAtTheSite(t *testing.T) {
	f := newFixture(t, apptest.JSON{"timezone": "Pacific/Noumea"})
	path := f.createQuote(apptest.JSON{"valid_until": "2027-03-10"})
	midnightAtSite := time.Date(2027, time.March, 10, 13, 0, 0, 0, time.UTC)

	f.Server.Clock.Set(midnightAtSite.Add(-time.Second))
	assert.Equal(t, salesapi.QuoteStatusDraft, f.getQuote(path).Status)
	f.Server.Clock.Set(midnightAtSite)
	assert.Equal(t, salesapi.QuoteStatusExpired, f.getQuote(path).Status)
}

func TestGetQuote_Accepted_DoesNotExpire(t *testing.T) {
	f := newFixture(t)
	path := f.createQuote()
	f.Post(path+"/accept", nil).RequireSuccess()

	f.Server.Clock.Set(apptest.StartTime.AddDate(0, 2, 0))

	assert.Equal(t, salesapi.QuoteStatusAccepted, f.getQuote(path).Status)
}

func TestAcceptQuote_Expired_IsRefused(t *testing.T) {
	f := newFixture(t)

	response := f.Post(f.createQuote(apptest.JSON{"valid_until": f.GetDate(-1)})+"/accept", nil)

	assert.Equal(t, "expired", response.RequireProblem(http.StatusConflict, "invalid_status").Values["status"])
}

func TestAcceptQuote_ConcurrentRequests_GiveOneOrder(t *testing.T) {
	f := newFixture(t)
	path := f.createQuote()

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Equal(t, http.StatusOK, f.Post(path+"/accept", nil).Status) })
	}
	group.Wait()

	assert.Len(t, f.listOrders("").Data, 1)
}

func TestAcceptQuote_WithPromisedDate_ConfirmsAnOrderWithTheSameAmounts(t *testing.T) {
	f := newFixture(t)
	quote := f.CreateQuote(f.customerID, f.buildLines("20", apptest.JSON{"price": "12.45", "discount_pct": "10", "tax_rate_pct": "20"}))

	accepted := apptest.Decode[salesapi.Quote](f.Post("/quotes/"+quote.ID.String()+"/accept", apptest.JSON{"promised_date": f.GetDate(5)}))

	order := f.GetSalesOrder(*accepted.SalesOrderID)
	assert.Equal(t, salesapi.SalesOrderStatusConfirmed, order.Status)
	assert.Equal(t, "224.1", order.Total.String())
	assert.Equal(t, "268.92", order.GrossTotal.String())
}

func TestAcceptQuote_WithoutPromisedDate_DraftsAnOrderDueAfterTheLeadTime(t *testing.T) {
	f := newFixture(t)
	item := f.CreateItem("FRAME", apptest.JSON{"lead_time_days": 12})
	quote := f.CreateQuote(f.customerID, append(f.buildLines("1"), apptest.BuildSalesLine(item.ID, "1", "5")))

	accepted := apptest.Decode[salesapi.Quote](f.Post("/quotes/"+quote.ID.String()+"/accept", nil))

	order := f.GetSalesOrder(*accepted.SalesOrderID)
	assert.Equal(t, salesapi.SalesOrderStatusDraft, order.Status)
	assert.Equal(t, f.GetDate(12), order.PromisedDate)
}

func TestDeleteSalesOrder_DraftOfAQuote_ReopensTheQuote(t *testing.T) {
	f := newFixture(t)
	path := f.createQuote()
	accepted := apptest.Decode[salesapi.Quote](f.Post(path+"/accept", nil))

	f.Delete(formatOrderPath(*accepted.SalesOrderID)).RequireSuccess()

	assert.Equal(t, salesapi.QuoteStatusSent, f.getQuote(path).Status)
}

func TestAcceptQuote_Rejected_IsRefused(t *testing.T) {
	f := newFixture(t)
	path := f.createQuote()
	f.Post(path+"/reject", nil).RequireSuccess()

	f.Post(path+"/accept", nil).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestAcceptQuote_WithoutSalesOrderWrite_IsForbidden(t *testing.T) {
	f := newFixture(t)
	estimator := f.CreateUserWithPermissions("quote.read", "quote.write")

	estimator.Post(f.createQuote()+"/accept", nil).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestUpdateQuote_Sent_BecomesADraftWithTheNewLines(t *testing.T) {
	f := newFixture(t)
	path := f.createQuote()
	sent := apptest.Decode[salesapi.Quote](f.Post(path+"/send", nil))

	actual := apptest.Decode[salesapi.Quote](f.Put(path, f.BuildQuote(f.customerID, f.buildLines("3")).With(apptest.JSON{"version": sent.Version})))

	assert.Equal(t, salesapi.QuoteStatusDraft, actual.Status)
	assert.Equal(t, "27", actual.Total.String())
}

func TestDeleteQuote_Sent_IsRefused(t *testing.T) {
	f := newFixture(t)
	path := f.createQuote()
	f.Post(path+"/send", nil).RequireSuccess()

	f.Delete(path).RequireProblem(http.StatusConflict, "invalid_status")
}

func TestDuplicateQuote_Expired_GivesAValidDraft(t *testing.T) {
	f := newFixture(t)

	actual := apptest.Decode[salesapi.Quote](f.Post(f.createQuote(apptest.JSON{"valid_until": f.GetDate(-1)})+"/duplicate", nil))

	assert.Equal(t, salesapi.QuoteStatusDraft, actual.Status)
	assert.Equal(t, "QT-2027-0002", actual.Number)
	assert.Equal(t, "18", actual.Total.String())
}

func TestListQuotes_Open_LeavesOutExpiredQuotes(t *testing.T) {
	f := newFixture(t)
	f.createQuote()
	f.createQuote(apptest.JSON{"valid_until": f.GetDate(-1)})

	page := apptest.Decode[salesapi.QuotePage](f.Get("/quotes?status=open"))

	assert.Len(t, page.Data, 1)
	assert.Equal(t, "18", page.Summary.OpenValue.String())
	assert.EqualValues(t, 1, page.Summary.ExpiredCount)
}
