import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { usePendingPostings } from '@/hooks/use-posting';
import { useCan, useSite } from '@/hooks/use-session';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { getCachedQueueWorkCentres, getCachedWorkOrder, useQueuedOperations } from '@/services/production';

import { projectQueuedOperation } from '../projection';
import { ChoiceChip } from './choice-chip';
import { QueueCard } from './queue-card';
import { ALL_QUEUES, MY_QUEUE, useQueueChoice } from './queue-choice';
import { TravellerScanButton } from './traveller-scan-button';

/** Keeps the tabs before the selected one in view. */
const TAB_SCROLL_MARGIN = 160;

export function ShopFloorScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const site = useSite();
  const canPlan = useCan()('wo.write');
  const linkedId = useRouteParams<'ShopFloor'>()?.workCentreId;
  const rememberedQueue = useQueueChoice((choice) => choice.queue);
  const queue = linkedId ?? rememberedQueue;
  const query = useQueuedOperations({
    mine: queue === MY_QUEUE || undefined,
    work_centre_id: queue === MY_QUEUE || queue === ALL_QUEUES ? undefined : queue,
  });
  const bookings = usePendingPostings('operation_log', undefined, query.dataUpdatedAt);
  // A queue that fails to load keeps the tabs to the others.
  const workCentres = query.data?.pages[0]?.work_centres ?? getCachedQueueWorkCentres(site.id);

  const choices = [
    { id: MY_QUEUE, name: t('production.shopFloor.mine') },
    { id: ALL_QUEUES, name: t('common.all') },
    ...(workCentres ?? []),
  ];
  // The remembered work centre can be archived, or belong to another site.
  const isRememberedQueueMissing = workCentres !== undefined && choices.every(({ id }) => id !== rememberedQueue);
  useEffect(() => {
    if (isRememberedQueueMissing) useQueueChoice.setState({ queue: ALL_QUEUES });
  }, [isRememberedQueueMissing]);

  const chooseQueue = (id: string) => {
    useQueueChoice.setState({ queue: id });
    if (linkedId) navigation.setParams({ workCentreId: undefined });
  };

  return (
    <Screen
      isLarge
      title={t('production.shopFloor.title')}
      actions={<TravellerScanButton onScan={(params) => navigation.navigate('Operation', params)} />}
    >
      <QueueTabs choices={choices} selectedId={queue} onChange={chooseQueue} />
      <RecordList
        query={query}
        getKey={({ operation }) => operation.id}
        renderRow={(row) => <QueueCard row={projectQueuedOperation(row, bookings, getCachedWorkOrder(row.wo_id))} />}
        empty={{
          icon: 'check-bold',
          title: t('production.shopFloor.emptyTitle'),
          message: t(
            queue === MY_QUEUE ? 'production.shopFloor.emptyMineMessage' : 'production.shopFloor.emptyMessage',
          ),
          actions: canPlan && queue !== MY_QUEUE && (
            <Button
              icon="plus"
              label={t('production.order.new')}
              onPress={() => navigation.navigate('WorkOrderEditor')}
            />
          ),
        }}
      />
    </Screen>
  );
}

interface QueueTabsProps {
  choices: { id: string; name: string }[];
  selectedId: string;
  onChange: (id: string) => void;
}

function QueueTabs({ choices, selectedId, onChange }: QueueTabsProps) {
  const scrollRef = useRef<ScrollView>(null);
  const revealTab = (x: number) =>
    scrollRef.current?.scrollTo({ x: Math.max(x - TAB_SCROLL_MARGIN, 0), animated: false });
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.tabRow}
    >
      {choices.map(({ id, name }) => (
        <View key={id} onLayout={({ nativeEvent }) => id === selectedId && revealTab(nativeEvent.layout.x)}>
          <ChoiceChip role="tab" label={name} isSelected={id === selectedId} onPress={() => onChange(id)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 0, flexShrink: 0 },
  tabRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs, gap: spacing.sm },
});
