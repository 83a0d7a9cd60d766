import Big, { type BigSource } from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill, Row, Text } from '@/components/ui';
import { radii } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

import { formatLoad } from './schedule-days';

/** Where the capacity mark stands on the bar, unless the load needs more room. */
const CAPACITY_SHARE = 0.75;

interface LoadProps {
  load: BigSource;
  capacity: number;
}

/** A work centre's name, with its load against its capacity. */
export function LoadHeading({ name, load, capacity }: LoadProps & { name: string }) {
  const { t } = useTranslation();
  const excess = Big(load).minus(capacity);
  return (
    <Row wrap>
      <Text role="heading" weight="bold" style={styles.name}>
        {name}
      </Text>
      {excess.gt(0) && (
        <Pill tone="red" icon="alert" label={t('planning.schedule.over', { minutes: formatLoad(excess) })} />
      )}
      <Text variant="meta" color="textSecondary" isNumeric style={styles.figures}>
        <Text variant="meta" weight="bold" tone={excess.gt(0) ? 'red' : undefined}>
          {formatLoad(load)}
        </Text>
        {t('planning.schedule.ofCapacity', { minutes: formatLoad(capacity) })}
      </Text>
    </Row>
  );
}

export function LoadBar({ load, capacity }: LoadProps) {
  const { colors, tones } = useTheme();
  const minutes = Big(load).toNumber();
  const scale = Math.max(capacity / CAPACITY_SHARE, minutes, 1);
  const fill = tones[minutes > capacity ? 'red' : 'blue'].bar;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.input }]}>
      <View style={[styles.track, { width: `${(minutes / scale) * 100}%`, backgroundColor: fill }]} />
      <View style={[styles.mark, { left: `${(capacity / scale) * 100}%`, backgroundColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  figures: { marginLeft: 'auto' },
  track: { height: 8, borderRadius: radii.pill },
  mark: { position: 'absolute', top: -3, width: 2, height: 14, borderRadius: 1 },
});
