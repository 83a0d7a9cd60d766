import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { Button, IconButton, Row } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useDeletion } from '@/hooks/use-deletion';
import { useAppNavigation } from '@/navigation/hooks';
import { deleteTask, reassignTask, reopenTask, type Task } from '@/services/generated';
import { useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import { type Assignee, buildAssignment } from './assignee';
import { AssigneePicker } from './assignee-picker';
import { useJobLink } from './use-job-link';
import { useTaskCompletion } from './use-task-completion';

export function TaskActions({ task: { id, title, allowed_actions: allowed } }: { task: Task }) {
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

export function TaskFooter({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const completion = useTaskCompletion();
  const openJob = useJobLink(task);
  const reassignment = useCommand(
    (assignee: Assignee, options) =>
      reassignTask({ path: { id: task.id }, body: buildAssignment(assignee), ...options }),
    {
      onSuccess: (reassigned, { name }) => {
        showToast({ message: t('tasks.reassigned', { name }) });
        // A user who has given the task away may no longer read it.
        if (!reassigned.allowed_actions.includes('reassign')) navigation.goBack();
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
      {openJob && <Button flex={1} icon={RECORD_ICONS.maintenance_job} label={t('tasks.openJob')} onPress={openJob} />}
      {task.allowed_actions.includes('complete') && (
        <Button
          flex={1}
          icon="check"
          label={t('tasks.complete')}
          isPending={completion.isPending}
          onPress={() => completion.run(task)}
        />
      )}
      {isPickerOpen && (
        <AssigneePicker siteId={task.site_id} onPick={pickAssignee} onClose={() => setIsPickerOpen(false)} />
      )}
    </Row>
  );
}
