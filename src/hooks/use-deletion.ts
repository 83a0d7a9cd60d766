import { t } from 'i18next';

import type { MenuAction } from '@/components/action-menu';
import { useAppNavigation } from '@/navigation/hooks';
import { useCommand } from '@/services/use-command';
import { askConfirmation } from '@/stores/overlays';

/** Returns the menu action that asks, deletes the screen's record and leaves the screen. */
export function useDeletion(
  remove: () => Promise<{ data: unknown }>,
  { title, message, onDeleted }: { title: string; message: string; onDeleted?: () => void },
): MenuAction {
  const navigation = useAppNavigation();
  const command = useCommand(remove, {
    onSuccess: () => {
      onDeleted?.();
      navigation.goBack();
    },
  });
  const confirmDeletion = async () => {
    if (await askConfirmation({ title, message, confirmLabel: t('common.delete'), isDestructive: true })) command.run();
  };
  return { icon: 'delete', label: t('common.delete'), isDestructive: true, onPress: () => void confirmDeletion() };
}
