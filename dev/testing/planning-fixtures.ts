import { randomUUID } from 'node:crypto';

import type { MrpRun, MrpSuggestion, Schedule, ScheduleEntry } from '@/services/generated';

import { TEST_SITE } from '../memory-server';

export const MRP_RUN: MrpRun = {
  id: randomUUID(),
  site_id: TEST_SITE.id,
  horizon_days: 30,
  run_date: '2027-01-11',
  created_at: '2027-01-11T08:00:00Z',
  is_current: true,
  suggestion_count: 2,
  open_buy_count: 2,
  open_make_count: 0,
  open_overdue_count: 0,
  missing_supplier_count: 0,
  beyond_horizon_line_count: 0,
  expedite_item_count: 0,
  draft_bom_items: [],
};

/** Returns an open buy of 6 wheels from Acme. */
export const buildSuggestion = (overrides: Partial<MrpSuggestion> = {}): MrpSuggestion => ({
  id: randomUUID(),
  run_id: MRP_RUN.id,
  site_id: TEST_SITE.id,
  item_id: randomUUID(),
  sku: 'WHEEL',
  item_name: 'Wheel',
  unit: 'ea',
  has_integer_qty: true,
  action: 'buy',
  state: 'open',
  qty: '6',
  suggested_qty: '6',
  gross_qty: '10',
  stock_qty: '4',
  supply_qty: '0',
  safety_stock: '0',
  net_qty: '6',
  min_order_qty: '0',
  order_multiple: '0',
  demand_date: '2027-01-20',
  need_by: '2027-01-20',
  lead_time_days: 0,
  overdue_days: 0,
  supplier_name: 'Acme',
  version: 1,
  allowed_actions: ['accept', 'dismiss', 'edit'],
  ...overrides,
});

/** Returns a schedule of one day, on which a saw with 480 minutes has one operation of 300 minutes per item name. */
export function buildSchedule(date: string, itemNames: string[]): Schedule {
  const entries = itemNames.map((item_name, index): ScheduleEntry => ({
    operation_id: randomUUID(),
    wo_id: randomUUID(),
    number: `WO-2027-000${index + 1}`,
    item_name,
    seq: 10,
    operation_name: 'Cut',
    remaining_qty: '50',
    minutes_per_unit: '6',
    minutes: '300',
    total_minutes: '300',
    start_date: date,
    due_date: date,
    is_late: false,
  }));
  const minutes = entries.length * 300;
  const saw = { work_centre_id: randomUUID(), work_centre_name: 'Saw', capacity_min: 480, downtime_min: 0 };
  const loads = [{ ...saw, load_min: String(minutes), is_overloaded: minutes > saw.capacity_min, entries }];
  return { today: date, days: [{ date, is_working_day: true, loads }], backlog_order_count: 0, can_edit: true };
}
