import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionMenu } from '@/components/action-menu';
import { DateSheet } from '@/components/date-sheet';
import { FreshnessNotices } from '@/components/freshness-notices';
import { Screen, ScrollContent } from '@/components/screen';
import { ErrorState, LoadingState, StateView } from '@/components/state-view';
import { Button, Column, IconButton, Notice, Row, SegmentedControl, Text } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useCan } from '@/hooks/use-session';
import { addDays, getToday } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/hooks';
import { useScheduleWeek } from '@/services/planning';

import { DayList } from './day-list';
import { DayStrip } from './day-strip';
import { LoadNotice } from './load-notice';
import { DAYS_PER_WEEK, formatWeek, getMonday, hasOverload } from './schedule-days';
import { WeekLoadCards } from './week-load-cards';

const VIEWS = ['day', 'week'] as const;

export function ScheduleScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('wo.write');
  const [date, setDate] = useState(getToday);
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  const [isPickingDate, setIsPickingDate] = useState(false);
  const query = useScheduleWeek(getMonday(date));
  const refreshControl = useRefreshControl();
  const schedule = query.data;
  const day = schedule?.days.find((candidate) => candidate.date === date);
  const hasWorkCentres = schedule?.days.some(({ loads }) => loads.length > 0);
  const showDay = (newDate: string) => {
    setDate(newDate);
    setView('day');
  };

  const actions = (
    <>
      <IconButton icon="calendar" label={t('planning.schedule.goToDate')} onPress={() => setIsPickingDate(true)} />
      <ActionMenu
        actions={[
          canWrite && {
            icon: 'chart-gantt',
            label: t('planning.levelling.title'),
            onPress: () => navigation.navigate('Levelling'),
          },
          canWrite && {
            icon: 'calendar-edit',
            label: t('planning.calendar.title'),
            onPress: () => navigation.navigate('WorkingDays'),
          },
        ]}
      />
    </>
  );

  return (
    <Screen title={t('planning.schedule.title')} actions={actions}>
      <Row gap="none" style={styles.toolbar}>
        <IconButton
          icon="chevron-left"
          label={t('planning.schedule.previousWeek')}
          onPress={() => setDate(addDays(date, -DAYS_PER_WEEK))}
        />
        <Text weight="bold" align="center" style={styles.week}>
          {formatWeek(getMonday(date))}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('planning.schedule.nextWeek')}
          onPress={() => setDate(addDays(date, DAYS_PER_WEEK))}
        />
        <Column style={styles.views}>
          <SegmentedControl
            options={VIEWS.map((value) => ({ value, label: t(`planning.schedule.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </Column>
      </Row>
      {schedule && day && view === 'day' && hasWorkCentres ? (
        <DayList
          day={day}
          canEdit={schedule.can_edit}
          refreshControl={refreshControl}
          header={
            <Column>
              <FreshnessNotices query={query} />
              <DayStrip schedule={schedule} selectedDate={date} onSelect={setDate} />
              <LoadNotice isOverloaded={hasOverload(day)} schedule={schedule} onShowDay={showDay} />
              {!day.is_working_day && (
                <Notice
                  tone="slate"
                  icon="calendar-remove"
                  message={day.holiday_name ?? t('planning.schedule.dayOff')}
                />
              )}
            </Column>
          }
        />
      ) : (
        <ScrollContent refreshControl={refreshControl}>
          {query.isPending && <LoadingState />}
          {query.isLoadingError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
          {schedule && (
            <>
              <FreshnessNotices query={query} />
              {hasWorkCentres && (
                <LoadNotice isOverloaded={schedule.days.some(hasOverload)} schedule={schedule} onShowDay={showDay} />
              )}
              {hasWorkCentres ? <WeekLoadCards days={schedule.days} onShowDay={showDay} /> : <NoWorkCentres />}
            </>
          )}
        </ScrollContent>
      )}
      {isPickingDate && (
        <DateSheet
          title={t('planning.schedule.goToDate')}
          value={date}
          onChange={setDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}

function NoWorkCentres() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAdd = useCan()('bom.write');
  return (
    <StateView
      icon="factory"
      title={t('planning.schedule.noWorkCentresTitle')}
      message={t('planning.schedule.noWorkCentresMessage')}
    >
      {canAdd && (
        <Button
          icon="plus"
          label={t('planning.schedule.addWorkCentre')}
          onPress={() => navigation.navigate('WorkCentreEditor')}
        />
      )}
    </StateView>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingLeft: spacing.xs, paddingRight: spacing.lg, paddingBottom: spacing.xs },
  week: { flex: 1 },
  views: { width: 136 },
});
