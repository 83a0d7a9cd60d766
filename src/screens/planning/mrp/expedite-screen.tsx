import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Column, ListRow, Pill, Row, RowGroup, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/metrics';
import { countDaysBetween } from '@/lib/dates';
import { formatDate, formatQty, joinParts } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import type { ExpediteNotice } from '@/services/generated';
import { useExpediteNotices } from '@/services/planning';

import { SOURCE_BADGES } from './source-rows';
import { useSourceLink } from './use-source-link';

const MAX_NAMED_ORDER_COUNT = 3;

export function ExpediteScreen() {
  const { t } = useTranslation();
  const { runId } = useRouteParams<'Expedite'>();
  return (
    <Screen title={t('planning.expedite.title')}>
      <RecordList
        query={useExpediteNotices(runId)}
        getKey={({ item_id, supply, need_date }) => joinParts(item_id, supply.id, supply.date, supply.qty, need_date)}
        renderRow={(notice) => <NoticeCard notice={notice} />}
        empty={{
          icon: 'check',
          title: t('planning.expedite.emptyTitle'),
          message: t('planning.expedite.emptyMessage'),
        }}
      />
    </Screen>
  );
}

function NoticeCard({ notice }: { notice: ExpediteNotice }) {
  const { t } = useTranslation();
  const getLink = useSourceLink();
  const { supply, customer_orders: orders } = notice;
  const otherNumbers = orders.slice(MAX_NAMED_ORDER_COUNT).map(({ number }) => number);
  return (
    <RowGroup>
      <ListRow
        {...SOURCE_BADGES[supply.type]}
        title={notice.item_name}
        subtitle={joinParts(supply.label, supply.type === 'purchase_order' && supply.description)}
        onPress={getLink(supply.type, supply.id)}
      />
      <Row style={styles.dates}>
        <Text variant="meta" weight="medium" style={styles.fill}>
          {t('planning.expedite.dates', {
            qty: formatQty(notice.late_qty, notice.unit),
            needDate: formatDate(notice.need_date),
            dueDate: formatDate(supply.date),
          })}
        </Text>
        <Pill tone="red" label={t('common.daysLate', { count: countDaysBetween(notice.need_date, supply.date) })} />
      </Row>
      <Column gap="none" style={styles.orders}>
        <Text variant="caption" color="textSecondary">
          {t(orders.length > 0 ? 'planning.expedite.atRisk' : 'planning.expedite.noneAtRisk')}
        </Text>
        {orders.slice(0, MAX_NAMED_ORDER_COUNT).map(({ id, number, customer_name, promised_date }) => (
          <Touchable key={id} onPress={getLink('sales_order', id)} style={styles.order}>
            <Text variant="meta" weight="semibold" color="primary" isNumeric>
              {number}
            </Text>
            <Text variant="meta" numberOfLines={1} style={styles.fill}>
              {customer_name}
            </Text>
            <Text variant="meta" color="textSecondary" isNumeric>
              {formatDate(promised_date)}
            </Text>
          </Touchable>
        ))}
        {otherNumbers.length > 0 && (
          <Text variant="caption" weight="regular" color="textSecondary">
            {t('planning.expedite.others', { numbers: otherNumbers.join(', ') })}
          </Text>
        )}
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dates: { paddingHorizontal: 14, paddingVertical: 10 },
  orders: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  order: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
