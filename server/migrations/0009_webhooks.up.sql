CREATE TABLE webhooks (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL REFERENCES companies,
    url text NOT NULL,
    events text[] NOT NULL,
    active boolean NOT NULL,
    -- Stored in clear, because each delivery is signed with it.
    secret text NOT NULL,
    -- 0 if the latest finished delivery had no response.
    last_status integer,
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id)
);
CREATE INDEX webhooks_company_index ON webhooks (company_id);
CALL enable_audit('webhooks', 'webhook');

CREATE TABLE webhook_deliveries (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    webhook_id uuid NOT NULL,
    event text NOT NULL,
    record_id uuid NOT NULL,
    site_id uuid,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'delivered', 'failed')),
    attempt_count integer NOT NULL DEFAULT 0,
    response_status integer,
    failure text,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (webhook_id, company_id) REFERENCES webhooks ON DELETE CASCADE
);
CREATE INDEX webhook_deliveries_webhook_index ON webhook_deliveries (webhook_id, id);
COMMENT ON TABLE webhook_deliveries IS 'unaudited: a log of its own';
