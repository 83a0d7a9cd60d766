import '@/locales/i18n';

import type { AuditEntry } from '@/services/generated';

import { describeAction, listChangeLines } from './describe-entry';

function buildEntry(overrides: Partial<AuditEntry>): AuditEntry {
  return {
    id: '1',
    table: 'sales_orders',
    record_type: 'sales_order',
    record_id: '00000000-0000-4000-8000-000000000001',
    record_label: 'SO-2027-0001',
    is_record_deleted: false,
    is_part: false,
    action: 'update',
    diff: {},
    at: '2027-03-10T12:00:00Z',
    ...overrides,
  };
}

test('listChangeLines shows an update with its old and new value', () => {
  const actual = listChangeLines(buildEntry({ diff: { qty: { kind: 'number', from: '10', to: '1200.5' } } }));

  expect(actual).toEqual([{ label: 'Quantity', from: '10', to: '1,200.5' }]);
});

test('listChangeLines words enum values', () => {
  const actual = listChangeLines(
    buildEntry({ diff: { status: { kind: 'text', from: 'confirmed', to: 'partially_shipped' } } }),
  );

  expect(actual).toEqual([{ label: 'Status', from: 'Confirmed', to: 'Partly shipped' }]);
});

test('listChangeLines names the permissions that were added and removed', () => {
  const permissions = { kind: 'list', from: 'item.read\ncost.read', to: 'item.read\nreceipt.write' } as const;

  const [actual] = listChangeLines(buildEntry({ diff: { permissions } }));

  expect(actual?.to).toBe('Added: Receive goods · Removed: See costs, purchase prices and margins');
});

test('listChangeLines omits a new record’s own number', () => {
  expect(
    listChangeLines(buildEntry({ action: 'create', diff: { number: { kind: 'text', to: 'SO-2027-0001' } } })),
  ).toEqual([]);
});

test('describeAction names a changed line after its item', () => {
  expect(describeAction(buildEntry({ table: 'sales_order_lines', is_part: true, part_label: 'Hex bolt' }))).toBe(
    'Line changed: Hex bolt',
  );
});
