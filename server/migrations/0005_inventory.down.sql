DROP TABLE stock_holds, stock_reservations, stock_moves, stock_lots, stock_totals, locations;
