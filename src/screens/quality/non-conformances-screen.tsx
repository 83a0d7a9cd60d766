import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CounterFilter } from '@/components/counter-filter';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, Pill, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { getSiteDate } from '@/lib/dates';
import { formatDate, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { NonConformance, NonConformanceStatus } from '@/services/generated';
import { useNonConformances } from '@/services/quality';

import { DispositionPill } from './disposition-pill';
import { QualityCard } from './quality-card';

const FILTERS = [
  { value: 'open', tone: 'red' },
  { value: 'closed', tone: 'green' },
] as const;

export function NonConformancesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('quality.write');
  const [status, setStatus] = useState<NonConformanceStatus | undefined>('open');
  const search = useSearch();
  const query = useNonConformances({ status, q: search.query });
  const summary = query.data?.pages[0]?.summary;
  const openEditor = () => navigation.navigate('NonConformanceEditor');

  return (
    <Screen
      title={t('quality.nonConformances.title')}
      actions={canWrite && <IconButton icon="plus" label={t('quality.nonConformances.add')} onPress={openEditor} />}
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('quality.nonConformances.search')}
        isFiltered={status === 'closed'}
        filters={
          summary && (
            <SummaryCard
              icon={RECORD_ICONS.non_conformance}
              overline={t('quality.title')}
              title={t('quality.nonConformances.openCount', { count: summary.open_count })}
            >
              <CounterFilter
                options={FILTERS.map(({ value, tone }) => ({
                  value,
                  tone,
                  label: t(`quality.nonConformances.statuses.${value}`),
                  count: summary[`${value}_count`],
                }))}
                value={status}
                onChange={setStatus}
              />
            </SummaryCard>
          )
        }
        renderRow={(nonConformance) => <NonConformanceCard nonConformance={nonConformance} />}
        empty={{
          icon: 'check',
          title: t('quality.nonConformances.emptyTitle'),
          message: t('quality.nonConformances.emptyMessage'),
          actions: canWrite && <Button icon="plus" label={t('quality.nonConformances.add')} onPress={openEditor} />,
        }}
      />
    </Screen>
  );
}

function NonConformanceCard({ nonConformance }: { nonConformance: NonConformance }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, number, item_name: itemName, description, qty } = nonConformance;
  return (
    <QualityCard
      title={itemName ?? description}
      qtyText={Big(qty).gt(0) ? formatQty(qty, nonConformance.unit) : undefined}
      description={itemName && description}
      reference={joinParts(number, formatDate(getSiteDate(nonConformance.created_at)))}
      onPress={() => navigation.navigate('NonConformance', { id })}
    >
      {nonConformance.is_recall && <Pill tone="amber" label={t('quality.recall.one')} />}
      <DispositionPill nonConformance={nonConformance} />
    </QualityCard>
  );
}
