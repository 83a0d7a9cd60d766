import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressBar, Row, RowGroup, Section, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { describeDueDate, formatMoney, formatPrice, formatQty, joinParts } from '@/lib/format';
import type { PurchaseOrder } from '@/services/generated';

import { isAwaitingGoods } from '../order-status';
import { type LineProps, LineSheet } from './line-sheet';

export function OrderLines({ order }: { order: PurchaseOrder }) {
  const { t } = useTranslation();
  const [openLineId, setOpenLineId] = useState<string>();
  const openLine = order.lines.find(({ id }) => id === openLineId);
  return (
    <Section title={t('purchasing.lines')} aside={t('purchasing.receive.lineCount', { count: order.lines.length })}>
      <RowGroup>
        {order.lines.map((line) => (
          <LineRow key={line.id} order={order} line={line} onPress={() => setOpenLineId(line.id)} />
        ))}
      </RowGroup>
      {openLine && <LineSheet order={order} line={openLine} onClose={() => setOpenLineId(undefined)} />}
    </Section>
  );
}

function LineRow({ order, line, onPress }: LineProps & { onPress: () => void }) {
  const { t } = useTranslation();
  const isDraft = order.status === 'draft';
  const isOpen = Big(line.qty_open).gt(0);
  const due = describeDueDate(line.expected_date);
  const isLate = isOpen && due.isLate && isAwaitingGoods(order);
  const progress = joinParts(
    Big(line.qty_received).gt(0) && t('purchasing.orders.lineReceived', { qty: formatQty(line.qty_received) }),
    isOpen && t('purchasing.orders.lineOpen', { qty: formatQty(line.qty_open) }),
    line.closed && t('purchasing.orders.lineClosed'),
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row align="flex-start">
        <Text weight="semibold" numberOfLines={2} style={styles.fill}>
          {line.item_name}
        </Text>
        <Text weight="bold" isNumeric>
          {line.net_amount ? formatMoney(line.net_amount) : formatQty(line.qty, line.unit)}
        </Text>
      </Row>
      {!isDraft && <ProgressBar height={8} total={line.qty} segments={[{ value: line.qty_received, tone: 'green' }]} />}
      <Row wrap gap="xs" justify="space-between">
        <Text variant="meta" color={isLate ? 'danger' : 'textSecondary'} style={styles.progress}>
          {joinParts(
            isDraft ? line.sku : progress,
            isOpen && (isLate || line.expected_date !== order.next_expected_date) && due.text,
          )}
        </Text>
        <Text variant="meta" color="textSecondary" isNumeric>
          {line.price && `${formatQty(line.qty, line.unit)} × ${formatPrice(line.price)}`}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: 6 },
  fill: { flex: 1 },
  progress: { flexShrink: 1 },
});
