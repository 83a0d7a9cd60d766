import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, useSubmit } from '@/components/form';
import { Button, Notice } from '@/components/ui';
import { email } from '@/lib/schemas';
import { requestLink } from '@/services/generated';
import { useSettingsStore } from '@/stores/settings';

import { EmailField } from './credential-fields';

const linkRequestSchema = z.object({ email });

interface LinkRequestFormProps {
  initialEmail?: string;
  isPasswordReset?: boolean;
  /** The default is the configured server. */
  serverUrl?: string;
}

export function LinkRequestForm({ initialEmail = '', isPasswordReset, serverUrl }: LinkRequestFormProps) {
  const { t } = useTranslation();
  const configuredUrl = useSettingsStore((state) => state.serverUrl);
  const [recipient, setRecipient] = useState<string>();
  const form = useForm({ resolver: zodResolver(linkRequestSchema), defaultValues: { email: initialEmail } });
  const { submit, isPending } = useSubmit(
    form,
    (body) =>
      requestLink({ baseURL: serverUrl ?? configuredUrl, body: { ...body, is_password_reset: isPasswordReset } }),
    () => setRecipient(form.getValues('email').trim()),
  );
  return (
    <>
      <EmailField control={form.control} name="email" />
      <FormError form={form} />
      {recipient ? <Notice tone="green" icon="email-check" message={t('auth.linkSent', { email: recipient })} /> : null}
      <Button
        variant={recipient ? 'tonal' : 'primary'}
        label={t('auth.sendLink')}
        isPending={isPending}
        onPress={submit}
      />
    </>
  );
}
