import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DrawingCard } from '@/components/files/drawing-card';
import { OfflineBanner } from '@/components/freshness-notices';
import { PendingPostings } from '@/components/posting-row';
import { RecordLoader } from '@/components/record-detail';
import { Screen, ScrollContent } from '@/components/screen';
import { StateView } from '@/components/state-view';
import { Card, Column, Icon, Notice, Row, SummaryCard, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/metrics';
import { useQueuedPosting } from '@/hooks/use-posting';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { formatQty, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { WorkOrder, WorkOrderOperation } from '@/services/generated';

import { getOperationName } from '../labels';
import { useProjectedWorkOrder } from '../use-projected-work-order';
import { BookingSheet } from './booking-sheet';
import { OperationFooter } from './operation-footer';
import { ProgressCard } from './progress-card';
import { findCurrentOperation } from './quantities';
import { TravellerScanButton } from './traveller-scan-button';

const NOTICE_TONES = { planned: 'amber', completed: 'green', closed: 'green', cancelled: 'red' } as const;

export function OperationScreen() {
  const { t } = useTranslation();
  const { workOrderId, seq } = useRouteParams<'Operation'>();
  const query = useProjectedWorkOrder(workOrderId);
  return (
    <RecordLoader isLarge title={t('production.shopFloor.title')} query={query}>
      {(order) => <OperationPage key={`${workOrderId}/${seq}`} order={order} updatedAt={query.dataUpdatedAt} />}
    </RecordLoader>
  );
}

interface OperationPageProps {
  order: WorkOrder;
  updatedAt: number;
}

function OperationPage({ order: currentOrder, updatedAt }: OperationPageProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useRouteParams<'Operation'>();
  // The choice is made once, so completing the operation does not replace it under the operator's finger.
  const [seq] = useState(params.seq ?? String(findCurrentOperation(currentOrder)?.seq));
  const refused = useQueuedPosting('operation_log', params.queuedEventId);
  const refusedEvent = refused?.payload.event;
  // An open sheet keeps the order that it started from. The current one includes the sheet's own booking
  // as soon as that is queued, before the server has accepted or refused it.
  const [sheet, setSheet] = useState(
    refusedEvent && refusedEvent !== 'start' ? { event: refusedEvent, order: currentOrder } : undefined,
  );
  const order = sheet?.order ?? currentOrder;
  const refreshControl = useRefreshControl();
  const operation = order.operations.find((candidate) => String(candidate.seq) === seq);
  const next = order.operations.find((candidate) => candidate.seq > Number(seq));

  return (
    <Screen
      isLarge
      title={order.number}
      actions={<TravellerScanButton onScan={(scanned) => navigation.replace('Operation', scanned)} />}
    >
      <ScrollContent refreshControl={refreshControl}>
        <OfflineBanner updatedAt={updatedAt} />
        {operation ? (
          <>
            <OperationHeading order={order} operation={operation} />
            <ProgressCard order={order} operation={operation} />
            <DrawingCard itemId={order.item_id} />
            <NextOperationCard order={order} next={next} />
            <PendingPostings recordId={order.id} />
          </>
        ) : (
          <StateView
            icon="magnify"
            title={t('states.missingTitle')}
            message={t('production.shopFloor.missingOperation', { seq })}
          />
        )}
      </ScrollContent>
      {operation && (
        <OperationFooter
          order={order}
          operation={operation}
          next={next}
          onBook={(event) => setSheet({ event, order })}
        />
      )}
      {operation && sheet && (
        <BookingSheet
          {...sheet}
          operation={operation}
          refused={sheet.event === refusedEvent ? refused : undefined}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}

function OperationHeading({ order, operation }: { order: WorkOrder; operation: WorkOrderOperation }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status } = order;
  const isActive = status === 'released' || status === 'in_progress' || status === 'paused';
  return (
    <>
      <SummaryCard
        isLarge
        icon="factory"
        overline={joinParts(t('production.operation.unnamed', { seq: operation.seq }), operation.work_centre_name)}
        title={operation.name || order.item_name}
        subtitle={t('production.order.qtyOfItem', {
          qty: formatQty(order.qty, order.has_integer_qty ? undefined : order.unit),
          name: operation.name ? order.item_name : order.sku,
        })}
        onPress={() => navigation.push('WorkOrder', { id: order.id })}
      />
      {!isActive && (
        <Notice
          tone={NOTICE_TONES[status]}
          message={t(`production.shopFloor.notices.${status}`, { qty: formatQty(order.good_qty, order.unit) })}
        />
      )}
      {isActive && order.notes ? <Notice tone="blue" icon="note-text" message={order.notes} /> : null}
    </>
  );
}

function NextOperationCard({ order, next }: { order: WorkOrder; next: WorkOrderOperation | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card
      onPress={next && (() => navigation.replace('Operation', { workOrderId: order.id, seq: String(next.seq) }))}
      style={styles.nextCard}
    >
      <Row gap="md">
        <Column align="center" style={styles.nextIcon}>
          <Icon name={next ? 'skip-next' : 'flag-checkered'} size={26} />
        </Column>
        <Column gap="none" flex={1}>
          <Text weight="semibold">
            {next
              ? t('production.shopFloor.next', { name: getOperationName(next) })
              : t('production.shopFloor.lastOperation')}
          </Text>
          <Text variant="meta" color="textSecondary">
            {next
              ? joinParts(next.name && t('production.operation.unnamed', { seq: next.seq }), next.work_centre_name)
              : t('production.shopFloor.lastOperationHint')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  nextCard: { minHeight: sizes.shopFloorTouch, justifyContent: 'center', paddingVertical: spacing.sm },
  nextIcon: { width: 56 },
});
