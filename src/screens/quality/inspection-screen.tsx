import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { RecordDetail } from '@/components/record-detail';
import { Button, Card, Counter, CounterRow, Row, Section, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { formatDateTime, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { Inspection, InspectionResult } from '@/services/generated';
import { useInspection } from '@/services/quality';

import { CheckCard, VerdictPill } from './check-card';
import { InspectionEditor } from './inspection-editor';
import { InspectionLinks } from './inspection-links';
import { InspectionHeading, InspectionStatusPill } from './inspection-summary';
import { PhotoStrip } from './photo-strip';
import { evaluateReading } from './tolerance';

export function InspectionScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useInspection(useRouteParams<'Inspection'>().id);
  if (query.data?.allowed_actions.includes('complete')) return <InspectionEditor inspection={query.data} />;
  return (
    <RecordDetail
      title={t('quality.inspection')}
      query={query}
      renderFooter={({ non_conformance: nonConformance }) =>
        nonConformance && (
          <Button
            icon={RECORD_ICONS.non_conformance}
            label={t('quality.openRecord', { number: nonConformance.label })}
            onPress={() => navigation.push('NonConformance', { id: nonConformance.id })}
          />
        )
      }
    >
      {(inspection) => (
        <>
          <InspectionOutcome inspection={inspection} />
          {inspection.results.map((result) => (
            <RecordedCheck key={result.name} result={result} />
          ))}
          <PhotoStrip refType="inspection" refId={inspection.id} canAdd={false} />
          {inspection.notes ? (
            <Section title={t('quality.notes')}>
              <Card>
                <Text>{inspection.notes}</Text>
              </Card>
            </Section>
          ) : null}
          <InspectionLinks inspection={inspection} />
        </>
      )}
    </RecordDetail>
  );
}

function InspectionOutcome({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation();
  const { status, qty, rejected_qty: rejectedQty, completed_at: completedAt } = inspection;
  return (
    <InspectionHeading inspection={inspection}>
      <Row wrap>
        <InspectionStatusPill status={status} />
        <Text variant="meta" color="textSecondary">
          {joinParts(inspection.inspector_name, completedAt && formatDateTime(completedAt))}
        </Text>
      </Row>
      {status === 'failed' && (
        <CounterRow>
          <Counter tone="red" label={t('quality.rejected')} value={formatQty(rejectedQty)} />
          <Counter tone="green" label={t('quality.accepted')} value={formatQty(Big(qty).minus(rejectedQty))} />
        </CounterRow>
      )}
    </InspectionHeading>
  );
}

function RecordedCheck({ result }: { result: InspectionResult }) {
  const { value, pass, unit } = result;
  const verdict = pass === undefined ? undefined : { isPass: pass };
  const hasLimits = Boolean(result.min ?? result.max);
  const evaluation = hasLimits ? evaluateReading(value, result) : verdict;
  return (
    <CheckCard check={result} evaluation={evaluation} reading={value} hasVerdict={value !== undefined}>
      {value === undefined ? (
        <VerdictPill evaluation={evaluation} />
      ) : (
        <Text variant="heading" tone={pass ? undefined : 'red'} isNumeric>
          {formatQty(value, unit)}
        </Text>
      )}
    </CheckCard>
  );
}
