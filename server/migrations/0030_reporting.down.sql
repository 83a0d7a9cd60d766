DROP INDEX stock_moves_time_index, sales_order_lines_open_index;
DROP FUNCTION list_low_stock;
