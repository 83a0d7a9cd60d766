import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { OptionSheet } from '@/components/option-sheet';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, Notice, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { type InvoiceFilter, useInvoices } from '@/services/finance';
import type { InvoiceRow } from '@/services/generated';
import { zAgingBucket } from '@/services/generated/zod.gen';
import { usePartner } from '@/services/partners';

import { AgingCard } from './aging-card';
import { AmountCard } from './amount-card';
import { ExportSheet } from './export-sheet';
import { InvoiceStatusPill } from './invoice-status';

const VIEWS = ['unpaid', ...zAgingBucket.options, 'paid', 'all'] as const;
type InvoiceView = (typeof VIEWS)[number];

function buildFilter(view: InvoiceView, searchText: string | undefined): InvoiceFilter {
  // A search in the default view also finds paid invoices.
  if (view === 'all' || (view === 'unpaid' && searchText)) return { q: searchText };
  return view === 'unpaid' || view === 'paid' ? { status: view, q: searchText } : { aging_bucket: view, q: searchText };
}

export function FinanceScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('invoice.write');
  const customerId = useRouteParams<'Finance'>()?.customerId;
  const customerName = usePartner(customerId).data?.name;
  const [view, setView] = useState<InvoiceView>('unpaid');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const search = useSearch();
  const query = useInvoices({ ...buildFilter(view, search.query), customer_id: customerId });
  const summary = query.data?.pages[0]?.summary;
  const openUninvoicedOrders = () => navigation.navigate('UninvoicedOrders');

  const header = summary && (
    <>
      <AgingCard
        summary={summary}
        selectedBucket={view}
        onSelect={(bucket) => setView(bucket === view ? 'unpaid' : bucket)}
      />
      {view !== 'unpaid' && (
        <Notice
          tone="blue"
          icon="filter-variant"
          message={t('finance.filters.showing', { filter: t(`finance.filters.${view}`) })}
          action={<Button variant="text" label={t('finance.filters.clear')} onPress={() => setView('unpaid')} />}
        />
      )}
      {view === 'unpaid' && summary.uninvoiced_order_count > 0 && (
        <RowGroup>
          <ListRow
            icon={RECORD_ICONS.shipment}
            tone="green"
            title={t('finance.uninvoiced.count', { count: summary.uninvoiced_order_count })}
            onPress={openUninvoicedOrders}
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <Screen
      title={customerName ?? t('finance.title')}
      actions={
        <>
          {canWrite && <IconButton icon="plus" label={t('finance.invoices.new')} onPress={openUninvoicedOrders} />}
          <FinanceMenu customerId={customerId} />
        </>
      }
    >
      <RecordList
        query={query}
        header={header}
        search={search}
        searchPlaceholder={t('finance.invoices.searchPlaceholder')}
        searchAccessory={
          <IconButton
            isTonal
            icon="filter-variant"
            label={t('finance.filters.open')}
            onPress={() => setIsFilterOpen(true)}
          />
        }
        isFiltered={view !== 'unpaid'}
        renderRow={(row) => <InvoiceCard invoice={row} onPress={() => navigation.push('Invoice', { id: row.id })} />}
        empty={{
          icon: RECORD_ICONS.invoice,
          title: t('finance.invoices.emptyTitle'),
          message: t('finance.invoices.emptyMessage'),
          actions: (
            <>
              {canWrite && (
                <Button icon="plus" label={t('finance.invoices.invoiceAnOrder')} onPress={openUninvoicedOrders} />
              )}
              <Button variant="text" label={t('finance.filters.all')} onPress={() => setView('all')} />
            </>
          ),
        }}
      />
      {isFilterOpen && (
        <OptionSheet
          title={t('finance.filters.title')}
          options={VIEWS.map((value) => ({ value, label: t(`finance.filters.${value}`) }))}
          value={view}
          onChange={setView}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}

function InvoiceCard({ invoice, onPress }: { invoice: InvoiceRow; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <AmountCard
      customerName={invoice.customer_name}
      amount={invoice.status === 'paid' ? invoice.amount : invoice.open_amount}
      subtitle={joinParts(invoice.number, invoice.status === 'partial' && t('finance.invoices.partPaid'))}
      pill={<InvoiceStatusPill invoice={invoice} />}
      onPress={onPress}
    />
  );
}

function FinanceMenu({ customerId }: { customerId?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <ActionMenu
        actions={[
          can('invoice.write') && {
            icon: 'cash-plus',
            label: t('finance.payments.record'),
            onPress: () => navigation.navigate('PaymentEditor', { customerId }),
          },
          {
            icon: RECORD_ICONS.payment,
            label: t('finance.payments.title'),
            onPress: () => navigation.navigate('Payments'),
          },
          {
            icon: RECORD_ICONS.credit_note,
            label: t('finance.creditNotes.title'),
            onPress: () => navigation.navigate('CreditNotes'),
          },
          can('cost.read') && {
            icon: 'chart-line',
            label: t('finance.margins.title'),
            onPress: () => navigation.navigate('OrderMargins'),
          },
          { icon: 'file-export', label: t('finance.export.title'), onPress: () => setIsExporting(true) },
        ]}
      />
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </>
  );
}
