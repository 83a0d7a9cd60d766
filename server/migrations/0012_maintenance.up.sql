CREATE TABLE assets (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    name text NOT NULL,
    barcode text,
    work_centre_id uuid,
    run_hours numeric NOT NULL DEFAULT 0 CHECK (run_hours >= 0),
    -- Whether the work centre's operation time is added to run_hours.
    counts_operation_time boolean NOT NULL DEFAULT false,
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (site_id, company_id) REFERENCES sites,
    FOREIGN KEY (work_centre_id, company_id) REFERENCES work_centres
);
CREATE UNIQUE INDEX assets_barcode_key ON assets (company_id, lower(barcode)) WHERE barcode IS NOT NULL;
CREATE INDEX assets_site_index ON assets (site_id);
CREATE INDEX assets_work_centre_index ON assets (work_centre_id);
CALL enable_audit('assets', 'asset');

CREATE TABLE meter_readings (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    asset_id uuid NOT NULL,
    run_hours numeric NOT NULL CHECK (run_hours >= 0),
    user_id uuid,
    at timestamptz NOT NULL DEFAULT transaction_time(),
    PRIMARY KEY (id, company_id),
    FOREIGN KEY (asset_id, company_id) REFERENCES assets
);
CREATE INDEX meter_readings_asset_index ON meter_readings (asset_id, id);
CALL enable_audit('meter_readings', 'asset', 'asset_id');

CREATE TABLE maintenance_plans (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    asset_id uuid NOT NULL,
    title text NOT NULL,
    interval_days integer CHECK (interval_days > 0),
    interval_hours numeric CHECK (interval_hours > 0),
    last_done timestamptz NOT NULL,
    last_done_run_hours numeric NOT NULL,
    checklist text[] NOT NULL,
    assignee_id uuid,
    archived boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    PRIMARY KEY (id, company_id),
    CHECK (interval_days IS NOT NULL OR interval_hours IS NOT NULL),
    FOREIGN KEY (asset_id, company_id) REFERENCES assets,
    FOREIGN KEY (assignee_id, company_id) REFERENCES users
);
CREATE INDEX maintenance_plans_asset_index ON maintenance_plans (asset_id);
CALL enable_audit('maintenance_plans', 'maintenance_plan');

-- A job is overdue when it is_open and its due_date is before its site's today.
CREATE TABLE maintenance_jobs (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    site_id uuid NOT NULL,
    number text NOT NULL,
    asset_id uuid NOT NULL,
    plan_id uuid,
    kind text NOT NULL CHECK (kind IN ('planned', 'breakdown', 'repair')),
    title text NOT NULL,
    notes text NOT NULL DEFAULT '',
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'in_progress', 'done', 'cancelled')),
    is_open boolean NOT NULL GENERATED ALWAYS AS (status IN ('open', 'in_progress')) STORED,
    due_date date NOT NULL,
    -- An array of {title, done}.
    checklist jsonb NOT NULL,
    downtime_min integer NOT NULL DEFAULT 0 CHECK (downtime_min >= 0),
    -- When the asset stopped for this job, and the day on which it is expected to run again.
    down_since timestamptz,
    expected_up_date date,
    assignee_id uuid,
    reported_by uuid,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT transaction_time(),
    started_at timestamptz,
    completed_at timestamptz,
    PRIMARY KEY (id, company_id),
    UNIQUE (company_id, number),
    FOREIGN KEY (asset_id, company_id) REFERENCES assets,
    FOREIGN KEY (plan_id, company_id) REFERENCES maintenance_plans,
    FOREIGN KEY (assignee_id, company_id) REFERENCES users,
    FOREIGN KEY (reported_by, company_id) REFERENCES users
);
CREATE UNIQUE INDEX maintenance_jobs_plan_id_key ON maintenance_jobs (plan_id) WHERE is_open;
CREATE INDEX maintenance_jobs_site_index ON maintenance_jobs (site_id, is_open);
CREATE INDEX maintenance_jobs_asset_index ON maintenance_jobs (asset_id, id);
CALL enable_audit('maintenance_jobs', 'maintenance_job');

-- Completing the job issues its parts.
CREATE TABLE maintenance_job_parts (
    id uuid NOT NULL DEFAULT new_id(),
    company_id uuid NOT NULL,
    job_id uuid NOT NULL,
    position integer NOT NULL,
    item_id uuid NOT NULL,
    qty numeric NOT NULL CHECK (qty > 0),
    PRIMARY KEY (id, company_id),
    UNIQUE (job_id, position),
    FOREIGN KEY (job_id, company_id) REFERENCES maintenance_jobs,
    FOREIGN KEY (item_id, company_id) REFERENCES items
);
CREATE INDEX maintenance_job_parts_item_index ON maintenance_job_parts (item_id);
CALL enable_audit('maintenance_job_parts', 'maintenance_job', 'job_id');

-- The periods in which an asset of a work centre stood still. ends_at is NULL while the asset is down.
CREATE VIEW asset_downtimes AS
SELECT jobs.company_id, jobs.site_id, jobs.id AS job_id, jobs.asset_id, assets.name AS asset_name,
       assets.work_centre_id, jobs.down_since AS starts_at, jobs.completed_at AS ends_at, jobs.expected_up_date
FROM maintenance_jobs AS jobs
JOIN assets ON assets.id = jobs.asset_id AND assets.company_id = jobs.company_id
WHERE jobs.down_since IS NOT NULL AND jobs.status <> 'cancelled' AND assets.work_centre_id IS NOT NULL;

CREATE FUNCTION is_plan_due(plan maintenance_plans, run_hours numeric, at timestamptz) RETURNS boolean
LANGUAGE sql STABLE AS $$
    SELECT NOT plan.archived AND coalesce(
        at - plan.last_done >= plan.interval_days * interval '24 hours'
            OR run_hours - plan.last_done_run_hours >= plan.interval_hours,
        false)
$$;

CREATE VIEW asset_states AS
SELECT assets.id AS asset_id, open_jobs.open_job_count, open_jobs.first_stop_job_id,
       CASE WHEN assets.archived THEN 'archived'
            WHEN open_jobs.first_stop_job_id IS NOT NULL THEN 'down'
            WHEN open_jobs.open_job_count > 0 THEN 'due'
            ELSE 'running' END AS status
FROM assets
CROSS JOIN LATERAL (
    SELECT count(*) AS open_job_count,
           (array_agg(id ORDER BY down_since) FILTER (WHERE down_since IS NOT NULL))[1] AS first_stop_job_id
    FROM maintenance_jobs WHERE asset_id = assets.id AND is_open
) AS open_jobs;
