import { buildSalesOrderLine } from '@dev/testing/sales-fixtures';

import type { SalesOrderLine } from '@/services/generated';

import { listOpenLines, type PickValues, proposePicks } from './dispatch-values';
import { applyScan } from './scan-picks';

const listProposedQuantities = (lines: SalesOrderLine[]) =>
  Object.values(proposePicks(lines)).map(([pick]) => pick?.qty);

test('proposePicks proposes only what is reserved when the order has reservations', () => {
  const lines = [
    buildSalesOrderLine({ qty_reserved: '4', available_qty: '9' }),
    buildSalesOrderLine({ available_qty: '9' }),
  ];

  expect(listProposedQuantities(lines)).toEqual(['4', '0']);
});

test('proposePicks shares the free stock of an item between its lines', () => {
  const item = { item_id: 'pump', available_qty: '14' };

  expect(listProposedQuantities([buildSalesOrderLine(item), buildSalesOrderLine(item)])).toEqual(['10', '4']);
});

test('proposePicks proposes a service in full', () => {
  expect(listProposedQuantities([buildSalesOrderLine({ is_service: true })])).toEqual(['10']);
});

test('listOpenLines takes queued shipments off the open, reserved and free quantities', () => {
  const line = buildSalesOrderLine({ qty_reserved: '4', available_qty: '5' });

  const [actual] = listOpenLines(
    [line],
    [{ sales_order_id: 'order', lines: [{ sales_order_line_id: line.id, qty: '6' }] }],
  );

  expect(actual).toMatchObject({ qty_open: '4', qty_reserved: '0', available_qty: '3' });
});

describe('applyScan on a line of 10 with 8 reserved', () => {
  const line = buildSalesOrderLine({ qty_reserved: '8' });
  const scanLine = (picks: PickValues[], label: { itemId?: string; lot?: string; qty?: string }) =>
    applyScan([line], proposePicks([line]), { [line.id]: picks }, { itemId: line.item_id, ...label });
  const emptyPicks = [{ qty: '0', lot: '' }];

  test('an item code picks the reserved quantity', () => {
    expect(scanLine(emptyPicks, {})).toMatchObject({ linePicks: [{ qty: '8', lot: '' }] });
  });

  test('a lot label after the item code chooses the lot', () => {
    expect(scanLine([{ qty: '8', lot: '' }], { lot: 'L2' })).toMatchObject({ linePicks: [{ qty: '8', lot: 'L2' }] });
  });

  test('a label with a quantity adds to its lot', () => {
    const actual = scanLine([{ qty: '3', lot: 'L1' }], { lot: 'L1', qty: '3' });

    expect(actual).toMatchObject({ linePicks: [{ qty: '6', lot: 'L1' }] });
  });

  test('a second lot takes the remainder', () => {
    const first = { qty: '3', lot: 'L1' };

    expect(scanLine([first], { lot: 'L2' })).toMatchObject({ linePicks: [first, { qty: '5', lot: 'L2' }] });
  });

  test('a repeated item code changes nothing', () => {
    expect(scanLine([{ qty: '8', lot: '' }], {}).type).toBe('alreadyPicked');
  });

  test('another item is refused', () => {
    expect(scanLine(emptyPicks, { itemId: 'other' }).type).toBe('notOnOrder');
  });
});
