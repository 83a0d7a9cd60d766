import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDateField, FormReferenceField, FormScreen, FormTextField, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card } from '@/components/ui';
import { getToday } from '@/lib/dates';
import { optionalReference, optionalText, type Reference, requiredReference, requiredText } from '@/lib/schemas';
import { useAppNavigation } from '@/navigation/hooks';
import { createMaintenanceJob } from '@/services/generated';
import { useAsset } from '@/services/maintenance';

import { AssetPicker } from './asset-picker';
import { AssigneeField } from './assignee-field';

const jobSchema = z.object({
  asset: requiredReference,
  title: requiredText,
  notes: optionalText,
  due_date: z.string(),
  assignee: optionalReference,
});

export function NewJobOfAsset({ assetId }: { assetId: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('maintenance.newJob')} query={useAsset(assetId)}>
      {({ id, name }) => <NewJobEditor asset={{ id, name }} />}
    </RecordLoader>
  );
}

export function NewJobEditor({ asset }: { asset: Reference | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(jobSchema),
    defaultValues: { asset, title: '', notes: '', due_date: getToday(), assignee: null },
  });
  const { control } = form;
  const { submit, isPending } = useSubmit(
    form,
    ({ asset: { id }, assignee, ...fields }, options) =>
      createMaintenanceJob({ body: { ...fields, asset_id: id, assignee_id: assignee?.id }, ...options }),
    ({ id }) => navigation.replace('MaintenanceJob', { id }),
  );
  return (
    <FormScreen
      title={t('maintenance.newJob')}
      form={form}
      draftKey={`maintenance-job.new.${asset?.id ?? ''}`}
      footer={<Button icon="check" label={t('maintenance.createJob')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormReferenceField
          control={control}
          name="asset"
          label={t('maintenance.asset')}
          renderPicker={(controls) => <AssetPicker {...controls} />}
        />
        <FormTextField control={control} name="title" label={t('maintenance.jobTitle')} />
        <FormDateField control={control} name="due_date" label={t('maintenance.due')} />
        <AssigneeField control={control} name="assignee" />
        <FormTextField multiline control={control} name="notes" label={t('maintenance.notes')} />
      </Card>
    </FormScreen>
  );
}
