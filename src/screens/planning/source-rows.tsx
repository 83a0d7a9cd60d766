import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type IconName, ListRow, RowGroup } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { formatDate, formatNumber, formatQty, joinParts } from '@/lib/format';
import type { MrpCustomerOrder, MrpSource, MrpSourceType } from '@/services/generated';

import { useRecordLink } from './use-record-link';

export const SOURCE_BADGES: Record<MrpSourceType, { icon: IconName; tone: Tone }> = {
  sales_order: { icon: RECORD_ICONS.sales_order, tone: 'blue' },
  purchase_order: { icon: RECORD_ICONS.purchase_order, tone: 'cyan' },
  work_order: { icon: RECORD_ICONS.work_order, tone: 'violet' },
  suggestion: { icon: RECORD_ICONS.mrp_run, tone: 'amber' },
  inspection: { icon: RECORD_ICONS.inspection, tone: 'red' },
};

interface CollapsedRowsProps<Item> {
  rows: Item[];
  renderRow: (row: Item, index: number) => ReactElement;
  collapsedCount?: number;
  heading?: ReactElement;
}

/** A card of rows that shows only the first few until the user asks for all. */
export function CollapsedRows<Item>({ rows, renderRow, collapsedCount = 5, heading }: CollapsedRowsProps<Item>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && rows.length > collapsedCount;
  return (
    <RowGroup>
      {heading}
      {(isCollapsed ? rows.slice(0, collapsedCount) : rows).map(renderRow)}
      {isCollapsed && (
        <Button
          variant="text"
          label={t('planning.suggestion.showAll', { total: formatNumber(rows.length) })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

export function SourceRow({ source: { type, id, label, description, date, qty } }: { source: MrpSource }) {
  const { t } = useTranslation();
  const getLink = useRecordLink();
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
  const getLink = useRecordLink();
  return (
    <ListRow
      {...SOURCE_BADGES.sales_order}
      title={joinParts(order.number, order.customer_name)}
      subtitle={joinParts(
        formatDate(order.promised_date),
        order.path.join(' → ') || t('planning.suggestion.orderedDirectly'),
      )}
      onPress={getLink('sales_order', order.id)}
    />
  );
}
