import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { PrintShareButtons } from '@/components/files/print-share-buttons';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { FactRow, ListRow, Notice, RowGroup, Section, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDate, formatMoney, formatQty } from '@/lib/format';
import { useRouteParams } from '@/navigation/hooks';
import { useCreditNote } from '@/services/finance';
import { getCreditNotePdf, sendCreditNote } from '@/services/generated';

import { DocumentMenu } from './document-menu';
import { Totals } from './totals';

export function CreditNoteScreen() {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const { id } = useRouteParams<'CreditNote'>();
  const query = useCreditNote(id);

  return (
    <RecordDetail
      title={query.data?.number ?? t('finance.creditNotes.one')}
      query={query}
      renderActions={(note) => (
        <DocumentMenu document={note} send={(body, options) => sendCreditNote({ path: { id }, body, ...options })} />
      )}
      renderFooter={({ number }) => (
        <PrintShareButtons
          file={{ name: `${number}.pdf`, download: (options) => getCreditNotePdf({ path: { id }, ...options }) }}
        />
      )}
    >
      {(note) => (
        <>
          <SummaryCard
            icon={RECORD_ICONS.credit_note}
            overline={t('finance.invoices.issued', { date: formatDate(note.issue_date) })}
            title={note.customer_name}
            subtitle={note.reason}
            onPress={linkTo('partner', note.customer_id)}
          />
          {note.reopens_order && <Notice tone="blue" message={t('finance.creditNotes.reopenedOrder')} />}
          <Section title={t('finance.lines')}>
            <RowGroup>
              {note.lines.map((line) => (
                <ListRow
                  key={line.id}
                  title={line.item_name}
                  subtitle={
                    Big(line.qty).gt(0) ? formatQty(line.qty, line.unit) : t('finance.creditNotes.priceReduction')
                  }
                  value={formatMoney(line.net_amount)}
                  hasChevron={false}
                  onPress={linkTo('item', line.item_id)}
                />
              ))}
              <Totals document={note} />
            </RowGroup>
          </Section>
          <RowGroup>
            <FactRow
              label={t('finance.creditNotes.correctedInvoice')}
              value={note.invoice_number}
              onPress={linkTo('invoice', note.invoice_id)}
            />
          </RowGroup>
          <RecordLinks type="credit_note" id={id} />
        </>
      )}
    </RecordDetail>
  );
}
