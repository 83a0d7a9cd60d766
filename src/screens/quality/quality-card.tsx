import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/metrics';

interface QualityCardProps {
  title: string;
  qtyText: string | undefined;
  description: string | undefined;
  /** The number or the lot, and the date. */
  reference: string;
  /** Status pills. */
  children: ReactNode;
  onPress: () => void;
}

/** An inspection or a non-conformance in a list. */
export function QualityCard({ title, qtyText, description, reference, children, onPress }: QualityCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row align="flex-start">
        <Text weight="semibold" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Text weight="bold" isNumeric>
          {qtyText}
        </Text>
      </Row>
      {description ? (
        <Text variant="meta" numberOfLines={2}>
          {description}
        </Text>
      ) : null}
      <Row wrap gap="xs">
        <Text variant="meta" color="textSecondary" style={styles.reference}>
          {reference}
        </Text>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, gap: spacing.xs },
  title: { flex: 1 },
  reference: { flexGrow: 1, flexShrink: 1 },
});
