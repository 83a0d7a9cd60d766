import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';
import { type Control, type FieldValues, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, markFormSaved, showRequestError } from '@/components/form';
import { PendingPostings } from '@/components/posting-row';
import { RecordLoader } from '@/components/record-detail';
import { ScanBar } from '@/components/scan/scan-field';
import { StateView } from '@/components/state-view';
import { Button, Card, Notice, Section, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { usePendingPostings, usePosting, useQueuedPosting } from '@/hooks/use-posting';
import { joinParts } from '@/lib/format';
import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { SalesOrder, SalesOrderLine, ShipmentInput } from '@/services/generated';
import { describeProblem } from '@/services/problem';
import { useSalesOrder } from '@/services/sales';

import { isOpenOrder } from '../orders/order-status';
import { DispatchLineCard } from './dispatch-line-card';
import {
  createDispatchSchema,
  type DispatchValues,
  listOpenLines,
  proposePicks,
  restoreValues,
  sumPicks,
} from './dispatch-values';
import { applyScan, clearStockPicks } from './scan-picks';
import { TrackingFields } from './tracking-fields';

export function DispatchScreen() {
  const { t } = useTranslation();
  const { salesOrderId, queuedEventId } = useRouteParams<'Dispatch'>();
  const query = useSalesOrder(salesOrderId);
  const pendingPostings = usePendingPostings('shipment', salesOrderId, query.dataUpdatedAt);
  // This screen's own posting must not empty the form while the server may still refuse it.
  const [earlierIds] = useState(pendingPostings.map(({ id }) => id));
  const queued = pendingPostings.filter(({ id }) => earlierIds.includes(id)).map(({ payload }) => payload);
  return (
    <RecordLoader title={t('sales.dispatch.title')} query={query}>
      {(order) => (
        <DispatchForm
          order={order}
          lines={isOpenOrder(order.status) ? listOpenLines(order.lines, queued) : []}
          queuedEventId={queuedEventId}
        />
      )}
    </RecordLoader>
  );
}

interface DispatchFormProps {
  order: SalesOrder;
  lines: SalesOrderLine[];
  queuedEventId: string | undefined;
}

function DispatchForm({ order, lines, queuedEventId }: DispatchFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasScanned = useRef(false);
  const refused = useQueuedPosting('shipment', queuedEventId);
  const proposal = proposePicks(lines);
  const form = useForm({
    resolver: zodResolver(createDispatchSchema(order.id, lines)),
    values: refused ? restoreValues(lines, refused.payload) : { picks: proposal, carrier: '', tracking_reference: '' },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const posting = usePosting({
    queuedEventId,
    onError: (error) => showRequestError(form, error),
    onDone: (outcome) => {
      markFormSaved(form);
      if (outcome.status === 'posted' && !queuedEventId) navigation.replace('Shipment', { id: outcome.id });
      else navigation.goBack();
    },
  });

  const postShipment = (payload: ShipmentInput) => {
    const shippedLines = lines.filter(({ id }) => payload.lines.some((line) => line.sales_order_line_id === id));
    posting.run({
      type: 'shipment',
      payload,
      title: t('sales.dispatch.queueTitle', { number: order.number }),
      detail: joinParts(order.customer_name, t('sales.lines.count', { count: shippedLines.length })),
      itemIds: shippedLines.map((line) => line.item_id),
    });
  };
  const submit = () =>
    void form.handleSubmit(postShipment, () => form.setError('root', { message: t('common.checkFields') }))();

  const pickScannedItem = ({ id: itemId, lot, qty }: ScannedRecord): string | void => {
    const currentPicks = form.getValues('picks');
    const isUntouched = !hasScanned.current && isEqual(currentPicks, proposal);
    const picks = isUntouched ? clearStockPicks(lines, currentPicks) : currentPicks;
    const outcome = applyScan(lines, proposal, picks, { itemId, lot, qty });
    if (outcome.type === 'notOnOrder') return t('sales.dispatch.notOnOrder');
    if (outcome.type === 'alreadyPicked') return t('sales.dispatch.alreadyPicked', { item: outcome.line.item_name });
    hasScanned.current = true;
    for (const [lineId, linePicks] of Object.entries({ ...picks, [outcome.line.id]: outcome.linePicks })) {
      form.setValue(`picks.${lineId}`, linePicks, { shouldDirty: true });
    }
  };

  const openOrder = () => navigation.push('SalesOrder', { id: order.id });
  return (
    <FormScreen
      title={t('sales.dispatch.title')}
      form={form}
      draftKey={queuedEventId ? undefined : `dispatch.${order.id}.${order.version}`}
      footer={
        lines.length > 0 ? (
          <SubmitButton control={form.control} lines={lines} isPending={posting.isPending} onPress={submit} />
        ) : (
          <Button variant="tonal" label={t('sales.dispatch.openOrder')} onPress={openOrder} />
        )
      }
    >
      <SummaryCard
        icon={RECORD_ICONS.shipment}
        overline={order.number}
        title={order.customer_name}
        subtitle={order.shipping_address.replace(/\s*\n\s*/g, ', ')}
        onPress={openOrder}
      />
      {refused?.refusal && <Notice tone="red" message={describeProblem(refused.refusal)} />}
      {!posting.isPending && !refused && <PendingPostings recordId={order.id} />}
      {lines.length === 0 ? (
        <StateView
          icon="check"
          title={t('sales.dispatch.nothingOpenTitle')}
          message={t('sales.dispatch.nothingOpenMessage')}
        />
      ) : (
        <>
          <ScanBar isContinuous title={t('sales.dispatch.scanItem')} types={['item', 'lot']} onScan={pickScannedItem} />
          {lines.map((line) => (
            <DispatchLineCard key={line.id} control={form.control} line={line} siteId={order.site_id} />
          ))}
          <Section title={t('sales.dispatch.transport')}>
            <Card>
              <TrackingFields control={form.control} />
            </Card>
          </Section>
        </>
      )}
    </FormScreen>
  );
}

interface SubmitButtonProps {
  control: Control<DispatchValues, unknown, FieldValues>;
  lines: SalesOrderLine[];
  isPending: boolean;
  onPress: () => void;
}

function SubmitButton({ control, lines, ...buttonProps }: SubmitButtonProps) {
  const { t } = useTranslation();
  const picks = useWatch({ control, name: 'picks' });
  const count = lines.filter(({ id }) => sumPicks(picks[id]).gt(0)).length;
  const label = count > 0 ? t('sales.dispatch.submit', { count }) : t('sales.dispatch.nothingChosen');
  return <Button icon={RECORD_ICONS.shipment} label={label} disabled={count === 0} {...buttonProps} />;
}
