package audit

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"taktline/server/internal/audit/auditapi"
	"taktline/server/internal/audit/internal/db"
	"taktline/server/internal/platform/access"
	"taktline/server/internal/platform/commonapi"
	"taktline/server/internal/platform/optional"
)

// The patterns match "table.column", in Go and in PostgreSQL.
const (
	// internalColumns mean nothing to a user, or repeat another column.
	internalColumns = `\.(position|file_path|content_type|qty_open|is_open|is_final|is_api_key|pool_permission|ref_type|ref_label|last_status|` +
		`user_id|running_since|worked_seconds|backflushed_qtys|taxes|is_current|draft_bom_item_ids|beyond_horizon_line_count|` +
		`first_[a-z_]+|[a-z_]+_line_id|reversed_move_id|corrected_at|(from|to)_site_id)$`
	costColumns = `\.[a-z_]*(cost|value|variance|margin|hourly_rate)|^purchase_order[a-z_]*\.(price|total)$`
)

var (
	hiddenWithCostAccess    = regexp.MustCompile(internalColumns)
	hiddenWithoutCostAccess = regexp.MustCompile(internalColumns + "|" + costColumns)
	secretColumns           = []string{"password_hash", "secret", "secret_hash"}
)

func getHiddenColumns(actor *access.Actor) *regexp.Regexp {
	if actor.Can(commonapi.PermissionCostRead) {
		return hiddenWithCostAccess
	}
	return hiddenWithoutCostAccess
}

// buildDiff returns the visible changes of an entry. A creation or deletion omits the columns without a value.
func buildDiff(row db.ListEntriesRow, hiddenColumns *regexp.Regexp, labels map[uuid.UUID]string) (map[string]auditapi.AuditChange, error) {
	oldValues, oldErr := decodeValues(row.OldValues)
	newValues, newErr := decodeValues(row.NewValues)
	if err := errors.Join(oldErr, newErr); err != nil {
		return nil, fmt.Errorf("decode audit entry %d: %w", row.ID, err)
	}
	values := newValues
	if row.Action == string(auditapi.AuditActionDelete) {
		values = oldValues
	}
	diff := map[string]auditapi.AuditChange{}
	for column, value := range values {
		isUninformative := row.Action != string(auditapi.AuditActionUpdate) && (isZero(value) || value == row.RecordID.String())
		if isUninformative || hiddenColumns.MatchString(row.TableName+"."+column) {
			continue
		}
		if slices.Contains(secretColumns, column) {
			diff[column] = auditapi.AuditChange{Kind: auditapi.AuditValueKindSecret}
			continue
		}
		from, to := formatValue(column, oldValues[column], labels), formatValue(column, newValues[column], labels)
		if from != "" || to != "" {
			diff[column] = auditapi.AuditChange{
				Kind: getKind(column, oldValues[column], newValues[column]), From: optional.OmitZero(from), To: optional.OmitZero(to),
			}
		}
	}
	return diff, nil
}

// decodeValues keeps numbers as text, so that they stay exact.
func decodeValues(encoded []byte) (map[string]any, error) {
	values := map[string]any{}
	if encoded == nil {
		return values, nil
	}
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	decoder.UseNumber()
	return values, decoder.Decode(&values)
}

func isZero(value any) bool {
	if number, isNumber := value.(json.Number); isNumber {
		return strings.Trim(number.String(), "0.") == ""
	}
	return value == false
}
