package maintenance_test

import (
	"net/http"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"taktline/server/internal/apptest"
	"taktline/server/internal/maintenance"
	"taktline/server/internal/platform/database"
)

func TestMeterReading_ReachesTheInterval_OpensOneJob(t *testing.T) {
	company := apptest.NewCompany(t)
	asset := company.CreateAsset("Compressor", JSON{"run_hours": "1000"})
	company.CreateMaintenancePlan(asset.ID, JSON{"interval_hours": "250"})

	postReading(company, asset.ID, "1249.9").RequireSuccess()
	assert.Empty(t, listJobs(company, ""))
	postReading(company, asset.ID, "1250").RequireSuccess()
	assert.Len(t, listJobs(company, ""), 1)
	postReading(company, asset.ID, "1600").RequireSuccess()
	assert.Len(t, listJobs(company, ""), 1)
}

func TestMeterReading_BelowRunHours_NeedsConfirmation(t *testing.T) {
	company := apptest.NewCompany(t)
	asset := company.CreateAsset("Compressor", JSON{"run_hours": "1000"})

	postReading(company, asset.ID, "100").RequireProblem(http.StatusConflict, "lower_reading")
}

func TestMeterReading_ConfirmedLower_LowersThePlanBaseline(t *testing.T) {
	company := apptest.NewCompany(t)
	asset := company.CreateAsset("Compressor", JSON{"run_hours": "1000"})
	plan := company.CreateMaintenancePlan(asset.ID, JSON{"interval_hours": "250"})

	postReading(company, asset.ID, "100", JSON{"confirm_lower": true}).RequireSuccess()

	assert.Equal(t, "250", getPlan(company, plan.ID).RemainingHours.String())
}

func TestAddOperationTime_AdvancesOnlyAssetsThatCountIt(t *testing.T) {
	company := apptest.NewCompany(t)
	workCentreID := company.CreateWorkCentre("Turning").ID
	counting := company.CreateAsset("Lathe", JSON{"work_centre_id": workCentreID})
	metered := company.CreateAsset("Extractor", JSON{"work_centre_id": workCentreID, "counts_operation_time": false})
	company.CreateMaintenancePlan(counting.ID, JSON{"interval_hours": "1.5"})

	require.NoError(t, company.Transact(func(tx *database.Tx) error {
		return maintenance.AddOperationTime(t.Context(), tx, workCentreID, decimal.NewFromInt(90))
	}))

	assert.Equal(t, "1.5", getAsset(company, counting.ID).RunHours.String())
	assert.Equal(t, "0", getAsset(company, metered.ID).RunHours.String())
	assert.Len(t, listJobs(company, ""), 1)
}

func TestAddOperationTime_NegativeAfterAService_LowersThePlanBaseline(t *testing.T) {
	company := apptest.NewCompany(t)
	workCentreID := company.CreateWorkCentre("Turning").ID
	asset := company.CreateAsset("Lathe", JSON{"work_centre_id": workCentreID, "run_hours": "100"})
	plan := company.CreateMaintenancePlan(asset.ID, JSON{"interval_hours": "50"})

	require.NoError(t, company.Transact(func(tx *database.Tx) error {
		return maintenance.AddOperationTime(t.Context(), tx, workCentreID, decimal.NewFromInt(-600))
	}))

	assert.Equal(t, "50", getPlan(company, plan.ID).RemainingHours.String())
}
