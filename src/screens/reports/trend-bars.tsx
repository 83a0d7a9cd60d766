import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';
import type { ReportPoint } from '@/services/generated';

const HEIGHT = 44;
const MIN_BAR_HEIGHT = 3;

/** A small chart without axes, which illustrates a figure stated beside it. */
export function TrendBars({ points, tone }: { points: ReportPoint[]; tone: Tone }) {
  const { colors, tones } = useTheme();
  const values = points.map(({ figure }) => Math.max(Number(figure.value ?? 0), 0));
  const maxValue = Math.max(...values);
  return (
    <View aria-hidden style={styles.chart}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            value > 0
              ? { height: (value / maxValue) * HEIGHT, backgroundColor: tones[tone].bar }
              : { backgroundColor: colors.outline },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexGrow: 1,
    flexBasis: 88,
    maxWidth: 132,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: MIN_BAR_HEIGHT },
});
