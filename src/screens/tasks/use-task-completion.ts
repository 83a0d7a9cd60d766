import { useTranslation } from 'react-i18next';

import { completeTask, reopenTask, type Task } from '@/services/generated';
import { type Command, useCommand } from '@/services/use-command';
import { askConfirmation, showToast } from '@/stores/overlays';

/** Completes a task. A user's own task can be undone afterwards; any other asks first. */
export function useTaskCompletion(): Command<Task> {
  const { t } = useTranslation();
  const reopening = useCommand((id: string, options) => reopenTask({ path: { id }, ...options }));
  const completion = useCommand((id: string, options) => completeTask({ path: { id }, ...options }), {
    onSuccess: (task) =>
      showToast({
        message: t('tasks.completed'),
        action: task.allowed_actions.includes('reopen')
          ? { label: t('common.undo'), onPress: () => reopening.run(task.id) }
          : undefined,
      }),
  });

  const confirmCompletion = async ({ id, title, created_by }: Task) => {
    const confirmation = {
      title: t('tasks.completeTitle'),
      message: t('tasks.completeMessage', { title }),
      confirmLabel: t('tasks.complete'),
    };
    if (created_by || (await askConfirmation(confirmation))) completion.run(id);
  };
  return { run: (task) => void confirmCompletion(task), isPending: completion.isPending };
}
