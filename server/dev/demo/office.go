package demo

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
)

const productionDepartment = "Production"

// configureCompany fills in the settings that documents print, and the departments.
func (f *Factory) configureCompany() {
	f.put(admin, "/company", object{
		"name": companyName, "tax_rate_pct": "20", "address": "Calder Works, Hunslet Road\nLeeds LS10 1JQ", "tax_id": "GB 000 4821 37",
		"email": "office@calder.example", "phone": "0113 496 0100", "payment_instructions": "Sort code 00-00-00, account 48213700",
		"scrap_reasons": scrapReasons, "version": f.get(admin, "/company").Version,
	})
	for _, name := range []string{productionDepartment, "Stores", "Office"} {
		f.ids[name] = f.post(admin, "/departments", object{"site_id": f.plant.id, "name": name}).ID
	}
}

// createOfficeRecords adds the company-wide notes, documents, draft BOM and workflow.
func (f *Factory) createOfficeRecords() {
	f.post(salesperson, "/partners/"+f.ids[customers[7].name]+"/notes", object{
		"text": "Daniel is tendering for four hospital plant rooms. Needs booster sets with commissioning in the spring.",
	})
	f.post(buyer, "/partners/"+f.ids[motorMaker]+"/notes", object{"text": "2.2 kW motors are held up at their winding supplier. Chase weekly."})

	drawing := f.upload(planner, "/documents", "pump-shaft-a.png", f.drawShaft(48), map[string]string{
		"title": "Pump shaft drawing", "ref_type": "item", "ref_id": f.ids[shaft],
	})
	f.upload(planner, "/documents", "pump-shaft-b.png", f.drawShaft(64), map[string]string{"document_id": drawing.ID})
	instructions := "1. Press the seal seat into the housing.\n2. Fit the rotor assembly.\n3. Tighten the bolts crosswise to 22 Nm.\n"
	f.upload(planner, "/documents", "cp40-assembly.txt", []byte(instructions), map[string]string{
		"title": "Assembly instructions", "ref_type": "item", "ref_id": f.ids[smallPump],
	})

	f.createDraftBom(recipe{largePump, listPumpComponents("HS-065", largeMotor, 10), findRecipe(largePump).operations})
	f.post(admin, "/workflows", object{"name": "Non-conformance follow-up", "trigger_event": "non_conformance.created", "steps": []object{
		{"title": "Find the root cause", "assignee_id": f.ids[inspector], "days_allowed": 2},
		{"title": "Agree the corrective action", "assignee_id": f.ids[admin], "days_allowed": 5},
	}})
}

// drawShaft returns a PNG of a stepped shaft.
func (f *Factory) drawShaft(shoulderRadius int) []byte {
	const centreY = 200
	canvas := image.NewGray(image.Rect(0, 0, 800, 2*centreY))
	fill := func(area image.Rectangle, shade uint8) {
		draw.Draw(canvas, area, image.NewUniform(color.Gray{Y: shade}), image.Point{}, draw.Src)
	}
	fill(canvas.Bounds(), 255)
	for _, step := range []struct{ left, right, radius int }{{80, 200, 28}, {198, 420, 40}, {418, 500, shoulderRadius}, {498, 720, 36}} {
		outline := image.Rect(step.left, centreY-step.radius, step.right, centreY+step.radius)
		fill(outline, 40)
		fill(outline.Inset(2), 225)
	}
	for left := 50; left < 750; left += 24 {
		fill(image.Rect(left, centreY, left+16, centreY+1), 90)
	}
	var encoded bytes.Buffer
	if f.err == nil {
		f.err = png.Encode(&encoded, canvas)
	}
	return encoded.Bytes()
}

func (f *Factory) createTasks() {
	for _, task := range []struct {
		role, title, refType, refName string
		dueOffset                     int
	}{
		{buyer, "Chase the 2.2 kW motors", "partner", motorMaker, -1},
		{salesperson, "Call Daniel about the booster set quote", "partner", customers[7].name, 0},
		{planner, "Review the new bolt count of the CP65", "item", largePump, 2},
		{operator, "Check the torque wrench before assembly", "item", smallPump, 0},
		{storekeeper, "Count the mechanical seals", "item", seal, 1},
		{accountant, "Send a statement to Tidewell Marine", "partner", customers[4].name, -2},
		{admin, "Approve the lathe service budget", "asset", latheAsset, -1},
		{admin, "Agree next year's prices with Pennine Castings", "partner", foundry, 3},
	} {
		f.post(admin, "/tasks", object{
			"title": task.title, "due": f.day.AddDays(task.dueOffset), "site_id": f.plant.id, "assignee_id": f.ids[task.role],
			"ref_type": task.refType, "ref_id": f.ids[task.refName],
		})
	}
}

// createFinanceWork leaves two shipped orders to invoice, a credit note and an overpayment.
func (f *Factory) createFinanceWork() {
	shipSpares := func(customer partner, line orderLine) record {
		order := f.createConfirmedOrder(f.plant, customer, f.day, line)
		f.shipOrder(order)
		return order
	}
	shipSpares(customers[2], orderLine{bearing, 20})
	shipSpares(customers[4], orderLine{seal, 6})

	credited := f.post(accountant, "/invoices", object{"so_id": shipSpares(customers[6], orderLine{"OR-140", 50}).ID})
	f.post(accountant, "/credit-notes", object{
		"invoice_id": credited.ID, "reason": "Ten O-rings were the wrong size",
		"lines": []object{{"invoice_line_id": getFirst(credited.Lines).ID, "qty": "10"}},
	})
	overpaid := f.post(accountant, "/invoices", object{"so_id": shipSpares(customers[0], orderLine{seal, 4}).ID})
	overpayment := f.post(accountant, "/payments", object{
		"customer_id": f.ids[customers[0].name], "site_id": f.plant.id, "amount": "200", "reference": "BACS 77120",
		"allocations": []object{{"invoice_id": overpaid.ID, "amount": overpaid.Amount}},
	})
	f.post(accountant, "/payments/"+overpayment.ID+"/refunds", object{"amount": "20", "reference": "BACS 77131"})
}
