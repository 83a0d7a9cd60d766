import { buildComponent, buildWorkOrder } from '@dev/testing/production-fixtures';
import Big from 'big.js';

import type { WorkOrderComponent } from '@/services/generated';

import { listBackflushIssues } from './backflush';

function listIssuedQtys(component: Partial<WorkOrderComponent>, goodQty: string, addedQty: string): string[] {
  const order = buildWorkOrder({ good_qty: goodQty, components: [buildComponent(component)] });
  return listBackflushIssues(order, Big(addedQty)).map(({ qty }) => qty);
}

test('output that the issued material covers issues nothing', () => {
  expect(listIssuedQtys({ issued_qty: '10' }, '0', '10')).toEqual([]);
});

test('output beyond the issued material issues the difference', () => {
  expect(listIssuedQtys({ qty_per: '2', issued_qty: '14' }, '0', '10')).toEqual(['6']);
});

test('the issue of an earlier queued booking is not repeated', () => {
  expect(listIssuedQtys({ issued_qty: '4' }, '7', '2')).toEqual(['2']);
});

test('a whole-number component is rounded up', () => {
  expect(listIssuedQtys({ qty_per: '0.3', issued_qty: '0' }, '0', '4')).toEqual(['2']);
});
