import Big from 'big.js';
import { t } from 'i18next';

import { formatDate, formatMoney, formatNumber, formatPercent, formatQty } from '@/lib/format';
import type { Report, ReportFigure, ReportPoint } from '@/services/generated';
import { zItemType } from '@/services/generated/zod.gen';

export const formatFigure = ({ unit }: Report, { value }: ReportFigure): string =>
  unit === 'money' ? formatMoney(value ?? 0) : formatPercent(value);

/** Returns the figures that a value was computed from, such as "18 of 20 lines". */
export function describeBasis({ name }: Report, { amount, base }: ReportFigure): string | undefined {
  if (Big(base).eq(0)) return undefined;
  switch (name) {
    case 'margins':
      return t('reports.marginBasis', {
        pct: formatPercent(Big(amount).div(base).times(100).toFixed(2)),
        net: formatMoney(base),
      });
    case 'scrap':
      return t('reports.scrapBasis', { scrap: formatQty(amount), total: formatQty(base) });
    case 'stock-value':
      return undefined;
    default:
      return t('reports.lineBasis', { onTime: formatNumber(amount), count: Number(base) });
  }
}

/** Returns the change since the previous period, or undefined if either period has no data. */
export function computeChange({
  unit,
  total,
  previous_total: previous,
}: Report): { sign: number; text: string } | undefined {
  if (total.value === undefined || previous.value === undefined) return undefined;
  const difference = Big(total.value).minus(previous.value);
  const sign = difference.cmp(0);
  const size =
    unit === 'money'
      ? formatMoney(difference.abs())
      : t('reports.points', { value: formatNumber(difference.abs(), 1) });
  return { sign, text: sign === 0 ? t('reports.unchanged') : t(sign > 0 ? 'reports.up' : 'reports.down', { size }) };
}

export function describePoint({ key }: ReportPoint): { name: string; axisLabel: string } {
  const itemType = zItemType.safeParse(key).data;
  if (itemType) return { name: t(`items.types.${itemType}`), axisLabel: t(`items.types.${itemType}`) };
  return { name: formatDate(key, { month: 'long', year: 'numeric' }), axisLabel: formatDate(key, { month: 'short' }) };
}
