-- Trigram indexes serve LIKE '%text%'. A document number is matched in upper case, and a search_text in lower case.
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- narrow_code_pattern adapts a search pattern to lots and document numbers. Text of under three characters has no
-- trigram in the middle of a code, so two characters match a code's end, and one character the whole code.
CREATE FUNCTION narrow_code_pattern(pattern text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE length(pattern) WHEN 3 THEN substr(pattern, 2, 1) WHEN 4 THEN left(pattern, 3) ELSE pattern END
$$;

-- The planner samples this column to choose between the index and a scan in list order. With the default of 100
-- samples, one chance match makes a rare text look common.
ALTER TABLE items ALTER search_text SET STATISTICS 1000;

-- A short pending list keeps the posting that has to merge it fast.
CREATE INDEX items_search_index ON items USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 128);
CREATE INDEX stock_lots_search_index ON stock_lots USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 128);
CREATE INDEX quotes_search_index ON quotes USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 128);
CREATE INDEX sales_orders_search_index ON sales_orders USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 128);
CREATE INDEX shipments_search_index ON shipments USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 128);
CREATE INDEX invoices_search_index ON invoices USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 128);
CREATE INDEX inspections_search_index ON inspections USING gin (lower(lot) gin_trgm_ops) WITH (gin_pending_list_limit = 128);
CREATE INDEX purchase_orders_search_index ON purchase_orders USING gin (number gin_trgm_ops) WITH (gin_pending_list_limit = 128);
CREATE INDEX receipts_search_index ON receipts USING gin (number gin_trgm_ops) WITH (gin_pending_list_limit = 128);
CREATE INDEX work_orders_search_index ON work_orders USING gin (number gin_trgm_ops) WITH (gin_pending_list_limit = 128);

-- get_audit_search_text returns the names that an entry gave its record, so a search finds renamed and deleted records too.
CREATE FUNCTION get_audit_search_text(new_values jsonb) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT lower(coalesce(new_values ->> 'number', new_values ->> 'name', new_values ->> 'title', new_values ->> 'code', '')
        || coalesce(' ' || (new_values ->> 'sku'), ''))
$$;
-- A common or short text fills its page sooner from the newest names.
CREATE INDEX audit_entries_named_index ON audit_entries (company_id, at)
    WHERE row_id = record_id AND new_values ?| '{number, name, title, code, sku}';
CREATE INDEX audit_entries_search_index ON audit_entries USING gin (get_audit_search_text(new_values) gin_trgm_ops)
    WITH (gin_pending_list_limit = 128) WHERE row_id = record_id AND new_values ?| '{number, name, title, code, sku}';
