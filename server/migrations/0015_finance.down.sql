DROP TABLE refunds, payment_allocations, payments, credit_note_lines, credit_notes, invoice_lines, invoices;
