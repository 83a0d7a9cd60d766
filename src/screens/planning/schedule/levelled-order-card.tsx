import { t } from 'i18next';

import { DocumentCard } from '@/components/document-card';
import { Text } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { getToday } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { LevelledOrder } from '@/services/generated';

function describeStart({ start_date, previous_start_date, blocking_work_centre_name: name }: LevelledOrder): string {
  const dates = { start: formatDate(start_date), previous: formatDate(previous_start_date) };
  if (name) return t('planning.levelling.blocked', { name });
  if (start_date !== previous_start_date) return t('planning.levelling.movedDates', dates);
  return t(start_date < getToday() ? 'planning.levelling.started' : 'planning.levelling.sameStart', dates);
}

function describeOutcome(order: LevelledOrder): { label: string; tone: Tone } {
  if (order.blocking_work_centre_name) return { tone: 'amber', label: t('planning.levelling.filters.blocked') };
  if (order.late_days > 0) return { tone: 'red', label: t('common.daysLate', { count: order.late_days }) };
  return { tone: 'green', label: t('planning.levelling.onTime') };
}

const describeEnd = (order: LevelledOrder): string =>
  order.blocking_work_centre_name
    ? t('planning.levelling.unmoved')
    : t('planning.levelling.end', { date: formatDate(order.end_date) });

export function LevelledOrderCard({ order }: { order: LevelledOrder }) {
  const navigation = useAppNavigation();
  return (
    <DocumentCard
      partnerName={order.item_name}
      number={order.number}
      dateText={describeEnd(order)}
      status={describeOutcome(order)}
      onPress={() => navigation.navigate('WorkOrder', { id: order.wo_id })}
    >
      <Text variant="meta" weight="medium">
        {describeStart(order)}
      </Text>
    </DocumentCard>
  );
}
