import { randomUUID } from 'node:crypto';

import type { Location, StockLot } from '@/services/generated';

export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    id: randomUUID(),
    site_id: randomUUID(),
    site_name: 'Main plant',
    code: 'A-01',
    is_default: false,
    archived: false,
    version: 1,
    item_count: 0,
    lot_count: 0,
    allowed_actions: [],
    ...overrides,
  };
}

/** Rows are of one item at one location unless overridden. */
export function buildStockLot(overrides: Partial<StockLot> = {}): StockLot {
  return {
    id: randomUUID(),
    item_id: '00000000-0000-7000-8000-000000000001',
    sku: 'BOLT',
    item_name: 'Bolt',
    unit: 'ea',
    has_integer_qty: true,
    site_id: '00000000-0000-7000-8000-000000000002',
    site_name: 'Main plant',
    location_id: '00000000-0000-7000-8000-000000000003',
    location_code: 'A-01',
    lot: 'L1',
    qty: '10',
    status: 'available',
    received_at: '2027-01-04T08:00:00Z',
    ...overrides,
  };
}
