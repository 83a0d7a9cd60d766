import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { RowGroup, SegmentedControl, Text } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { joinParts } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import type { StockMove, StockMoveReason } from '@/services/generated';
import { zStockMoveReason } from '@/services/generated/zod.gen';
import { useStockMoves } from '@/services/stock';

import { MoveRow, type MoveScope, toMoveFilter } from './move-rows';

export function MovesScreen() {
  const { t } = useTranslation();
  const scope = useRouteParams<'StockMoves'>() ?? {};
  const [reason, setReason] = useState<StockMoveReason | 'all'>('all');
  const search = useSearch();
  const query = useStockMoves({
    ...toMoveFilter(scope),
    q: search.query,
    reason: reason === 'all' ? undefined : reason,
  });
  const firstMove = query.data?.pages[0]?.data[0];
  const reasonOptions = zStockMoveReason.options.map((value) => ({ value, label: t(`stock.reasons.${value}`) }));

  return (
    <Screen title={t('stock.moves')}>
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('stock.movesSearchPlaceholder')}
        isFiltered={reason !== 'all'}
        header={
          <>
            {firstMove && <ScopeHeading scope={scope} move={firstMove} />}
            <SegmentedControl<StockMoveReason | 'all'>
              options={[{ value: 'all', label: t('common.all') }, ...reasonOptions]}
              value={reason}
              onChange={setReason}
            />
          </>
        }
        renderRow={(move) => (
          <RowGroup>
            <MoveRow move={move} scope={scope} />
          </RowGroup>
        )}
        empty={{ icon: 'history', message: t('stock.movesEmptyMessage') }}
      />
    </Screen>
  );
}

/** Names the scope, from any move within it. */
function ScopeHeading({ scope: { itemId, locationId, lot }, move }: { scope: MoveScope; move: StockMove }) {
  const { t } = useTranslation();
  const locationCode = move.to_location === locationId ? move.to_location_code : move.from_location_code;
  const text = joinParts(itemId && move.item_name, lot && t('stock.lotCode', { lot }), locationId && locationCode);
  return text ? <Text variant="title">{text}</Text> : null;
}
