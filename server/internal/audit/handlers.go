package audit

import (
	"context"

	"taktline/server/internal/audit/auditapi"
)

func (h handlers) ListAuditEntries(ctx context.Context, request auditapi.ListAuditEntriesRequestObject) (auditapi.ListAuditEntriesResponseObject, error) {
	page, err := listEntries(ctx, h.DB.Read(ctx), request.Params)
	return auditapi.ListAuditEntries200JSONResponse(page), err
}
