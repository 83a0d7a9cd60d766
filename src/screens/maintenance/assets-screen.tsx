import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { CounterFilter } from '@/components/counter-filter';
import { RecordList } from '@/components/record-list';
import { LabelSheet } from '@/components/scan/label-sheet';
import { ScanButton } from '@/components/scan/scan-button';
import { Screen } from '@/components/screen';
import { Button, IconButton, RowGroup, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { useAppNavigation } from '@/navigation/hooks';
import type { AssetStatusFilter } from '@/services/generated';
import { useAssets } from '@/services/maintenance';

import { AssetRow } from './asset-row';
import { ASSET_TONES } from './descriptions';

const FILTERS = ['running', 'due', 'down'] as const;

export function AssetsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('maintenance.write');
  const [status, setStatus] = useState<AssetStatusFilter>('active');
  const [isPrinting, setIsPrinting] = useState(false);
  const search = useSearch();
  const query = useAssets({ status, q: search.query });
  const summary = query.data?.pages[0]?.summary;
  const activeCount = summary ? summary.running_count + summary.due_count + summary.down_count : 0;
  const isArchive = status === 'archived';
  const openEditor = () => navigation.navigate('AssetEditor');

  return (
    <Screen
      title={t(isArchive ? 'maintenance.archivedAssets' : 'maintenance.assets')}
      actions={
        <>
          {canWrite && <IconButton icon="plus" label={t('maintenance.addAsset')} onPress={openEditor} />}
          <ActionMenu
            actions={[
              {
                icon: RECORD_ICONS.maintenance_job,
                label: t('maintenance.jobs'),
                onPress: () => navigation.navigate('MaintenanceJobs'),
              },
              activeCount > 0 && {
                icon: 'printer',
                label: t('maintenance.printLabels'),
                onPress: () => setIsPrinting(true),
              },
              {
                icon: 'archive',
                label: t(isArchive ? 'maintenance.showActive' : 'maintenance.showArchived'),
                onPress: () => setStatus(isArchive ? 'active' : 'archived'),
              },
            ]}
          />
        </>
      }
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('maintenance.searchAssets')}
        searchAccessory={
          <ScanButton isTonal types={['asset']} onScan={({ id }) => navigation.navigate('Asset', { id })} />
        }
        isFiltered={status !== 'active'}
        header={
          summary &&
          activeCount > 0 && (
            <SummaryCard
              icon={RECORD_ICONS.asset}
              overline={t('maintenance.title')}
              title={t('maintenance.assetCount', { count: activeCount })}
            >
              <CounterFilter
                options={FILTERS.map((value) => ({
                  value,
                  tone: ASSET_TONES[value],
                  label: t(`maintenance.statuses.${value}`),
                  count: summary[`${value}_count`],
                }))}
                value={status}
                onChange={(value) => setStatus(value ?? 'active')}
              />
            </SummaryCard>
          )
        }
        renderRow={(asset) => (
          <RowGroup tone={asset.status === 'down' ? 'red' : undefined}>
            <AssetRow asset={asset} />
          </RowGroup>
        )}
        empty={{
          message: t('maintenance.noAssets'),
          actions: canWrite && <Button icon="plus" label={t('maintenance.addAsset')} onPress={openEditor} />,
        }}
      />
      {isPrinting && <LabelSheet type="asset" name={t('maintenance.assets')} onClose={() => setIsPrinting(false)} />}
    </Screen>
  );
}
