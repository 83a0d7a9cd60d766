import { StyleSheet, View } from 'react-native';

import { Card, type IconName, ListRow } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { RECORD_ICONS } from '@/constants/icons';
import { sizes, spacing } from '@/constants/metrics';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { useMe } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';
import { useVisibleRows } from '@/hooks/use-visible-rows';
import { formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { TraceStepKind } from '@/services/generated';

import type { TraceRow } from './trace-layout';
import { describeStep } from './trace-text';

const PAGE_SIZE = 60;
const MAX_INDENT_WIDTH = 34;
const MAX_TOTAL_INDENT = 72;
/** Where a ListRow's badge starts. */
const ROW_PADDING = 14;
const LINE_WIDTH = 2;
/** The distance from a badge's centre to the end of a line. */
const LINE_CLEARANCE = sizes.badge / 2 + 4;

const STEP_STYLES: Record<TraceStepKind, { icon: IconName; tone: Tone }> = {
  receipt: { icon: RECORD_ICONS.receipt, tone: 'cyan' },
  count: { icon: RECORD_ICONS.stock_count, tone: 'slate' },
  made_by: { icon: RECORD_ICONS.work_order, tone: 'violet' },
  used_by: { icon: RECORD_ICONS.work_order, tone: 'violet' },
  input_lot: { icon: RECORD_ICONS.item, tone: 'blue' },
  output_lot: { icon: RECORD_ICONS.item, tone: 'blue' },
  maintenance: { icon: RECORD_ICONS.maintenance_job, tone: 'amber' },
  shipment: { icon: RECORD_ICONS.shipment, tone: 'green' },
  scrap: { icon: 'delete', tone: 'red' },
  return: { icon: 'truck-fast', tone: 'cyan' },
  stock: { icon: 'warehouse', tone: 'slate' },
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
  const linkTo = useLinkToRecord();
  const { step } = row;
  const isLot = step.kind === 'input_lot' || step.kind === 'output_lot';
  const openLot = () => navigation.push('LotTrace', { itemId: step.item_id, lot: step.lot });
  return (
    <View style={{ paddingLeft: row.continuedLevels.length * indentWidth }}>
      <Connectors row={row} indentWidth={indentWidth} />
      <ListRow
        {...STEP_STYLES[step.kind]}
        {...describeStep(step, useMe().sites.length > 1)}
        value={formatQty(step.qty, hasUnit ? step.unit : undefined)}
        onPress={isLot ? openLot : step.record && linkTo(step.record.type, step.record.id)}
      />
    </View>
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
  const lineOffset = Math.min(sizes.badge / 2, indentWidth * 0.55);
  const getLineStyle = (level: number) => ({
    left: ROW_PADDING + level * indentWidth + lineOffset - LINE_WIDTH / 2,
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
            { width: indentWidth - lineOffset },
          ]}
        />
      )}
      {connector === 'straight' && <View style={[styles.line, styles.above, getLineStyle(continuedLevels.length)]} />}
      {hasLineBelow && <View style={[styles.line, styles.below, getLineStyle(continuedLevels.length)]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: 0 },
  line: { position: 'absolute', top: 0, bottom: 0, width: LINE_WIDTH, borderLeftWidth: LINE_WIDTH },
  branch: { bottom: '50%', borderBottomWidth: LINE_WIDTH, borderBottomLeftRadius: 10 },
  above: { bottom: '50%', marginBottom: LINE_CLEARANCE },
  below: { top: '50%', marginTop: LINE_CLEARANCE },
});
