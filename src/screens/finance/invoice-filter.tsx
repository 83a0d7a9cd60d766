import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/option-sheet';
import { formatMoney, joinParts } from '@/lib/format';
import type { InvoiceFilter } from '@/services/finance';
import type { InvoiceSummary } from '@/services/generated';
import { zAgingBucket } from '@/services/generated/zod.gen';

const VIEWS = ['unpaid', ...zAgingBucket.options, 'paid', 'all'] as const;

export type InvoiceView = (typeof VIEWS)[number];

export function buildInvoiceFilter(view: InvoiceView, searchText: string | undefined): InvoiceFilter {
  // A search in the default view also finds paid invoices.
  if (view === 'all' || (view === 'unpaid' && searchText)) return { q: searchText };
  return view === 'unpaid' || view === 'paid' ? { status: view, q: searchText } : { aging_bucket: view, q: searchText };
}

interface InvoiceFilterSheetProps {
  summary: InvoiceSummary | undefined;
  value: InvoiceView;
  onChange: (view: InvoiceView) => void;
  onClose: () => void;
}

export function InvoiceFilterSheet({ summary, ...props }: InvoiceFilterSheetProps) {
  const { t } = useTranslation();
  const options = VIEWS.map((value) => {
    const total = summary?.aging.find(({ bucket }) => bucket === value);
    return {
      value,
      label: t(`finance.filters.${value}`),
      description:
        total && joinParts(t('finance.invoices.count', { count: total.invoice_count }), formatMoney(total.amount)),
    };
  });
  return <OptionSheet {...props} title={t('finance.filters.title')} options={options} />;
}
