import Big from 'big.js';

import type { WorkOrder, WorkOrderComponent } from '@/services/generated';

import { clampAtZero } from './shop-floor/quantities';

export const listShortComponents = (order: WorkOrder): WorkOrderComponent[] =>
  order.components.filter((component) => Big(component.short_qty).gt(0));

/** Returns what is required and not issued yet. */
export const getUnissuedQty = (component: WorkOrderComponent): Big =>
  clampAtZero(Big(component.required_qty).minus(component.issued_qty));
