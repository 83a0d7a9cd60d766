-- name: ListNotes :many
SELECT notes.id, notes.text, users.name AS user_name, notes.created_at
FROM partner_notes AS notes
JOIN users ON users.id = notes.user_id AND users.company_id = notes.company_id
WHERE notes.partner_id = @partner_id AND notes.company_id = @company_id
  AND (sqlc.narg(after_id)::uuid IS NULL OR notes.id < sqlc.narg(after_id))
ORDER BY notes.id DESC
LIMIT @row_limit;

-- name: InsertNote :one
INSERT INTO partner_notes (company_id, partner_id, user_id, text)
VALUES (@company_id, @partner_id, @user_id, @text)
RETURNING id, text, (SELECT users.name FROM users WHERE users.id = partner_notes.user_id)::text AS user_name, created_at;
