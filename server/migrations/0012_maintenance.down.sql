DROP VIEW asset_downtimes;
DROP TABLE maintenance_job_parts, maintenance_jobs, maintenance_plans, meter_readings, assets;
