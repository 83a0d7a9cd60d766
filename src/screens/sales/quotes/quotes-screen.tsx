import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, Counter, CounterRow, IconButton, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { formatMoney, formatNumber } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { QuoteStatus } from '@/services/generated';
import { useQuotes } from '@/services/sales';

import { DocumentCard } from '@/components/document-card';
import { describeQuoteStatus, describeValidity } from './quote-status';

const COUNTED_STATUSES = ['draft', 'sent', 'accepted', 'expired', 'rejected'] as const;

export function QuotesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('quote.write');
  const [status, setStatus] = useState<QuoteStatus>();
  const search = useSearch();
  const query = useQuotes({ status, q: search.query });
  const summary = query.data?.pages[0]?.summary;
  const openEditor = () => navigation.navigate('QuoteEditor');

  return (
    <Screen
      title={t('sales.quotes.title')}
      actions={canWrite && <IconButton icon="plus" label={t('sales.quotes.new')} onPress={openEditor} />}
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('sales.quotes.searchPlaceholder')}
        isFiltered={status !== undefined}
        header={
          summary && (
            <SummaryCard
              icon={RECORD_ICONS.quote}
              overline={t('sales.quotes.openValue')}
              figure={formatMoney(summary.open_value)}
            >
              <CounterRow>
                {COUNTED_STATUSES.map((counted) => (
                  <Counter
                    key={counted}
                    {...describeQuoteStatus(counted)}
                    value={formatNumber(summary[`${counted}_count`])}
                    isSelected={status === counted}
                    onPress={() => setStatus(status === counted ? undefined : counted)}
                  />
                ))}
              </CounterRow>
            </SummaryCard>
          )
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
