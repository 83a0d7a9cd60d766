import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { sizes, spacing } from '@/constants/metrics';

import { Icon, IconBadge, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** A trailing element that leaves the title less than this moves below it. */
const MIN_TITLE_WIDTH = 100;

interface ListRowProps {
  /** A line above the title, in the row's tone. */
  overline?: string;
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
  /** For a row that is one of several choices. */
  isSelected?: boolean;
  /** An IconButton at the end, outside the pressable part. */
  action?: ReactNode;
}

export function ListRow({ action, ...props }: ListRowProps) {
  if (!action) return <RowContent {...props} />;
  return (
    <Row gap="none" style={styles.actionRow}>
      <Column flex={1}>
        <RowContent hasChevron={false} {...props} />
      </Column>
      {action}
    </Row>
  );
}

function RowContent(props: Omit<ListRowProps, 'action'>) {
  const { overline, title, subtitle, icon, tone, leading, trailing, value, valueTone, valueCaption, onPress } = props;
  const hasChevron = props.hasChevron ?? Boolean(onPress && !trailing);
  const Container = onPress ? Touchable : View;
  return (
    <Container aria-selected={props.isSelected} onPress={onPress} style={styles.row}>
      {leading ?? (icon && <IconBadge name={icon} tone={tone} />)}
      <View style={styles.content}>
        <Column gap="none" style={styles.labels}>
          {overline ? (
            <Text variant="overline" color="textSecondary" tone={tone}>
              {overline}
            </Text>
          ) : null}
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="meta" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {(Boolean(trailing) || value !== undefined) && (
          <Row wrap justify="flex-end" style={styles.trailing}>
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
          </Row>
        )}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="controlOutline" />
        </View>
      )}
    </Container>
  );
}

/** A label with its value, for the facts of a record. A long value moves below the label. */
export function FactRow({ label, value, onPress }: { label: string; value: string; onPress?: () => void }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, styles.fact]}>
      <Text color="textSecondary" style={styles.factText}>
        {label}
      </Text>
      <Text weight="semibold" color={onPress ? 'primary' : 'text'} style={styles.factText}>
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
  actionRow: { paddingRight: spacing.xs },
  chevron: { marginHorizontal: -6 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, rowGap: 2 },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH },
  trailing: { marginLeft: 'auto', maxWidth: '100%' },
  fact: {
    minHeight: sizes.touch,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: 2,
  },
  factText: { maxWidth: '100%' },
});
