import { useTranslation } from 'react-i18next';

import { PendingPostings } from '@/components/posting-row';
import { RecordDetail } from '@/components/record-detail';
import { LabelCard } from '@/components/scan/label-card';
import { Counter, CounterRow, ListRow, RowGroup, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { LotQuality } from '@/screens/quality/lot-quality';
import { useItem } from '@/services/items';
import { useAllStockLots } from '@/services/stock';

import { LotsSection, STATUS_TONES, sumQty } from './lot-rows';
import { RecentMoves } from './move-rows';
import { StockActions } from './stock-actions';

const STATUSES = ['available', 'reserved', 'quarantine'] as const;

export function LotScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const { itemId, lot } = useRouteParams<'Lot'>();
  const filter = { item_id: itemId, lot };
  const { rows } = useAllStockLots(filter);

  return (
    <RecordDetail
      title={t('stock.lot')}
      query={useItem(itemId)}
      renderFooter={() =>
        can('stock.write') && (
          <StockActions scope={{ itemId, lot, locationId: rows?.[0]?.location_id }} canMove={rows?.length !== 0} />
        )
      }
    >
      {(item) => (
        <>
          <SummaryCard icon="tag" overline={t('stock.lotCode', { lot })} title={item.name}>
            <CounterRow>
              {STATUSES.map((status) => {
                const qty = rows && sumQty(rows.filter((row) => row.status === status));
                return (
                  <Counter
                    key={status}
                    tone={qty?.gt(0) ? STATUS_TONES[status] : 'slate'}
                    label={t(`stock.statuses.${status}`)}
                    value={qty ? formatQty(qty) : '–'}
                  />
                );
              })}
            </CounterRow>
          </SummaryCard>
          <PendingPostings recordId={itemId} />
          <LotsSection title={t('stock.byLocation')} filter={filter} />
          <RowGroup>
            <ListRow
              icon={RECORD_ICONS.item}
              tone="blue"
              title={item.name}
              subtitle={joinParts(item.sku, t(`items.types.${item.type}`))}
              onPress={() => navigation.push('Item', { id: itemId })}
            />
            <ListRow
              icon="source-branch"
              tone="violet"
              title={t('stock.trace')}
              onPress={() => navigation.push('LotTrace', { itemId, lot })}
            />
          </RowGroup>
          {can('quality.read') && rows && (
            <LotQuality
              lot={{ item_id: itemId, item_name: item.name, unit: item.unit, lot, on_hand_qty: sumQty(rows).toFixed() }}
            />
          )}
          <LabelCard type="lot" id={itemId} lot={lot} name={lot} />
          <RecentMoves itemId={itemId} lot={lot} />
        </>
      )}
    </RecordDetail>
  );
}
