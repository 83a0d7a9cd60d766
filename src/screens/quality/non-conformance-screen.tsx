import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import {
  Button,
  Column,
  FactRow,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Section,
  SummaryCard,
  Text,
} from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { spacing } from '@/constants/metrics';
import { formatDateTime, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { linkToRecord } from '@/navigation/open-record';
import { completeRework, type HeldLot, type NonConformance, separateRecalledLot } from '@/services/generated';
import { useNonConformance } from '@/services/quality';
import { useCommand } from '@/services/use-command';
import { askConfirmation } from '@/stores/overlays';

import { DispositionPill } from './disposition-pill';
import { DispositionSheet } from './disposition-sheet';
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

function HeldLots({ finding }: { finding: NonConformance }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const separate = useCommand(
    ({ item_id: itemId, lot }: HeldLot, options) =>
      separateRecalledLot({ path: { id: finding.id }, body: { item_id: itemId, lot }, ...options }),
    { onSuccess: ({ id }) => navigation.push('NonConformance', { id }) },
  );
  const heldLots = finding.held_lots ?? [];
  if (heldLots.length === 0) return null;

  const confirmSeparation = async (held: HeldLot) => {
    const confirmation = {
      title: t('quality.findings.separateTitle', { lot: held.lot }),
      message: t('quality.findings.separateMessage'),
      confirmLabel: t('quality.findings.separate'),
    };
    if (await askConfirmation(confirmation)) separate.run(held);
  };

  return (
    <Section title={t('quality.inQuarantine')}>
      <RowGroup>
        {heldLots.map((held) => (
          <Row key={`${held.item_id} ${held.lot} ${held.site_id}`} gap="none">
            <Column flex={1}>
              <ListRow
                icon="hand-back-right"
                tone="red"
                title={held.item_name}
                subtitle={joinParts(t('quality.lotCode', { lot: held.lot }), held.site_name)}
                value={formatQty(held.qty, held.unit)}
                hasChevron={false}
                onPress={() => navigation.push('LotTrace', { itemId: held.item_id, lot: held.lot })}
              />
            </Column>
            {finding.allowed_actions?.includes('separate_lot') && (
              <IconButton
                icon="call-split"
                label={t('quality.findings.separateTitle', { lot: held.lot })}
                onPress={() => void confirmSeparation(held)}
              />
            )}
          </Row>
        ))}
      </RowGroup>
    </Section>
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
          title={t(finding.is_recall ? 'quality.recall.traceAndCustomers' : 'quality.traceLot')}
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
