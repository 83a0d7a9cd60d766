import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { IconButton, ListRow, Pill, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useAppNavigation } from '@/navigation/hooks';
import { useRoles } from '@/services/users';

import { describePermissions } from './permissions';

export function RolesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const search = useSearch();
  const query = useRoles(search.query);
  const openEditor = (id?: string) => navigation.navigate('RoleEditor', { id });
  return (
    <Screen
      title={t('admin.roles.title')}
      actions={<IconButton icon="plus" label={t('admin.roles.new')} onPress={() => openEditor()} />}
    >
      <RecordList
        query={query}
        search={search}
        renderRow={(role) => (
          <RowGroup>
            <ListRow
              icon={RECORD_ICONS.role}
              tone="violet"
              title={role.name}
              subtitle={describePermissions(role.permissions)}
              trailing={<Pill tone="slate" label={t('admin.users.count', { count: role.user_count })} />}
              onPress={() => openEditor(role.id)}
            />
          </RowGroup>
        )}
        empty={{ message: t('admin.roles.emptyMessage') }}
      />
    </Screen>
  );
}
