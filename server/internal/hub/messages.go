package hub

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"taktline/server/internal/platform/apperror"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/database"
	"taktline/server/internal/platform/records"
)

const (
	typeReady            = "ready"
	typeRecordChanged    = "record.changed"
	typeDashboardChanged = "dashboard.changed"
)

// message is the HubMessage of the OpenAPI document.
type message struct {
	Type       string               `json:"type"`
	RecordType commonapi.RecordType `json:"record_type,omitzero"`
	ID         uuid.UUID            `json:"id,omitzero"`
	SiteID     uuid.UUID            `json:"site_id,omitzero"`
}

// dashboardTypes are the record types that the dashboard's figures are computed from.
var dashboardTypes = []commonapi.RecordType{
	commonapi.RecordTypeAsset, commonapi.RecordTypeInspection, commonapi.RecordTypeItem,
	commonapi.RecordTypeMaintenanceJob, commonapi.RecordTypeNonConformance, commonapi.RecordTypePurchaseOrder,
	commonapi.RecordTypeReceipt, commonapi.RecordTypeSalesOrder, commonapi.RecordTypeShipment,
	commonapi.RecordTypeStockCount, commonapi.RecordTypeStockMove, commonapi.RecordTypeStockTransfer,
	commonapi.RecordTypeWorkOrder,
}

// listMessages returns a message for each change that the actor may read, followed by one for each
// site whose dashboard those changes affect.
func listMessages(ctx context.Context, tx *database.Tx, changes []change) ([]message, error) {
	var recordMessages, dashboardMessages []message
	for _, changed := range changes {
		isReadable, err := canReadChange(ctx, tx, changed)
		if err != nil {
			return nil, err
		}
		if !isReadable {
			continue
		}
		recordMessages = append(recordMessages, message{typeRecordChanged, changed.RecordType, changed.ID, changed.SiteID})
		dashboard := message{Type: typeDashboardChanged, SiteID: changed.SiteID}
		if slices.Contains(dashboardTypes, changed.RecordType) && !slices.Contains(dashboardMessages, dashboard) {
			dashboardMessages = append(dashboardMessages, dashboard)
		}
	}
	return append(recordMessages, dashboardMessages...), nil
}

func canReadChange(ctx context.Context, tx *database.Tx, changed change) (bool, error) {
	if changed.SiteID != uuid.Nil && !slices.Contains(tx.Actor.GetSiteIDs(), changed.SiteID) {
		return false, nil
	}
	if changed.RecordType == commonapi.RecordTypeUser && changed.ID == tx.Actor.UserID {
		return true, nil
	}
	isDecidedPerRecord := changed.RecordType == commonapi.RecordTypeTask || changed.RecordType == commonapi.RecordTypeDocument
	if !isDecidedPerRecord || changed.ID == uuid.Nil {
		return tx.Actor.CanRead(changed.RecordType), nil
	}
	_, err := records.Resolve(ctx, tx, changed.RecordType, changed.ID)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return false, nil
	}
	return err == nil, err
}
