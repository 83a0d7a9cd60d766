import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { IconButton, ListRow, Pill, RowGroup, SegmentedControl } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { User, UserStatus } from '@/services/generated';
import { zUserStatus } from '@/services/generated/zod.gen';
import { useUsers } from '@/services/users';

import { Avatar } from './avatar';

export function UsersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<UserStatus>('active');
  const search = useSearch();
  const query = useUsers({ status, q: search.query });
  const openEditor = (id?: string) => navigation.navigate('UserEditor', { id });
  return (
    <Screen
      title={t('admin.users.title')}
      actions={<IconButton icon="plus" label={t('admin.users.add')} onPress={() => openEditor()} />}
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('admin.users.searchPlaceholder')}
        filters={
          <SegmentedControl
            options={zUserStatus.options.map((value) => ({ value, label: t(`admin.users.statuses.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderRow={(user) => <UserCard user={user} onPress={() => openEditor(user.id)} />}
        empty={{ icon: 'account-off', message: t('admin.users.noneDeactivated') }}
      />
    </Screen>
  );
}

function UserCard({ user, onPress }: { user: User; onPress: () => void }) {
  const { t } = useTranslation();
  const siteCount = user.site_names.length;
  const sites = siteCount > 1 ? t('admin.users.siteCount', { count: siteCount }) : user.site_names[0];
  const hasAccess = user.role_name !== undefined && user.site_ids.length > 0;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={user.name} isMuted={!user.active} />}
        title={user.name}
        subtitle={joinParts(user.role_name, sites) || user.email}
        trailing={
          user.active &&
          (hasAccess ? (
            !user.has_password && <Pill tone="blue" label={t('admin.users.invited')} />
          ) : (
            <Pill tone="amber" label={t('admin.users.noAccess')} />
          ))
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}
