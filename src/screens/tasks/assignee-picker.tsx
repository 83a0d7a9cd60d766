import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Binding } from '@/components/form/fields';
import { PickerList, PickerSheet } from '@/components/picker-sheet';
import { SegmentedControl, SelectField } from '@/components/ui';
import type { Search } from '@/hooks/use-search';
import { useDepartments } from '@/services/settings';
import { useColleagues } from '@/services/users';

import { type Assignee, describeAssignee } from './assignee';

interface AssigneePickerProps {
  /** The default is all of the user's sites. */
  siteId?: string;
  onPick: (assignee: Assignee) => void;
  onClose: () => void;
}

type ChoicesProps = AssigneePickerProps & { search: Search };

export function AssigneePicker(props: AssigneePickerProps) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<Assignee['kind']>('user');
  const Choices = kind === 'user' ? UserChoices : DepartmentChoices;
  return (
    <PickerSheet title={t('tasks.chooseAssignee')} onClose={props.onClose}>
      {(search) => (
        <>
          <SegmentedControl
            options={[
              { value: 'user', label: t('tasks.people'), icon: 'account' },
              { value: 'department', label: t('tasks.departments'), icon: 'account-group' },
            ]}
            value={kind}
            onChange={setKind}
          />
          <Choices {...props} search={search} />
        </>
      )}
    </PickerSheet>
  );
}

export function FormAssigneeField<Values extends FieldValues>({
  control,
  name,
  siteId,
  flex,
}: Binding<Values> & { siteId?: string; flex?: number }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const assignee: Assignee | null = field.value;
  const pickAssignee = (picked: Assignee) => {
    setIsOpen(false);
    field.onChange(picked);
  };
  return (
    <>
      <SelectField
        flex={flex}
        label={t('tasks.assignedTo')}
        text={assignee ? describeAssignee(assignee) : undefined}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AssigneePicker siteId={siteId} onPick={pickAssignee} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function UserChoices({ siteId, search, onPick }: ChoicesProps) {
  const { t } = useTranslation();
  return (
    <PickerList
      query={useColleagues({ site_id: siteId, q: search.query })}
      search={search}
      describeRow={({ name, role_name }) => ({ title: name, subtitle: role_name, icon: 'account' })}
      empty={{ icon: 'account', message: t('tasks.noColleagues') }}
      onPick={([{ id, name }]) => onPick({ kind: 'user', id, name })}
    />
  );
}

function DepartmentChoices({ siteId, search, onPick }: ChoicesProps) {
  const { t } = useTranslation();
  return (
    <PickerList
      query={useDepartments({ site_id: siteId, q: search.query })}
      search={search}
      describeRow={({ name, site_name }) => ({ title: name, subtitle: site_name, icon: 'account-group' })}
      empty={{ icon: 'account-group', message: t('tasks.noDepartments') }}
      onPick={([{ id, name }]) => onPick({ kind: 'department', id, name })}
    />
  );
}
