import Big from 'big.js';

import { sumDecimals } from '@/lib/totals';
import type { QueuedOperation, WorkOrder, WorkOrderOperation, WorkOrderStatus } from '@/services/generated';
import type { Posting } from '@/stores/queue';

// These functions show bookings that the server has not confirmed yet. They decide nothing: the server checks each one.

type Booking = Pick<Posting<'operation_log'>, 'occurredAt' | 'payload'>;

/** Returns an operation's worked time at nowMs, with its running interval. */
export function getWorkedSeconds(operation: WorkOrderOperation, nowMs: number): number {
  const runningMs = operation.running_since ? nowMs - Date.parse(operation.running_since) : 0;
  return operation.worked_seconds + Math.max(Math.floor(runningMs / 1000), 0);
}

function applyBooking(operation: WorkOrderOperation, { occurredAt, payload }: Booking): WorkOrderOperation {
  if (payload.seq !== operation.seq || operation.status === 'done') return operation;
  if (payload.event === 'start') {
    return { ...operation, status: 'running', running_since: operation.running_since ?? occurredAt };
  }
  return {
    ...operation,
    status: payload.event === 'pause' ? 'paused' : 'done',
    good_qty: Big(operation.good_qty)
      .plus(payload.good_qty ?? 0)
      .toFixed(),
    scrap_qty: Big(operation.scrap_qty)
      .plus(payload.scrap_qty ?? 0)
      .toFixed(),
    worked_seconds: getWorkedSeconds(operation, Date.parse(occurredAt)),
    running_since: undefined,
  };
}

/** Returns the operation as it will be after the bookings of its order. */
export const projectOperation = (operation: WorkOrderOperation, bookings: Booking[]): WorkOrderOperation =>
  bookings.reduce(applyBooking, operation);

/** Returns a queue's row as it will be after `bookings`, which may be of any order. `order` supplies its routing. */
export function projectQueuedOperation(row: QueuedOperation, bookings: Booking[], order?: WorkOrder): QueuedOperation {
  const orderBookings = bookings.filter(({ payload }) => payload.wo_id === row.wo_id);
  const previous = order?.operations.filter(({ seq }) => seq < row.operation.seq).at(-1);
  const hasInput = orderBookings.some(
    ({ payload }) => payload.seq === previous?.seq && Big(payload.good_qty ?? 0).gt(0),
  );
  return { ...row, is_ready: row.is_ready || hasInput, operation: projectOperation(row.operation, orderBookings) };
}

function deriveStatus(operations: WorkOrderOperation[]): WorkOrderStatus {
  const statuses = operations.map(({ status }) => status);
  if (statuses.at(-1) === 'done') return 'completed';
  return statuses.includes('paused') && !statuses.includes('running') ? 'paused' : 'in_progress';
}

/** Returns the order as it will be after its bookings. */
export function projectWorkOrder(order: WorkOrder, bookings: Booking[]): WorkOrder {
  if (bookings.length === 0 || order.ended_at) return order;
  const operations = order.operations.map((operation) => projectOperation(operation, bookings));
  const status = deriveStatus(operations);
  return {
    ...order,
    operations,
    status,
    good_qty: operations.at(-1)?.good_qty ?? order.good_qty,
    scrap_qty: sumDecimals(operations.map((operation) => operation.scrap_qty)).toFixed(),
    allowed_actions: status === 'completed' ? [] : order.allowed_actions,
  };
}
