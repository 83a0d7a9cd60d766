CREATE TABLE locations (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    code text NOT NULL,
    barcode text,
    is_default boolean NOT NULL DEFAULT false,
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (site_id, company_id) REFERENCES sites
);
CREATE UNIQUE INDEX locations_code_key ON locations (site_id, lower(code));
CREATE UNIQUE INDEX locations_is_default_key ON locations (site_id) WHERE is_default;
CREATE UNIQUE INDEX locations_barcode_key ON locations (site_id, lower(barcode)) WHERE barcode IS NOT NULL;
CALL enable_audit('locations', 'location');

-- One row per item and site. Every posting locks it first, so it serializes the item's lots,
-- holds, reservations and moving average.
CREATE TABLE stock_totals (
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    item_id uuid NOT NULL,
    qty numeric NOT NULL DEFAULT 0 CHECK (qty >= 0),
    quarantine_qty numeric NOT NULL DEFAULT 0 CHECK (quarantine_qty >= 0),
    reserved_qty numeric NOT NULL DEFAULT 0 CHECK (reserved_qty >= 0),
    value numeric NOT NULL DEFAULT 0 CHECK (value >= 0),
    -- The time of the latest count of any lot. A posting after it cannot be late.
    last_counted_at timestamptz,
    PRIMARY KEY (item_id, site_id),
    CHECK (quarantine_qty + reserved_qty <= qty),
    CHECK (qty > 0 OR value = 0),
    FOREIGN KEY (site_id, company_id) REFERENCES sites,
    FOREIGN KEY (item_id, company_id) REFERENCES items ON DELETE CASCADE
) WITH (fillfactor = 80);
CREATE INDEX stock_totals_site_index ON stock_totals (site_id);
COMMENT ON TABLE stock_totals IS 'unaudited: derived from stock_moves, stock_holds and stock_reservations';

CREATE TABLE stock_lots (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    item_id uuid NOT NULL,
    location_id uuid NOT NULL,
    lot text NOT NULL,
    qty numeric NOT NULL CHECK (qty >= 0),
    quarantine_qty numeric NOT NULL DEFAULT 0 CHECK (quarantine_qty BETWEEN 0 AND qty),
    -- When the lot first entered stock; the oldest lot is proposed first.
    received_at timestamptz NOT NULL,
    -- Indexed instead of qty, so that most quantity updates change no index.
    is_stocked boolean NOT NULL GENERATED ALWAYS AS (qty > 0) STORED,
    search_text text NOT NULL GENERATED ALWAYS AS (lower(lot)) STORED,
    PRIMARY KEY (id, company_id),
    UNIQUE (item_id, lot, location_id),
    FOREIGN KEY (item_id, company_id) REFERENCES items,
    FOREIGN KEY (location_id, company_id) REFERENCES locations
) WITH (fillfactor = 80);
CREATE INDEX stock_lots_stocked_index ON stock_lots (item_id, lot) WHERE is_stocked;
CREATE INDEX stock_lots_location_index ON stock_lots (location_id, is_stocked, item_id);
COMMENT ON TABLE stock_lots IS 'unaudited: derived from stock_moves and stock_holds';

-- The append-only ledger. qty and value enter to_location and leave from_location.
-- A transfer within one site has value 0.
CREATE TABLE stock_moves (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    item_id uuid NOT NULL,
    lot text NOT NULL,
    from_site_id uuid,
    from_location uuid,
    to_site_id uuid,
    to_location uuid,
    qty numeric NOT NULL CHECK (qty > 0),
    value numeric NOT NULL CHECK (value >= 0),
    valuation_variance numeric NOT NULL DEFAULT 0,
    reason text NOT NULL CHECK (
        reason IN ('receipt', 'issue', 'output', 'dispatch', 'transfer', 'count', 'scrap', 'return')),
    -- The posting's record, such as a receipt, shipment or work order, and its line.
    ref_type text NOT NULL,
    ref_id uuid NOT NULL,
    ref_line_id uuid,
    ref_label text NOT NULL DEFAULT '',
    -- A reversal keeps the reason and reference of the move that it reverses.
    reversed_move_id uuid,
    at timestamptz NOT NULL,
    -- For a move that takes back a posting, the time of that posting. Counts treat the move as made then.
    corrected_at timestamptz,
    recorded_at timestamptz NOT NULL DEFAULT transaction_time(),
    user_id uuid,
    PRIMARY KEY (id, company_id),
    CHECK (from_location IS NOT NULL OR to_location IS NOT NULL),
    FOREIGN KEY (item_id, company_id) REFERENCES items,
    FOREIGN KEY (from_location, company_id) REFERENCES locations,
    FOREIGN KEY (to_location, company_id) REFERENCES locations
);
CREATE INDEX stock_moves_item_index ON stock_moves (item_id, lot, at);
CREATE INDEX stock_moves_ref_index ON stock_moves (ref_id);
CREATE INDEX stock_moves_from_index ON stock_moves (from_location) WHERE from_location IS NOT NULL;
CREATE INDEX stock_moves_to_index ON stock_moves (to_location) WHERE to_location IS NOT NULL;
-- These three serve the history of a small site or a rare reason.
CREATE INDEX stock_moves_from_site_index ON stock_moves (from_site_id) WHERE from_site_id IS NOT NULL;
CREATE INDEX stock_moves_to_site_index ON stock_moves (to_site_id) WHERE to_site_id IS NOT NULL;
CREATE INDEX stock_moves_reason_index ON stock_moves (reason);
CREATE UNIQUE INDEX stock_moves_reversed_move_id_key ON stock_moves (reversed_move_id) WHERE reversed_move_id IS NOT NULL;
CALL enable_audit('stock_moves', 'stock_move');

-- A reservation claims a quantity of an item at a site, not particular lots.
CREATE TABLE stock_reservations (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    item_id uuid NOT NULL,
    sales_order_id uuid NOT NULL,
    sales_order_line_id uuid NOT NULL UNIQUE,
    qty numeric NOT NULL CHECK (qty > 0),
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE INDEX stock_reservations_item_index ON stock_reservations (item_id, site_id);
CREATE INDEX stock_reservations_order_index ON stock_reservations (sales_order_id);
CALL enable_audit('stock_reservations', 'sales_order', 'sales_order_id');

-- A hold quarantines a quantity of a lot at one location for an inspection or a non-conformance.
-- Holds may overlap, so a lot's quarantine_qty is between its largest hold and the sum of its holds.
CREATE TABLE stock_holds (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    item_id uuid NOT NULL,
    lot text NOT NULL,
    location_id uuid NOT NULL,
    qty numeric NOT NULL CHECK (qty >= 0),
    -- missing_qty is held stock that counts did not find. It is held again if it is found.
    missing_qty numeric NOT NULL DEFAULT 0 CHECK (missing_qty >= 0),
    -- suspect_qty is a count gain that may be held stock of another location. It is quarantined in addition to qty.
    suspect_qty numeric NOT NULL DEFAULT 0 CHECK (suspect_qty >= 0),
    ref_type text NOT NULL CHECK (ref_type IN ('inspection', 'non_conformance')),
    ref_id uuid NOT NULL,
    CHECK (qty + missing_qty + suspect_qty > 0),
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE INDEX stock_holds_item_index ON stock_holds (item_id, lot);
CREATE UNIQUE INDEX stock_holds_ref_key ON stock_holds (ref_id, item_id, lot, location_id);
CALL enable_audit('stock_holds', 'item', 'item_id');

-- A whole-lot hold keeps its reference's stock_holds equal to the lot's quantity at every location.
CREATE TABLE whole_lot_holds (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    item_id uuid NOT NULL,
    lot text NOT NULL,
    ref_type text NOT NULL CHECK (ref_type IN ('inspection', 'non_conformance')),
    ref_id uuid NOT NULL,
    PRIMARY KEY (id, company_id),
    UNIQUE (ref_id, item_id, lot),
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE INDEX whole_lot_holds_item_index ON whole_lot_holds (item_id);
CALL enable_audit('whole_lot_holds', 'item', 'item_id');

-- The lots and value of a transfer are in the stock moves whose ref_id is its id.
CREATE TABLE stock_transfers (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    to_site_id uuid NOT NULL,
    item_id uuid NOT NULL,
    from_location_id uuid NOT NULL,
    to_location_id uuid NOT NULL,
    qty numeric NOT NULL CHECK (qty > 0),
    at timestamptz NOT NULL,
    user_id uuid,
    reversed_at timestamptz,
    reversal_reason text NOT NULL DEFAULT '',
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (item_id, company_id) REFERENCES items,
    FOREIGN KEY (from_location_id, company_id) REFERENCES locations,
    FOREIGN KEY (to_location_id, company_id) REFERENCES locations
);
CREATE INDEX stock_transfers_item_index ON stock_transfers (item_id);
CALL enable_audit('stock_transfers', 'stock_transfer');

CREATE TABLE stock_counts (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    location_id uuid NOT NULL,
    line_count integer NOT NULL,
    variance_line_count integer NOT NULL,
    at timestamptz NOT NULL,
    user_id uuid,
    reversed_at timestamptz,
    reversal_reason text NOT NULL DEFAULT '',
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (location_id, company_id) REFERENCES locations
);
CREATE INDEX stock_counts_location_index ON stock_counts (location_id, at);
CALL enable_audit('stock_counts', 'stock_count');

CREATE TABLE stock_count_lines (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    stock_count_id uuid NOT NULL,
    item_id uuid NOT NULL,
    lot text NOT NULL,
    book_qty numeric NOT NULL,
    counted_qty numeric NOT NULL CHECK (counted_qty >= 0),
    -- The count's time, repeated so that one index finds an item's later counts.
    at timestamptz NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (stock_count_id, company_id) REFERENCES stock_counts,
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE INDEX stock_count_lines_count_index ON stock_count_lines (stock_count_id);
CREATE INDEX stock_count_lines_item_index ON stock_count_lines (item_id, at);
CALL enable_audit('stock_count_lines', 'stock_count', 'stock_count_id');
