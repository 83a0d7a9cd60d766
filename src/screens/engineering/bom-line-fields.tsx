import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormDecimalField, FormStepper } from '@/components/form';
import { ItemPicker } from '@/components/item-picker';
import { Button, Card, Column, FieldMessage, IconButton, Row, Section, Text } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { joinParts } from '@/lib/format';
import type { Item } from '@/services/generated';
import { showToast } from '@/stores/overlays';

import type { BomControl, BomValues } from './bom-form';

type LineValues = BomValues['lines'][number];

export function BomLineFields({ control }: { control: BomControl }) {
  const { t } = useTranslation();
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'lines' });
  const error = useFormState({ control, name: 'lines' }).errors.lines;
  const errorMessage = error?.root?.message ?? error?.message;
  const [isPicking, setIsPicking] = useState(false);

  const addLines = (items: Item[]) =>
    append(
      items.map(({ id, name, sku, unit }) => ({ item: { id, name, sku, unit }, qty_per: '1', scrap_pct: '' })),
      { shouldFocus: false },
    );

  const removeLine = (index: number, line: LineValues) => {
    remove(index);
    showToast({
      message: t('engineering.editor.removed', { name: line.item.name }),
      action: { label: t('common.undo'), onPress: () => insert(index, line, { shouldFocus: false }) },
    });
  };

  return (
    <Section title={t('engineering.bom.components')} aside={fields.length > 0 ? String(fields.length) : undefined}>
      {fields.map(({ id, item }, index) => (
        <LineCard key={id} control={control} index={index} item={item} onRemove={(line) => removeLine(index, line)} />
      ))}
      {errorMessage ? <FieldMessage message={errorMessage} /> : null}
      <Button
        variant="tonal"
        icon="plus"
        label={t('engineering.editor.addComponents')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <ItemPicker isMultiple onPick={addLines} onClose={() => setIsPicking(false)} />}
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
    <Card>
      <Row style={styles.heading}>
        <Column gap="none" flex={1}>
          <Text weight="semibold">{item.name}</Text>
          <Text variant="meta" color="textSecondary">
            {joinParts(item.sku, t('engineering.editor.unit', { unit: item.unit }))}
          </Text>
        </Column>
        <IconButton
          icon="delete"
          color="textSecondary"
          label={t('engineering.editor.remove', { name: item.name })}
          onPress={() => onRemove(line)}
        />
      </Row>
      <Row align="flex-start">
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
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.xs, marginVertical: -spacing.xs, marginRight: -spacing.sm },
});
