import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Pill, Row, Text } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/metrics';

interface DocumentCardProps {
  partnerName: string;
  amount?: string;
  number: string;
  dateText: string;
  isLate?: boolean;
  status: { label: string; tone: Tone };
  onPress: () => void;
  children?: ReactNode;
}

/** A quote, order, shipment or receipt in a list. */
export function DocumentCard({
  partnerName,
  amount,
  number,
  dateText,
  isLate,
  status,
  onPress,
  children,
}: DocumentCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row align="flex-start">
        <Text weight="semibold" numberOfLines={2} style={styles.fill}>
          {partnerName}
        </Text>
        <Text weight="bold" isNumeric>
          {amount}
        </Text>
      </Row>
      <Row>
        <Text variant="meta" color="textSecondary" style={styles.fill}>
          {number} ·{' '}
          <Text variant="meta" weight={isLate ? 'semibold' : 'regular'} color={isLate ? 'danger' : 'textSecondary'}>
            {dateText}
          </Text>
        </Text>
        <Pill {...status} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, gap: spacing.xs },
  fill: { flex: 1 },
});
