import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { sizes } from '@/constants/metrics';
import { useSite } from '@/hooks/use-session';
import { getItem, type Item } from '@/services/generated';
import { showErrorToast } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import { ItemPicker } from '../item-picker';
import { ScanButton } from '../scan/scan-button';
import { Button, FieldMessage, Row } from '../ui';
import {
  buildNewLine,
  type DocumentControl,
  type NewLineTerms,
  type PricedLineValues,
  selectLinesControl,
} from './line-values';
import { type LineOptions, PricedLineCard } from './priced-line-card';

interface PricedLinesProps<Values extends { lines: PricedLineValues[] }> extends LineOptions {
  control: DocumentControl<Values>;
  /** Returns the quantity and price that each picked item starts with. The default is 1 at the sales price. */
  loadTerms?: (items: Item[]) => Promise<NewLineTerms[]>;
}

/** Edits the `lines` of a quote, sales order or purchase order. */
export function PricedLines<Values extends { lines: PricedLineValues[] }>(props: PricedLinesProps<Values>) {
  const { isSale = false, dateLabel, loadTerms } = props;
  const control = selectLinesControl(props.control);
  const { t } = useTranslation();
  const site = useSite();
  const [isPicking, setIsPicking] = useState(false);
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'lines', keyName: 'key' });

  const addItems = async (items: Item[]) => {
    const terms = await loadTerms?.(items);
    const lines = items.map((item, index) =>
      buildNewLine(item, terms?.[index] ?? { qty: '1', price: item.price }, isSale),
    );
    append(lines, { shouldFocus: false });
  };

  const addScannedItem = async (id: string) => {
    const { data: item } = await getItem({ path: { id }, query: { site_id: site.id } });
    await addItems([item]);
  };

  const removeLine = (index: number, line: PricedLineValues) => {
    remove(index);
    showToast({
      message: t('sales.lines.removed', { item: line.item.name }),
      action: { label: t('common.undo'), onPress: () => insert(index, line, { shouldFocus: false }) },
    });
  };

  return (
    <>
      {fields.map(({ key }, index) => (
        <PricedLineCard
          key={key}
          control={control}
          index={index}
          isSale={isSale}
          dateLabel={dateLabel}
          onRemove={removeLine}
        />
      ))}
      <Row>
        <Button flex={1} variant="tonal" icon="plus" label={t('sales.lines.add')} onPress={() => setIsPicking(true)} />
        <ScanButton
          isTonal
          size={sizes.control}
          title={t('sales.lines.scan')}
          types={['item', 'lot']}
          onScan={({ id }) => void addScannedItem(id).catch(showErrorToast)}
        />
      </Row>
      <LinesError control={props.control} />
      {isPicking && (
        <ItemPicker
          isMultiple
          onPick={(items) => void addItems(items).catch(showErrorToast)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function LinesError<Values extends { lines: PricedLineValues[] }>({ control }: { control: DocumentControl<Values> }) {
  const error = useFormState({ control: selectLinesControl(control), name: 'lines' }).errors.lines;
  const message = error?.root?.message ?? error?.message;
  return message ? <FieldMessage message={message} /> : null;
}
