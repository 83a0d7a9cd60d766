SELECT format('%s %s is finished, but holds %s of lot %s', holds.ref_type, holds.ref_id, holds.qty, holds.lot)
FROM stock_holds AS holds
WHERE EXISTS (SELECT FROM inspections WHERE id = holds.ref_id AND status <> 'pending')
   OR EXISTS (SELECT FROM non_conformances WHERE id = holds.ref_id AND closed_at IS NOT NULL)
