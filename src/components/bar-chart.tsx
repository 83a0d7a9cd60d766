import { t } from 'i18next';
import clamp from 'lodash/clamp';
import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';

import { fontFamilies, typeScale } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { computeAxisRange } from '@/lib/chart-scale';
import { formatNumber } from '@/lib/format';

const HEIGHT = 132;
const PLOT = { left: 36, top: 8, bottom: HEIGHT - 22 };
const MAX_BAR_WIDTH = 36;

export interface Bar {
  /** Only positions the bar; the exact figure is in description. Undefined means no data. */
  value: number | undefined;
  /** The bar's text alternative, such as "Jan 4: 54 units". */
  description: string;
  axisLabel?: string;
}

interface BarChartProps {
  bars: Bar[];
  /** The touched bar. Without one, the last bar is emphasised. */
  selectedIndex: number | undefined;
  onSelect: (index: number | undefined) => void;
}

/** The bars are too narrow to be targets, so the chart is one control: a tap selects the nearest bar. */
export function BarChart({ bars, selectedIndex, onSelect }: BarChartProps) {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const { min, max } = computeAxisRange(bars.map(({ value }) => value ?? 0));
  const getY = (value: number) => PLOT.bottom - ((value - min) / (max - min)) * (PLOT.bottom - PLOT.top);
  const slotWidth = (width - PLOT.left) / bars.length;
  const barWidth = Math.min(slotWidth * 0.62, MAX_BAR_WIDTH);
  const getCentre = (index: number) => PLOT.left + slotWidth * (index + 0.5);
  const emphasisedIndex = selectedIndex ?? bars.length - 1;
  const ticks = [...new Set(min < 0 ? [min, 0, max] : [0, max / 2, max])];
  const font = { fontSize: typeScale.label.fontSize, fontFamily: fontFamilies.medium, fill: colors.textSecondary };

  const selectBar = (index: number) => onSelect(clamp(index, 0, bars.length - 1));
  const toggleTouchedBar = ({ nativeEvent }: GestureResponderEvent) => {
    const index = Math.floor((nativeEvent.locationX - PLOT.left) / slotWidth);
    if (index === selectedIndex) onSelect(undefined);
    else selectBar(index);
  };

  return (
    <View
      accessible
      role="slider"
      aria-label={t('common.chart')}
      aria-valuetext={bars[emphasisedIndex]?.description}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectBar(emphasisedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={toggleTouchedBar}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg aria-hidden width={width} height={HEIGHT}>
          {ticks.map((tick) => (
            <Line
              key={tick}
              x1={PLOT.left}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.outline}
              strokeDasharray={tick === 0 ? undefined : '3 3'}
            />
          ))}
          {ticks.map((tick) => (
            <SvgText key={tick} x={PLOT.left - 5} y={getY(tick) + 4} textAnchor="end" {...font}>
              {formatTick(tick)}
            </SvgText>
          ))}
          {bars.map(({ value }, index) => {
            if (!value) return null;
            const height = Math.max(Math.abs(getY(value) - getY(0)), 2);
            const fill = value < 0 ? tones.red.bar : colors[index === emphasisedIndex ? 'primary' : 'chartBar'];
            return (
              <Rect
                key={index}
                x={getCentre(index) - barWidth / 2}
                y={getY(0) - (value > 0 ? height : 0)}
                width={barWidth}
                height={height}
                rx={Math.min(barWidth / 2, 6)}
                fill={fill}
              />
            );
          })}
          {bars.map(({ axisLabel }, index) => {
            const isAtEdge = getCentre(index) > width - 16;
            return axisLabel ? (
              <SvgText
                key={index}
                x={isAtEdge ? width : getCentre(index)}
                y={HEIGHT - 4}
                textAnchor={isAtEdge ? 'end' : 'middle'}
                {...font}
              >
                {axisLabel}
              </SvgText>
            ) : null;
          })}
        </Svg>
      )}
    </View>
  );
}

// Hermes on iOS has no compact notation.
function formatTick(value: number): string {
  if (Math.abs(value) >= 1e6) return t('common.millions', { value: formatNumber(value / 1e6, 1) });
  return Math.abs(value) >= 1e3
    ? t('common.thousands', { value: formatNumber(value / 1e3, 1) })
    : formatNumber(value, 2);
}

const styles = StyleSheet.create({
  // A touch's locationX is relative to the touched view, so the bars take no touches.
  chart: { height: HEIGHT, pointerEvents: 'box-only' },
});
