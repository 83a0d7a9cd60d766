import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup } from '@/components/ui';
import { formatNumber } from '@/lib/format';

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
  // The button takes the room of one row.
  const isCollapsed = !isExpanded && rows.length > collapsedCount + 1;
  return (
    <RowGroup>
      {heading}
      {(isCollapsed ? rows.slice(0, collapsedCount) : rows).map(renderRow)}
      {isCollapsed && (
        <Button
          variant="text"
          label={t('common.showAll', { total: formatNumber(rows.length) })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
