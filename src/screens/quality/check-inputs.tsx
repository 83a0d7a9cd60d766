import Big from 'big.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { fieldStyles, getFieldSurface } from '@/components/ui/field-frame';
import { fontFamilies, radii, sizes, spacing, typeScale } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { parseDecimalInput, toDecimalInput } from '@/lib/decimal-input';

import { type Check, CheckCard } from './check-card';
import { SIGNED_KEYBOARD } from './check-sheet';
import type { InspectionForm } from './inspection-values';
import { evaluateReading } from './tolerance';

const LONG_READING_LENGTH = 5;

interface CheckInputProps {
  control: InspectionForm['control'];
  index: number;
  check: Check;
}

export function MeasurementInput({ control, index, check }: CheckInputProps) {
  const theme = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `results.${index}.value` });
  const [isFocused, setIsFocused] = useState(false);
  const evaluation = evaluateReading(value, check);
  const isFailed = evaluation?.isPass === false;
  const canBeNegative = !check.min || Big(check.min).lte(0);
  return (
    <CheckCard hasVerdict check={check} evaluation={evaluation} reading={value} error={fieldState.error?.message}>
      <View
        style={[fieldStyles.box, styles.readingBox, getFieldSurface(theme, isFailed || fieldState.invalid, isFocused)]}
      >
        <TextInput
          ref={ref}
          aria-label={check.name}
          keyboardType={canBeNegative ? SIGNED_KEYBOARD : 'decimal-pad'}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          selectTextOnFocus
          placeholder="–"
          placeholderTextColor={theme.colors.textSecondary}
          value={toDecimalInput(value)}
          onChangeText={(text) => onChange(parseDecimalInput(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            fieldStyles.input,
            styles.reading,
            value.length > LONG_READING_LENGTH && styles.longReading,
            { color: isFailed ? theme.colors.danger : theme.colors.text },
          ]}
        />
        <Text variant="meta" color={isFailed ? 'danger' : 'textSecondary'} numberOfLines={1} style={styles.unit}>
          {check.unit}
        </Text>
      </View>
    </CheckCard>
  );
}

const VERDICTS = [
  { isPass: true, key: 'pass', tone: 'green', icon: 'check' },
  { isPass: false, key: 'fail', tone: 'red', icon: 'close' },
] as const;

export function PassFailInput({ control, index, check }: CheckInputProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { field, fieldState } = useController({ control, name: `results.${index}.pass` });
  const evaluation = field.value === null ? undefined : { isPass: field.value };
  return (
    <CheckCard check={check} evaluation={evaluation} error={fieldState.error?.message}>
      <View
        role="radiogroup"
        aria-label={check.name}
        style={[styles.toggle, { backgroundColor: colors.input, borderColor: colors.outline }]}
      >
        {VERDICTS.map(({ isPass, key, tone, icon }) => {
          const isSelected = field.value === isPass;
          return (
            <Touchable
              key={key}
              role="radio"
              aria-label={`${check.name}: ${t(`quality.${key}`)}`}
              aria-checked={isSelected}
              onPress={() => field.onChange(isPass)}
              style={[
                styles.verdict,
                isSelected && { backgroundColor: tones[tone].pill, borderColor: tones[tone].text },
              ]}
            >
              {isSelected && <Icon name={icon} size={16} tone={tone} />}
              <Text variant="meta" weight="semibold" color="textSecondary" tone={isSelected ? tone : undefined}>
                {t(`quality.${key}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </CheckCard>
  );
}

const styles = StyleSheet.create({
  readingBox: { width: 140, paddingHorizontal: 10, gap: spacing.xs },
  reading: {
    flex: 1,
    alignSelf: 'stretch',
    textAlign: 'right',
    fontSize: typeScale.heading.fontSize,
    fontFamily: fontFamilies.bold,
  },
  longReading: { fontSize: typeScale.body.fontSize },
  unit: { maxWidth: 44, paddingTop: 6 },
  toggle: { flexDirection: 'row', padding: 3, borderRadius: radii.control, borderWidth: 1 },
  verdict: {
    minWidth: 76,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.sm,
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: 'transparent',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
