package demo

import (
	"fmt"
	"strconv"
	"strings"
)

const (
	companyName        = "Calder Pump Works"
	quarantineLocation = "QC-HOLD"
	lineLocation       = "LINE-1"
	workshopLocation   = "SHELF-1"
)

func (f *Factory) createMasterData() {
	f.createCompany()
	f.configureCompany()
	f.createUsers()
	f.createPartners("customer", customers)
	f.createPartners("supplier", suppliers)
	f.createItems()
	f.createLocations()
	f.createBoms()
	f.countOpeningStock()
	f.createInspectionTemplates()
	f.createAssets()
}

// onboardCompany returns the id of the company's site.
func (f *Factory) onboardCompany(name, currency, siteName, timezone string) string {
	owner := f.logins.Users[0]
	f.post("", "/onboarding", object{
		"company_name": name, "currency": currency, "site_name": siteName, "timezone": timezone,
		"name": owner.Name, "email": owner.Email, "password": f.logins.Password,
	})
	me := f.get(admin, "/me")
	f.ids[admin] = me.ID
	return getFirst(me.Sites).ID
}

func (f *Factory) createCompany() {
	f.plant.id = f.onboardCompany(companyName, "GBP", "Leeds plant", timezoneName)
	f.workshop.id = f.post(admin, "/sites", object{"name": "Bristol workshop", "timezone": timezoneName}).ID
}

// createUsers assigns the office staff and the storekeeper to both sites, and everyone else to the plant.
func (f *Factory) createUsers() {
	roleIDs := map[string]string{}
	for _, role := range f.get(admin, "/roles").Data {
		roleIDs[role.Name] = role.ID
	}
	for _, user := range f.logins.Users[1:] {
		siteIDs := []string{f.plant.id, f.workshop.id}
		if user.Role == operator || user.Role == inspector || user.Role == technician {
			siteIDs = siteIDs[:1]
		}
		body := object{"email": user.Email, "name": user.Name, "role_id": roleIDs[user.Role], "site_ids": siteIDs, "password": f.logins.Password}
		if user.Role == operator || user.Role == planner {
			body["department_ids"] = []string{f.ids[productionDepartment]}
		}
		f.ids[user.Role] = f.post(admin, "/users", body).ID
	}
}

func (f *Factory) createPartners(kind string, partners []partner) {
	for index, partner := range partners {
		email := strings.ToLower(strings.Fields(partner.contact)[0] + "@" + strings.Fields(partner.name)[0] + ".example")
		f.ids[partner.name] = f.post(admin, "/partners", object{
			"name": partner.name, "kind": kind, "terms_days": partner.termsDays, "billing_address": partner.address,
			"contacts": []object{{"name": partner.contact, "email": email, "phone": fmt.Sprintf("0113 496 0%d", 120+37*index)}},
		}).ID
	}
}

func (f *Factory) createItems() {
	for _, item := range products {
		body := object{
			"sku": item.sku, "name": item.name, "type": item.itemType, "unit": item.unit, "cost": item.cost, "price": item.price,
			"reorder_point": strconv.Itoa(item.reorderPoint), "lead_time_days": item.leadTimeDays,
		}
		if item.supplier != "" {
			body["supplier_id"] = f.ids[item.supplier]
			body["min_order_qty"], body["safety_stock"] = strconv.Itoa(item.batchQty/2), strconv.Itoa(item.reorderPoint/2)
		}
		f.ids[item.sku] = f.post(admin, "/items", body).ID
	}
}

func (f *Factory) createLocations() {
	f.plant.locationIDs, f.workshop.locationIDs = map[string]string{}, map[string]string{}
	createLocation := func(site site, code string) {
		if code != "" && site.locationIDs[code] == "" {
			site.locationIDs[code] = f.post(storekeeper, "/locations", object{"site_id": site.id, "code": code}).ID
		}
	}
	for _, item := range products {
		createLocation(f.plant, item.location)
	}
	createLocation(f.plant, lineLocation)
	createLocation(f.plant, quarantineLocation)
	createLocation(f.workshop, workshopLocation)
}

func (f *Factory) createBoms() {
	for _, centre := range hourlyRates {
		siteID := f.plant.id
		if centre.workCentre == kitBench {
			siteID = f.workshop.id
		}
		f.ids[centre.workCentre] = f.post(planner, "/work-centres", object{
			"site_id": siteID, "name": centre.workCentre, "capacity_min_per_day": shiftMinutes, "hourly_rate": centre.rate,
		}).ID
	}
	for _, recipe := range recipes {
		f.post(planner, "/boms/"+f.createDraftBom(recipe).ID+"/release", nil)
	}
}

func (f *Factory) createDraftBom(recipe recipe) record {
	var lines, operations []object
	for _, line := range recipe.components {
		lines = append(lines, object{"item_id": f.ids[line.sku], "qty_per": fmt.Sprint(line.qtyPer), "scrap_pct": fmt.Sprint(line.scrapPct)})
	}
	for index, step := range recipe.operations {
		operations = append(operations, object{
			"seq": getSeq(index), "name": step.name, "work_centre_id": f.ids[step.workCentre], "minutes_per_unit": step.minutesPerUnit,
		})
	}
	return f.post(planner, "/boms", object{"item_id": f.ids[recipe.sku], "lines": lines, "operations": operations})
}

// getSeq returns the sequence number of a recipe's operation.
func getSeq(operationIndex int) int { return 10 * (operationIndex + 1) }

func (f *Factory) countOpeningStock() {
	for _, item := range products {
		if item.batchQty > 0 {
			f.post(storekeeper, "/stock-counts", object{
				"location_id": f.plant.locationIDs[item.location],
				"lines": []object{{
					"item_id": f.ids[item.sku], "lot": f.getLotCode(), "counted_qty": strconv.Itoa(item.reorderPoint + item.batchQty/2),
				}},
			})
		}
	}
}
