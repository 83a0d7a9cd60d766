import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormDateField,
  FormDecimalField,
  FormReferenceField,
  FormScreen,
  FormTextField,
  useSubmit,
} from '@/components/form';
import { PartnerPicker } from '@/components/partner-picker';
import { RecordLoader } from '@/components/record-detail';
import { ErrorState, LoadingState } from '@/components/state-view';
import { Button, Card, Notice, Row } from '@/components/ui';
import { useMe, useSite } from '@/hooks/use-session';
import { getToday } from '@/lib/dates';
import { formatMoney } from '@/lib/format';
import type { Reference } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useInvoice, useUnpaidInvoices } from '@/services/finance';
import { createPayment, type Invoice } from '@/services/generated';
import { usePartner } from '@/services/partners';
import { showToast } from '@/stores/overlays';

import { paymentSchema, spreadPayment } from './payment-form';
import { ShareList } from './share-list';

export function PaymentEditorScreen() {
  const { invoiceId, customerId } = useRouteParams<'PaymentEditor'>() ?? {};
  if (invoiceId) return <InvoicePaymentEditor id={invoiceId} />;
  return customerId ? <CustomerPaymentEditor id={customerId} /> : <PaymentEditor customer={null} />;
}

function InvoicePaymentEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('finance.payments.record')} query={useInvoice(id)}>
      {(invoice) => (
        <PaymentEditor customer={{ id: invoice.customer_id, name: invoice.customer_name }} invoice={invoice} />
      )}
    </RecordLoader>
  );
}

function CustomerPaymentEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('finance.payments.record')} query={usePartner(id)}>
      {({ name }) => <PaymentEditor customer={{ id, name }} />}
    </RecordLoader>
  );
}

function PaymentEditor({ customer: initialCustomer, invoice }: { customer: Reference | null; invoice?: Invoice }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const places = useMe().company.currency_digits;
  const currentSiteId = useSite().id;
  const siteId = invoice?.site_id ?? currentSiteId;
  const form = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: {
      customer: initialCustomer,
      amount: invoice ? Big(invoice.open_amount).toFixed(places) : '',
      received_date: getToday(),
      reference: '',
      invoice_ids: invoice ? [invoice.id] : null,
    },
  });
  const { control } = form;
  const [customer, amount] = useWatch({ control, name: ['customer', 'amount'] });
  const { value: selectedIds, onChange: setSelectedIds } = useController({ control, name: 'invoice_ids' }).field;
  const { query, invoices } = useUnpaidInvoices(siteId, customer?.id);
  const { shares, credit } = spreadPayment(amount, invoices ?? [], selectedIds);
  const allocations = shares
    .filter((share) => share.amount.gt(0))
    .map((share) => ({ invoice_id: share.invoice.id, amount: share.amount.toFixed() }));
  const { submit, isPending } = useSubmit(
    form,
    ({ customer: payer, invoice_ids: _, ...fields }, options) =>
      createPayment({ body: { ...fields, customer_id: payer.id, site_id: siteId, allocations }, ...options }),
    (payment) => {
      showToast({ message: t('finance.payments.recorded', { amount: formatMoney(payment.amount) }) });
      if (invoice) navigation.goBack();
      else navigation.replace('Payment', { id: payment.id });
    },
  );

  return (
    <FormScreen
      title={t('finance.payments.record')}
      form={form}
      draftKey={`payment.${invoice?.id ?? initialCustomer?.id ?? 'new'}`}
      footer={
        <>
          {invoices && credit.gt(0) && (
            <Notice tone="cyan" message={t('finance.payments.staysAsCredit', { amount: formatMoney(credit) })} />
          )}
          <Button
            icon="check"
            label={t('finance.payments.record')}
            disabled={customer !== null && !invoices}
            isPending={isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <FormReferenceField
          control={control}
          name="customer"
          label={t('finance.customer')}
          renderPicker={({ onPick, onClose }) => (
            <PartnerPicker
              kind="customer"
              onClose={onClose}
              onPick={(picked) => {
                setSelectedIds(null);
                onPick(picked);
              }}
            />
          )}
        />
        <Row align="flex-start">
          <FormDecimalField flex={1} control={control} name="amount" label={t('finance.payments.amount')} />
          <FormDateField flex={1} control={control} name="received_date" label={t('finance.payments.date')} />
        </Row>
        <FormTextField
          control={control}
          name="reference"
          label={t('finance.payments.reference')}
          placeholder={t('finance.payments.referencePlaceholder')}
          autoCorrect={false}
        />
      </Card>
      {customer && invoices && <ShareList shares={shares} onChange={setSelectedIds} />}
      {customer && !invoices && !query.isError && <LoadingState />}
      {!invoices && query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
    </FormScreen>
  );
}
