-- name: InsertTransfer :exec
INSERT INTO stock_transfers (id, company_id, site_id, to_site_id, item_id, from_location_id, to_location_id, qty, at, user_id)
VALUES (@id, @company_id, @site_id, @to_site_id, @item_id, @from_location_id, @to_location_id, @qty, @at, @user_id);

-- name: GetTransfer :one
SELECT sqlc.embed(transfers), items.sku, items.name AS item_name, items.unit, users.name AS user_name,
       sources.code AS from_location_code, source_sites.name AS site_name,
       targets.code AS to_location_code, target_sites.name AS to_site_name
FROM stock_transfers AS transfers
JOIN items ON items.id = transfers.item_id
JOIN locations AS sources ON sources.id = transfers.from_location_id
JOIN sites AS source_sites ON source_sites.id = transfers.site_id
JOIN locations AS targets ON targets.id = transfers.to_location_id
JOIN sites AS target_sites ON target_sites.id = transfers.to_site_id
LEFT JOIN users ON users.id = transfers.user_id
WHERE transfers.id = @id AND transfers.company_id = @company_id
  AND (transfers.site_id = ANY (@site_ids::uuid[]) OR transfers.to_site_id = ANY (@site_ids::uuid[]));

-- name: ListTransferLots :many
SELECT lot, qty FROM stock_moves WHERE company_id = @company_id AND ref_id = @id AND reversed_move_id IS NULL ORDER BY id;

-- name: MarkTransferReversed :execrows
UPDATE stock_transfers SET reversed_at = transaction_time(), reversal_reason = @reason
WHERE id = @id AND company_id = @company_id AND reversed_at IS NULL;
