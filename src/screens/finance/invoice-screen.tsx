import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PrintShareButtons } from '@/components/files/print-share-buttons';
import { RecordDetail } from '@/components/record-detail';
import { RecordLinks } from '@/components/record-links';
import { TotalFooter } from '@/components/total-footer';
import { Button, Column, Notice, ProgressBar, Row, SummaryCard, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { spacing } from '@/constants/metrics';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { formatDate, formatMoney, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useInvoice } from '@/services/finance';
import { applyCustomerCredit, getInvoicePdf, type Invoice, sendInvoice } from '@/services/generated';
import { useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import { DocumentMenu } from './document-menu';
import { InvoiceFacts, InvoiceLines, InvoiceMargin, InvoiceSettlements } from './invoice-sections';
import { InvoiceStatusPill } from './invoice-status';

export function InvoiceScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useRouteParams<'Invoice'>();
  const query = useInvoice(id);

  return (
    <RecordDetail
      title={query.data?.number ?? t('finance.invoices.one')}
      query={query}
      renderActions={(invoice) => (
        <DocumentMenu
          document={invoice}
          send={(body, options) => sendInvoice({ path: { id }, body, ...options })}
          otherAction={
            invoice.allowed_actions.includes('credit') && {
              icon: RECORD_ICONS.credit_note,
              label: t('finance.creditNotes.new'),
              onPress: () => navigation.navigate('CreditNoteEditor', { invoiceId: id }),
            }
          }
        />
      )}
      renderFooter={(invoice) =>
        invoice.allowed_actions.includes('record_payment') && (
          <TotalFooter label={t('finance.invoices.openAmount')} value={formatMoney(invoice.open_amount)}>
            <Button
              icon="cash-plus"
              label={t('finance.payments.record')}
              onPress={() => navigation.navigate('PaymentEditor', { invoiceId: id })}
            />
          </TotalFooter>
        )
      }
    >
      {(invoice) => (
        <>
          <InvoiceHeader invoice={invoice} />
          {invoice.allowed_actions.includes('apply_credit') && <CreditNotice invoice={invoice} />}
          <InvoiceLines invoice={invoice} />
          <PrintShareButtons
            file={{ name: `${invoice.number}.pdf`, download: (options) => getInvoicePdf({ path: { id }, ...options }) }}
          />
          <InvoiceSettlements invoice={invoice} />
          <InvoiceFacts invoice={invoice} />
          <InvoiceMargin invoice={invoice} />
          <RecordLinks type="invoice" id={id} />
        </>
      )}
    </RecordDetail>
  );
}

function InvoiceHeader({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const linkTo = useLinkToRecord();
  const { amount, paid_amount: paid, credited_amount: credited } = invoice;
  return (
    <SummaryCard
      icon={RECORD_ICONS.invoice}
      overline={t('finance.invoices.issued', { date: formatDate(invoice.issue_date) })}
      title={invoice.customer_name}
      onPress={linkTo('partner', invoice.customer_id)}
    >
      <Column style={styles.figures}>
        <Row wrap justify="space-between">
          <Text variant="figure" isNumeric>
            {formatMoney(amount)}
          </Text>
          <InvoiceStatusPill invoice={invoice} />
        </Row>
        <ProgressBar
          height={8}
          total={amount}
          segments={[
            { value: paid, tone: 'green' },
            { value: credited, tone: 'slate' },
          ]}
        />
        <Text variant="meta" color="textSecondary">
          {joinParts(
            t('finance.invoices.paidAmount', { amount: formatMoney(paid) }),
            Big(credited).gt(0) && t('finance.invoices.creditedAmount', { amount: formatMoney(credited) }),
          )}
        </Text>
      </Column>
    </SummaryCard>
  );
}

function CreditNotice({ invoice: { id, customer_name: customer, customer_credit: credit } }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { run, isPending } = useCommand((_: void, options) => applyCustomerCredit({ path: { id }, ...options }), {
    onSuccess: () => showToast({ message: t('finance.invoices.creditApplied') }),
  });
  return (
    <Notice
      tone="cyan"
      icon="wallet"
      message={t('finance.invoices.creditAvailable', { customer, amount: formatMoney(credit) })}
      action={<Button variant="text" label={t('finance.invoices.applyCredit')} isPending={isPending} onPress={run} />}
    />
  );
}

const styles = StyleSheet.create({ figures: { paddingHorizontal: spacing.xs } });
