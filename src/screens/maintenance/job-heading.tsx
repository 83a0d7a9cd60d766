import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { Pill, Row, SummaryCard } from '@/components/ui';
import { formatDateTime, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { linkToRecord } from '@/navigation/open-record';
import { cancelMaintenanceJob, type MaintenanceJob } from '@/services/generated';
import { useCommand } from '@/services/use-command';
import { askConfirmation } from '@/stores/overlays';

import { describeJobState, JOB_ICONS } from './descriptions';

export function JobHeading({ job }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const downSince = job.completed_at ? undefined : job.down_since;
  return (
    <SummaryCard
      icon={JOB_ICONS[job.kind]}
      overline={joinParts(job.number, t(`maintenance.jobKinds.${job.kind}`))}
      title={job.title}
      subtitle={job.asset_name}
      onPress={linkToRecord(navigation, 'asset', job.asset_id)}
    >
      <Row wrap>
        {!(downSince && job.status === 'open') && <Pill {...describeJobState(job)} />}
        {downSince ? (
          <Pill
            tone="red"
            icon="alert-octagon"
            label={t('maintenance.downSince', { time: formatDateTime(downSince) })}
          />
        ) : null}
      </Row>
    </SummaryCard>
  );
}

export function JobActions({ job: { id, allowed_actions: allowed } }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const cancel = useCommand((_: void, options) => cancelMaintenanceJob({ path: { id }, ...options }));
  const confirmCancellation = async () => {
    const confirmation = {
      title: t('maintenance.cancelTitle'),
      message: t('maintenance.cancelMessage'),
      confirmLabel: t('maintenance.cancelJob'),
    };
    if (await askConfirmation({ ...confirmation, isDestructive: true })) cancel.run();
  };
  return (
    <ActionMenu
      actions={[
        allowed.includes('cancel') && {
          icon: 'close-circle',
          label: t('maintenance.cancelJob'),
          isDestructive: true,
          onPress: () => void confirmCancellation(),
        },
      ]}
    />
  );
}
