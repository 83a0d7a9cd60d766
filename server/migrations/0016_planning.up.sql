CREATE TABLE mrp_runs (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    horizon_days integer NOT NULL,
    run_date date NOT NULL,
    beyond_horizon_line_count integer NOT NULL,
    -- Items that are bought only because their BOM is still a draft.
    draft_bom_item_ids uuid[] NOT NULL,
    -- The open suggestions of any other run of the site are superseded.
    is_current boolean NOT NULL DEFAULT true,
    -- Incremented by each acceptance and carried over to the next run, which detects a stale snapshot by it.
    version integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (site_id, company_id) REFERENCES sites
);
CREATE UNIQUE INDEX mrp_runs_current_key ON mrp_runs (site_id) WHERE is_current;
CREATE INDEX mrp_runs_site_index ON mrp_runs (site_id, id);
CALL enable_audit('mrp_runs', 'mrp_run');

-- A run's results are a snapshot, written with COPY. They have no foreign keys, so that they neither slow
-- the run down nor keep an item or an order from being deleted.
CREATE TABLE mrp_suggestions (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    run_id uuid NOT NULL,
    item_id uuid NOT NULL,
    action text NOT NULL CHECK (action IN ('buy', 'make')),
    state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'accepted', 'dismissed')),
    qty numeric NOT NULL CHECK (qty > 0),
    suggested_qty numeric NOT NULL,
    gross_qty numeric NOT NULL,
    stock_qty numeric NOT NULL,
    supply_qty numeric NOT NULL,
    safety_stock numeric NOT NULL,
    demand_date date NOT NULL,
    need_by date NOT NULL,
    supplier_id uuid,
    unit_cost numeric NOT NULL,
    -- The list's order: the action and the supplier's name, then the rank by need_by within the run.
    group_key text COLLATE "C" NOT NULL,
    position integer NOT NULL,
    -- The purchase order or work order that acceptance created.
    order_id uuid,
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id)
);
CREATE INDEX mrp_suggestions_run_index ON mrp_suggestions (run_id, group_key, position);
CREATE INDEX mrp_suggestions_item_index ON mrp_suggestions (item_id, run_id);
-- The run's own entry stands for the creation of its suggestions.
CREATE TRIGGER audit AFTER UPDATE ON mrp_suggestions FOR EACH ROW EXECUTE FUNCTION write_audit_entry('mrp_run', 'run_id');

CREATE TABLE mrp_run_totals (
    run_id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    suggestion_count integer NOT NULL,
    open_buy_count integer NOT NULL,
    open_make_count integer NOT NULL,
    open_overdue_count integer NOT NULL,
    missing_supplier_count integer NOT NULL,
    open_buy_cost numeric NOT NULL,
    FOREIGN KEY (run_id, company_id) REFERENCES mrp_runs ON DELETE CASCADE
);
COMMENT ON TABLE mrp_run_totals IS 'unaudited: derived from mrp_suggestions';

-- The dated demand and supply of each item that has demand or a suggestion.
CREATE TABLE mrp_requirements (
    company_id uuid NOT NULL,
    run_id uuid NOT NULL,
    item_id uuid NOT NULL,
    -- True if an open order arrives after the demand that it covers.
    has_late_supply boolean NOT NULL,
    requirement json NOT NULL,
    PRIMARY KEY (run_id, item_id)
);
CREATE INDEX mrp_requirements_late_index ON mrp_requirements (run_id, item_id) WHERE has_late_supply;
COMMENT ON TABLE mrp_requirements IS 'unaudited: an immutable part of its run';

-- A site without a row works Monday to Friday.
CREATE TABLE site_calendars (
    site_id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    -- 0 is Sunday.
    working_weekdays integer[] NOT NULL,
    holidays jsonb NOT NULL,
    version integer NOT NULL,
    FOREIGN KEY (site_id, company_id) REFERENCES sites
);
CALL enable_audit('site_calendars', 'site', 'site_id');

-- An operation without rows has all of its minutes on its order's start date.
CREATE TABLE schedule_allocations (
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    operation_id uuid NOT NULL,
    date date NOT NULL,
    minutes numeric NOT NULL CHECK (minutes > 0),
    position integer NOT NULL,
    -- The rows lapse when the order's start date or the operation's work centre no longer equals these.
    order_start_date date NOT NULL,
    work_centre_id uuid NOT NULL,
    PRIMARY KEY (operation_id, date),
    FOREIGN KEY (operation_id, company_id) REFERENCES work_order_operations ON DELETE CASCADE
);
CREATE INDEX schedule_allocations_site_index ON schedule_allocations (site_id);
COMMENT ON TABLE schedule_allocations IS 'unaudited: a derived plan; the work orders record their start dates';
