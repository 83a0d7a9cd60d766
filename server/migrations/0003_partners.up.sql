CREATE TABLE partners (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL REFERENCES companies,
    kind text NOT NULL CHECK (kind IN ('customer', 'supplier', 'both')),
    name text NOT NULL,
    terms_days integer NOT NULL DEFAULT 30 CHECK (terms_days >= 0),
    contacts jsonb NOT NULL DEFAULT '[]',
    billing_address text NOT NULL DEFAULT '',
    shipping_address text NOT NULL DEFAULT '',
    tax_id text NOT NULL DEFAULT '',
    -- NULL applies the company's rate.
    tax_rate_pct numeric CHECK (tax_rate_pct BETWEEN 0 AND 100),
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id)
);
CREATE UNIQUE INDEX partners_name_key ON partners (company_id, lower(name));
CALL enable_audit('partners', 'partner');
