import { useTranslation } from 'react-i18next';

import { Pill, Row, SummaryCard } from '@/components/ui';
import { formatDateTime, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { linkToRecord } from '@/navigation/open-record';
import type { MaintenanceJob } from '@/services/generated';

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
