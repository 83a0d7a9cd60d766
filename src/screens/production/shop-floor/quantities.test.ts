import { buildOperation, buildWorkOrder } from '@dev/testing/production-fixtures';
import Big from 'big.js';

import type { WorkOrderOperation } from '@/services/generated';

import { findCurrentOperation, getShortfallQty, getToDoQty, hasUnusedMaterial } from './quantities';

const last = buildOperation({ seq: 20 });

function buildOrderAfter(first: Partial<WorkOrderOperation>) {
  return buildWorkOrder({ operations: [buildOperation(first), last], scrap_qty: first.scrap_qty ?? '0' });
}

test('scrap of an unfinished earlier operation lowers what is to do', () => {
  const order = buildOrderAfter({ status: 'running', good_qty: '2', scrap_qty: '3' });

  expect(getToDoQty(order, last).toFixed()).toBe('7');
});

test('a finished earlier operation passes on only its good quantity', () => {
  expect(getToDoQty(buildOrderAfter({ status: 'done', good_qty: '6' }), last).toFixed()).toBe('6');
});

test('scrap is accounted for, so it does not make an order end short', () => {
  const order = buildOrderAfter({ status: 'done', good_qty: '7', scrap_qty: '3' });

  expect(getShortfallQty(order, last, Big(7)).toFixed()).toBe('0');
});

test('units that were never started make the last operation end the order short', () => {
  expect(getShortfallQty(buildOrderAfter({ status: 'done', good_qty: '6' }), last, Big(6)).toFixed()).toBe('4');
});

test('material is not unused once an earlier operation has worked on every unit', () => {
  expect(hasUnusedMaterial(buildOrderAfter({ status: 'done', good_qty: '10' }), Big(6))).toBe(false);
  expect(hasUnusedMaterial(buildOrderAfter({ status: 'done', good_qty: '6' }), Big(6))).toBe(true);
});

test('a running operation is current even if an earlier one is unfinished', () => {
  const order = buildWorkOrder({ operations: [buildOperation(), buildOperation({ seq: 20, status: 'running' })] });

  expect(findCurrentOperation(order)?.seq).toBe(20);
});
