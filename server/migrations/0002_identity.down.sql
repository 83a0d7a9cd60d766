DROP TABLE refresh_tokens, users, roles, departments, sites, company_logos, companies;
