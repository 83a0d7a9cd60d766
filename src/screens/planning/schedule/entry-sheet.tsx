import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateSheet } from '@/components/date-sheet';
import { ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { formatDate, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { ScheduleEntry, ScheduleLoad } from '@/services/generated';

interface EntrySheetProps {
  entry: ScheduleEntry;
  load: ScheduleLoad;
  onMove: (offset: number) => void;
  onChangeStart: (date: string) => void;
  onClose: () => void;
}

/** The actions of a tapped entry, which include the moves that a drag makes. */
export function EntrySheet({ entry, load, onMove, onChangeStart, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const closeThen = (action: () => void) => () => {
    onClose();
    action();
  };

  if (isPickingDate) {
    return (
      <DateSheet
        title={t('planning.schedule.startDate')}
        value={entry.start_date}
        onChange={onChangeStart}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={entry.number} onClose={onClose}>
      <Text color="textSecondary">
        {joinParts(entry.item_name, entry.operation_name, t('common.dueOn', { date: formatDate(entry.due_date) }))}
      </Text>
      <RowGroup>
        <ListRow
          icon="calendar-arrow-right"
          tone="blue"
          title={t('planning.schedule.changeStart')}
          subtitle={t('planning.schedule.starts', { date: formatDate(entry.start_date) })}
          onPress={() => setIsPickingDate(true)}
        />
        {entry !== load.entries[0] && (
          <ListRow
            icon="arrow-up"
            tone="blue"
            title={t('planning.schedule.moveUp')}
            hasChevron={false}
            onPress={closeThen(() => onMove(-1))}
          />
        )}
        {entry !== load.entries.at(-1) && (
          <ListRow
            icon="arrow-down"
            tone="blue"
            title={t('planning.schedule.moveDown')}
            hasChevron={false}
            onPress={closeThen(() => onMove(1))}
          />
        )}
        <ListRow
          icon={RECORD_ICONS.work_order}
          tone="violet"
          title={t('planning.schedule.openOrder')}
          onPress={closeThen(() => navigation.navigate('WorkOrder', { id: entry.wo_id }))}
        />
      </RowGroup>
    </Sheet>
  );
}
