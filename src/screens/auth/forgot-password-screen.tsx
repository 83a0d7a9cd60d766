import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';
import { useHealth } from '@/services/settings';

import { AuthLayout } from './auth-layout';
import type { AuthRoutes } from './auth-navigator';
import { LinkRequestForm } from './link-request-form';

export function ForgotPasswordScreen({ navigation, route }: NativeStackScreenProps<AuthRoutes, 'ForgotPassword'>) {
  const { t } = useTranslation();
  const hasMail = useHealth().data?.is_mail_configured ?? true;
  return (
    <AuthLayout
      title={t('auth.forgotPassword')}
      footer={<Button variant="text" label={t('auth.backToSignIn')} onPress={() => navigation.goBack()} />}
    >
      <Text color="textSecondary">{t(hasMail ? 'auth.resetMessage' : 'auth.noMailReset')}</Text>
      {hasMail && <LinkRequestForm isPasswordReset initialEmail={route.params.email} />}
    </AuthLayout>
  );
}
