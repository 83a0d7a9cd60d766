import { t } from 'i18next';

import type { AppNavigation } from '@/navigation/hooks';
import {
  getPurchaseOrderOptions,
  getSalesOrderOptions,
  getWorkOrderOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import { queryClient } from '@/services/query-cache';
import { discardPosting } from '@/services/queue-sender';
import { showErrorToast } from '@/services/use-command';
import { selectIsOnline, useConnectionStore } from '@/stores/connection';
import { askConfirmation } from '@/stores/overlays';
import type { Posting } from '@/stores/queue';

/** A refusal means that the phone's copy of the order is out of date, and a form starts from that copy. */
export async function refreshOrder({ type, payload }: Posting): Promise<void> {
  if (!selectIsOnline(useConnectionStore.getState())) return;
  const staleTime = 0;
  switch (type) {
    case 'operation_log':
      return queryClient.prefetchQuery({ ...getWorkOrderOptions({ path: { id: payload.wo_id } }), staleTime });
    case 'receipt':
      return queryClient.prefetchQuery({
        ...getPurchaseOrderOptions({ path: { id: payload.purchase_order_id } }),
        staleTime,
      });
    case 'shipment':
      return queryClient.prefetchQuery({
        ...getSalesOrderOptions({ path: { id: payload.sales_order_id } }),
        staleTime,
      });
  }
}

/** Reopens the screen that made a posting, which then replaces it in the queue. */
export function openFixScreen(navigation: AppNavigation, { id: queuedEventId, type, payload }: Posting): void {
  switch (type) {
    case 'operation_log':
      return navigation.push('Operation', { queuedEventId, workOrderId: payload.wo_id, seq: String(payload.seq) });
    case 'receipt':
      return navigation.push('Receive', { queuedEventId, purchaseOrderId: payload.purchase_order_id });
    case 'shipment':
      return navigation.push('Dispatch', { queuedEventId, salesOrderId: payload.sales_order_id });
    case 'stock_count':
      return navigation.push('StockCount', { queuedEventId, locationId: payload.location_id });
    case 'stock_transfer': {
      const { item_id: itemId, from_location_id: locationId, lot } = payload;
      return navigation.push('StockMove', { queuedEventId, itemId, locationId, ...(lot && { lot }) });
    }
  }
}

export async function confirmDiscard({ id, title }: Posting): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('scan.queue.discardTitle'),
    message: t('scan.queue.discardMessage', { title }),
    confirmLabel: t('common.discard'),
    isDestructive: true,
  });
  if (isConfirmed) await discardPosting(id).catch(showErrorToast);
}
