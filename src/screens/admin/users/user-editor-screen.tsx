import { zodResolver } from '@hookform/resolvers/zod';
import difference from 'lodash/difference';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormReferenceField, FormScreen, FormSwitch, FormTextField, useSubmit } from '@/components/form';
import { FormCheckList } from '@/components/form/check-list';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Notice, Section } from '@/components/ui';
import { useMe, useSite } from '@/hooks/use-session';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { EmailField, PasswordField } from '@/screens/auth/credential-fields';
import type { User } from '@/services/generated';
import { useDepartments, useHealth } from '@/services/settings';
import { saveUser, useUser } from '@/services/users';
import { showToast } from '@/stores/overlays';

import { RolePicker } from './role-picker';
import { UserActions } from './user-actions';
import { buildUserValues, userSchema } from './user-form';

export function UserEditorScreen() {
  const id = useRouteParams<'UserEditor'>()?.id;
  return id ? <StoredUserEditor id={id} /> : <NewUserEditor />;
}

function NewUserEditor() {
  const { t } = useTranslation();
  const site = useSite();
  return (
    <RecordLoader title={t('admin.users.new')} query={useHealth()}>
      {(health) => <UserEditor user={{ site_ids: [site.id] }} hasMail={health.is_mail_configured} />}
    </RecordLoader>
  );
}

function StoredUserEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  const hasMail = useHealth().data?.is_mail_configured ?? false;
  return (
    <RecordLoader title={t('admin.users.edit')} query={useUser(id)}>
      {(user) => <UserEditor user={user} hasMail={hasMail} actions={<UserActions user={user} hasMail={hasMail} />} />}
    </RecordLoader>
  );
}

function UserEditor({ user, hasMail, actions }: { user: Partial<User>; hasMail: boolean; actions?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const needsPassword = !user.id && !hasMail;
  const storedValues = buildUserValues(user, needsPassword);
  const form = useForm({ resolver: zodResolver(userSchema), defaultValues: storedValues });
  const { control } = form;
  const [siteIds, setsPassword] = useWatch({ control, name: ['site_ids', 'sets_password'] });
  const [departments, otherSitesDepartments] = partition(
    useDepartments().data?.pages.flatMap((page) => page.data),
    ({ site_id }) => siteIds.includes(site_id),
  );
  const sendsInvitation = !user.id && !setsPassword;
  const isEditable = user.allowed_actions?.includes('edit') ?? true;
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => {
      const departmentIds = difference(
        body.department_ids,
        otherSitesDepartments.map(({ id }) => id),
      );
      return saveUser(user.id, { ...body, department_ids: departmentIds }, options);
    },
    (saved) => {
      if (sendsInvitation) showToast({ message: t('admin.users.invitationSent', { email: saved.email }) });
      navigation.goBack();
    },
  );

  return (
    <FormScreen
      title={t(user.id ? 'admin.users.edit' : 'admin.users.new')}
      form={form}
      storedValues={storedValues}
      actions={actions}
      footer={
        <Button
          icon={sendsInvitation ? 'email-fast' : 'check'}
          label={t(sendsInvitation ? 'admin.users.sendInvitation' : 'common.save')}
          disabled={!isEditable}
          isPending={isPending}
          onPress={submit}
        />
      }
    >
      {!isEditable && <Notice icon="lock" message={t('admin.users.outranks')} />}
      {user.active === false && <Notice tone="slate" icon="account-off" message={t('admin.users.deactivatedNotice')} />}
      <Card>
        <FormTextField control={control} name="name" label={t('common.name')} autoCapitalize="words" />
        <EmailField control={control} name="email" />
        <FormReferenceField
          isOptional
          control={control}
          name="role"
          label={t('admin.roles.one')}
          placeholder={t('admin.users.noRole')}
          renderPicker={(controls) => <RolePicker {...controls} />}
        />
      </Card>
      <Section title={t('admin.settings.sites')}>
        <FormCheckList
          control={control}
          name="site_ids"
          options={me.sites.map(({ id, name }) => ({ value: id, label: name }))}
        />
      </Section>
      {departments.length > 0 && (
        <Section title={t('admin.settings.departments')}>
          <FormCheckList
            control={control}
            name="department_ids"
            options={departments.map(({ id, name, site_name }) => ({
              value: id,
              label: name,
              description: siteIds.length > 1 ? site_name : undefined,
            }))}
          />
        </Section>
      )}
      {user.id !== me.id && (
        <Section title={t('auth.password')}>
          <Card>
            {needsPassword ? (
              <Notice tone="blue" icon="email-off" message={t('admin.users.noMail')} />
            ) : (
              <FormSwitch
                control={control}
                name="sets_password"
                label={t('admin.users.setPassword')}
                description={t(user.id ? 'admin.users.resetPasswordHint' : 'admin.users.setPasswordHint')}
              />
            )}
            {setsPassword && <PasswordField isNew control={control} name="password" label={t('auth.newPassword')} />}
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}
