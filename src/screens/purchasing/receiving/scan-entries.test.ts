import { buildPurchaseLine } from '@dev/testing/purchasing-fixtures';

import type { PurchaseOrderLine } from '@/services/generated';

import { buildOpenEntries, type Entry, listOverReceipts } from './receive-values';
import { applyItemScan, applyLocationScan, type ItemScan } from './scan-entries';

const TIRE = buildPurchaseLine({ id: 'tire line', item_id: 'tire' });
const TUBE = buildPurchaseLine({ id: 'tube line', item_id: 'tube' });
const LINES = [TIRE, TUBE];
const SHELF = { id: 'shelf', name: 'B-02' };

const scanAll = (scans: ItemScan[], lines: PurchaseOrderLine[] = LINES, start = buildOpenEntries(lines)): Entry[] =>
  scans.reduce((entries, scan) => applyItemScan(entries, lines, scan) ?? entries, start);

const listQtys = (entries: Entry[]) => entries.map(({ qty }) => qty);

test('applyItemScan takes the remainder for a plain barcode, and clears the unscanned lines', () => {
  expect(listQtys(scanAll([{ id: 'tube' }]))).toEqual(['0', '100']);
});

test('applyItemScan adds nothing when a plain barcode is scanned again', () => {
  expect(listQtys(scanAll([{ id: 'tube' }, { id: 'tube' }]))).toEqual(['0', '100']);
});

test('applyItemScan keeps a typed quantity', () => {
  const typed = buildOpenEntries(LINES).map((entry) => (entry.lineId === TIRE.id ? { ...entry, qty: '7' } : entry));

  expect(listQtys(scanAll([{ id: 'tube' }], LINES, typed))).toEqual(['7', '100']);
});

test('applyItemScan adds up labels of one lot', () => {
  const label = { id: 'tire', lot: 'L1', qty: '20' };

  expect(scanAll([label, label])[0]).toMatchObject({ lot: 'L1', qty: '40' });
});

test('applyItemScan gives another lot its own entry', () => {
  const actual = scanAll(
    [
      { id: 'tire', lot: 'L1', qty: '20' },
      { id: 'tire', lot: 'L2', qty: '5' },
    ],
    [TIRE],
  );

  expect(actual).toMatchObject([
    { lot: 'L1', qty: '20' },
    { lot: 'L2', qty: '5' },
  ]);
});

test('applyItemScan moves on to the item’s next line once the first is full', () => {
  const label = { id: 'tire', qty: '100' };

  expect(listQtys(scanAll([label, label], [TIRE, { ...TUBE, item_id: 'tire' }]))).toEqual(['100', '100']);
});

test('applyItemScan refuses an item whose line is closed', () => {
  expect(applyItemScan([], [{ ...TIRE, closed: true, qty_open: '0' }], { id: 'tire' })).toBeUndefined();
});

test('applyLocationScan puts away only what was scanned since the last location', () => {
  const located = applyLocationScan(scanAll([{ id: 'tire' }]), SHELF);

  const actual = applyLocationScan(scanAll([{ id: 'tube' }], LINES, located), { id: 'bin', name: 'C-01' });

  expect(actual.map(({ location }) => location?.name)).toEqual(['B-02', 'C-01']);
});

test('applyLocationScan applies to every line before any item is scanned', () => {
  expect(applyLocationScan(buildOpenEntries(LINES), SHELF).map(({ location }) => location)).toEqual([SHELF, SHELF]);
});

test.each([
  ['50', 0],
  ['51', 1],
])('listOverReceipts with 60 of 100 received and %s more finds %i lines', (qty, expected) => {
  const line = { ...TIRE, qty_received: '60', qty_open: '40' };
  const receipt = { purchase_order_id: 'order', lines: [{ purchase_order_line_id: line.id, qty }] };

  expect(listOverReceipts([line], receipt)).toHaveLength(expected);
});
