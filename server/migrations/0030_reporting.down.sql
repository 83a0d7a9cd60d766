DROP INDEX stock_moves_time_index;
DROP FUNCTION list_low_stock;
