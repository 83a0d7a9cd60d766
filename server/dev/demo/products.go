package demo

// product is an item of the demo with what the simulation needs to replenish it.
type product struct {
	sku, name, itemType, unit string
	cost, price               string
	// supplier is empty for a made item.
	supplier, location string
	// batchQty is what one purchase or work order brings.
	reorderPoint, batchQty, leadTimeDays int
}

const (
	foundry       = "Pennine Castings"
	steelworks    = "Aire Valley Metals"
	motorMaker    = "Voltano Motors"
	sealMaker     = "Meridian Seals & Bearings"
	wholesaler    = "Kirkstall Industrial Supply"
	panelMaker    = "Brightwater Controls"
	smallPump     = "CP-40"
	largePump     = "CP-65"
	boosterSet    = "BS-200"
	serviceKit    = "SK-100"
	seal          = "MS-220"
	bearing       = "BR-6204"
	largeMotor    = "MT-220"
	smallVolute   = "CA-040"
	bolt          = "FX-825"
	shaft         = "SH-020"
	commissioning = "SV-010"
)

var products = []product{
	{smallVolute, "Volute casting, 40 mm", "raw", "ea", "31.40", "0", foundry, "A-01-01", 60, 90, 14},
	{"CA-065", "Volute casting, 65 mm", "raw", "ea", "54.80", "0", foundry, "A-01-02", 36, 48, 14},
	{"CA-110", "Bronze impeller blank", "raw", "ea", "22.15", "0", foundry, "A-01-03", 90, 120, 14},
	{"ST-020", "Stainless bar, 20 mm", "raw", "m", "14.60", "0", steelworks, "A-02-01", 24, 48, 7},
	{"ST-300", "Steel channel, 80 × 40", "raw", "m", "8.25", "0", steelworks, "A-02-02", 24, 60, 7},
	{"PT-510", "Epoxy coating, signal blue", "raw", "l", "19.90", "0", wholesaler, "A-02-03", 12, 25, 4},
	{"MT-075", "Motor, 0.75 kW", "part", "ea", "86.00", "0", motorMaker, "B-01-01", 50, 70, 12},
	{largeMotor, "Motor, 2.2 kW", "part", "ea", "148.50", "0", motorMaker, "B-01-02", 28, 36, 12},
	{bearing, "Ball bearing 6204", "part", "ea", "3.85", "9.50", sealMaker, "B-02-01", 160, 300, 7},
	{seal, "Mechanical seal, 20 mm", "part", "ea", "11.70", "28.00", sealMaker, "B-02-02", 80, 120, 7},
	{"OR-140", "Casing O-ring, EPDM", "part", "ea", "0.62", "2.40", sealMaker, "B-02-03", 150, 500, 7},
	{bolt, "Hex bolt M8 × 25, A2", "part", "ea", "0.14", "0", wholesaler, "B-03-01", 600, 2000, 4},
	{"PK-400", "Pump carton with insert", "part", "ea", "2.35", "0", wholesaler, "B-03-02", 80, 250, 4},
	{"PV-024", "Pressure vessel, 24 l", "part", "ea", "42.00", "0", panelMaker, "B-04-01", 8, 16, 10},
	{"EL-200", "Twin-pump control panel", "part", "ea", "215.00", "0", panelMaker, "B-04-02", 8, 12, 10},
	{"SP-046", "Hydraulic oil ISO 46", "part", "l", "4.10", "0", wholesaler, "B-03-03", 20, 60, 4},
	{"SP-112", "Coolant filter cartridge", "part", "ea", "17.50", "0", wholesaler, "B-03-03", 4, 12, 4},
	{shaft, "Pump shaft", "part", "ea", "10.20", "0", "", "C-01-01", 30, 36, 2},
	{"IM-110", "Balanced impeller", "part", "ea", "31.60", "74.00", "", "C-01-02", 30, 36, 2},
	{"HS-040", "Pump housing, 40 mm", "part", "ea", "47.30", "0", "", "C-01-03", 20, 24, 3},
	{"HS-065", "Pump housing, 65 mm", "part", "ea", "76.10", "0", "", "C-01-04", 12, 16, 3},
	{"RA-110", "Rotor assembly", "part", "ea", "54.90", "0", "", "C-02-01", 24, 30, 2},
	{"FR-200", "Booster base frame", "part", "ea", "58.40", "0", "", "C-02-02", 4, 8, 3},
	{smallPump, "Circulator pump CP40", "finished", "ea", "214.00", "389.00", "", "D-01-01", 14, 18, 3},
	{largePump, "Process pump CP65", "finished", "ea", "309.00", "565.00", "", "D-01-02", 8, 12, 3},
	{boosterSet, "Twin booster set BS200", "finished", "set", "806.00", "1490.00", "", "D-02-01", 2, 4, 5},
	{serviceKit, "Seal and bearing service kit", "finished", "set", "23.40", "62.00", "", "D-02-02", 0, 0, 1},
	{commissioning, "On-site commissioning", "service", "h", "0", "85.00", "", "", 0, 0, 0},
}

func findProduct(sku string) product {
	for _, candidate := range products {
		if candidate.sku == sku {
			return candidate
		}
	}
	return product{}
}

const (
	lathe    = "CNC turning"
	mill     = "CNC milling"
	booth    = "Coating booth"
	welding  = "Welding bay"
	assembly = "Assembly line"
	testRig  = "Test rig"
	kitBench = "Kitting bench"
)

const shiftMinutes = 480

var hourlyRates = []struct{ workCentre, rate string }{
	{lathe, "52"}, {mill, "58"}, {booth, "36"}, {welding, "44"}, {assembly, "34"}, {testRig, "40"}, {kitBench, "28"},
}

type component struct {
	sku      string
	qtyPer   float64
	scrapPct float64
}

type operation struct{ name, workCentre, minutesPerUnit string }

type recipe struct {
	sku        string
	components []component
	operations []operation
}

// recipes lists each made item after the items that it is made from.
var recipes = []recipe{
	{shaft, []component{{"ST-020", 0.28, 4}}, []operation{{"Turn and grind", lathe, "7"}}},
	{"IM-110", []component{{"CA-110", 1, 0}}, []operation{{"Bore and face", lathe, "6"}, {"Balance", mill, "4"}}},
	{"HS-040", []component{{smallVolute, 1, 0}, {"PT-510", 0.12, 5}}, []operation{{"Mill flanges", mill, "11"}, {"Coat", booth, "5"}}},
	{"HS-065", []component{{"CA-065", 1, 0}, {"PT-510", 0.2, 5}}, []operation{{"Mill flanges", mill, "14"}, {"Coat", booth, "6"}}},
	{"RA-110", []component{{shaft, 1, 0}, {"IM-110", 1, 0}, {bearing, 2, 0}}, []operation{{"Press and lock", assembly, "9"}}},
	{"FR-200", []component{{"ST-300", 3.2, 6}, {"PT-510", 0.35, 5}}, []operation{{"Cut and weld", welding, "25"}, {"Coat", booth, "8"}}},
	{smallPump, listPumpComponents("HS-040", "MT-075", 6), []operation{{"Assemble", assembly, "16"}, {"Pressure test", testRig, "6"}}},
	{largePump, listPumpComponents("HS-065", largeMotor, 8), []operation{{"Assemble", assembly, "21"}, {"Pressure test", testRig, "8"}}},
	{
		boosterSet,
		[]component{{smallPump, 2, 0}, {"FR-200", 1, 0}, {"PV-024", 1, 0}, {"EL-200", 1, 0}, {bolt, 16, 0}},
		[]operation{{"Mount and pipe", assembly, "70"}, {"Run-in test", testRig, "35"}},
	},
	{serviceKit, []component{{seal, 1, 0}, {bearing, 2, 0}, {"OR-140", 2, 0}}, []operation{{"Pack", kitBench, "5"}}},
}

func listPumpComponents(housing, motor string, boltCount float64) []component {
	return []component{
		{housing, 1, 0}, {"RA-110", 1, 0}, {motor, 1, 0}, {seal, 1, 0},
		{"OR-140", 1, 0}, {bolt, boltCount, 2}, {"PK-400", 1, 0},
	}
}

func findRecipe(sku string) recipe {
	for _, candidate := range recipes {
		if candidate.sku == sku {
			return candidate
		}
	}
	return recipe{}
}

type partner struct {
	name, contact, address string
	termsDays              int
}

var customers = []partner{
	{"Harrogate Heating Supplies", "Ellen Marsh", "14 Claro Road\nHarrogate HG1 4BA", 30},
	{"Northgate Building Services", "Owen Price", "Unit 6, Quayside Park\nNewcastle NE6 1BU", 30},
	{"Wolds Irrigation", "Hannah Croft", "Manor Farm Yard\nDriffield YO25 9DJ", 14},
	{"Severn Dairy Equipment", "Rhys Morgan", "2 Bridge Works\nGloucester GL2 5DQ", 30},
	{"Tidewell Marine", "Isla Munro", "Dock Road North\nHull HU9 1TY", 45},
	{"Ashby Brewing Systems", "Callum Reid", "The Maltings\nBurton DE14 1PT", 30},
	{"Lakeland Pool & Spa", "Sofia Rossi", "31 Mintsfeet Road\nKendal LA9 6LU", 14},
	{"Mercia Facilities Group", "Daniel Osei", "120 Colmore Court\nBirmingham B3 2BJ", 60},
}

var suppliers = []partner{
	{foundry, "Martin Shaw", "Foundry Lane\nHalifax HX3 6UP", 30},
	{steelworks, "Beth Turner", "Canal Road\nBradford BD1 4SP", 30},
	{motorMaker, "Chiara Bellini", "8 Trafford Wharf\nManchester M17 1HH", 45},
	{sealMaker, "Sam Whitaker", "Parkway Estate\nSheffield S9 4WN", 30},
	{wholesaler, "Nadia Karim", "77 Bridge Street\nLeeds LS5 3BW", 14},
	{panelMaker, "Peter Novak", "Innovation Close\nYork YO10 5ZF", 30},
}
