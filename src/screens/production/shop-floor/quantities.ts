import Big from 'big.js';

import type { WorkOrder, WorkOrderOperation } from '@/services/generated';

export const clampAtZero = (value: Big): Big => (value.gt(0) ? value : Big(0));

export const getBookedQty = (operation: WorkOrderOperation): Big => Big(operation.good_qty).plus(operation.scrap_qty);

export const isLastOperation = (order: WorkOrder, { seq }: WorkOrderOperation): boolean =>
  order.operations.at(-1)?.seq === seq;

/** Returns how many units reach an operation: all that a finished operation passed on, less any later scrap. */
export function getInputQty(order: WorkOrder, { seq }: WorkOrderOperation): Big {
  return order.operations
    .filter((earlier) => earlier.seq < seq)
    .reduce(
      (qty, earlier) => (earlier.status === 'done' ? Big(earlier.good_qty) : clampAtZero(qty.minus(earlier.scrap_qty))),
      Big(order.qty),
    );
}

export const getToDoQty = (order: WorkOrder, operation: WorkOrderOperation): Big =>
  clampAtZero(getInputQty(order, operation).minus(getBookedQty(operation)));

/**
 * Returns how many units completing with addedQty would leave unbooked. The last operation answers
 * for the whole order, so units that an earlier operation never started count there too.
 */
export function getShortfallQty(order: WorkOrder, operation: WorkOrderOperation, addedQty: Big): Big {
  const openQty = isLastOperation(order, operation)
    ? Big(order.qty).minus(order.good_qty).minus(order.scrap_qty)
    : getToDoQty(order, operation);
  return clampAtZero(openQty.minus(addedQty));
}

/** Returns whether completing the last operation with addedQty leaves issued material that no unit was started with. */
export function hasUnusedMaterial(order: WorkOrder, addedQty: Big): boolean {
  const startedQty = order.operations.reduceRight((passedOnQty, operation) => {
    const goodQty = Big(operation.good_qty).plus(isLastOperation(order, operation) ? addedQty : 0);
    return (goodQty.gt(passedOnQty) ? goodQty : passedOnQty).plus(operation.scrap_qty);
  }, Big(0));
  return startedQty.lt(order.qty) && order.components.some((component) => Big(component.unused_qty).gt(0));
}

/** Returns the operation that is being worked on, else the first unfinished one, else the last. */
export function findCurrentOperation({ operations }: WorkOrder): WorkOrderOperation | undefined {
  return (
    operations.find(({ status }) => status === 'running') ??
    operations.find(({ status }) => status === 'paused') ??
    operations.find(({ status }) => status !== 'done') ??
    operations.at(-1)
  );
}
