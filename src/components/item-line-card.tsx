import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/metrics';

import { Card, Column, IconButton, Row, Text } from './ui';

interface ItemLineCardProps {
  name: string;
  detail: string;
  onRemove: () => void;
  /** The line's fields, side by side. */
  children: ReactNode;
}

/** A form's line for one item that has no price. */
export function ItemLineCard({ name, detail, onRemove, children }: ItemLineCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row style={styles.heading}>
        <Column gap="none" flex={1} style={styles.names}>
          <Text weight="semibold">{name}</Text>
          <Text variant="meta" color="textSecondary">
            {detail}
          </Text>
        </Column>
        <IconButton icon="delete" color="textSecondary" label={t('items.removeLine', { name })} onPress={onRemove} />
      </Row>
      <Row align="flex-start">{children}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
  names: { paddingLeft: spacing.xs, paddingVertical: spacing.xs },
});
