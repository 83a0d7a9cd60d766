import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, Pill, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { type ApiKey, revokeApiKey } from '@/services/generated';
import { useApiKeys } from '@/services/integrations';

export function ApiKeysScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useApiKeys();
  const openEditor = () => navigation.navigate('ApiKeyEditor');

  return (
    <Screen
      title={t('admin.apiKeys.title')}
      actions={<IconButton icon="plus" label={t('admin.apiKeys.new')} onPress={openEditor} />}
    >
      <RecordList
        query={query}
        renderRow={(key) => <ApiKeyCard apiKey={key} />}
        empty={{
          message: t('admin.apiKeys.emptyMessage'),
          actions: <Button icon="plus" label={t('admin.apiKeys.add')} onPress={openEditor} />,
        }}
      />
    </Screen>
  );
}

function ApiKeyCard({ apiKey }: { apiKey: ApiKey }) {
  const { t } = useTranslation();
  const { id, name, active, suffix } = apiKey;
  const revocation = useConfirmedCommand(
    {
      title: t('admin.apiKeys.revokeTitle', { name }),
      message: t('admin.apiKeys.revokeMessage'),
      confirmLabel: t('admin.apiKeys.revoke'),
      isDestructive: true,
    },
    (_, options) => revokeApiKey({ path: { id }, ...options }),
  );
  const revokeButton = apiKey.allowed_actions.includes('revoke') && (
    <IconButton
      icon="key-remove"
      color="danger"
      label={t('admin.apiKeys.revokeKey', { name })}
      onPress={revocation.run}
    />
  );
  return (
    <RowGroup>
      <ListRow
        icon={RECORD_ICONS.api_key}
        tone={active ? 'amber' : 'slate'}
        title={name}
        subtitle={joinParts(t('admin.apiKeys.suffix', { suffix }), apiKey.role_name, apiKey.site_names.join(', '))}
        trailing={active ? revokeButton : <Pill tone="slate" label={t('admin.apiKeys.revoked')} />}
      />
    </RowGroup>
  );
}
