import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { parseDecimal } from '@/lib/schemas';
import type { DeliveryEstimateLineInput } from '@/services/generated';
import { useDeliveryEstimate } from '@/services/planning';
import { describeError } from '@/services/problem';

interface EarliestDateProps {
  siteId: string;
  /** Lines whose quantity is blank, incomplete or 0 are left out. For an order, pass the open quantities. */
  lines: DeliveryEstimateLineInput[];
  /** The stored order that the lines belong to. */
  salesOrderId?: string;
  /** Turns the card red if it is earlier than the estimate. */
  promisedDate?: string;
  /** Adds a button that hands over the date. */
  onUseDate?: (date: string) => void;
}

/** Shows the earliest delivery date of some lines and what limits it. It draws nothing without lines. */
export function EarliestDate({ siteId, lines, salesOrderId, promisedDate, onUseDate }: EarliestDateProps) {
  const { t } = useTranslation();
  const validLines = lines.filter(({ qty }) => parseDecimal(qty)?.gt(0)).map(({ item_id, qty }) => ({ item_id, qty }));
  const query = useDeliveryEstimate({ site_id: siteId, sales_order_id: salesOrderId, lines: validLines });
  if (validLines.length === 0) return null;

  const estimate = query.data;
  if (!estimate) {
    return (
      <RowGroup>
        <ListRow
          icon="calendar-clock"
          title={t('planning.earliest.title')}
          subtitle={query.error ? describeError(query.error) : t('planning.earliest.checking')}
          trailing={
            query.error && <Button variant="text" label={t('common.retry')} onPress={() => void query.refetch()} />
          }
        />
      </RowGroup>
    );
  }

  const { date, constraint, item_name = '', work_centre_name = '' } = estimate;
  const isTooLate = !date || date > (promisedDate || date);
  const datedTitle =
    date &&
    (constraint === 'stock' ? t('planning.earliest.today') : t('planning.earliest.date', { date: formatDate(date) }));
  return (
    <RowGroup tone={isTooLate ? 'red' : undefined}>
      <ListRow
        icon={isTooLate ? 'calendar-alert' : 'calendar-check'}
        tone={isTooLate ? 'red' : 'green'}
        title={datedTitle ?? t('planning.earliest.none')}
        subtitle={t(`planning.earliest.constraints.${constraint}`, { item: item_name, workCentre: work_centre_name })}
      />
      {onUseDate && date && date !== promisedDate ? (
        <Button
          variant="text"
          label={t('planning.earliest.use')}
          disabled={query.isPlaceholderData}
          onPress={() => onUseDate(date)}
        />
      ) : null}
    </RowGroup>
  );
}
