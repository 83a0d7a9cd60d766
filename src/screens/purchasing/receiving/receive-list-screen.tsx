import Big from 'big.js';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { ScanButton } from '@/components/scan/scan-button';
import { Screen } from '@/components/screen';
import { Button, IconButton, Notice, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { useAppNavigation } from '@/navigation/hooks';
import type { PurchaseOrder, PurchaseOrderStatusFilter } from '@/services/generated';
import { usePurchaseOrders } from '@/services/purchasing';

import { OrderCard } from '../order-card';
import { OrderCounters } from '../order-counters';

const expectsItem = (order: PurchaseOrder, itemId: string): boolean =>
  order.lines.some((line) => line.item_id === itemId && Big(line.qty_open).gt(0));

export function ReceiveListScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOrder = useCan()('po.write');
  const [status, setStatus] = useState<PurchaseOrderStatusFilter>('receivable');
  const [scannedItem, setScannedItem] = useState<ScannedRecord>();
  const search = useSearch();
  const query = usePurchaseOrders({ status, q: search.query, item_id: scannedItem?.id });
  const summary = query.data?.pages[0]?.summary;
  const isFiltered = status !== 'receivable' || scannedItem !== undefined;

  const openOrder = (purchaseOrderId: string, label?: ScannedRecord) =>
    navigation.navigate('Receive', {
      purchaseOrderId,
      ...pickBy({ itemId: label?.id, lot: label?.lot, qty: label?.qty }),
    });

  // With every order loaded, an item that one order expects opens it at once, also offline.
  const applyScan = (record: ScannedRecord) => {
    if (record.type === 'purchase_order') return openOrder(record.id);
    const hasAllOrders = query.data && !query.hasNextPage && !isFiltered && !search.query;
    const [order, ...others] =
      query.data?.pages.flatMap(({ data }) => data).filter((each) => expectsItem(each, record.id)) ?? [];
    if (!hasAllOrders || others.length > 0) return setScannedItem(record);
    return order ? openOrder(order.id, record) : t('purchasing.receive.notOnOpenOrder', { item: record.name });
  };

  const header = (
    <>
      {summary && (
        <SummaryCard
          icon={RECORD_ICONS.receipt}
          overline={t('purchasing.receive.overline')}
          title={t('purchasing.receive.expectedCount', { count: summary.receivable_count })}
        >
          <OrderCounters
            summary={summary}
            statuses={['receivable', 'due_today', 'late']}
            selected={status}
            onSelect={setStatus}
          />
        </SummaryCard>
      )}
      {scannedItem && (
        <Notice
          tone="blue"
          icon="barcode-scan"
          message={t('purchasing.receive.ordersWithItem', { item: scannedItem.name })}
          action={
            <Button variant="text" label={t('purchasing.receive.showAll')} onPress={() => setScannedItem(undefined)} />
          }
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('purchasing.receive.title')}
      actions={
        <IconButton
          icon="history"
          label={t('purchasing.receipts.title')}
          onPress={() => navigation.navigate('Receipts')}
        />
      }
    >
      <RecordList
        query={query}
        header={(isFiltered || summary?.receivable_count !== 0) && header}
        search={search}
        searchPlaceholder={t('purchasing.searchPlaceholder')}
        searchAccessory={
          <ScanButton
            isTonal
            title={t('purchasing.receive.scanOrderOrItem')}
            types={['purchase_order', 'item', 'lot']}
            onScan={applyScan}
          />
        }
        isFiltered={isFiltered}
        renderRow={(order) => <OrderCard order={order} onPress={() => openOrder(order.id, scannedItem)} />}
        empty={{
          icon: RECORD_ICONS.receipt,
          title: t('purchasing.receive.emptyTitle'),
          message: t('purchasing.receive.emptyMessage'),
          actions: canOrder && (
            <Button
              icon="plus"
              label={t('purchasing.orders.new')}
              onPress={() => navigation.navigate('PurchaseOrderEditor')}
            />
          ),
        }}
      />
    </Screen>
  );
}
