CREATE TABLE items (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL REFERENCES companies,
    sku text NOT NULL,
    name text NOT NULL,
    type text NOT NULL CHECK (type IN ('raw', 'part', 'finished', 'service')),
    unit text NOT NULL,
    has_integer_qty boolean NOT NULL,
    reorder_point numeric NOT NULL DEFAULT 0 CHECK (reorder_point >= 0),
    safety_stock numeric NOT NULL DEFAULT 0 CHECK (safety_stock >= 0),
    lead_time_days integer NOT NULL DEFAULT 0 CHECK (lead_time_days >= 0),
    barcode text,
    cost numeric NOT NULL DEFAULT 0 CHECK (cost >= 0),
    price numeric NOT NULL DEFAULT 0 CHECK (price >= 0),
    supplier_id uuid,
    -- 0 means no minimum and no multiple.
    min_order_qty numeric NOT NULL DEFAULT 0 CHECK (min_order_qty >= 0),
    order_multiple numeric NOT NULL DEFAULT 0 CHECK (order_multiple >= 0),
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    search_text text NOT NULL GENERATED ALWAYS AS (lower(sku || ' ' || name || ' ' || coalesce(barcode, ''))) STORED,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (supplier_id, company_id) REFERENCES partners
);
CREATE UNIQUE INDEX items_sku_key ON items (company_id, lower(sku));
CREATE INDEX items_name_index ON items (company_id, lower(name), id);
CREATE INDEX items_archived_index ON items (company_id, lower(name), id) WHERE archived;
CREATE INDEX items_barcode_index ON items (company_id, lower(barcode)) WHERE barcode IS NOT NULL;
CALL enable_audit('items', 'item');
