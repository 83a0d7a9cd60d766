import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useSite } from '@/hooks/use-session';
import { joinParts } from '@/lib/format';
import type { Department } from '@/services/generated';
import { useDepartments } from '@/services/settings';

import { DepartmentSheet } from './department-sheet';

export function DepartmentsScreen() {
  const { t } = useTranslation();
  const site = useSite();
  const search = useSearch();
  const query = useDepartments({ q: search.query });
  const [edited, setEdited] = useState<Partial<Department>>();
  const addDepartment = () => setEdited({ site_id: site.id });
  return (
    <Screen
      title={t('admin.settings.departments')}
      actions={<IconButton icon="plus" label={t('admin.settings.newDepartment')} onPress={addDepartment} />}
    >
      <RecordList
        query={query}
        search={search}
        renderRow={(department) => (
          <RowGroup>
            <ListRow
              icon={RECORD_ICONS.department}
              tone="violet"
              title={department.name}
              subtitle={joinParts(department.site_name, t('admin.users.count', { count: department.user_count }))}
              onPress={() => setEdited(department)}
            />
          </RowGroup>
        )}
        empty={{
          message: t('admin.settings.departmentsEmpty'),
          actions: <Button icon="plus" label={t('admin.settings.addDepartment')} onPress={addDepartment} />,
        }}
      />
      {edited && <DepartmentSheet department={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
