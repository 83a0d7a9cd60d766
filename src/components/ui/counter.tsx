import chunk from 'lodash/chunk';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii, sizes } from '@/constants/metrics';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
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
  const isNarrow = useIsNarrowWindow();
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
      style={[styles.counter, isNarrow && styles.narrowCounter, surface]}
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

/** Fills its width with counters. If they need more they wrap, and four do so in pairs. */
export function CounterRow({ children }: { children: ReactNode }) {
  const counters = Children.toArray(children);
  if (counters.length !== 4) return <View style={styles.row}>{counters}</View>;
  return (
    <View style={styles.row}>
      {chunk(counters, 2).map((pair, index) => (
        <View key={index} style={[styles.row, styles.pair]}>
          {pair}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    minWidth: sizes.touch,
    minHeight: 58,
    borderRadius: radii.tile,
    borderWidth: 1,
    paddingHorizontal: 9,
    paddingVertical: 6,
    justifyContent: 'center',
  },
  narrowCounter: { paddingHorizontal: 7 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pair: { flexGrow: 1, maxWidth: '100%' },
});
