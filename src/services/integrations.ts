import { useQuery } from '@tanstack/react-query';

import { createWebhook, updateWebhook, type WebhookInput } from './generated';
import {
  getWebhookOptions,
  listApiKeysInfiniteOptions,
  listWebhookDeliveriesInfiniteOptions,
  listWebhooksInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import type { CommandOptions } from './use-command';

export const useWebhooks = () => usePagedQuery(listWebhooksInfiniteOptions());

export const useWebhook = (id: string) => useQuery(getWebhookOptions({ path: { id } }));

export const useWebhookDeliveries = (webhookId: string) =>
  usePagedQuery(listWebhookDeliveriesInfiniteOptions({ query: { webhook_id: webhookId } }));

export const useApiKeys = () => usePagedQuery(listApiKeysInfiniteOptions());

export function saveWebhook(id: string | undefined, body: WebhookInput, options: CommandOptions) {
  return id ? updateWebhook({ path: { id }, body }) : createWebhook({ body, ...options });
}
