SELECT format('item %s has %s released BOMs', item_id, count(*))
FROM boms WHERE status = 'released'
GROUP BY item_id HAVING count(*) > 1
