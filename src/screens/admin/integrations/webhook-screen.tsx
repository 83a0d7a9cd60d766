import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/record-detail';
import { RecordList } from '@/components/record-list';
import { Footer, Screen } from '@/components/screen';
import { Button, Column, IconButton, ListRow, Row, RowGroup, Section, SummaryCard, Text } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { formatDateTime, joinParts } from '@/lib/format';
import { getHost } from '@/lib/urls';
import { useRouteParams } from '@/navigation/hooks';
import { redeliverWebhookDelivery, testWebhook, type WebhookDelivery } from '@/services/generated';
import { zEventName } from '@/services/generated/zod.gen';
import { useWebhook, useWebhookDeliveries } from '@/services/integrations';
import { useCommand } from '@/services/use-command';

import { WebhookActions } from './webhook-actions';
import { WebhookPill } from './webhook-pill';

const DELIVERY_APPEARANCES = {
  pending: { icon: 'clock-outline', tone: 'amber' },
  delivered: { icon: 'check', tone: 'green' },
  failed: { icon: 'alert-circle', tone: 'red' },
} as const;

export function WebhookScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'Webhook'>();
  const deliveries = useWebhookDeliveries(id);
  const testEvent = useCommand((_: void, options) => testWebhook({ path: { id }, ...options }));
  const redelivery = useCommand((deliveryId: string, options) =>
    redeliverWebhookDelivery({ path: { id: deliveryId }, ...options }),
  );
  return (
    <RecordLoader title={t('admin.webhooks.one')} query={useWebhook(id)}>
      {(webhook) => (
        <Screen title={t('admin.webhooks.one')} actions={<WebhookActions id={id} />}>
          <RecordList
            query={deliveries}
            header={
              <>
                <SummaryCard
                  icon={RECORD_ICONS.webhook}
                  overline={t('admin.webhooks.eventCount', { count: webhook.events.length })}
                  title={getHost(webhook.url)}
                  subtitle={webhook.events.map((name) => t(`tasks.events.${name}`)).join(' · ')}
                >
                  <Row>
                    <WebhookPill webhook={webhook} />
                  </Row>
                </SummaryCard>
                <Section title={t('admin.webhooks.deliveries')} aside={t('admin.webhooks.retention')} />
              </>
            }
            renderRow={(delivery) => (
              <DeliveryCard delivery={delivery} onRedeliver={() => redelivery.run(delivery.id)} />
            )}
            empty={{ icon: 'send', message: t('admin.webhooks.noDeliveries') }}
          />
          <Footer>
            <Button
              icon="send"
              label={t('admin.webhooks.sendTest')}
              isPending={testEvent.isPending}
              onPress={testEvent.run}
            />
          </Footer>
        </Screen>
      )}
    </RecordLoader>
  );
}

function DeliveryCard({ delivery, onRedeliver }: { delivery: WebhookDelivery; onRedeliver: () => void }) {
  const { t } = useTranslation();
  const eventName = zEventName.safeParse(delivery.event).data;
  const { status, failure, attempt_count: attemptCount } = delivery;
  const outcome = joinParts(
    t(`admin.webhooks.statuses.${status}`),
    attemptCount > 1 && t('admin.webhooks.attemptCount', { count: attemptCount }),
  );
  return (
    <RowGroup>
      <ListRow
        {...DELIVERY_APPEARANCES[status]}
        title={eventName ? t(`tasks.events.${eventName}`) : t('admin.webhooks.testEvent')}
        subtitle={joinParts(delivery.record?.label, formatDateTime(delivery.created_at), outcome)}
        trailing={
          delivery.allowed_actions.includes('redeliver') && (
            <IconButton icon="replay" label={t('admin.webhooks.redeliver')} onPress={onRedeliver} />
          )
        }
      />
      {failure && (
        <Column padding="md">
          <Text variant="meta" weight="medium" tone="red">
            {t(`admin.webhooks.failures.${failure}`, { status: delivery.response_status ?? 0 })}
          </Text>
        </Column>
      )}
    </RowGroup>
  );
}
