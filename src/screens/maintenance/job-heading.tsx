import { useTranslation } from 'react-i18next';

import { Pill, Row, SummaryCard } from '@/components/ui';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDateTime, joinParts } from '@/lib/format';
import type { MaintenanceJob } from '@/services/generated';

import { describeJobState, JOB_ICONS } from './descriptions';

export function JobHeading({ job }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const downSince = job.completed_at ? undefined : job.down_since;
  return (
    <SummaryCard
      icon={JOB_ICONS[job.kind]}
      overline={joinParts(job.number, t(`maintenance.jobKinds.${job.kind}`))}
      title={job.title}
      subtitle={job.asset_name}
      onPress={linkTo('asset', job.asset_id)}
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
