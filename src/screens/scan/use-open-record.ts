import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { useCan } from '@/hooks/use-session';
import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { useAppNavigation } from '@/navigation/hooks';

/** Returns the function that opens a scanned record where this user works on it. */
export function useOpenRecord(): (record: ScannedRecord) => void {
  const navigation = useAppNavigation();
  const linkTo = useLinkToRecord();
  const can = useCan();
  return ({ type, id, lot, seq }) => {
    // Those who book but do not plan go straight to Shop Floor.
    const opensShopFloor = can('wo.complete') && (type === 'operation' || (type === 'work_order' && !can('wo.write')));
    if (opensShopFloor)
      navigation.push('Operation', { workOrderId: id, ...(seq !== undefined && { seq: String(seq) }) });
    else if (type === 'lot' && lot) navigation.push('Lot', { itemId: id, lot });
    else linkTo(type === 'operation' ? 'work_order' : type, id)?.();
  };
}
