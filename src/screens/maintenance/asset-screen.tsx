import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { FactSection } from '@/components/fact-section';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { LabelCard } from '@/components/scan/label-card';
import { Button, Counter, CounterRow, IconButton, Notice, Pill, Row, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { useCan } from '@/hooks/use-session';
import { formatDateTime, formatNumber, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { archiveAsset, type Asset, restoreAsset } from '@/services/generated';
import { useAsset } from '@/services/maintenance';
import { useCommand } from '@/services/use-command';

import { AssetPlans, JobHistory, OpenJobs, ReadingHistory } from './asset-sections';
import { BreakdownSheet, ReadingSheet } from './asset-sheets';
import { ASSET_TONES } from './descriptions';

/** Every role can open an asset, in order to report a breakdown. Its plans and history need maintenance.read. */
export function AssetScreen() {
  const { t } = useTranslation();
  const canRead = useCan()('maintenance.read');
  const query = useAsset(useRouteParams<'Asset'>().id);
  return (
    <RecordDetail
      title={t('maintenance.asset')}
      query={query}
      renderActions={(asset) => <AssetActions asset={asset} />}
      renderFooter={(asset) => !asset.archived && <AssetFooter asset={asset} />}
    >
      {(asset) => (
        <>
          <AssetHeading asset={asset} />
          {canRead ? (
            <>
              <OpenJobs asset={asset} />
              <AssetPlans asset={asset} />
              <JobHistory asset={asset} />
              <ReadingHistory asset={asset} />
              <AssetFacts asset={asset} />
              <LabelCard type="asset" id={asset.id} name={asset.name} />
              <RecordLinks type="asset" id={asset.id} />
            </>
          ) : (
            <Notice
              tone="blue"
              message={t(asset.down_since ? 'maintenance.techniciansKnow' : 'maintenance.breakdownHint')}
            />
          )}
        </>
      )}
    </RecordDetail>
  );
}

function AssetHeading({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const { status, down_since: downSince } = asset;
  const statusLabel = downSince
    ? t('maintenance.downSince', { time: formatDateTime(downSince) })
    : t(`maintenance.statuses.${status}`);
  return (
    <SummaryCard
      icon={RECORD_ICONS.asset}
      overline={joinParts(asset.barcode, asset.work_centre_name) || t('maintenance.asset')}
      title={asset.name}
    >
      <Row>
        <Pill tone={ASSET_TONES[status]} label={statusLabel} />
      </Row>
      <CounterRow>
        <Counter tone="blue" label={t('maintenance.runHours')} value={formatNumber(asset.run_hours, 1)} />
        <Counter
          tone={asset.open_job_count > 0 ? 'amber' : 'slate'}
          label={t('maintenance.openJobs')}
          value={formatNumber(asset.open_job_count)}
        />
      </CounterRow>
    </SummaryCard>
  );
}

function AssetFacts({ asset: { work_centre_id: workCentreId, ...asset } }: { asset: Asset }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  return (
    <FactSection
      facts={[
        {
          label: t('maintenance.workCentre'),
          value: asset.work_centre_name,
          onPress: linkTo('work_centre', workCentreId),
        },
        { label: t('items.barcode'), value: asset.barcode },
      ]}
    />
  );
}

function AssetActions({ asset: { id, allowed_actions: allowed } }: { asset: Asset }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const archive = useCommand((_: void, options) => archiveAsset({ path: { id }, ...options }));
  const restore = useCommand((_: void, options) => restoreAsset({ path: { id }, ...options }));
  return (
    <>
      {allowed.includes('edit') && (
        <IconButton
          icon="pencil"
          label={t('maintenance.editAsset')}
          onPress={() => navigation.navigate('AssetEditor', { id })}
        />
      )}
      <ActionMenu
        actions={[
          allowed.includes('add_job') && {
            icon: RECORD_ICONS.maintenance_job,
            label: t('maintenance.addJob'),
            onPress: () => navigation.navigate('MaintenanceJobEditor', { assetId: id }),
          },
          allowed.includes('archive') && {
            icon: 'archive-arrow-down',
            label: t('common.archive'),
            onPress: archive.run,
          },
          allowed.includes('restore') && { icon: 'archive-arrow-up', label: t('common.restore'), onPress: restore.run },
        ]}
      />
    </>
  );
}

function AssetFooter({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'reading' | 'breakdown'>();
  const close = () => setSheet(undefined);
  const hasReadingButton = asset.allowed_actions.includes('add_reading');
  return (
    <Row align="stretch">
      {hasReadingButton && (
        <Button flex={1} variant="outlined" label={t('maintenance.addReading')} onPress={() => setSheet('reading')} />
      )}
      <Button
        flex={1.5}
        variant="danger"
        icon={hasReadingButton ? undefined : 'alert-octagon'}
        label={t('maintenance.reportBreakdown')}
        onPress={() => setSheet('breakdown')}
      />
      {sheet === 'reading' && <ReadingSheet asset={asset} onClose={close} />}
      {sheet === 'breakdown' && <BreakdownSheet asset={asset} onClose={close} />}
    </Row>
  );
}
