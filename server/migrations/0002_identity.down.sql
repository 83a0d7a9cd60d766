DROP TABLE rate_limit_counters, api_keys, link_codes, refresh_tokens, users, roles, departments, sites, company_logos, companies;
