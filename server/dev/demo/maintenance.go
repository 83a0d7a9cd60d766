package demo

import (
	"strconv"
	"time"
)

const (
	latheAsset = "Mazak QT-200 lathe"
	millAsset  = "Haas VF-3 machining centre"
	boothAsset = "Spray booth extraction"
)

type asset struct {
	name, workCentre, planTitle string
	runHours, intervalDays      int
	// idleDayCount is how long before today the plan was last done.
	idleDayCount int
	checklist    []string
}

var assets = []asset{
	{latheAsset, lathe, "Monthly service", 6240, 30, 34, []string{"Top up way oil", "Replace coolant filter", "Check chuck pressure"}},
	{millAsset, mill, "Spindle and coolant check", 4815, 45, 12, []string{"Clean tool changer", "Replace coolant filter", "Check spindle run-out"}},
	{boothAsset, booth, "Filter change", 2130, 60, 55, []string{"Replace intake filters", "Measure airflow"}},
	{"Hydrostatic test rig", testRig, "Gauge calibration", 1490, 180, 70, []string{"Compare with reference gauge", "Fit calibration label"}},
	{"Atlas air compressor", "", "Quarterly service", 11320, 90, 21, []string{"Change oil", "Drain receiver", "Check belt tension"}},
}

// createAssets also schedules each asset's services, the last of them idleDayCount days before today.
func (f *Factory) createAssets() {
	for index, asset := range assets {
		body := object{"site_id": f.plant.id, "name": asset.name, "barcode": "AS-10" + strconv.Itoa(index+1), "run_hours": strconv.Itoa(asset.runHours)}
		if asset.workCentre != "" {
			body["work_centre_id"] = f.ids[asset.workCentre]
		}
		assetID := f.post(technician, "/assets", body).ID
		f.ids[asset.name] = assetID
		for day := f.getToday().AddDays(-asset.idleDayCount); day.After(f.day); day = day.AddDays(-asset.intervalDays) {
			f.schedule(day, func() { f.serviceAsset(asset) })
		}
	}
}

func (f *Factory) serviceAsset(asset asset) {
	job := f.post(technician, "/maintenance-jobs", object{"asset_id": f.ids[asset.name], "title": asset.planTitle, "assignee_id": f.ids[technician]})
	var checklist []object
	for _, title := range asset.checklist {
		checklist = append(checklist, object{"title": title, "done": true})
	}
	body := object{"checklist": checklist, "downtime_min": 15 * (2 + f.random.IntN(5))}
	if asset.workCentre == lathe || asset.workCentre == mill {
		body["parts"] = []object{{"item_id": f.ids["SP-112"], "qty": "1"}, {"item_id": f.ids["SP-046"], "qty": "2.5"}}
	}
	f.post(technician, "/maintenance-jobs/"+job.ID+"/complete", body)
}

// createMaintenanceWork leaves the lathe's service overdue and the spray booth broken down.
func (f *Factory) createMaintenanceWork() {
	for _, asset := range assets {
		f.post(technician, "/maintenance-plans", object{
			"asset_id": f.ids[asset.name], "title": asset.planTitle, "interval_days": asset.intervalDays, "checklist": asset.checklist,
			"last_done": findWorkingDay(f.day.AddDays(-asset.idleDayCount)).StartIn(f.timezone).Add(15 * time.Hour), "assignee_id": f.ids[technician],
		})
	}
	f.post(technician, "/maintenance-plans", object{"asset_id": f.ids[millAsset], "title": "Replace spindle belt", "interval_hours": "2000"})
	f.post(operator, "/assets/"+f.ids[boothAsset]+"/report-breakdown", object{
		"description": "Extraction fan trips the breaker after a few minutes.", "is_down": true,
	})
}
