import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, Text } from '@/components/ui';
import { useMe } from '@/hooks/use-session';
import { signOut } from '@/services/session';
import { useSessionStore } from '@/stores/session';

import { AuthLayout } from './auth-layout';

export function SitePickerScreen() {
  const { t } = useTranslation();
  const { sites, company } = useMe();
  const footer = (
    <>
      <RowGroup>
        {sites.map((site) => (
          <ListRow
            key={site.id}
            icon="factory"
            tone="blue"
            title={site.name}
            subtitle={company.name}
            onPress={() => useSessionStore.setState({ siteId: site.id })}
          />
        ))}
      </RowGroup>
      <Button variant="text" label={t('auth.signOut')} onPress={() => void signOut()} />
    </>
  );
  return (
    <AuthLayout title={t('auth.chooseSite')} footer={footer}>
      <Text color="textSecondary">{t('auth.chooseSiteMessage')}</Text>
    </AuthLayout>
  );
}
