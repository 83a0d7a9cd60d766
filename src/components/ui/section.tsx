import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/metrics';

import { Column, Row } from './layout';
import { Text } from './text';

/** A titled part of a screen. The aside is a count or a total. */
export function Section({ title, aside, children }: { title: string; aside?: string; children?: ReactNode }) {
  return (
    <Column>
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" weight="bold" style={styles.title}>
          {title}
        </Text>
        {aside ? (
          <Text variant="meta" weight="medium" color="textSecondary" isNumeric>
            {aside}
          </Text>
        ) : null}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: 6 },
  title: { flexShrink: 1 },
});
