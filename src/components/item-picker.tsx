import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { ITEM_TYPE_ICONS } from '@/constants/icons';
import type { Search } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Item, ItemType } from '@/services/generated';
import { type ItemFilter, useItems } from '@/services/items';

import { NewItemSheet } from './new-item-sheet';
import { PickerList, type PickerRow, PickerSheet } from './picker-sheet';
import type { EmptyContent } from './record-list';
import { ScanButton } from './scan/scan-button';
import { Button } from './ui';

interface ItemPickerProps {
  filter?: ItemFilter;
  isMultiple?: boolean;
  /** The type that an item created in the picker starts with. The default is raw. */
  newItemType?: ItemType;
  onPick: (items: [Item, ...Item[]]) => void;
  onClose: () => void;
}

export function ItemPicker(props: ItemPickerProps) {
  const { t } = useTranslation();
  const empty = useEmptyContent(props);
  return (
    <PickerSheet title={t(props.isMultiple ? 'items.chooseMany' : 'items.chooseOne')} onClose={props.onClose}>
      {(search) => <ItemChoices {...props} search={search} empty={empty} />}
    </PickerSheet>
  );
}

/** Call it outside the sheet, whose portal has no navigator. */
function useEmptyContent({ filter, onClose }: ItemPickerProps): EmptyContent {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  if (!filter?.has_bom) return { message: t(can('item.write') ? 'items.emptyMessage' : 'items.emptyReaderMessage') };
  const openBomEditor = () => {
    onClose();
    navigation.push('BomEditor');
  };
  return {
    message: t('items.noneWithBom'),
    actions: can('bom.write') && <Button icon="plus" label={t('items.createBom')} onPress={openBomEditor} />,
  };
}

interface ItemChoicesProps extends ItemPickerProps {
  search: Search;
  empty: EmptyContent;
}

function ItemChoices({ filter, isMultiple, newItemType = 'raw', onPick, onClose, search, empty }: ItemChoicesProps) {
  const { t } = useTranslation();
  const canCreate = useCan()('item.write') && !filter?.has_bom;
  const query = useItems({ ...filter, q: search.query });
  return (
    <PickerList
      query={query}
      search={search}
      searchAccessory={<ScanButton isTonal types={['item', 'lot']} onScan={({ code }) => search.setText(code)} />}
      isMultiple={isMultiple}
      describeRow={describeItem}
      empty={empty}
      creation={
        canCreate && {
          label: t('items.new'),
          renderSheet: (controls) => <NewItemSheet {...controls} type={newItemType} />,
        }
      }
      onPick={(items) => {
        onClose();
        onPick(items);
      }}
    />
  );
}

function describeItem(item: Item): PickerRow {
  const row = { title: item.name, subtitle: item.sku, icon: ITEM_TYPE_ICONS[item.type] };
  if (item.type === 'service') return row;
  const stockTone = item.is_below_reorder_point ? 'amber' : 'green';
  return {
    ...row,
    value: formatQty(item.available_qty, item.unit),
    valueTone: Big(item.available_qty).gt(0) ? stockTone : 'slate',
  };
}
