package demo

import (
	"fmt"
	"strconv"
)

const (
	boreCheck    = "Seal bore diameter"
	flangeCheck  = "Flange thickness"
	surfaceCheck = "Free of porosity and cracks"
)

func (f *Factory) createInspectionTemplates() {
	templates := map[string][]object{
		smallVolute: {
			{"name": boreCheck, "kind": "measurement", "unit": "mm", "min": "34.9", "max": "35.1"},
			{"name": flangeCheck, "kind": "measurement", "unit": "mm", "min": "9.8", "max": "10.2"},
			{"name": surfaceCheck, "kind": "pass_fail"},
		},
		shaft: {
			{"name": "Keyway width", "kind": "measurement", "unit": "mm", "min": "5.97", "max": "6.03"},
			{"name": "Run-out", "kind": "measurement", "unit": "mm", "max": "0.04"},
			{"name": "Thread gauge runs freely", "kind": "pass_fail"},
		},
	}
	for _, sku := range []string{smallVolute, shaft} {
		path := "/items/" + f.ids[sku] + "/inspection-template"
		f.put(inspector, path, object{"checks": templates[sku], "version": f.get(inspector, path).Version})
	}
}

// inspectDelivery passes most deliveries of castings, and scraps a few pieces of every third.
func (f *Factory) inspectDelivery(inspectionID string) {
	f.inspectionCount++
	if f.inspectionCount%3 != 0 {
		f.completeInspection(inspectionID, 0)
		return
	}
	failed := f.completeInspection(inspectionID, 4)
	f.post(inspector, "/non-conformances/"+failed.NonConformance.ID+"/scrap", object{"note": "Flanges cast too thick to machine back."})
}

// completeInspection completes an inspection of the small castings, and fails it if rejectedQty is not 0.
func (f *Factory) completeInspection(inspectionID string, rejectedQty int) record {
	flange := object{"name": flangeCheck, "value": fmt.Sprintf("10.%02d", f.random.IntN(15))}
	body := object{"results": []object{
		{"name": boreCheck, "value": fmt.Sprintf("35.0%d", f.random.IntN(8))}, flange, {"name": surfaceCheck, "pass": true},
	}}
	if rejectedQty > 0 {
		flange["value"], body["rejected_qty"] = "10.4", strconv.Itoa(rejectedQty)
	}
	return f.post(inspector, "/inspections/"+inspectionID+"/complete", body)
}
