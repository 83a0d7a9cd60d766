import type { ReactNode } from 'react';

import { Card, Column, Row, Text } from '@/components/ui';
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
    <Card onPress={onPress}>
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
