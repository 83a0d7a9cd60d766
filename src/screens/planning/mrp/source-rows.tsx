import { useTranslation } from 'react-i18next';

import { type IconName, ListRow } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { formatDate, formatQty, joinParts } from '@/lib/format';
import type { MrpCustomerOrder, MrpSource, MrpSourceType } from '@/services/generated';

import { useSourceLink } from './use-source-link';

export const SOURCE_BADGES: Record<MrpSourceType, { icon: IconName; tone: Tone }> = {
  sales_order: { icon: RECORD_ICONS.sales_order, tone: 'blue' },
  purchase_order: { icon: RECORD_ICONS.purchase_order, tone: 'cyan' },
  work_order: { icon: RECORD_ICONS.work_order, tone: 'violet' },
  suggestion: { icon: RECORD_ICONS.mrp_run, tone: 'amber' },
  inspection: { icon: RECORD_ICONS.inspection, tone: 'red' },
};

export function SourceRow({ source: { type, id, label, description, date, qty } }: { source: MrpSource }) {
  const { t } = useTranslation();
  const getLink = useSourceLink();
  const unlabelled = t(`planning.suggestion.${type === 'inspection' ? 'awaitingInspection' : 'deletedOrder'}`);
  const isSuggestion = type === 'suggestion';
  return (
    <ListRow
      {...SOURCE_BADGES[type]}
      title={(isSuggestion ? description : label) || unlabelled}
      subtitle={joinParts(formatDate(date), isSuggestion ? t('planning.suggestion.plannedParent') : description)}
      value={formatQty(qty)}
      onPress={getLink(type, id)}
    />
  );
}

export function CustomerOrderRow({ order }: { order: MrpCustomerOrder }) {
  const { t } = useTranslation();
  const getLink = useSourceLink();
  return (
    <ListRow
      {...SOURCE_BADGES.sales_order}
      title={order.customer_name}
      subtitle={joinParts(
        order.number,
        formatDate(order.promised_date),
        order.path.join(' → ') || t('planning.suggestion.orderedDirectly'),
      )}
      onPress={getLink('sales_order', order.id)}
    />
  );
}
