import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { NestedReorderableList, reorderItems } from 'react-native-reorderable-list';

import { Card, Column, Text } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { useSite } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { reorderSchedule, type ScheduleEntry, type ScheduleLoad } from '@/services/generated';
import { queryClient } from '@/services/query-cache';
import { showErrorToast, useCommand } from '@/services/use-command';

import { LoadBar, LoadHeading } from './load-heading';
import { formatLoad } from './schedule-days';
import { LONG_PRESS_MS, ScheduleEntryRow } from './schedule-entry-row';
import { useEntryActions } from './use-entry-actions';

/** The pan starts just after a row's long press, which leaves scrolling and pull to refresh alone. */
const createPanGesture = () => Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS + 20);

/** Keeps a dropped row where it is until the server's order replaces `source`. */
interface PendingOrder {
  source: ScheduleEntry[];
  entries: ScheduleEntry[];
}

export function DayLoadCard({ date, load, canEdit }: { date: string; load: ScheduleLoad; canEdit: boolean }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const site = useSite();
  const [panGesture] = useState(createPanGesture);
  const [pendingOrder, setPendingOrder] = useState<PendingOrder>();
  const entries = pendingOrder?.source === load.entries ? pendingOrder.entries : load.entries;

  const reordering = useCommand(
    (operation_ids: string[], options) =>
      reorderSchedule({
        body: { site_id: site.id, work_centre_id: load.work_centre_id, date, operation_ids },
        ...options,
      }),
    {
      onError: (error) => {
        setPendingOrder(undefined);
        showErrorToast(error);
        void queryClient.invalidateQueries();
      },
    },
  );
  const moveEntry = (fromIndex: number, toIndex: number) => {
    if (reordering.isPending) return;
    const reordered = reorderItems(entries, fromIndex, toIndex);
    setPendingOrder({ source: load.entries, entries: reordered });
    reordering.run(reordered.map(({ operation_id }) => operation_id));
  };
  const entryActions = useEntryActions(entries, canEdit, moveEntry);

  return (
    <Card tone={load.is_overloaded ? 'red' : undefined} style={styles.card}>
      <Column style={[styles.heading, load.is_overloaded && { backgroundColor: tones.red.tile }]}>
        <LoadHeading name={load.work_centre_name} load={load.load_min} capacity={load.capacity_min} />
        {entries.length > 0 && <LoadBar load={load.load_min} capacity={load.capacity_min} />}
        {load.downtime_min > 0 && (
          <Text variant="caption" tone="amber">
            {t('planning.schedule.downtime', { minutes: formatLoad(load.downtime_min) })}
          </Text>
        )}
      </Column>
      {entries.length > 0 && (
        <NestedReorderableList
          data={entries}
          keyExtractor={({ operation_id }) => operation_id}
          scrollEnabled={false}
          shouldUpdateActiveItem
          panGesture={panGesture}
          dragEnabled={!reordering.isPending}
          cellAnimations={CELL_ANIMATIONS}
          onReorder={({ from, to }) => moveEntry(from, to)}
          renderItem={({ item }) => (
            <ScheduleEntryRow
              entry={item}
              isDraggable={canEdit && entries.length > 1}
              onPress={() => entryActions.open(item)}
            />
          )}
        />
      )}
      {entryActions.sheet}
    </Card>
  );
}

/** The dragged row stays opaque and unscaled; its outline marks it. */
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  heading: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
