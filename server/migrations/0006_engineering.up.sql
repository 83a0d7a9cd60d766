CREATE TABLE work_centres (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    name text NOT NULL,
    capacity_min_per_day integer NOT NULL CHECK (capacity_min_per_day >= 0),
    hourly_rate numeric NOT NULL DEFAULT 0 CHECK (hourly_rate >= 0),
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (site_id, company_id) REFERENCES sites
);
CREATE UNIQUE INDEX work_centres_name_key ON work_centres (site_id, lower(name));
CALL enable_audit('work_centres', 'work_centre');

CREATE TABLE boms (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    item_id uuid NOT NULL,
    revision integer NOT NULL,
    status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'released', 'obsolete')),
    released_at timestamptz,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    PRIMARY KEY (id, company_id),
    UNIQUE (item_id, revision),
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE UNIQUE INDEX boms_released_key ON boms (item_id) WHERE status = 'released';
CREATE INDEX boms_company_index ON boms (company_id, status);
CALL enable_audit('boms', 'bom');

CREATE TABLE bom_lines (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    bom_id uuid NOT NULL,
    position integer NOT NULL,
    item_id uuid NOT NULL,
    qty_per numeric NOT NULL CHECK (qty_per > 0),
    scrap_pct numeric NOT NULL DEFAULT 0 CHECK (scrap_pct BETWEEN 0 AND 100),
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (bom_id, company_id) REFERENCES boms ON DELETE CASCADE,
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE INDEX bom_lines_bom_index ON bom_lines (bom_id);
CREATE INDEX bom_lines_item_index ON bom_lines (item_id);
CALL enable_audit('bom_lines', 'bom', 'bom_id');

CREATE TABLE bom_operations (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    bom_id uuid NOT NULL,
    seq integer NOT NULL,
    name text NOT NULL DEFAULT '',
    work_centre_id uuid NOT NULL,
    minutes_per_unit numeric NOT NULL CHECK (minutes_per_unit >= 0),
    PRIMARY KEY (id, company_id),
    UNIQUE (bom_id, seq),
    FOREIGN KEY (bom_id, company_id) REFERENCES boms ON DELETE CASCADE,
    FOREIGN KEY (work_centre_id, company_id) REFERENCES work_centres
);
CREATE INDEX bom_operations_work_centre_index ON bom_operations (work_centre_id);
CALL enable_audit('bom_operations', 'bom', 'bom_id');
