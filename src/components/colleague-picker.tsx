import { useTranslation } from 'react-i18next';

import type { Search } from '@/hooks/use-search';
import { useSite } from '@/hooks/use-session';
import type { Colleague } from '@/services/generated';
import { useColleagues } from '@/services/users';

import { PickerList, PickerSheet } from './picker-sheet';

interface ColleaguePickerProps {
  includesDeactivated?: boolean;
  onPick: (colleague: Colleague) => void;
  onClose: () => void;
}

export function ColleaguePicker(props: ColleaguePickerProps) {
  const { t } = useTranslation();
  return (
    <PickerSheet title={t('tasks.choosePerson')} onClose={props.onClose}>
      {(search) => <ColleagueChoices {...props} search={search} />}
    </PickerSheet>
  );
}

function ColleagueChoices({ includesDeactivated, onPick, search }: ColleaguePickerProps & { search: Search }) {
  const { t } = useTranslation();
  const site = useSite();
  return (
    <PickerList
      query={useColleagues({ site_id: site.id, includes_deactivated: includesDeactivated, q: search.query })}
      search={search}
      describeRow={({ name, role_name }) => ({ title: name, subtitle: role_name, icon: 'account' })}
      empty={{ icon: 'account', message: t('tasks.noColleagues') }}
      onPick={([colleague]) => onPick(colleague)}
    />
  );
}
