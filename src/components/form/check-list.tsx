import xor from 'lodash/xor';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/metrics';

import { Card, FieldMessage, SwitchRow } from '../ui';
import type { Binding } from './fields';

interface CheckListProps<Values extends FieldValues> extends Binding<Values> {
  options: readonly { value: string; label: string; description?: string; disabled?: boolean }[];
}

/** A card of switches. The field's value is the list of switched-on values, which several cards can share. */
export function FormCheckList<Values extends FieldValues>({ control, name, options }: CheckListProps<Values>) {
  const { field } = useController({ control, name });
  const selected: string[] = field.value;
  return (
    <Card style={styles.card}>
      {options.map(({ value, ...option }) => (
        <SwitchRow
          key={value}
          {...option}
          value={selected.includes(value)}
          onChange={() => field.onChange(xor(selected, [value]))}
        />
      ))}
    </Card>
  );
}

/** Shows the error of a field that has no frame of its own, such as a check list. */
export function FormFieldMessage<Values extends FieldValues>({ control, name }: Binding<Values>) {
  const message = useController({ control, name }).fieldState.error?.message;
  return message ? <FieldMessage message={message} /> : null;
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm, gap: spacing.xs } });
