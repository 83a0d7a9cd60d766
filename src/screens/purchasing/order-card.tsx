import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { DocumentCard } from '@/components/document-card';
import { Column, ProgressBar, Row, Text } from '@/components/ui';
import { formatMoney, formatQty } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import type { PurchaseOrder, PurchaseOrderLine } from '@/services/generated';

import { LinesSummary } from './lines-summary';
import { describeOrderDate, describeStatus } from './order-status';

export function OrderCard({ order, onPress }: { order: PurchaseOrder; onPress: () => void }) {
  const date = describeOrderDate(order);
  return (
    <DocumentCard
      partnerName={order.supplier_name}
      amount={order.total && formatMoney(order.total)}
      number={order.number}
      dateText={date.text}
      isLate={date.isLate}
      status={describeStatus(order.status)}
      onPress={onPress}
    >
      {order.status === 'partial' ? <ReceiptProgress lines={order.lines} /> : <LinesSummary lines={order.lines} />}
    </DocumentCard>
  );
}

function ReceiptProgress({ lines }: { lines: PurchaseOrderLine[] }) {
  const { t } = useTranslation();
  const [onlyLine] = lines.length === 1 ? lines : [];
  // Lines have different units, so each one counts as the same share of the bar.
  const receivedShare = sumDecimals(
    lines.map(({ qty, qty_received }) => (Big(qty_received).gte(qty) ? 1 : Big(qty_received).div(qty))),
  );
  const progress = onlyLine
    ? t('purchasing.orders.qtyReceived', { received: formatQty(onlyLine.qty_received), qty: formatQty(onlyLine.qty) })
    : t('purchasing.orders.linesDone', {
        done: lines.filter(({ qty_open }) => Big(qty_open).eq(0)).length,
        total: lines.length,
      });
  return (
    <Row gap="md">
      <Column flex={1}>
        <ProgressBar total={lines.length} segments={[{ value: receivedShare, tone: 'green' }]} />
      </Column>
      <Text variant="meta" color="textSecondary" isNumeric>
        {progress}
      </Text>
    </Row>
  );
}
