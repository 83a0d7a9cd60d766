import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Column, Row, Text } from '@/components/ui';
import { formatMoney, formatPercent } from '@/lib/format';
import type { Invoice } from '@/services/generated';

const RATE_PLACES = 3;

/** The last row of an invoice's or a credit note's lines. */
export function Totals({ document }: { document: Pick<Invoice, 'net_amount' | 'taxes' | 'amount'> }) {
  const { t } = useTranslation();
  const taxes = document.taxes.filter(({ rate_pct }) => Big(rate_pct).gt(0));
  return (
    <Column gap="xs" padding="md">
      {taxes.length > 0 && <TotalRow label={t('finance.subtotal')} amount={document.net_amount} />}
      {taxes.map(({ rate_pct, net, tax }) => (
        <TotalRow
          key={rate_pct}
          label={t('finance.taxOn', { rate: formatPercent(rate_pct, RATE_PLACES), net: formatMoney(net) })}
          amount={tax}
        />
      ))}
      <TotalRow isEmphasized label={t('finance.total')} amount={document.amount} />
    </Column>
  );
}

function TotalRow({ label, amount, isEmphasized }: { label: string; amount: string; isEmphasized?: boolean }) {
  const textProps = isEmphasized
    ? ({ variant: 'title', weight: 'bold' } as const)
    : ({ color: 'textSecondary' } as const);
  return (
    <Row>
      <Column flex={1}>
        <Text {...textProps}>{label}</Text>
      </Column>
      <Text isNumeric {...textProps}>
        {formatMoney(amount)}
      </Text>
    </Row>
  );
}
