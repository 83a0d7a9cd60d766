import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, RowGroup, SegmentedControl } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { formatMinutes } from '@/lib/durations';
import { joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useWorkCentres } from '@/services/engineering';
import type { WorkCentre, WorkCentreStatusFilter } from '@/services/generated';
import { zWorkCentreStatusFilter } from '@/services/generated/zod.gen';

export function WorkCentresScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('bom.write');
  const [status, setStatus] = useState<WorkCentreStatusFilter>('active');
  const search = useSearch();
  const query = useWorkCentres({ status, q: search.query });
  const openEditor = () => navigation.navigate('WorkCentreEditor');
  const filters = zWorkCentreStatusFilter.options.map((value) => ({
    value,
    label: t(`engineering.workCentre.filters.${value}`),
  }));

  return (
    <Screen
      title={t('engineering.workCentre.title')}
      actions={canWrite && <IconButton icon="plus" label={t('engineering.workCentre.add')} onPress={openEditor} />}
    >
      <RecordList
        query={query}
        search={search}
        isFiltered={status !== 'active'}
        filters={<SegmentedControl options={filters} value={status} onChange={setStatus} />}
        renderRow={(workCentre) => <WorkCentreCard workCentre={workCentre} />}
        empty={{
          message: t(canWrite ? 'engineering.workCentre.emptyMessage' : 'engineering.workCentre.noneToChoose'),
          actions: canWrite && <Button icon="plus" label={t('engineering.workCentre.addFirst')} onPress={openEditor} />,
        }}
      />
    </Screen>
  );
}

function WorkCentreCard({ workCentre }: { workCentre: WorkCentre }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { running_operation_count: runningCount, queued_operation_count: queuedCount } = workCentre;
  return (
    <RowGroup>
      <ListRow
        icon={RECORD_ICONS.work_centre}
        tone={runningCount > 0 ? 'green' : 'slate'}
        title={workCentre.name}
        subtitle={joinParts(
          t('engineering.workCentre.perDay', { time: formatMinutes(workCentre.capacity_min_per_day) }),
          runningCount > 0 && t('engineering.workCentre.runningCount', { count: runningCount }),
          queuedCount === 0 && t('engineering.workCentre.idle'),
        )}
        value={queuedCount > 0 ? formatMinutes(workCentre.queued_minutes) : undefined}
        valueCaption={t('engineering.workCentre.queuedCount', { count: queuedCount })}
        onPress={() => navigation.navigate('WorkCentre', { id: workCentre.id })}
      />
    </RowGroup>
  );
}
