DROP TABLE refunds, payment_allocations, payments, credit_note_lines, credit_notes, invoice_lines, invoices;
DROP INDEX sales_order_lines_uninvoiced_index;
