import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { describeDueDate, formatDate, formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { ItemSupplyEntry } from '@/services/generated';

const APPEARANCES = {
  purchase_order: { icon: RECORD_ICONS.purchase_order, tone: 'cyan', route: 'PurchaseOrder' },
  work_order: { icon: RECORD_ICONS.work_order, tone: 'violet', route: 'WorkOrder' },
  buy_suggestion: { icon: RECORD_ICONS.mrp_run, tone: 'violet', route: 'MrpSuggestion' },
  make_suggestion: { icon: RECORD_ICONS.mrp_run, tone: 'violet', route: 'MrpSuggestion' },
} as const;

export function ItemSupplyRows({ entries }: { entries: ItemSupplyEntry[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {entries.map(({ type, id, label, date, qty }, index) => {
        const { icon, tone, route } = APPEARANCES[type];
        const due = describeDueDate(date);
        const isSuggestion = type === 'buy_suggestion' || type === 'make_suggestion';
        return (
          <ListRow
            key={`${id} ${index}`}
            icon={icon}
            tone={due.isLate ? 'red' : tone}
            title={isSuggestion ? t(`items.supply.${type}`) : label}
            subtitle={
              due.isLate && !isSuggestion ? due.text : t(`items.supply.dates.${type}`, { date: formatDate(date) })
            }
            value={formatQty(qty)}
            onPress={() => navigation.push(route, { id })}
          />
        );
      })}
    </RowGroup>
  );
}
