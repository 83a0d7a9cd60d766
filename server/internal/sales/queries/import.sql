-- name: CopyOrders :copyfrom
INSERT INTO sales_orders (id, company_id, site_id, number, customer_id, customer_reference, status, promised_date, total)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: CopyOrderLines :copyfrom
INSERT INTO sales_order_lines (
    id, company_id, sales_order_id, position, item_id, qty, price, discount_pct, tax_rate_pct, promised_date, first_promised_date)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11);
