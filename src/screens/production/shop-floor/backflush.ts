import Big, { type BigSource } from 'big.js';

import type { WorkOrder, WorkOrderComponent } from '@/services/generated';
import type { MaterialIssue } from '@/stores/queue';

import { clampAtZero } from './quantities';

const QTY_DECIMAL_PLACES = 6;

/** Returns what `goodQty` of output contains beyond the issued quantity, rounded as on the server. */
function getUncoveredQty(component: WorkOrderComponent, goodQty: BigSource): Big {
  const decimalPlaces = component.has_integer_qty ? 0 : QTY_DECIMAL_PLACES;
  const consumedQty = Big(goodQty).times(component.qty_per).round(decimalPlaces, Big.roundUp);
  return clampAtZero(consumedQty.minus(component.issued_qty));
}

/**
 * Returns the material that the server will issue for `addedQty` more output. The good quantity of `order` may include
 * queued bookings, whose issues are then missing from its components and are not repeated here.
 */
export function listBackflushIssues(order: WorkOrder, addedQty: Big): MaterialIssue[] {
  return order.components.flatMap((component) => {
    const totalQty = getUncoveredQty(component, addedQty.plus(order.good_qty));
    const qty = totalQty.minus(getUncoveredQty(component, order.good_qty));
    return qty.gt(0) ? [{ item_id: component.item_id, qty: qty.toFixed() }] : [];
  });
}
