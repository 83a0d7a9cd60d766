import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { useHistoryAction } from '@/hooks/use-history-action';
import { activateUser, deactivateUser, inviteUser, type User } from '@/services/generated';
import { useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

export function UserActions({ user, hasMail }: { user: User; hasMail: boolean }) {
  const { t } = useTranslation();
  const { id, name, email, allowed_actions: allowed } = user;
  const history = useHistoryAction('user', id);
  const activation = useCommand((_: void, options) => activateUser({ path: { id }, ...options }));
  const invitation = useCommand((_: void, options) => inviteUser({ path: { id }, ...options }), {
    onSuccess: () => showToast({ message: t('admin.users.invitationSent', { email }) }),
  });

  const deactivation = useConfirmedCommand(
    {
      title: t('admin.users.deactivateTitle', { name }),
      message: t('admin.users.deactivateMessage'),
      confirmLabel: t('admin.users.deactivate'),
      isDestructive: true,
    },
    (_, options) => deactivateUser({ path: { id }, ...options }),
  );

  return (
    <ActionMenu
      actions={[
        hasMail &&
          allowed.includes('invite') && {
            icon: 'email-fast',
            label: t('admin.users.resendInvitation'),
            onPress: invitation.run,
          },
        history,
        allowed.includes('activate') && {
          icon: 'account-check',
          label: t('admin.users.activate'),
          onPress: activation.run,
        },
        allowed.includes('deactivate') && {
          icon: 'account-off',
          label: t('admin.users.deactivate'),
          isDestructive: true,
          onPress: deactivation.run,
        },
      ]}
    />
  );
}
