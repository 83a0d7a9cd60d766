import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { Button, IconButton } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useRecordTasks } from '@/services/tasks';

import { TaskList } from './task-list';

export function RecordTasksScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const record = useRouteParams<'RecordTasks'>();
  const search = useSearch();
  const query = useRecordTasks(record.refId, search.query);
  const openEditor = () => navigation.push('TaskEditor', record);
  return (
    <Screen title={t('tasks.title')} actions={<IconButton icon="plus" label={t('tasks.new')} onPress={openEditor} />}>
      <TaskList
        query={query}
        search={search}
        searchPlaceholder={t('tasks.searchPlaceholder')}
        empty={{
          message: t('tasks.recordEmptyMessage'),
          actions: <Button icon="plus" label={t('tasks.add')} onPress={openEditor} />,
        }}
      />
    </Screen>
  );
}
