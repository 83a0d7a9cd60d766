import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { type MaintenanceJob, updateMaintenanceJob } from '@/services/generated';
import { useMaintenanceJob } from '@/services/maintenance';

import { JobDetailsCard } from './job-details-card';
import { NewJobEditor, NewJobOfAsset } from './new-job-editor';
import { buildWorkValues, workSchema } from './work-form';

export function JobEditorScreen() {
  const { id, assetId } = useRouteParams<'MaintenanceJobEditor'>() ?? {};
  if (id) return <StoredJobEditor id={id} />;
  return assetId ? <NewJobOfAsset assetId={assetId} /> : <NewJobEditor asset={null} />;
}

function StoredJobEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('maintenance.editJob')} query={useMaintenanceJob(id)}>
      {(job) => <JobEditor job={job} />}
    </RecordLoader>
  );
}

/** Edits a job that has not started. A job in progress has the same fields in its WorkEditor. */
function JobEditor({ job }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storedValues = buildWorkValues(job);
  const form = useForm({ resolver: zodResolver(workSchema), defaultValues: storedValues });
  const { submit, isPending } = useSubmit(
    form,
    (body) => updateMaintenanceJob({ path: { id: job.id }, body }),
    () => navigation.goBack(),
  );
  return (
    <FormScreen
      title={t('maintenance.editJob')}
      form={form}
      draftKey={`maintenance-job.details.${job.id}`}
      storedValues={storedValues}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <JobDetailsCard control={form.control} />
    </FormScreen>
  );
}
