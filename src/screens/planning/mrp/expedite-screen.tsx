import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Column, Counter, CounterRow, ListRow, Pill, RowGroup, SummaryCard, Text } from '@/components/ui';
import { spacing } from '@/constants/metrics';
import { countDaysBetween } from '@/lib/dates';
import { formatDate, formatQty, joinParts } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import type { ExpediteNotice } from '@/services/generated';
import { useExpediteNotices } from '@/services/planning';

import { SOURCE_BADGES } from './source-rows';
import { useSourceLink } from './use-source-link';

const MAX_LISTED_ORDER_COUNT = 3;

export function ExpediteScreen() {
  const { t } = useTranslation();
  const query = useExpediteNotices(useRouteParams<'Expedite'>().runId);
  const hasNotices = Boolean(query.data?.pages[0]?.data.length);
  return (
    <Screen title={t('planning.expedite.title')}>
      <RecordList
        query={query}
        getKey={({ item_id, supply, need_date }) => joinParts(item_id, supply.id, supply.date, supply.qty, need_date)}
        header={
          hasNotices && (
            <SummaryCard
              icon="truck-fast"
              overline={t('planning.expedite.overline')}
              title={t('planning.expedite.heading')}
              subtitle={t('planning.expedite.guidance')}
            />
          )
        }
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
  const { supply, need_date: needDate, customer_orders: orders } = notice;
  const otherNumbers = orders.slice(MAX_LISTED_ORDER_COUNT).map(({ number }) => number);
  return (
    <RowGroup>
      <Column gap="none">
        <ListRow
          {...SOURCE_BADGES[supply.type]}
          title={notice.item_name}
          subtitle={joinParts(supply.label, supply.type === 'purchase_order' && supply.description)}
          value={formatQty(notice.late_qty, notice.unit)}
          onPress={getLink(supply.type, supply.id)}
        />
        <Column style={styles.dates}>
          <CounterRow>
            <Counter tone="slate" label={t('planning.expedite.needed')} value={formatDate(needDate)} />
            <Counter tone="slate" label={t('planning.expedite.arrives')} value={formatDate(supply.date)} />
            <Counter
              tone="red"
              label={t('planning.expedite.lateDays')}
              value={formatQty(countDaysBetween(needDate, supply.date))}
            />
          </CounterRow>
        </Column>
      </Column>
      {orders.slice(0, MAX_LISTED_ORDER_COUNT).map(({ id, number, customer_name, promised_date }) => (
        <ListRow
          key={id}
          title={customer_name}
          subtitle={joinParts(number, t('planning.expedite.promised', { date: formatDate(promised_date) }))}
          trailing={<Pill tone="amber" label={t('planning.expedite.atRisk')} />}
          onPress={getLink('sales_order', id)}
        />
      ))}
      {(orders.length === 0 || otherNumbers.length > 0) && (
        <Text variant="meta" color="textSecondary" style={styles.note}>
          {orders.length === 0
            ? t('planning.expedite.noneAtRisk')
            : t('planning.expedite.others', { numbers: otherNumbers.join(', ') })}
        </Text>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  dates: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  note: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
