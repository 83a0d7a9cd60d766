import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CounterFilter } from '@/components/counter-filter';
import { DocumentCard } from '@/components/document-card';
import { FilterNotice } from '@/components/filter-notice';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { StatusFilterButton } from '@/components/status-filter';
import { Button, IconButton, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { formatMoney } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { CustomerFilterNotice } from '@/screens/partners/customer-filter-notice';
import type { QuoteStatus, QuoteSummary } from '@/services/generated';
import { zQuoteStatus } from '@/services/generated/zod.gen';
import { useQuotes } from '@/services/sales';

import { describeQuoteStatus, describeValidity } from './quote-status';

const COUNTED_STATUSES = ['draft', 'sent', 'accepted', 'expired'] as const;

export function QuotesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('quote.write');
  const customerId = useRouteParams<'Quotes'>()?.customerId;
  const [status, setStatus] = useState<QuoteStatus>();
  const search = useSearch();
  const query = useQuotes({ status, customer_id: customerId, q: search.query });
  const summary = query.data?.pages[0]?.summary;
  const openEditor = () => navigation.navigate('QuoteEditor', { customerId });
  const filterOptions = zQuoteStatus.options.map((value) => ({ value, label: describeQuoteStatus(value).label }));

  return (
    <Screen
      title={t('sales.quotes.title')}
      actions={
        <>
          <StatusFilterButton options={filterOptions} value={status} onChange={setStatus} />
          {canWrite && <IconButton icon="plus" label={t('sales.quotes.new')} onPress={openEditor} />}
        </>
      }
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('sales.quotes.searchPlaceholder')}
        isFiltered={status !== undefined}
        header={<CustomerFilterNotice customerId={customerId} />}
        filters={
          <>
            {summary && !customerId && <QuotesSummary summary={summary} status={status} onChange={setStatus} />}
            {status && (status === 'rejected' || customerId) ? (
              <FilterNotice filter={describeQuoteStatus(status).label} onClear={() => setStatus(undefined)} />
            ) : null}
          </>
        }
        renderRow={(quote) => (
          <DocumentCard
            partnerName={quote.customer_name}
            amount={formatMoney(quote.total)}
            number={quote.number}
            dateText={describeValidity(quote)}
            status={describeQuoteStatus(quote.status)}
            onPress={() => navigation.navigate('Quote', { id: quote.id })}
          />
        )}
        empty={{
          icon: RECORD_ICONS.quote,
          message: t('sales.quotes.emptyMessage'),
          actions: canWrite && <Button icon="plus" label={t('sales.quotes.new')} onPress={openEditor} />,
        }}
      />
    </Screen>
  );
}

interface QuotesSummaryProps {
  summary: QuoteSummary;
  status: QuoteStatus | undefined;
  onChange: (status: QuoteStatus | undefined) => void;
}

function QuotesSummary({ summary, status, onChange }: QuotesSummaryProps) {
  const { t } = useTranslation();
  const options = COUNTED_STATUSES.map((value) => ({
    value,
    count: summary[`${value}_count`],
    ...describeQuoteStatus(value),
  }));
  return (
    <SummaryCard
      icon={RECORD_ICONS.quote}
      overline={t('sales.quotes.openValue')}
      figure={formatMoney(summary.open_value)}
    >
      <CounterFilter options={options} value={status} onChange={onChange} />
    </SummaryCard>
  );
}
