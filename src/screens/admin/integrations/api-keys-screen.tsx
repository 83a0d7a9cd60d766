import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, Pill, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { type ApiKey, revokeApiKey } from '@/services/generated';
import { useApiKeys } from '@/services/integrations';
import { useCommand } from '@/services/use-command';
import { askConfirmation } from '@/stores/overlays';

export function ApiKeysScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useApiKeys();
  const revocation = useCommand((id: string, options) => revokeApiKey({ path: { id }, ...options }));
  const openEditor = () => navigation.navigate('ApiKeyEditor');

  const confirmRevocation = async ({ id, name }: ApiKey) => {
    const isConfirmed = await askConfirmation({
      title: t('admin.apiKeys.revokeTitle', { name }),
      message: t('admin.apiKeys.revokeMessage'),
      confirmLabel: t('admin.apiKeys.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.run(id);
  };

  return (
    <Screen
      title={t('admin.apiKeys.title')}
      actions={<IconButton icon="plus" label={t('admin.apiKeys.new')} onPress={openEditor} />}
    >
      <RecordList
        query={query}
        renderRow={(key) => (
          <RowGroup>
            <ListRow
              icon={RECORD_ICONS.api_key}
              tone={key.active ? 'amber' : 'slate'}
              title={key.name}
              subtitle={joinParts(
                t('admin.apiKeys.suffix', { suffix: key.suffix }),
                key.role_name,
                key.site_names.join(', '),
              )}
              trailing={
                key.allowed_actions.includes('revoke') ? (
                  <IconButton
                    icon="key-remove"
                    color="danger"
                    label={t('admin.apiKeys.revokeKey', { name: key.name })}
                    onPress={() => void confirmRevocation(key)}
                  />
                ) : (
                  !key.active && <Pill tone="slate" label={t('admin.apiKeys.revoked')} />
                )
              }
            />
          </RowGroup>
        )}
        empty={{
          message: t('admin.apiKeys.emptyMessage'),
          actions: <Button icon="plus" label={t('admin.apiKeys.add')} onPress={openEditor} />,
        }}
      />
    </Screen>
  );
}
