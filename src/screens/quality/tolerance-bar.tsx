import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { radii } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { formatNumber } from '@/lib/format';
import { parseDecimal } from '@/lib/schemas';

import { computeMarkerPosition, evaluateReading, type Limits, MAX_POSITION, MIN_POSITION } from './tolerance';

const TRACK_HEIGHT = 10;
const MARKER_SIZE = 22;

/** Draws a reading against its limits. The verdict pill says the same in words. */
export function ToleranceBar({ limits, reading }: { limits: Limits; reading: string | undefined }) {
  const { colors, tones } = useTheme();
  const { min, max } = limits;
  if (!min && !max) return null;
  const value = parseDecimal(reading);
  const markerTone = evaluateReading(reading, limits)?.isPass ? tones.green : tones.red;
  return (
    <Column gap="none">
      <View aria-hidden style={styles.bar}>
        <View style={[styles.track, { backgroundColor: tones.red.pill }]}>
          <View
            style={[
              styles.band,
              { left: `${min ? MIN_POSITION : 0}%`, right: `${max ? 100 - MAX_POSITION : 0}%` },
              { backgroundColor: tones.green.outline },
            ]}
          />
        </View>
        {min ? <View style={[styles.tick, { left: `${MIN_POSITION}%`, backgroundColor: tones.green.text }]} /> : null}
        {max ? <View style={[styles.tick, { left: `${MAX_POSITION}%`, backgroundColor: tones.green.text }]} /> : null}
        {value && (
          <View
            style={[
              styles.marker,
              { left: `${computeMarkerPosition(value, limits)}%` },
              { backgroundColor: markerTone.bar, borderColor: colors.card },
            ]}
          />
        )}
      </View>
      <Row gap="none" justify="center">
        <LimitLabel kind="min" limit={min} />
        <LimitLabel kind="max" limit={max} />
      </Row>
    </Column>
  );
}

function LimitLabel({ kind, limit }: { kind: 'min' | 'max'; limit: string | undefined }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" weight="regular" color="textSecondary" align="center" style={styles.label}>
      {limit ? t(`quality.limitLabels.${kind}`, { value: formatNumber(limit) }) : ''}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { height: MARKER_SIZE + 2, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, overflow: 'hidden' },
  band: { position: 'absolute', top: 0, bottom: 0 },
  tick: { position: 'absolute', width: 2, height: 18, marginLeft: -1, borderRadius: 1 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
  label: { width: `${MAX_POSITION - MIN_POSITION}%` },
});
