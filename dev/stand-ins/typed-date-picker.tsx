import { useState } from 'react';
import { z } from 'zod';

import { TextField } from '@/components/ui';
import type { DatePickerProps } from '@/platform/date-picker';

/** Picks the date as soon as the typed text is one. */
export function TypedDatePicker({ value, onChange }: DatePickerProps) {
  const [text, setText] = useState('');
  const changeText = (newText: string) => {
    setText(newText);
    if (z.iso.date().safeParse(newText).success) onChange(newText);
  };
  return <TextField label="Date" placeholder={value} value={text} onChange={changeText} />;
}
