DROP TABLE
    stock_count_lines, stock_counts, stock_transfers, whole_lot_holds, stock_holds, stock_reservations, stock_moves,
    stock_lots, stock_totals, locations;
