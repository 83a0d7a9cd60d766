import { t } from 'i18next';

import type { MenuAction } from '@/components/action-menu';
import { useAppNavigation } from '@/navigation/hooks';
import type { Send } from '@/services/use-command';

import { useConfirmedCommand } from './use-confirmed-command';

/** Returns the menu action that asks, deletes the screen's record and leaves the screen. */
export function useDeletion(
  remove: Send<void, unknown>,
  { title, message, onDeleted }: { title: string; message: string; onDeleted?: () => void },
): MenuAction {
  const navigation = useAppNavigation();
  const label = t('common.delete');
  const command = useConfirmedCommand({ title, message, confirmLabel: label, isDestructive: true }, remove, () => {
    onDeleted?.();
    navigation.goBack();
  });
  return { icon: 'delete', label, isDestructive: true, onPress: command.run };
}
