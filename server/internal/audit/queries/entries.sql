-- In ListEntries, a line, which has no site of its own, takes the site from the entry that created its record.
-- name: ListEntries :many
SELECT entries.id, entries.user_id, entries.table_name, entries.row_id, entries.record_type, entries.record_id,
       entries.action, entries.old_values, entries.new_values, entries.at
FROM audit_entries AS entries
WHERE entries.company_id = @company_id AND array_position(@readable_types::text[], entries.record_type) IS NOT NULL
  AND (sqlc.narg(record_ids)::uuid[] IS NULL OR entries.record_id = ANY (sqlc.narg(record_ids)::uuid[]))
  AND (sqlc.narg(record_type)::text IS NULL OR entries.record_type = sqlc.narg(record_type))
  AND (sqlc.narg(after_time)::timestamptz IS NULL OR (entries.at, entries.id) < (sqlc.narg(after_time), @after_id::bigint))
  AND (sqlc.narg(user_id)::uuid IS NULL OR entries.user_id = sqlc.narg(user_id))
  AND (sqlc.narg(from_time)::timestamptz IS NULL OR entries.at >= sqlc.narg(from_time))
  AND (sqlc.narg(before_time)::timestamptz IS NULL OR entries.at < sqlc.narg(before_time))
  AND (entries.action <> 'update' OR EXISTS (
      SELECT FROM jsonb_object_keys(entries.new_values) AS column_name
      WHERE entries.table_name || '.' || column_name !~ @hidden_pattern::text))
  AND CASE
      WHEN entries.site_id IS NOT NULL THEN entries.site_id = ANY (@site_ids::uuid[])
      WHEN entries.record_type = 'site' THEN entries.record_id = ANY (@site_ids::uuid[])
      WHEN entries.record_type IN ('user', 'api_key') THEN (
          SELECT users.site_ids = '{}' OR users.site_ids && @site_ids::uuid[] FROM users WHERE users.id = entries.record_id)
      ELSE (
          SELECT num_nonnulls(creation.site_id, creation.new_values ->> 'from_site_id', creation.new_values ->> 'to_site_id') = 0
              OR ARRAY[creation.site_id, (creation.new_values ->> 'from_site_id')::uuid, (creation.new_values ->> 'to_site_id')::uuid]
                  && @site_ids::uuid[]
          FROM audit_entries AS creation
          WHERE creation.record_id = entries.record_id AND creation.row_id = entries.record_id
          ORDER BY creation.id
          LIMIT 1)
      END
ORDER BY entries.at DESC, entries.id DESC
LIMIT @row_limit;

-- name: SearchRecordIDs :many
-- A record without a name of its own matches by its item, customer or location.
WITH named AS (
    SELECT record_id FROM audit_entries
    WHERE audit_entries.company_id = @company_id AND row_id = record_id AND new_values ?| '{number, name, title, code, sku}'
      AND get_audit_search_text(new_values) LIKE lower(@pattern::text)
    ORDER BY audit_entries.at DESC
    LIMIT @row_limit
)
SELECT record_id FROM named
UNION ALL SELECT boms.id FROM boms JOIN named ON named.record_id = boms.item_id
UNION ALL SELECT inspections.id FROM inspections JOIN named ON named.record_id = inspections.item_id
UNION ALL SELECT stock_transfers.id FROM stock_transfers JOIN named ON named.record_id = stock_transfers.item_id
UNION ALL SELECT payments.id FROM payments JOIN named ON named.record_id = payments.customer_id
UNION ALL SELECT counts.id FROM named, LATERAL (
    SELECT id FROM stock_counts WHERE location_id = named.record_id ORDER BY stock_counts.at DESC LIMIT @row_limit) AS counts
LIMIT @row_limit;

-- name: ListDeletedLabels :many
SELECT record_id,
       coalesce(old_values ->> 'number', old_values ->> 'name', old_values ->> 'title', old_values ->> 'code',
                substring(old_values ->> 'url' FROM '://([^/?#]+)'), '')::text AS label
FROM audit_entries
WHERE record_id = ANY (@ids::uuid[]) AND company_id = @company_id AND row_id = record_id AND action = 'delete';

-- ListPartLabels names lines after the values that they were created with, because an update stores only what changed.
-- name: ListPartLabels :many
SELECT creation.row_id,
       coalesce(items.name, nullif(creation.new_values ->> 'name', ''), creation.new_values ->> 'title',
                creation.new_values ->> 'seq', '')::text AS label
FROM audit_entries AS creation
LEFT JOIN sales_order_lines ON sales_order_lines.id = (creation.new_values ->> 'sales_order_line_id')::uuid
LEFT JOIN purchase_order_lines ON purchase_order_lines.id = (creation.new_values ->> 'purchase_order_line_id')::uuid
LEFT JOIN items
    ON items.id = coalesce((creation.new_values ->> 'item_id')::uuid, sales_order_lines.item_id, purchase_order_lines.item_id)
WHERE creation.record_id = ANY (@record_ids::uuid[]) AND creation.company_id = @company_id
  AND creation.row_id = ANY (@row_ids::uuid[]) AND creation.action = 'create';
