import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDateField, FormDecimalField, FormError, FormTextField, useSubmit } from '@/components/form';
import { Button, Row, Sheet, Text } from '@/components/ui';
import { useMe } from '@/hooks/use-session';
import { getToday } from '@/lib/dates';
import { formatMoney } from '@/lib/format';
import { optionalText, parseDecimal, positiveDecimal } from '@/lib/schemas';
import { type Payment, refundPayment } from '@/services/generated';
import { showToast } from '@/stores/overlays';

export function RefundSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();
  const credit = Big(payment.unallocated_amount);
  const refundSchema = z.object({
    amount: positiveDecimal.refine((amount) => !parseDecimal(amount)?.gt(credit), {
      error: t('finance.atMost', { limit: formatMoney(credit) }),
    }),
    paid_date: z.string(),
    reference: optionalText,
  });
  const form = useForm({
    resolver: zodResolver(refundSchema),
    defaultValues: { amount: credit.toFixed(useMe().company.currency_digits), paid_date: getToday(), reference: '' },
  });
  const { control } = form;
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => refundPayment({ path: { id: payment.id }, body, ...options }),
    () => {
      onClose();
      showToast({ message: t('finance.refunds.recorded') });
    },
  );
  return (
    <Sheet title={t('finance.refunds.newTitle')} onClose={onClose}>
      <Text color="textSecondary">{t('finance.refunds.hint', { customer: payment.customer_name })}</Text>
      <Row align="flex-start">
        <FormDecimalField flex={1.2} control={control} name="amount" label={t('finance.refunds.amount')} />
        <FormDateField flex={1} control={control} name="paid_date" label={t('finance.refunds.date')} />
      </Row>
      <FormTextField control={control} name="reference" label={t('finance.payments.reference')} autoCorrect={false} />
      <FormError form={form} />
      <Button icon="check" label={t('finance.refunds.record')} isPending={isPending} onPress={submit} />
    </Sheet>
  );
}
