import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';

import { ActionMenu } from '@/components/action-menu';
import { FormOptionField, FormScreen, FormSwitch, FormTextField, removeWithUndo, useSubmit } from '@/components/form';
import type { AnyForm } from '@/components/form/use-submit';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, IconButton, Row, Section, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { sizes, spacing } from '@/constants/metrics';
import { useDeletion } from '@/hooks/use-deletion';
import { useHistoryAction } from '@/hooks/use-history-action';
import { getEventRecordType } from '@/lib/events';
import { formatNumber } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { deleteWorkflow, type Workflow } from '@/services/generated';
import { zEventName } from '@/services/generated/zod.gen';
import { saveWorkflow, useWorkflow } from '@/services/tasks';

import { FormAssigneeField } from './assignee-picker';
import { BLANK_STEP, buildWorkflowValues, workflowSchema, type WorkflowValues } from './workflow-form';

const MAX_STEP_COUNT = 20;

export function WorkflowEditorScreen() {
  const id = useRouteParams<'WorkflowEditor'>()?.id;
  return id ? <StoredWorkflowEditor id={id} /> : <WorkflowEditor />;
}

function StoredWorkflowEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('tasks.workflows.edit')} query={useWorkflow(id)}>
      {(workflow) => <WorkflowEditor workflow={workflow} />}
    </RecordLoader>
  );
}

function WorkflowEditor({ workflow }: { workflow?: Workflow }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const storedValues = buildWorkflowValues(workflow);
  const form = useForm({ resolver: zodResolver(workflowSchema), defaultValues: storedValues });
  const { control } = form;
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => saveWorkflow(workflow?.id, body, options),
    () => navigation.goBack(),
  );
  const eventOptions = zEventName.options.map((value) => ({
    value,
    label: t(`tasks.events.${value}`),
    icon: RECORD_ICONS[getEventRecordType(value)],
  }));

  return (
    <FormScreen
      title={t(workflow ? 'tasks.workflows.edit' : 'tasks.workflows.new')}
      form={form}
      draftKey={`workflow.${workflow?.id ?? 'new'}`}
      storedValues={storedValues}
      actions={workflow && <WorkflowActions id={workflow.id} onDeleted={() => form.reset()} />}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormTextField control={control} name="name" label={t('common.name')} />
        <FormOptionField
          control={control}
          name="trigger_event"
          label={t('tasks.workflows.chooseTrigger')}
          options={eventOptions}
        />
        {workflow && (
          <FormSwitch
            control={control}
            name="active"
            label={t('tasks.workflows.active')}
            description={t('tasks.workflows.activeHint')}
          />
        )}
      </Card>
      <StepList form={form} />
    </FormScreen>
  );
}

function WorkflowActions({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const history = useHistoryAction('workflow', id);
  const deletion = useDeletion(() => deleteWorkflow({ path: { id } }), {
    title: t('tasks.workflows.deleteTitle'),
    message: t('tasks.workflows.deleteMessage'),
    onDeleted,
  });
  return <ActionMenu actions={[history, deletion]} />;
}

function StepList({ form }: { form: AnyForm<WorkflowValues, z.output<typeof workflowSchema>> }) {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, insert, remove, swap } = useFieldArray({ control, name: 'steps' });
  const removeStep = (index: number) =>
    removeWithUndo({ insert, remove }, index, form.getValues(`steps.${index}`), t('tasks.workflows.stepRemoved'));
  return (
    <Section title={t('tasks.workflows.steps')} aside={formatNumber(fields.length)}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row gap="none" style={styles.stepHeader}>
            <Text variant="overline" color="primary" style={styles.stepTitle}>
              {t('tasks.workflows.step', { step: index + 1 })}
            </Text>
            {index > 0 && (
              <IconButton
                icon="arrow-up"
                label={t('tasks.workflows.moveStepUp', { step: index + 1 })}
                onPress={() => swap(index, index - 1)}
              />
            )}
            {fields.length > 1 && (
              <IconButton
                icon="delete"
                color="textSecondary"
                label={t('tasks.workflows.removeStep', { step: index + 1 })}
                onPress={() => removeStep(index)}
              />
            )}
          </Row>
          <FormTextField control={control} name={`steps.${index}.title`} label={t('tasks.titleField')} />
          <Row align="flex-start">
            <FormAssigneeField flex={5} control={control} name={`steps.${index}.assignee`} />
            <FormTextField
              flex={3}
              control={control}
              name={`steps.${index}.days_allowed`}
              label={t('tasks.workflows.daysAllowed')}
              inputMode="numeric"
            />
          </Row>
        </Card>
      ))}
      {fields.length < MAX_STEP_COUNT && (
        <Button variant="tonal" icon="plus" label={t('tasks.workflows.addStep')} onPress={() => append(BLANK_STEP)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  stepHeader: { minHeight: sizes.touch, marginVertical: -spacing.sm, paddingLeft: spacing.xs },
  stepTitle: { flex: 1 },
});
