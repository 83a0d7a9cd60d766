DROP TABLE schedule_allocations, site_calendars, mrp_requirements, mrp_suggestions, mrp_runs;
