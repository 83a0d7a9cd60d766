-- name: ListCompanySiteIDs :many
SELECT id FROM sites WHERE company_id = @company_id;

-- name: ListHeldItemIDs :many
SELECT holds.item_id FROM stock_holds AS holds WHERE holds.company_id = @company_id AND holds.ref_id = @ref_id
UNION
SELECT whole.item_id FROM whole_lot_holds AS whole WHERE whole.company_id = @company_id AND whole.ref_id = @ref_id;

-- name: InsertWholeLotHolds :exec
INSERT INTO whole_lot_holds (company_id, ref_type, ref_id, item_id, lot)
SELECT @company_id, @ref_type, @ref_id, unnest(@item_ids::uuid[]), unnest(@lots::text[])
ON CONFLICT DO NOTHING;

-- name: DeleteWholeLotHolds :many
DELETE FROM whole_lot_holds WHERE company_id = @company_id AND ref_id = @ref_id RETURNING item_id, lot;
