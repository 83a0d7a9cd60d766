package planning

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/planning/internal/db"
	"taktline/server/internal/planning/planningapi"
	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/optional"
)

func estimateDelivery(ctx context.Context, tx *database.Tx, input planningapi.DeliveryEstimateInput) (planningapi.DeliveryEstimate, error) {
	loaded, err := loadEstimator(ctx, tx, input)
	if err != nil {
		return planningapi.DeliveryEstimate{}, err
	}
	promisedDate := loaded.getHorizonDate()
	if input.SalesOrderID != nil {
		promisedDate, err = db.New(tx).GetSalesOrderDate(ctx, db.GetSalesOrderDateParams{
			ID: *input.SalesOrderID, CompanyID: tx.Actor.CompanyID, SiteID: input.SiteID,
		})
		if err != nil {
			return planningapi.DeliveryEstimate{}, database.MapNoRows(err, commonapi.RecordTypeSalesOrder, *input.SalesOrderID)
		}
	}
	ownLines := loaded.addCommitments(optional.Get(input.SalesOrderID), promisedDate)
	result, err := loaded.estimateLines(input.Lines, ownLines)
	return convertAvailability(result), err
}

func loadEstimator(ctx context.Context, tx *database.Tx, input planningapi.DeliveryEstimateInput) (*estimator, error) {
	work, err := loadWorkload(ctx, tx, input.SiteID)
	if err != nil {
		return nil, err
	}
	itemIDs, err := listAffectedItems(ctx, tx, input.Lines)
	if err != nil {
		return nil, err
	}
	loaded := &estimator{routings: map[uuid.UUID][]routingStep{}}
	if loaded.plant, err = loadPlant(ctx, tx, work.site, itemIDs); err != nil {
		return nil, err
	}
	if _, loaded.ledger, err = work.levelOrders(ctx, tx); err != nil {
		return nil, err
	}
	steps, err := db.New(tx).ListRoutings(ctx, db.ListRoutingsParams{CompanyID: tx.Actor.CompanyID, ItemIds: itemIDs})
	for _, step := range steps {
		if workCentre := work.workCentresByID[step.WorkCentreID]; workCentre != nil {
			loaded.routings[step.ItemID] = append(loaded.routings[step.ItemID], routingStep{workCentre, step.MinutesPerUnit})
		}
	}
	return loaded, err
}

// listAffectedItems returns the items of lines and their components on every level.
func listAffectedItems(ctx context.Context, tx *database.Tx, lines []planningapi.DeliveryEstimateLineInput) ([]uuid.UUID, error) {
	orderedIDs := make([]uuid.UUID, len(lines))
	for index, line := range lines {
		orderedIDs[index] = line.ItemID
	}
	itemIDs, err := db.New(tx).ListItemsWithDescendants(ctx, db.ListItemsWithDescendantsParams{CompanyID: tx.Actor.CompanyID, ItemIds: orderedIDs})
	if err != nil {
		return nil, err
	}
	for index, itemID := range orderedIDs {
		if !slices.Contains(itemIDs, itemID) {
			return nil, apperror.NotFound(commonapi.RecordTypeItem, itemID).WithField(apperror.FormatLineField(index, "item_id"))
		}
	}
	return itemIDs, nil
}

func convertAvailability(result availability) planningapi.DeliveryEstimate {
	estimate := planningapi.DeliveryEstimate{Constraint: result.constraint}
	if !result.isBlocked {
		estimate.Date = &result.date
	}
	if result.item != nil {
		estimate.ItemID, estimate.ItemName = &result.item.ID, &result.item.name
	}
	if result.workCentre != nil {
		estimate.WorkCentreID, estimate.WorkCentreName = &result.workCentre.ID, &result.workCentre.Name
	}
	return estimate
}
