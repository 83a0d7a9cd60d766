package access

import "taktline/server/internal/platform/commonapi"

// ListReadableTypes returns the record types that the actor's role may read, in no particular order.
// It omits tasks and documents, whose access is decided per record.
func (a *Actor) ListReadableTypes() []commonapi.RecordType {
	var recordTypes []commonapi.RecordType
	for recordType, permission := range readPermissions {
		if a.Can(permission) {
			recordTypes = append(recordTypes, recordType)
		}
	}
	return recordTypes
}
