import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { ITEM_TYPE_ICONS } from '@/constants/icons';
import { useCreateButton } from '@/hooks/use-create-button';
import type { Search } from '@/hooks/use-search';
import { formatQty } from '@/lib/format';
import type { Item } from '@/services/generated';
import { type ItemFilter, useItems } from '@/services/items';

import { PickerList, type PickerRow, PickerSheet } from './picker-sheet';
import type { EmptyContent } from './record-list';
import { ScanButton } from './scan/scan-button';

const MISSING_ITEM = { route: 'ItemEditor', message: 'items.emptyMessage', label: 'items.add' } as const;
const MISSING_BOM = { route: 'BomEditor', message: 'items.noneWithBom', label: 'items.createBom' } as const;

interface ItemPickerProps {
  filter?: ItemFilter;
  isMultiple?: boolean;
  onPick: (items: [Item, ...Item[]]) => void;
  onClose: () => void;
}

export function ItemPicker(props: ItemPickerProps) {
  const { t } = useTranslation();
  const { route, message, label } = props.filter?.has_bom ? MISSING_BOM : MISSING_ITEM;
  const empty = { message: t(message), actions: useCreateButton(route, t(label), props.onClose) };
  return (
    <PickerSheet title={t(props.isMultiple ? 'items.chooseMany' : 'items.chooseOne')} onClose={props.onClose}>
      {(search) => <ItemChoices {...props} search={search} empty={empty} />}
    </PickerSheet>
  );
}

interface ItemChoicesProps extends ItemPickerProps {
  search: Search;
  empty: EmptyContent;
}

function ItemChoices({ filter, isMultiple, onPick, onClose, search, empty }: ItemChoicesProps) {
  const query = useItems({ ...filter, q: search.query });
  return (
    <PickerList
      query={query}
      search={search}
      searchAccessory={<ScanButton isTonal types={['item', 'lot']} onScan={({ code }) => search.setText(code)} />}
      isMultiple={isMultiple}
      describeRow={describeItem}
      empty={empty}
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
