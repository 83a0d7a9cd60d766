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

CREATE TABLE partner_notes (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    partner_id uuid NOT NULL,
    user_id uuid NOT NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (partner_id, company_id) REFERENCES partners ON DELETE CASCADE,
    FOREIGN KEY (user_id, company_id) REFERENCES users
);
CREATE INDEX partner_notes_partner_index ON partner_notes (partner_id, id);
CALL enable_audit('partner_notes', 'partner', 'partner_id');
