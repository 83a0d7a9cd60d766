import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button } from '@/components/ui';
import { useSite } from '@/hooks/use-session';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { Partner, Quote } from '@/services/generated';
import { saveQuote, useQuote } from '@/services/sales';
import type { Send } from '@/services/use-command';

import { CustomerLoader, DocumentEditor } from '../document-editor';
import {
  buildNewValues,
  buildQuoteInput,
  buildQuoteValues,
  type DocumentOutput,
  documentSchema,
} from '../document-form';
import { FormEstimate } from '../form-estimate';

const DEFAULT_VALIDITY_DAYS = 30;

export function QuoteEditorScreen() {
  const { t } = useTranslation();
  const { id, customerId } = useRouteParams<'QuoteEditor'>() ?? {};
  if (id) return <StoredQuoteEditor id={id} />;
  return (
    <CustomerLoader title={t('sales.quotes.new')} customerId={customerId}>
      {(customer) => <QuoteEditor customer={customer} />}
    </CustomerLoader>
  );
}

function StoredQuoteEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('sales.quotes.edit')} query={useQuote(id)}>
      {(quote) => <QuoteEditor quote={quote} />}
    </RecordLoader>
  );
}

function QuoteEditor({ quote, customer }: { quote?: Quote; customer?: Partner }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentSiteId = useSite().id;
  const siteId = quote?.site_id ?? currentSiteId;
  const storedValues = quote ? buildQuoteValues(quote) : buildNewValues(customer, DEFAULT_VALIDITY_DAYS);
  const form = useForm({ resolver: zodResolver(documentSchema), defaultValues: storedValues });
  const save: Send<DocumentOutput, Quote> = (values, options) =>
    saveQuote(quote?.id, buildQuoteInput(values, siteId), options);
  const openQuote = (id: string, sheet?: 'send') =>
    quote ? navigation.popTo('Quote', { id, sheet }) : navigation.replace('Quote', { id, sheet });
  const saving = useSubmit(form, save, ({ id }) => openQuote(id));
  const sending = useSubmit(form, save, ({ id }) => openQuote(id, 'send'));

  return (
    <DocumentEditor
      title={quote?.number ?? t('sales.quotes.new')}
      form={form}
      storedValues={storedValues}
      draftKey={`quote.${quote?.id ?? customer?.id ?? 'new'}`}
      labels={{ date: t('sales.quotes.validUntil'), reference: t('sales.quotes.reference') }}
      estimate={<FormEstimate form={form} siteId={siteId} />}
      notice={quote?.status === 'sent' ? t('sales.quotes.resendNotice') : undefined}
      buttons={
        <>
          <Button
            flex={1}
            variant="outlined"
            label={t('sales.saveDraft')}
            disabled={sending.isPending}
            isPending={saving.isPending}
            onPress={saving.submit}
          />
          <Button
            flex={1}
            icon="send"
            label={t('sales.quotes.send')}
            disabled={saving.isPending}
            isPending={sending.isPending}
            onPress={sending.submit}
          />
        </>
      }
    />
  );
}
