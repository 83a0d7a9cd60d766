import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import type { Schedule } from '@/services/generated';

import { hasWork } from './schedule-days';

interface LoadNoticeProps {
  schedule: Schedule;
  isOverloaded: boolean;
  onShowDay: (date: string) => void;
}

/** Offers the next step for an overload, else for a backlog, else for an empty week. */
export function LoadNotice({ schedule, isOverloaded, onShowDay }: LoadNoticeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { can_edit: canEdit, first_backlog_date: backlogDate, backlog_order_count: backlogCount } = schedule;
  if (canEdit && isOverloaded) {
    const action = (
      <Button variant="text" label={t('planning.schedule.level')} onPress={() => navigation.navigate('Levelling')} />
    );
    return <Notice icon="chart-gantt" message={t('planning.schedule.overload')} action={action} />;
  }
  if (backlogDate) {
    const action = <Button variant="text" label={t('planning.mrp.view')} onPress={() => onShowDay(backlogDate)} />;
    return <Notice icon="history" message={t('planning.schedule.backlog', { count: backlogCount })} action={action} />;
  }
  if (schedule.days.some(hasWork)) return null;
  const action = canEdit && (
    <Button
      variant="text"
      label={t('planning.schedule.addOrder')}
      onPress={() => navigation.navigate('WorkOrderEditor')}
    />
  );
  return <Notice tone="blue" message={t('planning.schedule.emptyWeek')} action={action} />;
}
