DROP TABLE idempotency_keys, number_counters, audit_entries;
DROP PROCEDURE enable_audit;
DROP FUNCTION write_audit_entry, get_audit_record_type, transaction_time, new_id;
