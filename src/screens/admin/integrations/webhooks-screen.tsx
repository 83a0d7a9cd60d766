import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { getHost } from '@/lib/urls';
import { useAppNavigation } from '@/navigation/hooks';
import { useWebhooks } from '@/services/integrations';

import { WebhookPill } from './webhook-pill';

export function WebhooksScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useWebhooks();
  const openEditor = () => navigation.navigate('WebhookEditor');
  return (
    <Screen
      title={t('admin.webhooks.title')}
      actions={<IconButton icon="plus" label={t('admin.webhooks.new')} onPress={openEditor} />}
    >
      <RecordList
        query={query}
        renderRow={(webhook) => (
          <RowGroup>
            <ListRow
              icon={RECORD_ICONS.webhook}
              tone={webhook.active ? 'violet' : 'slate'}
              title={getHost(webhook.url)}
              subtitle={t('admin.webhooks.eventCount', { count: webhook.events.length })}
              trailing={<WebhookPill webhook={webhook} />}
              onPress={() => navigation.navigate('Webhook', { id: webhook.id })}
            />
          </RowGroup>
        )}
        empty={{
          message: t('admin.webhooks.emptyMessage'),
          actions: <Button icon="plus" label={t('admin.webhooks.add')} onPress={openEditor} />,
        }}
      />
    </Screen>
  );
}
