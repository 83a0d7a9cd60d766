import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { ScanButton } from '@/components/scan/scan-button';
import { Screen } from '@/components/screen';
import { ListRow, Pill, RowGroup } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useTraceableLots } from '@/services/quality';

export function LotSearchScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const search = useSearch();
  const query = useTraceableLots({ q: search.query });
  return (
    <Screen title={t('quality.traceAny')}>
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('quality.searchLots')}
        searchAccessory={
          <ScanButton
            isTonal
            title={t('quality.scanLot')}
            types={['lot', 'item']}
            onScan={({ id, lot }) =>
              lot ? navigation.navigate('LotTrace', { itemId: id, lot }) : t('quality.scanLotLabel')
            }
          />
        }
        renderRow={({ item_id: itemId, lot, ...stock }) => {
          const isHeld = Big(stock.quarantine_qty).gt(0);
          const isUsedUp = Big(stock.on_hand_qty).eq(0);
          return (
            <RowGroup>
              <ListRow
                icon={isHeld ? 'hand-back-right' : 'source-branch'}
                tone={isHeld ? 'red' : 'blue'}
                title={stock.item_name}
                subtitle={t('stock.lotCode', { lot })}
                trailing={isUsedUp && <Pill tone="slate" label={t('quality.noneLeft')} />}
                value={isUsedUp ? undefined : formatQty(stock.on_hand_qty, stock.unit)}
                valueCaption={isHeld ? t('quality.heldQty', { qty: formatQty(stock.quarantine_qty) }) : undefined}
                hasChevron
                onPress={() => navigation.navigate('LotTrace', { itemId, lot })}
              />
            </RowGroup>
          );
        }}
        empty={{ icon: 'source-branch', message: t('quality.noLots') }}
      />
    </Screen>
  );
}
