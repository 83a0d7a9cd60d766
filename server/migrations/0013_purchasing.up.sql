CREATE TABLE purchase_orders (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    number text NOT NULL,
    supplier_id uuid NOT NULL,
    status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent', 'partial', 'received', 'cancelled')),
    expected_date date NOT NULL,
    notes text NOT NULL DEFAULT '',
    total numeric NOT NULL,
    sent_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    PRIMARY KEY (id, company_id),
    UNIQUE (company_id, number),
    FOREIGN KEY (site_id, company_id) REFERENCES sites,
    FOREIGN KEY (supplier_id, company_id) REFERENCES partners
);
CREATE INDEX purchase_orders_site_index ON purchase_orders (site_id, status);
CREATE INDEX purchase_orders_newest_index ON purchase_orders (company_id, id);
CREATE INDEX purchase_orders_supplier_index ON purchase_orders (supplier_id);
CALL enable_audit('purchase_orders', 'purchase_order');

CREATE TABLE purchase_order_lines (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    purchase_order_id uuid NOT NULL,
    position integer NOT NULL,
    item_id uuid NOT NULL,
    qty numeric NOT NULL CHECK (qty > 0),
    price numeric NOT NULL CHECK (price >= 0),
    expected_date date NOT NULL,
    -- The expected date when the order was sent, which supplier on-time is measured against.
    first_expected_date date,
    qty_received numeric NOT NULL DEFAULT 0 CHECK (qty_received >= 0),
    -- The part of qty_received that arrived by first_expected_date.
    qty_on_time numeric NOT NULL DEFAULT 0 CHECK (qty_on_time BETWEEN 0 AND qty_received),
    -- Set by closing short or cancelling.
    closed boolean NOT NULL DEFAULT false,
    qty_open numeric NOT NULL GENERATED ALWAYS AS (
        CASE WHEN closed THEN 0 ELSE greatest(qty - qty_received, 0) END) STORED,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (purchase_order_id, company_id) REFERENCES purchase_orders ON DELETE CASCADE,
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE INDEX purchase_order_lines_order_index ON purchase_order_lines (purchase_order_id);
CREATE INDEX purchase_order_lines_item_index ON purchase_order_lines (item_id, purchase_order_id);
CALL enable_audit('purchase_order_lines', 'purchase_order', 'purchase_order_id');

CREATE TABLE receipts (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    number text NOT NULL,
    purchase_order_id uuid NOT NULL,
    at timestamptz NOT NULL,
    -- The date of at in the site's timezone.
    site_date date NOT NULL,
    user_id uuid,
    reversed_at timestamptz,
    reversal_reason text NOT NULL DEFAULT '',
    PRIMARY KEY (id, company_id),
    UNIQUE (company_id, number),
    FOREIGN KEY (purchase_order_id, company_id) REFERENCES purchase_orders
);
CREATE INDEX receipts_newest_index ON receipts (company_id, id);
CREATE INDEX receipts_order_index ON receipts (purchase_order_id);
CALL enable_audit('receipts', 'receipt');

CREATE TABLE receipt_lines (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    receipt_id uuid NOT NULL,
    purchase_order_line_id uuid NOT NULL,
    qty numeric NOT NULL CHECK (qty > 0),
    qty_returned numeric NOT NULL DEFAULT 0 CHECK (qty_returned BETWEEN 0 AND qty),
    -- Empty for a service item.
    lot text NOT NULL,
    location_id uuid NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (receipt_id, company_id) REFERENCES receipts,
    FOREIGN KEY (purchase_order_line_id, company_id) REFERENCES purchase_order_lines,
    FOREIGN KEY (location_id, company_id) REFERENCES locations
);
CREATE INDEX receipt_lines_receipt_index ON receipt_lines (receipt_id);
CREATE INDEX receipt_lines_location_index ON receipt_lines (location_id);
CREATE INDEX receipt_lines_order_line_index ON receipt_lines (purchase_order_line_id);
CALL enable_audit('receipt_lines', 'receipt', 'receipt_id');

-- ordered_prices lists the prices that were sent to suppliers. The newest order has a supplier's last price.
CREATE VIEW ordered_prices AS
SELECT orders.company_id, orders.site_id, orders.supplier_id, lines.item_id, lines.purchase_order_id, lines.position, lines.price
FROM purchase_order_lines AS lines
JOIN purchase_orders AS orders ON orders.id = lines.purchase_order_id
WHERE orders.status <> 'draft' AND (orders.status <> 'cancelled' OR lines.qty_received > 0);
