import { FlashList } from '@shopify/flash-list';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordLoader } from '@/components/record-detail';
import { Footer, Screen } from '@/components/screen';
import { OfflineBanner, StateView } from '@/components/state-view';
import { Button, Column, Counter, CounterRow, ListRow, Pill, RowGroup, SummaryCard, Text } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { useCan, useSite } from '@/hooks/use-session';
import { getToday } from '@/lib/dates';
import { formatDate, formatNumber } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { applyLevelling, type LevelledOrder, type LevellingPlan } from '@/services/generated';
import { useLevellingPlan } from '@/services/planning';
import { showErrorToast, useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

const FILTERS = [
  { name: 'moved', tone: 'blue', matches: (order: LevelledOrder) => order.is_moved },
  { name: 'late', tone: 'red', matches: (order: LevelledOrder) => order.late_days > 0 },
  { name: 'blocked', tone: 'amber', matches: (order: LevelledOrder) => order.blocking_work_centre_name !== undefined },
] as const;

export function LevellingScreen() {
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
          <PlanList plan={plan} updatedAt={query.dataUpdatedAt} />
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

function PlanList({ plan, updatedAt }: { plan: LevellingPlan; updatedAt: number }) {
  const [selected, setSelected] = useState<(typeof FILTERS)[number]>();
  const heading =
    plan.blocked_count > 0
      ? t('planning.levelling.partly')
      : t('planning.levelling.heading', { count: plan.overload_count });
  const header = (
    <Column style={styles.row}>
      <OfflineBanner updatedAt={updatedAt} />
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
      renderItem={({ item }) => <OrderCard order={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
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

function describeStart({ start_date, previous_start_date, blocking_work_centre_name: name }: LevelledOrder): string {
  const dates = { start: formatDate(start_date), previous: formatDate(previous_start_date) };
  if (name) return t('planning.levelling.blocked', { name });
  if (start_date !== previous_start_date) return t('planning.levelling.movedDates', dates);
  return t(start_date < getToday() ? 'planning.levelling.started' : 'planning.levelling.sameStart', dates);
}

function OrderCard({ order }: { order: LevelledOrder }) {
  const navigation = useAppNavigation();
  const outcome = (
    <Column gap="xs" align="flex-end">
      {order.late_days > 0 ? (
        <Pill tone="red" label={t('common.daysLate', { count: order.late_days })} />
      ) : (
        <Pill tone="green" label={t('planning.levelling.onTime')} />
      )}
      <Text variant="caption" weight="regular" color="textSecondary">
        {t('planning.levelling.end', { date: formatDate(order.end_date) })}
      </Text>
    </Column>
  );
  return (
    <View style={styles.row}>
      <RowGroup>
        <ListRow
          title={order.item_name}
          subtitle={`${order.number}\n${describeStart(order)}`}
          trailing={!order.blocking_work_centre_name && outcome}
          onPress={() => navigation.navigate('WorkOrder', { id: order.wo_id })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  row: { paddingBottom: spacing.sm },
});
