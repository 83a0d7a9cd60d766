DROP INDEX
    items_search_index, stock_lots_search_index, quotes_search_index, sales_orders_search_index, shipments_search_index,
    invoices_search_index, inspections_search_index,
    purchase_orders_search_index, receipts_search_index, work_orders_search_index,
    audit_entries_named_index, audit_entries_search_index;
DROP FUNCTION get_audit_search_text, narrow_code_pattern;
