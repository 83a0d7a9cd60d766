import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { Column, Icon, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { joinParts } from '@/lib/format';
import type { ScheduleEntry } from '@/services/generated';

import { describeWork, formatLoad } from './schedule-days';

export const LONG_PRESS_MS = 250;

interface ScheduleEntryRowProps {
  entry: ScheduleEntry;
  /** The last row closes its work centre's card, whose outline is red if isOverloaded. */
  isLast: boolean;
  isOverloaded: boolean;
  isDraggable: boolean;
  onPress: () => void;
}

/** A row of a reorderable list. Holding it starts a drag, and tapping it offers the same moves as buttons. */
export function ScheduleEntryRow({ entry, isLast, isOverloaded, isDraggable, onPress }: ScheduleEntryRowProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  return (
    <Pressable
      role="button"
      delayLongPress={LONG_PRESS_MS}
      onLongPress={isDraggable ? startDrag : undefined}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        {
          backgroundColor: pressed && !isDragged ? colors.input : colors.card,
          borderColor: isOverloaded ? tones.red.outline : colors.outline,
        },
        isLast && styles.last,
        isDragged && [
          styles.dragged,
          { outlineColor: colors.primary, boxShadow: `0 4px 12px ${colors.primaryCircle}` },
        ],
      ]}
    >
      <Column gap="none" flex={1}>
        <Text weight="semibold" numberOfLines={2}>
          {entry.item_name}
        </Text>
        <EntryDetails isLate={entry.is_late} text={joinParts(entry.number, describeWork(entry))} />
      </Column>
      <Text variant="meta" color="textSecondary" isNumeric>
        <Text weight="bold">{formatLoad(entry.minutes)}</Text>
        {t('planning.schedule.minutesUnit')}
      </Text>
      {isDraggable && (
        <Icon name="drag-horizontal-variant" size={24} color={isDragged ? 'primary' : 'controlOutline'} />
      )}
    </Pressable>
  );
}

export function EntryDetails({ text, isLate }: { text: string; isLate: boolean }) {
  const { t } = useTranslation();
  return (
    <Text variant="meta" color="textSecondary">
      {text}
      {isLate && ' · '}
      {isLate && (
        <Text variant="meta" weight="semibold" tone="red">
          {t('planning.schedule.late')}
        </Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  dragged: { borderRadius: radii.tile, outlineWidth: 2, outlineStyle: 'solid', outlineOffset: -2 },
});
