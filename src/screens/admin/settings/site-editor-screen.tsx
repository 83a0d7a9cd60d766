import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, FormTextField, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Notice } from '@/components/ui';
import { useSite } from '@/hooks/use-session';
import { optionalText, requiredText } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { TimezoneField } from '@/screens/auth/region-fields';
import { createSite, type Site, updateSite } from '@/services/generated';
import { useStoredSite } from '@/services/settings';
import { useSessionStore } from '@/stores/session';

const siteSchema = z.object({
  name: requiredText,
  timezone: requiredText,
  address: optionalText,
  version: z.number().optional(),
});

export function SiteEditorScreen() {
  const id = useRouteParams<'SiteEditor'>()?.id;
  const { timezone } = useSite();
  return id ? <StoredSiteEditor id={id} /> : <SiteEditor site={{ timezone }} />;
}

function StoredSiteEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('admin.settings.editSite')} query={useStoredSite(id)}>
      {(site) => <SiteEditor site={site} />}
    </RecordLoader>
  );
}

function SiteEditor({ site: { id, name = '', timezone = '', address = '', version } }: { site: Partial<Site> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentSiteId = useSite().id;
  const storedValues: z.input<typeof siteSchema> = { name, timezone, address, version };
  const form = useForm({ resolver: zodResolver(siteSchema), defaultValues: storedValues });
  const { control } = form;
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => (id ? updateSite({ path: { id }, body }) : createSite({ body, ...options })),
    () => {
      // A user's only site is implied. It is stored before a second one appears, or the site picker would open.
      useSessionStore.setState({ siteId: currentSiteId });
      navigation.goBack();
    },
  );
  return (
    <FormScreen
      title={t(id ? 'admin.settings.editSite' : 'admin.settings.newSite')}
      form={form}
      draftKey={`site.${id ?? 'new'}`}
      storedValues={storedValues}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormTextField control={control} name="name" label={t('common.name')} />
        <FormTextField multiline control={control} name="address" label={t('admin.settings.address')} />
        <TimezoneField control={control} name="timezone" hint={t('admin.settings.timezoneHint')} />
      </Card>
      {!id && <Notice tone="blue" icon="information" message={t('admin.settings.newSiteHint')} />}
    </FormScreen>
  );
}
