import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Button, Counter, CounterRow, ListRow, RowGroup, Sheet } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { useCan } from '@/hooks/use-session';
import { formatDateTime, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { closePurchaseOrderShort, type PurchaseOrder, type PurchaseOrderLine } from '@/services/generated';

export interface LineProps {
  order: PurchaseOrder;
  line: PurchaseOrderLine;
}

/** Shows a line's receipts, and closes it short. */
export function LineSheet({ order, line, onClose }: LineProps & { onClose: () => void }) {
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
  const openRecord = (route: 'Receipt' | 'Item', id: string) => {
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
          onPress={() => openRecord('Receipt', receipt.id)}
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
            onPress={() => openRecord('Item', line.item_id)}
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
