import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeRecord } from '@/components/scan/match-row';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { useCan } from '@/hooks/use-session';
import { describeDueDate, formatQty, joinParts } from '@/lib/format';
import type { ParsedScan } from '@/lib/scan/parse-scan';
import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { useAppNavigation } from '@/navigation/hooks';
import { BookedBar, OrderStatusPill } from '@/screens/production/labels';
import { getBookedQty } from '@/screens/production/shop-floor/quantities';
import { useProjectedWorkOrder } from '@/screens/production/use-projected-work-order';

import { CreateItemButton, describeCode } from './unknown-code';
import { useOpenRecord } from './use-open-record';

const LONG_TITLE_LENGTH = 22;

interface CardLayoutProps {
  kind: string;
  title: string;
  detail: string;
  pill?: ReactNode;
  children?: ReactNode;
}

function CardLayout({ kind, title, detail, pill, children }: CardLayoutProps) {
  return (
    <Card style={styles.card}>
      <Column gap="none" role="status">
        <Row justify="space-between" style={styles.overline}>
          <Text variant="overline" color="primary">
            {kind}
          </Text>
          {pill}
        </Row>
        <Text variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'heading'} weight="bold" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="meta" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      {children}
    </Card>
  );
}

/** Shows the last scanned record, with the work that can start from it. */
export function ResultCard({ record }: { record: ScannedRecord }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const openRecord = useOpenRecord();
  const { type, id, lot } = record;
  if (type === 'work_order' || type === 'operation') return <WorkOrderCard record={record} />;

  const stock = type === 'location' ? { locationId: id } : { itemId: id };
  const hasStock = can('stock.write') && ['item', 'lot', 'location'].includes(type);
  return (
    <CardLayout {...describeRecord(record)}>
      <Row>
        <Button flex={1} variant="outlined" label={t('common.details')} onPress={() => openRecord(record)} />
        {hasStock && (
          <>
            <Button
              flex={1}
              variant="tonal"
              label={t('scan.count')}
              onPress={() => navigation.push('StockCount', stock)}
            />
            <Button
              flex={1}
              label={t('scan.move')}
              onPress={() => navigation.push('StockMove', { ...stock, ...(lot && { lot }) })}
            />
          </>
        )}
        {type === 'purchase_order' && can('receipt.write') && (
          <Button
            flex={2}
            icon="inbox-arrow-down"
            label={t('scan.receive')}
            onPress={() => navigation.push('Receive', { purchaseOrderId: id })}
          />
        )}
        {type === 'sales_order' && can('shipment.write') && (
          <Button
            flex={2}
            icon="truck"
            label={t('scan.dispatch')}
            onPress={() => navigation.push('Dispatch', { salesOrderId: id })}
          />
        )}
      </Row>
    </CardLayout>
  );
}

function WorkOrderCard({ record }: { record: ScannedRecord }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const { data: order } = useProjectedWorkOrder(record.id);
  const operation = order?.operations.find(({ seq, status }) =>
    record.seq === undefined ? status !== 'done' : seq === record.seq,
  );
  const canBook = order?.allowed_actions.includes('book');
  return (
    <CardLayout
      kind={t('scan.types.work_order')}
      title={record.name}
      detail={joinParts(record.code, order && !order.ended_at && describeDueDate(order.due_date).text)}
      pill={order && <OrderStatusPill status={order.status} />}
    >
      {order && operation && (
        <Column gap="xs">
          <Row justify="space-between">
            <Text variant="meta" weight="semibold" numberOfLines={1} style={styles.operationName}>
              {joinParts(t('scan.operationNumber', { seq: operation.seq }), operation.name)}
            </Text>
            <Text variant="meta" color="textSecondary" isNumeric>
              {t('production.operation.progress', {
                done: formatQty(getBookedQty(operation)),
                total: formatQty(order.qty),
              })}
            </Text>
          </Row>
          <BookedBar booked={operation} total={order.qty} />
        </Column>
      )}
      <Row>
        <Button
          flex={1}
          variant="outlined"
          label={t('common.details')}
          onPress={() => navigation.push('WorkOrder', { id: record.id })}
        />
        {canBook && (
          <Button
            flex={2.4}
            icon="factory"
            label={t('production.order.openShopFloor')}
            onPress={() => openRecord({ ...record, type: 'operation' })}
          />
        )}
      </Row>
    </CardLayout>
  );
}

export function UnmatchedCard({ scan, message, isQueued }: { scan: ParsedScan; message: string; isQueued: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CardLayout
      kind={t(isQueued ? 'scan.queuedTitle' : 'scan.unknownTitle')}
      title={describeCode(scan)}
      detail={message}
    >
      {isQueued ? (
        <Button
          variant="tonal"
          icon="cloud-sync"
          label={t('scan.queue.title')}
          onPress={() => navigation.push('SyncQueue')}
        />
      ) : (
        <CreateItemButton scan={scan} />
      )}
    </CardLayout>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
  overline: { minHeight: 24 },
  operationName: { flexShrink: 1 },
});
