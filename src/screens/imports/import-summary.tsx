import { useTranslation } from 'react-i18next';

import { Counter, CounterRow, Notice, SummaryCard } from '@/components/ui';
import { formatNumber, formatQty, joinParts } from '@/lib/format';
import type { ImportReport } from '@/services/generated';

const COUNTERS = [
  { name: 'created', tone: 'green' },
  { name: 'updated', tone: 'blue' },
  { name: 'unchanged', tone: 'slate' },
] as const;

export function ImportSummary({ fileName, report }: { fileName: string; report: ImportReport }) {
  const { t } = useTranslation();
  const { row_count, qty_total, merged_count, skipped_count, error_count } = report;
  const subtitle = joinParts(
    t('imports.rows', { count: row_count, total: formatNumber(row_count) }),
    merged_count > 0 && t('imports.merged', { total: formatNumber(merged_count) }),
    skipped_count > 0 && t('imports.skipped', { total: formatNumber(skipped_count) }),
    qty_total && error_count === 0 && t('imports.qtyTotal', { qty: formatQty(qty_total) }),
  );
  return (
    <SummaryCard icon="file-table" overline={t('imports.preview')} title={fileName} subtitle={subtitle}>
      {error_count > 0 ? (
        <Notice
          tone="red"
          message={t('imports.problemCount', { count: error_count, total: formatNumber(error_count) })}
        />
      ) : (
        <CounterRow>
          {COUNTERS.map(({ name, tone }) => {
            const count = report[`${name}_count`];
            return (
              <Counter
                key={name}
                label={t(`imports.counts.${name}`)}
                value={formatNumber(count)}
                tone={count > 0 ? tone : 'slate'}
              />
            );
          })}
        </CounterRow>
      )}
      {error_count + report.created_count + report.updated_count === 0 && (
        <Notice tone="green" message={t('imports.nothingToChange')} />
      )}
    </SummaryCard>
  );
}
