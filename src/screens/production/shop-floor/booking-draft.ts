import Big from 'big.js';
import { t } from 'i18next';

import { joinParts } from '@/lib/format';
import type { OperationLogInput, WorkOrder, WorkOrderOperation } from '@/services/generated';
import type { PostingDraft } from '@/services/postings';

import { describeQuantities, getOperationName } from '../labels';
import { listBackflushIssues } from './backflush';
import { isLastOperation } from './quantities';

export function buildBookingDraft(
  order: WorkOrder,
  operation: WorkOrderOperation,
  booking: Omit<OperationLogInput, 'wo_id' | 'seq'>,
): PostingDraft {
  const goodQty = Big(booking.good_qty ?? 0);
  const movesStock = isLastOperation(order, operation) && goodQty.gt(0);
  return {
    type: 'operation_log',
    payload: { ...booking, wo_id: order.id, seq: operation.seq },
    title: t(`production.shopFloor.eventTitles.${booking.event}`, { seq: operation.seq }),
    detail: joinParts(order.number, describeQuantities(booking) || getOperationName(operation)),
    itemIds: movesStock ? [order.item_id, ...order.components.map((component) => component.item_id)] : [],
    materialIssues: movesStock ? listBackflushIssues(order, goodQty) : [],
  };
}
