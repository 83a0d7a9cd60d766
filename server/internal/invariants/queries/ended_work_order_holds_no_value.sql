SELECT format('work order %s is %s, but holds the value %s', id, status, wip_value)
FROM work_orders WHERE NOT is_open AND wip_value <> 0
