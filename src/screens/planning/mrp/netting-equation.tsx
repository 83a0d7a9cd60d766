import sumBy from 'lodash/sumBy';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/metrics';
import { useTheme } from '@/hooks/use-theme';
import { formatQty } from '@/lib/format';
import type { MrpSuggestion } from '@/services/generated';

/** With more characters than this in its five figures, the equation is written as a column sum. */
const MAX_INLINE_LENGTH = 16;
/** The same applies on a narrower screen. Larger text needs proportionally more. */
const MIN_INLINE_WIDTH = 375;

interface Term {
  operator: string;
  label: string;
  figure: string;
}

/** Shows gross − stock − supply + safety stock = net. */
export function NettingEquation({ suggestion }: { suggestion: MrpSuggestion }) {
  const { t } = useTranslation();
  const { fontScale, width } = useWindowDimensions();
  const terms: Term[] = [
    { operator: '', label: t('planning.suggestion.gross'), figure: formatQty(suggestion.gross_qty) },
    { operator: '−', label: t('planning.suggestion.stock'), figure: formatQty(suggestion.stock_qty) },
    { operator: '−', label: t('planning.suggestion.supply'), figure: formatQty(suggestion.supply_qty) },
    { operator: '+', label: t('planning.suggestion.safetyStock'), figure: formatQty(suggestion.safety_stock) },
    { operator: '=', label: t(`planning.suggestion.net.${suggestion.action}`), figure: formatQty(suggestion.net_qty) },
  ];
  const fitsInline =
    width >= MIN_INLINE_WIDTH * fontScale && sumBy(terms, ({ figure }) => figure.length) <= MAX_INLINE_LENGTH;
  return fitsInline ? <InlineEquation terms={terms} /> : <ColumnSum terms={terms} />;
}

function useResultStyle() {
  const { tones } = useTheme();
  return [styles.result, { backgroundColor: tones.blue.tile, borderColor: tones.blue.outline }];
}

function InlineEquation({ terms }: { terms: Term[] }) {
  const resultStyle = useResultStyle();
  return (
    <Row gap="none" align="flex-start">
      {terms.map(({ operator, label, figure }) => {
        const tone = operator === '=' ? 'blue' : undefined;
        return (
          <Fragment key={label}>
            <Text variant="title" color="textSecondary" style={styles.inlineOperator}>
              {operator}
            </Text>
            <Column accessible gap="none" align="center" style={[styles.inlineTerm, tone && resultStyle]}>
              <Text variant="heading" tone={tone} isNumeric>
                {figure}
              </Text>
              <Text variant="label" color="textSecondary" tone={tone} align="center" style={styles.inlineLabel}>
                {label.replace(' ', '\n')}
              </Text>
            </Column>
          </Fragment>
        );
      })}
    </Row>
  );
}

function ColumnSum({ terms }: { terms: Term[] }) {
  const resultStyle = useResultStyle();
  return (
    <Column gap="xs">
      {terms.map(({ operator, label, figure }) => {
        const tone = operator === '=' ? 'blue' : undefined;
        return (
          <Row accessible key={label} style={[styles.line, tone && resultStyle, tone && styles.resultLine]}>
            <Text weight="semibold" color="textSecondary" tone={tone} style={styles.lineOperator}>
              {operator}
            </Text>
            <Text weight={tone && 'semibold'} color="textSecondary" tone={tone} style={styles.lineLabel}>
              {label}
            </Text>
            <Text variant={tone ? 'heading' : 'body'} weight="bold" tone={tone} isNumeric>
              {figure}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  result: { borderWidth: 1, borderRadius: radii.control },
  inlineTerm: { flexGrow: 1, paddingVertical: spacing.xs },
  inlineOperator: { paddingTop: 6, paddingHorizontal: 1 },
  inlineLabel: { lineHeight: 14 },
  line: { paddingHorizontal: spacing.md },
  resultLine: { paddingVertical: 6, marginTop: 2 },
  lineOperator: { minWidth: 12 },
  lineLabel: { flex: 1 },
});
