import Big, { type BigSource } from 'big.js';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  segments: { value: BigSource; tone: Tone }[];
  total: BigSource;
  height?: number;
}

/** A bar that illustrates figures stated in text beside it. */
export function ProgressBar({ segments, total, height = 6 }: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const visibleSegments = segments.filter(({ value }) => Big(value).gt(0));
  const filled = visibleSegments.reduce((sum, { value }) => sum.plus(value), Big(0));
  const scale = filled.gt(total) ? filled : Big(total);
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors.input }]}>
      {visibleSegments.map(({ value, tone }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              width: `${Big(value).div(scale).times(100).toNumber()}%`,
              minWidth: height,
              backgroundColor: tones[tone].bar,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { flexShrink: 1, borderRadius: radii.pill },
});
