DROP FUNCTION is_plan_due;
DROP VIEW asset_states, asset_downtimes;
DROP TABLE maintenance_job_parts, maintenance_jobs, maintenance_plans, meter_readings, assets;
