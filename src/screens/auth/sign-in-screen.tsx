import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useHealth } from '@/services/settings';
import { useSettingsStore } from '@/stores/settings';

import { AuthLayout } from './auth-layout';
import type { AuthRoutes } from './auth-navigator';
import { ServerSheet } from './server-sheet';
import { SignInForm } from './sign-in-form';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<AuthRoutes>>();
  const serverUrl = useSettingsStore((state) => state.serverUrl);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(serverUrl === '');
  const health = useHealth();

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
      <SignInForm hasMail={health.data?.is_mail_configured ?? false} />
      {isServerSheetOpen && <ServerSheet onClose={() => setIsServerSheetOpen(false)} />}
    </AuthLayout>
  );
}
