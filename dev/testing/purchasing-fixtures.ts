import { randomUUID } from 'node:crypto';

import type { PurchaseOrder, PurchaseOrderLine } from '@/services/generated';

/** Returns an open line for 100 tires. */
export function buildPurchaseLine(overrides: Partial<PurchaseOrderLine> = {}): PurchaseOrderLine {
  return {
    id: randomUUID(),
    item_id: randomUUID(),
    sku: 'TIRE',
    item_name: 'Tire',
    unit: 'ea',
    has_integer_qty: true,
    is_service: false,
    qty: '100',
    qty_received: '0',
    qty_open: '100',
    expected_date: '2027-03-10',
    closed: false,
    has_receipts: false,
    ...overrides,
  };
}

/** Returns a sent order with one line. */
export function buildPurchaseOrder(overrides: Partial<PurchaseOrder> = {}): PurchaseOrder {
  return {
    id: randomUUID(),
    number: 'PO-2027-0001',
    site_id: randomUUID(),
    supplier_id: randomUUID(),
    supplier_name: 'Acme',
    status: 'sent',
    expected_date: '2027-03-10',
    next_expected_date: '2027-03-10',
    late_days: 0,
    notes: '',
    version: 1,
    created_at: '2027-03-01T09:00:00Z',
    lines: [buildPurchaseLine()],
    allowed_actions: ['receive'],
    ...overrides,
  };
}
