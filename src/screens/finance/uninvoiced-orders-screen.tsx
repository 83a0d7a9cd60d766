import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, Pill, Row } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { describeOrderStatus } from '@/screens/sales/orders/order-status';
import { useUninvoicedOrders } from '@/services/finance';
import type { UninvoicedOrder } from '@/services/generated';

import { AmountCard } from './amount-card';
import { useInvoiceCreation } from './use-invoice-creation';

export function UninvoicedOrdersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const search = useSearch();
  const query = useUninvoicedOrders(search.query);
  const creation = useInvoiceCreation();

  const renderOrder = (order: UninvoicedOrder) => (
    <AmountCard
      customerName={order.customer_name}
      amount={order.net_amount}
      subtitle={joinParts(order.so_number, t('sales.lines.count', { count: order.line_count }))}
      pill={<Pill {...describeOrderStatus(order.is_fully_shipped ? 'shipped' : 'partially_shipped')} />}
    >
      <Row>
        {can('so.read') && (
          <Button
            flex={1}
            variant="outlined"
            label={t('finance.uninvoiced.viewOrder')}
            onPress={() => navigation.push('SalesOrder', { id: order.so_id })}
          />
        )}
        {can('invoice.write') && (
          <Button
            flex={1.25}
            variant="tonal"
            label={t('finance.uninvoiced.create')}
            disabled={creation.isPending}
            onPress={() => creation.run({ id: order.so_id, number: order.so_number })}
          />
        )}
      </Row>
    </AmountCard>
  );

  return (
    <Screen title={t('finance.uninvoiced.title')}>
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('finance.uninvoiced.searchPlaceholder')}
        getKey={(order) => order.so_id}
        renderRow={renderOrder}
        empty={{
          icon: 'check',
          title: t('finance.uninvoiced.emptyTitle'),
          message: t('finance.uninvoiced.emptyMessage'),
        }}
      />
    </Screen>
  );
}
