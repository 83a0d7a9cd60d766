import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/metrics';
import { formatMoney } from '@/lib/format';

/** Longer figures go on two lines, so that the name keeps its room. */
const MAX_INLINE_LENGTH = 14;

interface CostedRowProps {
  title: string;
  subtitle: string;
  /** A quantity or a time. */
  measure: string;
  /** Absent for users who may not see costs. */
  cost: string | undefined;
  leading?: ReactNode;
  /** For a cost that its parent row already includes. */
  isMuted?: boolean;
  onPress?: () => void;
}

/** A compact row of a BOM: a component or an operation. */
export function CostedRow({ title, subtitle, measure, cost, leading, isMuted, onPress }: CostedRowProps) {
  const Container = onPress ? Touchable : View;
  const costText = cost === undefined ? '' : formatMoney(cost);
  const isStacked = measure.length + costText.length > MAX_INLINE_LENGTH;
  return (
    <Container onPress={onPress} style={[styles.row, leading ? styles.withLeading : undefined]}>
      {leading}
      <Column gap="none" flex={1}>
        <Text weight={isMuted ? 'medium' : 'semibold'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" weight="regular" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      <View style={isStacked ? styles.stackedFigures : styles.figures}>
        <Text variant="meta" color="textSecondary" isNumeric>
          {measure}
        </Text>
        {cost !== undefined && (
          <Text
            variant={isMuted ? 'meta' : 'body'}
            weight={isMuted ? 'regular' : 'bold'}
            color={isMuted ? 'textSecondary' : 'text'}
            align="right"
            isNumeric
            style={styles.cost}
          >
            {costText}
          </Text>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touch,
    paddingRight: 14,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  withLeading: { paddingLeft: 7, gap: 7 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedFigures: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  cost: { minWidth: 58 },
});
