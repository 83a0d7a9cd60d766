import { useTranslation } from 'react-i18next';

import { ArchiveMenu } from '@/components/archive-menu';
import { PagedSection } from '@/components/paged-section';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { Button, Counter, CounterRow, FactRow, IconButton, RowGroup, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { formatMinutes } from '@/lib/durations';
import { formatNumber, formatPrice, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { AssetRow } from '@/screens/maintenance/asset-row';
import { useBoms, useWorkCentre } from '@/services/engineering';
import { archiveWorkCentre, deleteWorkCentre, restoreWorkCentre, type WorkCentre } from '@/services/generated';
import { useAssets } from '@/services/maintenance';

import { BomListRow } from './bom-list-row';

const ROUTED_PAGE_SIZE = 10;

export function WorkCentreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const { id } = useRouteParams<'WorkCentre'>();
  return (
    <RecordDetail
      title={t('engineering.workCentre.one')}
      query={useWorkCentre(id)}
      renderActions={(workCentre) => <WorkCentreActions workCentre={workCentre} />}
      renderFooter={(workCentre) =>
        workCentre.queued_operation_count > 0 && (
          <Button
            icon="factory"
            label={t('engineering.workCentre.openQueue')}
            onPress={() => navigation.push('ShopFloor', { workCentreId: id })}
          />
        )
      }
    >
      {(workCentre) => (
        <>
          <WorkCentreSummary workCentre={workCentre} />
          {can('maintenance.read') && <WorkCentreAssets workCentre={workCentre} />}
          {can('bom.read') && <RoutedProducts workCentreId={id} />}
          <RecordLinks type="work_centre" id={id} />
        </>
      )}
    </RecordDetail>
  );
}

function WorkCentreSummary({ workCentre }: { workCentre: WorkCentre }) {
  const { t } = useTranslation();
  return (
    <>
      <SummaryCard
        icon={RECORD_ICONS.work_centre}
        overline={joinParts(workCentre.site_name, workCentre.archived && t('common.archived'))}
        title={workCentre.name}
      >
        <CounterRow>
          <Counter
            tone="green"
            label={t('engineering.workCentre.running')}
            value={formatNumber(workCentre.running_operation_count)}
          />
          <Counter
            tone="blue"
            label={t('engineering.workCentre.operationsQueued')}
            value={formatNumber(workCentre.queued_operation_count)}
          />
          <Counter
            tone="violet"
            label={t('engineering.workCentre.workQueued')}
            value={formatMinutes(workCentre.queued_minutes)}
          />
        </CounterRow>
      </SummaryCard>
      <RowGroup>
        <FactRow
          label={t('engineering.workCentre.capacity')}
          value={t('engineering.workCentre.perDay', { time: formatMinutes(workCentre.capacity_min_per_day) })}
        />
        {workCentre.hourly_rate !== undefined && (
          <FactRow label={t('engineering.workCentre.hourlyRate')} value={formatPrice(workCentre.hourly_rate)} />
        )}
      </RowGroup>
    </>
  );
}

function WorkCentreAssets({ workCentre: { id, site_id } }: { workCentre: WorkCentre }) {
  const { t } = useTranslation();
  return (
    <PagedSection
      title={t('engineering.workCentre.assets')}
      query={useAssets({ work_centre_id: id, site_id })}
      renderRow={(asset) => <AssetRow asset={asset} />}
    />
  );
}

function RoutedProducts({ workCentreId }: { workCentreId: string }) {
  const { t } = useTranslation();
  return (
    <PagedSection
      title={t('engineering.workCentre.routedProducts')}
      query={useBoms({ work_centre_id: workCentreId, status: 'released', limit: ROUTED_PAGE_SIZE })}
      renderRow={(bom) => <BomListRow bom={bom} />}
    />
  );
}

function WorkCentreActions({ workCentre: { id, name, allowed_actions: allowed } }: { workCentre: WorkCentre }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const path = { id };
  if (!allowed.includes('edit')) return null;
  return (
    <>
      <IconButton
        icon="pencil"
        label={t('engineering.workCentre.edit')}
        onPress={() => navigation.navigate('WorkCentreEditor', { id })}
      />
      <ArchiveMenu
        allowedActions={allowed}
        archive={(_, options) => archiveWorkCentre({ path, ...options })}
        restore={(_, options) => restoreWorkCentre({ path, ...options })}
        remove={() => deleteWorkCentre({ path })}
        deleteTitle={t('engineering.workCentre.deleteTitle')}
        deleteMessage={t('engineering.workCentre.deleteMessage', { name })}
      />
    </>
  );
}
