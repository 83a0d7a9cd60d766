import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { RecordDetail } from '@/components/record-detail';
import {
  Button,
  Card,
  FactRow,
  IconButton,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Section,
  SummaryCard,
  Text,
} from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useDeletion } from '@/hooks/use-deletion';
import { formatDate } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { linkToRecord } from '@/navigation/open-record';
import { deleteTask, reassignTask, reopenTask, type Task } from '@/services/generated';
import { useTask } from '@/services/tasks';
import { useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import { type Assignee, buildAssignment, describeAssignee, getAssignee } from './assignee';
import { AssigneePicker } from './assignee-picker';
import { TaskPill } from './task-pill';
import { useTaskCompletion } from './use-task-completion';

export function TaskScreen() {
  const { t } = useTranslation();
  const query = useTask(useRouteParams<'Task'>().id);
  return (
    <RecordDetail
      title={t('tasks.one')}
      query={query}
      renderActions={(task) => <TaskActions task={task} />}
      renderFooter={(task) => task.allowed_actions.includes('complete') && <TaskFooter task={task} />}
    >
      {(task) => <TaskDetails task={task} />}
    </RecordDetail>
  );
}

function TaskDetails({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { ref_type: refType, ref_id: refId, workflow_step: step, workflow_step_count: stepCount } = task;
  const ownRecord = { refType: 'task', refId: task.id } as const;
  return (
    <>
      <SummaryCard icon={RECORD_ICONS.task} overline={task.workflow_name ?? t('tasks.one')} title={task.title}>
        <Row justify="space-between">
          <TaskPill task={task} />
          {step && stepCount ? (
            <Text variant="meta" weight="medium" color="textSecondary">
              {t('tasks.stepOf', { step, total: Math.max(step, stepCount) })}
            </Text>
          ) : null}
        </Row>
        {step && stepCount ? (
          <ProgressBar
            segments={[
              { value: task.status === 'done' ? step : step - 1, tone: 'green' },
              { value: task.status === 'done' ? 0 : 1, tone: 'blue' },
            ]}
            total={Math.max(step, stepCount)}
          />
        ) : null}
      </SummaryCard>
      {refType && refId && task.ref_label ? (
        <RowGroup>
          <ListRow
            icon={RECORD_ICONS[refType]}
            tone="blue"
            title={task.ref_label}
            subtitle={t(`admin.audit.records.${refType}`)}
            onPress={
              task.allowed_actions.includes('open_record') ? linkToRecord(navigation, refType, refId) : undefined
            }
          />
        </RowGroup>
      ) : null}
      {task.notes ? (
        <Section title={t('tasks.notes')}>
          <Card>
            <Text selectable>{task.notes}</Text>
          </Card>
        </Section>
      ) : null}
      <RowGroup>
        <FactRow label={t('tasks.assignedTo')} value={describeAssignee(getAssignee(task))} />
        <FactRow label={t('tasks.due')} value={formatDate(task.due)} />
        {task.created_by_name ? <FactRow label={t('tasks.createdBy')} value={task.created_by_name} /> : null}
        {task.completed_by_name ? <FactRow label={t('tasks.completedBy')} value={task.completed_by_name} /> : null}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="paperclip"
          title={t('common.documents')}
          onPress={() => navigation.push('RecordDocuments', ownRecord)}
        />
        <ListRow
          icon="history"
          title={t('common.history')}
          onPress={() => navigation.push('RecordHistory', ownRecord)}
        />
      </RowGroup>
    </>
  );
}

function TaskActions({ task: { id, title, allowed_actions: allowed } }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reopening = useCommand((_: void, options) => reopenTask({ path: { id }, ...options }));
  const deletion = useDeletion(() => deleteTask({ path: { id } }), {
    title: t('tasks.deleteTitle'),
    message: t('tasks.deleteMessage', { title }),
  });
  return (
    <>
      {allowed.includes('edit') && (
        <IconButton icon="pencil" label={t('tasks.edit')} onPress={() => navigation.push('TaskEditor', { id })} />
      )}
      <ActionMenu
        actions={[
          allowed.includes('reopen') && { icon: 'undo', label: t('tasks.reopen'), onPress: reopening.run },
          allowed.includes('delete') && deletion,
        ]}
      />
    </>
  );
}

function TaskFooter({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const completion = useTaskCompletion();
  const reassignment = useCommand(
    (assignee: Assignee, options) =>
      reassignTask({ path: { id: task.id }, body: buildAssignment(assignee), ...options }),
    {
      onSuccess: (reassigned, { name }) => {
        showToast({ message: t('tasks.reassigned', { name }) });
        // A user who has given the task away may no longer read it.
        if (!reassigned.allowed_actions.includes('complete')) navigation.goBack();
      },
    },
  );
  const pickAssignee = (assignee: Assignee) => {
    setIsPickerOpen(false);
    reassignment.run(assignee);
  };
  return (
    <Row align="stretch">
      <Button
        flex={1}
        variant="tonal"
        icon="account-arrow-right"
        label={t('tasks.reassign')}
        isPending={reassignment.isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      <Button
        flex={1}
        icon="check"
        label={t('tasks.complete')}
        isPending={completion.isPending}
        onPress={() => completion.run(task)}
      />
      {isPickerOpen && (
        <AssigneePicker siteId={task.site_id} onPick={pickAssignee} onClose={() => setIsPickerOpen(false)} />
      )}
    </Row>
  );
}
