import { randomUUID } from 'node:crypto';

import type { Bom, BomLine, WorkOrder, WorkOrderComponent, WorkOrderOperation } from '@/services/generated';

export function buildOperation(overrides: Partial<WorkOrderOperation> = {}): WorkOrderOperation {
  return {
    id: randomUUID(),
    seq: 10,
    name: 'Lace',
    status: 'waiting',
    minutes_per_unit: '2',
    planned_minutes: '20',
    good_qty: '0',
    scrap_qty: '0',
    worked_seconds: 0,
    ...overrides,
  };
}

export function buildComponent(overrides: Partial<WorkOrderComponent> = {}): WorkOrderComponent {
  return {
    id: randomUUID(),
    item_id: randomUUID(),
    sku: 'RIM',
    item_name: 'Rim',
    unit: 'ea',
    has_integer_qty: true,
    qty_per: '1',
    scrap_pct: '0',
    required_qty: '10',
    issued_qty: '10',
    available_qty: '0',
    short_qty: '0',
    unused_qty: '10',
    returnable_qty: '10',
    ...overrides,
  };
}

/** Builds a released order for 10, with one operation and one component. */
export function buildWorkOrder(overrides: Partial<WorkOrder> = {}): WorkOrder {
  return {
    id: randomUUID(),
    site_id: randomUUID(),
    number: 'WO-2027-0001',
    status: 'released',
    item_id: randomUUID(),
    sku: 'WHEEL',
    item_name: 'Wheel',
    unit: 'ea',
    has_integer_qty: true,
    bom_id: randomUUID(),
    bom_revision: 1,
    qty: '10',
    good_qty: '0',
    scrap_qty: '0',
    start_date: '2027-03-10',
    due_date: '2027-03-17',
    days_late: 0,
    notes: '',
    version: 1,
    released_at: '2027-03-10T08:00:00Z',
    operations: [buildOperation()],
    components: [buildComponent()],
    scrap_reasons: ['Bent rim'],
    allowed_actions: ['book'],
    ...overrides,
  };
}

export function buildBomLine(name: string, overrides: Partial<BomLine> = {}): BomLine {
  const sku = name.toUpperCase();
  return {
    id: randomUUID(),
    item_id: randomUUID(),
    sku,
    item_name: name,
    unit: 'ea',
    qty_per: '1',
    scrap_pct: '0',
    ...overrides,
  };
}

/** Builds a released BOM as a user without cost.read gets it. */
export function buildBom(overrides: Partial<Bom> = {}): Bom {
  return {
    id: randomUUID(),
    item_id: randomUUID(),
    sku: 'WHEEL',
    item_name: 'Wheel',
    unit: 'ea',
    revision: 1,
    next_revision: 2,
    status: 'released',
    version: 1,
    created_at: '2027-03-10T08:00:00Z',
    lines: [buildBomLine('Rim')],
    operations: [],
    subassemblies: [],
    used_in_count: 0,
    allowed_actions: [],
    ...overrides,
  };
}
