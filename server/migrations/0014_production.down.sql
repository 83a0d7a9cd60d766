DROP TABLE operation_logs, work_order_operations, work_order_components, work_orders;
