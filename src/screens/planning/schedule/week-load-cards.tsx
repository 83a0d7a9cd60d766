import Big from 'big.js';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CollapsedRows } from '@/components/collapsed-rows';
import { Column, ListRow, Row, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { formatDate, formatPercent, joinParts } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import type { ScheduleDay, ScheduleLoad } from '@/services/generated';

import { LoadHeading } from './load-heading';
import { formatLongDay } from './schedule-days';
import { EntryDetails } from './schedule-entry-row';

const BAR_HEIGHT = 44;

type DatedLoad = ScheduleLoad & { date: string };

interface WeekLoadCardsProps {
  days: ScheduleDay[];
  onShowDay: (date: string) => void;
}

const formatWeekday = (date: string) => formatDate(date, { weekday: 'short' });

/** One card per work centre, with a bar per day and the week's operations. */
export function WeekLoadCards({ days, onShowDay }: WeekLoadCardsProps) {
  const datedLoads = days.flatMap(({ date, loads }) => loads.map((load) => ({ ...load, date })));
  return Object.entries(groupBy(datedLoads, 'work_centre_id')).map(([id, loads]) => {
    const entries = loads.flatMap((load) => load.entries.map((entry) => ({ ...entry, date: load.date })));
    return (
      <CollapsedRows
        key={id}
        collapsedCount={3}
        heading={<WeekHeading loads={loads} onShowDay={onShowDay} />}
        rows={uniqBy(entries, 'operation_id')}
        renderRow={({ operation_id, item_name, number, date, is_late }) => (
          <ListRow
            key={operation_id}
            title={item_name}
            subtitle={<EntryDetails text={joinParts(formatWeekday(date), number)} isLate={is_late} />}
            onPress={() => onShowDay(date)}
          />
        )}
      />
    );
  });
}

function WeekHeading({ loads, onShowDay }: { loads: DatedLoad[]; onShowDay: (date: string) => void }) {
  const totalLoad = sumDecimals(loads.map(({ load_min }) => load_min));
  return (
    <Column style={styles.heading}>
      <LoadHeading name={loads[0]?.work_centre_name ?? ''} load={totalLoad} capacity={sumBy(loads, 'capacity_min')} />
      <Row gap="none" style={styles.days}>
        {loads.map((load) => (
          <DayBar key={load.date} load={load} onPress={() => onShowDay(load.date)} />
        ))}
      </Row>
    </Column>
  );
}

function DayBar({ load, onPress }: { load: DatedLoad; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { date, capacity_min, is_overloaded } = load;
  const pct = capacity_min > 0 ? Big(load.load_min).div(capacity_min).times(100) : undefined;
  const tone = is_overloaded ? 'red' : undefined;
  const day = is_overloaded ? t('planning.schedule.overloadedDay', { date: formatLongDay(date) }) : formatLongDay(date);
  const fill = {
    height: `${is_overloaded ? 100 : (pct?.toNumber() ?? 0)}%`,
    backgroundColor: tones[tone ?? 'blue'].bar,
  } as const;
  return (
    <Touchable aria-label={joinParts(day, pct && formatPercent(pct, 0))} onPress={onPress} style={styles.day}>
      <Text variant="label" weight="semibold" tone={tone} isNumeric adjustsFontSizeToFit>
        {formatPercent(pct, 0)}
      </Text>
      <View style={[styles.bar, { backgroundColor: capacity_min > 0 ? colors.input : undefined }]}>
        <View style={fill} />
      </View>
      <Text variant="label" color="textSecondary" numberOfLines={1}>
        {formatWeekday(date)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 14, paddingVertical: spacing.md },
  // Seven touch targets need the card's whole width on a small phone.
  days: { marginHorizontal: -10 },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: 28, height: BAR_HEIGHT, borderRadius: spacing.sm, overflow: 'hidden', justifyContent: 'flex-end' },
});
