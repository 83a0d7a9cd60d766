import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CounterFilter } from '@/components/counter-filter';
import { FilterNotice } from '@/components/filter-notice';
import { RecordList } from '@/components/record-list';
import { ScanButton } from '@/components/scan/scan-button';
import { Screen } from '@/components/screen';
import { StatusFilterButton } from '@/components/status-filter';
import { Button, IconButton, ListRow, RowGroup, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { formatMoney } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { CustomerFilterNotice } from '@/screens/partners/customer-filter-notice';
import type { SalesOrderStatusFilter, SalesOrderSummary } from '@/services/generated';
import { zSalesOrderStatusFilter } from '@/services/generated/zod.gen';
import { useSalesOrders } from '@/services/sales';

import { OrderCard } from './order-card';
import { describeOrderStatus } from './order-status';

const COUNTED_STATUSES = ['open', 'confirmed', 'in_production', 'ready'] as const;

export function OrdersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('so.write');
  const { customerId, status: initialStatus } = useRouteParams<'SalesOrders'>() ?? {};
  const defaultStatus = customerId ? undefined : 'open';
  const [status, setStatus] = useState<SalesOrderStatusFilter | undefined>(initialStatus ?? defaultStatus);
  const search = useSearch();
  // A search from the default filter also finds drafts and finished orders.
  const appliedStatus = search.query && status === 'open' ? undefined : status;
  const query = useSalesOrders({ status: appliedStatus, customer_id: customerId, q: search.query });
  // The summary covers every customer.
  const summary = customerId ? undefined : query.data?.pages[0]?.summary;
  const hasCounter = summary && COUNTED_STATUSES.some((counted) => counted === status);
  const openEditor = () => navigation.navigate('SalesOrderEditor', { customerId });
  const filterOptions = zSalesOrderStatusFilter.options.map((value) => ({
    value,
    label: describeOrderStatus(value).label,
  }));

  return (
    <Screen
      title={t('sales.orders.title')}
      actions={
        <>
          <StatusFilterButton options={filterOptions} value={status} onChange={setStatus} />
          {canWrite && <IconButton icon="plus" label={t('sales.orders.new')} onPress={openEditor} />}
        </>
      }
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('sales.orders.searchPlaceholder')}
        searchAccessory={
          <ScanButton
            isTonal
            title={t('sales.dispatch.scanOrder')}
            types={['sales_order']}
            onScan={({ id }) => navigation.navigate('SalesOrder', { id })}
          />
        }
        isFiltered={status !== 'open' && status !== undefined}
        header={<CustomerFilterNotice customerId={customerId} />}
        filters={
          <>
            {summary && <OrdersSummary summary={summary} status={appliedStatus} onChange={setStatus} />}
            {query.data && status && !hasCounter && (
              <FilterNotice filter={describeOrderStatus(status).label} onClear={() => setStatus(defaultStatus)} />
            )}
          </>
        }
        renderRow={(order) => (
          <OrderCard order={order} onPress={() => navigation.navigate('SalesOrder', { id: order.id })} />
        )}
        empty={{
          icon: RECORD_ICONS.sales_order,
          title: t('sales.orders.emptyTitle'),
          message: t('sales.orders.emptyMessage'),
          actions: canWrite && <Button icon="plus" label={t('sales.orders.new')} onPress={openEditor} />,
        }}
      />
    </Screen>
  );
}

interface OrdersSummaryProps {
  summary: SalesOrderSummary;
  status: SalesOrderStatusFilter | undefined;
  onChange: (status: SalesOrderStatusFilter) => void;
}

function OrdersSummary({ summary, status, onChange }: OrdersSummaryProps) {
  const { t } = useTranslation();
  const options = COUNTED_STATUSES.map((value) => ({
    value,
    count: summary[`${value}_count`],
    ...describeOrderStatus(value),
  }));
  return (
    <>
      <SummaryCard
        icon={RECORD_ICONS.sales_order}
        overline={t('sales.orders.openValue')}
        figure={formatMoney(summary.open_value)}
      >
        <CounterFilter options={options} value={status} onChange={(value) => onChange(value ?? 'open')} />
      </SummaryCard>
      {status === 'open' && summary.draft_count > 0 && (
        <RowGroup>
          <ListRow
            icon="pencil"
            title={t('sales.orders.draftCount', { count: summary.draft_count })}
            onPress={() => onChange('draft')}
          />
        </RowGroup>
      )}
    </>
  );
}
