import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { PendingPostings } from '@/components/posting-row';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { LabelCard } from '@/components/scan/label-card';
import {
  Counter,
  CounterRow,
  FactRow,
  ListRow,
  Notice,
  Pill,
  Row,
  RowGroup,
  Section,
  SummaryCard,
} from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDate, formatDateTime, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { WorkOrder } from '@/services/generated';

import { BookedBar, LatePill, OrderStatusPill } from './labels';
import { MaterialSection } from './material-section';
import { listShortComponents } from './materials';
import { OperationSection } from './operation-section';
import { OutputSection } from './output-section';
import { useProjectedWorkOrder } from './use-projected-work-order';
import { hasNextStep, NextStepButton, WorkOrderActions } from './work-order-commands';
import { WorkOrderCosts } from './work-order-costs';

export function WorkOrderScreen() {
  const { t } = useTranslation();
  const query = useProjectedWorkOrder(useRouteParams<'WorkOrder'>().id);
  return (
    <RecordDetail
      title={t('production.order.one')}
      query={query}
      renderActions={(order) => <WorkOrderActions order={order} />}
      renderFooter={(order) => hasNextStep(order) && <NextStepButton order={order} />}
    >
      {(order) => (
        <>
          <OrderSummary order={order} />
          <PendingPostings recordId={order.id} />
          {order.notes ? <Notice tone="blue" icon="note-text" message={order.notes} /> : null}
          {order.status === 'planned' && <MaterialSection order={order} />}
          <OperationSection order={order} />
          {Big(order.good_qty).gt(0) && <OutputSection order={order} />}
          {order.status !== 'planned' && <MaterialSection order={order} />}
          <WorkOrderCosts order={order} />
          <OrderFacts order={order} />
          {!order.ended_at && <LabelCard type="work_order" id={order.id} name={order.number} />}
          <RecordLinks type="work_order" id={order.id} />
        </>
      )}
    </RecordDetail>
  );
}

function OrderSummary({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shortCount = listShortComponents(order).length;
  return (
    <SummaryCard
      icon={RECORD_ICONS.work_order}
      overline={order.number}
      title={order.item_name}
      subtitle={joinParts(order.sku, t('common.dueOn', { date: formatDate(order.due_date) }))}
      onPress={() => navigation.push('Item', { id: order.item_id })}
    >
      <Row wrap>
        <OrderStatusPill status={order.status} />
        <LatePill dayCount={order.days_late} />
        {shortCount > 0 && (
          <Pill tone="amber" icon="alert" label={t('production.materials.shortCount', { count: shortCount })} />
        )}
      </Row>
      <CounterRow>
        <Counter tone="blue" label={t('production.order.ordered')} value={formatQty(order.qty, order.unit)} />
        <Counter
          tone={Big(order.good_qty).gt(0) ? 'green' : 'slate'}
          label={t('production.order.good')}
          value={formatQty(order.good_qty)}
        />
        <Counter
          tone={Big(order.scrap_qty).gt(0) ? 'red' : 'slate'}
          label={t('production.order.scrap')}
          value={formatQty(order.scrap_qty)}
        />
      </CounterRow>
      {Big(order.good_qty).plus(order.scrap_qty).gt(0) && <BookedBar booked={order} total={order.qty} />}
    </SummaryCard>
  );
}

function OrderFacts({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const linkTo = useLinkToRecord();
  return (
    <Section title={t('common.details')}>
      <RowGroup>
        <FactRow label={t('production.order.startDate')} value={formatDate(order.start_date)} />
        <FactRow label={t('production.order.dueDate')} value={formatDate(order.due_date)} />
        {order.ended_at ? (
          <FactRow
            label={t(`production.order.statuses.${order.status === 'cancelled' ? 'cancelled' : 'completed'}`)}
            value={formatDateTime(order.ended_at)}
          />
        ) : null}
        <FactRow
          label={t('engineering.bom.one')}
          value={t('production.order.bomRevision', { revision: order.bom_revision })}
          onPress={linkTo('bom', order.bom_id)}
        />
        {order.so_id ? (
          <FactRow
            label={t('production.order.salesOrder')}
            value={order.so_number ?? ''}
            onPress={linkTo('sales_order', order.so_id)}
          />
        ) : null}
      </RowGroup>
      {order.released_at ? (
        <RowGroup>
          <ListRow
            icon="playlist-check"
            title={t('production.bookings.title')}
            subtitle={t('production.bookings.subtitle')}
            onPress={() => navigation.push('WorkOrderBookings', { id: order.id })}
          />
        </RowGroup>
      ) : null}
    </Section>
  );
}
