import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { LabelSheet } from '@/components/scan/label-sheet';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, Pill, RowGroup, SegmentedControl } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { useAppNavigation } from '@/navigation/hooks';
import type { Location, LocationStatusFilter } from '@/services/generated';
import { zLocationStatusFilter } from '@/services/generated/zod.gen';
import { useLocations } from '@/services/stock';

import { describeLastCount } from './last-count';
import { StockScanButton } from './stock-scan-button';

export function LocationsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('location.write');
  const [status, setStatus] = useState<LocationStatusFilter>('active');
  const [isPrinting, setIsPrinting] = useState(false);
  const search = useSearch();
  const query = useLocations({ status, q: search.query });
  const openEditor = () => navigation.navigate('LocationEditor');

  return (
    <Screen
      title={t('stock.locations.title')}
      actions={
        <>
          <IconButton icon="printer" label={t('stock.printLabels')} onPress={() => setIsPrinting(true)} />
          {canWrite && <IconButton icon="plus" label={t('stock.locations.add')} onPress={openEditor} />}
        </>
      }
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('stock.locations.searchPlaceholder')}
        searchAccessory={<StockScanButton />}
        isFiltered={status !== 'active'}
        filters={
          <SegmentedControl
            options={zLocationStatusFilter.options.map((value) => ({
              value,
              label: t(`stock.locations.filters.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderRow={(location) => (
          <LocationCard location={location} onPress={() => navigation.navigate('Location', { id: location.id })} />
        )}
        empty={{
          message: t('stock.locations.emptyMessage'),
          actions: canWrite && <Button icon="plus" label={t('stock.locations.add')} onPress={openEditor} />,
        }}
      />
      {isPrinting && (
        <LabelSheet type="location" name={t('stock.locations.title')} onClose={() => setIsPrinting(false)} />
      )}
    </Screen>
  );
}

function LocationCard({ location, onPress }: { location: Location; onPress: () => void }) {
  const { t } = useTranslation();
  const count = location.item_count;
  return (
    <RowGroup>
      <ListRow
        icon={RECORD_ICONS.location}
        tone={count > 0 ? 'blue' : 'slate'}
        title={location.code}
        subtitle={describeLastCount(location)}
        trailing={
          <Pill
            tone={count > 0 ? 'blue' : 'slate'}
            label={count > 0 ? t('stock.itemCount', { count }) : t('stock.locations.empty')}
          />
        }
        hasChevron
        onPress={onPress}
      />
    </RowGroup>
  );
}
