import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { FormDateField, FormDecimalField, FormScreen, FormTextField, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Row, Section } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { useHistoryAction } from '@/hooks/use-history-action';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { archiveMaintenancePlan, createMaintenanceJob, type MaintenancePlan } from '@/services/generated';
import { saveMaintenancePlan, useMaintenancePlan } from '@/services/maintenance';
import { useCommand } from '@/services/use-command';

import { AssigneeField } from './assignee-field';
import { buildPlanInput, buildPlanValues, planSchema } from './plan-form';

export function PlanEditorScreen() {
  const { assetId, id } = useRouteParams<'MaintenancePlanEditor'>();
  return id ? <StoredPlanEditor id={id} /> : <PlanEditor assetId={assetId} />;
}

function StoredPlanEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('maintenance.editPlan')} query={useMaintenancePlan(id)}>
      {(plan) => <PlanEditor assetId={plan.asset_id} plan={plan} />}
    </RecordLoader>
  );
}

function PlanEditor({ assetId, plan }: { assetId: string; plan?: MaintenancePlan }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storedValues = buildPlanValues(plan);
  const form = useForm({ resolver: zodResolver(planSchema), defaultValues: storedValues });
  const { control } = form;
  const { submit, isPending } = useSubmit(
    form,
    (values, options) =>
      saveMaintenancePlan(plan?.id, buildPlanInput(assetId, values, storedValues.last_done), options),
    () => navigation.goBack(),
  );

  return (
    <FormScreen
      title={t(plan ? 'maintenance.editPlan' : 'maintenance.newPlan')}
      form={form}
      draftKey={`maintenance-plan.${plan?.id ?? assetId}`}
      storedValues={storedValues}
      actions={plan && <PlanActions plan={plan} />}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormTextField control={control} name="title" label={t('maintenance.jobTitle')} />
        <AssigneeField control={control} name="assignee" />
      </Card>
      <Section title={t('maintenance.howOften')} aside={t('maintenance.whicheverFirst')}>
        <Card>
          <Row align="flex-start">
            <FormTextField
              flex={1}
              control={control}
              name="interval_days"
              label={t('maintenance.everyDays')}
              inputMode="numeric"
            />
            <FormDecimalField flex={1} control={control} name="interval_hours" label={t('maintenance.everyHours')} />
          </Row>
          <FormDateField control={control} name="last_done" label={t('maintenance.lastDone')} />
          <FormDecimalField
            control={control}
            name="last_done_run_hours"
            label={t('maintenance.lastDoneHours')}
            suffix={t('maintenance.hourUnit')}
            placeholder={t('maintenance.currentMeter')}
          />
        </Card>
      </Section>
      <Section title={t('maintenance.checklist')}>
        <Card>
          <FormTextField
            multiline
            numberOfLines={6}
            control={control}
            name="checklist"
            label={t('maintenance.checklistLines')}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

function PlanActions({ plan: { id, asset_id: assetId, allowed_actions: allowed } }: { plan: MaintenancePlan }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openJob = useCommand(
    (_: void, options) => createMaintenanceJob({ body: { asset_id: assetId, plan_id: id }, ...options }),
    {
      onSuccess: (job) => navigation.replace('MaintenanceJob', { id: job.id }),
    },
  );
  const history = useHistoryAction('maintenance_plan', id);
  const archive = useConfirmedCommand(
    {
      title: t('maintenance.stopPlanTitle'),
      message: t('maintenance.stopPlanMessage'),
      confirmLabel: t('maintenance.stopPlan'),
      isDestructive: true,
    },
    (_, options) => archiveMaintenancePlan({ path: { id }, ...options }),
    () => navigation.goBack(),
  );
  return (
    <ActionMenu
      actions={[
        allowed.includes('open_job') && {
          icon: RECORD_ICONS.maintenance_job,
          label: t('maintenance.doEarly'),
          onPress: openJob.run,
        },
        history,
        allowed.includes('archive') && {
          icon: 'stop-circle',
          label: t('maintenance.stopPlan'),
          isDestructive: true,
          onPress: archive.run,
        },
      ]}
    />
  );
}
