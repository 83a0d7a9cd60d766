import { useTranslation } from 'react-i18next';

import { PagedSection } from '@/components/paged-section';
import { Button, ListRow } from '@/components/ui';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { getSiteDate } from '@/lib/dates';
import { formatMinutes } from '@/lib/durations';
import { formatDate, formatDateTime } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Asset } from '@/services/generated';
import { useAssetJobs, useAssetPlans, useMeterReadings } from '@/services/maintenance';

import { formatRunHours, JOB_ICONS } from './descriptions';
import { JobRow } from './job-row';
import { PlanRow } from './plan-row';

export function OpenJobs({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  return (
    <PagedSection
      title={t('maintenance.openJobs')}
      query={useAssetJobs(asset.id, 'active')}
      renderRow={(job) => <JobRow job={job} context={job.number} />}
    />
  );
}

export function AssetPlans({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openEditor = (id?: string) => navigation.navigate('MaintenancePlanEditor', { assetId: asset.id, id });
  return (
    <PagedSection
      title={t('maintenance.plans')}
      query={useAssetPlans(asset.id)}
      renderRow={(plan) => (
        <PlanRow plan={plan} onPress={plan.allowed_actions.includes('edit') ? () => openEditor(plan.id) : undefined} />
      )}
      action={
        asset.allowed_actions.includes('add_plan') && (
          <Button variant="tonal" icon="plus" label={t('maintenance.addPlan')} onPress={() => openEditor()} />
        )
      }
    />
  );
}

export function JobHistory({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  return (
    <PagedSection
      title={t('maintenance.workDone')}
      query={useAssetJobs(asset.id, 'done')}
      renderRow={(job) => (
        <ListRow
          icon={JOB_ICONS[job.kind]}
          tone="green"
          title={job.title}
          subtitle={job.completed_at && formatDate(getSiteDate(job.completed_at))}
          value={job.downtime_min > 0 ? formatMinutes(job.downtime_min) : undefined}
          valueCaption={t('maintenance.downtimeCaption')}
          onPress={linkTo('maintenance_job', job.id)}
        />
      )}
    />
  );
}

export function ReadingHistory({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  return (
    <PagedSection
      title={t('maintenance.readings')}
      query={useMeterReadings(asset.id)}
      renderRow={(reading) => (
        <ListRow
          icon="gauge"
          title={formatDateTime(reading.at)}
          subtitle={reading.user_name}
          value={formatRunHours(reading.run_hours)}
        />
      )}
    />
  );
}
