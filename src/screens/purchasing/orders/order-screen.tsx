import { useTranslation } from 'react-i18next';

import { FactSection } from '@/components/fact-section';
import { PrintShareButtons } from '@/components/files/print-share-buttons';
import { PendingPostings } from '@/components/posting-row';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { Pill, Row, RowGroup, Section, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDate, formatDateTime } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import { getPurchaseOrderPdf, type PurchaseOrder } from '@/services/generated';
import { usePurchaseOrder } from '@/services/purchasing';

import { describeOrderDate, describeStatus } from '../order-status';
import { hasFooter, OrderActions, OrderFooter } from './order-actions';
import { OrderLines } from './order-lines';
import { ReceiptRow } from './receipt-row';

export function OrderScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'PurchaseOrder'>();
  const query = usePurchaseOrder(id);
  return (
    <RecordDetail
      title={query.data?.number ?? t('purchasing.orders.one')}
      query={query}
      renderActions={(order) => <OrderActions order={order} />}
      renderFooter={(order) => hasFooter(order) && <OrderFooter order={order} />}
    >
      {(order) => (
        <>
          <OrderHeader order={order} />
          <PendingPostings recordId={id} />
          <OrderLines order={order} />
          <PrintShareButtons
            file={{
              name: `${order.number}.pdf`,
              download: (options) => getPurchaseOrderPdf({ path: { id }, ...options }),
            }}
          />
          {order.receipts?.length ? (
            <Section title={t('purchasing.orders.receipts')}>
              <RowGroup>
                {order.receipts.map((receipt) => (
                  <ReceiptRow key={receipt.id} receipt={receipt} />
                ))}
              </RowGroup>
            </Section>
          ) : null}
          <FactSection
            facts={[
              { label: t('purchasing.orders.sentAt'), value: order.sent_at && formatDateTime(order.sent_at) },
              { label: t('purchasing.orders.expected'), value: formatDate(order.expected_date) },
              { label: t('purchasing.orders.notes'), value: order.notes },
            ]}
          />
          <RecordLinks type="purchase_order" id={id} />
        </>
      )}
    </RecordDetail>
  );
}

function OrderHeader({ order }: { order: PurchaseOrder }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const date = describeOrderDate(order);
  return (
    <SummaryCard
      icon={RECORD_ICONS.purchase_order}
      overline={date.isLate ? t('purchasing.expectedOn', { date: formatDate(order.next_expected_date) }) : date.text}
      title={order.supplier_name}
      onPress={linkTo('partner', order.supplier_id)}
    >
      <Row wrap>
        <Pill {...describeStatus(order.status)} />
        {date.isLate && <Pill tone="red" icon="clock-alert" label={date.text} />}
      </Row>
    </SummaryCard>
  );
}
