import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import { formatDate } from '@/lib/format';
import type { InvoiceRow } from '@/services/generated';

/** An invoice turns from amber to red where its aging bucket does. */
const MAX_AMBER_DAYS = 60;

export function InvoiceStatusPill({ invoice }: { invoice: InvoiceRow }) {
  const { t } = useTranslation();
  const count = invoice.days_past_due;
  if (invoice.status === 'paid') {
    const isCredited = Big(invoice.paid_amount).eq(0) && Big(invoice.credited_amount).gt(0);
    return isCredited ? (
      <Pill tone="slate" label={t('finance.invoices.credited')} />
    ) : (
      <Pill tone="green" icon="check" label={t('finance.invoices.paid')} />
    );
  }
  if (count < 0) return <Pill tone="blue" label={t('common.dueOn', { date: formatDate(invoice.due_date) })} />;
  if (count === 0) return <Pill tone="amber" label={t('common.dueToday')} />;
  return <Pill tone={count > MAX_AMBER_DAYS ? 'red' : 'amber'} label={t('finance.invoices.daysOverdue', { count })} />;
}
