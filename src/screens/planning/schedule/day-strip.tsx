import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { formatDate } from '@/lib/format';
import type { Schedule } from '@/services/generated';

import { formatLongDay, hasOverload, hasWork } from './schedule-days';

interface DayStripProps {
  schedule: Schedule;
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** The days of a week, each marked if it has work or is overloaded. */
export function DayStrip({ schedule, selectedDate, onSelect }: DayStripProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <Card style={styles.strip}>
      {schedule.days.map((day) => {
        const { date } = day;
        const isSelected = date === selectedDate;
        const isOverloaded = hasOverload(day);
        const unselectedColor = day.is_working_day ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              isOverloaded ? t('planning.schedule.overloadedDay', { date: formatLongDay(date) }) : formatLongDay(date)
            }
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              date === schedule.today && { backgroundColor: colors.primaryContainer },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text variant="caption" numberOfLines={1} color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {formatDate(date, { weekday: 'short' })}
            </Text>
            <Text variant="title" weight="bold" color={isSelected ? 'onPrimary' : unselectedColor}>
              {formatDate(date, { day: 'numeric' })}
            </Text>
            <View style={styles.mark}>
              {isOverloaded && <Icon name="alert" size={14} color={isSelected ? 'onPrimary' : 'danger'} />}
              {hasWork(day) && !isOverloaded && (
                <View style={[styles.dot, { backgroundColor: isSelected ? colors.onPrimary : tones.green.bar }]} />
              )}
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 0, padding: spacing.xs },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.tile },
  mark: { height: 15, justifyContent: 'center' },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
