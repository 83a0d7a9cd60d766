import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { useTheme } from '@/hooks/use-theme';
import { parseDate, toIsoDate } from '@/lib/dates';

export interface DatePickerProps {
  /** YYYY-MM-DD */
  value: string;
  onChange: (value: string) => void;
}

export type DatePicker = ComponentType<DatePickerProps>;

/** iOS draws its calendar inline; Android has it only as a dialog. */
export function SystemDatePicker({ value, onChange }: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const picker = { value: parseDate(value), onValueChange: (_: unknown, date: Date) => onChange(toIsoDate(date)) };

  if (Platform.OS === 'android') {
    return (
      <Button
        variant="tonal"
        icon="calendar"
        label={t('common.openCalendar')}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      display="inline"
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
