package sales_test

import (
	"net/http"
	"testing"
)

func TestDeleteSalesOrder_DraftOfAnotherSite_IsNotFound(t *testing.T) {
	f := newFixture(t)
	draft := f.CreateSalesOrder(f.customerID, f.buildLines("1"))
	otherSiteUser := f.CreateUser("Sales", f.CreateSite("North").ID)

	response := otherSiteUser.Delete(formatOrderPath(draft.ID))

	response.RequireProblem(http.StatusNotFound, "not_found")
}
