package identity

// adminRoleName is the role of a company's first user.
const adminRoleName = "Admin"

// allPermissions are the permissions of an admin.
var allPermissions = []string{
	"item.read", "item.write", "partner.read", "partner.write", "cost.read", "quote.read", "quote.write",
	"so.read", "so.write", "shipment.write", "po.read", "po.write", "receipt.write", "stock.read", "stock.write",
	"stock.reverse", "location.write", "bom.read", "bom.write", "wo.read", "wo.write", "wo.complete", "mrp.read",
	"mrp.write", "quality.read", "quality.write", "maintenance.read", "maintenance.write", "invoice.read",
	"invoice.write", "document.write", "report.read", "audit.read", "user.manage", "settings.manage",
	"integration.manage",
}

// defaultRoles are the roles that a new company starts with.
var defaultRoles = []struct {
	name        string
	permissions []string
}{
	{adminRoleName, allPermissions},
	{"Sales", []string{
		"item.read", "partner.read", "partner.write", "quote.read", "quote.write", "so.read", "so.write", "stock.read",
		"wo.read", "document.write", "report.read",
	}},
	{"Buyer", []string{
		"item.read", "item.write", "partner.read", "partner.write", "cost.read", "po.read", "po.write", "so.read",
		"stock.read", "bom.read", "wo.read", "mrp.read", "mrp.write", "document.write", "report.read",
	}},
	{"Planner", []string{
		"item.read", "item.write", "partner.read", "cost.read", "so.read", "po.read", "stock.read", "bom.read",
		"bom.write", "wo.read", "wo.write", "wo.complete", "mrp.read", "mrp.write", "maintenance.read",
		"document.write", "report.read",
	}},
	{"Operator", []string{"item.read", "stock.read", "bom.read", "wo.read", "wo.complete"}},
	{"Storekeeper", []string{
		"item.read", "item.write", "partner.read", "so.read", "shipment.write", "po.read", "receipt.write",
		"stock.read", "stock.write", "stock.reverse", "location.write", "wo.read", "document.write",
	}},
	{"Inspector", []string{
		"item.read", "partner.read", "so.read", "po.read", "stock.read", "bom.read", "wo.read", "quality.read",
		"quality.write", "document.write",
	}},
	{"Maintenance technician", []string{
		"item.read", "stock.read", "wo.read", "maintenance.read", "maintenance.write", "document.write",
	}},
	{"Finance", []string{
		"item.read", "partner.read", "partner.write", "cost.read", "quote.read", "so.read", "po.read", "stock.read",
		"invoice.read", "invoice.write", "document.write", "report.read",
	}},
}
