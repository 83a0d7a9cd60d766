import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDateField, FormScreen, FormTextField, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card } from '@/components/ui';
import { useMe, useSite } from '@/hooks/use-session';
import { getToday } from '@/lib/dates';
import { optionalText, requiredText } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { Task, TaskInput } from '@/services/generated';
import { saveTask, useTask } from '@/services/tasks';

import { getAssignee, requiredAssignment } from './assignee';
import { FormAssigneeField } from './assignee-picker';

const taskSchema = z
  .object({
    title: requiredText,
    assignee: requiredAssignment,
    due: requiredText,
    notes: optionalText,
    version: z.number().optional(),
  })
  .transform(({ assignee, ...fields }): TaskInput => ({ ...fields, ...assignee }));

export function TaskEditorScreen() {
  const { id, refType, refId } = useRouteParams<'TaskEditor'>() ?? {};
  const me = useMe();
  const site = useSite();
  if (id) return <StoredTaskEditor id={id} />;
  return (
    <TaskEditor
      task={{ site_id: site.id, ref_type: refType, ref_id: refId, assignee_id: me.id, assignee_name: me.name }}
    />
  );
}

function StoredTaskEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('tasks.edit')} query={useTask(id)}>
      {(task) => <TaskEditor task={task} />}
    </RecordLoader>
  );
}

function TaskEditor({ task }: { task: Partial<Task> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, site_id, ref_type, ref_id } = task;
  const storedValues: z.input<typeof taskSchema> = {
    title: task.title ?? '',
    assignee: getAssignee(task),
    due: task.due ?? getToday(),
    notes: task.notes ?? '',
    version: task.version,
  };
  const form = useForm({ resolver: zodResolver(taskSchema), defaultValues: storedValues });
  const { control } = form;
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => saveTask(id, { ...body, site_id, ref_type, ref_id }, options),
    (saved) => (id ? navigation.goBack() : navigation.replace('Task', { id: saved.id })),
  );
  return (
    <FormScreen
      title={t(id ? 'tasks.edit' : 'tasks.new')}
      form={form}
      draftKey={`task.${id ?? ref_id ?? site_id}`}
      storedValues={storedValues}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormTextField control={control} name="title" label={t('tasks.titleField')} />
        <FormAssigneeField control={control} name="assignee" siteId={site_id} />
        <FormDateField control={control} name="due" label={t('tasks.due')} />
        <FormTextField multiline control={control} name="notes" label={t('tasks.notes')} />
      </Card>
    </FormScreen>
  );
}
