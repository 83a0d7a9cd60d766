import { zodResolver } from '@hookform/resolvers/zod';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, useSubmit } from '@/components/form';
import { Button } from '@/components/ui';
import { email, requiredPassword } from '@/lib/schemas';
import { signIn } from '@/services/generated';
import { getHealthOptions } from '@/services/generated/@tanstack/react-query.gen';
import { startSession } from '@/services/session';
import { useSettingsStore } from '@/stores/settings';

import { AuthLayout } from './auth-layout';
import type { AuthRoutes } from './auth-navigator';
import { EmailField, PasswordField } from './credential-fields';
import { ServerSheet } from './server-sheet';

const signInSchema = z.object({ email, password: requiredPassword });

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<AuthRoutes>>();
  const serverUrl = useSettingsStore((state) => state.serverUrl);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(serverUrl === '');
  const health = useQuery({ ...getHealthOptions({ baseURL: serverUrl }), enabled: serverUrl !== '' });

  return (
    <AuthLayout
      title={t('auth.welcome')}
      footer={
        <>
          {health.data?.is_onboarding_open && (
            <Button
              variant="outlined"
              icon="factory"
              label={t('auth.setUpCompany')}
              onPress={() => navigation.navigate('Onboarding')}
            />
          )}
          <Button
            variant="text"
            icon="server-network"
            label={serverUrl.replace(/^https?:\/\//, '') || t('auth.serverMissing')}
            onPress={() => setIsServerSheetOpen(true)}
          />
        </>
      }
    >
      <PasswordForm />
      {isServerSheetOpen && <ServerSheet onClose={() => setIsServerSheetOpen(false)} />}
    </AuthLayout>
  );
}

function PasswordForm() {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: '', password: '' } });
  const { submit, isPending } = useSubmit(form, (body) => startSession(signIn({ body })), noop);
  return (
    <>
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" onSubmitEditing={submit} />
      <FormError form={form} />
      <Button label={t('auth.signIn')} isPending={isPending} onPress={submit} />
    </>
  );
}
