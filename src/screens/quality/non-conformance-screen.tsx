import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { Button, Column, FactRow, ListRow, Row, RowGroup, SummaryCard, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { spacing } from '@/constants/metrics';
import { formatDateTime, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { linkToRecord } from '@/navigation/open-record';
import { completeRework, type NonConformance } from '@/services/generated';
import { useNonConformance } from '@/services/quality';
import { useCommand } from '@/services/use-command';

import { RecalledShipments } from './affected-shipments';
import { DispositionPill } from './disposition-pill';
import { DispositionSheet } from './disposition-sheet';
import { HeldLots } from './held-lots';
import { PhotoStrip } from './photo-strip';

export function NonConformanceScreen() {
  const { t } = useTranslation();
  const query = useNonConformance(useRouteParams<'NonConformance'>().id);
  return (
    <RecordDetail
      title={t('quality.findings.one')}
      query={query}
      renderFooter={(finding) =>
        (finding.allowed_actions?.length || finding.reinspection_id) && <NextStep finding={finding} />
      }
    >
      {(finding) => (
        <>
          <FindingSummary finding={finding} />
          <HeldLots finding={finding} />
          {finding.is_recall && finding.item_id && finding.lot ? (
            <RecalledShipments itemId={finding.item_id} lot={finding.lot} />
          ) : null}
          <PhotoStrip refType="non_conformance" refId={finding.id} canAdd={Boolean(finding.allowed_actions?.length)} />
          <RelatedRecords finding={finding} />
          <RecordLinks type="non_conformance" id={finding.id} />
        </>
      )}
    </RecordDetail>
  );
}

function FindingSummary({ finding }: { finding: NonConformance }) {
  const { t } = useTranslation();
  const { lot, qty, closed_at: closedAt } = finding;
  return (
    <>
      <SummaryCard
        icon={RECORD_ICONS.non_conformance}
        overline={joinParts(finding.number, finding.is_recall && t('quality.recall.one'))}
        title={finding.item_name ?? t('quality.findings.general')}
        subtitle={joinParts(lot && t('quality.lotCode', { lot }), Big(qty).gt(0) && formatQty(qty, finding.unit))}
      >
        <Column style={styles.inset}>
          <Text>{finding.description}</Text>
          <Row wrap>
            <DispositionPill finding={finding} />
            <Text variant="meta" color="textSecondary">
              {joinParts(finding.created_by_name, formatDateTime(finding.created_at))}
            </Text>
          </Row>
        </Column>
      </SummaryCard>
      <RowGroup>
        {finding.disposition_note ? (
          <FactRow label={t('quality.findings.note')} value={finding.disposition_note} />
        ) : null}
        {closedAt ? <FactRow label={t('quality.findings.statuses.closed')} value={formatDateTime(closedAt)} /> : null}
      </RowGroup>
    </>
  );
}

function RelatedRecords({ finding }: { finding: NonConformance }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { item_id: itemId, lot, inspection_id: inspectionId, rework_task_id: taskId } = finding;
  return (
    <RowGroup>
      {itemId && lot ? (
        <ListRow
          icon="source-branch"
          tone="blue"
          title={t('quality.traceLot')}
          onPress={() => navigation.push('LotTrace', { itemId, lot })}
        />
      ) : null}
      {inspectionId ? (
        <ListRow
          icon={RECORD_ICONS.inspection}
          tone="cyan"
          title={t('quality.findings.failedInspection')}
          onPress={linkToRecord(navigation, 'inspection', inspectionId)}
        />
      ) : null}
      {taskId ? (
        <ListRow
          icon="hammer-wrench"
          tone="violet"
          title={t('quality.findings.reworkTask')}
          onPress={linkToRecord(navigation, 'task', taskId)}
        />
      ) : null}
    </RowGroup>
  );
}

function NextStep({ finding }: { finding: NonConformance }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isDeciding, setIsDeciding] = useState(false);
  const finish = useCommand((_: void, options) => completeRework({ path: { id: finding.id }, ...options }));
  const { reinspection_id: id } = finding;
  if (id)
    return (
      <Button
        icon={RECORD_ICONS.inspection}
        label={t('quality.findings.openReinspection')}
        onPress={() => navigation.push('Inspection', { id })}
      />
    );
  if (finding.allowed_actions?.includes('complete_rework'))
    return (
      <Button
        icon="check"
        label={t('quality.findings.finishRework')}
        isPending={finish.isPending}
        onPress={finish.run}
      />
    );
  return (
    <>
      <Button icon="gavel" label={t('quality.findings.decide')} onPress={() => setIsDeciding(true)} />
      {isDeciding && <DispositionSheet finding={finding} onClose={() => setIsDeciding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
});
