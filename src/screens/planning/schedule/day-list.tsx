import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { useBottomPadding } from '@/components/screen';
import { Column, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/metrics';
import { useSite } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { reorderSchedule, type ScheduleDay, type ScheduleLoad } from '@/services/generated';
import { queryClient } from '@/services/query-cache';
import { showErrorToast, useCommand } from '@/services/use-command';

import { type DayRow, listDayRows, moveEntry } from './day-rows';
import { LoadBar, LoadHeading } from './load-heading';
import { formatLoad } from './schedule-days';
import { LONG_PRESS_MS, ScheduleEntryRow } from './schedule-entry-row';
import { useEntryActions } from './use-entry-actions';

/** The pan starts just after a row's long press, which leaves scrolling and pull to refresh alone. */
const createPanGesture = () => Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS + 20);

/** The dragged row stays opaque and unscaled; its outline marks it. */
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

interface DayListProps {
  day: ScheduleDay;
  canEdit: boolean;
  header: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
}

/** The work of one day as a card per work centre. It is one list, and a row cannot leave its card. */
export function DayList({ day, canEdit, header, refreshControl }: DayListProps) {
  const site = useSite();
  const paddingBottom = useBottomPadding();
  const [panGesture] = useState(createPanGesture);
  // Keeps a dropped row where it is until a refetch replaces the day.
  const [pending, setPending] = useState<{ day: ScheduleDay; load: ScheduleLoad }>();
  const pendingLoad = pending?.day === day ? pending.load : undefined;
  const rows = listDayRows(
    day.loads.map((load) => (load.work_centre_id === pendingLoad?.work_centre_id ? pendingLoad : load)),
  );

  const reordering = useCommand(
    ({ work_centre_id, entries }: ScheduleLoad, options) => {
      const operation_ids = entries.map(({ operation_id }) => operation_id);
      return reorderSchedule({ body: { site_id: site.id, work_centre_id, date: day.date, operation_ids }, ...options });
    },
    {
      onError: (error) => {
        setPending(undefined);
        showErrorToast(error);
        void queryClient.invalidateQueries();
      },
    },
  );
  const moveRow = (row: DayRow | undefined, offset: number) => {
    if (!row?.entry || reordering.isPending) return;
    const load = moveEntry(row.load, row.entry, offset);
    setPending({ day, load });
    reordering.run(load);
  };
  const entryActions = useEntryActions(rows, canEdit, moveRow);

  return (
    <>
      <ReorderableList
        data={rows}
        keyExtractor={({ load, entry }) => entry?.operation_id ?? load.work_centre_id}
        shouldUpdateActiveItem
        panGesture={panGesture}
        dragEnabled={!reordering.isPending}
        cellAnimations={CELL_ANIMATIONS}
        onReorder={({ from, to }) => moveRow(rows[from], to - from)}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={header}
        renderItem={({ item: { load, entry } }) =>
          entry ? (
            <ScheduleEntryRow
              entry={entry}
              isLast={entry === load.entries.at(-1)}
              isOverloaded={load.is_overloaded}
              isDraggable={canEdit && load.entries.length > 1}
              onPress={() => entryActions.open(entry)}
            />
          ) : (
            <CardHeading load={load} />
          )
        }
      />
      {entryActions.sheet}
    </>
  );
}

function CardHeading({ load }: { load: ScheduleLoad }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const isIdle = load.entries.length === 0;
  const surface = load.is_overloaded
    ? { backgroundColor: tones.red.tile, borderColor: tones.red.outline }
    : { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <View style={styles.gap}>
      <Column style={[styles.heading, !isIdle && styles.joined, surface]}>
        <LoadHeading name={load.work_centre_name} load={load.load_min} capacity={load.capacity_min} />
        {!isIdle && <LoadBar load={load.load_min} capacity={load.capacity_min} />}
        {load.downtime_min > 0 && (
          <Text variant="caption" tone="amber">
            {t('planning.schedule.downtime', { minutes: formatLoad(load.downtime_min) })}
          </Text>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  gap: { paddingTop: 10 },
  heading: { paddingHorizontal: 14, paddingVertical: spacing.md, borderWidth: 1, borderRadius: radii.card },
  joined: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
