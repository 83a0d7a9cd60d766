DROP FUNCTION sum_open_order_value;
DROP TABLE shipment_lines, shipments, sales_order_lines, sales_orders, quote_lines, quotes CASCADE;
