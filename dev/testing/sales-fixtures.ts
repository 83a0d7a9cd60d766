import { randomUUID } from 'node:crypto';

import type { SalesOrder, SalesOrderLine, Shipment } from '@/services/generated';

import { TEST_SITE } from '../memory-server/account';

/** Returns an open line of 10 at a price of 9, with no stock. */
export function buildSalesOrderLine(overrides: Partial<SalesOrderLine> = {}): SalesOrderLine {
  return {
    id: randomUUID(),
    item_id: randomUUID(),
    sku: 'PUMP',
    item_name: 'Pump',
    unit: 'ea',
    has_integer_qty: true,
    is_service: false,
    available_qty: '0',
    qty: '10',
    price: '9',
    discount_pct: '0',
    tax_rate_pct: '0',
    net: '90',
    promised_date: '2027-03-20',
    qty_open: '10',
    qty_reserved: '0',
    qty_in_production: '0',
    qty_shipped: '0',
    qty_invoiced: '0',
    closed: false,
    ...overrides,
  };
}

export function buildSalesOrder(overrides: Partial<SalesOrder> = {}): SalesOrder {
  return {
    id: randomUUID(),
    number: 'SO-2027-0001',
    site_id: TEST_SITE.id,
    customer_id: randomUUID(),
    customer_name: 'Acme',
    customer_reference: '',
    status: 'confirmed',
    promised_date: '2027-03-20',
    days_late: 0,
    shipping_address: '',
    notes: '',
    issue_date: '2027-03-10',
    lines: [buildSalesOrderLine()],
    total: '90',
    taxes: [],
    gross_total: '90',
    linked_records: [],
    version: 1,
    allowed_actions: [],
    ...overrides,
  };
}

export function buildShipment(overrides: Partial<Shipment> = {}): Shipment {
  const { id, number, site_id, customer_id, customer_name } = buildSalesOrder();
  return {
    id: randomUUID(),
    number: 'DN-2027-0001',
    site_id,
    sales_order_id: id,
    sales_order_number: number,
    customer_id,
    customer_name,
    customer_reference: '',
    shipping_address: '',
    carrier: '',
    tracking_reference: '',
    at: '2027-03-10T12:00:00Z',
    reversal_reason: '',
    lines: [],
    version: 1,
    allowed_actions: [],
    ...overrides,
  };
}
