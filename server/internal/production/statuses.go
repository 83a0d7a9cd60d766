package production

import "taktline/server/internal/production/productionapi"

// The verbs of work order events, besides created, updated and deleted.
const (
	verbReleased  = "released"
	verbCompleted = "completed"
	verbClosed    = "closed"
	verbCancelled = "cancelled"
)

var (
	// activeStatuses are those in which work is booked and material moves.
	activeStatuses = []productionapi.WorkOrderStatus{
		productionapi.WorkOrderStatusReleased, productionapi.WorkOrderStatusInProgress, productionapi.WorkOrderStatusPaused,
	}
	openStatuses = append([]productionapi.WorkOrderStatus{productionapi.WorkOrderStatusPlanned}, activeStatuses...)
)

func (o operation) hasStatus(status productionapi.OperationStatus) bool {
	return o.Status == string(status)
}

// deriveActiveStatus returns the status of a released order that has not ended.
func deriveActiveStatus(operations []operation) productionapi.WorkOrderStatus {
	hasStatus := map[productionapi.OperationStatus]bool{}
	for _, current := range operations {
		hasStatus[productionapi.OperationStatus(current.Status)] = true
	}
	switch {
	case hasStatus[productionapi.OperationStatusRunning]:
		return productionapi.WorkOrderStatusInProgress
	case hasStatus[productionapi.OperationStatusPaused]:
		return productionapi.WorkOrderStatusPaused
	case hasStatus[productionapi.OperationStatusDone]:
		return productionapi.WorkOrderStatusInProgress
	default:
		return productionapi.WorkOrderStatusReleased
	}
}
