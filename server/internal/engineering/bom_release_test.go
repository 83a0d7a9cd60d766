package engineering_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/engineering"
	"taktline/server/internal/engineering/engineeringapi"
	"taktline/server/internal/platform/database"
)

func buildLines(componentIDs ...uuid.UUID) []apptest.JSON {
	lines := make([]apptest.JSON, len(componentIDs))
	for index, id := range componentIDs {
		lines[index] = apptest.BuildBomLine(id, "1")
	}
	return lines
}

func releaseDraft(company *apptest.Company, draft engineeringapi.Bom) *apptest.Response {
	return company.Post("/boms/"+draft.ID.String()+"/release", nil)
}

func getBom(company *apptest.Company, id uuid.UUID) engineeringapi.Bom {
	return apptest.Decode[engineeringapi.Bom](company.Get("/boms/" + id.String()))
}

func buildRevision(itemID, componentID uuid.UUID, qtyPer int64) engineering.Revision {
	return engineering.Revision{ItemID: itemID, Lines: []engineeringapi.BomLineInput{{ItemID: componentID, QtyPer: decimal.NewFromInt(qtyPer)}}}
}

func releaseRevisions(t *testing.T, company *apptest.Company, revisions ...engineering.Revision) (changedItemIDs []uuid.UUID, err error) {
	err = company.Transact(func(tx *database.Tx) (err error) {
		changedItemIDs, err = engineering.ReleaseRevisions(t.Context(), tx, revisions)
		return err
	})
	return changedItemIDs, err
}

func TestReleaseBom_MakesThePreviousRevisionObsolete(t *testing.T) {
	company := apptest.NewCompany(t)
	wheel, rim := company.CreateItem("WHEEL"), company.CreateItem("RIM")
	first := company.ReleaseBom(wheel.ID, buildLines(rim.ID))

	second := company.ReleaseBom(wheel.ID, buildLines(rim.ID))

	assert.EqualValues(t, 2, second.Revision)
	assert.Equal(t, engineeringapi.BomStatusReleased, second.Status)
	assert.Equal(t, engineeringapi.BomStatusObsolete, getBom(company, first.ID).Status)
}

func TestReleaseBom_DraftOlderThanTheReleasedRevision_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	wheel, rim, tyre := company.CreateItem("WHEEL"), company.CreateItem("RIM"), company.CreateItem("TYRE")
	draft := company.CreateBom(wheel.ID, buildLines(rim.ID))
	company.ReleaseBom(wheel.ID, buildLines(rim.ID, tyre.ID))

	problem := releaseDraft(company, draft).RequireProblem(http.StatusConflict, "bom_superseded")

	assert.Equal(t, "2", problem.Values["revision"])
}

func TestReleaseBom_CycleOverThreeLevels_NamesThePath(t *testing.T) {
	company := apptest.NewCompany(t)
	bike, wheel, hub := company.CreateItem("BIKE"), company.CreateItem("WHEEL"), company.CreateItem("HUB")
	company.ReleaseBom(bike.ID, buildLines(wheel.ID))
	company.ReleaseBom(wheel.ID, buildLines(hub.ID))
	draft := company.CreateBom(hub.ID, buildLines(bike.ID))

	problem := releaseDraft(company, draft).RequireProblem(http.StatusConflict, "bom_cycle")

	assert.Equal(t, "HUB → BIKE → WHEEL → HUB", problem.Values["path"])
	assert.Equal(t, engineeringapi.BomStatusDraft, getBom(company, draft.ID).Status)
}

func TestReleaseBom_OwnItemAsComponent_IsACycle(t *testing.T) {
	company := apptest.NewCompany(t)
	bike := company.CreateItem("BIKE")

	problem := releaseDraft(company, company.CreateBom(bike.ID, buildLines(bike.ID))).RequireProblem(http.StatusConflict, "bom_cycle")

	assert.Equal(t, "BIKE → BIKE", problem.Values["path"])
}

func TestReleaseBom_CycleOnlyThroughAnObsoleteRevision_IsAccepted(t *testing.T) {
	company := apptest.NewCompany(t)
	kit, pump, seal := company.CreateItem("KIT"), company.CreateItem("PUMP"), company.CreateItem("SEAL")
	company.ReleaseBom(kit.ID, buildLines(pump.ID))
	company.ReleaseBom(kit.ID, buildLines(seal.ID))

	assert.Equal(t, engineeringapi.BomStatusReleased, company.ReleaseBom(pump.ID, buildLines(kit.ID)).Status)
}

func TestReleaseBom_ConcurrentHalvesOfACycle_RefusesExactlyOne(t *testing.T) {
	company := apptest.NewCompany(t)
	for round := range 10 {
		first, second := company.CreateItem(fmt.Sprint("A", round)), company.CreateItem(fmt.Sprint("B", round))
		drafts := []engineeringapi.Bom{company.CreateBom(first.ID, buildLines(second.ID)), company.CreateBom(second.ID, buildLines(first.ID))}
		statuses := make([]int, len(drafts))

		var group sync.WaitGroup
		for index, draft := range drafts {
			group.Go(func() { statuses[index] = releaseDraft(company, draft).Status })
		}
		group.Wait()

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	}
}

func TestReleaseBom_OneLevelBelowTheDepthLimit_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	bottomID := company.CreateItem("LEVEL-0").ID
	var chain []engineering.Revision
	for level := 1; level <= engineering.MaxBomDepth; level++ {
		componentID := company.CreateItem(fmt.Sprint("LEVEL-", level)).ID
		chain, bottomID = append(chain, buildRevision(bottomID, componentID, 1)), componentID
	}
	_, err := releaseRevisions(t, company, chain...)
	require.NoError(t, err)

	response := releaseDraft(company, company.CreateBom(bottomID, buildLines(company.CreateItem("ORE").ID)))

	assert.Equal(t, "101", response.RequireProblem(http.StatusConflict, "bom_too_deep").Values["depth"])
}

func TestReleaseRevisions_UnchangedContent_ReleasesNothing(t *testing.T) {
	company := apptest.NewCompany(t)
	wheel, rim := company.CreateItem("WHEEL"), company.CreateItem("RIM")
	released := company.ReleaseBom(wheel.ID, buildLines(rim.ID))

	changedItemIDs, err := releaseRevisions(t, company, buildRevision(wheel.ID, rim.ID, 1))

	require.NoError(t, err)
	assert.Empty(t, changedItemIDs)
	assert.Equal(t, &released.ID, company.GetItem(wheel.ID).BomID)
}

func TestReleaseRevisions_OnlyLines_KeepsTheOperations(t *testing.T) {
	company := apptest.NewCompany(t)
	wheel, rim := company.CreateItem("WHEEL"), company.CreateItem("RIM")
	operation := apptest.BuildBomOperation(10, company.CreateWorkCentre("Lacing").ID, "5").With(apptest.JSON{"name": "Lace"})
	company.ReleaseBom(wheel.ID, buildLines(rim.ID), operation)

	_, err := releaseRevisions(t, company, buildRevision(wheel.ID, rim.ID, 2))

	require.NoError(t, err)
	actual := getBom(company, *company.GetItem(wheel.ID).BomID)
	assert.Equal(t, "2", actual.Lines[0].QtyPer.String())
	require.Len(t, actual.Operations, 1)
	assert.Equal(t, "Lace", actual.Operations[0].Name)
}

func TestReleaseRevisions_CycleWithinTheBatch_IsRefused(t *testing.T) {
	company := apptest.NewCompany(t)
	first, second := company.CreateItem("A"), company.CreateItem("B")

	_, err := releaseRevisions(t, company, buildRevision(first.ID, second.ID, 1), buildRevision(second.ID, first.ID, 1))

	require.ErrorContains(t, err, "A → B → A")
	assert.Nil(t, company.GetItem(first.ID).BomID)
}
