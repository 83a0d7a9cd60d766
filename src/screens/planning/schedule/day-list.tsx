import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type RefreshControlProps, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { useBottomPadding } from '@/components/screen';
import { Column, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { useAppNavigation } from '@/navigation/hooks';
import type { ScheduleDay, ScheduleEntry, ScheduleLoad } from '@/services/generated';

import { EntrySheet } from './entry-sheet';
import { LoadBar, LoadHeading } from './load-heading';
import { formatLoad } from './schedule-days';
import { LONG_PRESS_MS, ScheduleEntryRow } from './schedule-entry-row';
import { useDayRows, useStartChange } from './use-schedule-commands';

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
  const navigation = useAppNavigation();
  const paddingBottom = useBottomPadding();
  const [panGesture] = useState(createPanGesture);
  const [openOperationId, setOpenOperationId] = useState<string>();
  const { rows, moveRow, isReordering } = useDayRows(day);
  const startChange = useStartChange();
  const openRow = rows.find(({ entry }) => entry && entry.operation_id === openOperationId);
  const openEntry = openRow?.entry;
  const pressEntry = ({ operation_id, wo_id }: ScheduleEntry) =>
    canEdit ? setOpenOperationId(operation_id) : navigation.navigate('WorkOrder', { id: wo_id });

  return (
    <>
      <ReorderableList
        data={rows}
        keyExtractor={({ load, entry }) => entry?.operation_id ?? load.work_centre_id}
        shouldUpdateActiveItem
        panGesture={panGesture}
        dragEnabled={!isReordering}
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
              onPress={() => pressEntry(entry)}
            />
          ) : (
            <CardHeading load={load} />
          )
        }
      />
      {openEntry && (
        <EntrySheet
          entry={openEntry}
          load={openRow.load}
          onMove={(offset) => moveRow(openRow, offset)}
          onChangeStart={(date) => startChange.run({ entry: openEntry, date })}
          onClose={() => setOpenOperationId(undefined)}
        />
      )}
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
