import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { ITEM_TYPE_ICONS } from '@/constants/icons';
import type { Search } from '@/hooks/use-search';
import { formatQty } from '@/lib/format';
import type { Item } from '@/services/generated';
import { type ItemFilter, useItems } from '@/services/items';

import { PickerList, type PickerRow, PickerSheet } from './picker-sheet';
import { ScanButton } from './scan/scan-button';

interface ItemPickerProps {
  filter?: ItemFilter;
  isMultiple?: boolean;
  onPick: (items: [Item, ...Item[]]) => void;
  onClose: () => void;
}

export function ItemPicker(props: ItemPickerProps) {
  const { t } = useTranslation();
  return (
    <PickerSheet title={t(props.isMultiple ? 'items.chooseMany' : 'items.chooseOne')} onClose={props.onClose}>
      {(search) => <ItemChoices {...props} search={search} />}
    </PickerSheet>
  );
}

function ItemChoices({ filter, isMultiple, onPick, onClose, search }: ItemPickerProps & { search: Search }) {
  const { t } = useTranslation();
  const query = useItems({ ...filter, q: search.query });
  return (
    <PickerList
      query={query}
      search={search}
      searchAccessory={<ScanButton isTonal types={['item', 'lot']} onScan={({ code }) => search.setText(code)} />}
      isMultiple={isMultiple}
      describeRow={describeItem}
      empty={{ message: t(filter?.has_bom ? 'items.noneWithBom' : 'items.emptyMessage') }}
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
