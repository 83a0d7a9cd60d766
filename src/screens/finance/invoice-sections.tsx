import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { FactSection } from '@/components/fact-section';
import { FactRow, ListRow, Pill, RowGroup, Section } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDate, formatMoney, formatPercent, formatPrice, formatQty, joinParts } from '@/lib/format';
import type { Invoice } from '@/services/generated';

import { Totals } from './totals';

export function InvoiceLines({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  return (
    <Section title={t('finance.lines')}>
      <RowGroup>
        {invoice.lines.map((line) => (
          <ListRow
            key={line.id}
            title={line.item_name}
            subtitle={joinParts(
              `${formatQty(line.qty, line.unit)} × ${formatPrice(line.price)}`,
              Big(line.discount_pct).gt(0) && t('sales.lines.discountOf', { pct: formatPercent(line.discount_pct, 2) }),
              Big(line.qty_credited).gt(0) && t('finance.invoices.qtyCredited', { qty: formatQty(line.qty_credited) }),
            )}
            value={formatMoney(line.net_amount)}
            hasChevron={false}
            onPress={linkTo('item', line.item_id)}
          />
        ))}
        <Totals document={invoice} />
      </RowGroup>
    </Section>
  );
}

export function InvoiceSettlements({ invoice: { settlements } }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  if (settlements.length === 0) return null;
  return (
    <Section title={t('finance.invoices.settlements')}>
      <RowGroup>
        {settlements.map(({ type, id, reference, date, amount, is_reversed: isReversed }) => (
          <ListRow
            key={id}
            icon={RECORD_ICONS[type]}
            tone={type === 'payment' && !isReversed ? 'green' : 'slate'}
            title={t(type === 'payment' ? 'finance.payments.one' : 'finance.creditNotes.one')}
            subtitle={joinParts(formatDate(date), reference)}
            trailing={isReversed && <Pill tone="slate" label={t('finance.payments.reversed')} />}
            value={isReversed ? undefined : formatMoney(amount)}
            onPress={linkTo(type, id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function InvoiceFacts({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  return (
    <FactSection
      facts={[
        { label: t('finance.salesOrder'), value: invoice.so_number, onPress: linkTo('sales_order', invoice.so_id) },
        { label: t('finance.invoices.customerReference'), value: invoice.customer_reference },
        { label: t('finance.invoices.dueDate'), value: formatDate(invoice.due_date) },
        { label: t('finance.invoices.billingAddress'), value: invoice.billing_address },
      ]}
    />
  );
}

export function InvoiceMargin({ invoice: { order_margin: order } }: { invoice: Invoice }) {
  const { t } = useTranslation();
  if (order?.cost === undefined || order.margin === undefined) return null;
  return (
    <Section title={t('finance.margins.section', { number: order.so_number })} aside={t('finance.beforeTax')}>
      <RowGroup>
        <FactRow label={t('finance.margins.revenue')} value={formatMoney(order.net_amount)} />
        <FactRow label={t('finance.margins.cost')} value={formatMoney(order.cost)} />
        <FactRow
          label={t('finance.margins.margin')}
          value={joinParts(formatPercent(order.margin_pct), formatMoney(order.margin))}
        />
      </RowGroup>
    </Section>
  );
}
