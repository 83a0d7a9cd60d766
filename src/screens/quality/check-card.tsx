import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, FieldMessage, Pill, Row, Text } from '@/components/ui';
import { formatQty } from '@/lib/format';
import type { InspectionResult } from '@/services/generated';

import type { Evaluation } from './tolerance';
import { ToleranceBar } from './tolerance-bar';

export type Check = Pick<InspectionResult, 'name' | 'unit' | 'min' | 'max'>;

interface CheckCardProps {
  check: Check;
  evaluation: Evaluation | undefined;
  reading?: string;
  error?: string;
  /** The input or the recorded result, beside the name. */
  children: ReactNode;
  /** False where the control beside the name already shows the verdict. */
  hasVerdict?: boolean;
}

export function CheckCard({ check, evaluation, reading, error, children, hasVerdict }: CheckCardProps) {
  return (
    <Card tone={evaluation?.isPass === false ? 'red' : undefined} style={styles.card}>
      <Row wrap justify="flex-end">
        <Column gap="xs" align="flex-start" style={styles.name}>
          <Text weight="semibold">{check.name}</Text>
          {hasVerdict && <VerdictPill evaluation={evaluation} unit={check.unit} />}
        </Column>
        {children}
      </Row>
      <ToleranceBar limits={check} reading={reading} />
      {error ? <FieldMessage message={error} /> : null}
    </Card>
  );
}

export function VerdictPill({ evaluation, unit }: { evaluation: Evaluation | undefined; unit?: string }) {
  const { t } = useTranslation();
  if (!evaluation) return <Pill tone="slate" label={t('quality.notChecked')} />;
  if (evaluation.isPass) return <Pill tone="green" icon="check" label={t('quality.pass')} />;
  const { side, deviation } = evaluation;
  const label =
    side && deviation ? t(`quality.failBy.${side}`, { amount: formatQty(deviation, unit) }) : t('quality.fail');
  return <Pill tone="red" icon={deviation ? undefined : 'close'} label={label} />;
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  card: { paddingHorizontal: 14 },
});
