import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateSheet } from '@/components/date-sheet';
import { ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { formatDate, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { moveScheduledOrder, type ScheduleEntry } from '@/services/generated';
import { useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import type { DayRow } from './day-rows';

interface DateChange {
  entry: ScheduleEntry;
  date: string;
}

/** Opens a tapped entry: its actions for a user who may edit, and otherwise its work order. The caller renders sheet. */
export function useEntryActions(
  rows: DayRow[],
  canEdit: boolean,
  onMove: (row: DayRow, offset: number) => void,
): { open: (entry: ScheduleEntry) => void; sheet: ReactNode } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [opened, setOpened] = useState<{ operationId: string; isPickingDate?: boolean }>();
  const dateChange = useCommand(
    ({ entry, date }: DateChange, options) =>
      moveScheduledOrder({ body: { wo_id: entry.wo_id, start_date: date }, ...options }),
    {
      onSuccess: (_, { entry, date }) =>
        showToast({ message: t('planning.schedule.moved', { number: entry.number, date: formatDate(date) }) }),
    },
  );
  const openOrder = ({ wo_id }: ScheduleEntry) => navigation.navigate('WorkOrder', { id: wo_id });
  const open = (entry: ScheduleEntry) => (canEdit ? setOpened({ operationId: entry.operation_id }) : openOrder(entry));
  const close = () => setOpened(undefined);
  const closeThen = (action: () => void) => () => {
    close();
    action();
  };

  const row = opened && rows.find(({ entry }) => entry?.operation_id === opened.operationId);
  if (!opened || !row?.entry) return { open, sheet: null };
  const { entry, load } = row;
  if (opened.isPickingDate) {
    const onChange = (date: string) => dateChange.run({ entry, date });
    return {
      open,
      sheet: (
        <DateSheet
          title={t('planning.schedule.startDate')}
          value={entry.start_date}
          onChange={onChange}
          onClose={close}
        />
      ),
    };
  }

  const sheet = (
    <Sheet title={entry.number} onClose={close}>
      <Text color="textSecondary">
        {joinParts(entry.item_name, entry.operation_name, t('common.dueOn', { date: formatDate(entry.due_date) }))}
      </Text>
      <RowGroup>
        <ListRow
          icon="calendar-arrow-right"
          tone="blue"
          title={t('planning.schedule.changeStart')}
          subtitle={t('planning.schedule.starts', { date: formatDate(entry.start_date) })}
          onPress={() => setOpened({ operationId: entry.operation_id, isPickingDate: true })}
        />
        {entry !== load.entries[0] && (
          <ListRow
            icon="arrow-up"
            tone="blue"
            title={t('planning.schedule.moveUp')}
            hasChevron={false}
            onPress={closeThen(() => onMove(row, -1))}
          />
        )}
        {entry !== load.entries.at(-1) && (
          <ListRow
            icon="arrow-down"
            tone="blue"
            title={t('planning.schedule.moveDown')}
            hasChevron={false}
            onPress={closeThen(() => onMove(row, 1))}
          />
        )}
        <ListRow
          icon={RECORD_ICONS.work_order}
          tone="violet"
          title={t('planning.schedule.openOrder')}
          onPress={closeThen(() => openOrder(entry))}
        />
      </RowGroup>
    </Sheet>
  );
  return { open, sheet };
}
