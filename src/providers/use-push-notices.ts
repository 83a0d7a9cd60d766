import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/hooks/use-session';
import { useAppNavigation } from '@/navigation/hooks';
import { usePlatform } from '@/platform/services';
import { showToast } from '@/stores/overlays';

/** Registers the user for push messages, and shows each as a toast that opens the task. */
export function usePushNotices(): void {
  const { t } = useTranslation();
  const { pushService } = usePlatform();
  const navigation = useAppNavigation();
  const userId = useMe().id;

  useEffect(
    () =>
      pushService.onMessage(({ tasks }) => {
        const [task] = tasks;
        if (!task) return;
        const openTask = () => navigation.navigate('Task', { id: task.id });
        showToast({
          message: t('tasks.notice', { count: tasks.length, title: task.title }),
          action: tasks.length === 1 ? { label: t('tasks.open'), onPress: openTask } : undefined,
        });
      }),
    [pushService, navigation, t],
  );
  useEffect(() => pushService.register(userId), [pushService, userId]);
}
