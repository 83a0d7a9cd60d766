import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { ActionMenu } from '@/components/action-menu';
import { FormScreen, FormTextField, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Notice, Section, SwitchRow } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { useDeletion } from '@/hooks/use-deletion';
import { useHistoryAction } from '@/hooks/use-history-action';
import { useCan } from '@/hooks/use-session';
import { requiredText } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { deleteRole, type Role } from '@/services/generated';
import { zPermission } from '@/services/generated/zod.gen';
import { saveRole, useRole } from '@/services/users';

import { PERMISSION_GROUP_NAMES, PERMISSION_GROUPS, togglePermission } from './permissions';

const roleSchema = z.object({ name: requiredText, permissions: z.array(zPermission), version: z.number().optional() });

export function RoleEditorScreen() {
  const id = useRouteParams<'RoleEditor'>()?.id;
  return id ? <StoredRoleEditor id={id} /> : <RoleEditor />;
}

function StoredRoleEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('admin.roles.edit')} query={useRole(id)}>
      {(role) => <RoleEditor role={role} />}
    </RecordLoader>
  );
}

function RoleEditor({ role }: { role?: Role }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const storedValues: z.input<typeof roleSchema> = {
    name: role?.name ?? '',
    permissions: role?.permissions ?? [],
    version: role?.version,
  };
  const form = useForm({ resolver: zodResolver(roleSchema), defaultValues: storedValues });
  const { field } = useController({ control: form.control, name: 'permissions' });
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => saveRole(role?.id, body, options),
    () => navigation.goBack(),
  );
  const isEditable = role?.allowed_actions.includes('edit') ?? true;

  return (
    <FormScreen
      title={t(role ? 'admin.roles.edit' : 'admin.roles.new')}
      form={form}
      draftKey={`role.${role?.id ?? 'new'}`}
      storedValues={storedValues}
      actions={role && <RoleActions role={role} onDeleted={() => form.reset()} />}
      footer={
        <Button icon="check" label={t('common.save')} disabled={!isEditable} isPending={isPending} onPress={submit} />
      }
    >
      {!isEditable && <Notice icon="lock" message={t('admin.roles.outranks')} />}
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('common.name')}
          hint={role?.user_count ? t('admin.roles.appliesTo', { count: role.user_count }) : undefined}
        />
      </Card>
      {PERMISSION_GROUP_NAMES.map((group) => (
        <Section key={group} title={t(`admin.roles.groups.${group}`)}>
          <Card style={styles.group}>
            {PERMISSION_GROUPS[group].map((permission) => (
              <SwitchRow
                key={permission}
                label={t(`admin.permissions.${permission}`)}
                disabled={!isEditable || !can(permission)}
                value={field.value.includes(permission)}
                onChange={() => field.onChange(togglePermission(field.value, permission))}
              />
            ))}
          </Card>
        </Section>
      ))}
    </FormScreen>
  );
}

function RoleActions({ role, onDeleted }: { role: Role; onDeleted: () => void }) {
  const { t } = useTranslation();
  const history = useHistoryAction('role', role.id);
  const deletion = useDeletion(() => deleteRole({ path: { id: role.id } }), {
    title: t('admin.roles.deleteTitle'),
    message: t('admin.roles.deleteMessage', { name: role.name }),
    onDeleted,
  });
  return <ActionMenu actions={[history, role.allowed_actions.includes('delete') && deletion]} />;
}

const styles = StyleSheet.create({ group: { paddingVertical: spacing.sm, gap: spacing.xs } });
