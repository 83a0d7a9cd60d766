import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Text } from '@/components/ui';
import { useMe } from '@/hooks/use-session';
import { getMeOptions } from '@/services/generated/@tanstack/react-query.gen';
import { describeError } from '@/services/problem';
import { signOut } from '@/services/session';

import { AuthLayout } from './auth-layout';

export function NoAccessScreen() {
  const { t } = useTranslation();
  const { email } = useMe();
  const { refetch, isFetching, error } = useQuery(getMeOptions());
  return (
    <AuthLayout
      title={t('auth.noAccessTitle')}
      footer={<Button variant="text" label={t('auth.signOut')} onPress={() => void signOut()} />}
    >
      <Text color="textSecondary">{t('auth.noAccessMessage', { email })}</Text>
      {error && <Notice tone="red" message={describeError(error)} />}
      <Button icon="refresh" label={t('auth.checkAgain')} isPending={isFetching} onPress={() => void refetch()} />
    </AuthLayout>
  );
}
