import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { FooterFigure } from '@/components/screen';
import { SendSheet, useIsMailConfigured } from '@/components/send-sheet';
import { Button, IconButton, Row } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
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
  const remove = useConfirmedCommand(
    {
      title: t('purchasing.orders.deleteTitle', { number }),
      message: t('purchasing.orders.deleteMessage'),
      confirmLabel: t('purchasing.orders.delete'),
      isDestructive: true,
    },
    () => deletePurchaseOrder({ path }),
    () => navigation.goBack(),
  );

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
          allowed.includes('delete') && {
            icon: 'delete',
            label: t('purchasing.orders.delete'),
            isDestructive: true,
            onPress: remove.run,
          },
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
  const navigation = useAppNavigation();
  const [isSending, setIsSending] = useState(false);
  return (
    <Row>
      {order.total ? <FooterFigure label={t('purchasing.orders.total')} value={formatMoney(order.total)} /> : null}
      {order.allowed_actions.includes('send') && (
        <Button flex={1} icon="send" label={t('purchasing.orders.send')} onPress={() => setIsSending(true)} />
      )}
      {order.allowed_actions.includes('receive') && (
        <Button
          flex={1}
          icon={RECORD_ICONS.receipt}
          label={t('purchasing.receive.title')}
          onPress={() => navigation.navigate('Receive', { purchaseOrderId: order.id })}
        />
      )}
      {isAwaitingGoods(order) &&
        order.allowed_actions.includes('amend') &&
        !order.allowed_actions.includes('receive') && (
          <Button
            flex={1}
            variant="tonal"
            label={t('purchasing.orders.amend')}
            onPress={() => navigation.navigate('PurchaseOrderEditor', { id: order.id })}
          />
        )}
      {isSending && <OrderSendSheet order={order} onClose={() => setIsSending(false)} />}
    </Row>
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
