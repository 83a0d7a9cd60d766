package partners

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"taktline/server/internal/partners/internal/db"
	"taktline/server/internal/partners/partnersapi"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
	"taktline/server/internal/platform/paging"
)

func listPartners(ctx context.Context, tx *database.Tx, filter partnersapi.ListPartnersParams) (partnersapi.PartnerPage, error) {
	page, err := paging.ParsePage[string](filter.Limit, filter.Cursor)
	if err != nil {
		return partnersapi.PartnerPage{}, err
	}
	rows, err := db.New(tx).ListPartners(ctx, db.ListPartnersParams{
		CompanyID: tx.Actor.CompanyID,
		Archived:  optional.Get(filter.Status) == partnersapi.PartnerStatusFilterArchived,
		Kind:      (*string)(filter.Kind),
		Pattern:   paging.BuildSearchPattern(filter.Q),
		AfterName: page.AfterValue,
		AfterID:   page.AfterID,
		RowLimit:  page.RowLimit,
	})
	if err != nil {
		return partnersapi.PartnerPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(page, rows, func(row db.ListPartnersRow) paging.Key[string] {
		return paging.Key[string]{Value: row.SortName, ID: row.Partner.ID}
	})
	if err != nil {
		return partnersapi.PartnerPage{}, err
	}
	partners := make([]partnersapi.Partner, len(rows))
	for index, row := range rows {
		if partners[index], err = convertPartner(tx.Actor, row.Partner); err != nil {
			return partnersapi.PartnerPage{}, err
		}
	}
	return partnersapi.PartnerPage{Data: partners, NextCursor: nextCursor}, nil
}

// getPartner returns a partner with its open orders and balance.
func getPartner(ctx context.Context, tx *database.Tx, id uuid.UUID) (partnersapi.Partner, error) {
	partner, err := LoadPartner(ctx, tx, id, "id")
	if err != nil {
		return partnersapi.Partner{}, err
	}
	openOrders, err := listOpenOrders(ctx, tx, id)
	if err != nil {
		return partnersapi.Partner{}, err
	}
	partner.OpenOrders = &openOrders
	if !hasKind(partner, partnersapi.PartnerKindCustomer) || !tx.Actor.CanRead(commonapi.RecordTypeInvoice) {
		return partner, nil
	}
	siteIDs := tx.Actor.GetSiteIDs()
	balance, err := db.New(tx).GetCustomerBalance(ctx, db.GetCustomerBalanceParams{
		CustomerID: id, CompanyID: tx.Actor.CompanyID, SiteIds: siteIDs, SiteDates: tx.Actor.ListSiteDates(siteIDs, tx.Now),
	})
	partner.Balance, partner.OverdueBalance = &balance.Balance, &balance.OverdueBalance
	return partner, err
}

func listOpenOrders(ctx context.Context, tx *database.Tx, partnerID uuid.UUID) ([]partnersapi.PartnerOrder, error) {
	rows, err := db.New(tx).ListOpenOrders(ctx, db.ListOpenOrdersParams{
		PartnerID:        partnerID,
		CompanyID:        tx.Actor.CompanyID,
		SiteIds:          tx.Actor.GetSiteIDs(),
		IncludeSales:     tx.Actor.CanRead(commonapi.RecordTypeSalesOrder),
		IncludePurchases: tx.Actor.CanRead(commonapi.RecordTypePurchaseOrder),
	})
	if err != nil {
		return nil, err
	}
	orders := make([]partnersapi.PartnerOrder, len(rows))
	for index, row := range rows {
		site, err := tx.Actor.GetSite(row.SiteID)
		if err != nil {
			return nil, err
		}
		orders[index] = partnersapi.PartnerOrder{
			Type:    commonapi.RecordType(row.RecordType),
			ID:      row.ID,
			Number:  row.Number,
			DueDate: row.DueDate,
			IsLate:  row.DueDate.Before(site.GetDate(tx.Now)),
			Total:   &row.Total,
		}
		if orders[index].Type == commonapi.RecordTypePurchaseOrder {
			orders[index].Total = tx.Actor.RevealCost(row.Total)
		}
	}
	return orders, nil
}

func convertPartner(actor *access.Actor, row db.Partner) (partnersapi.Partner, error) {
	partner := partnersapi.Partner{
		ID:              row.ID,
		Name:            row.Name,
		Kind:            partnersapi.PartnerKind(row.Kind),
		TermsDays:       row.TermsDays,
		BillingAddress:  row.BillingAddress,
		ShippingAddress: row.ShippingAddress,
		TaxID:           row.TaxID,
		TaxRatePct:      row.TaxRatePct,
		Archived:        row.Archived,
		Version:         row.Version,
	}
	partner.AllowedActions = listPartnerActions(actor, partner)
	err := json.Unmarshal(row.Contacts, &partner.Contacts)
	return partner, err
}

func listPartnerActions(actor *access.Actor, partner partnersapi.Partner) []partnersapi.PartnerAction {
	canWrite := actor.Can(commonapi.PermissionPartnerWrite)
	isActiveCustomer := !partner.Archived && hasKind(partner, partnersapi.PartnerKindCustomer)
	isActiveSupplier := !partner.Archived && hasKind(partner, partnersapi.PartnerKindSupplier)
	return access.ListActions(
		access.AllowIf(partnersapi.PartnerActionEdit, canWrite),
		access.AllowIf(partnersapi.PartnerActionArchive, canWrite && !partner.Archived),
		access.AllowIf(partnersapi.PartnerActionRestore, canWrite && partner.Archived),
		access.AllowIf(partnersapi.PartnerActionDelete, canWrite),
		access.AllowIf(partnersapi.PartnerActionAddNote, canWrite),
		access.AllowIf(partnersapi.PartnerActionCreateQuote, isActiveCustomer && actor.Can(commonapi.PermissionQuoteWrite)),
		access.AllowIf(partnersapi.PartnerActionCreateSalesOrder, isActiveCustomer && actor.Can(commonapi.PermissionSoWrite)),
		access.AllowIf(partnersapi.PartnerActionCreatePurchaseOrder, isActiveSupplier && actor.Can(commonapi.PermissionPoWrite)),
	)
}
