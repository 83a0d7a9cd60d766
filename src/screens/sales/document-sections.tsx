import Big from 'big.js';
import { t } from 'i18next';

import { FactRow, RowGroup, Section } from '@/components/ui';
import { formatMoney, formatPercent, formatPrice, formatQty, joinParts } from '@/lib/format';
import type { Quote, QuoteLine, SalesOrder } from '@/services/generated';

/** Returns "10 × $2.50 · 5% off". */
export function describeLineTerms({ qty, price, discount_pct: discount }: QuoteLine): string {
  return joinParts(
    `${formatQty(qty)} × ${formatPrice(price)}`,
    Big(discount).gt(0) && t('sales.lines.discountOf', { pct: formatPercent(discount, 2) }),
  );
}

/** Returns the margin's share of the revenue, which is cost plus margin, or undefined without revenue. */
export function computeMarginPct(cost: string, margin: string): Big | undefined {
  const revenue = Big(cost).plus(margin);
  return revenue.eq(0) ? undefined : Big(margin).div(revenue).times(100);
}

/** The cost and margin rows of a document or line. There are none for a role that may not see costs. */
export function listMarginRows({ cost, margin }: { cost?: string; margin?: string }) {
  if (cost === undefined || margin === undefined) return [];
  const marginText = joinParts(formatMoney(margin), formatPercent(computeMarginPct(cost, margin)));
  return [
    <FactRow key="cost" label={t('sales.amounts.cost')} value={formatMoney(cost)} />,
    <FactRow key="margin" label={t('sales.amounts.margin')} value={marginText} />,
  ];
}

/** Shows what a document has beyond its net total: tax, cost and margin. */
export function DocumentAmounts({ document }: { document: Quote | SalesOrder }) {
  const taxes = document.taxes.filter(({ tax }) => Big(tax).gt(0));
  if (taxes.length === 0 && document.cost === undefined) return null;
  return (
    <Section title={t('sales.amounts.title')}>
      <RowGroup>
        {taxes.length > 0 && <FactRow label={t('sales.lines.totalBeforeTax')} value={formatMoney(document.total)} />}
        {taxes.map(({ rate_pct: rate, tax }) => (
          <FactRow
            key={rate}
            label={t('sales.amounts.tax', { rate: formatPercent(rate, 6) })}
            value={formatMoney(tax)}
          />
        ))}
        {taxes.length > 0 && <FactRow label={t('sales.amounts.gross')} value={formatMoney(document.gross_total)} />}
        {listMarginRows(document)}
      </RowGroup>
    </Section>
  );
}
