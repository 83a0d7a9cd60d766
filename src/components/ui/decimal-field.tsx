import { parseDecimalInput, toDecimalInput } from '@/lib/decimal-input';

import { TextField, type TextFieldProps } from './text-field';

export interface DecimalFieldProps extends TextFieldProps {
  /** Uses a point whatever the locale; the field shows and accepts the locale's separator. */
  value: string;
}

export function DecimalField({ value, onChange, ...props }: DecimalFieldProps) {
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      {...props}
      value={toDecimalInput(value)}
      onChange={(text) => onChange(parseDecimalInput(text))}
    />
  );
}
