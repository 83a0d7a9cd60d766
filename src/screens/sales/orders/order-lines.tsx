import Big from 'big.js';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Row, RowGroup, Section, Text, Touchable } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { formatMoney, formatQty } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import type { SalesOrder, SalesOrderLine } from '@/services/generated';

import { describeLineTerms } from '../document-sections';
import { OrderLineSheet } from './order-line-sheet';
import { listProgressSegments } from './order-status';

export function OrderLines({ order }: { order: SalesOrder }) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const { lines } = order;
  const selectedLine = lines.find(({ id }) => id === selectedId);
  const [unit, otherUnit] = uniq(lines.map((line) => line.unit));
  const aside = otherUnit
    ? t('sales.lines.count', { count: lines.length })
    : formatQty(sumDecimals(lines.map(({ qty }) => qty)), unit);

  return (
    <Section title={t('sales.lines.title')} aside={aside}>
      <RowGroup>
        {lines.map((line) => (
          <OrderLineRow
            key={line.id}
            line={line}
            hasProgress={order.status !== 'draft'}
            onPress={() => setSelectedId(line.id)}
          />
        ))}
      </RowGroup>
      {selectedLine && <OrderLineSheet order={order} line={selectedLine} onClose={() => setSelectedId(undefined)} />}
    </Section>
  );
}

function OrderLineRow({
  line,
  hasProgress,
  onPress,
}: {
  line: SalesOrderLine;
  hasProgress: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const segments = listProgressSegments(line);
  const remainder = Big(line.qty).minus(sumDecimals(segments.map(({ value }) => value)));
  const legend = [...segments, { name: line.closed ? 'closed' : 'open', value: remainder, tone: 'slate' } as const];

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row align="flex-start">
        <Text weight="semibold" numberOfLines={2} style={styles.fill}>
          {line.item_name}
        </Text>
        <Text weight="bold" isNumeric>
          {formatMoney(line.net)}
        </Text>
      </Row>
      {hasProgress && <ProgressBar height={8} segments={[...segments]} total={line.qty} />}
      <Row wrap style={styles.legend}>
        {hasProgress &&
          legend
            .filter(({ value }) => Big(value).gt(0))
            .map(({ name, value, tone }) => (
              <LegendEntry
                key={name}
                tone={tone}
                label={t(`sales.orders.progress.${name}`, { qty: formatQty(value) })}
              />
            ))}
        <Text
          variant="caption"
          weight="regular"
          color="textSecondary"
          align={hasProgress ? 'right' : undefined}
          style={styles.terms}
        >
          {describeLineTerms(line)}
        </Text>
      </Row>
    </Touchable>
  );
}

function LegendEntry({ label, tone }: { label: string; tone: Tone }) {
  const { tones } = useTheme();
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: tones[tone].bar }]} />
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.md, gap: spacing.sm },
  fill: { flex: 1 },
  legend: { columnGap: 10, rowGap: 2 },
  terms: { flexGrow: 1 },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
