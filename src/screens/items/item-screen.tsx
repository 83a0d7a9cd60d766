import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { ArchiveMenu } from '@/components/archive-menu';
import { PendingPostings } from '@/components/posting-row';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { LabelCard } from '@/components/scan/label-card';
import { Counter, CounterRow, IconButton, Pill, Row, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { LotsSection } from '@/screens/stock/lot-rows';
import { RecentMoves } from '@/screens/stock/move-rows';
import { StockActions } from '@/screens/stock/stock-actions';
import { archiveItem, deleteItem, type Item, restoreItem } from '@/services/generated';
import { useItem, useItemSupply } from '@/services/items';

import { ItemFacts } from './item-facts';
import { ItemLinks } from './item-links';
import { ItemSupplyRows } from './item-supply';

export function ItemScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'Item'>();
  const canReadStock = useCan()('stock.read');
  const supply = useItemSupply(id).data;
  return (
    <RecordDetail
      title={t('items.one')}
      query={useItem(id)}
      renderActions={(item) => <ItemActions item={item} />}
      renderFooter={({ allowed_actions: allowed }) =>
        allowed.includes('count') && <StockActions scope={{ itemId: id }} canMove={allowed.includes('transfer')} />
      }
    >
      {(item) => {
        const hasStockSections = canReadStock && item.type !== 'service';
        return (
          <>
            <ItemSummary item={item} onOrderQty={supply?.on_order_qty} />
            <PendingPostings recordId={id} />
            {hasStockSections && <LotsSection title={t('stock.byLocationAndLot')} filter={{ item_id: id }} />}
            <LabelCard type="item" id={id} name={item.sku} />
            {supply && <ItemSupplyRows entries={supply.entries} />}
            <ItemLinks item={item} />
            {hasStockSections && <RecentMoves itemId={id} />}
            <ItemFacts item={item} />
            <RecordLinks type="item" id={id} />
          </>
        );
      }}
    </RecordDetail>
  );
}

function ItemSummary({ item, onOrderQty }: { item: Item; onOrderQty?: string }) {
  const { t } = useTranslation();
  const hasQuarantine = Big(item.quarantine_qty).gt(0);
  return (
    <SummaryCard
      icon={RECORD_ICONS.item}
      overline={joinParts(item.sku, t(`items.types.${item.type}`))}
      title={item.name}
    >
      {(item.archived || item.is_below_reorder_point || hasQuarantine) && (
        <Row wrap>
          {item.archived && <Pill tone="slate" label={t('common.archived')} />}
          {item.is_below_reorder_point && (
            <Pill
              tone="amber"
              icon="archive-arrow-down"
              label={t('items.belowReorderPoint', { qty: formatQty(item.reorder_point) })}
            />
          )}
          {hasQuarantine && (
            <Pill
              tone="red"
              icon="hand-back-right"
              label={t('items.quarantine', { qty: formatQty(item.quarantine_qty) })}
            />
          )}
        </Row>
      )}
      {item.type !== 'service' && (
        <CounterRow>
          <Counter tone="slate" label={t('items.onHand')} value={formatQty(item.on_hand_qty)} />
          <Counter tone="blue" label={t('items.reserved')} value={formatQty(item.reserved_qty)} />
          <Counter tone="green" label={t('items.available')} value={formatQty(item.available_qty)} />
          <Counter tone="cyan" label={t('items.onOrder')} value={onOrderQty ? formatQty(onOrderQty) : '–'} />
        </CounterRow>
      )}
    </SummaryCard>
  );
}

function ItemActions({ item: { id, name, allowed_actions: allowed } }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const path = { id };
  return (
    <>
      {allowed.includes('edit') && (
        <IconButton icon="pencil" label={t('items.edit')} onPress={() => navigation.navigate('ItemEditor', path)} />
      )}
      <ArchiveMenu
        allowedActions={allowed}
        archive={(_, options) => archiveItem({ path, ...options })}
        restore={(_, options) => restoreItem({ path, ...options })}
        remove={() => deleteItem({ path })}
        deleteTitle={t('items.deleteTitle')}
        deleteMessage={t('items.deleteMessage', { name })}
      />
    </>
  );
}
