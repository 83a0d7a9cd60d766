DROP VIEW scan_codes;
DROP INDEX stock_lots_code_index;
