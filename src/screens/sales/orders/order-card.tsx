import Big from 'big.js';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';

import { Column, ProgressBar, Row, Text } from '@/components/ui';
import { describeDueDate, formatDate, formatMoney, formatQty } from '@/lib/format';
import type { SalesOrderProgress, SalesOrderRow } from '@/services/generated';

import { DocumentCard } from '@/components/document-card';
import { describeOrderStatus, isOpenOrder, listProgressSegments } from './order-status';

export function OrderCard({ order, onPress }: { order: SalesOrderRow; onPress: () => void }) {
  const hasProgress = isOpenOrder(order.status) && Big(order.progress.qty).gt(0);
  return (
    <DocumentCard
      partnerName={order.customer_name}
      amount={formatMoney(order.total)}
      number={order.number}
      dateText={describeOrderDate(order)}
      isLate={order.days_late > 0}
      status={describeOrderStatus(order.status)}
      onPress={onPress}
    >
      {hasProgress && (
        <Row gap="md">
          <Column flex={1}>
            <ProgressBar segments={[...listProgressSegments(order.progress)]} total={order.progress.qty} />
          </Column>
          <Text
            variant="caption"
            weight="regular"
            color="textSecondary"
            align="right"
            isNumeric
            style={styles.progress}
          >
            {describeProgress(order.progress)}
          </Text>
        </Row>
      )}
    </DocumentCard>
  );
}

function describeOrderDate({ status, promised_date: date, days_late: daysLate }: SalesOrderRow): string {
  if (daysLate > 0) return t('common.daysLate', { count: daysLate });
  const due = describeDueDate(date);
  return isOpenOrder(status) && !due.isLate ? due.text : formatDate(date);
}

/** Names the shipped quantity, or else the larger of the reserved and in-production ones. */
function describeProgress({ qty, qty_shipped, qty_reserved, qty_in_production }: SalesOrderProgress): string {
  const total = formatQty(qty);
  if (Big(qty_shipped).gt(0)) return t('sales.orders.progress.shippedOf', { qty: formatQty(qty_shipped), total });
  if (Big(qty_in_production).gt(qty_reserved)) {
    return t('sales.orders.progress.madeOf', { qty: formatQty(qty_in_production), total });
  }
  return t('sales.orders.progress.reservedOf', { qty: formatQty(qty_reserved), total });
}

const styles = StyleSheet.create({
  progress: { minWidth: 128 },
});
