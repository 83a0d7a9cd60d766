import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormReferenceField, FormScreen, FormTextField, useSubmit } from '@/components/form';
import { FormCheckList, FormFieldMessage } from '@/components/form/check-list';
import { Footer, Screen, ScrollContent } from '@/components/screen';
import { Button, Card, Notice, Section, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useMe, useSite } from '@/hooks/use-session';
import { requiredReference, requiredText } from '@/lib/schemas';
import { useAppNavigation } from '@/navigation/hooks';
import { type ApiKey, type ApiKeyInput, createApiKey } from '@/services/generated';

import { RolePicker } from '../users/role-picker';
import { SecretCard } from './secret-card';

const apiKeySchema = z
  .object({
    name: requiredText,
    role: requiredReference,
    site_ids: z.array(z.string()).min(1, { error: () => translate('admin.apiKeys.chooseSite') }),
  })
  .transform(({ role, ...fields }): ApiKeyInput => ({ ...fields, role_id: role.id }));

export function ApiKeyEditorScreen() {
  const [createdKey, setCreatedKey] = useState<ApiKey>();
  return createdKey ? <CreatedKey apiKey={createdKey} /> : <ApiKeyEditor onCreated={setCreatedKey} />;
}

function ApiKeyEditor({ onCreated }: { onCreated: (key: ApiKey) => void }) {
  const { t } = useTranslation();
  const { sites } = useMe();
  const form = useForm({
    resolver: zodResolver(apiKeySchema),
    defaultValues: { name: '', role: null, site_ids: [useSite().id] },
  });
  const { control } = form;
  const { submit, isPending } = useSubmit(form, (body) => createApiKey({ body }), onCreated);
  return (
    <FormScreen
      title={t('admin.apiKeys.new')}
      form={form}
      footer={<Button icon="key" label={t('admin.apiKeys.create')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormTextField control={control} name="name" label={t('common.name')} hint={t('admin.apiKeys.nameHint')} />
        <FormReferenceField
          control={control}
          name="role"
          label={t('admin.roles.one')}
          hint={t('admin.apiKeys.roleHint')}
          renderPicker={(controls) => <RolePicker {...controls} />}
        />
      </Card>
      <Section title={t('admin.settings.sites')}>
        <FormFieldMessage control={control} name="site_ids" />
        <FormCheckList
          control={control}
          name="site_ids"
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        />
      </Section>
    </FormScreen>
  );
}

function CreatedKey({ apiKey }: { apiKey: ApiKey }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('admin.apiKeys.new')}>
      <ScrollContent>
        <SummaryCard icon={RECORD_ICONS.api_key} overline={apiKey.role_name ?? ''} title={apiKey.name}>
          <SecretCard secret={apiKey.secret ?? ''} />
        </SummaryCard>
        <Notice message={t('admin.apiKeys.shownOnce')} />
      </ScrollContent>
      <Footer>
        <Button label={t('admin.apiKeys.done')} onPress={() => navigation.goBack()} />
      </Footer>
    </Screen>
  );
}
