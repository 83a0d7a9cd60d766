import { useTranslation } from 'react-i18next';

import { useDeletion } from '@/hooks/use-deletion';
import { type Send, useCommand } from '@/services/use-command';

import { ActionMenu } from './action-menu';

interface ArchiveMenuProps {
  allowedActions: readonly string[];
  archive: Send<void, unknown>;
  restore: Send<void, unknown>;
  remove: Send<void, unknown>;
  deleteTitle: string;
  deleteMessage: string;
}

/** The menu that archives, restores or deletes a master record. Deleting asks first, and then leaves the screen. */
export function ArchiveMenu({ allowedActions, deleteTitle, deleteMessage, ...requests }: ArchiveMenuProps) {
  const { t } = useTranslation();
  const archive = useCommand(requests.archive);
  const restore = useCommand(requests.restore);
  const deletion = useDeletion(requests.remove, { title: deleteTitle, message: deleteMessage });

  return (
    <ActionMenu
      actions={[
        allowedActions.includes('archive') && {
          icon: 'archive-arrow-down',
          label: t('common.archive'),
          onPress: archive.run,
        },
        allowedActions.includes('restore') && {
          icon: 'archive-arrow-up',
          label: t('common.restore'),
          onPress: restore.run,
        },
        allowedActions.includes('delete') && deletion,
      ]}
    />
  );
}
