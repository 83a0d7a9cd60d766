import { buildStockLot } from '@dev/testing/stock-fixtures';

import type { StockLot } from '@/services/generated';

import { projectLots, type StockChange, UNKNOWN_LOT } from './project-lots';

const { item_id, location_id } = buildStockLot();
const OLD_ROW = buildStockLot({ lot: 'OLD', qty: '5', received_at: '2027-01-01T08:00:00Z' });
const NEW_ROW = buildStockLot({ lot: 'NEW', qty: '5', received_at: '2027-01-02T08:00:00Z' });
const MOVE = { kind: 'move', item_id, location_id, to_location_id: 'shelf' } as const;

function describeProjection(rows: StockLot[], ...changes: StockChange[]): string[] {
  const projected = projectLots(rows, changes, (address) => buildStockLot({ ...address, location_code: 'SHELF' }));
  return projected.map((row) => `${row.location_code} ${row.lot} ${row.qty} ${row.status}`);
}

test('a move without a lot takes the oldest lots first', () => {
  expect(describeProjection([NEW_ROW, OLD_ROW], { ...MOVE, qty: '7' })).toEqual([
    'A-01 NEW 3 available',
    'SHELF OLD 5 available',
    'SHELF NEW 2 available',
  ]);
});

test('moved quarantined stock stays quarantined', () => {
  const rows = [OLD_ROW, { ...NEW_ROW, status: 'quarantine' as const }];

  expect(describeProjection(rows, { ...MOVE, qty: '5', quarantine_first: true })).toEqual([
    'A-01 OLD 5 available',
    'SHELF NEW 5 quarantine',
  ]);
});

test('a move without a lot from a location that is not cached arrives with an unknown lot', () => {
  expect(describeProjection([], { ...MOVE, qty: '2' })).toEqual([`SHELF ${UNKNOWN_LOT} 2 available`]);
});

test('a dispatch takes no quarantined stock', () => {
  const rows = [{ ...OLD_ROW, status: 'quarantine' as const }, NEW_ROW];

  expect(describeProjection(rows, { kind: 'remove', item_id, qty: '7' })).toEqual(['A-01 OLD 5 quarantine']);
});

test('a count sets the quantity that later changes start from', () => {
  const address = { item_id, location_id, lot: 'OLD' };

  const actual = describeProjection(
    [OLD_ROW],
    { kind: 'count', ...address, qty: '0.1' },
    { kind: 'add', ...address, qty: '0.2', status: 'available' },
  );

  expect(actual).toEqual(['A-01 OLD 0.3 available']);
});
