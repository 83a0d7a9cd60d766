package dataexchange

import (
	"context"
	"slices"
	"strings"

	"taktline/server/internal/dataexchange/dataexchangeapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
)

type fieldKind int

const (
	kindText fieldKind = iota
	kindLongText
	kindChoice
	kindNumber
	kindPositiveNumber
	kindPercent
	kindInteger
	kindDate
)

// field is a column of an import type.
type field struct {
	name string
	kind fieldKind
	// isRequired means that the field needs a column and a value in every row.
	isRequired bool
	// isKey marks the fields that together identify a row.
	isKey bool
	// isQty marks the field that is summed for the report and for repeated keys.
	isQty bool
	// isCost hides the field from users without cost.read.
	isCost bool
	// minimum and maximum bound a kindInteger.
	minimum, maximum int64
	// choices maps each normalized spelling of a kindChoice to its value.
	choices map[string]string
	// aliases are other headers of the field, separated by commas, best first.
	aliases string
}

// format describes the file of an import type.
type format struct {
	readPermission, writePermission commonapi.Permission
	needsSite                       bool
	fields                          []field
	// tables lists what the import writes, for ANALYZE.
	tables string
	// importRecords checks the records against the database, and writes them if the job has no errors.
	importRecords func(ctx context.Context, tx *database.Tx, job *importJob) error
}

const (
	maxDayCount = 3650
	skuAliases  = "item code, item number, item no, part number, part no, part #, article number, product code, stock code, " +
		"manufacturer part number, manufacturer part number 1, mpn, code, item"
	qtyAliases = "quantity, qty, # req in assy, count"
	bomTables  = "boms, bom_lines (company_id, bom_id, item_id), bom_operations (company_id, bom_id, work_centre_id)"
)

// buildChoices takes groups of spellings, separated by commas. The first of a group is the value.
func buildChoices(groups ...string) map[string]string {
	choices := map[string]string{}
	for _, group := range groups {
		spellings := strings.Split(group, ",")
		for _, spelling := range spellings {
			choices[normalizeWord(spelling)] = spellings[0]
		}
	}
	return choices
}

var parentSkuField = field{name: "parent_sku", isRequired: true, isKey: true, aliases: "parent, parent item, parent part, assembly sku, product"}

var formats = map[dataexchangeapi.ImportType]format{
	dataexchangeapi.ImportTypePartners: {
		readPermission: commonapi.PermissionPartnerRead, writePermission: commonapi.PermissionPartnerWrite,
		importRecords: importPartners, tables: "partners",
		fields: []field{
			{name: "name", isRequired: true, isKey: true, aliases: "partner, company, company name, customer, supplier, vendor"},
			{name: "kind", kind: kindChoice, aliases: "type, partner type", choices: buildChoices("customer, client", "supplier, vendor", "both")},
			{name: "terms_days", kind: kindInteger, maximum: maxDayCount, aliases: "terms, payment terms"},
			{name: "billing_address", kind: kindLongText, aliases: "address"},
			{name: "shipping_address", kind: kindLongText, aliases: "delivery address"},
			{name: "tax_id", aliases: "vat id, vat number, tax number"},
			{name: "tax_rate_pct", kind: kindPercent, aliases: "tax rate, tax %, vat rate"},
		},
	},
	dataexchangeapi.ImportTypeItems: {
		readPermission: commonapi.PermissionItemRead, writePermission: commonapi.PermissionItemWrite,
		importRecords: importItems, tables: "items",
		fields: []field{
			{name: "sku", isRequired: true, isKey: true, aliases: skuAliases},
			{name: "name", aliases: "item name, product name, part name, description, long name, short name"},
			{name: "type", kind: kindChoice, aliases: "item type", choices: buildChoices(
				"raw, raw material, material", "part, component, subassembly", "finished, finished good, finished goods, product", "service")},
			{name: "unit", aliases: "uom, unit of measure"},
			{name: "has_integer_qty", kind: kindChoice, aliases: "whole numbers", choices: buildChoices("yes, true, y, 1", "no, false, n, 0")},
			{name: "reorder_point", kind: kindNumber, aliases: "reorder level"},
			{name: "safety_stock", kind: kindNumber, aliases: "minimum stock, min stock"},
			{name: "lead_time_days", kind: kindInteger, maximum: maxDayCount, aliases: "lead time"},
			{name: "cost", kind: kindNumber, isCost: true, aliases: "unit cost, standard cost, purchase price, cost pp"},
			{name: "price", kind: kindNumber, aliases: "sales price, selling price, list price"},
			{name: "supplier", aliases: "preferred supplier, supplier name, vendor"},
			{name: "min_order_qty", kind: kindNumber, aliases: "moq, min order quantity, minimum order, minimum order quantity"},
			{name: "order_multiple", kind: kindNumber, aliases: "pack size"},
			{name: "barcode", aliases: "ean, gtin, upc"},
		},
	},
	dataexchangeapi.ImportTypeWorkCentres: {
		readPermission: commonapi.PermissionWoRead, writePermission: commonapi.PermissionBomWrite, needsSite: true,
		importRecords: importWorkCentres, tables: "work_centres",
		fields: []field{
			{name: "name", isRequired: true, isKey: true, aliases: "work centre, work center, machine"},
			{name: "capacity_min_per_day", kind: kindInteger, isRequired: true, maximum: 1_000_000, aliases: "minutes per day, capacity"},
			{name: "hourly_rate", kind: kindNumber, isCost: true, aliases: "rate, cost per hour"},
		},
	},
	dataexchangeapi.ImportTypeBomLines: {
		readPermission: commonapi.PermissionBomRead, writePermission: commonapi.PermissionBomWrite,
		importRecords: importBomLines, tables: bomTables,
		fields: []field{
			parentSkuField,
			{name: "component_sku", isRequired: true, isKey: true, aliases: "component, child, sku, " + skuAliases},
			{name: "qty_per", kind: kindPositiveNumber, isRequired: true, isQty: true, aliases: "quantity per, qty per unit, " + qtyAliases},
			{name: "scrap_pct", kind: kindPercent, isKey: true, aliases: "scrap, scrap %, scrap percent"},
		},
	},
	dataexchangeapi.ImportTypeBomOperations: {
		readPermission: commonapi.PermissionBomRead, writePermission: commonapi.PermissionBomWrite, needsSite: true,
		importRecords: importBomOperations, tables: bomTables,
		fields: []field{
			parentSkuField,
			{name: "seq", kind: kindInteger, isRequired: true, isKey: true, minimum: 1, maximum: 99_999, aliases: "sequence, step, operation number"},
			{name: "name", aliases: "operation, operation name, description"},
			{name: "work_centre", isRequired: true, aliases: "work center, machine"},
			{name: "minutes_per_unit", kind: kindNumber, isRequired: true, aliases: "minutes, min per unit"},
		},
	},
	dataexchangeapi.ImportTypeOpeningStock: {
		readPermission: commonapi.PermissionStockRead, writePermission: commonapi.PermissionStockWrite, needsSite: true,
		importRecords: importOpeningStock, tables: "locations, stock_totals, stock_lots",
		fields: []field{
			{name: "sku", isRequired: true, isKey: true, aliases: skuAliases},
			{name: "location", isKey: true, aliases: "location code, bin, shelf"},
			{name: "lot", isKey: true, aliases: "lot number, lot no, batch, batch number"},
			{name: "qty", kind: kindNumber, isRequired: true, isQty: true, aliases: "on hand, qty on hand, stock, " + qtyAliases},
		},
	},
	dataexchangeapi.ImportTypeSalesOrderLines: {
		readPermission: commonapi.PermissionSoRead, writePermission: commonapi.PermissionSoWrite, needsSite: true,
		importRecords: importSalesOrders, tables: "sales_orders, sales_order_lines",
		fields: []field{
			{name: "order_ref", isRequired: true, isKey: true, aliases: "order, order number, order no, order reference, reference"},
			{name: "customer", isRequired: true, isKey: true, aliases: "customer name, client"},
			{name: "promised_date", kind: kindDate, isKey: true, aliases: "delivery date, due date, ship date"},
			{name: "promised_in_days", kind: kindInteger, isKey: true, minimum: -maxDayCount, maximum: maxDayCount},
			{name: "sku", isRequired: true, isKey: true, aliases: skuAliases},
			{name: "qty", kind: kindPositiveNumber, isRequired: true, isQty: true, aliases: qtyAliases},
			{name: "price", kind: kindNumber, isKey: true, aliases: "unit price, sales price"},
			{name: "discount_pct", kind: kindPercent, isKey: true, aliases: "discount %, discount"},
		},
	},
}

// ImportOrder lists the types so that each refers only to records of earlier ones.
var ImportOrder = []dataexchangeapi.ImportType{
	dataexchangeapi.ImportTypePartners,
	dataexchangeapi.ImportTypeItems,
	dataexchangeapi.ImportTypeWorkCentres,
	dataexchangeapi.ImportTypeBomLines,
	dataexchangeapi.ImportTypeBomOperations,
	dataexchangeapi.ImportTypeOpeningStock,
	dataexchangeapi.ImportTypeSalesOrderLines,
}

func (f field) isVisibleTo(actor *access.Actor) bool {
	return !f.isCost || actor.Can(commonapi.PermissionCostRead)
}

func (f field) isNumeric() bool {
	return slices.Contains([]fieldKind{kindNumber, kindPositiveNumber, kindPercent, kindInteger}, f.kind)
}
