package partners_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/partners/partnersapi"
)

func listNames(company *apptest.Company, query string) []string {
	names := []string{}
	for _, partner := range apptest.Decode[partnersapi.PartnerPage](company.Get("/partners" + query)).Data {
		names = append(names, partner.Name)
	}
	return names
}

func TestCreatePartner_OnlyNameAndKind_HasDefaultTerms(t *testing.T) {
	actual := apptest.NewCompany(t).CreatePartner("Acme")

	assert.EqualValues(t, 30, actual.TermsDays)
}

func TestCreatePartner_DuplicateNameInAnotherCase_NamesTheField(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreatePartner("Acme")

	problem := company.Post("/partners", apptest.BuildPartner("ACME")).RequireProblem(http.StatusConflict, "duplicate")

	assert.Equal(t, "name", problem.Errors[0].Field)
}

func TestCreatePartner_InvalidContactEmail_NamesTheField(t *testing.T) {
	body := apptest.BuildPartner("Acme").With(apptest.JSON{"contacts": []apptest.JSON{{"name": "Ann", "email": "ann"}}})

	apptest.NewCompany(t).Post("/partners", body).RequireInvalidField("contacts.0.email")
}

func TestListPartners_Kind_IncludesPartnersThatAreBoth(t *testing.T) {
	company := apptest.NewCompany(t)
	for _, kind := range []string{"supplier", "customer", "both"} {
		company.CreatePartner(kind, apptest.JSON{"kind": kind})
	}

	assert.Equal(t, []string{"both", "customer"}, listNames(company, "?kind=customer"))
}

func TestListPartners_Search_MatchesContacts(t *testing.T) {
	company := apptest.NewCompany(t)
	company.CreatePartner("Acme", apptest.JSON{"contacts": []apptest.JSON{{"name": "Ingrid Olsen"}}})
	company.CreatePartner("Borg")

	assert.Equal(t, []string{"Acme"}, listNames(company, "?q=olsen"))
}

func TestUpdatePartner_StaleVersion_KeepsTheFirstEdit(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/partners/" + company.CreatePartner("Acme").ID.String()
	company.Put(path, apptest.BuildPartner("First").With(apptest.JSON{"version": 1})).RequireSuccess()

	response := company.Put(path, apptest.BuildPartner("Second").With(apptest.JSON{"version": 1}))

	response.RequireProblem(http.StatusConflict, "version_conflict")
	assert.Equal(t, []string{"First"}, listNames(company, ""))
}

func TestArchivePartner_MovesItToTheArchivedList(t *testing.T) {
	company := apptest.NewCompany(t)

	company.Post("/partners/"+company.CreatePartner("Acme").ID.String()+"/archive", nil).RequireSuccess()

	assert.Empty(t, listNames(company, ""))
	assert.Equal(t, []string{"Acme"}, listNames(company, "?status=archived"))
}

func TestRestorePartner_ReturnsItToTheActiveList(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/partners/" + company.CreatePartner("Acme").ID.String()
	company.Post(path+"/archive", nil).RequireSuccess()

	company.Post(path+"/restore", nil).RequireSuccess()

	assert.Equal(t, []string{"Acme"}, listNames(company, ""))
}

func TestDeletePartner_PreferredSupplierOfAnItem_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	supplier := company.CreatePartner("Acme")
	company.CreateItem("BOLT", apptest.JSON{"supplier_id": supplier.ID})

	company.Delete("/partners/"+supplier.ID.String()).RequireProblem(http.StatusConflict, "in_use")
}

func TestListPartnerNotes_ReturnsTheNewestFirstWithItsAuthor(t *testing.T) {
	company := apptest.NewCompany(t)
	path := "/partners/" + company.CreatePartner("Acme").ID.String() + "/notes"
	company.Post(path, apptest.JSON{"text": "Called"}).RequireSuccess()
	company.CreateUser("Sales").Post(path, apptest.JSON{"text": "Visited"}).RequireSuccess()

	notes := apptest.Decode[partnersapi.PartnerNotePage](company.Get(path)).Data

	require.Len(t, notes, 2)
	assert.Equal(t, "Visited", notes[0].Text)
	assert.Equal(t, "Sales", notes[0].UserName)
}

func TestCreatePartnerNote_UnknownPartner_IsNotFound(t *testing.T) {
	response := apptest.NewCompany(t).Post("/partners/"+uuid.NewString()+"/notes", apptest.JSON{"text": "Called"})

	response.RequireProblem(http.StatusNotFound, "not_found")
}
