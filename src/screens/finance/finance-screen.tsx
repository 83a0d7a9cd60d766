import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterNotice } from '@/components/filter-notice';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { formatMoney, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { CustomerFilterNotice } from '@/screens/partners/customer-filter-notice';
import { useInvoices } from '@/services/finance';
import type { InvoiceRow, InvoiceSummary } from '@/services/generated';

import { AgingCard } from './aging-card';
import { AmountCard } from './amount-card';
import { FinanceMenu } from './finance-menu';
import { buildInvoiceFilter, InvoiceFilterSheet, type InvoiceView } from './invoice-filter';
import { InvoiceStatusPill } from './invoice-status';

export function FinanceScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('invoice.write');
  const customerId = useRouteParams<'Finance'>()?.customerId;
  const [view, setView] = useState<InvoiceView>('unpaid');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const search = useSearch();
  const query = useInvoices({ ...buildInvoiceFilter(view, search.query), customer_id: customerId });
  const summary = query.data?.pages[0]?.summary;
  const openUninvoicedOrders = () => navigation.navigate('UninvoicedOrders');

  const header = summary && (
    <>
      <CustomerFilterNotice customerId={customerId} />
      {Big(summary.open_amount).gt(0) && <AgingCard summary={summary} onPress={() => setIsFilterOpen(true)} />}
      {view === 'unpaid' ? (
        <PendingWork summary={summary} customerId={customerId} />
      ) : (
        <FilterNotice filter={t(`finance.filters.${view}`)} onClear={() => setView('unpaid')} />
      )}
    </>
  );

  return (
    <Screen
      title={t('finance.title')}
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
        <InvoiceFilterSheet summary={summary} value={view} onChange={setView} onClose={() => setIsFilterOpen(false)} />
      )}
    </Screen>
  );
}

/** Links to the shipped orders that await an invoice, and to the payments that hold credit. */
function PendingWork({ summary, customerId }: { summary: InvoiceSummary; customerId?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      {summary.uninvoiced_order_count > 0 && (
        <ListRow
          icon={RECORD_ICONS.shipment}
          tone="green"
          title={t('finance.uninvoiced.count', { count: summary.uninvoiced_order_count })}
          onPress={() => navigation.navigate('UninvoicedOrders')}
        />
      )}
      {Big(summary.customer_credit).gt(0) && (
        <ListRow
          icon="wallet"
          tone="cyan"
          title={t('finance.aging.credit', { amount: formatMoney(summary.customer_credit) })}
          onPress={() => navigation.navigate('Payments', { customerId, status: 'unallocated' })}
        />
      )}
    </RowGroup>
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
