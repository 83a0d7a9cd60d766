import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import type { Payment } from '@/services/generated';

export function PaymentStatusPill({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  if (payment.status === 'reversed') return <Pill tone="slate" label={t('finance.payments.reversed')} />;
  if (Big(payment.refunded_amount).eq(payment.amount))
    return <Pill tone="slate" label={t('finance.payments.refunded')} />;
  if (payment.status === 'allocated') return <Pill tone="green" icon="check" label={t('finance.payments.allocated')} />;
  const amount = formatMoney(payment.unallocated_amount);
  return <Pill tone="cyan" label={t('finance.payments.creditLeft', { amount })} />;
}
