SELECT format('work order %s has issued %s of item %s worth %s, but its moves sum to %s worth %s',
              components.wo_id, components.issued_qty, components.item_id, components.issued_value, moves.qty, moves.value)
FROM work_order_components AS components
LEFT JOIN (
    SELECT ref_id, item_id,
           sum(CASE WHEN to_location IS NULL THEN qty ELSE -qty END) AS qty,
           sum(CASE WHEN to_location IS NULL THEN value ELSE -value END) AS value
    FROM stock_moves WHERE ref_type = 'work_order' AND reason IN ('issue', 'return') GROUP BY ref_id, item_id
) AS moves ON moves.ref_id = components.wo_id AND moves.item_id = components.item_id
WHERE components.issued_qty <> coalesce(moves.qty, 0) OR components.issued_value <> coalesce(moves.value, 0)
