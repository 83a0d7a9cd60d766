import { t } from 'i18next';

import { Button } from '@/components/ui';
import { useCan } from '@/hooks/use-session';
import type { ParsedScan } from '@/lib/scan/parse-scan';
import { useAppNavigation } from '@/navigation/hooks';

const MAX_BARCODE_LENGTH = 200;

/** Of a GS1 label with further data, only the GTIN is the same on every box. */
const getBarcode = ({ code, gs1 }: ParsedScan): string =>
  gs1?.gtin && code.length > gs1.gtin.length ? gs1.gtin : code;

/** Returns a code as the user knows it. One of our own labels holds only an id, so it is named by its type. */
export const describeCode = (scan: ParsedScan): string =>
  scan.label ? t('scan.labelOfType', { type: t(`scan.types.${scan.label.type}`) }) : getBarcode(scan);

/** Draws nothing if the user may not create items, or if the code cannot be an item's barcode. */
export function CreateItemButton({ scan, onPress }: { scan: ParsedScan; onPress?: () => void }) {
  const navigation = useAppNavigation();
  const canCreate = useCan()('item.write');
  const barcode = getBarcode(scan);
  if (!canCreate || scan.label || barcode.length > MAX_BARCODE_LENGTH) return null;
  const openEditor = () => {
    onPress?.();
    navigation.push('ItemEditor', { barcode });
  };
  return <Button icon="plus" label={t('scan.createItem')} onPress={openEditor} />;
}
