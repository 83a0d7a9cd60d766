DROP INDEX items_service_index;
DROP VIEW customer_details, sales_order_statuses, sales_order_line_progress;
