import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { formatDate } from '@/lib/format';
import type { Reference } from '@/lib/schemas';

import { DateSheet } from '../date-sheet';
import { OptionSheet } from '../option-sheet';
import { DecimalField, type Option, SelectField, Stepper, SwitchRow, TextField } from '../ui';
import type { FieldProps } from '../ui/field-frame';
import type { TextFieldProps } from '../ui/text-field';

export interface Binding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

type InputProps<Values extends FieldValues> = Binding<Values> &
  Omit<TextFieldProps, 'value' | 'onChange'> & {
    /** Only marks the field, for a row of fields that shows one FieldMessage under it. */
    hidesMessage?: boolean;
  };

function useTextBinding<Values extends FieldValues>({ control, name, hidesMessage, ...props }: InputProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return {
    ...props,
    ref: field.ref,
    value: String(field.value ?? ''),
    onChange: field.onChange,
    isInvalid: props.isInvalid || fieldState.invalid,
    error: hidesMessage ? undefined : fieldState.error?.message,
  };
}

export function FormTextField<Values extends FieldValues>(props: InputProps<Values>) {
  return <TextField {...useTextBinding(props)} />;
}

export function FormDecimalField<Values extends FieldValues>(props: InputProps<Values>) {
  return <DecimalField {...useTextBinding(props)} />;
}

export function FormStepper<Values extends FieldValues>(
  props: Binding<Values> & FieldProps & { hidesMessage?: boolean },
) {
  return <Stepper {...useTextBinding(props)} />;
}

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...props
}: Binding<Values> & { label: string; description?: string; isLarge?: boolean }) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={Boolean(field.value)} onChange={field.onChange} />;
}

type SheetFieldProps<Values extends FieldValues> = Binding<Values> &
  FieldProps & { isOptional?: boolean; placeholder?: string; disabled?: boolean };

/** The value is YYYY-MM-DD, or '' for none. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  isOptional,
  ...props
}: SheetFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date = String(field.value ?? '');
  return (
    <>
      <SelectField
        {...props}
        icon="calendar"
        text={date && formatDate(date)}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => field.onChange('') : undefined}
      />
      {isOpen && (
        <DateSheet title={props.label} value={date} onChange={field.onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** The value is one of the options' values, or '' for none. */
export function FormOptionField<Values extends FieldValues>({
  control,
  name,
  options,
  isOptional,
  ...props
}: SheetFieldProps<Values> & { options: readonly (Option<string> & { description?: string })[] }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(({ value }) => value === field.value);
  return (
    <>
      <SelectField
        {...props}
        text={selected?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => field.onChange('') : undefined}
      />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={selected?.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface PickerControls {
  onPick: (reference: Reference) => void;
  onClose: () => void;
}

/** The value is a Reference, or null for none. */
export function FormReferenceField<Values extends FieldValues>({
  control,
  name,
  isOptional,
  renderPicker,
  ...props
}: SheetFieldProps<Values> & { renderPicker: (controls: PickerControls) => ReactNode }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const reference: Reference | null = field.value;
  const onPick = (picked: Reference) => {
    setIsOpen(false);
    field.onChange({ id: picked.id, name: picked.name });
  };
  return (
    <>
      <SelectField
        {...props}
        text={reference?.name}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      {isOpen && renderPicker({ onPick, onClose: () => setIsOpen(false) })}
    </>
  );
}
