import { buildOperation, buildWorkOrder } from '@dev/testing/production-fixtures';

import type { OperationLogInput } from '@/services/generated';

import { getWorkedSeconds, projectOperation, projectQueuedOperation, projectWorkOrder } from './projection';

const buildBooking = (time: string, payload: Omit<OperationLogInput, 'wo_id'>) => ({
  occurredAt: `2027-03-10T${time}:00Z`,
  payload: { wo_id: '', ...payload },
});

test('queued starts and pauses count only the running intervals', () => {
  const actual = projectOperation(buildOperation({ worked_seconds: 60 }), [
    buildBooking('08:00', { seq: 10, event: 'start' }),
    buildBooking('08:15', { seq: 10, event: 'pause' }),
    buildBooking('09:00', { seq: 10, event: 'start' }),
  ]);

  expect(getWorkedSeconds(actual, Date.parse('2027-03-10T09:05:00Z'))).toBe(21 * 60);
});

test('queued quantities add exactly to those already booked', () => {
  const booking = buildBooking('08:00', { seq: 10, event: 'pause', good_qty: '0.2' });

  expect(projectOperation(buildOperation({ good_qty: '0.1' }), [booking]).good_qty).toBe('0.3');
});

test('a completion that the server already has is not counted again', () => {
  const done = buildOperation({ status: 'done', good_qty: '10' });

  expect(projectOperation(done, [buildBooking('08:00', { seq: 10, event: 'complete', good_qty: '10' })])).toBe(done);
});

test('completing the last operation completes the order with the scrap of all operations', () => {
  const order = buildWorkOrder({ operations: [buildOperation({ scrap_qty: '2' }), buildOperation({ seq: 20 })] });

  const actual = projectWorkOrder(order, [
    buildBooking('08:00', { seq: 20, event: 'complete', good_qty: '7', scrap_qty: '1' }),
  ]);

  expect(actual).toMatchObject({ status: 'completed', good_qty: '7', scrap_qty: '3', allowed_actions: [] });
});

test('a queued good quantity makes only the next operation ready', () => {
  const order = buildWorkOrder({ id: '', operations: [10, 20, 30].map((seq) => buildOperation({ seq })) });
  const bookings = [buildBooking('08:00', { seq: 10, event: 'pause', good_qty: '1' })];
  const rows = order.operations
    .slice(1)
    .map((operation) => ({ ...order, wo_id: order.id, scheduled_date: order.start_date, is_ready: false, operation }));

  expect(rows.map((row) => projectQueuedOperation(row, bookings, order).is_ready)).toEqual([true, false]);
});
