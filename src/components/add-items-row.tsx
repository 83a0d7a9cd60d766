import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '@/constants/metrics';
import { useSite } from '@/hooks/use-session';
import { getItem, type Item } from '@/services/generated';
import { showErrorToast } from '@/services/use-command';

import { ItemPicker } from './item-picker';
import { ScanButton } from './scan/scan-button';
import { Button, Row } from './ui';

/** The buttons under a form's lines, which pick or scan the items to add. */
export function AddItemsRow({ label, onAdd }: { label: string; onAdd: (items: Item[]) => void }) {
  const { t } = useTranslation();
  const site = useSite();
  const [isPicking, setIsPicking] = useState(false);
  const addScannedItem = (id: string) =>
    void getItem({ path: { id }, query: { site_id: site.id } }).then(({ data }) => onAdd([data]), showErrorToast);
  return (
    <Row>
      <Button flex={1} variant="tonal" icon="plus" label={label} onPress={() => setIsPicking(true)} />
      <ScanButton
        isTonal
        size={sizes.control}
        title={t('sales.lines.scan')}
        types={['item', 'lot']}
        onScan={({ id }) => addScannedItem(id)}
      />
      {isPicking && <ItemPicker isMultiple onPick={onAdd} onClose={() => setIsPicking(false)} />}
    </Row>
  );
}
