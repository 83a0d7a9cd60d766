import { randomUUID } from 'node:crypto';

import type { Item } from '@/services/generated';

export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    id: randomUUID(),
    sku: 'BOLT',
    name: 'Bolt',
    type: 'raw',
    unit: 'ea',
    has_integer_qty: true,
    reorder_point: '0',
    safety_stock: '0',
    lead_time_days: 0,
    price: '0',
    min_order_qty: '0',
    order_multiple: '0',
    archived: false,
    version: 1,
    on_hand_qty: '0',
    reserved_qty: '0',
    quarantine_qty: '0',
    available_qty: '0',
    is_below_reorder_point: false,
    allowed_actions: [],
    ...overrides,
  };
}
