import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import { formatMinutes } from '@/lib/durations';
import { formatQty, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { QueuedOperation } from '@/services/generated';

import { BookedBar, getOperationName, LatePill, OperationStatusPill } from '../labels';
import { getBookedQty } from './quantities';

export function QueueCard({ row }: { row: QueuedOperation }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { operation } = row;
  const isWaiting = operation.status === 'waiting';
  return (
    <Card
      tone={operation.status === 'running' ? 'green' : undefined}
      onPress={() => navigation.navigate('Operation', { workOrderId: row.wo_id, seq: String(operation.seq) })}
      style={styles.card}
    >
      <Row align="flex-start">
        <Column gap="none" flex={1}>
          <Text variant="overline" color="primary">
            {joinParts(row.number, operation.work_centre_name)}
          </Text>
          <Text variant="title" weight="bold">
            {getOperationName(operation)}
          </Text>
        </Column>
        {!isWaiting && <OperationStatusPill status={operation.status} />}
      </Row>
      <Text color="textSecondary" numberOfLines={2}>
        {t('production.order.qtyOfItem', { qty: formatQty(row.qty), name: row.item_name })}
      </Text>
      <Row wrap style={styles.status}>
        <Column style={styles.progress}>
          {isWaiting ? (
            <Text variant="meta" weight="semibold" tone={row.is_ready ? 'green' : 'slate'}>
              {t(row.is_ready ? 'production.shopFloor.ready' : 'production.shopFloor.notReady')}
            </Text>
          ) : (
            <BookedBar booked={operation} total={row.qty} />
          )}
        </Column>
        <LatePill dayCount={row.days_late} />
        <Text variant="meta" weight="semibold" isNumeric>
          {isWaiting
            ? formatMinutes(operation.planned_minutes)
            : t('production.operation.progress', {
                done: formatQty(getBookedQty(operation)),
                total: formatQty(row.qty),
              })}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, gap: 0 },
  progress: { flexGrow: 1, minWidth: 72 },
  status: { minHeight: 24, marginTop: 4, rowGap: 4 },
});
