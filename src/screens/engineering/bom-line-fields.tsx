import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddItemsRow } from '@/components/add-items-row';
import { FormDecimalField, FormStepper, removeWithUndo } from '@/components/form';
import { ItemLineCard } from '@/components/item-line-card';
import { FieldMessage, Notice, Section } from '@/components/ui';
import { joinParts } from '@/lib/format';
import type { Item } from '@/services/generated';

import type { BomControl, BomValues } from './bom-form';

type LineValues = BomValues['lines'][number];

export function BomLineFields({ control }: { control: BomControl }) {
  const { t } = useTranslation();
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'lines' });
  const error = useFormState({ control, name: 'lines' }).errors.lines;
  const errorMessage = error?.root?.message ?? error?.message;

  const addLines = (items: Item[]) =>
    append(
      items.map(({ id, name, sku, unit }) => ({ item: { id, name, sku, unit }, qty_per: '1', scrap_pct: '' })),
      { shouldFocus: false },
    );
  const removeLine = (index: number, line: LineValues) =>
    removeWithUndo({ insert, remove }, index, line, t('items.lineRemoved', { name: line.item.name }));

  return (
    <Section
      title={t('engineering.bom.components')}
      aside={fields.length > 0 ? t('engineering.editor.perUnit') : undefined}
    >
      {fields.map(({ id, item }, index) => (
        <LineCard key={id} control={control} index={index} item={item} onRemove={(line) => removeLine(index, line)} />
      ))}
      {fields.length === 0 && <Notice tone="blue" message={t('engineering.editor.componentsHint')} />}
      {errorMessage ? <FieldMessage message={errorMessage} /> : null}
      <AddItemsRow label={t('engineering.editor.addComponents')} onAdd={addLines} />
    </Section>
  );
}

interface LineCardProps {
  control: BomControl;
  index: number;
  item: LineValues['item'];
  onRemove: (line: LineValues) => void;
}

function LineCard({ control, index, item, onRemove }: LineCardProps) {
  const { t } = useTranslation();
  const line = useWatch({ control, name: `lines.${index}` });
  return (
    <ItemLineCard
      name={item.name}
      detail={joinParts(item.sku, t('engineering.editor.unit', { unit: item.unit }))}
      onRemove={() => onRemove(line)}
    >
      <FormStepper
        flex={3}
        control={control}
        name={`lines.${index}.qty_per`}
        label={t('engineering.editor.qtyPer', { name: item.name })}
      />
      <FormDecimalField
        flex={2}
        control={control}
        name={`lines.${index}.scrap_pct`}
        label={t('engineering.editor.scrapPct')}
        placeholder="0"
        suffix="%"
        isRightAligned
      />
    </ItemLineCard>
  );
}
