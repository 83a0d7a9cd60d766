package scanning

import (
	"net/url"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/scanning/scanningapi"
)

const labelScheme = "taktline"

// labelCode is the content of a QR label: taktline:<type>:<id>, and then :<lot> or :<operation>.
// It holds the id and not the SKU or location code, so a printed label survives a rename.
type labelCode struct {
	scanType  scanningapi.ScanType
	id        uuid.UUID
	qualifier string
}

func (c labelCode) String() string {
	text := labelScheme + ":" + string(c.scanType) + ":" + c.id.String()
	if c.qualifier == "" {
		return text
	}
	return text + ":" + url.PathEscape(c.qualifier)
}

func parseLabelCode(text string) (code labelCode, isLabel bool) {
	parts := append(strings.SplitN(text, ":", 4), "")
	if len(parts) < 4 || !strings.EqualFold(parts[0], labelScheme) {
		return labelCode{}, false
	}
	scanType := scanningapi.ScanType(strings.ToLower(parts[1]))
	id, idError := uuid.Parse(parts[2])
	qualifier, qualifierError := url.PathUnescape(parts[3])
	return labelCode{scanType, id, qualifier}, scanType.Valid() && idError == nil && qualifierError == nil
}
