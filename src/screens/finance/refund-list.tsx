import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/form';
import { IconButton, ListRow, Pill, RowGroup, Section } from '@/components/ui';
import { formatDate, formatMoney, joinParts } from '@/lib/format';
import { type Refund, reverseRefund } from '@/services/generated';

export function RefundList({ refunds }: { refunds: Refund[] }) {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<Refund>();
  if (refunds.length === 0) return null;
  return (
    <Section title={t('finance.refunds.title')}>
      <RowGroup>
        {refunds.map((refund) => (
          <RefundRow key={refund.id} refund={refund} onReverse={() => setSelected(refund)} />
        ))}
      </RowGroup>
      {selected && (
        <ReasonSheet
          title={t('finance.refunds.reverse')}
          message={t('finance.refunds.reverseMessage', { amount: formatMoney(selected.amount) })}
          confirmLabel={t('finance.refunds.reverse')}
          send={(body, options) => reverseRefund({ path: { id: selected.id }, body, ...options })}
          onClose={() => setSelected(undefined)}
        />
      )}
    </Section>
  );
}

function RefundRow({ refund, onReverse }: { refund: Refund; onReverse: () => void }) {
  const { t } = useTranslation();
  const amount = formatMoney(refund.amount);
  const reverseButton = refund.allowed_actions.includes('reverse') && (
    <IconButton icon="undo" label={t('finance.refunds.reverseOf', { amount })} onPress={onReverse} />
  );
  return (
    <ListRow
      icon="cash-refund"
      tone={refund.reversed_at ? 'slate' : 'cyan'}
      title={amount}
      subtitle={joinParts(formatDate(refund.paid_date), refund.reference, refund.reversal_reason)}
      trailing={refund.reversed_at ? <Pill tone="slate" label={t('finance.payments.reversed')} /> : reverseButton}
    />
  );
}
