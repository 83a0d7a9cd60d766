-- One row per revision.
CREATE TABLE documents (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    -- The linked record's site, or NULL for a company-wide record.
    site_id uuid,
    -- The id of revision 1. Uploads lock that row, so they take consecutive revisions.
    first_revision_id uuid NOT NULL,
    ref_type text NOT NULL,
    ref_id uuid NOT NULL,
    title text NOT NULL,
    revision integer NOT NULL CHECK (revision > 0),
    status text NOT NULL DEFAULT 'current' CHECK (status IN ('current', 'superseded')),
    -- Relative to the storage directory. It contains nothing that the client sent.
    file_path text NOT NULL,
    file_name text NOT NULL,
    content_type text NOT NULL,
    size_bytes integer NOT NULL CHECK (size_bytes > 0),
    uploaded_by uuid NOT NULL,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    PRIMARY KEY (id, company_id),
    UNIQUE (first_revision_id, revision),
    FOREIGN KEY (first_revision_id, company_id) REFERENCES documents,
    FOREIGN KEY (site_id, company_id) REFERENCES sites,
    FOREIGN KEY (uploaded_by, company_id) REFERENCES users
);
CREATE UNIQUE INDEX documents_current_key ON documents (first_revision_id) WHERE status = 'current';
CREATE INDEX documents_ref_index ON documents (ref_id);
CREATE INDEX documents_company_index ON documents (company_id, id);
CALL enable_audit('documents', 'document');
