import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, FormStepper, useSubmit } from '@/components/form';
import { Button, Counter, CounterRow, Sheet } from '@/components/ui';
import { formatQty } from '@/lib/format';
import { parseDecimal } from '@/lib/schemas';
import type { Inspection } from '@/services/generated';
import type { Send } from '@/services/use-command';

import { createQtySchema } from './check-form';

interface RejectionSheetProps {
  inspection: Inspection;
  send: Send<{ rejected_qty: string }, unknown>;
  onRejected: () => void;
  onClose: () => void;
}

/** Asks how much of a failed inspection's quantity is rejected, and submits it. */
export function RejectionSheet({ inspection: { qty, unit }, send, onRejected, onClose }: RejectionSheetProps) {
  const { t } = useTranslation();
  const schema = z.object({ rejected_qty: createQtySchema(qty, unit) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { rejected_qty: qty } });
  const { submit, isPending } = useSubmit(form, send, () => {
    onRejected();
    onClose();
  });
  const rejectedQty = parseDecimal(useWatch({ control: form.control, name: 'rejected_qty' })) ?? Big(0);
  const acceptedQty = rejectedQty.lt(qty) ? Big(qty).minus(rejectedQty) : Big(0);
  return (
    <Sheet title={t('quality.rejectTitle')} onClose={onClose}>
      <FormStepper control={form.control} name="rejected_qty" label={t('quality.rejectedQty')} />
      <CounterRow>
        <Counter tone="red" label={t('quality.staysHeld')} value={formatQty(rejectedQty, unit)} />
        <Counter tone="green" label={t('quality.isReleased')} value={formatQty(acceptedQty, unit)} />
      </CounterRow>
      <FormError form={form} />
      <Button
        variant="danger"
        label={t('quality.reject', { qty: formatQty(rejectedQty, unit) })}
        isPending={isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
