import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import { getToday } from '@/lib/dates';
import { describeDueDate, formatDateTime } from '@/lib/format';
import type { Task } from '@/services/generated';

export function TaskPill({ task }: { task: Task }) {
  const { t } = useTranslation();
  if (task.completed_at) {
    return <Pill tone="green" label={t('tasks.completedAt', { time: formatDateTime(task.completed_at) })} />;
  }
  const { text, isLate } = describeDueDate(task.due);
  if (isLate) return <Pill tone="red" label={text} />;
  return <Pill tone={task.due === getToday() ? 'amber' : 'slate'} label={text} />;
}
