import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';
import type { Webhook } from '@/services/generated';

export function WebhookPill({ webhook: { active, last_status: status } }: { webhook: Webhook }) {
  const { t } = useTranslation();
  if (!active) return <Pill tone="slate" label={t('admin.webhooks.states.off')} />;
  if (status === undefined) return <Pill tone="blue" label={t('admin.webhooks.states.waiting')} />;
  return status >= 200 && status < 300 ? (
    <Pill tone="green" label={t('admin.webhooks.states.working')} />
  ) : (
    <Pill tone="red" label={t('admin.webhooks.states.failing')} />
  );
}
