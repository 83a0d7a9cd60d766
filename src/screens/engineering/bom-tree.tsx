import Big from 'big.js';
import xor from 'lodash/xor';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, Touchable } from '@/components/ui';
import { radii, sizes } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { formatPercent, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Bom } from '@/services/generated';

import { listTreeRows, type TreeRow } from './bom-tree-rows';
import { CostedRow } from './costed-row';

const INDENT = 16;
/** Deeper rows share the last indentation, so their names keep enough room. */
const MAX_DRAWN_DEPTH = 4;
const MARKER_WIDTH = 44;

/** The components of a BOM. A made component opens to its own, through every level. */
export function BomTree({ bom }: { bom: Bom }) {
  const [expandedPaths, setExpandedPaths] = useState<string[]>([]);
  return (
    <Card style={styles.card}>
      {listTreeRows(bom, expandedPaths).map((row, index) => (
        <Fragment key={row.path}>
          {index > 0 && row.branches.length === 0 && <Divider />}
          <ComponentRow row={row} onToggle={() => setExpandedPaths(xor(expandedPaths, [row.path]))} />
        </Fragment>
      ))}
    </Card>
  );
}

function ComponentRow({ row, onToggle }: { row: TreeRow; onToggle: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { line } = row;
  const isNested = row.branches.length > 0;
  return (
    <View style={[styles.row, isNested && { backgroundColor: colors.page }]}>
      <Branches branches={row.branches.slice(-MAX_DRAWN_DEPTH)} isLeaf={!row.isExpandable} />
      {row.isExpandable ? (
        <Touchable
          aria-label={t(row.isExpanded ? 'engineering.bom.collapse' : 'engineering.bom.expand', {
            name: line.item_name,
          })}
          aria-expanded={row.isExpanded}
          onPress={onToggle}
          style={styles.marker}
        >
          <Icon name={row.isExpanded ? 'chevron-down' : 'chevron-right'} size={24} color="primary" />
        </Touchable>
      ) : (
        <View style={styles.marker}>
          {!isNested && <View style={[styles.dot, { backgroundColor: colors.controlOutline }]} />}
        </View>
      )}
      <CostedRow
        title={line.item_name}
        subtitle={joinParts(
          line.sku,
          line.bom_id && t('engineering.bom.madeInHouse'),
          Big(line.scrap_pct).gt(0) && t('engineering.bom.scrap', { pct: formatPercent(line.scrap_pct, 6) }),
        )}
        measure={`× ${formatQty(line.qty_per, line.unit === 'ea' ? undefined : line.unit)}`}
        cost={line.cost}
        isMuted={isNested}
        onPress={() =>
          line.bom_id ? navigation.push('Bom', { id: line.bom_id }) : navigation.push('Item', { id: line.item_id })
        }
      />
    </View>
  );
}

/** Draws the lines that join a row to its parents. Each starts under its parent's marker. */
function Branches({ branches, isLeaf }: { branches: boolean[]; isLeaf: boolean }) {
  const { colors } = useTheme();
  const borderColor = colors.controlOutline;
  return branches.map((continues, level) => (
    <View key={level} style={styles.indent}>
      {continues && <View style={[styles.trunk, { borderColor }]} />}
      {level === branches.length - 1 && <View style={[styles.elbow, { borderColor, width: isLeaf ? 28 : 10 }]} />}
    </View>
  ));
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  row: { flexDirection: 'row' },
  marker: { width: MARKER_WIDTH, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  indent: { width: INDENT },
  trunk: { position: 'absolute', left: MARKER_WIDTH / 2 - 1, top: 0, bottom: 0, borderLeftWidth: 1.5 },
  elbow: {
    position: 'absolute',
    left: MARKER_WIDTH / 2 - 1,
    top: 0,
    height: '50%',
    borderLeftWidth: 1.5,
    borderBottomWidth: 1.5,
    borderBottomLeftRadius: 8,
  },
});
