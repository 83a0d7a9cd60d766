import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, SegmentedControl } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { formatDate, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { CustomerFilterNotice } from '@/screens/partners/customer-filter-notice';
import { usePayments } from '@/services/finance';

import { AmountCard } from './amount-card';
import { PaymentStatusPill } from './payment-status';

const FILTERS = ['all', 'unallocated', 'reversed'] as const;

export function PaymentsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('invoice.write');
  const { customerId, status } = useRouteParams<'Payments'>() ?? {};
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(status ?? 'all');
  const search = useSearch();
  const query = usePayments({
    status: filter === 'all' ? undefined : filter,
    customer_id: customerId,
    q: search.query,
  });
  const createProps = {
    icon: 'plus',
    label: t('finance.payments.record'),
    onPress: () => navigation.navigate('PaymentEditor', { customerId }),
  } as const;

  return (
    <Screen title={t('finance.payments.title')} actions={canWrite && <IconButton {...createProps} />}>
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('finance.payments.searchPlaceholder')}
        isFiltered={filter !== 'all'}
        header={<CustomerFilterNotice customerId={customerId} />}
        filters={
          <SegmentedControl
            options={FILTERS.map((value) => ({ value, label: t(`finance.payments.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        renderRow={(payment) => (
          <AmountCard
            customerName={payment.customer_name}
            amount={payment.amount}
            subtitle={joinParts(formatDate(payment.received_date), payment.reference)}
            pill={<PaymentStatusPill payment={payment} />}
            onPress={() => navigation.push('Payment', { id: payment.id })}
          />
        )}
        empty={{
          icon: RECORD_ICONS.payment,
          message: t('finance.payments.emptyMessage'),
          actions: canWrite && <Button {...createProps} />,
        }}
      />
    </Screen>
  );
}
