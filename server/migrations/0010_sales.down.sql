DROP FUNCTION sum_open_order_value, derive_quote_status;
DROP TABLE shipment_lines, shipments, sales_order_lines, sales_orders, quote_lines, quotes CASCADE;
