import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { formatMoney } from '@/lib/format';

interface AmountCardProps {
  customerName: string;
  amount: string;
  subtitle: string;
  pill?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

/** The row of every finance list. */
export function AmountCard({ customerName, amount, subtitle, pill, onPress, children }: AmountCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Column gap="xs">
        <Row gap="md" align="flex-start">
          <Column flex={1}>
            <Text weight="semibold" numberOfLines={2}>
              {customerName}
            </Text>
          </Column>
          <Text weight="bold" isNumeric>
            {formatMoney(amount)}
          </Text>
        </Row>
        <Row>
          <Column flex={1}>
            <Text variant="meta" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          </Column>
          {pill}
        </Row>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.lg } });
