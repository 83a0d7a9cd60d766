-- An invoice copies what it prints, so later edits of the order, customer or company do not change it.
CREATE TABLE invoices (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    number text NOT NULL,
    so_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    issue_date date NOT NULL,
    due_date date NOT NULL,
    seller_name text NOT NULL,
    seller_address text NOT NULL,
    seller_tax_id text NOT NULL,
    customer_name text NOT NULL,
    customer_tax_id text NOT NULL,
    customer_reference text NOT NULL,
    billing_address text NOT NULL,
    shipping_address text NOT NULL,
    net_amount numeric NOT NULL CHECK (net_amount >= 0),
    -- An array of {rate_pct, net, tax}, in ascending order of rate.
    taxes jsonb NOT NULL DEFAULT '[]',
    tax_amount numeric NOT NULL CHECK (tax_amount >= 0),
    amount numeric NOT NULL CHECK (amount = net_amount + tax_amount),
    paid_amount numeric NOT NULL DEFAULT 0 CHECK (paid_amount >= 0),
    credited_amount numeric NOT NULL DEFAULT 0 CHECK (credited_amount >= 0),
    open_amount numeric NOT NULL GENERATED ALWAYS AS (amount - paid_amount - credited_amount) STORED CHECK (open_amount >= 0),
    status text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN paid_amount + credited_amount = amount THEN 'paid' WHEN paid_amount > 0 THEN 'partial' ELSE 'open' END) STORED,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    search_text text NOT NULL GENERATED ALWAYS AS (lower(number || ' ' || customer_name || ' ' || customer_reference)) STORED,
    PRIMARY KEY (id, company_id),
    UNIQUE (company_id, number),
    FOREIGN KEY (site_id, company_id) REFERENCES sites,
    FOREIGN KEY (so_id, company_id) REFERENCES sales_orders,
    FOREIGN KEY (customer_id, company_id) REFERENCES partners
);
CREATE INDEX invoices_company_index ON invoices (company_id, id);
CREATE INDEX invoices_issue_date_index ON invoices (site_id, issue_date);
CREATE INDEX invoices_unpaid_index ON invoices (site_id, due_date) WHERE open_amount > 0;
CREATE INDEX invoices_order_index ON invoices (so_id);
CREATE INDEX invoices_customer_index ON invoices (customer_id);
CALL enable_audit('invoices', 'invoice');

CREATE TABLE invoice_lines (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    position integer NOT NULL,
    sales_order_line_id uuid NOT NULL,
    item_id uuid NOT NULL,
    sku text NOT NULL,
    item_name text NOT NULL,
    unit text NOT NULL,
    qty numeric NOT NULL CHECK (qty > 0),
    price numeric NOT NULL,
    discount_pct numeric NOT NULL,
    tax_rate_pct numeric NOT NULL,
    net_amount numeric NOT NULL,
    qty_credited numeric NOT NULL DEFAULT 0 CHECK (qty_credited BETWEEN 0 AND qty),
    credited_net_amount numeric NOT NULL DEFAULT 0 CHECK (credited_net_amount BETWEEN 0 AND net_amount),
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (invoice_id, company_id) REFERENCES invoices,
    FOREIGN KEY (sales_order_line_id, company_id) REFERENCES sales_order_lines,
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE INDEX invoice_lines_invoice_index ON invoice_lines (invoice_id);
CREATE INDEX invoice_lines_order_line_index ON invoice_lines (sales_order_line_id);
CREATE INDEX invoice_lines_item_index ON invoice_lines (item_id);
CALL enable_audit('invoice_lines', 'invoice', 'invoice_id');

-- The amounts of a credit note are positive.
CREATE TABLE credit_notes (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    number text NOT NULL,
    invoice_id uuid NOT NULL,
    issue_date date NOT NULL,
    reason text NOT NULL,
    -- Whether the credited quantities count as uninvoiced on the sales order again.
    reopens_order boolean NOT NULL,
    net_amount numeric NOT NULL CHECK (net_amount >= 0),
    -- An array of {rate_pct, net, tax}, in ascending order of rate.
    taxes jsonb NOT NULL DEFAULT '[]',
    tax_amount numeric NOT NULL CHECK (tax_amount >= 0),
    amount numeric NOT NULL CHECK (amount = net_amount + tax_amount),
    PRIMARY KEY (id, company_id),
    UNIQUE (company_id, number),
    FOREIGN KEY (invoice_id, company_id) REFERENCES invoices
);
CREATE INDEX credit_notes_invoice_index ON credit_notes (invoice_id);
CREATE INDEX credit_notes_issue_date_index ON credit_notes (site_id, issue_date);
CALL enable_audit('credit_notes', 'credit_note');

CREATE TABLE credit_note_lines (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    credit_note_id uuid NOT NULL,
    invoice_line_id uuid NOT NULL,
    -- 0 for a price reduction.
    qty numeric NOT NULL CHECK (qty >= 0),
    net_amount numeric NOT NULL CHECK (net_amount >= 0),
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (credit_note_id, company_id) REFERENCES credit_notes,
    FOREIGN KEY (invoice_line_id, company_id) REFERENCES invoice_lines
);
CREATE INDEX credit_note_lines_credit_note_index ON credit_note_lines (credit_note_id);
CREATE INDEX credit_note_lines_invoice_line_index ON credit_note_lines (invoice_line_id);
CALL enable_audit('credit_note_lines', 'credit_note', 'credit_note_id');

CREATE TABLE payments (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    received_date date NOT NULL,
    reference text NOT NULL DEFAULT '',
    amount numeric NOT NULL CHECK (amount > 0),
    allocated_amount numeric NOT NULL DEFAULT 0 CHECK (allocated_amount >= 0),
    refunded_amount numeric NOT NULL DEFAULT 0 CHECK (refunded_amount >= 0),
    reversed_at timestamptz,
    reversal_reason text NOT NULL DEFAULT '',
    -- The customer credit that this payment holds.
    unallocated_amount numeric NOT NULL GENERATED ALWAYS AS (
        CASE WHEN reversed_at IS NULL THEN amount - allocated_amount - refunded_amount ELSE 0 END) STORED CHECK (unallocated_amount >= 0),
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    search_text text NOT NULL GENERATED ALWAYS AS (lower(reference)) STORED,
    PRIMARY KEY (id, company_id),
    CHECK (reversed_at IS NULL OR refunded_amount = 0),
    FOREIGN KEY (site_id, company_id) REFERENCES sites,
    FOREIGN KEY (customer_id, company_id) REFERENCES partners
);
CREATE INDEX payments_company_index ON payments (company_id, id);
CREATE INDEX payments_customer_index ON payments (customer_id);
CREATE INDEX payments_unallocated_index ON payments (site_id, customer_id) WHERE unallocated_amount > 0;
CALL enable_audit('payments', 'payment');

-- A reversed payment keeps its allocations as history; they no longer count towards paid_amount.
CREATE TABLE payment_allocations (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    payment_id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    -- A credit note on a paid invoice reduces it, which returns the difference to customer credit.
    amount numeric NOT NULL CHECK (amount >= 0),
    PRIMARY KEY (id, company_id),
    UNIQUE (payment_id, invoice_id),
    FOREIGN KEY (payment_id, company_id) REFERENCES payments,
    FOREIGN KEY (invoice_id, company_id) REFERENCES invoices
);
CREATE INDEX payment_allocations_invoice_index ON payment_allocations (invoice_id);
CALL enable_audit('payment_allocations', 'payment', 'payment_id');

-- A refund pays back customer credit of one payment. A reversed refund no longer counts towards refunded_amount.
CREATE TABLE refunds (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    payment_id uuid NOT NULL,
    paid_date date NOT NULL,
    reference text NOT NULL DEFAULT '',
    amount numeric NOT NULL CHECK (amount > 0),
    reversed_at timestamptz,
    reversal_reason text NOT NULL DEFAULT '',
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (payment_id, company_id) REFERENCES payments
);
CREATE INDEX refunds_payment_index ON refunds (payment_id);
CALL enable_audit('refunds', 'payment', 'payment_id');

