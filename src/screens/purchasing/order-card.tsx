import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { DocumentCard } from '@/components/document-card';
import { Column, Counter, CounterRow, ProgressBar, Row, Text } from '@/components/ui';
import { formatMoney, formatNumber, formatQty, joinParts } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import type { PurchaseOrder, PurchaseOrderStatusFilter, PurchaseOrderSummary } from '@/services/generated';

import { describeOrderDate, describeStatus } from './order-status';

export function OrderCard({ order, onPress }: { order: PurchaseOrder; onPress: () => void }) {
  const { t } = useTranslation();
  const { lines } = order;
  const date = describeOrderDate(order);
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
    <DocumentCard
      partnerName={order.supplier_name}
      amount={order.total && formatMoney(order.total)}
      number={order.number}
      dateText={date.text}
      isLate={date.isLate}
      status={describeStatus(order.status)}
      onPress={onPress}
    >
      <Row gap="md">
        <Column flex={1}>
          {order.status === 'partial' ? (
            <ProgressBar total={lines.length} segments={[{ value: receivedShare, tone: 'green' }]} />
          ) : (
            <Text variant="meta" color="textSecondary" numberOfLines={1}>
              {joinParts(...lines.map((line) => `${formatQty(line.qty)} × ${line.item_name}`))}
            </Text>
          )}
        </Column>
        {order.status === 'partial' && (
          <Text variant="meta" color="textSecondary" isNumeric>
            {progress}
          </Text>
        )}
      </Row>
    </DocumentCard>
  );
}

type CountedStatus = 'open' | 'receivable' | 'late' | 'due_today' | 'draft' | 'partial';

interface OrderCountersProps {
  summary: PurchaseOrderSummary;
  statuses: CountedStatus[];
  selected: PurchaseOrderStatusFilter | undefined;
  onSelect: (status: CountedStatus) => void;
}

export function OrderCounters({ summary, statuses, selected, onSelect }: OrderCountersProps) {
  return (
    <CounterRow>
      {statuses.map((status) => {
        const { label, tone } = describeStatus(status);
        const count = summary[`${status}_count`];
        return (
          <Counter
            key={status}
            label={label}
            tone={count > 0 ? tone : 'slate'}
            value={formatNumber(count)}
            isSelected={status === selected}
            onPress={() => onSelect(status)}
          />
        );
      })}
    </CounterRow>
  );
}
