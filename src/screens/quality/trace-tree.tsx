import { StyleSheet, View } from 'react-native';

import { Card, Column, Icon, IconBadge, type IconName, Row, Text, Touchable } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { sizes, spacing } from '@/constants/metrics';
import { useCan, useMe } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { useVisibleRows } from '@/hooks/use-visible-rows';
import { formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { linkToRecord } from '@/navigation/open-record';
import type { Permission, TraceStepKind } from '@/services/generated';

import type { TraceRow } from './trace-layout';
import { describeStep } from './trace-text';

const PAGE_SIZE = 60;
const MAX_INDENT_WIDTH = 34;
const MAX_TOTAL_INDENT = 72;
const LINE_WIDTH = 2;
/** The distance from a badge's centre to the end of a line. */
const LINE_CLEARANCE = sizes.badge / 2 + 4;

const STEP_STYLES: Record<TraceStepKind, { icon: IconName; tone: Tone; permission?: Permission }> = {
  receipt: { icon: RECORD_ICONS.receipt, tone: 'cyan', permission: 'po.read' },
  count: { icon: RECORD_ICONS.stock_count, tone: 'slate' },
  made_by: { icon: RECORD_ICONS.work_order, tone: 'violet', permission: 'wo.read' },
  used_by: { icon: RECORD_ICONS.work_order, tone: 'violet', permission: 'wo.read' },
  input_lot: { icon: RECORD_ICONS.item, tone: 'blue' },
  output_lot: { icon: RECORD_ICONS.item, tone: 'blue' },
  maintenance: { icon: RECORD_ICONS.maintenance_job, tone: 'amber', permission: 'maintenance.read' },
  shipment: { icon: RECORD_ICONS.shipment, tone: 'green', permission: 'so.read' },
  scrap: { icon: 'delete', tone: 'red', permission: 'quality.read' },
  return: { icon: 'truck-fast', tone: 'cyan', permission: 'quality.read' },
  stock: { icon: 'warehouse', tone: 'slate', permission: 'stock.read' },
  other_site: { icon: RECORD_ICONS.site, tone: 'slate' },
};

export function TraceTree({ rows }: { rows: TraceRow[] }) {
  const { visibleRows, moreButton } = useVisibleRows(rows, PAGE_SIZE);
  if (rows.length === 0) return null;
  const levelCount = Math.max(1, ...visibleRows.map(({ continuedLevels }) => continuedLevels.length));
  const indentWidth = Math.min(MAX_INDENT_WIDTH, MAX_TOTAL_INDENT / levelCount);
  return (
    <Card style={styles.card}>
      {visibleRows.map((row, index) => (
        <StepRow key={index} row={row} indentWidth={indentWidth} hasUnit={row.step.unit !== rows[0]?.step.unit} />
      ))}
      {moreButton}
    </Card>
  );
}

function StepRow({ row, indentWidth, hasUnit }: { row: TraceRow; indentWidth: number; hasUnit: boolean }) {
  const navigation = useAppNavigation();
  const can = useCan();
  const { step } = row;
  const { icon, tone, permission } = STEP_STYLES[step.kind];
  const { overline, title, subtitle } = describeStep(step, useMe().sites.length > 1);
  const isLot = step.kind === 'input_lot' || step.kind === 'output_lot';
  const openRecord =
    step.record && permission && can(permission)
      ? linkToRecord(navigation, step.record.type, step.record.id)
      : undefined;
  const onPress = isLot ? () => navigation.push('LotTrace', { itemId: step.item_id, lot: step.lot }) : openRecord;
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, { paddingLeft: row.continuedLevels.length * indentWidth }]}>
      <Connectors row={row} indentWidth={indentWidth} />
      <IconBadge name={icon} tone={tone} />
      <Column gap="none" flex={1} style={styles.text}>
        {overline ? (
          <Text variant="overline" tone={tone}>
            {overline}
          </Text>
        ) : null}
        <Row>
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
          <Text weight="bold" isNumeric>
            {formatQty(step.qty, hasUnit ? step.unit : undefined)}
          </Text>
          <View style={styles.chevron}>{onPress && <Icon name="chevron-right" color="controlOutline" />}</View>
        </Row>
      </Column>
    </Container>
  );
}

function Connectors({
  row: { continuedLevels, connector, hasLineBelow },
  indentWidth,
}: {
  row: TraceRow;
  indentWidth: number;
}) {
  const { colors } = useTheme();
  const railOffset = Math.min(sizes.badge / 2, indentWidth * 0.55);
  const getLineStyle = (level: number) => ({
    left: level * indentWidth + railOffset - LINE_WIDTH / 2,
    borderColor: colors.controlOutline,
  });
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {continuedLevels.map(
        (isContinued, level) => isContinued && <View key={level} style={[styles.line, getLineStyle(level)]} />,
      )}
      {connector === 'branch' && (
        <View
          style={[
            styles.line,
            styles.branch,
            getLineStyle(continuedLevels.length - 1),
            { width: indentWidth - railOffset },
          ]}
        />
      )}
      {connector === 'straight' && <View style={[styles.line, styles.above, getLineStyle(continuedLevels.length)]} />}
      {hasLineBelow && <View style={[styles.line, styles.below, getLineStyle(continuedLevels.length)]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm, paddingLeft: 14, paddingRight: spacing.sm },
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { paddingVertical: spacing.sm },
  chevron: { width: 20, marginLeft: -2 },
  line: { position: 'absolute', top: 0, bottom: 0, width: LINE_WIDTH, borderLeftWidth: LINE_WIDTH },
  branch: { bottom: '50%', borderBottomWidth: LINE_WIDTH, borderBottomLeftRadius: 10 },
  above: { bottom: '50%', marginBottom: LINE_CLEARANCE },
  below: { top: '50%', marginTop: LINE_CLEARANCE },
});
