import Big from 'big.js';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, sizes, typeScale } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { parseDecimalInput, toDecimalInput } from '@/lib/decimal-input';
import { parseDecimal } from '@/lib/schemas';

import { IconButton } from './button';
import { FieldFrame, type FieldProps, fieldStyles, getFieldSurface } from './field-frame';

export interface StepperProps extends FieldProps {
  value: string;
  onChange: (value: string) => void;
  ref?: Ref<TextInput>;
}

/** Returns value plus step, but not below 0. A blank counts as 0. */
export function stepDecimal(value: string, step: number): string {
  const stepped = (parseDecimal(value) ?? Big(0)).plus(step);
  return stepped.lt(0) ? '0' : stepped.toFixed();
}

/** A quantity that can be typed or stepped. Its label is only announced. */
export function Stepper({ label, error, isInvalid, hint, flex, value, onChange, ref }: StepperProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <FieldFrame error={error} hint={hint} flex={flex}>
      <View style={[fieldStyles.box, getFieldSurface(theme, Boolean(error ?? isInvalid))]}>
        <IconButton
          icon="minus"
          label={t('common.decrease', { label })}
          onPress={() => onChange(stepDecimal(value, -1))}
        />
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          inputMode="decimal"
          selectTextOnFocus
          value={toDecimalInput(value)}
          onChangeText={(text) => onChange(parseDecimalInput(text))}
          style={[fieldStyles.input, styles.input, { color: theme.colors.text }]}
        />
        <IconButton
          icon="plus"
          label={t('common.increase', { label })}
          onPress={() => onChange(stepDecimal(value, 1))}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: sizes.touch,
    marginHorizontal: -8,
    textAlign: 'center',
    fontSize: typeScale.title.fontSize,
    fontFamily: fontFamilies.bold,
  },
});
