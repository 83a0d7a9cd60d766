import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddItemsRow } from '@/components/add-items-row';
import { FormStepper, removeWithUndo } from '@/components/form';
import { ItemLineCard } from '@/components/item-line-card';
import { Section } from '@/components/ui';
import { formatQty } from '@/lib/format';
import type { Item } from '@/services/generated';

import type { WorkControl } from './work-form';

export function PartsField({ control }: { control: WorkControl }) {
  const { t } = useTranslation();
  const { fields, append, remove, insert } = useFieldArray({ control, name: 'parts' });
  const parts = useWatch({ control, name: 'parts' });
  const addParts = (items: Item[]) =>
    append(
      items
        .filter(({ id }) => !parts.some((part) => part.item_id === id))
        .map(({ id, name, unit, available_qty }) => ({ item_id: id, item_name: name, unit, available_qty, qty: '1' })),
      { shouldFocus: false },
    );

  return (
    <Section title={t('maintenance.parts')} aside={fields.length > 0 ? t('maintenance.partsHint') : undefined}>
      {fields.map(({ id, item_name: name, available_qty: availableQty, unit }, index) => (
        <ItemLineCard
          key={id}
          name={name}
          detail={t('maintenance.available', { qty: formatQty(availableQty, unit) })}
          onRemove={() => removeWithUndo({ insert, remove }, index, parts[index], t('items.lineRemoved', { name }))}
        >
          <FormStepper
            flex={1}
            control={control}
            name={`parts.${index}.qty`}
            label={t('maintenance.partQty', { name })}
          />
        </ItemLineCard>
      ))}
      <AddItemsRow label={t('maintenance.addParts')} onAdd={addParts} />
    </Section>
  );
}
