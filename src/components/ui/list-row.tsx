import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { sizes, spacing } from '@/constants/metrics';

import { Icon, IconBadge, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon badge. */
  leading?: ReactNode;
  /** A pill or another element before the value. */
  trailing?: ReactNode;
  /** An amount or quantity, with an optional second line. */
  value?: string;
  valueTone?: Tone;
  valueCaption?: string;
  onPress?: () => void;
  /** The default is true for a pressable row without a trailing element. */
  hasChevron?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, leading, trailing, value, valueTone, valueCaption, onPress } = props;
  const hasChevron = props.hasChevron ?? Boolean(onPress && !trailing);
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      {leading ?? (icon && <IconBadge name={icon} tone={tone} />)}
      <Column gap="none" flex={1}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {value !== undefined && (
        <Column gap="none" align="flex-end">
          <Text weight="bold" tone={valueTone} isNumeric>
            {value}
          </Text>
          {valueCaption ? (
            <Text variant="meta" color="textSecondary" isNumeric>
              {valueCaption}
            </Text>
          ) : null}
        </Column>
      )}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="controlOutline" />
        </View>
      )}
    </Container>
  );
}

/** A label with its value, for the facts of a record. */
export function FactRow({ label, value, onPress }: { label: string; value: string; onPress?: () => void }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, styles.fact]}>
      <Text color="textSecondary" style={styles.factLabel}>
        {label}
      </Text>
      <Text weight="semibold" color={onPress ? 'primary' : 'text'} align="right" style={styles.factValue}>
        {value}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  chevron: { marginHorizontal: -6 },
  fact: { minHeight: sizes.touch },
  factLabel: { maxWidth: '55%' },
  factValue: { flex: 1 },
});
