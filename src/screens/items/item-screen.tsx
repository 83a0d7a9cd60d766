import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { Counter, CounterRow, IconButton, Pill, Row, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { archiveItem, deleteItem, type Item, restoreItem } from '@/services/generated';
import { useItem } from '@/services/items';
import { useCommand } from '@/services/use-command';
import { askConfirmation } from '@/stores/overlays';

import { ItemFacts } from './item-facts';

export function ItemScreen() {
  const { t } = useTranslation();
  const query = useItem(useRouteParams<'Item'>().id);
  return (
    <RecordDetail title={t('items.one')} query={query} renderActions={(item) => <ItemActions item={item} />}>
      {(item) => (
        <>
          <ItemSummary item={item} />
          <ItemFacts item={item} />
          <RecordLinks type="item" id={item.id} />
        </>
      )}
    </RecordDetail>
  );
}

function ItemSummary({ item }: { item: Item }) {
  const { t } = useTranslation();
  return (
    <SummaryCard
      icon={RECORD_ICONS.item}
      overline={joinParts(item.sku, t(`items.types.${item.type}`))}
      title={item.name}
    >
      {(item.archived || item.is_below_reorder_point) && (
        <Row>
          {item.archived && <Pill tone="slate" label={t('common.archived')} />}
          {item.is_below_reorder_point && (
            <Pill
              tone="amber"
              icon="archive-arrow-down"
              label={t('items.belowReorderPoint', { qty: formatQty(item.reorder_point) })}
            />
          )}
        </Row>
      )}
      {item.type !== 'service' && (
        <CounterRow>
          <Counter tone="slate" label={t('items.onHand')} value={formatQty(item.on_hand_qty)} />
          <Counter tone="blue" label={t('items.reserved')} value={formatQty(item.reserved_qty)} />
          {Big(item.quarantine_qty).gt(0) && (
            <Counter tone="red" label={t('items.quarantine')} value={formatQty(item.quarantine_qty)} />
          )}
          <Counter tone="green" label={t('items.available')} value={formatQty(item.available_qty)} />
        </CounterRow>
      )}
    </SummaryCard>
  );
}

function ItemActions({ item: { id, name, allowed_actions: allowed } }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const archive = useCommand((_: void, options) => archiveItem({ path: { id }, ...options }));
  const restore = useCommand((_: void, options) => restoreItem({ path: { id }, ...options }));
  const remove = useCommand(() => deleteItem({ path: { id } }), { onSuccess: () => navigation.goBack() });

  const confirmDeletion = async () => {
    const confirmation = {
      title: t('items.deleteTitle'),
      message: t('items.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
    };
    if (await askConfirmation({ ...confirmation, isDestructive: true })) remove.run();
  };

  return (
    <>
      {allowed.includes('edit') && (
        <IconButton icon="pencil" label={t('items.edit')} onPress={() => navigation.navigate('ItemEditor', { id })} />
      )}
      <ActionMenu
        actions={[
          allowed.includes('archive') && {
            icon: 'archive-arrow-down',
            label: t('common.archive'),
            onPress: archive.run,
          },
          allowed.includes('restore') && { icon: 'archive-arrow-up', label: t('common.restore'), onPress: restore.run },
          allowed.includes('delete') && {
            icon: 'delete',
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
    </>
  );
}
