import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/metrics';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { useTheme } from '@/hooks/use-theme';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const LONG_TITLE_LENGTH = 22;

interface SummaryCardProps {
  icon: IconName;
  overline: string;
  /** A record's name. */
  title?: string;
  /** A total, instead of a title. */
  figure?: string;
  figureCaption?: string;
  subtitle?: string;
  /** Makes the heading a link. */
  onPress?: () => void;
  /** The Shop Floor size. */
  isLarge?: boolean;
  children?: ReactNode;
}

/** The first card of a list or a detail. */
export function SummaryCard({
  icon,
  overline,
  title,
  figure,
  figureCaption,
  subtitle,
  onPress,
  isLarge,
  children,
}: SummaryCardProps) {
  const { colors } = useTheme();
  const [shortVariant, longVariant] = isLarge ? (['figure', 'heading'] as const) : (['heading', 'title'] as const);
  const isNarrow = useIsNarrowWindow();
  const Heading = onPress ? Touchable : View;
  return (
    <Card style={styles.card}>
      <View style={[styles.circle, { backgroundColor: colors.primaryCircle }]} />
      <View style={styles.icon}>
        <Icon name={icon} size={26} color="primary" />
      </View>
      <Heading onPress={onPress} style={[styles.heading, isNarrow && styles.narrowHeading]}>
        <Text variant="overline" color="primary">
          {overline}
        </Text>
        {title !== undefined && (
          <Text variant={title.length > LONG_TITLE_LENGTH ? longVariant : shortVariant} weight="bold">
            {title}
          </Text>
        )}
        {figure !== undefined && (
          <Row wrap align="baseline" style={styles.figure}>
            <Text variant="figure" isNumeric adjustsFontSizeToFit>
              {figure}
            </Text>
            <Text variant="meta" color="textSecondary">
              {figureCaption}
            </Text>
          </Row>
        )}
        {subtitle ? (
          <Text variant={isLarge ? 'title' : 'meta'} weight="regular" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Heading>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.summary, gap: 10 },
  circle: { position: 'absolute', top: -44, right: -26, width: 112, height: 112, borderRadius: radii.pill },
  icon: { position: 'absolute', top: 16, right: 20 },
  heading: { minHeight: 50, gap: 2, paddingLeft: spacing.xs, paddingRight: 64 },
  narrowHeading: { paddingRight: 44 },
  figure: { rowGap: 0 },
});
