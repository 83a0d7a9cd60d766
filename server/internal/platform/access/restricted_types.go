package access

import (
	"maps"
	"slices"

	"taktline/server/internal/platform/commonapi"
)

// ListRestrictedTypes returns the record types that need a permission to read, in any order.
func ListRestrictedTypes() []commonapi.RecordType { return slices.Collect(maps.Keys(readPermissions)) }
