import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { type IconName, ListRow, RowGroup, Section } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { useSite } from '@/hooks/use-session';
import { getSiteDate, getToday } from '@/lib/dates';
import { formatDate, formatQty, formatTime, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { StockMove, StockMoveReason } from '@/services/generated';
import { useStockMoves } from '@/services/stock';

const RECENT_MOVE_COUNT = 3;

const BADGES: Record<StockMoveReason, { icon: IconName; tone: Tone }> = {
  receipt: { icon: RECORD_ICONS.receipt, tone: 'cyan' },
  issue: { icon: RECORD_ICONS.work_order, tone: 'violet' },
  output: { icon: RECORD_ICONS.item, tone: 'blue' },
  dispatch: { icon: RECORD_ICONS.shipment, tone: 'green' },
  transfer: { icon: RECORD_ICONS.stock_transfer, tone: 'blue' },
  count: { icon: RECORD_ICONS.stock_count, tone: 'amber' },
  scrap: { icon: 'delete', tone: 'red' },
  return: { icon: 'keyboard-return', tone: 'slate' },
};

/** Narrows a move history. */
export interface MoveScope {
  itemId?: string;
  locationId?: string;
  lot?: string;
}

export const toMoveFilter = ({ itemId, locationId, lot }: MoveScope) => ({
  item_id: itemId,
  location_id: locationId,
  lot,
});

export const formatChange = (qty: Big | string, unit?: string): string =>
  (Big(qty).gt(0) ? '+' : '') + formatQty(qty, unit);

/** Shows a move as a gain or a loss of the scope's location, or else of the current site. */
export function MoveRow({ move, scope }: { move: StockMove; scope: MoveScope }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const linkTo = useLinkToRecord();
  const site = useSite();
  const isInbound = scope.locationId ? move.to_location === scope.locationId : move.to_site_id === site.id;
  const isOutbound = scope.locationId ? move.from_location === scope.locationId : move.from_site_id === site.id;
  const change = isInbound ? move.qty : Big(move.qty).neg();
  const badge = move.reversed_move_id ? ({ icon: 'undo', tone: 'slate' } as const) : BADGES[move.reason];
  const reason = move.reversed_move_id ? t('stock.reversal') : t(`stock.reasons.${move.reason}`);
  const event = joinParts(reason, move.ref_label);
  const date = getSiteDate(move.at);
  const lot = t('stock.lotCode', { lot: move.lot });

  const openLot = () => navigation.push('Lot', { itemId: move.item_id, lot: move.lot });

  return (
    <ListRow
      {...badge}
      title={scope.itemId ? event : move.item_name}
      subtitle={joinParts(
        move.is_reversed && t('stock.reversed'),
        scope.itemId ? joinParts(lot, move.user_name) : event,
      )}
      value={isInbound && isOutbound ? formatQty(move.qty, move.unit) : formatChange(change, move.unit)}
      valueTone={isInbound && !isOutbound ? 'green' : undefined}
      valueCaption={date === getToday() ? formatTime(move.at) : formatDate(date)}
      hasChevron={false}
      onPress={linkTo(move.ref_type, move.ref_id) ?? openLot}
    />
  );
}

/** The latest moves of an item, a lot or a location, with a link to all. It draws nothing without moves. */
export function RecentMoves(scope: MoveScope) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const moves = useStockMoves({ ...toMoveFilter(scope), limit: RECENT_MOVE_COUNT }).data?.pages[0]?.data;
  if (!moves?.length) return null;
  return (
    <Section title={t('stock.recentMoves')}>
      <RowGroup>
        {moves.map((move) => (
          <MoveRow key={move.id} move={move} scope={scope} />
        ))}
        <ListRow icon="history" title={t('stock.allMoves')} onPress={() => navigation.push('StockMoves', scope)} />
      </RowGroup>
    </Section>
  );
}
