import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import type { Theme } from '@/constants/colors';
import { fontFamilies, radii, sizes, spacing, typeScale } from '@/constants/metrics';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  error?: string;
  /** Marks the field red without a message, when the message stands under a row of fields. */
  isInvalid?: boolean;
  hint?: string;
  flex?: number;
}

/** Puts a field's error or hint under it. */
export function FieldFrame({ error, hint, flex, children }: Omit<FieldProps, 'label'> & { children: ReactNode }) {
  return (
    <Column gap="xs" flex={flex}>
      {children}
      {error ? <FieldMessage message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" weight="regular" color="textSecondary" style={styles.message}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldMessage({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Row role="alert" gap="xs" align="flex-start" style={styles.message}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger" style={styles.messageText}>
        {message}
      </Text>
    </Row>
  );
}

export function getFieldSurface({ colors, tones }: Theme, isInvalid: boolean, isFocused = false): ViewStyle {
  if (isInvalid) return { backgroundColor: tones.red.tile, borderColor: colors.danger };
  return { backgroundColor: colors.input, borderColor: isFocused ? colors.primary : colors.input };
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    borderRadius: radii.control,
    borderWidth: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  content: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: 5 },
  // The frame shows the focus, so the input needs no outline of its own.
  input: {
    fontSize: typeScale.body.fontSize,
    fontFamily: fontFamilies.semibold,
    minHeight: 20,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.sm },
  messageText: { flexShrink: 1 },
});
