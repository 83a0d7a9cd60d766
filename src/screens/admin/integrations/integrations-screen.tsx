import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '@/components/screen';
import { ListRow, RowGroup, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { getHost } from '@/lib/urls';
import { useAppNavigation } from '@/navigation/hooks';
import { useSettingsStore } from '@/stores/settings';

export function IntegrationsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const serverUrl = useSettingsStore((state) => state.serverUrl);
  return (
    <Screen title={t('admin.integrations.title')}>
      <ScrollContent>
        <SummaryCard
          icon="api"
          overline={t('admin.integrations.apiAddress')}
          title={getHost(serverUrl)}
          subtitle={t('admin.integrations.summary')}
        />
        <RowGroup>
          <ListRow
            icon="file-swap"
            tone="green"
            title={t('admin.integrations.imports')}
            subtitle={t('admin.integrations.importsHint')}
            onPress={() => navigation.navigate('Imports')}
          />
          <ListRow
            icon={RECORD_ICONS.webhook}
            tone="violet"
            title={t('admin.webhooks.title')}
            subtitle={t('admin.webhooks.hint')}
            onPress={() => navigation.navigate('Webhooks')}
          />
          <ListRow
            icon={RECORD_ICONS.api_key}
            tone="amber"
            title={t('admin.apiKeys.title')}
            subtitle={t('admin.apiKeys.hint')}
            onPress={() => navigation.navigate('ApiKeys')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
