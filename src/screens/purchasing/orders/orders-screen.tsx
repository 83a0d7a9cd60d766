import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { ScanButton } from '@/components/scan/scan-button';
import { Screen } from '@/components/screen';
import { StatusFilterButton } from '@/components/status-filter';
import { Button, IconButton, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { formatMoney } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { PurchaseOrderStatusFilter } from '@/services/generated';
import { zPurchaseOrderStatus } from '@/services/generated/zod.gen';
import { usePurchaseOrders } from '@/services/purchasing';

import { OrderCard } from '../order-card';
import { OrderCounters } from '../order-counters';
import { describeStatus } from '../order-status';

const FILTERS = ['open', ...zPurchaseOrderStatus.options] as const;

export function OrdersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const canWrite = can('po.write');
  const [chosenStatus, setStatus] = useState<PurchaseOrderStatusFilter | undefined>('open');
  const search = useSearch();
  // A search from the default filter also finds finished orders.
  const status = search.query && chosenStatus === 'open' ? undefined : chosenStatus;
  const query = usePurchaseOrders({ status, q: search.query });
  const summary = query.data?.pages[0]?.summary;
  const openOrder = ({ id }: { id: string }) => navigation.push('PurchaseOrder', { id });
  const createProps = {
    icon: 'plus',
    label: t('purchasing.orders.new'),
    onPress: () => navigation.navigate('PurchaseOrderEditor'),
  } as const;

  const header = summary && (status !== 'open' || summary.open_count > 0) && (
    <SummaryCard
      icon={RECORD_ICONS.purchase_order}
      overline={t('purchasing.orders.onOrder')}
      figure={
        summary.open_value
          ? formatMoney(summary.open_value)
          : t('purchasing.orders.orderCount', { count: summary.receivable_count })
      }
    >
      <OrderCounters
        summary={summary}
        statuses={['open', 'draft', 'due_today', 'late']}
        selected={status}
        onSelect={setStatus}
      />
    </SummaryCard>
  );

  return (
    <Screen
      title={t('purchasing.orders.title')}
      actions={
        <>
          <StatusFilterButton<PurchaseOrderStatusFilter>
            options={FILTERS.map((value) => ({ value, label: describeStatus(value).label }))}
            value={chosenStatus}
            onChange={setStatus}
          />
          {canWrite && <IconButton {...createProps} />}
        </>
      }
    >
      <RecordList
        query={query}
        header={header}
        search={search}
        searchPlaceholder={t('purchasing.searchPlaceholder')}
        searchAccessory={
          <ScanButton isTonal title={t('purchasing.orders.scan')} types={['purchase_order']} onScan={openOrder} />
        }
        isFiltered={status !== undefined && status !== 'open'}
        renderRow={(order) => <OrderCard order={order} onPress={() => openOrder(order)} />}
        empty={{
          icon: RECORD_ICONS.purchase_order,
          title: t('purchasing.orders.emptyTitle'),
          message: t('purchasing.orders.emptyMessage'),
          actions: (
            <>
              {canWrite && <Button {...createProps} />}
              {can('mrp.read') && (
                <Button
                  variant="text"
                  icon={RECORD_ICONS.mrp_run}
                  label={t('purchasing.orders.openMrp')}
                  onPress={() => navigation.navigate('Mrp')}
                />
              )}
            </>
          ),
        }}
      />
    </Screen>
  );
}
