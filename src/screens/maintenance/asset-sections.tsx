import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ListQuery, StaleDataNotice } from '@/components/record-list';
import { Button, ListRow, Pill, RowGroup, Section } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { getSiteDate } from '@/lib/dates';
import { formatDate, formatDateTime } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { linkToRecord } from '@/navigation/open-record';
import type { Asset } from '@/services/generated';
import { useAssetJobs, useAssetPlans, useMeterReadings } from '@/services/maintenance';

import {
  describeInterval,
  describeJobState,
  describeNextService,
  formatDowntime,
  formatRunHours,
  JOB_ICONS,
} from './descriptions';

interface PagedSectionProps<Entry> {
  title: string;
  query: ListQuery<Entry>;
  renderRow: (entry: Entry) => ReactNode;
  /** A button under the rows. Without one, a section that has no rows is hidden. */
  action?: ReactNode;
}

function PagedSection<Entry extends { id: string }>({ title, query, renderRow, action }: PagedSectionProps<Entry>) {
  const { t } = useTranslation();
  const entries = query.data?.pages.flatMap((page) => page.data) ?? [];
  if (entries.length === 0 && !action && !query.error) return null;
  return (
    <Section title={title}>
      <StaleDataNotice error={query.error} onRetry={() => void query.refetch()} />
      <RowGroup>
        {entries.map((entry) => (
          <Fragment key={entry.id}>{renderRow(entry)}</Fragment>
        ))}
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t('maintenance.showMore')}
            isPending={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </RowGroup>
      {action}
    </Section>
  );
}

export function OpenJobs({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PagedSection
      title={t('maintenance.openJobs')}
      query={useAssetJobs(asset.id, 'active')}
      renderRow={(job) => (
        <ListRow
          icon={JOB_ICONS[job.kind]}
          tone={describeJobState(job).tone}
          title={job.title}
          subtitle={job.number}
          trailing={<Pill {...describeJobState(job)} />}
          onPress={linkToRecord(navigation, 'maintenance_job', job.id)}
        />
      )}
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
        <ListRow
          icon={RECORD_ICONS.maintenance_plan}
          tone={plan.is_due ? 'amber' : 'blue'}
          title={plan.title}
          subtitle={`${describeInterval(plan)}\n${plan.is_due ? t('maintenance.dueNow') : describeNextService(plan)}`}
          onPress={plan.allowed_actions.includes('edit') ? () => openEditor(plan.id) : undefined}
        />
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
  const navigation = useAppNavigation();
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
          value={job.downtime_min > 0 ? formatDowntime(job.downtime_min) : undefined}
          valueCaption={t('maintenance.downtimeCaption')}
          onPress={linkToRecord(navigation, 'maintenance_job', job.id)}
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
