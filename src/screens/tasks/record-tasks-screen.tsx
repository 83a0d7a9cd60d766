import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { Button, IconButton } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useRecordTasks } from '@/services/tasks';

import { TaskList } from './task-list';

export function RecordTasksScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const record = useRouteParams<'RecordTasks'>();
  const query = useRecordTasks(record.refId);
  const openEditor = () => navigation.push('TaskEditor', record);
  return (
    <Screen title={t('tasks.title')} actions={<IconButton icon="plus" label={t('tasks.new')} onPress={openEditor} />}>
      <TaskList
        query={query}
        empty={{
          message: t('tasks.recordEmptyMessage'),
          actions: <Button icon="plus" label={t('tasks.add')} onPress={openEditor} />,
        }}
      />
    </Screen>
  );
}
