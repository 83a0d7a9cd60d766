import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { Button, IconButton, SegmentedControl } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { formatNumber, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useTasks } from '@/services/tasks';

import { TaskList } from './task-list';

const FILTERS = {
  mine: { scope: 'mine', status: 'open' },
  department: { scope: 'department', status: 'open' },
  all: { scope: 'all', status: 'open' },
  done: { scope: 'all', status: 'done' },
} as const;

type FilterName = keyof typeof FILTERS;

export function TasksScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<FilterName>('mine');
  const search = useSearch();
  const query = useTasks({ ...FILTERS[filter], q: search.query });
  const summary = query.data?.pages[0]?.summary;
  const counts: Partial<Record<FilterName, number>> = {
    mine: summary?.mine_count,
    department: summary?.department_count,
  };
  const options = (Object.keys(FILTERS) as FilterName[]).map((value) => ({
    value,
    label: joinParts(t(`tasks.filters.${value}`), counts[value] ? formatNumber(counts[value]) : undefined),
  }));
  const openEditor = () => navigation.navigate('TaskEditor');

  return (
    <Screen
      isRoot
      title={t('tasks.title')}
      actions={<IconButton icon="plus" label={t('tasks.new')} onPress={openEditor} />}
    >
      <TaskList
        query={query}
        search={search}
        searchPlaceholder={t('tasks.searchPlaceholder')}
        header={<SegmentedControl options={options} value={filter} onChange={setFilter} />}
        empty={{
          icon: 'check',
          title: filter === 'done' ? undefined : t('tasks.emptyTitle'),
          message: t(`tasks.emptyMessages.${filter}`),
          actions: <Button icon="plus" label={t('tasks.add')} onPress={openEditor} />,
        }}
      />
    </Screen>
  );
}
