import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/services/generated';
import { showErrorToast } from '@/services/use-command';

import { AddItemsRow } from '../add-items-row';
import { removeWithUndo } from '../form';
import { TextRuler } from '../text-ruler';
import { FieldMessage } from '../ui';
import {
  buildNewLine,
  type DocumentControl,
  type NewLineTerms,
  type PricedLineValues,
  selectLinesControl,
} from './line-values';
import { type LineOptions, PricedLineCard } from './priced-line-card';

const DEFAULT_DIGIT_WIDTH = 10;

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
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'lines', keyName: 'key' });
  const [digitWidth, setDigitWidth] = useState(DEFAULT_DIGIT_WIDTH);

  const addItems = async (items: Item[]) => {
    const terms = await loadTerms?.(items);
    const lines = items.map((item, index) =>
      buildNewLine(item, terms?.[index] ?? { qty: '1', price: item.price }, isSale),
    );
    append(lines, { shouldFocus: false });
  };

  const removeLine = (index: number, line: PricedLineValues) =>
    removeWithUndo({ insert, remove }, index, line, t('sales.lines.removed', { item: line.item.name }));

  return (
    <>
      <TextRuler weight="semibold" text="0" onMeasure={setDigitWidth} />
      {fields.map(({ key }, index) => (
        <PricedLineCard
          key={key}
          control={control}
          index={index}
          isSale={isSale}
          dateLabel={dateLabel}
          digitWidth={digitWidth}
          onRemove={removeLine}
        />
      ))}
      <AddItemsRow label={t('sales.lines.add')} onAdd={(items) => void addItems(items).catch(showErrorToast)} />
      <LinesError control={props.control} />
    </>
  );
}

function LinesError<Values extends { lines: PricedLineValues[] }>({ control }: { control: DocumentControl<Values> }) {
  const error = useFormState({ control: selectLinesControl(control), name: 'lines' }).errors.lines;
  const message = error?.root?.message ?? error?.message;
  return message ? <FieldMessage message={message} /> : null;
}
