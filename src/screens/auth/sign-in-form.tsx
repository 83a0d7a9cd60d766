import { zodResolver } from '@hookform/resolvers/zod';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, useSubmit } from '@/components/form';
import { Button, SegmentedControl } from '@/components/ui';
import { email, requiredPassword } from '@/lib/schemas';
import { signIn } from '@/services/generated';
import { startSession } from '@/services/session';

import type { AuthRoutes } from './auth-navigator';
import { EmailField, PasswordField } from './credential-fields';
import { LinkRequestForm } from './link-request-form';

const METHOD_ICONS = { password: 'lock', link: 'email' } as const;
const METHODS = ['password', 'link'] as const;

const signInSchema = z.object({ email, password: requiredPassword });

export function SignInForm({ hasMail }: { hasMail: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<AuthRoutes>>();
  const [method, setMethod] = useState<(typeof METHODS)[number]>('password');
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: '', password: '' } });
  const typedEmail = useWatch({ control: form.control, name: 'email' });
  const { submit, isPending } = useSubmit(form, (body) => startSession(signIn({ body })), noop);

  return (
    <>
      {hasMail && (
        <SegmentedControl
          options={METHODS.map((value) => ({ value, label: t(`auth.methods.${value}`), icon: METHOD_ICONS[value] }))}
          value={method}
          onChange={setMethod}
        />
      )}
      {hasMail && method === 'link' ? (
        <LinkRequestForm initialEmail={typedEmail} />
      ) : (
        <>
          <EmailField control={form.control} name="email" />
          <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
          <FormError form={form} />
          <Button label={t('auth.signIn')} isPending={isPending} onPress={submit} />
          <Button
            variant="text"
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword', { email: typedEmail })}
          />
        </>
      )}
    </>
  );
}
