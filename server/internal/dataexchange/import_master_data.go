package dataexchange

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/catalog"
	"taktline/server/internal/catalog/catalogapi"
	"taktline/server/internal/engineering"
	"taktline/server/internal/partners"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

const defaultUnit = "ea"

// appendChange counts row in the job's report, and appends it to changes unless it is stored as it is.
func appendChange[Row any](job *importJob, changes []Row, row Row, isNew, isChanged bool) []Row {
	job.countRows(1, isNew, isChanged)
	if isNew || isChanged {
		return append(changes, row)
	}
	return changes
}

func importPartners(ctx context.Context, tx *database.Tx, job *importJob) error {
	rows, err := partners.LockPartnersByName(ctx, tx, job.listTexts("name"))
	if err != nil {
		return err
	}
	stored := indexByKey(rows, func(row partners.StoredPartner) string { return row.Name })
	changes := []partners.StoredPartner{}
	for _, parsed := range job.records {
		partner, exists := stored[parsed.getKey("name")]
		if !exists {
			partner = partners.StoredPartner{Name: parsed.getText("name"), Kind: string(partnersapi.PartnerKindBoth), TermsDays: partners.DefaultTermsDays}
		}
		isChanged := hasAnyChange(
			parsed.copyText("kind", &partner.Kind),
			parsed.copyInteger("terms_days", &partner.TermsDays),
			parsed.copyText("billing_address", &partner.BillingAddress),
			parsed.copyText("shipping_address", &partner.ShippingAddress),
			parsed.copyText("tax_id", &partner.TaxID),
		)
		if rate := parsed.getNumber("tax_rate_pct"); parsed.hasValue("tax_rate_pct") && (partner.TaxRatePct == nil || !partner.TaxRatePct.Equal(rate)) {
			partner.TaxRatePct, isChanged = &rate, true
		}
		changes = appendChange(job, changes, partner, !exists, isChanged)
	}
	if job.hasErrors() {
		return nil
	}
	return partners.SavePartners(ctx, tx, changes)
}

func importItems(ctx context.Context, tx *database.Tx, job *importJob) error {
	rows, err := catalog.LockItemsBySku(ctx, tx, job.listTexts("sku"))
	if err != nil {
		return err
	}
	stored := indexByKey(rows, func(row catalog.Item) string { return row.Sku })
	suppliers, err := resolvePartners(ctx, tx, job, "supplier", partnersapi.PartnerKindSupplier)
	if err != nil {
		return err
	}
	changes := []catalog.Item{}
	newServices := map[uuid.UUID]*record{}
	for _, parsed := range job.records {
		item, exists := stored[parsed.getKey("sku")]
		if !exists {
			item = catalog.Item{Sku: parsed.getText("sku"), Type: string(catalogapi.ItemTypeRaw), Unit: defaultUnit, HasIntegerQty: true}
		}
		wasService := item.IsService()
		isChanged := copyItem(parsed, &item, suppliers[parsed.getKey("supplier")].ID)
		if item.Name == "" {
			job.addError(parsed.row, "name", errRequired)
		}
		if exists && item.IsService() && !wasService {
			newServices[item.ID] = parsed
		}
		changes = appendChange(job, changes, item, !exists, isChanged)
	}
	if err := checkNewServices(ctx, tx, job, newServices); err != nil || job.hasErrors() {
		return err
	}
	return catalog.SaveItems(ctx, tx, changes)
}

// copyItem copies the cells that are not blank, and reports whether item has changed.
func copyItem(parsed *record, item *catalog.Item, supplierID uuid.UUID) bool {
	barcode, hadIntegerQty, previousSupplierID := optional.Get(item.Barcode), item.HasIntegerQty, optional.Get(item.SupplierID)
	isUnitChanged := parsed.copyText("unit", &item.Unit)
	if parsed.hasValue("has_integer_qty") {
		item.HasIntegerQty = parsed.getText("has_integer_qty") == "yes"
	} else if isUnitChanged {
		item.HasIntegerQty = catalog.IsIntegerUnit(normalizeWord(item.Unit))
	}
	if supplierID != uuid.Nil {
		item.SupplierID = &supplierID
	}
	isChanged := hasAnyChange(
		isUnitChanged,
		item.HasIntegerQty != hadIntegerQty,
		optional.Get(item.SupplierID) != previousSupplierID,
		parsed.copyText("name", &item.Name),
		parsed.copyText("type", &item.Type),
		parsed.copyText("barcode", &barcode),
		parsed.copyNumber("reorder_point", &item.ReorderPoint),
		parsed.copyNumber("safety_stock", &item.SafetyStock),
		parsed.copyInteger("lead_time_days", &item.LeadTimeDays),
		parsed.copyNumber("cost", &item.Cost),
		parsed.copyNumber("price", &item.Price),
		parsed.copyNumber("min_order_qty", &item.MinOrderQty),
		parsed.copyNumber("order_multiple", &item.OrderMultiple),
	)
	item.Barcode = optional.OmitZero(barcode)
	return isChanged
}

// checkNewServices reports each stored item that cannot become a service.
func checkNewServices(ctx context.Context, tx *database.Tx, job *importJob, recordsByItem map[uuid.UUID]*record) error {
	refusals, err := catalog.ListServiceRefusals(ctx, tx, slices.Collect(maps.Keys(recordsByItem)))
	for _, refusal := range refusals {
		job.addError(recordsByItem[refusal.ItemID].row, "type", refusal.Reason)
	}
	return err
}

func importWorkCentres(ctx context.Context, tx *database.Tx, job *importJob) error {
	rows, err := engineering.LockSiteWorkCentres(ctx, tx, job.site.ID)
	if err != nil {
		return err
	}
	stored := indexByKey(rows, func(row engineering.StoredWorkCentre) string { return row.Name })
	changes := []engineering.StoredWorkCentre{}
	for _, parsed := range job.records {
		workCentre, exists := stored[parsed.getKey("name")]
		if !exists {
			workCentre = engineering.StoredWorkCentre{SiteID: job.site.ID, Name: parsed.getText("name")}
		}
		isChanged := hasAnyChange(
			parsed.copyInteger("capacity_min_per_day", &workCentre.CapacityMinPerDay),
			parsed.copyNumber("hourly_rate", &workCentre.HourlyRate),
		)
		changes = appendChange(job, changes, workCentre, !exists, isChanged)
	}
	if job.hasErrors() {
		return nil
	}
	return engineering.SaveWorkCentres(ctx, tx, changes)
}
