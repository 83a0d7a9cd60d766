import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { type IconName, ListRow, Notice, Pill, RowGroup, Section } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatNumber, formatQty } from '@/lib/format';
import type { AttentionEntry, AttentionKind, Dashboard } from '@/services/generated';

const BADGES: Record<AttentionKind, { icon: IconName; tone: Tone }> = {
  late_work_order: { icon: 'clock-alert', tone: 'red' },
  late_sales_order: { icon: 'cart', tone: 'blue' },
  material_shortage: { icon: 'archive-alert', tone: 'amber' },
  non_conformance: { icon: 'alert-decagram', tone: 'violet' },
  late_purchase_order: { icon: 'truck-alert', tone: 'cyan' },
  low_stock: { icon: 'archive-arrow-down', tone: 'amber' },
  overdue_maintenance: { icon: 'wrench', tone: 'cyan' },
};

export function AttentionList({ dashboard: { attention, attention_count: count } }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  return (
    <Section title={t('home.needsAttention')} aside={count > 0 ? formatNumber(count) : undefined}>
      {count === 0 && <Notice tone="green" message={t('home.allClear')} />}
      <RowGroup>
        {attention.map((entry) => (
          <ListRow
            key={entry.kind + entry.record_id}
            {...BADGES[entry.kind]}
            title={entry.title}
            subtitle={
              entry.kind === 'low_stock'
                ? t('home.lowStockDetail', { qty: formatQty(entry.qty), limit: formatQty(entry.limit_qty) })
                : entry.reference
            }
            trailing={<Pill {...describeUrgency(entry, t)} />}
            onPress={linkTo(entry.record_type, entry.record_id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function describeUrgency({ kind, day_count: count, qty }: AttentionEntry, t: TFunction): { label: string; tone: Tone } {
  switch (kind) {
    case 'low_stock':
      return { label: t('home.low'), tone: 'amber' };
    case 'material_shortage':
      return { label: t('home.partsShort', { count: Number(qty) }), tone: 'amber' };
    case 'non_conformance':
      return { label: t('home.nonConformanceOpen'), tone: 'violet' };
    case 'overdue_maintenance':
      return { label: t('home.daysOverdue', { count }), tone: 'red' };
    default:
      return { label: t('common.daysLate', { count }), tone: 'red' };
  }
}
