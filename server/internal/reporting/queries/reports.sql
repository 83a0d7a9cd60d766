-- name: SumFactsByDate :many
SELECT date::date, sum(amount)::numeric AS amount, sum(base)::numeric AS base, count(*)::integer AS fact_count
FROM list_report_facts(@report_name::text, '', @company_id, @site_ids::uuid[], @first_date::date, @last_date::date, @now::timestamptz)
    AS facts (date, row_type, row_id, reason, amount, base)
GROUP BY date
ORDER BY date DESC;

-- ListReportRows orders grouped rows by amount, and the others newest first. It names only the rows of the page.
-- name: ListReportRows :many
WITH page AS (
    SELECT row_type, row_id, reason, CASE WHEN @grouping::text = '' THEN date ELSE @last_date::date END AS date,
           sum(amount) AS amount, sum(base) AS base, count(*) OVER () AS row_count
    FROM list_report_facts(@report_name::text, @grouping::text, @company_id, @site_ids::uuid[], @first_date::date, @last_date::date, @now::timestamptz)
        AS facts (date, row_type, row_id, reason, amount, base)
    GROUP BY 1, 2, 3, 4
    HAVING NOT @omits_zero_amounts::boolean OR sum(amount) <> 0
    ORDER BY 4 DESC, CASE WHEN @grouping::text <> '' THEN sum(amount) END DESC, row_id DESC, reason
    OFFSET @row_offset::integer LIMIT @row_limit::integer
)
SELECT coalesce(page.row_id::text, page.reason)::text AS key, page.date::date AS date, coalesce(names.label, page.reason)::text AS label,
       coalesce(names.reference, '')::text AS reference, coalesce(names.record_type, '')::text AS record_type,
       coalesce(names.record_id, '00000000-0000-0000-0000-000000000000')::uuid AS record_id,
       page.amount::numeric AS amount, page.base::numeric AS base, page.row_count::integer AS row_count
FROM page
LEFT JOIN LATERAL describe_report_row(page.row_type, page.row_id) AS names (label, reference, record_type, record_id) ON true
ORDER BY page.date DESC, CASE WHEN @grouping::text <> '' THEN page.amount END DESC, page.row_id DESC, page.reason;
