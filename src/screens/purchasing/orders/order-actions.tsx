import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { SendSheet, useIsMailConfigured } from '@/components/send-sheet';
import { TotalFooter } from '@/components/total-footer';
import { Button, IconButton } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { useDeletion } from '@/hooks/use-deletion';
import { formatMoney } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import {
  cancelPurchaseOrder,
  closePurchaseOrderShort,
  deletePurchaseOrder,
  type PurchaseOrder,
  sendPurchaseOrder,
} from '@/services/generated';

import { isAwaitingGoods } from '../order-status';

export function OrderActions({ order }: { order: PurchaseOrder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isMailConfigured = useIsMailConfigured();
  const [isSending, setIsSending] = useState(false);
  const { id, number, supplier_name: supplier, allowed_actions: allowed } = order;
  const path = { id };

  const closeShort = useConfirmedCommand(
    {
      title: t('purchasing.orders.closeTitle'),
      message: t('purchasing.orders.closeMessage', { number }),
      confirmLabel: t('purchasing.orders.closeShort'),
    },
    (_, options) => closePurchaseOrderShort({ path, ...options }),
  );
  const cancel = useConfirmedCommand(
    {
      title: t('purchasing.orders.cancelTitle', { number }),
      message: t('purchasing.orders.cancelMessage', { supplier }),
      confirmLabel: t('purchasing.orders.cancel'),
      isDestructive: true,
    },
    (_, options) => cancelPurchaseOrder({ path, ...options }),
  );
  const deletion = useDeletion(() => deletePurchaseOrder({ path }), {
    title: t('purchasing.orders.deleteTitle', { number }),
    message: t('purchasing.orders.deleteMessage'),
  });

  return (
    <>
      {(allowed.includes('edit') || allowed.includes('amend')) && (
        <IconButton
          icon="pencil"
          label={t(allowed.includes('edit') ? 'common.edit' : 'purchasing.orders.amend')}
          onPress={() => navigation.navigate('PurchaseOrderEditor', { id })}
        />
      )}
      <ActionMenu
        actions={[
          isMailConfigured &&
            allowed.includes('resend') && {
              icon: 'send',
              label: t('purchasing.orders.resend'),
              onPress: () => setIsSending(true),
            },
          // Closing an order with nothing received would cancel it, which has its own entry.
          order.status === 'partial' &&
            allowed.includes('close_short') && {
              icon: 'flag-checkered',
              label: t('purchasing.orders.closeShort'),
              onPress: closeShort.run,
            },
          allowed.includes('cancel') && {
            icon: 'cancel',
            label: t('purchasing.orders.cancel'),
            isDestructive: true,
            onPress: cancel.run,
          },
          allowed.includes('delete') && { ...deletion, label: t('purchasing.orders.delete') },
        ]}
      />
      {isSending && <OrderSendSheet order={order} onClose={() => setIsSending(false)} />}
    </>
  );
}

export const hasFooter = ({ total, allowed_actions: allowed }: PurchaseOrder): boolean =>
  total !== undefined || allowed.includes('send') || allowed.includes('receive');

export function OrderFooter({ order }: { order: PurchaseOrder }) {
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);
  const nextStep = <NextStepButton order={order} onSend={() => setIsSending(true)} />;
  return (
    <>
      {order.total ? (
        <TotalFooter label={t('purchasing.orders.total')} value={formatMoney(order.total)}>
          {nextStep}
        </TotalFooter>
      ) : (
        nextStep
      )}
      {isSending && <OrderSendSheet order={order} onClose={() => setIsSending(false)} />}
    </>
  );
}

function NextStepButton({ order, onSend }: { order: PurchaseOrder; onSend: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, allowed_actions: allowed } = order;
  if (allowed.includes('send')) return <Button icon="send" label={t('purchasing.orders.send')} onPress={onSend} />;
  if (allowed.includes('receive')) {
    return (
      <Button
        icon={RECORD_ICONS.receipt}
        label={t('purchasing.receive.title')}
        onPress={() => navigation.navigate('Receive', { purchaseOrderId: id })}
      />
    );
  }
  if (!isAwaitingGoods(order) || !allowed.includes('amend')) return null;
  return (
    <Button
      variant="tonal"
      icon="pencil"
      label={t('purchasing.orders.amend')}
      onPress={() => navigation.navigate('PurchaseOrderEditor', { id })}
    />
  );
}

function OrderSendSheet({ order, onClose }: { order: PurchaseOrder; onClose: () => void }) {
  const { t } = useTranslation();
  const path = { id: order.id };
  return (
    <SendSheet
      title={t('purchasing.orders.send')}
      email={order.supplier_email}
      send={(body, options) => sendPurchaseOrder({ path, body, ...options })}
      markSent={order.status === 'draft' ? (_, options) => sendPurchaseOrder({ path, ...options }) : undefined}
      onClose={onClose}
    />
  );
}
