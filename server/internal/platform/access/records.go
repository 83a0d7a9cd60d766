package access

import (
	"maps"
	"slices"

	"taktline/server/internal/platform/commonapi"
)

// Tasks and documents have no entry: access to them follows their assignee or linked record.
var readPermissions = map[commonapi.RecordType]commonapi.Permission{
	commonapi.RecordTypeAPIKey:          commonapi.PermissionIntegrationManage,
	commonapi.RecordTypeAsset:           commonapi.PermissionMaintenanceRead,
	commonapi.RecordTypeBom:             commonapi.PermissionBomRead,
	commonapi.RecordTypeCompany:         commonapi.PermissionSettingsManage,
	commonapi.RecordTypeCreditNote:      commonapi.PermissionInvoiceRead,
	commonapi.RecordTypeDepartment:      commonapi.PermissionSettingsManage,
	commonapi.RecordTypeInspection:      commonapi.PermissionQualityRead,
	commonapi.RecordTypeInvoice:         commonapi.PermissionInvoiceRead,
	commonapi.RecordTypeItem:            commonapi.PermissionItemRead,
	commonapi.RecordTypeLocation:        commonapi.PermissionStockRead,
	commonapi.RecordTypeMaintenanceJob:  commonapi.PermissionMaintenanceRead,
	commonapi.RecordTypeMaintenancePlan: commonapi.PermissionMaintenanceRead,
	commonapi.RecordTypeMrpRun:          commonapi.PermissionMrpRead,
	commonapi.RecordTypeNonConformance:  commonapi.PermissionQualityRead,
	commonapi.RecordTypePartner:         commonapi.PermissionPartnerRead,
	commonapi.RecordTypePayment:         commonapi.PermissionInvoiceRead,
	commonapi.RecordTypePurchaseOrder:   commonapi.PermissionPoRead,
	commonapi.RecordTypeQuote:           commonapi.PermissionQuoteRead,
	commonapi.RecordTypeReceipt:         commonapi.PermissionPoRead,
	commonapi.RecordTypeRole:            commonapi.PermissionUserManage,
	commonapi.RecordTypeSalesOrder:      commonapi.PermissionSoRead,
	commonapi.RecordTypeShipment:        commonapi.PermissionSoRead,
	commonapi.RecordTypeSite:            commonapi.PermissionSettingsManage,
	commonapi.RecordTypeStockCount:      commonapi.PermissionStockRead,
	commonapi.RecordTypeStockMove:       commonapi.PermissionStockRead,
	commonapi.RecordTypeStockTransfer:   commonapi.PermissionStockRead,
	commonapi.RecordTypeUser:            commonapi.PermissionUserManage,
	commonapi.RecordTypeWebhook:         commonapi.PermissionIntegrationManage,
	commonapi.RecordTypeWorkCentre:      commonapi.PermissionWoRead,
	commonapi.RecordTypeWorkOrder:       commonapi.PermissionWoRead,
	commonapi.RecordTypeWorkflow:        commonapi.PermissionSettingsManage,
}

// RequireRead returns a 403 unless the actor's role may read records of recordType.
func (a *Actor) RequireRead(recordType commonapi.RecordType) error {
	if permission, isRestricted := readPermissions[recordType]; isRestricted {
		return a.Require(permission)
	}
	return nil
}

// CanRead reports whether the actor's role may read records of recordType.
func (a *Actor) CanRead(recordType commonapi.RecordType) bool {
	return a.RequireRead(recordType) == nil
}

// ListRestrictedTypes returns the record types that need a permission to read, in any order.
func ListRestrictedTypes() []commonapi.RecordType { return slices.Collect(maps.Keys(readPermissions)) }
