import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';

import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** Colours the outline. */
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface. It holds rows or tiles, never another card. */
export function Card({ children, tone, onPress, style }: CardProps) {
  const { colors, tones } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: tone ? tones[tone].outline : colors.outline },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** A card of rows with dividers between them. It draws nothing without rows. */
export function RowGroup({ children, tone }: Pick<CardProps, 'children' | 'tone'>) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card tone={tone} style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, padding: spacing.md, gap: spacing.sm, overflow: 'hidden' },
  group: { padding: 0, gap: 0 },
  divider: { height: 1 },
});
