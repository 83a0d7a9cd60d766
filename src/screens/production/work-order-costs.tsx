import Big, { type BigSource } from 'big.js';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FactRow, Row, RowGroup, Section, Text } from '@/components/ui';
import { formatMinutes } from '@/lib/durations';
import { formatMoney } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import type { WorkOrder } from '@/services/generated';
import { getServerTime } from '@/stores/connection';

import { getWorkedSeconds } from './projection';

const VALUE_FIELDS = [
  ['output_value', 'outputValue'],
  ['wip_value', 'wipValue'],
  ['scrap_cost', 'scrapCost'],
] as const;

/** Planned against actual. Users who may not see costs get the time alone. */
export function WorkOrderCosts({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const { planned_material_cost: plannedMaterial, actual_material_cost: actualMaterial = '0' } = order;
  const { planned_routing_cost: plannedRouting = '0', actual_routing_cost: actualRouting = '0' } = order;
  const plannedMinutes = sumDecimals(order.operations.map((operation) => operation.planned_minutes));
  const [openedAtMs] = useState(getServerTime);
  const actualMinutes = Math.round(
    sumBy(order.operations, (operation) => getWorkedSeconds(operation, openedAtMs)) / 60,
  );
  const hasCosts = plannedMaterial !== undefined;

  return (
    <Section title={t(hasCosts ? 'production.costs.title' : 'production.costs.time')}>
      <RowGroup>
        <Row justify="flex-end" style={styles.header}>
          {(['planned', 'actual'] as const).map((column) => (
            <Text key={column} variant="caption" color="textSecondary" align="right" style={styles.figure}>
              {t(`production.costs.${column}`)}
            </Text>
          ))}
        </Row>
        <ComparisonRow
          label={t('production.costs.time')}
          planned={plannedMinutes}
          actual={actualMinutes}
          format={formatMinutes}
        />
        {hasCosts && (
          <ComparisonRow label={t('production.costs.material')} planned={plannedMaterial} actual={actualMaterial} />
        )}
        {hasCosts && (
          <ComparisonRow label={t('production.costs.routing')} planned={plannedRouting} actual={actualRouting} />
        )}
        {hasCosts && (
          <ComparisonRow
            label={t('production.costs.total')}
            planned={Big(plannedMaterial).plus(plannedRouting)}
            actual={Big(actualMaterial).plus(actualRouting)}
          />
        )}
      </RowGroup>
      <RowGroup>
        {VALUE_FIELDS.filter(([field]) => !Big(order[field] ?? 0).eq(0)).map(([field, labelKey]) => (
          <FactRow key={field} label={t(`production.costs.${labelKey}`)} value={formatMoney(order[field] ?? 0)} />
        ))}
      </RowGroup>
    </Section>
  );
}

interface ComparisonRowProps {
  label: string;
  planned: BigSource;
  actual: BigSource;
  format?: (value: BigSource) => string;
}

function ComparisonRow({ label, planned, actual, format = formatMoney }: ComparisonRowProps) {
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text align="right" isNumeric style={styles.figure}>
        {format(planned)}
      </Text>
      <Text
        weight="bold"
        tone={Big(actual).gt(planned) ? 'amber' : undefined}
        align="right"
        isNumeric
        style={styles.figure}
      >
        {Big(actual).eq(0) ? '–' : format(actual)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 14, paddingVertical: 8 },
  row: { paddingHorizontal: 14, paddingVertical: 12, rowGap: 2 },
  label: { flexGrow: 1 },
  figure: { minWidth: 96 },
});
