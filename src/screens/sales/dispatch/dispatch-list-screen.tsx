import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { ScanButton } from '@/components/scan/scan-button';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { type Search, useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { formatDateTime } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useSalesOrders, useShipments } from '@/services/sales';

import { DocumentCard } from '@/components/document-card';
import { OrderCard } from '../orders/order-card';
import { describeShipmentStatus } from './shipment-status';

const TABS = ['open', 'ready', 'dispatched'] as const;

interface ListProps {
  header: ReactNode;
  search: Search;
}

export function DispatchListScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('open');
  const search = useSearch();
  const options = TABS.map((value) => ({ value, label: t(`sales.dispatch.tabs.${value}`) }));
  const header = <SegmentedControl options={options} value={tab} onChange={setTab} />;
  return (
    <Screen title={t('sales.dispatch.title')}>
      {tab === 'dispatched' ? (
        <ShipmentList header={header} search={search} />
      ) : (
        <OrderList status={tab} header={header} search={search} />
      )}
    </Screen>
  );
}

function OrderList({ status, header, search }: ListProps & { status: 'open' | 'ready' }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canDispatch = useCan()('shipment.write');
  const openOrder = (id: string) =>
    canDispatch ? navigation.navigate('Dispatch', { salesOrderId: id }) : navigation.navigate('SalesOrder', { id });
  return (
    <RecordList
      query={useSalesOrders({ status, q: search.query })}
      header={header}
      search={search}
      searchPlaceholder={t('sales.orders.searchPlaceholder')}
      searchAccessory={
        <ScanButton
          isTonal
          title={t('sales.dispatch.scanOrder')}
          types={['sales_order']}
          onScan={({ id }) => openOrder(id)}
        />
      }
      renderRow={(order) => <OrderCard order={order} onPress={() => openOrder(order.id)} />}
      empty={{
        icon: RECORD_ICONS.shipment,
        title: t('sales.dispatch.emptyTitle'),
        message: t(status === 'ready' ? 'sales.dispatch.noneReadyMessage' : 'sales.dispatch.emptyMessage'),
      }}
    />
  );
}

function ShipmentList({ header, search }: ListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RecordList
      query={useShipments({ q: search.query })}
      header={header}
      search={search}
      searchPlaceholder={t('sales.shipments.searchPlaceholder')}
      renderRow={(shipment) => (
        <DocumentCard
          partnerName={shipment.customer_name}
          number={shipment.number}
          dateText={formatDateTime(shipment.at)}
          status={describeShipmentStatus(shipment)}
          onPress={() => navigation.navigate('Shipment', { id: shipment.id })}
        />
      )}
      empty={{ icon: RECORD_ICONS.shipment, message: t('sales.shipments.emptyMessage') }}
    />
  );
}
