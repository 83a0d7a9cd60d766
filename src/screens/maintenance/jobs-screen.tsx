import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CounterFilter } from '@/components/counter-filter';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, RowGroup, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { MaintenanceJobStatusFilter } from '@/services/generated';
import { useMaintenanceJobs } from '@/services/maintenance';

import { JobRow } from './job-row';

const FILTERS = [
  { value: 'active', tone: 'blue' },
  { value: 'overdue', tone: 'red' },
  { value: 'done', tone: 'green' },
] as const;

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('maintenance.write');
  const [status, setStatus] = useState<MaintenanceJobStatusFilter | undefined>(
    useRouteParams<'MaintenanceJobs'>()?.status ?? 'active',
  );
  const search = useSearch();
  const query = useMaintenanceJobs({ status, q: search.query });
  const summary = query.data?.pages[0]?.summary;
  const openEditor = () => navigation.navigate('MaintenanceJobEditor');
  const assetsProps = {
    icon: RECORD_ICONS.asset,
    label: t('maintenance.assetsAndPlans'),
    onPress: () => navigation.navigate('Assets'),
  };

  return (
    <Screen
      title={t('maintenance.jobs')}
      actions={
        <>
          <IconButton {...assetsProps} />
          {canWrite && <IconButton icon="plus" label={t('maintenance.addJob')} onPress={openEditor} />}
        </>
      }
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('maintenance.searchJobs')}
        isFiltered={status === 'overdue' || status === 'done'}
        filters={
          summary && (
            <SummaryCard
              icon={RECORD_ICONS.maintenance_job}
              overline={t('maintenance.title')}
              title={t('maintenance.jobCount', { count: summary.active_count })}
            >
              <CounterFilter
                options={FILTERS.map(({ value, tone }) => ({
                  value,
                  tone,
                  label: t(`maintenance.jobFilters.${value}`),
                  count: summary[`${value}_count`],
                }))}
                value={status}
                onChange={setStatus}
              />
            </SummaryCard>
          )
        }
        renderRow={(job) => (
          <RowGroup>
            <JobRow job={job} context={job.asset_name} />
          </RowGroup>
        )}
        empty={{
          icon: 'check',
          title: t('maintenance.noJobsTitle'),
          message: t('maintenance.noJobs'),
          actions: (
            <>
              {canWrite && <Button icon="plus" label={t('maintenance.addJob')} onPress={openEditor} />}
              <Button variant="text" {...assetsProps} />
            </>
          ),
        }}
      />
    </Screen>
  );
}
