-- name: ListDocuments :many
SELECT sqlc.embed(documents), users.name AS uploaded_by_name
FROM documents
JOIN users ON users.id = documents.uploaded_by AND users.company_id = documents.company_id
WHERE documents.company_id = @company_id
  AND (documents.site_id IS NULL OR documents.site_id = ANY (@site_ids::uuid[]))
  AND documents.ref_type = ANY (@ref_types::text[])
  AND (documents.ref_type NOT IN ('user', 'api_key') OR EXISTS (
      SELECT FROM users AS linked WHERE linked.id = documents.ref_id AND (linked.site_ids = '{}' OR linked.site_ids && @site_ids::uuid[])))
  AND documents.status = @status
  AND (sqlc.narg(pattern)::text IS NULL
       OR documents.title ILIKE sqlc.narg(pattern) OR documents.file_name ILIKE sqlc.narg(pattern)
       OR EXISTS (SELECT FROM records WHERE records.id = documents.ref_id AND records.label ILIKE sqlc.narg(pattern)))
  AND (sqlc.narg(ref_id)::uuid IS NULL OR documents.ref_id = sqlc.narg(ref_id))
  AND (sqlc.narg(after_id)::uuid IS NULL OR documents.id < sqlc.narg(after_id))
ORDER BY documents.id DESC
LIMIT @row_limit;

-- ListRevisions returns all revisions of the document that revision id belongs to.
-- name: ListRevisions :many
SELECT sqlc.embed(documents), users.name AS uploaded_by_name
FROM documents AS requested
JOIN documents ON documents.first_revision_id = requested.first_revision_id
JOIN users ON users.id = documents.uploaded_by AND users.company_id = documents.company_id
WHERE requested.id = @id AND requested.company_id = @company_id
ORDER BY documents.revision DESC;

-- name: LockFirstRevision :exec
SELECT FROM documents WHERE id = @id AND company_id = @company_id FOR NO KEY UPDATE;

-- name: SupersedeCurrentRevision :one
UPDATE documents SET status = 'superseded'
WHERE first_revision_id = @first_revision_id AND company_id = @company_id AND status = 'current'
RETURNING *;

-- name: InsertRevision :one
INSERT INTO documents (
    id, company_id, site_id, first_revision_id, ref_type, ref_id, title, revision, file_path, file_name, content_type,
    size_bytes, uploaded_by)
SELECT generated.id, @company_id, sqlc.narg(site_id), coalesce(sqlc.narg(first_revision_id)::uuid, generated.id), @ref_type,
       @ref_id, @title, @revision, @file_path, @file_name, @content_type, @size_bytes, @uploaded_by
FROM (SELECT new_id() AS id) AS generated
RETURNING id;
