import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { cancelMaintenanceJob, type MaintenanceJob } from '@/services/generated';

export function JobActions({ job: { id, allowed_actions: allowed } }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const label = t('maintenance.cancelJob');
  const cancellation = useConfirmedCommand(
    {
      title: t('maintenance.cancelTitle'),
      message: t('maintenance.cancelMessage'),
      confirmLabel: label,
      isDestructive: true,
    },
    (_, options) => cancelMaintenanceJob({ path: { id }, ...options }),
  );
  return (
    <ActionMenu
      actions={[
        allowed.includes('cancel') && { icon: 'close-circle', label, isDestructive: true, onPress: cancellation.run },
      ]}
    />
  );
}
