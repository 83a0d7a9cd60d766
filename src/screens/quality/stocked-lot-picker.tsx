import { useTranslation } from 'react-i18next';

import { PickerList, PickerSheet } from '@/components/picker-sheet';
import { ScanButton } from '@/components/scan/scan-button';
import { RECORD_ICONS } from '@/constants/icons';
import type { Search } from '@/hooks/use-search';
import { formatQty } from '@/lib/format';
import type { TraceableLot } from '@/services/generated';
import { useTraceableLots } from '@/services/quality';

interface StockedLotPickerProps {
  onPick: (lot: TraceableLot) => void;
  onClose: () => void;
}

/** Chooses among the lots that the site has in stock, quarantined ones included. */
export function StockedLotPicker(props: StockedLotPickerProps) {
  const { t } = useTranslation();
  return (
    <PickerSheet title={t('quality.chooseLot')} onClose={props.onClose}>
      {(search) => <LotChoices {...props} search={search} />}
    </PickerSheet>
  );
}

function LotChoices({ onPick, onClose, search }: StockedLotPickerProps & { search: Search }) {
  const { t } = useTranslation();
  const query = useTraceableLots({ in_stock: true, q: search.query });
  return (
    <PickerList
      query={query}
      search={search}
      searchAccessory={
        <ScanButton
          isTonal
          title={t('quality.scanLot')}
          types={['lot', 'item']}
          onScan={({ code, lot }) => search.setText(lot ?? code)}
        />
      }
      describeRow={(lot) => ({
        icon: RECORD_ICONS.item,
        title: lot.item_name,
        subtitle: t('stock.lotCode', { lot: lot.lot }),
        value: formatQty(lot.on_hand_qty, lot.unit),
      })}
      empty={{ message: t('quality.noLots') }}
      onPick={([lot]) => {
        onClose();
        onPick(lot);
      }}
    />
  );
}
