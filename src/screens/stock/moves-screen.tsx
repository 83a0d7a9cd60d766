import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { StatusFilterButton } from '@/components/status-filter';
import { Button, RowGroup, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan, useSite } from '@/hooks/use-session';
import { joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { StockMove, StockMoveReason } from '@/services/generated';
import { zStockMoveReason } from '@/services/generated/zod.gen';
import { useStockMoves } from '@/services/stock';

import { MoveRow, type MoveScope, toMoveFilter } from './move-rows';

export function MovesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canPost = useCan()('stock.write');
  const scope = useRouteParams<'StockMoves'>() ?? {};
  const [reason, setReason] = useState<StockMoveReason>();
  const search = useSearch();
  const query = useStockMoves({
    ...toMoveFilter(scope),
    q: search.query,
    reason,
  });
  const firstMove = query.data?.pages[0]?.data[0];
  const reasonOptions = zStockMoveReason.options.map((value) => ({ value, label: t(`stock.reasons.${value}`) }));

  return (
    <Screen
      title={t('stock.moves')}
      actions={<StatusFilterButton options={reasonOptions} value={reason} onChange={setReason} />}
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('stock.movesSearchPlaceholder')}
        isFiltered={reason !== undefined}
        header={(firstMove ?? reason) && <ScopeSummary scope={scope} move={firstMove} reason={reason} />}
        renderRow={(move) => (
          <RowGroup>
            <MoveRow move={move} scope={scope} />
          </RowGroup>
        )}
        empty={{
          icon: 'history',
          message: t('stock.movesEmptyMessage'),
          actions: canPost && (
            <Button
              icon={RECORD_ICONS.stock_count}
              label={t('stock.count.opening')}
              onPress={() => navigation.push('StockCount', { itemId: scope.itemId, locationId: scope.locationId })}
            />
          ),
        }}
      />
    </Screen>
  );
}

interface ScopeSummaryProps {
  scope: MoveScope;
  /** Any move within the scope, which supplies its names. */
  move: StockMove | undefined;
  reason: StockMoveReason | undefined;
}

function ScopeSummary({ scope: { itemId, locationId, lot }, move, reason }: ScopeSummaryProps) {
  const { t } = useTranslation();
  const site = useSite();
  const locationCode = move?.to_location === locationId ? move?.to_location_code : move?.from_location_code;
  return (
    <SummaryCard
      icon="history"
      overline={joinParts(
        reason ? t(`stock.reasons.${reason}`) : t('stock.allMoves'),
        lot && t('stock.lotCode', { lot }),
      )}
      title={joinParts(itemId && move?.item_name, locationId && locationCode) || site.name}
    />
  );
}
