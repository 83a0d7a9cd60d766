import type Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { StaleDataNotice } from '@/components/freshness-notices';
import { LoadingState } from '@/components/state-view';
import { Button, ListRow, Notice, Pill, RowGroup, Section } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSite } from '@/hooks/use-session';
import { formatQty, joinParts } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import { useAppNavigation } from '@/navigation/hooks';
import type { StockLot, StockLotStatus } from '@/services/generated';
import { describeError, isNetworkError } from '@/services/problem';
import { getCachedStock } from '@/services/scan-codes';
import { type LotFilter, matchesLotFilter, useStockLots } from '@/services/stock';

const SECTION_ROW_LIMIT = 20;

export const STATUS_TONES = { available: 'green', reserved: 'blue', quarantine: 'red' } as const;

export const sumQty = (rows: readonly StockLot[]): Big => sumDecimals(rows.map(({ qty }) => qty));

export function StatusPill({ status }: { status: StockLotStatus }) {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`stock.statuses.${status}`)} />;
}

/** A row of one item's stock, named after its location. */
function LocationLotRow({ row, hasLot, onPress }: { row: StockLot; hasLot: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={RECORD_ICONS.location}
      title={row.location_code}
      subtitle={hasLot && t('stock.lotCode', { lot: row.lot })}
      trailing={<StatusPill status={row.status} />}
      value={formatQty(row.qty)}
      hasChevron
      onPress={onPress}
    />
  );
}

/** A row of mixed stock, named after its item. */
export function ItemLotRow({ row, hasLocation }: { row: StockLot; hasLocation?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAvailable = row.status === 'available';
  return (
    <ListRow
      icon={row.status === 'quarantine' ? 'hand-back-right' : RECORD_ICONS.item}
      tone={isAvailable ? 'slate' : STATUS_TONES[row.status]}
      title={row.item_name}
      subtitle={joinParts(hasLocation ? row.location_code : row.sku, t('stock.lotCode', { lot: row.lot }))}
      value={formatQty(row.qty, row.unit)}
      valueTone={isAvailable ? undefined : STATUS_TONES[row.status]}
      valueCaption={isAvailable ? undefined : t(`stock.statuses.${row.status}`)}
      hasChevron={!hasLocation}
      onPress={() => navigation.push('Lot', { itemId: row.item_id, lot: row.lot })}
    />
  );
}

/** The stock of an item, a lot or a location, as a section of its detail. */
export function LotsSection({ title, filter }: { title: string; filter: LotFilter }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useStockLots({ ...filter, limit: SECTION_ROW_LIMIT });
  const site = useSite();
  const cachedRows = isNetworkError(query.error) ? getCachedStock(site.id)?.rows : undefined;
  const rows =
    query.data?.pages.flatMap((page) => page.data) ?? cachedRows?.filter((row) => matchesLotFilter(row, filter));
  const openRow = ({ item_id: itemId, lot, location_id: id }: StockLot) =>
    filter.lot ? navigation.push('Location', { id }) : navigation.push('Lot', { itemId, lot });

  return (
    <Section title={title}>
      {query.isPending && <LoadingState cardCount={1} />}
      {rows && <StaleDataNotice error={query.error} />}
      {!rows && query.isError && (
        <Notice
          message={describeError(query.error)}
          action={<Button variant="text" label={t('common.retry')} onPress={() => void query.refetch()} />}
        />
      )}
      <RowGroup>
        {rows?.length === 0 && (
          <ListRow icon="archive-off" title={t('stock.noStock')} subtitle={t('stock.emptyMessage')} />
        )}
        {rows?.map((row) =>
          filter.item_id ? (
            <LocationLotRow key={row.id} row={row} hasLot={!filter.lot} onPress={() => openRow(row)} />
          ) : (
            <ItemLotRow key={row.id} row={row} />
          ),
        )}
      </RowGroup>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('common.showMore')}
          isPending={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
