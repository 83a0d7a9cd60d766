import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import { describeDueDate, formatDateTime, formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { WorkOrder } from '@/services/generated';

import { BookedBar, OrderStatusPill } from './labels';
import { listShortComponents } from './materials';

export function WorkOrderCard({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shortCount = listShortComponents(order).length;
  const isPlanned = order.status === 'planned';
  return (
    <Card onPress={() => navigation.navigate('WorkOrder', { id: order.id })} style={styles.card}>
      <Row align="flex-start">
        <Column gap="none" flex={1}>
          <Text weight="semibold" numberOfLines={2}>
            {order.item_name}
          </Text>
          <Text variant="meta" color="textSecondary">
            {order.number}
            {' · '}
            <Text variant="meta" color="textSecondary" {...(order.days_late > 0 && LATE_STYLE)}>
              {order.ended_at ? formatDateTime(order.ended_at) : describeDueDate(order.due_date).text}
            </Text>
          </Text>
        </Column>
        <OrderStatusPill status={order.status} />
      </Row>
      <Row gap="md">
        <Column flex={1}>
          {shortCount > 0 || isPlanned ? (
            <Text variant="meta" weight="semibold" tone={shortCount > 0 ? 'amber' : 'green'}>
              {shortCount > 0
                ? t('production.materials.shortCount', { count: shortCount })
                : t('production.materials.ready')}
            </Text>
          ) : (
            <BookedBar booked={order} total={order.qty} />
          )}
        </Column>
        <Text weight="bold" isNumeric>
          {isPlanned
            ? formatQty(order.qty, order.unit)
            : t('production.operation.progress', {
                done: formatQty(order.good_qty),
                total: formatQty(order.qty, order.unit),
              })}
        </Text>
      </Row>
    </Card>
  );
}

const LATE_STYLE = { tone: 'red', weight: 'semibold' } as const;

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, gap: 6 },
});
