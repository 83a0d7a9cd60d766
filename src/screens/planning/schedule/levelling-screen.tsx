import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FreshnessNotices } from '@/components/freshness-notices';
import { RecordLoader } from '@/components/record-detail';
import { Footer, Screen, useBottomPadding } from '@/components/screen';
import { StateView } from '@/components/state-view';
import { Button, Column, Counter, CounterRow, SummaryCard } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useCan, useSite } from '@/hooks/use-session';
import { formatDate, formatNumber } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { applyLevelling, type LevelledOrder, type LevellingPlan } from '@/services/generated';
import { useLevellingPlan } from '@/services/planning';
import { showErrorToast, useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import { LevelledOrderCard } from './levelled-order-card';

const FILTERS = [
  { name: 'moved', tone: 'blue', matches: (order: LevelledOrder) => order.is_moved },
  { name: 'late', tone: 'red', matches: (order: LevelledOrder) => order.late_days > 0 },
  { name: 'blocked', tone: 'amber', matches: (order: LevelledOrder) => order.blocking_work_centre_name !== undefined },
] as const;

export function LevellingScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const site = useSite();
  const canWrite = useCan()('wo.write');
  const query = useLevellingPlan();
  const { run, isPending } = useCommand(
    (fingerprint: string, options) => applyLevelling({ body: { site_id: site.id, fingerprint }, ...options }),
    {
      onSuccess: () => {
        navigation.goBack();
        showToast({ message: t('planning.levelling.applied') });
      },
      onError: (error) => {
        showErrorToast(error);
        void query.refetch();
      },
    },
  );
  return (
    <RecordLoader title={t('planning.levelling.title')} query={query}>
      {(plan) => (
        <Screen title={t('planning.levelling.title')}>
          <PlanList plan={plan} query={query} />
          {canWrite && plan.moved_count > 0 && (
            <Footer>
              <Button
                icon="check"
                label={t('planning.levelling.apply', { count: plan.moved_count })}
                isPending={isPending}
                onPress={() => run(plan.fingerprint)}
              />
            </Footer>
          )}
        </Screen>
      )}
    </RecordLoader>
  );
}

function PlanList({ plan, query }: { plan: LevellingPlan; query: UseQueryResult<LevellingPlan, unknown> }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomPadding();
  const [selected, setSelected] = useState<(typeof FILTERS)[number]>();
  const heading =
    plan.blocked_count > 0
      ? t('planning.levelling.partly')
      : t('planning.levelling.heading', { count: plan.overload_count });
  const header = (
    <Column style={styles.row}>
      <FreshnessNotices query={query} />
      <SummaryCard
        icon="chart-gantt"
        overline={t('planning.levelling.overline')}
        title={heading}
        subtitle={plan.end_date && t('planning.levelling.ends', { date: formatDate(plan.end_date) })}
      >
        <CounterRow>
          {FILTERS.map((filter) => {
            const count = plan[`${filter.name}_count`];
            return (
              <Counter
                key={filter.name}
                label={t(`planning.levelling.filters.${filter.name}`)}
                value={formatNumber(count)}
                tone={count > 0 ? filter.tone : 'slate'}
                isSelected={filter === selected}
                onPress={count > 0 ? () => setSelected(filter === selected ? undefined : filter) : undefined}
              />
            );
          })}
        </CounterRow>
      </SummaryCard>
    </Column>
  );
  return (
    <FlashList
      data={selected ? plan.orders.filter(selected.matches) : plan.orders}
      keyExtractor={({ wo_id }) => wo_id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <LevelledOrderCard order={item} />
        </View>
      )}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.list, paddingBottom }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StateView
          icon="check"
          title={t('planning.levelling.emptyTitle')}
          message={t('planning.levelling.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  row: { paddingBottom: spacing.sm },
});
