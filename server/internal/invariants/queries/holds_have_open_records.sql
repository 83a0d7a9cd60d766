SELECT format('%s %s is finished, but holds lot %s', holds.ref_type, holds.ref_id, holds.lot)
FROM (SELECT ref_type, ref_id, lot FROM stock_holds UNION SELECT ref_type, ref_id, lot FROM whole_lot_holds) AS holds
WHERE EXISTS (SELECT FROM inspections WHERE id = holds.ref_id AND status <> 'pending')
   OR EXISTS (SELECT FROM non_conformances WHERE id = holds.ref_id AND closed_at IS NOT NULL)
