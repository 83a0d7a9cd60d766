import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/option-sheet';
import { RecordList } from '@/components/record-list';
import { ScanButton } from '@/components/scan/scan-button';
import { Screen } from '@/components/screen';
import { Button, Counter, CounterRow, IconButton, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan, useSite } from '@/hooks/use-session';
import { formatNumber } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { WorkOrderListSummary } from '@/services/generated';
import { useWorkOrders } from '@/services/production';

import { WorkOrderCard } from './work-order-card';

const FILTERS = ['open', 'late', 'planned', 'active', 'finished', 'cancelled'] as const;
type Filter = (typeof FILTERS)[number];

export function WorkOrdersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('wo.write');
  const [status, setStatus] = useState<Filter>(useRouteParams<'WorkOrders'>()?.status ?? 'open');
  const [isChoosingFilter, setIsChoosingFilter] = useState(false);
  const search = useSearch();
  const query = useWorkOrders({ status, q: search.query });
  const summary = query.data?.pages[0]?.summary;
  const openEditor = () => navigation.navigate('WorkOrderEditor');

  return (
    <Screen
      title={t('production.order.title')}
      actions={
        <>
          <IconButton
            icon="filter-variant"
            label={t('production.order.filter')}
            onPress={() => setIsChoosingFilter(true)}
          />
          {canWrite && <IconButton icon="plus" label={t('production.order.add')} onPress={openEditor} />}
        </>
      }
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('production.order.searchPlaceholder')}
        isFiltered={status !== 'open'}
        searchAccessory={
          <ScanButton
            isTonal
            title={t('production.order.scan')}
            types={['work_order', 'operation']}
            onScan={({ id }) => navigation.navigate('WorkOrder', { id })}
          />
        }
        filters={summary && <OrderCounters summary={summary} status={status} onChange={setStatus} />}
        renderRow={(order) => <WorkOrderCard order={order} />}
        empty={{
          title: t('production.order.emptyTitle'),
          message: t('production.order.emptyMessage'),
          actions: canWrite && <Button icon="plus" label={t('production.order.new')} onPress={openEditor} />,
        }}
      />
      {isChoosingFilter && (
        <OptionSheet
          title={t('production.order.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`production.order.filters.${value}`) }))}
          value={status}
          onChange={setStatus}
          onClose={() => setIsChoosingFilter(false)}
        />
      )}
    </Screen>
  );
}

interface OrderCountersProps {
  summary: WorkOrderListSummary;
  status: Filter;
  onChange: (status: Filter) => void;
}

function OrderCounters({ summary, status, onChange }: OrderCountersProps) {
  const { t } = useTranslation();
  const site = useSite();
  const counters = [
    { filter: 'open', count: summary.open_count, tone: 'blue' },
    { filter: 'planned', count: summary.planned_count, tone: 'slate' },
    { filter: 'active', count: summary.active_count, tone: 'violet' },
    { filter: 'late', count: summary.late_count, tone: summary.late_count > 0 ? 'red' : 'slate' },
  ] as const;
  return (
    <SummaryCard icon={RECORD_ICONS.work_order} overline={site.name} title={t(`production.order.headings.${status}`)}>
      <CounterRow>
        {counters.map(({ filter, count, tone }) => (
          <Counter
            key={filter}
            tone={tone}
            label={t(`production.order.filters.${filter}`)}
            value={formatNumber(count)}
            isSelected={filter === status}
            onPress={() => onChange(filter)}
          />
        ))}
      </CounterRow>
    </SummaryCard>
  );
}
