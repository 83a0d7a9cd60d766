import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { Button, Column, FactRow, ListRow, Row, RowGroup, SummaryCard, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { spacing } from '@/constants/metrics';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDateTime, formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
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
      title={t('quality.nonConformances.one')}
      query={query}
      renderFooter={(nonConformance) =>
        (nonConformance.allowed_actions?.length || nonConformance.reinspection_id) && (
          <NextStep nonConformance={nonConformance} />
        )
      }
    >
      {(nonConformance) => (
        <>
          <NonConformanceSummary nonConformance={nonConformance} />
          <HeldLots nonConformance={nonConformance} />
          {nonConformance.is_recall && nonConformance.item_id && nonConformance.lot ? (
            <RecalledShipments itemId={nonConformance.item_id} lot={nonConformance.lot} />
          ) : null}
          <PhotoStrip
            refType="non_conformance"
            refId={nonConformance.id}
            canAdd={Boolean(nonConformance.allowed_actions?.length)}
          />
          <RelatedRecords nonConformance={nonConformance} />
          <RecordLinks type="non_conformance" id={nonConformance.id} />
        </>
      )}
    </RecordDetail>
  );
}

function NonConformanceSummary({ nonConformance }: { nonConformance: NonConformance }) {
  const { t } = useTranslation();
  const { lot, qty, closed_at: closedAt } = nonConformance;
  return (
    <>
      <SummaryCard
        icon={RECORD_ICONS.non_conformance}
        overline={joinParts(nonConformance.number, nonConformance.is_recall && t('quality.recall.one'))}
        title={nonConformance.item_name ?? t('quality.nonConformances.general')}
        subtitle={joinParts(lot && t('stock.lotCode', { lot }), Big(qty).gt(0) && formatQty(qty, nonConformance.unit))}
      >
        <Column style={styles.inset}>
          <Text>{nonConformance.description}</Text>
          <Row wrap>
            <DispositionPill nonConformance={nonConformance} />
            <Text variant="meta" color="textSecondary">
              {joinParts(nonConformance.created_by_name, formatDateTime(nonConformance.created_at))}
            </Text>
          </Row>
        </Column>
      </SummaryCard>
      <RowGroup>
        {nonConformance.disposition_note ? (
          <FactRow label={t('quality.nonConformances.note')} value={nonConformance.disposition_note} />
        ) : null}
        {closedAt ? (
          <FactRow label={t('quality.nonConformances.statuses.closed')} value={formatDateTime(closedAt)} />
        ) : null}
      </RowGroup>
    </>
  );
}

function RelatedRecords({ nonConformance }: { nonConformance: NonConformance }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const linkTo = useLinkToRecord();
  const { item_id: itemId, lot, inspection_id: inspectionId, rework_task_id: taskId } = nonConformance;
  return (
    <RowGroup>
      {itemId && lot ? (
        <ListRow
          icon="source-branch"
          tone="blue"
          title={t('stock.trace')}
          onPress={() => navigation.push('LotTrace', { itemId, lot })}
        />
      ) : null}
      {inspectionId ? (
        <ListRow
          icon={RECORD_ICONS.inspection}
          tone="cyan"
          title={t('quality.nonConformances.failedInspection')}
          onPress={linkTo('inspection', inspectionId)}
        />
      ) : null}
      {taskId ? (
        <ListRow
          icon="hammer-wrench"
          tone="violet"
          title={t('quality.nonConformances.reworkTask')}
          onPress={linkTo('task', taskId)}
        />
      ) : null}
    </RowGroup>
  );
}

function NextStep({ nonConformance }: { nonConformance: NonConformance }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isDeciding, setIsDeciding] = useState(false);
  const finish = useCommand((_: void, options) => completeRework({ path: { id: nonConformance.id }, ...options }));
  const { reinspection_id: id } = nonConformance;
  if (id)
    return (
      <Button
        icon={RECORD_ICONS.inspection}
        label={t('quality.nonConformances.openReinspection')}
        onPress={() => navigation.push('Inspection', { id })}
      />
    );
  if (nonConformance.allowed_actions?.includes('complete_rework'))
    return (
      <Button
        icon="check"
        label={t('quality.nonConformances.finishRework')}
        isPending={finish.isPending}
        onPress={finish.run}
      />
    );
  return (
    <>
      <Button icon="gavel" label={t('quality.nonConformances.decide')} onPress={() => setIsDeciding(true)} />
      {isDeciding && <DispositionSheet nonConformance={nonConformance} onClose={() => setIsDeciding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
});
