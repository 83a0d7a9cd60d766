import { ScanButton } from '@/components/scan/scan-button';
import { useAppNavigation } from '@/navigation/hooks';

/** The button beside a list's search field that opens a scanned item, lot or location. */
export function StockScanButton() {
  const navigation = useAppNavigation();
  return (
    <ScanButton
      isTonal
      types={['item', 'lot', 'location']}
      onScan={({ type, id, lot }) =>
        type === 'lot' && lot
          ? navigation.push('Lot', { itemId: id, lot })
          : navigation.push(type === 'location' ? 'Location' : 'Item', { id })
      }
    />
  );
}
