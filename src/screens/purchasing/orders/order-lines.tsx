import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Counter,
  CounterRow,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Section,
  Sheet,
  Text,
  Touchable,
} from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { spacing } from '@/constants/metrics';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { useCan } from '@/hooks/use-session';
import { describeDueDate, formatDateTime, formatMoney, formatPrice, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { closePurchaseOrderShort, type PurchaseOrder, type PurchaseOrderLine } from '@/services/generated';

import { isAwaitingGoods } from '../order-status';

interface LineProps {
  order: PurchaseOrder;
  line: PurchaseOrderLine;
}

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
      <Row align="flex-start">
        <Text variant="meta" color={isLate ? 'danger' : 'textSecondary'} style={styles.fill}>
          {joinParts(
            isDraft ? line.sku : progress,
            isOpen && line.expected_date !== order.next_expected_date && due.text,
          )}
        </Text>
        <Text variant="meta" color="textSecondary" isNumeric>
          {line.price && `${formatQty(line.qty, line.unit)} × ${formatPrice(line.price)}`}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Shows a line's receipts, and closes it short. */
function LineSheet({ order, line, onClose }: LineProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const closeShort = useConfirmedCommand(
    {
      title: t('purchasing.orders.closeTitle'),
      message: t('purchasing.orders.closeLineMessage', {
        qty: formatQty(line.qty_open, line.unit),
        item: line.item_name,
      }),
      confirmLabel: t('purchasing.orders.closeShort'),
    },
    (_, options) => closePurchaseOrderShort({ path: { id: order.id }, body: { line_ids: [line.id] }, ...options }),
    onClose,
  );
  const open = (route: 'Receipt' | 'Item', id: string) => {
    onClose();
    navigation.push(route, { id });
  };
  const receiptRows = order.receipts?.flatMap((receipt) =>
    receipt.lines
      .filter((each) => each.purchase_order_line_id === line.id && !receipt.reversed_at)
      .map(({ id, lot, qty, qty_returned: returned }) => (
        <ListRow
          key={id}
          icon={RECORD_ICONS.receipt}
          tone="green"
          title={receipt.number}
          subtitle={joinParts(formatDateTime(receipt.at), lot !== receipt.number && lot)}
          value={formatQty(qty, line.unit)}
          valueCaption={Big(returned).gt(0) ? t('purchasing.receipts.returned', { qty: formatQty(returned) }) : ''}
          onPress={() => open('Receipt', receipt.id)}
        />
      )),
  );

  return (
    <Sheet title={line.item_name} onClose={onClose}>
      <CounterRow>
        <Counter tone="slate" label={t('purchasing.orders.lineOrdered')} value={formatQty(line.qty)} />
        <Counter tone="green" label={t('purchasing.statuses.received')} value={formatQty(line.qty_received)} />
        <Counter tone="cyan" label={t('purchasing.orders.expected')} value={formatQty(line.qty_open)} />
      </CounterRow>
      <RowGroup>
        {receiptRows}
        {can('item.read') && (
          <ListRow
            icon={RECORD_ICONS.item}
            title={t('purchasing.orders.viewItem')}
            subtitle={line.sku}
            onPress={() => open('Item', line.item_id)}
          />
        )}
      </RowGroup>
      {order.allowed_actions.includes('close_short') && Big(line.qty_open).gt(0) && (
        <Button
          variant="outlined"
          icon="flag-checkered"
          label={t('purchasing.orders.closeLine')}
          isPending={closeShort.isPending}
          onPress={closeShort.run}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: 6 },
  fill: { flex: 1 },
});
