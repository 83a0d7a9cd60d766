import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TotalFooter } from '@/components/total-footer';
import { Button } from '@/components/ui';
import { formatQty } from '@/lib/format';
import { sumDecimals } from '@/lib/totals';
import type { PurchaseOrderLine } from '@/services/generated';

import { sumEnteredQty } from './receive-values';
import type { ReceiveForm } from './use-receipt-posting';

interface ReceiveFooterProps {
  form: ReceiveForm;
  lines: PurchaseOrderLine[];
  isPending: boolean;
  onPost: () => void;
}

export function ReceiveFooter({ form, lines, isPending, onPost }: ReceiveFooterProps) {
  const { t } = useTranslation();
  const entries = useWatch({ control: form.control, name: 'entries' });
  const rows = lines.filter((line) => !line.closed).map((line) => ({ line, qty: sumEnteredQty(entries, line.id) }));
  const entered = rows.filter(({ qty }) => qty.gt(0));
  const short = rows.filter(({ line, qty }) => qty.lt(line.qty_open));
  const lineCount = t('purchasing.receive.lineCount', { count: entered.length });
  const units = new Set([...entered, ...short].map(({ line }) => line.unit));
  const [unit] = units.size === 1 ? units : [];

  // Quantities add up only if they share a unit.
  const leftQty = formatQty(sumDecimals(short.map(({ line, qty }) => Big(line.qty_open).minus(qty))));
  const shortText = unit
    ? t('purchasing.receive.leftToCome', { lines: lineCount, qty: leftQty })
    : t('purchasing.receive.linesLeft', { count: short.length });
  const isCompleting = short.length === 0 && entered.length > 0;

  return (
    <TotalFooter
      label={isCompleting ? t('purchasing.receive.completesOrder') : shortText}
      value={unit ? formatQty(sumDecimals(entered.map(({ qty }) => qty)), unit) : lineCount}
    >
      <Button
        icon="check"
        label={t('purchasing.receive.post')}
        disabled={entered.length === 0}
        isPending={isPending}
        onPress={onPost}
      />
    </TotalFooter>
  );
}
