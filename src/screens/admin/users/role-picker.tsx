import { useTranslation } from 'react-i18next';

import { PickerList, PickerSheet } from '@/components/picker-sheet';
import { RECORD_ICONS } from '@/constants/icons';
import type { Search } from '@/hooks/use-search';
import type { Role } from '@/services/generated';
import { useRoles } from '@/services/users';

import { describePermissions } from './permissions';

interface RolePickerProps {
  onPick: (role: Role) => void;
  onClose: () => void;
}

export function RolePicker({ onPick, onClose }: RolePickerProps) {
  const { t } = useTranslation();
  return (
    <PickerSheet title={t('admin.roles.choose')} onClose={onClose}>
      {(search) => <RoleChoices search={search} onPick={onPick} />}
    </PickerSheet>
  );
}

function RoleChoices({ search, onPick }: Pick<RolePickerProps, 'onPick'> & { search: Search }) {
  const { t } = useTranslation();
  return (
    <PickerList
      query={useRoles(search.query)}
      search={search}
      describeRow={(role) => ({
        title: role.name,
        subtitle: describePermissions(role.permissions),
        icon: RECORD_ICONS.role,
      })}
      empty={{ message: t('admin.roles.emptyMessage') }}
      onPick={([role]) => onPick(role)}
    />
  );
}
