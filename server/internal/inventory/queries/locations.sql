-- name: InsertDefaultLocation :exec
INSERT INTO locations (company_id, site_id, code, is_default) VALUES (@company_id, @site_id, 'DEFAULT', true);
