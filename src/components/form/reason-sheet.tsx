import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requiredText } from '@/lib/schemas';
import type { Send } from '@/services/use-command';

import { Button, Notice, Sheet, Text } from '../ui';
import { FormTextField } from './fields';
import { FormError } from './form-screen';
import { useSubmit } from './use-submit';

const reasonSchema = z.object({ reason: requiredText, keep_counted_qty: z.boolean().optional() });

interface ReasonSheetProps {
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  send: Send<{ reason: string }, unknown>;
  onClose: () => void;
}

/**
 * Asks for the reason of a reversal or another destructive command, and sends it.
 * If a later count confirms the posting, the server refuses, and the sheet asks what happens to the counted stock.
 */
export function ReasonSheet({ title, message, confirmLabel, send, onClose }: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const { submit, isPending } = useSubmit(form, send, onClose);
  const { root } = useFormState({ control: form.control }).errors;
  const submitWithDecision = (keepCountedQty: boolean) => {
    form.setValue('keep_counted_qty', keepCountedQty);
    submit();
  };

  if (root?.type === 'counted_since') {
    return (
      <Sheet title={title} onClose={onClose}>
        <Notice message={root.message ?? ''} />
        <Text color="textSecondary">{t('common.countedSince.question')}</Text>
        <Button label={t('common.countedSince.repost')} onPress={() => submitWithDecision(false)} />
        <Button variant="outlined" label={t('common.countedSince.keep')} onPress={() => submitWithDecision(true)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <FormTextField control={form.control} name="reason" label={t('common.reason')} />
      <FormError form={form} />
      <Button variant="danger" label={confirmLabel} isPending={isPending} onPress={submit} />
    </Sheet>
  );
}
