import Big from 'big.js';

import type { OperationLogInput, PurchaseOrder, ReceiptInput, SalesOrder, ShipmentInput } from '@/services/generated';
import { getPurchaseOrderQueryKey, getSalesOrderQueryKey } from '@/services/generated/@tanstack/react-query.gen';
import { getCachedWorkOrder } from '@/services/production';
import { queryClient } from '@/services/query-cache';
import type { Posting } from '@/stores/queue';

import { OPENING_LOT } from '../count-form';
import { type StockChange, UNKNOWN_LOT } from './project-lots';

/** Returns what a posting does to stock. Order lines are resolved to items from the cached order. */
export function listStockChanges(
  { type, payload, materialIssues = [] }: Posting,
  defaultLocationId: string,
): StockChange[] {
  switch (type) {
    case 'stock_transfer': {
      const { item_id, from_location_id: location_id, to_location_id, lot, qty, quarantine_first } = payload;
      return [{ kind: 'move', item_id, location_id, to_location_id, lot, qty, quarantine_first }];
    }
    case 'stock_count':
      return payload.lines.map(({ item_id, lot, counted_qty: qty }) => ({
        kind: 'count',
        item_id,
        location_id: payload.location_id,
        lot: lot || OPENING_LOT,
        qty,
      }));
    case 'receipt':
      return listReceiptChanges(payload, defaultLocationId);
    case 'shipment':
      return listShipmentChanges(payload);
    case 'operation_log':
      return [
        ...materialIssues.map((issue): StockChange => ({ kind: 'remove', ...issue })),
        ...listOutputChanges(payload, defaultLocationId),
      ];
  }
}

function listReceiptChanges({ purchase_order_id: id, lines }: ReceiptInput, defaultLocationId: string): StockChange[] {
  const order = queryClient.getQueryData<PurchaseOrder>(getPurchaseOrderQueryKey({ path: { id } }));
  return lines.flatMap((line): StockChange[] => {
    const orderLine = order?.lines.find((each) => each.id === line.purchase_order_line_id);
    if (!orderLine) return [];
    const target = { item_id: orderLine.item_id, location_id: line.location_id ?? defaultLocationId };
    const status = line.request_inspection ? 'quarantine' : 'available';
    return [{ kind: 'add', ...target, lot: line.lot || UNKNOWN_LOT, qty: line.qty, status }];
  });
}

function listShipmentChanges({ sales_order_id: id, lines }: ShipmentInput): StockChange[] {
  const order = queryClient.getQueryData<SalesOrder>(getSalesOrderQueryKey({ path: { id } }));
  return lines.flatMap(({ sales_order_line_id: lineId, ...pick }): StockChange[] => {
    const orderLine = order?.lines.find((each) => each.id === lineId);
    return orderLine ? [{ kind: 'remove', item_id: orderLine.item_id, ...pick }] : [];
  });
}

function listOutputChanges(booking: OperationLogInput, defaultLocationId: string): StockChange[] {
  const order = getCachedWorkOrder(booking.wo_id);
  const { good_qty: qty = '0' } = booking;
  if (!order || order.operations.at(-1)?.seq !== booking.seq || Big(qty).eq(0)) return [];
  const target = { item_id: order.item_id, location_id: booking.location_id ?? defaultLocationId };
  const status = booking.request_inspection ? 'quarantine' : 'available';
  return [{ kind: 'add', ...target, lot: booking.lot || order.number, qty, status }];
}
