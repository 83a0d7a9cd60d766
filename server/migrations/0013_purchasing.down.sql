DROP VIEW ordered_prices;
DROP TABLE receipt_lines, receipts, purchase_order_lines, purchase_orders;
