import { useTranslation } from 'react-i18next';

import { FactSection } from '@/components/fact-section';
import { PendingPostings } from '@/components/posting-row';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { Notice, Pill, Row, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDate } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import { EarliestDate } from '@/screens/planning/earliest-date';
import type { SalesOrder } from '@/services/generated';
import { useSalesOrder } from '@/services/sales';

import { DocumentAmounts } from '../document-sections';
import { OrderActions, OrderFooter } from './order-actions';
import { OrderLines } from './order-lines';
import { OrderLinks } from './order-links';
import { describeOrderStatus } from './order-status';
import { OrderTimeline } from './order-timeline';

export function OrderScreen() {
  const { t } = useTranslation();
  const query = useSalesOrder(useRouteParams<'SalesOrder'>().id);
  return (
    <RecordDetail
      title={query.data?.number ?? t('sales.orders.one')}
      query={query}
      renderActions={(order) => <OrderActions order={order} />}
      renderFooter={(order) => <OrderFooter order={order} />}
    >
      {(order) => (
        <>
          <OrderSummary order={order} />
          {order.days_late > 0 && (
            <Notice tone="red" icon="clock-alert" message={t('common.daysLate', { count: order.days_late })} />
          )}
          <PendingPostings recordId={order.id} />
          <OrderLines order={order} />
          <OrderLinks links={order.linked_records} />
          {order.status !== 'ready' && (
            <EarliestDate
              siteId={order.site_id}
              salesOrderId={order.id}
              lines={order.lines.map(({ item_id, qty_open }) => ({ item_id, qty: qty_open }))}
              promisedDate={order.promised_date}
            />
          )}
          <DocumentAmounts document={order} />
          <FactSection
            facts={[
              { label: t('sales.orders.orderedOn'), value: formatDate(order.issue_date) },
              { label: t('sales.orders.reference'), value: order.customer_reference },
              { label: t('sales.deliverTo'), value: order.shipping_address },
              { label: t('partners.notes'), value: order.notes },
            ]}
          />
          <RecordLinks type="sales_order" id={order.id} />
        </>
      )}
    </RecordDetail>
  );
}

function OrderSummary({ order }: { order: SalesOrder }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  return (
    <SummaryCard
      icon={RECORD_ICONS.sales_order}
      overline={t('sales.orders.promisedOn', { date: formatDate(order.promised_date) })}
      title={order.customer_name}
      onPress={linkTo('partner', order.customer_id)}
    >
      {order.status === 'draft' || order.status === 'cancelled' ? (
        <Row>
          <Pill {...describeOrderStatus(order.status)} />
        </Row>
      ) : (
        <OrderTimeline status={order.status} />
      )}
    </SummaryCard>
  );
}
