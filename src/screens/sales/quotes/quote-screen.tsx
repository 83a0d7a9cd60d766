import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { FactSection } from '@/components/fact-section';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { SendSheet } from '@/components/send-sheet';
import { ListRow, Pill, Row, RowGroup, Section, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDate, formatMoney, formatPercent } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { type Quote, type QuoteLine, sendQuote } from '@/services/generated';
import { useQuote } from '@/services/sales';

import { computeMarginPct, describeLineTerms, DocumentAmounts } from '../document-sections';
import { AcceptSheet } from './accept-sheet';
import { QuoteActions, QuoteFooter } from './quote-actions';
import { describeQuoteStatus, describeValidity } from './quote-status';

export function QuoteScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, sheet } = useRouteParams<'Quote'>();
  const query = useQuote(id);
  const setSheet = (name?: 'send' | 'accept') => navigation.setParams({ sheet: name });

  return (
    <RecordDetail
      title={query.data?.number ?? t('sales.quotes.one')}
      query={query}
      renderActions={(quote) => <QuoteActions quote={quote} onOpenSheet={setSheet} />}
      renderFooter={(quote) => <QuoteFooter quote={quote} onOpenSheet={setSheet} />}
    >
      {(quote) => (
        <>
          <QuoteContent quote={quote} />
          {sheet === 'accept' && <AcceptSheet quote={quote} onClose={() => setSheet()} />}
          {sheet === 'send' && (
            <SendSheet
              title={t('sales.quotes.send')}
              email={quote.customer_email}
              send={(body, options) => sendQuote({ path: { id }, body, ...options })}
              markSent={(_, options) => sendQuote({ path: { id }, ...options })}
              onClose={() => setSheet()}
            />
          )}
        </>
      )}
    </RecordDetail>
  );
}

function QuoteContent({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  return (
    <>
      <SummaryCard
        icon={RECORD_ICONS.quote}
        overline={describeValidity(quote)}
        title={quote.customer_name}
        onPress={linkTo('partner', quote.customer_id)}
      >
        <Row>
          <Pill {...describeQuoteStatus(quote.status)} />
        </Row>
      </SummaryCard>
      <Section title={t('sales.lines.title')} aside={t('sales.lines.count', { count: quote.lines.length })}>
        <RowGroup>
          {quote.lines.map((line) => (
            <QuoteLineRow key={line.id} line={line} />
          ))}
        </RowGroup>
      </Section>
      <DocumentAmounts document={quote} />
      <FactSection
        facts={[
          {
            label: t('sales.orders.one'),
            value: quote.sales_order_number,
            onPress: linkTo('sales_order', quote.sales_order_id),
          },
          { label: t('sales.quotes.quotedOn'), value: formatDate(quote.issue_date) },
          { label: t('sales.quotes.reference'), value: quote.customer_reference },
          { label: t('partners.notes'), value: quote.notes },
        ]}
      />
      <RecordLinks type="quote" id={quote.id} />
    </>
  );
}

function QuoteLineRow({ line }: { line: QuoteLine }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const { cost, margin } = line;
  return (
    <ListRow
      title={line.item_name}
      subtitle={[describeLineTerms(line), cost && `${t('sales.amounts.cost')} ${formatMoney(cost)}`]
        .filter(Boolean)
        .join('\n')}
      value={formatMoney(line.net)}
      valueTone={margin && Big(margin).lt(0) ? 'red' : undefined}
      valueCaption={
        cost && margin && t('sales.lines.marginPct', { pct: formatPercent(computeMarginPct(cost, margin), 0) })
      }
      hasChevron={false}
      onPress={linkTo('item', line.item_id)}
    />
  );
}
