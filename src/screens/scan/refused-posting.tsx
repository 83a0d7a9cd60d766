import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';

import { PostingRow } from '@/components/posting-row';
import { Button, Column, Icon, Row, RowGroup, Text } from '@/components/ui';
import { useTheme } from '@/hooks/use-theme';
import { type AppNavigation, useAppNavigation } from '@/navigation/hooks';
import {
  getPurchaseOrderOptions,
  getSalesOrderOptions,
  getWorkOrderOptions,
} from '@/services/generated/@tanstack/react-query.gen';
import { describeProblem } from '@/services/problem';
import { queryClient } from '@/services/query-cache';
import { discardPosting, retryPosting } from '@/services/queue-sender';
import { showErrorToast } from '@/services/use-command';
import { selectIsOnline, useConnectionStore } from '@/stores/connection';
import { askConfirmation } from '@/stores/overlays';
import type { Posting } from '@/stores/queue';

/** A refusal means that the phone's copy of the order is out of date, and a form starts from that copy. */
async function refreshOrder({ type, payload }: Posting): Promise<void> {
  if (!selectIsOnline(useConnectionStore.getState())) return;
  const fetchOptions = { staleTime: 0 };
  if (type === 'operation_log') {
    await queryClient.prefetchQuery({ ...getWorkOrderOptions({ path: { id: payload.wo_id } }), ...fetchOptions });
  } else if (type === 'receipt') {
    await queryClient.prefetchQuery({
      ...getPurchaseOrderOptions({ path: { id: payload.purchase_order_id } }),
      ...fetchOptions,
    });
  } else if (type === 'shipment') {
    await queryClient.prefetchQuery({
      ...getSalesOrderOptions({ path: { id: payload.sales_order_id } }),
      ...fetchOptions,
    });
  }
}

/** Reopens the screen that made a posting, which then replaces it in the queue. */
function openFixScreen(navigation: AppNavigation, { id: queuedEventId, type, payload }: Posting): void {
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

/** A refused posting with its Fix banner. */
export function RefusedPosting({ posting }: { posting: Posting }) {
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const refresh = useMutation({ mutationFn: refreshOrder });
  const startFix = () => refresh.mutate(posting, { onSettled: () => openFixScreen(navigation, posting) });
  return (
    <RowGroup tone="red">
      <PostingRow posting={posting} />
      <Column padding="md" style={{ backgroundColor: tones.red.tile }}>
        <Row role="alert" align="flex-start">
          <Icon name="alert-circle" tone="red" />
          <Text weight="semibold" tone="red" style={styles.message}>
            {posting.refusal && describeProblem(posting.refusal)}
          </Text>
        </Row>
        <Row>
          <Button
            flex={1}
            variant="outlinedDanger"
            label={t('common.discard')}
            onPress={() => void confirmDiscard(posting)}
          />
          <Button
            flex={1}
            variant="outlined"
            label={t('common.retry')}
            onPress={() => void retryPosting(posting.id).catch(showErrorToast)}
          />
          <Button flex={1} icon="wrench" label={t('scan.queue.fix')} isPending={refresh.isPending} onPress={startFix} />
        </Row>
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
