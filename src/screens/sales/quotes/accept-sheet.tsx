import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDateField, FormError, FormTextField, useSubmit } from '@/components/form';
import { Button, Sheet, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { addDays, getToday } from '@/lib/dates';
import { requiredText } from '@/lib/schemas';
import { useAppNavigation } from '@/navigation/hooks';
import { EarliestDate } from '@/screens/planning/earliest-date';
import { acceptQuote, type Quote } from '@/services/generated';

const acceptanceSchema = z.object({ promised_date: requiredText, customer_reference: z.string() });

export function AcceptSheet({ quote, onClose }: { quote: Quote; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(acceptanceSchema),
    defaultValues: {
      promised_date: addDays(getToday(), quote.lead_time_days),
      customer_reference: quote.customer_reference,
    },
  });
  const promisedDate = useWatch({ control: form.control, name: 'promised_date' });
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => acceptQuote({ path: { id: quote.id }, body, ...options }),
    ({ sales_order_id: id }) => {
      onClose();
      if (id) navigation.push('SalesOrder', { id });
    },
  );
  return (
    <Sheet title={t('sales.quotes.acceptTitle')} onClose={onClose}>
      <Text color="textSecondary">{t('sales.quotes.acceptMessage')}</Text>
      <FormDateField control={form.control} name="promised_date" label={t('sales.orders.promisedDate')} />
      <EarliestDate
        siteId={quote.site_id}
        lines={quote.lines}
        promisedDate={promisedDate}
        onUseDate={(date) => form.setValue('promised_date', date)}
      />
      <FormTextField
        control={form.control}
        name="customer_reference"
        label={t('sales.orders.reference')}
        autoCorrect={false}
      />
      <FormError form={form} />
      <Button
        icon={RECORD_ICONS.sales_order}
        label={t('sales.quotes.createOrder')}
        isPending={isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
