import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { LabelSheet } from '@/components/scan/label-sheet';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, Pill, RowGroup, SegmentedControl } from '@/components/ui';
import { ITEM_TYPE_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { StockScanButton } from '@/screens/stock/stock-scan-button';
import type { Item } from '@/services/generated';
import { useItems } from '@/services/items';

const STATUS_FILTERS = ['active', 'below_reorder_point', 'archived'] as const;

export function ItemsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('item.write');
  const [status, setStatus] = useState(useRouteParams<'Items'>()?.status ?? 'active');
  const [isPrinting, setIsPrinting] = useState(false);
  const search = useSearch();
  const query = useItems({ status, q: search.query });
  const hasRows = Boolean(query.data?.pages[0]?.data.length);
  const openEditor = () => navigation.navigate('ItemEditor');

  return (
    <Screen
      title={t('items.title')}
      actions={
        <>
          {hasRows && <IconButton icon="printer" label={t('stock.printLabels')} onPress={() => setIsPrinting(true)} />}
          {canWrite && <IconButton icon="plus" label={t('items.add')} onPress={openEditor} />}
        </>
      }
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('items.searchPlaceholder')}
        searchAccessory={<StockScanButton />}
        isFiltered={status !== 'active'}
        filters={
          <SegmentedControl
            options={STATUS_FILTERS.map((value) => ({ value, label: t(`items.filters.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderRow={(item) => <ItemCard item={item} onPress={() => navigation.navigate('Item', { id: item.id })} />}
        empty={{
          message: t(canWrite ? 'items.emptyMessage' : 'items.emptyReaderMessage'),
          actions: canWrite && (
            <>
              <Button icon="plus" label={t('items.addFirst')} onPress={openEditor} />
              <Button
                variant="text"
                icon="file-upload"
                label={t('items.importCsv')}
                onPress={() => navigation.navigate('Imports', { type: 'items' })}
              />
            </>
          ),
        }}
      />
      {isPrinting && <LabelSheet type="item" name={t('items.title')} onClose={() => setIsPrinting(false)} />}
    </Screen>
  );
}

function ItemCard({ item, onPress }: { item: Item; onPress: () => void }) {
  const { t } = useTranslation();
  const hasStock = item.type !== 'service';
  return (
    <RowGroup>
      <ListRow
        icon={ITEM_TYPE_ICONS[item.type]}
        tone={item.type === 'finished' ? 'blue' : 'slate'}
        title={item.name}
        subtitle={joinParts(item.sku, t(`items.types.${item.type}`))}
        trailing={item.is_below_reorder_point && <Pill tone="amber" label={t('items.low')} />}
        value={hasStock ? formatQty(item.available_qty, item.unit) : undefined}
        hasChevron={false}
        onPress={onPress}
      />
    </RowGroup>
  );
}
