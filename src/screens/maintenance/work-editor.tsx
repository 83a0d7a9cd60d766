import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField, FormScreen, FormTextField, useSubmit } from '@/components/form';
import { RecordLinks } from '@/components/record-links';
import { Button, Card, Row, Section } from '@/components/ui';
import { vibrateSuccess } from '@/lib/haptics';
import { useAppNavigation } from '@/navigation/hooks';
import { completeMaintenanceJob, type MaintenanceJob, updateMaintenanceJob } from '@/services/generated';
import { askConfirmation, showToast } from '@/stores/overlays';

import { ChecklistField } from './checklist-field';
import { JobActions } from './job-actions';
import { JobDetailsCard } from './job-details-card';
import { JobHeading } from './job-heading';
import { PartsField } from './parts-field';
import { buildWorkValues, workSchema } from './work-form';

/** The screen of a job in progress: what the technician records until it is complete. */
export function WorkEditor({ job }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storedValues = buildWorkValues(job);
  const form = useForm({ resolver: zodResolver(workSchema), defaultValues: storedValues });
  const { control } = form;
  const path = { id: job.id };
  const save = useSubmit(
    form,
    (body) => updateMaintenanceJob({ path, body }),
    () => navigation.goBack(),
  );
  const complete = useSubmit(
    form,
    (body, options) => completeMaintenanceJob({ path, body, ...options }),
    () => {
      vibrateSuccess();
      showToast({ message: t('maintenance.completed', { number: job.number }) });
    },
  );

  const confirmCompletion = async () => {
    const count = form.getValues('checklist').filter(({ done }) => !done).length;
    const confirmation = {
      title: t('maintenance.untickedTitle', { count }),
      message: t('maintenance.untickedMessage'),
      confirmLabel: t('maintenance.completeAnyway'),
    };
    if (count === 0 || (await askConfirmation(confirmation))) complete.submit();
  };

  return (
    <FormScreen
      title={t('maintenance.job')}
      form={form}
      draftKey={`maintenance-job.${job.id}`}
      storedValues={storedValues}
      actions={<JobActions job={job} />}
      footer={
        <Row align="stretch">
          <Button
            flex={1}
            variant="outlined"
            label={t('common.save')}
            isPending={save.isPending}
            onPress={save.submit}
          />
          <Button
            flex={2}
            icon="check"
            label={t('maintenance.completeJob')}
            isPending={complete.isPending}
            onPress={() => void confirmCompletion()}
          />
        </Row>
      }
    >
      <JobHeading job={job} />
      <ChecklistField control={control} />
      <PartsField control={control} />
      <Section title={t('maintenance.report')}>
        <Card>
          <FormTextField
            control={control}
            name="downtime_min"
            label={t('maintenance.downtime')}
            suffix={t('maintenance.minuteUnit')}
            inputMode="numeric"
            placeholder={
              job.down_since && job.downtime_min === 0 ? t('maintenance.automatic') : String(job.downtime_min)
            }
          />
          {job.down_since ? (
            <FormDateField
              isOptional
              control={control}
              name="expected_up_date"
              label={t('maintenance.expectedUp')}
              placeholder={t('maintenance.notKnown')}
              hint={t('maintenance.expectedUpHint')}
            />
          ) : null}
          <FormTextField multiline control={control} name="notes" label={t('maintenance.notes')} />
        </Card>
      </Section>
      <Section title={t('common.details')}>
        <JobDetailsCard control={control} />
      </Section>
      <RecordLinks type="maintenance_job" id={job.id} />
    </FormScreen>
  );
}
