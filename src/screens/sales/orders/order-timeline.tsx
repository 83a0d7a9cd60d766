import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextRuler } from '@/components/text-ruler';
import { Column, Icon, Row, Text } from '@/components/ui';
import { radii } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import type { SalesOrderStatus } from '@/services/generated';

import { describeOrderStatus } from './order-status';

const MARKER_SIZE = 22;
/** Room for the current label, which is bold. */
const MIN_SPARE_WIDTH = 8;

/** Shows how far a confirmed order has come. If the labels overflow the row, only the current one stays. */
export function OrderTimeline({ status }: { status: SalesOrderStatus }) {
  const { colors, tones } = useTheme();
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [labelsWidth, setLabelsWidth] = useState(0);
  const shippingStep = status === 'partially_shipped' ? status : 'shipped';
  const steps: SalesOrderStatus[] = ['confirmed', 'in_production', 'ready', shippingStep, 'invoiced'];
  const currentIndex = steps.indexOf(status);
  const getTrackColor = (toIndex: number) => {
    if (toIndex === 0 || toIndex === steps.length) return 'transparent';
    return toIndex <= currentIndex ? colors.primary : colors.outline;
  };

  const hasRoom = labelsWidth + MIN_SPARE_WIDTH <= rowWidth;

  return (
    <Row
      accessible
      aria-label={describeOrderStatus(status).label}
      gap="none"
      align="flex-start"
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
    >
      <TextRuler
        variant="label"
        text={steps.map((step) => describeOrderStatus(step).label).join(' ')}
        onMeasure={setLabelsWidth}
      />
      {steps.map((step, index) => {
        const { label, tone } = describeOrderStatus(step);
        const isCurrent = index === currentIndex;
        return (
          <Column key={step} gap="xs" style={styles.step}>
            <Row gap="none" style={styles.markerRow}>
              <View style={[styles.track, { backgroundColor: getTrackColor(index) }]} />
              {index < currentIndex && (
                <View style={[styles.marker, { backgroundColor: colors.primary, borderColor: colors.primary }]}>
                  <Icon name="check-bold" size={14} color="onPrimary" />
                </View>
              )}
              {isCurrent && (
                <View style={[styles.marker, { backgroundColor: tones[tone].pill, borderColor: tones[tone].text }]}>
                  <View style={[styles.dot, { backgroundColor: tones[tone].text }]} />
                </View>
              )}
              {index > currentIndex && (
                <View style={[styles.marker, styles.upcoming, { borderColor: colors.controlOutline }]} />
              )}
              <View style={[styles.track, { backgroundColor: getTrackColor(index + 1) }]} />
            </Row>
            {(hasRoom || isCurrent) && (
              <Text
                variant="label"
                weight={isCurrent ? 'bold' : 'medium'}
                color="textSecondary"
                tone={isCurrent ? tone : undefined}
                align="center"
              >
                {label}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1 },
  markerRow: { height: MARKER_SIZE },
  track: { flex: 1, height: 3 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  upcoming: { width: 16, height: 16 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
