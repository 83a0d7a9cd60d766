-- name: SumFactsByDate :many
SELECT date::date, sum(amount)::numeric AS amount, sum(base)::numeric AS base, count(*)::integer AS fact_count
FROM list_report_facts(@report_name::text, '', @company_id, @site_ids::uuid[], @first_date::date, @last_date::date, @now::timestamptz)
    AS facts (date, row_type, row_id, reason, amount, base)
GROUP BY date
ORDER BY date DESC;

-- ListReportRows orders grouped rows by amount, and the others newest first. It names only the rows of the page.
-- name: ListReportRows :many
WITH page AS (
    SELECT row_type, row_id, reason, max(date) AS date, sum(amount) AS amount, sum(base) AS base, count(*) OVER () AS row_count,
           row_number() OVER (
               ORDER BY CASE WHEN @grouping::text = '' THEN max(date) END DESC, CASE WHEN @grouping::text <> '' THEN sum(amount) END DESC,
                        row_id DESC, reason) AS position
    FROM list_report_facts(@report_name::text, @grouping::text, @company_id, @site_ids::uuid[], @first_date::date, @last_date::date, @now::timestamptz)
        AS facts (date, row_type, row_id, reason, amount, base)
    GROUP BY row_type, row_id, reason
    HAVING NOT @omits_zero_amounts::boolean OR sum(amount) <> 0
    ORDER BY position
    OFFSET @row_offset::integer LIMIT @row_limit::integer
)
SELECT coalesce(page.row_id::text, page.reason)::text AS key, page.date::date AS date, coalesce(names.label, page.reason)::text AS label,
       coalesce(names.reference, '')::text AS reference, coalesce(names.record_type, '')::text AS record_type,
       coalesce(names.record_id, '00000000-0000-0000-0000-000000000000')::uuid AS record_id,
       page.amount::numeric AS amount, page.base::numeric AS base, page.row_count::integer AS row_count
FROM page
LEFT JOIN LATERAL describe_report_row(page.row_type, page.row_id) AS names (label, reference, record_type, record_id) ON true
ORDER BY page.position;
