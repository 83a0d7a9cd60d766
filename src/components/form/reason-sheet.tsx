import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requiredText } from '@/lib/schemas';
import type { Send } from '@/services/use-command';

import { Button, Sheet, Text } from '../ui';
import { FormTextField } from './fields';
import { FormError } from './form-screen';
import { useSubmit } from './use-submit';

const reasonSchema = z.object({ reason: requiredText });

interface ReasonSheetProps {
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  send: Send<{ reason: string }, unknown>;
  onClose: () => void;
}

/** Asks for the reason of a reversal or another destructive command, and sends it. */
export function ReasonSheet({ title, message, confirmLabel, send, onClose }: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const { submit, isPending } = useSubmit(form, send, onClose);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <FormTextField control={form.control} name="reason" label={t('common.reason')} />
      <FormError form={form} />
      <Button variant="danger" label={confirmLabel} isPending={isPending} onPress={submit} />
    </Sheet>
  );
}
