CREATE TABLE quotes (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    number text NOT NULL,
    customer_id uuid NOT NULL,
    customer_reference text NOT NULL DEFAULT '',
    notes text NOT NULL DEFAULT '',
    -- expired is not stored: it derives from valid_until and the site's date.
    status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'sent', 'accepted', 'rejected')),
    valid_until date NOT NULL,
    -- The sum of the line nets, before tax.
    total numeric NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    search_text text NOT NULL GENERATED ALWAYS AS (lower(number || ' ' || customer_reference)) STORED,
    PRIMARY KEY (id, company_id),
    UNIQUE (company_id, number),
    FOREIGN KEY (site_id, company_id) REFERENCES sites,
    FOREIGN KEY (customer_id, company_id) REFERENCES partners
);
CREATE INDEX quotes_site_index ON quotes (site_id, status);
CREATE INDEX quotes_customer_index ON quotes (customer_id);
CALL enable_audit('quotes', 'quote');

-- A quote is valid through valid_until, and only a draft or sent one expires.
CREATE FUNCTION derive_quote_status(stored_status text, valid_until date, today date) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE WHEN stored_status IN ('draft', 'sent') AND valid_until < today THEN 'expired' ELSE stored_status END
$$;

CREATE TABLE quote_lines (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    quote_id uuid NOT NULL,
    position integer NOT NULL,
    item_id uuid NOT NULL,
    qty numeric NOT NULL CHECK (qty > 0),
    price numeric NOT NULL CHECK (price >= 0),
    discount_pct numeric NOT NULL DEFAULT 0 CHECK (discount_pct BETWEEN 0 AND 100),
    tax_rate_pct numeric NOT NULL CHECK (tax_rate_pct BETWEEN 0 AND 100),
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (quote_id, company_id) REFERENCES quotes ON DELETE CASCADE,
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE INDEX quote_lines_quote_index ON quote_lines (quote_id);
CREATE INDEX quote_lines_item_index ON quote_lines (item_id);
CALL enable_audit('quote_lines', 'quote', 'quote_id');

CREATE TABLE sales_orders (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    number text NOT NULL,
    customer_id uuid NOT NULL,
    customer_reference text NOT NULL DEFAULT '',
    notes text NOT NULL DEFAULT '',
    quote_id uuid UNIQUE,
    -- ready and in_production are not stored: they derive from reservations and work orders.
    status text NOT NULL DEFAULT 'draft' CHECK (
        status IN ('draft', 'confirmed', 'partially_shipped', 'shipped', 'invoiced', 'cancelled')),
    promised_date date NOT NULL,
    -- The sum of the line nets, before tax.
    total numeric NOT NULL,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    search_text text NOT NULL GENERATED ALWAYS AS (lower(number || ' ' || customer_reference)) STORED,
    PRIMARY KEY (id, company_id),
    UNIQUE (company_id, number),
    FOREIGN KEY (site_id, company_id) REFERENCES sites,
    FOREIGN KEY (customer_id, company_id) REFERENCES partners,
    FOREIGN KEY (quote_id, company_id) REFERENCES quotes
);
CREATE INDEX sales_orders_site_index ON sales_orders (site_id, status);
CREATE INDEX sales_orders_newest_index ON sales_orders (company_id, id);
CREATE INDEX sales_orders_open_index ON sales_orders (company_id, promised_date, id)
    WHERE status IN ('confirmed', 'partially_shipped');
CREATE INDEX sales_orders_customer_index ON sales_orders (customer_id);
CALL enable_audit('sales_orders', 'sales_order');

CREATE TABLE sales_order_lines (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    sales_order_id uuid NOT NULL,
    position integer NOT NULL,
    item_id uuid NOT NULL,
    qty numeric NOT NULL CHECK (qty > 0),
    price numeric NOT NULL CHECK (price >= 0),
    discount_pct numeric NOT NULL DEFAULT 0 CHECK (discount_pct BETWEEN 0 AND 100),
    tax_rate_pct numeric NOT NULL CHECK (tax_rate_pct BETWEEN 0 AND 100),
    promised_date date NOT NULL,
    -- The promised date at confirmation, which on-time delivery is measured against.
    first_promised_date date,
    qty_shipped numeric NOT NULL DEFAULT 0 CHECK (qty_shipped BETWEEN 0 AND qty),
    -- The part of qty_shipped that left by first_promised_date.
    qty_on_time numeric NOT NULL DEFAULT 0 CHECK (qty_on_time BETWEEN 0 AND qty_shipped),
    qty_invoiced numeric NOT NULL DEFAULT 0 CHECK (qty_invoiced BETWEEN 0 AND qty_shipped),
    -- Set by closing short or cancelling.
    closed boolean NOT NULL DEFAULT false,
    qty_open numeric NOT NULL GENERATED ALWAYS AS (CASE WHEN closed THEN 0 ELSE qty - qty_shipped END) STORED,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (sales_order_id, company_id) REFERENCES sales_orders ON DELETE CASCADE,
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE INDEX sales_order_lines_order_index ON sales_order_lines (sales_order_id);
CREATE INDEX sales_order_lines_item_index ON sales_order_lines (item_id);
CALL enable_audit('sales_order_lines', 'sales_order', 'sales_order_id');

ALTER TABLE stock_reservations ADD FOREIGN KEY (sales_order_line_id, company_id) REFERENCES sales_order_lines;

CREATE TABLE shipments (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    number text NOT NULL,
    sales_order_id uuid NOT NULL,
    carrier text NOT NULL DEFAULT '',
    tracking_reference text NOT NULL DEFAULT '',
    -- Where the goods went. A later change of the customer's address leaves it as it is.
    shipping_address text NOT NULL DEFAULT '',
    at timestamptz NOT NULL,
    -- The date of at in the site's timezone.
    site_date date NOT NULL,
    -- The value of the stock moves, which a reversal leaves as it is.
    dispatch_value numeric NOT NULL,
    invoice_id uuid,
    reversed_at timestamptz,
    reversal_reason text NOT NULL DEFAULT '',
    version integer NOT NULL DEFAULT 1,
    search_text text NOT NULL GENERATED ALWAYS AS (lower(number || ' ' || tracking_reference)) STORED,
    PRIMARY KEY (id, company_id),
    UNIQUE (company_id, number),
    FOREIGN KEY (sales_order_id, company_id) REFERENCES sales_orders
);
CREATE INDEX shipments_order_index ON shipments (sales_order_id);
CREATE INDEX shipments_newest_index ON shipments (company_id, id);
CALL enable_audit('shipments', 'shipment');

-- The lots and value of a line are in the stock moves whose ref_line_id is the line's id.
CREATE TABLE shipment_lines (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    shipment_id uuid NOT NULL,
    sales_order_line_id uuid NOT NULL,
    qty numeric NOT NULL CHECK (qty > 0),
    -- The part of qty that the order had reserved. A reversal reserves it again.
    qty_reserved numeric NOT NULL DEFAULT 0 CHECK (qty_reserved BETWEEN 0 AND qty),
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (shipment_id, company_id) REFERENCES shipments,
    FOREIGN KEY (sales_order_line_id, company_id) REFERENCES sales_order_lines
);
CREATE INDEX shipment_lines_shipment_index ON shipment_lines (shipment_id);
CREATE INDEX shipment_lines_order_line_index ON shipment_lines (sales_order_line_id);
CALL enable_audit('shipment_lines', 'shipment', 'shipment_id');

-- sum_open_order_value returns the net value of the unshipped quantities on confirmed orders,
-- rounded per line. The order list and the dashboard both call it, so they cannot disagree.
CREATE FUNCTION sum_open_order_value(order_company_id uuid, site_ids uuid[], currency_digits integer)
RETURNS numeric LANGUAGE sql STABLE AS $$
    SELECT coalesce(sum(round(lines.qty_open * lines.price * (100 - lines.discount_pct) * 0.01, currency_digits)), 0)
    FROM sales_orders AS orders
    JOIN sales_order_lines AS lines ON lines.sales_order_id = orders.id
    WHERE orders.company_id = order_company_id AND orders.site_id = ANY (site_ids)
      AND orders.status IN ('confirmed', 'partially_shipped') AND lines.company_id = order_company_id AND lines.qty_open > 0
$$;
