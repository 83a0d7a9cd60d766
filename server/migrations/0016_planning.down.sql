DROP TABLE schedule_allocations, site_calendars, mrp_requirements, mrp_run_totals, mrp_suggestions, mrp_runs;
