import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Column, FieldMessage, Icon, Row, stepDecimal, Text, Touchable } from '@/components/ui';
import { fieldStyles } from '@/components/ui/field-frame';
import type { Tone } from '@/constants/colors';
import { radii, sizes, spacing, typeScale } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { parseDecimalInput, toDecimalInput } from '@/lib/decimal-input';

const LONG_VALUE_LENGTH = 5;

interface LargeStepperProps {
  tone: Tone;
  label: string;
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

/** A quantity that can be typed, or stepped with gloves on. */
export function LargeStepper({ tone, label, value, error, onChange }: LargeStepperProps) {
  const { t } = useTranslation();
  const { colors, tones, isDark } = useTheme();
  const borderColor = tones[tone].outline;
  const renderKey = (step: 1 | -1) => (
    <Touchable
      aria-label={t(step > 0 ? 'common.increase' : 'common.decrease', { label })}
      onPress={() => onChange(stepDecimal(value, step))}
      style={[styles.key, { backgroundColor: colors.card, borderColor }]}
    >
      <Icon name={step > 0 ? 'plus' : 'minus'} size={32} tone={tone} />
    </Touchable>
  );
  return (
    <Column gap="xs">
      <Row
        style={[styles.frame, { backgroundColor: tones[tone].tile, borderColor: error ? colors.danger : borderColor }]}
      >
        {renderKey(-1)}
        <Column gap="none" flex={1}>
          <TextInput
            aria-label={label}
            inputMode="decimal"
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            value={toDecimalInput(value)}
            onChangeText={(text) => onChange(parseDecimalInput(text))}
            style={[
              fieldStyles.input,
              value.length > LONG_VALUE_LENGTH ? typeScale.figure : typeScale.display,
              styles.input,
              { color: tones[tone].text },
            ]}
          />
          <Text aria-hidden weight="semibold" tone={tone} align="center">
            {label}
          </Text>
        </Column>
        {renderKey(1)}
      </Row>
      {error ? <FieldMessage message={error} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.summary, borderWidth: 1, padding: spacing.sm },
  key: {
    width: sizes.shopFloorControl,
    height: sizes.shopFloorControl,
    borderRadius: radii.tile,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: { minHeight: typeScale.display.lineHeight, textAlign: 'center' },
});
