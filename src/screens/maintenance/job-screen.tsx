import { useTranslation } from 'react-i18next';

import { FactSection } from '@/components/fact-section';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { Button, Card, Icon, IconButton, ListRow, RowGroup, Section, Text } from '@/components/ui';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatMinutes } from '@/lib/durations';
import { formatDate, formatDateTime, formatQty } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { type MaintenanceJob, startMaintenanceJob } from '@/services/generated';
import { useMaintenanceJob } from '@/services/maintenance';
import { useCommand } from '@/services/use-command';
import { askChoice } from '@/stores/overlays';

import { describeProgress } from './descriptions';
import { JobActions } from './job-actions';
import { JobHeading } from './job-heading';
import { WorkEditor } from './work-editor';

export function JobScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useMaintenanceJob(useRouteParams<'MaintenanceJob'>().id);
  if (query.data?.status === 'in_progress' && query.data.allowed_actions.includes('complete'))
    return <WorkEditor job={query.data} />;
  return (
    <RecordDetail
      title={t('maintenance.job')}
      query={query}
      renderActions={(job) => (
        <>
          {job.allowed_actions.includes('edit') && (
            <IconButton
              icon="pencil"
              label={t('maintenance.editJob')}
              onPress={() => navigation.navigate('MaintenanceJobEditor', { id: job.id })}
            />
          )}
          <JobActions job={job} />
        </>
      )}
      renderFooter={(job) => job.allowed_actions.includes('start') && <StartButton job={job} />}
    >
      {(job) => (
        <>
          <JobHeading job={job} />
          <RecordedWork job={job} />
          <JobFacts job={job} />
          <RecordLinks type="maintenance_job" id={job.id} />
        </>
      )}
    </RecordDetail>
  );
}

function JobFacts({ job }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const { status, completed_at: completedAt, expected_up_date: upDate } = job;
  return (
    <FactSection
      facts={[
        {
          label: t('maintenance.asset'),
          value: job.asset_name,
          onPress: linkTo('asset', job.asset_id),
        },
        { label: t('maintenance.due'), value: formatDate(job.due_date) },
        { label: t('maintenance.expectedUp'), value: upDate && !completedAt ? formatDate(upDate) : undefined },
        { label: t('maintenance.reportedBy'), value: job.reported_by_name },
        {
          label: t(status === 'done' ? 'maintenance.doneBy' : 'maintenance.assignee'),
          value: job.assignee_name ?? t('maintenance.anyTechnician'),
        },
        { label: t(`maintenance.jobStatuses.${status}`), value: completedAt && formatDateTime(completedAt) },
        { label: t('maintenance.downtime'), value: status === 'done' ? formatMinutes(job.downtime_min) : undefined },
      ]}
    />
  );
}

function RecordedWork({ job: { status, notes, checklist, parts } }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  return (
    <>
      {notes ? (
        <Section title={t('maintenance.notes')}>
          <Card>
            <Text>{notes}</Text>
          </Card>
        </Section>
      ) : null}
      {checklist.length > 0 && (
        <Section title={t('maintenance.checklist')} aside={describeProgress(checklist)}>
          <RowGroup>
            {checklist.map(({ title, done }, index) => (
              <ListRow
                key={index}
                leading={
                  <Icon name={done ? 'check-circle' : 'circle-outline'} size={24} tone={done ? 'green' : 'slate'} />
                }
                title={title}
                subtitle={status === 'done' && !done && t('maintenance.skipped')}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {parts.length > 0 && (
        <Section title={t('maintenance.parts')}>
          <RowGroup>
            {parts.map((part, index) => (
              <ListRow
                key={index}
                icon="cog"
                title={part.item_name}
                subtitle={part.sku}
                value={formatQty(part.qty, part.unit)}
                onPress={linkTo('item', part.item_id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function StartButton({ job }: { job: MaintenanceJob }) {
  const { t } = useTranslation();
  const start = useCommand((isDown: boolean, options) =>
    startMaintenanceJob({ path: { id: job.id }, body: { is_down: isDown }, ...options }),
  );
  const askAndStart = async () => {
    if (job.down_since) return start.run(true);
    const choice = await askChoice({
      title: t('maintenance.stopTitle', { asset: job.asset_name }),
      message: t('maintenance.stopMessage'),
      confirmLabel: t('maintenance.stopAndStart'),
      alternativeLabel: t('maintenance.keepRunning'),
    });
    if (choice !== 'cancel') start.run(choice === 'confirm');
  };
  return (
    <Button
      icon="play"
      label={t('maintenance.startJob')}
      isPending={start.isPending}
      onPress={() => void askAndStart()}
    />
  );
}
