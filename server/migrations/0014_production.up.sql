CREATE TABLE work_orders (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    number text NOT NULL,
    item_id uuid NOT NULL,
    bom_id uuid NOT NULL,
    qty numeric NOT NULL CHECK (qty > 0),
    -- The last operation's good quantity, and the scrap of all operations.
    good_qty numeric NOT NULL DEFAULT 0 CHECK (good_qty >= 0),
    scrap_qty numeric NOT NULL DEFAULT 0 CHECK (scrap_qty >= 0),
    status text NOT NULL DEFAULT 'planned' CHECK (
        status IN ('planned', 'released', 'in_progress', 'paused', 'completed', 'closed', 'cancelled')),
    is_open boolean NOT NULL GENERATED ALWAYS AS (status IN ('planned', 'released', 'in_progress', 'paused')) STORED,
    start_date date NOT NULL,
    due_date date NOT NULL,
    so_id uuid,
    sales_order_line_id uuid,
    -- The value of issued material that output has not taken yet.
    wip_value numeric NOT NULL DEFAULT 0 CHECK (wip_value >= 0),
    -- The routing cost that output and scrap_cost have taken, on top of the material.
    routing_cost numeric NOT NULL DEFAULT 0,
    -- The value that was left with no good output to carry it. It is negative when a return
    -- took more value than output had left in wip_value.
    scrap_cost numeric NOT NULL DEFAULT 0,
    notes text NOT NULL DEFAULT '',
    released_at timestamptz,
    -- When the order was completed or cancelled.
    ended_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    PRIMARY KEY (id, company_id),
    UNIQUE (company_id, number),
    FOREIGN KEY (site_id, company_id) REFERENCES sites,
    FOREIGN KEY (item_id, company_id) REFERENCES items,
    FOREIGN KEY (bom_id, company_id) REFERENCES boms,
    FOREIGN KEY (so_id, company_id) REFERENCES sales_orders ON DELETE SET NULL (so_id),
    FOREIGN KEY (sales_order_line_id, company_id) REFERENCES sales_order_lines ON DELETE SET NULL (sales_order_line_id)
);
CREATE INDEX work_orders_open_index ON work_orders (site_id, due_date, id) WHERE is_open;
CREATE INDEX work_orders_due_index ON work_orders (company_id, due_date, id) WHERE is_open;
CREATE INDEX work_orders_status_index ON work_orders (site_id, status);
CREATE INDEX work_orders_company_index ON work_orders (company_id, id);
CREATE INDEX work_orders_item_index ON work_orders (item_id);
CREATE INDEX work_orders_bom_index ON work_orders (bom_id);
CREATE INDEX work_orders_sales_order_index ON work_orders (so_id) WHERE so_id IS NOT NULL;
CREATE INDEX work_orders_sales_line_index ON work_orders (sales_order_line_id) WHERE sales_order_line_id IS NOT NULL;
CALL enable_audit('work_orders', 'work_order');

-- One row per item: BOM lines of the same item are merged.
CREATE TABLE work_order_components (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    wo_id uuid NOT NULL,
    position integer NOT NULL,
    item_id uuid NOT NULL,
    qty_per numeric NOT NULL,
    scrap_pct numeric NOT NULL,
    required_qty numeric NOT NULL,
    planned_cost numeric NOT NULL DEFAULT 0,
    -- Net of returns.
    issued_qty numeric NOT NULL DEFAULT 0 CHECK (issued_qty >= 0),
    issued_value numeric NOT NULL DEFAULT 0 CHECK (issued_value >= 0),
    PRIMARY KEY (id, company_id),
    UNIQUE (wo_id, item_id),
    FOREIGN KEY (wo_id, company_id) REFERENCES work_orders ON DELETE CASCADE,
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE INDEX work_order_components_item_index ON work_order_components (item_id);
CALL enable_audit('work_order_components', 'work_order', 'wo_id');

CREATE TABLE work_order_operations (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    wo_id uuid NOT NULL,
    seq integer NOT NULL,
    name text NOT NULL DEFAULT '',
    work_centre_id uuid,
    minutes_per_unit numeric NOT NULL,
    hourly_rate numeric NOT NULL DEFAULT 0,
    -- The remaining columns are derived from the operation's logs.
    status text NOT NULL DEFAULT 'waiting' CHECK (status IN ('waiting', 'running', 'paused', 'done')),
    good_qty numeric NOT NULL DEFAULT 0 CHECK (good_qty >= 0),
    scrap_qty numeric NOT NULL DEFAULT 0 CHECK (scrap_qty >= 0),
    -- The length of the finished intervals, without the one since running_since.
    worked_seconds integer NOT NULL DEFAULT 0 CHECK (worked_seconds >= 0),
    running_since timestamptz,
    operator_id uuid,
    PRIMARY KEY (id, company_id),
    UNIQUE (wo_id, seq),
    FOREIGN KEY (wo_id, company_id) REFERENCES work_orders ON DELETE CASCADE,
    FOREIGN KEY (work_centre_id, company_id) REFERENCES work_centres
);
CREATE INDEX work_order_operations_queue_index ON work_order_operations (work_centre_id) WHERE status <> 'done';
CALL enable_audit('work_order_operations', 'work_order', 'wo_id');

CREATE TABLE operation_logs (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    wo_id uuid NOT NULL,
    seq integer NOT NULL,
    user_id uuid NOT NULL,
    event text NOT NULL CHECK (event IN ('start', 'pause', 'complete')),
    good_qty numeric NOT NULL DEFAULT 0 CHECK (good_qty >= 0),
    scrap_qty numeric NOT NULL DEFAULT 0 CHECK (scrap_qty >= 0),
    scrap_reason text NOT NULL DEFAULT '',
    -- True on the last operation, whose good quantity is the order's output.
    is_final boolean NOT NULL,
    work_centre_id uuid,
    -- The output's lot; empty without output.
    lot text NOT NULL DEFAULT '',
    -- What the booking took from the order, which a reversal gives back.
    material_value numeric NOT NULL DEFAULT 0,
    routing_cost numeric NOT NULL DEFAULT 0,
    -- The quantities that the booking had to issue, by item id.
    backflushed_qtys jsonb NOT NULL DEFAULT '{}',
    at timestamptz NOT NULL,
    -- The date of at in the site's timezone.
    site_date date NOT NULL,
    reversed_at timestamptz,
    reversal_reason text NOT NULL DEFAULT '',
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (wo_id, company_id) REFERENCES work_orders
);
CREATE INDEX operation_logs_order_index ON operation_logs (wo_id);
CREATE INDEX operation_logs_site_index ON operation_logs (site_id, at);
CALL enable_audit('operation_logs', 'work_order', 'wo_id');
