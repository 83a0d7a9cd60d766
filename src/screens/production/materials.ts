import Big from 'big.js';

import type { WorkOrder, WorkOrderComponent } from '@/services/generated';

export const listShortComponents = (order: WorkOrder): WorkOrderComponent[] =>
  order.components.filter((component) => Big(component.short_qty).gt(0));

/** Returns what is required and not issued yet. */
export function getUnissuedQty({ required_qty: requiredQty, issued_qty: issuedQty }: WorkOrderComponent): Big {
  const difference = Big(requiredQty).minus(issuedQty);
  return difference.gt(0) ? difference : Big(0);
}
