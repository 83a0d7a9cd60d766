import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { IconButton, Sheet, Text } from '@/components/ui';
import { useDeletion } from '@/hooks/use-deletion';
import { useHistoryAction } from '@/hooks/use-history-action';
import { useAppNavigation } from '@/navigation/hooks';
import { deleteWebhook, getWebhookSecret } from '@/services/generated';
import { useCommand } from '@/services/use-command';

import { SecretCard } from './secret-card';

export function WebhookActions({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [secret, setSecret] = useState<string>();
  // A command rather than a query, so that the secret stays out of the stored cache.
  const secretRequest = useCommand(() => getWebhookSecret({ path: { id } }), {
    onSuccess: (result) => setSecret(result.secret),
  });
  const history = useHistoryAction('webhook', id);
  const deletion = useDeletion(() => deleteWebhook({ path: { id } }), {
    title: t('admin.webhooks.deleteTitle'),
    message: t('admin.webhooks.deleteMessage'),
  });
  return (
    <>
      <IconButton
        icon="pencil"
        label={t('admin.webhooks.edit')}
        onPress={() => navigation.navigate('WebhookEditor', { id })}
      />
      <ActionMenu
        actions={[{ icon: 'key', label: t('admin.webhooks.secret'), onPress: secretRequest.run }, history, deletion]}
      />
      {secret ? (
        <Sheet title={t('admin.webhooks.secret')} onClose={() => setSecret(undefined)}>
          <Text color="textSecondary">{t('admin.webhooks.secretHint')}</Text>
          <SecretCard secret={secret} />
        </Sheet>
      ) : null}
    </>
  );
}
