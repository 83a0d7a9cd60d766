import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { formatMinutes } from '@/lib/durations';
import { formatQty, joinParts } from '@/lib/format';
import { parseDecimal } from '@/lib/schemas';
import { sumDecimals } from '@/lib/totals';
import { useAppNavigation } from '@/navigation/hooks';
import { useBom } from '@/services/engineering';
import { useItem } from '@/services/items';

/** Shows what a new order for `qty` of an item starts from: its stock, its released BOM and the time that it takes. */
export function ProductPreview({ itemId, qty }: { itemId: string; qty: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canReadBom = useCan()('bom.read');
  const item = useItem(itemId).data;
  if (!item) return null;
  return (
    <RowGroup>
      <ListRow
        icon={RECORD_ICONS.item}
        tone="blue"
        title={item.name}
        subtitle={joinParts(
          item.sku,
          t('production.order.productStock', { qty: formatQty(item.available_qty, item.unit) }),
        )}
        onPress={() => navigation.push('Item', { id: itemId })}
      />
      {item.bom_id && canReadBom ? <BomRow id={item.bom_id} qty={qty} /> : null}
    </RowGroup>
  );
}

function BomRow({ id, qty }: { id: string; qty: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bom = useBom(id).data;
  const minutesPerUnit = sumDecimals(bom?.operations.map((operation) => operation.minutes_per_unit) ?? []);
  const minutes = minutesPerUnit.times(parseDecimal(qty) ?? 0);
  return (
    <ListRow
      icon={RECORD_ICONS.bom}
      tone="violet"
      title={t('engineering.bom.one')}
      subtitle={
        bom &&
        joinParts(
          t('production.order.bomRevision', { revision: bom.revision }),
          t('production.materials.count', { count: bom.lines.length }),
        )
      }
      value={minutes.gt(0) ? formatMinutes(minutes) : undefined}
      valueCaption={t('production.order.workTime')}
      onPress={() => navigation.push('Bom', { id })}
    />
  );
}
