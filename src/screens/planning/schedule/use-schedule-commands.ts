import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSite } from '@/hooks/use-session';
import { formatDate } from '@/lib/format';
import {
  moveScheduledOrder,
  reorderSchedule,
  type ScheduleDay,
  type ScheduleEntry,
  type ScheduleLoad,
} from '@/services/generated';
import { queryClient } from '@/services/query-cache';
import { showErrorToast, useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import { type DayRow, listDayRows, moveEntry } from './day-rows';

/** Returns a day's rows and the command that reorders them. A moved row stays in position until a refetch replaces day. */
export function useDayRows(day: ScheduleDay) {
  const site = useSite();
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
  return { rows, moveRow, isReordering: reordering.isPending };
}

/** Returns the command that moves an entry's work order to another start date. */
export function useStartChange() {
  const { t } = useTranslation();
  return useCommand(
    ({ entry, date }: { entry: ScheduleEntry; date: string }, options) =>
      moveScheduledOrder({ body: { wo_id: entry.wo_id, start_date: date }, ...options }),
    {
      onSuccess: (_, { entry, date }) =>
        showToast({ message: t('planning.schedule.moved', { number: entry.number, date: formatDate(date) }) }),
    },
  );
}
