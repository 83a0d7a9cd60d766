import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import { useFieldArray, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { ScanButton } from '@/components/scan/scan-button';
import { Notice, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { usePendingPostings, useQueuedPosting } from '@/hooks/use-posting';
import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { PurchaseOrder, PurchaseOrderLine } from '@/services/generated';
import { describeProblem } from '@/services/problem';
import { usePurchaseOrder } from '@/services/purchasing';
import { listCachedCodes } from '@/services/scan-codes';

import { describeOrderDate } from '../order-status';
import { ReceiveFooter } from './receive-footer';
import { ReceiveLine } from './receive-line';
import {
  applyPendingReceipts,
  buildEntry,
  buildOpenEntries,
  type Entry,
  receiveSchema,
  restoreEntries,
} from './receive-values';
import { applyItemScan, applyLocationScan } from './scan-entries';
import { useReceiptPosting } from './use-receipt-posting';

export function ReceiveScreen() {
  const { t } = useTranslation();
  const { purchaseOrderId } = useRouteParams<'Receive'>();
  const query = usePurchaseOrder(purchaseOrderId);
  const pending = usePendingPostings('receipt', purchaseOrderId, query.dataUpdatedAt).map(({ payload }) => payload);
  return (
    <RecordLoader title={t('purchasing.receive.title')} query={query}>
      {(order) => <ReceiveEditor order={order} liveLines={applyPendingReceipts(order.lines, pending)} />}
    </RecordLoader>
  );
}

/** Returns what the form starts with: a refused posting, the label that found the order, or every remainder. */
function useInitialEntries(order: PurchaseOrder, lines: PurchaseOrderLine[]): Entry[] {
  const { queuedEventId, itemId, lot, qty } = useRouteParams<'Receive'>();
  const queued = useQueuedPosting('receipt', queuedEventId);
  if (queued) {
    const locations = listCachedCodes(order.site_id, ['location']);
    return restoreEntries(lines, queued.payload, (id) => locations.find((each) => each.id === id)?.code ?? '…');
  }
  const entries = buildOpenEntries(lines);
  return (itemId && applyItemScan(entries, lines, { id: itemId, lot, qty })) || entries;
}

function ReceiveEditor({ order, liveLines }: { order: PurchaseOrder; liveLines: PurchaseOrderLine[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { queuedEventId } = useRouteParams<'Receive'>();
  const refusal = useQueuedPosting('receipt', queuedEventId)?.refusal;
  const entries = useInitialEntries(order, liveLines);
  const form = useForm({ resolver: zodResolver(receiveSchema), defaultValues: { entries } });
  const { control, getValues, reset } = form;
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'entries' });
  const { submit, isPending, lines } = useReceiptPosting(form, order, liveLines, queuedEventId);
  const isReceivable = order.status !== 'draft' && order.status !== 'cancelled';

  // The form opens on the cached order. Until it is edited or submitted, it follows the refetched one.
  const { isDirty, submitCount } = useFormState({ control });
  useEffect(() => {
    if (!isDirty && submitCount === 0 && !isEqual(getValues('entries'), entries)) reset({ entries });
  }, [entries, isDirty, submitCount, getValues, reset]);

  const applyScan = (record: ScannedRecord) => {
    const scanned =
      record.type === 'location'
        ? applyLocationScan(getValues('entries'), { id: record.id, name: record.code })
        : applyItemScan(getValues('entries'), lines, record);
    return scanned ? replace(scanned) : t('purchasing.receive.notOnThisOrder', { item: record.name });
  };

  const renderLine = (line: PurchaseOrderLine) => (
    <ReceiveLine
      key={line.id}
      form={form}
      line={line}
      slots={fields.flatMap(({ id, lineId }, index) => (lineId === line.id ? [{ key: id, index }] : []))}
      onAddEntry={() => append(buildEntry(line, '0'), { shouldFocus: false })}
      onRemoveEntry={remove}
    />
  );

  return (
    <FormScreen
      title={t('purchasing.receive.title')}
      form={form}
      draftKey={queuedEventId ? undefined : `receipt.${order.id}`}
      actions={
        isReceivable && (
          <ScanButton
            isContinuous
            title={t('purchasing.receive.scanItemOrLocation')}
            types={['item', 'lot', 'location']}
            onScan={applyScan}
          />
        )
      }
      footer={<ReceiveFooter form={form} lines={isReceivable ? lines : []} isPending={isPending} onPost={submit} />}
    >
      <SummaryCard
        icon={RECORD_ICONS.receipt}
        overline={order.number}
        title={order.supplier_name}
        subtitle={describeOrderDate(order).text}
        onPress={() => navigation.push('PurchaseOrder', { id: order.id })}
      />
      {refusal && <Notice tone="red" message={describeProblem(refusal)} />}
      {!isReceivable && <Notice message={t('purchasing.receive.notReceivable')} />}
      {isReceivable && lines.filter(isOpen).map(renderLine)}
      {isReceivable && lines.filter((line) => !isOpen(line)).map(renderLine)}
    </FormScreen>
  );
}

const isOpen = ({ qty_open }: PurchaseOrderLine): boolean => Big(qty_open).gt(0);
