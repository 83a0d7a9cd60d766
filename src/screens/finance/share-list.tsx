import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, Notice, RowGroup, Section, Touchable } from '@/components/ui';
import { describeDueDate, formatMoney } from '@/lib/format';

import type { Share } from './payment-form';

/** The unpaid invoices of a customer, with what a payment settles of each. */
export function ShareList({ shares, onChange }: { shares: Share[]; onChange: (selectedIds: string[]) => void }) {
  const { t } = useTranslation();
  if (shares.length === 0) return <Notice tone="slate" message={t('finance.payments.noUnpaidInvoices')} />;
  const toggleShare = (toggled: Share) =>
    onChange(shares.filter((share) => share.isSelected !== (share === toggled)).map((share) => share.invoice.id));
  return (
    <Section title={t('finance.payments.settles')}>
      <RowGroup>
        {shares.map((share) => (
          <ShareRow key={share.invoice.id} share={share} onPress={() => toggleShare(share)} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ShareRow({ share: { invoice, amount, isSelected }, onPress }: { share: Share; onPress: () => void }) {
  const { t } = useTranslation();
  const remainder = Big(invoice.open_amount).minus(amount);
  const isSettled = remainder.eq(0);
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        leading={
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isSelected ? 'primary' : 'controlOutline'}
          />
        }
        title={invoice.number}
        subtitle={describeDueDate(invoice.due_date).text}
        value={amount.gt(0) ? formatMoney(amount) : '–'}
        valueTone={isSettled ? 'green' : undefined}
        valueCaption={
          isSettled ? t('finance.payments.settled') : t('finance.payments.leftOpen', { amount: formatMoney(remainder) })
        }
      />
    </Touchable>
  );
}
