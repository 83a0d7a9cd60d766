CREATE TABLE companies (
    id uuid PRIMARY KEY DEFAULT new_id(),
    name text NOT NULL,
    currency text NOT NULL CHECK (length(currency) = 3),
    tax_rate_pct numeric NOT NULL DEFAULT 0 CHECK (tax_rate_pct BETWEEN 0 AND 100),
    address text NOT NULL DEFAULT '',
    tax_id text NOT NULL DEFAULT '',
    email text NOT NULL DEFAULT '',
    phone text NOT NULL DEFAULT '',
    payment_instructions text NOT NULL DEFAULT '',
    scrap_reasons text[] NOT NULL DEFAULT '{}',
    -- These two put an admin's changes to the unaudited tables company_logos and number_counters in the audit trail.
    logo_changed_at timestamptz,
    last_set_number text,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT transaction_time()
);
CALL enable_audit('companies', 'company');

CREATE TABLE company_logos (
    company_id uuid PRIMARY KEY REFERENCES companies,
    png bytea NOT NULL
);
COMMENT ON TABLE company_logos IS 'unaudited: binary content';

CREATE TABLE sites (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    timezone text NOT NULL,
    address text NOT NULL DEFAULT '',
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id)
);
CREATE UNIQUE INDEX sites_name_key ON sites (company_id, lower(name));
CALL enable_audit('sites', 'site');

CREATE TABLE departments (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    name text NOT NULL,
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (site_id, company_id) REFERENCES sites
);
CREATE UNIQUE INDEX departments_name_key ON departments (site_id, lower(name));
CALL enable_audit('departments', 'department');

CREATE TABLE roles (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    permissions text[] NOT NULL,
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id)
);
CREATE UNIQUE INDEX roles_name_key ON roles (company_id, lower(name));
CALL enable_audit('roles', 'role');

CREATE TABLE users (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL REFERENCES companies,
    email text NOT NULL,
    name text NOT NULL,
    password_hash text,
    role_id uuid,
    site_ids uuid[] NOT NULL DEFAULT '{}',
    department_ids uuid[] NOT NULL DEFAULT '{}',
    active boolean NOT NULL DEFAULT true,
    -- An API key acts as a user without an email, so that postings and the audit trail can name it.
    is_api_key boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (role_id, company_id) REFERENCES roles
);
CREATE UNIQUE INDEX users_email_key ON users (lower(email)) WHERE NOT is_api_key;
CREATE INDEX users_company_index ON users (company_id);
CALL enable_audit('users', 'user');

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    -- Shared by all tokens that descend from one sign-in.
    sign_in_id uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    rotated_at timestamptz,
    FOREIGN KEY (user_id, company_id) REFERENCES users
);
CREATE INDEX refresh_tokens_sign_in_index ON refresh_tokens (sign_in_id);
CREATE INDEX refresh_tokens_user_index ON refresh_tokens (user_id);
COMMENT ON TABLE refresh_tokens IS 'unaudited: credentials';

CREATE TABLE link_codes (
    code_hash bytea PRIMARY KEY,
    company_id uuid NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (user_id, company_id) REFERENCES users
);
CREATE INDEX link_codes_user_index ON link_codes (user_id);
COMMENT ON TABLE link_codes IS 'unaudited: credentials';

CREATE TABLE api_keys (
    -- The id of the key's row in users, which holds its name, role and sites.
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    secret_hash bytea NOT NULL UNIQUE,
    -- The last characters of the key, which identify it in lists.
    suffix text NOT NULL,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (id, company_id) REFERENCES users
);
COMMENT ON TABLE api_keys IS 'unaudited: credentials; the key''s row in users is audited';

CREATE TABLE rate_limit_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
COMMENT ON TABLE rate_limit_counters IS 'unaudited: request bookkeeping';
