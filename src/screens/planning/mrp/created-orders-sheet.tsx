import { useTranslation } from 'react-i18next';

import { Button, type IconName, ListRow, RowGroup, Sheet } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { useAppNavigation } from '@/navigation/hooks';
import type { MrpAcceptance } from '@/services/generated';

import { useSourceLink } from './use-source-link';

/** More orders of one kind are shown as one row that opens their list. */
const MAX_LISTED_COUNT = 3;

const ORDER_KINDS = [
  { field: 'purchase_orders', text: 'purchaseOrders', route: 'PurchaseOrders', permission: 'po.read', tone: 'cyan' },
  { field: 'work_orders', text: 'workOrders', route: 'WorkOrders', permission: 'wo.read', tone: 'violet' },
] as const;

interface OrderRow {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  open: (() => void) | undefined;
}

export function CreatedOrdersSheet({ orders, onClose }: { orders: MrpAcceptance; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const getLink = useSourceLink();

  const rows = ORDER_KINDS.flatMap(({ field, text, route, permission, tone }) => {
    const links = orders[field];
    const rowsOfKind: OrderRow[] = links.map(({ type, id, label }) => ({
      title: label,
      subtitle: t(`planning.accept.${text}Kind`),
      icon: RECORD_ICONS[type],
      tone,
      open: getLink(type, id),
    }));
    const [first] = rowsOfKind;
    if (!first || links.length <= MAX_LISTED_COUNT) return rowsOfKind;
    return {
      ...first,
      title: t(`planning.accept.${text}`, { count: links.length }),
      subtitle: `${first.title} – ${links.at(-1)?.label}`,
      open: can(permission) ? () => navigation.navigate(route) : undefined,
    };
  });

  return (
    <Sheet title={t('planning.accept.doneTitle')} onClose={onClose}>
      <RowGroup>
        {rows.map(({ open, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            onPress={
              open &&
              (() => {
                onClose();
                open();
              })
            }
          />
        ))}
      </RowGroup>
      <Button label={t('planning.accept.done')} onPress={onClose} />
    </Sheet>
  );
}
