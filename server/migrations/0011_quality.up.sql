CREATE TABLE inspection_templates (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    item_id uuid NOT NULL UNIQUE,
    -- An array of {name, kind, unit, min, max}, which each new inspection copies.
    checks jsonb NOT NULL,
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (item_id, company_id) REFERENCES items ON DELETE CASCADE
);
CALL enable_audit('inspection_templates', 'item', 'item_id');

-- The quarantined stock of an inspection or a non-conformance is in the stock_holds with its id as ref_id.
CREATE TABLE inspections (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    item_id uuid NOT NULL,
    lot text NOT NULL,
    qty numeric NOT NULL CHECK (qty > 0),
    -- What requested the inspection: item for one started by hand, non_conformance after rework.
    ref_type text NOT NULL CHECK (ref_type IN ('receipt', 'work_order', 'non_conformance', 'item')),
    ref_id uuid NOT NULL,
    -- The receipt line or operation log that brought the stock in. Rework keeps it.
    ref_line_id uuid,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'passed', 'failed', 'cancelled')),
    -- An array of {name, kind, unit, min, max, value, pass}.
    results jsonb NOT NULL,
    rejected_qty numeric NOT NULL DEFAULT 0 CHECK (rejected_qty BETWEEN 0 AND qty),
    notes text NOT NULL DEFAULT '',
    inspector_id uuid,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    completed_at timestamptz,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (site_id, company_id) REFERENCES sites,
    FOREIGN KEY (item_id, company_id) REFERENCES items,
    FOREIGN KEY (inspector_id, company_id) REFERENCES users
);
CREATE INDEX inspections_site_index ON inspections (site_id, status) INCLUDE (company_id);
CREATE INDEX inspections_company_index ON inspections (company_id, id);
CREATE INDEX inspections_item_index ON inspections (item_id);
CREATE INDEX inspections_ref_index ON inspections (ref_id);
CREATE INDEX inspections_ref_line_index ON inspections (ref_line_id) WHERE ref_line_id IS NOT NULL;
CALL enable_audit('inspections', 'inspection');

CREATE TABLE non_conformances (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    number text NOT NULL,
    inspection_id uuid,
    -- NULL for a finding that concerns no stock.
    item_id uuid,
    lot text NOT NULL DEFAULT '',
    qty numeric NOT NULL DEFAULT 0 CHECK (qty >= 0),
    description text NOT NULL,
    is_recall boolean NOT NULL DEFAULT false,
    disposition text NOT NULL DEFAULT 'open' CHECK (disposition IN ('open', 'rework', 'scrap', 'use_as_is', 'return')),
    disposition_note text NOT NULL DEFAULT '',
    created_by uuid,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    -- NULL while open or in rework.
    closed_at timestamptz,
    PRIMARY KEY (id, company_id),
    UNIQUE (company_id, number),
    FOREIGN KEY (site_id, company_id) REFERENCES sites,
    FOREIGN KEY (inspection_id, company_id) REFERENCES inspections,
    FOREIGN KEY (item_id, company_id) REFERENCES items,
    FOREIGN KEY (created_by, company_id) REFERENCES users
);
CREATE INDEX non_conformances_open_index ON non_conformances (site_id) WHERE closed_at IS NULL;
CREATE INDEX non_conformances_company_index ON non_conformances (company_id, id);
CREATE INDEX non_conformances_item_index ON non_conformances (item_id);
CREATE INDEX non_conformances_inspection_index ON non_conformances (inspection_id);
CALL enable_audit('non_conformances', 'non_conformance');

-- The recalled lot and every lot made from it. A work order that holds material of one is affected.
CREATE TABLE recalled_lots (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    non_conformance_id uuid NOT NULL,
    item_id uuid NOT NULL,
    lot text NOT NULL,
    PRIMARY KEY (id, company_id),
    UNIQUE (item_id, lot, non_conformance_id),
    FOREIGN KEY (non_conformance_id, company_id) REFERENCES non_conformances,
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE INDEX recalled_lots_non_conformance_index ON recalled_lots (non_conformance_id);
CALL enable_audit('recalled_lots', 'non_conformance', 'non_conformance_id');
