SELECT name, capacity_min_per_day, trim_scale(hourly_rate) AS hourly_rate
FROM work_centres
WHERE company_id = @company_id AND site_id = @site_id AND NOT archived
ORDER BY lower(name)
