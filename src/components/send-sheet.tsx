import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { email as emailSchema } from '@/lib/schemas';
import { getHealthOptions } from '@/services/generated/@tanstack/react-query.gen';
import { type Send, useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import { FormError, FormTextField, showRequestError, useSubmit } from './form';
import { Button, Sheet, Text } from './ui';

const mailSchema = z.object({ email: emailSchema });

interface SendSheetProps {
  title: string;
  /** The address that the field starts with. */
  email: string | undefined;
  /** Mails the PDF. */
  send: Send<{ email: string }, unknown>;
  /** Adds the choice to send the document some other way, and only change its status. */
  markSent?: Send<void, unknown>;
  onClose: () => void;
}

/** Returns whether the server can mail documents. */
export function useIsMailConfigured(): boolean {
  return useQuery(getHealthOptions()).data?.is_mail_configured ?? false;
}

/** Sends a business document to a partner. Without markSent, open it only if useIsMailConfigured. */
export function SendSheet({ title, ...props }: SendSheetProps) {
  return (
    <Sheet title={title} onClose={props.onClose}>
      <SendForm {...props} />
    </Sheet>
  );
}

function SendForm({ email = '', send, markSent, onClose }: Omit<SendSheetProps, 'title'>) {
  const { t } = useTranslation();
  const isMailConfigured = useIsMailConfigured();
  const form = useForm({ resolver: zodResolver(mailSchema), defaultValues: { email } });
  const mailing = useSubmit(form, send, () => {
    onClose();
    showToast({ message: t('sales.send.mailed', { email: form.getValues('email') }) });
  });

  return (
    <>
      <Text color="textSecondary">{t(isMailConfigured ? 'sales.send.mailMessage' : 'sales.send.manualMessage')}</Text>
      {isMailConfigured && (
        <FormTextField
          control={form.control}
          name="email"
          label={t('sales.send.email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormError form={form} />
      {isMailConfigured && (
        <Button icon="send" label={t('sales.send.mail')} isPending={mailing.isPending} onPress={mailing.submit} />
      )}
      {markSent && (
        <MarkSentButton
          isPrimary={!isMailConfigured}
          markSent={markSent}
          onSuccess={onClose}
          onError={(error) => showRequestError(form, error)}
        />
      )}
    </>
  );
}

interface MarkSentButtonProps {
  isPrimary: boolean;
  markSent: Send<void, unknown>;
  onSuccess: () => void;
  onError: (error: unknown) => void;
}

function MarkSentButton({ isPrimary, markSent, onSuccess, onError }: MarkSentButtonProps) {
  const { t } = useTranslation();
  const { run, isPending } = useCommand(markSent, { onSuccess, onError });
  return (
    <Button
      variant={isPrimary ? 'primary' : 'outlined'}
      icon="check"
      label={t('sales.send.markSent')}
      isPending={isPending}
      onPress={run}
    />
  );
}
