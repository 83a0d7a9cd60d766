import { t } from 'i18next';
import differenceBy from 'lodash/differenceBy';

import { formatDate, formatPercent, formatPrice, formatQty } from '@/lib/format';

import type { PricedLineValues } from './line-values';

/** Words how the stored lines of a document changed, one sentence per change. */
export function describeLineChanges(previous: PricedLineValues[], latest: PricedLineValues[]): string[] {
  const removed = differenceBy(previous, latest, 'id').map(({ item }) =>
    t('sales.lines.changes.removed', { item: item.name }),
  );
  const addedOrEdited = latest.flatMap((line) => {
    const before = previous.find(({ id }) => id === line.id);
    if (before) return describeEdits(before, line);
    return t('sales.lines.changes.added', { item: line.item.name, qty: formatQty(line.qty, line.item.unit) });
  });
  return [...addedOrEdited, ...removed];
}

function describeEdits(before: PricedLineValues, after: PricedLineValues): string[] {
  const formatters = {
    qty: (qty: string) => formatQty(qty, after.item.unit),
    price: (price: string) => formatPrice(price || 0),
    discount_pct: (pct: string) => formatPercent(pct || 0),
    tax_rate_pct: (pct: string) => formatPercent(pct || 0),
    date: (date: string) => (date ? formatDate(date) : t('sales.lines.sameDate')),
  };
  return (['qty', 'price', 'discount_pct', 'tax_rate_pct', 'date'] as const)
    .filter((field) => before[field] !== after[field])
    .map((field) =>
      t(`sales.lines.changes.${field}`, {
        item: after.item.name,
        from: formatters[field](before[field]),
        to: formatters[field](after[field]),
      }),
    );
}
