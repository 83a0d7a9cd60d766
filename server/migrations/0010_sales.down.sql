DROP TABLE shipment_lines, shipments, sales_order_lines, sales_orders CASCADE;
