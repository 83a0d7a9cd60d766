import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { StateView } from '@/components/state-view';
import { Pill } from '@/components/ui';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { formatMoney, formatPercent, joinParts } from '@/lib/format';
import { useOrderMargins } from '@/services/finance';
import type { OrderMargin } from '@/services/generated';

import { AmountCard } from './amount-card';

export function OrderMarginsScreen() {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const can = useCan();
  const search = useSearch();
  const query = useOrderMargins(search.query);

  const renderMargin = ({ margin = '0', ...order }: OrderMargin) => (
    <AmountCard
      customerName={order.customer_name}
      amount={margin}
      subtitle={joinParts(order.so_number, t('finance.margins.breakdown', { net: formatMoney(order.net_amount) }))}
      pill={<Pill tone={Big(margin).lt(0) ? 'red' : 'green'} label={formatPercent(order.margin_pct)} />}
      onPress={linkTo('sales_order', order.so_id)}
    />
  );

  return (
    <Screen title={t('finance.margins.title')}>
      {can('cost.read') ? (
        <RecordList
          query={query}
          search={search}
          searchPlaceholder={t('finance.uninvoiced.searchPlaceholder')}
          getKey={(order) => order.so_id}
          renderRow={renderMargin}
          empty={{ icon: 'chart-line', message: t('finance.margins.emptyMessage') }}
        />
      ) : (
        <StateView icon="lock" title={t('states.forbiddenTitle')} message={t('errors.forbidden')} />
      )}
    </Screen>
  );
}
