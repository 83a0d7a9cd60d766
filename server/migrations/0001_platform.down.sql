DROP TABLE idempotency_keys, number_counters, audit_entries;
DROP PROCEDURE enable_audit;
DROP FUNCTION write_audit_entry, transaction_time, new_id;
