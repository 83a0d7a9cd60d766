import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface CounterProps {
  label: string;
  value: string;
  tone: Tone;
  /** Makes the counter a filter. */
  onPress?: () => void;
  isSelected?: boolean;
}

/** A tinted figure. Put it in a CounterRow. */
export function Counter({ label, value, tone, onPress, isSelected }: CounterProps) {
  const { colors, tones } = useTheme();
  const Container = onPress ? Touchable : View;
  const surface = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: tones[tone].tile, borderColor: tones[tone].outline };
  const textColor = isSelected ? ({ color: 'onPrimary' } as const) : { tone };
  return (
    <Container
      accessible
      aria-label={`${label}: ${value}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.counter, surface]}
    >
      <Text variant="caption" numberOfLines={1} {...textColor}>
        {label}
      </Text>
      <Text variant="heading" isNumeric {...textColor}>
        {value}
      </Text>
    </Container>
  );
}

/** Fills its width with counters, and wraps if they need more. */
export function CounterRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    minHeight: 58,
    borderRadius: radii.tile,
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
