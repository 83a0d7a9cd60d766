import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Button, FactRow, RowGroup, Sheet } from '@/components/ui';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDate, formatQty } from '@/lib/format';
import { closeSalesOrder, type SalesOrder, type SalesOrderLine } from '@/services/generated';

import { listMarginRows } from '../document-sections';

interface OrderLineSheetProps {
  order: SalesOrder;
  line: SalesOrderLine;
  onClose: () => void;
}

export function OrderLineSheet({ order, line, onClose }: OrderLineSheetProps) {
  const { t } = useTranslation();
  const openItem = useLinkToRecord()('item', line.item_id);
  const openQty = formatQty(line.qty_open, line.unit);
  const closing = useConfirmedCommand(
    {
      title: t('sales.orders.closeLineTitle'),
      message: t('sales.orders.closeLineMessage', { qty: openQty, item: line.item_name }),
      confirmLabel: t('sales.orders.close'),
      isDestructive: true,
    },
    (_, options) => closeSalesOrder({ path: { id: order.id }, body: { line_ids: [line.id] }, ...options }),
    onClose,
  );

  return (
    <Sheet title={line.item_name} onClose={onClose}>
      <RowGroup>
        <FactRow
          label={t('items.one')}
          value={line.sku}
          onPress={
            openItem &&
            (() => {
              onClose();
              openItem();
            })
          }
        />
        <FactRow label={t('sales.orders.promisedDate')} value={formatDate(line.promised_date)} />
        <FactRow label={t('sales.orders.ordered')} value={formatQty(line.qty, line.unit)} />
        <FactRow label={t('sales.orders.stillOpen')} value={openQty} />
        {!line.is_service && (
          <FactRow label={t('sales.orders.freeStock')} value={formatQty(line.available_qty, line.unit)} />
        )}
        {listMarginRows(line)}
      </RowGroup>
      {order.allowed_actions.includes('close') && Big(line.qty_open).gt(0) && (
        <Button
          variant="outlinedDanger"
          label={t('sales.orders.closeLine')}
          isPending={closing.isPending}
          onPress={closing.run}
        />
      )}
    </Sheet>
  );
}
