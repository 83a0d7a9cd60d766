import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, Counter, CounterRow, IconButton, RowGroup, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan, useSite } from '@/hooks/use-session';
import { formatMoney, formatNumber } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { StockLotStatus, StockSummary } from '@/services/generated';
import { useStockLots } from '@/services/stock';

import { ItemLotRow, STATUS_TONES } from './lot-rows';
import { StockActions } from './stock-actions';
import { StockScanButton } from './stock-scan-button';

export function StockScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canPost = useCan()('stock.write');
  const [status, setStatus] = useState<StockLotStatus>();
  const search = useSearch();
  const query = useStockLots({ status, q: search.query });
  const summary = query.data?.pages[0]?.summary;

  return (
    <Screen
      title={t('stock.title')}
      actions={
        <>
          <IconButton
            icon={RECORD_ICONS.location}
            label={t('stock.locations.title')}
            onPress={() => navigation.navigate('Locations')}
          />
          <IconButton icon="history" label={t('stock.moves')} onPress={() => navigation.navigate('StockMoves')} />
        </>
      }
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('stock.searchPlaceholder')}
        searchAccessory={<StockScanButton />}
        isFiltered={status !== undefined}
        header={
          summary &&
          summary.item_count > 0 && (
            <>
              <StockFilters summary={summary} status={status} onChange={setStatus} />
              {canPost && <StockActions scope={{}} canMove />}
            </>
          )
        }
        renderRow={(row) => (
          <RowGroup>
            <ItemLotRow row={row} hasLocation />
          </RowGroup>
        )}
        empty={{
          message: t('stock.emptyMessage'),
          actions: canPost && (
            <>
              <Button
                icon={RECORD_ICONS.stock_count}
                label={t('stock.count.opening')}
                onPress={() => navigation.navigate('StockCount')}
              />
              <Button
                variant="text"
                icon="file-upload"
                label={t('stock.importOpeningStock')}
                onPress={() => navigation.navigate('Imports', { type: 'opening_stock' })}
              />
            </>
          ),
        }}
      />
    </Screen>
  );
}

interface StockFiltersProps {
  summary: StockSummary;
  status: StockLotStatus | undefined;
  onChange: (status: StockLotStatus | undefined) => void;
}

function StockFilters({ summary, status, onChange }: StockFiltersProps) {
  const { t } = useTranslation();
  const site = useSite();
  const itemCountText = t('stock.itemCount', { count: summary.item_count });
  const counts = [
    [undefined, summary.item_count],
    ['reserved', summary.reserved_item_count],
    ['quarantine', summary.quarantine_item_count],
  ] as const;
  return (
    <SummaryCard
      icon="warehouse"
      overline={site.name}
      figure={summary.value ? formatMoney(summary.value) : itemCountText}
      figureCaption={summary.value ? itemCountText : undefined}
    >
      <CounterRow>
        {counts.map(([each, count]) => (
          <Counter
            key={each ?? 'all'}
            tone={each && count > 0 ? STATUS_TONES[each] : 'slate'}
            label={t(each ? `stock.statuses.${each}` : 'stock.inStock')}
            value={formatNumber(count)}
            isSelected={each === status}
            onPress={() => onChange(each)}
          />
        ))}
      </CounterRow>
    </SummaryCard>
  );
}
