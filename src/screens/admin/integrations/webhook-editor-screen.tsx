import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, FormSwitch, FormTextField, useSubmit } from '@/components/form';
import { FormCheckList, FormFieldMessage } from '@/components/form/check-list';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Notice, Section } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { Webhook } from '@/services/generated';
import { zEventName } from '@/services/generated/zod.gen';
import { saveWebhook, useWebhook } from '@/services/integrations';

import { EVENT_GROUPS, listEvents } from './event-groups';

const webhookSchema = z.object({
  url: z
    .string()
    .trim()
    .pipe(z.url({ protocol: /^https?$/, error: () => translate('errors.url') })),
  events: z.array(zEventName).min(1, { error: () => translate('admin.webhooks.chooseEvent') }),
  active: z.boolean(),
  version: z.number().optional(),
});

export function WebhookEditorScreen() {
  const id = useRouteParams<'WebhookEditor'>()?.id;
  return id ? <StoredWebhookEditor id={id} /> : <WebhookEditor webhook={{}} />;
}

function StoredWebhookEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('admin.webhooks.edit')} query={useWebhook(id)}>
      {(webhook) => <WebhookEditor webhook={webhook} />}
    </RecordLoader>
  );
}

function WebhookEditor({
  webhook: { id, url = '', events = [], active = true, version },
}: {
  webhook: Partial<Webhook>;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storedValues: z.input<typeof webhookSchema> = { url, events, active, version };
  const form = useForm({ resolver: zodResolver(webhookSchema), defaultValues: storedValues });
  const { control } = form;
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => saveWebhook(id, body, options),
    (saved) => (id ? navigation.goBack() : navigation.replace('Webhook', { id: saved.id })),
  );
  return (
    <FormScreen
      title={t(id ? 'admin.webhooks.edit' : 'admin.webhooks.new')}
      form={form}
      draftKey={`webhook.${id ?? 'new'}`}
      storedValues={storedValues}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormTextField
          control={control}
          name="url"
          label={t('admin.webhooks.url')}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {id ? <FormSwitch control={control} name="active" label={t('admin.webhooks.active')} /> : null}
      </Card>
      <Notice tone="blue" message={t('admin.webhooks.eventsHint')} />
      <FormFieldMessage control={control} name="events" />
      {EVENT_GROUPS.map(({ group, recordTypes }) => (
        <Section key={group} title={t(`admin.roles.groups.${group}`)}>
          <FormCheckList
            control={control}
            name="events"
            options={listEvents(recordTypes).map((value) => ({ value, label: t(`tasks.events.${value}`) }))}
          />
        </Section>
      ))}
    </FormScreen>
  );
}
