import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CounterFilter } from '@/components/counter-filter';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, Card, IconButton, Pill, Row, SummaryCard, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { spacing } from '@/constants/metrics';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { getSiteDate } from '@/lib/dates';
import { formatDate, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { NonConformance, NonConformanceStatus } from '@/services/generated';
import { useNonConformances } from '@/services/quality';

import { DispositionPill } from './disposition-pill';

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
  return (
    <Card onPress={() => navigation.navigate('NonConformance', { id: nonConformance.id })} style={styles.card}>
      <Row>
        <Text weight="semibold" numberOfLines={2} style={styles.fill}>
          {nonConformance.item_name ?? nonConformance.description}
        </Text>
        {Big(nonConformance.qty).gt(0) && (
          <Text weight="bold" isNumeric>
            {formatQty(nonConformance.qty, nonConformance.unit)}
          </Text>
        )}
      </Row>
      {nonConformance.item_name ? (
        <Text variant="meta" numberOfLines={2}>
          {nonConformance.description}
        </Text>
      ) : null}
      <Row gap="xs">
        <Text variant="meta" color="textSecondary" style={styles.fill}>
          {joinParts(nonConformance.number, formatDate(getSiteDate(nonConformance.created_at)))}
        </Text>
        {nonConformance.is_recall && <Pill tone="amber" label={t('quality.recall.one')} />}
        <DispositionPill nonConformance={nonConformance} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, gap: spacing.xs },
  fill: { flex: 1 },
});
