-- Primary keys are (id, company_id): one index serves lookups by id and the foreign keys,
-- which include company_id so that no row can reference another company's row.

-- new_id returns a version 7 UUID, so ordering by id is ordering by creation.
CREATE FUNCTION new_id() RETURNS uuid LANGUAGE plpgsql VOLATILE AS $$
DECLARE
    microseconds bigint := (extract(epoch FROM clock_timestamp()) * 1000000)::bigint;
BEGIN
    RETURN encode(
        int8send(((microseconds / 1000) << 16) | x'7000'::bigint | (microseconds % 1000))
            || substring(uuid_send(gen_random_uuid()) FROM 9),
        'hex')::uuid;
END $$;

-- transaction_time returns the application clock's time at the start of the transaction.
CREATE FUNCTION transaction_time() RETURNS timestamptz LANGUAGE sql STABLE AS $$
    SELECT coalesce(nullif(current_setting('taktline.now', true), '')::timestamptz, now())
$$;

CREATE TABLE audit_entries (
    id bigint GENERATED ALWAYS AS IDENTITY,
    company_id uuid NOT NULL,
    site_id uuid,
    user_id uuid,
    table_name text NOT NULL,
    row_id uuid,
    -- The record that the row is filed under: for a document line, its document.
    record_type text NOT NULL,
    record_id uuid NOT NULL,
    action text NOT NULL,
    -- An update stores only the columns that changed.
    old_values jsonb,
    new_values jsonb,
    at timestamptz NOT NULL,
    PRIMARY KEY (company_id, at, id)
);
CREATE INDEX audit_entries_record_index ON audit_entries (record_id, id);
CREATE INDEX audit_entries_type_index ON audit_entries (record_type, at, id);
CREATE INDEX audit_entries_user_index ON audit_entries (user_id, at, id);

-- get_audit_record_type tells API keys from the users whose table they share.
CREATE FUNCTION get_audit_record_type(audited_row jsonb, table_record_type text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE WHEN table_record_type = 'user' AND audited_row @> '{"is_api_key": true}' THEN 'api_key' ELSE table_record_type END
$$;

-- write_audit_entry takes two trigger arguments: the record type and the column with the record's id.
-- It runs once per INSERT statement, which keeps imports fast, and once per updated or deleted row.
CREATE FUNCTION write_audit_entry() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    ignored_columns CONSTANT text[] := '{id, company_id, version, created_at, search_text, site_date, first_promised_date, qty_on_time, dispatch_value}';
    secret_columns CONSTANT text[] := '{password_hash, secret, secret_hash}';
    actor_id CONSTANT uuid := nullif(current_setting('taktline.user_id', true), '');
    recorded_at CONSTANT timestamptz := transaction_time();
    audited_row jsonb;
    old_values jsonb;
    new_values jsonb;
BEGIN
    IF TG_OP = 'INSERT' THEN
        WITH audited AS MATERIALIZED (SELECT to_jsonb(inserted) AS content FROM inserted_rows AS inserted)
        INSERT INTO audit_entries (company_id, site_id, user_id, table_name, row_id, record_type, record_id, action, new_values, at)
        SELECT coalesce(content ->> 'company_id', content ->> 'id')::uuid, (content ->> 'site_id')::uuid, actor_id, TG_TABLE_NAME,
               (content ->> 'id')::uuid, get_audit_record_type(content, TG_ARGV[0]), (content ->> TG_ARGV[1])::uuid, 'create',
               content - (ignored_columns || secret_columns), recorded_at
        FROM audited;
        RETURN NULL;
    END IF;

    audited_row := to_jsonb(coalesce(NEW, OLD));
    IF TG_OP = 'DELETE' THEN
        old_values := audited_row - ignored_columns - secret_columns;
    ELSE
        SELECT jsonb_object_agg(key, CASE WHEN key = ANY (secret_columns) THEN '"redacted"' ELSE value END),
               jsonb_object_agg(key, CASE WHEN key = ANY (secret_columns) THEN '"redacted"' ELSE audited_row -> key END)
        INTO old_values, new_values
        FROM jsonb_each(to_jsonb(OLD) - ignored_columns)
        WHERE value <> audited_row -> key;
        IF new_values IS NULL THEN
            RETURN NULL;
        END IF;
    END IF;

    INSERT INTO audit_entries (
        company_id, site_id, user_id, table_name, row_id, record_type, record_id, action, old_values, new_values, at)
    VALUES (
        coalesce(audited_row ->> 'company_id', audited_row ->> 'id')::uuid,
        (audited_row ->> 'site_id')::uuid,
        actor_id,
        TG_TABLE_NAME,
        (audited_row ->> 'id')::uuid,
        get_audit_record_type(audited_row, TG_ARGV[0]),
        (audited_row ->> TG_ARGV[1])::uuid,
        lower(TG_OP),
        old_values,
        new_values,
        recorded_at);
    RETURN NULL;
END $$;

CREATE PROCEDURE enable_audit(audited_table regclass, record_type text, record_id_column text DEFAULT 'id')
LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format(
        'CREATE TRIGGER audit_insert AFTER INSERT ON %s REFERENCING NEW TABLE AS inserted_rows
         FOR EACH STATEMENT EXECUTE FUNCTION write_audit_entry(%L, %L)',
        audited_table, record_type, record_id_column);
    EXECUTE format(
        'CREATE TRIGGER audit AFTER UPDATE OR DELETE ON %s FOR EACH ROW EXECUTE FUNCTION write_audit_entry(%L, %L)',
        audited_table, record_type, record_id_column);
END $$;

CREATE TABLE number_counters (
    company_id uuid NOT NULL,
    prefix text NOT NULL,
    year integer NOT NULL,
    last_sequence integer NOT NULL,
    PRIMARY KEY (company_id, prefix, year)
);
COMMENT ON TABLE number_counters IS 'unaudited: the documents record their numbers';

CREATE TABLE idempotency_keys (
    key uuid NOT NULL,
    company_id uuid NOT NULL,
    request_hash bytea NOT NULL,
    is_permanent boolean NOT NULL,
    response_status integer NOT NULL DEFAULT 0,
    response_body bytea NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    PRIMARY KEY (key, company_id)
);
CREATE INDEX idempotency_keys_expiry_index ON idempotency_keys (created_at) WHERE NOT is_permanent;
COMMENT ON TABLE idempotency_keys IS 'unaudited: request bookkeeping';
COMMENT ON TABLE audit_entries IS 'unaudited: the audit trail itself';
