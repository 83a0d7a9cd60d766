import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { SendSheet, useIsMailConfigured } from '@/components/send-sheet';
import { TotalFooter } from '@/components/total-footer';
import { Button, IconButton } from '@/components/ui';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { useDeletion } from '@/hooks/use-deletion';
import { formatMoney } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import {
  cancelSalesOrder,
  closeSalesOrder,
  deleteSalesOrder,
  getSalesOrderPdf,
  type SalesOrder,
  sendSalesOrder,
  unreserveSalesOrder,
} from '@/services/generated';
import { useCommand } from '@/services/use-command';

import { usePdfActions } from '../use-pdf-actions';
import { useOrderSteps } from './order-steps';

export function OrderFooter({ order }: { order: SalesOrder }) {
  const { t } = useTranslation();
  const [nextStep] = useOrderSteps(order);
  return (
    <TotalFooter label={t('sales.orders.total')} value={formatMoney(order.total)}>
      {nextStep && <Button {...nextStep} />}
    </TotalFooter>
  );
}

export function OrderActions({ order }: { order: SalesOrder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isMailing, setIsMailing] = useState(false);
  const isMailConfigured = useIsMailConfigured();
  const [, ...otherSteps] = useOrderSteps(order);
  const { id, number, allowed_actions: allowed } = order;
  const path = { id };
  const pdfActions = usePdfActions(number, (options) => getSalesOrderPdf({ path, ...options }));
  const release = useCommand((_: void, options) => unreserveSalesOrder({ path, ...options }));
  const closing = useConfirmedCommand(
    {
      title: t('sales.orders.closeTitle'),
      message: t('sales.orders.closeMessage'),
      confirmLabel: t('sales.orders.close'),
      isDestructive: true,
    },
    (_, options) => closeSalesOrder({ path, ...options }),
  );
  const cancellation = useConfirmedCommand(
    {
      title: t('sales.orders.cancelTitle'),
      message: t('sales.orders.cancelMessage'),
      confirmLabel: t('sales.orders.cancel'),
      isDestructive: true,
    },
    (_, options) => cancelSalesOrder({ path, ...options }),
  );
  const deletion = useDeletion(() => deleteSalesOrder({ path }), {
    title: t('sales.orders.deleteTitle'),
    message: t('sales.deleteMessage', { number }),
  });
  const canCancel = allowed.includes('cancel');

  return (
    <>
      {allowed.includes('edit') && (
        <IconButton
          icon="pencil"
          label={t(order.status === 'draft' ? 'sales.orders.edit' : 'sales.orders.amend')}
          onPress={() => navigation.navigate('SalesOrderEditor', { id })}
        />
      )}
      <ActionMenu
        actions={[
          ...otherSteps,
          ...pdfActions,
          allowed.includes('send') &&
            isMailConfigured && { icon: 'email', label: t('sales.orders.mail'), onPress: () => setIsMailing(true) },
          allowed.includes('unreserve') && {
            icon: 'archive-lock-open',
            label: t('sales.orders.unreserve'),
            onPress: release.run,
          },
          allowed.includes('close') &&
            !canCancel && {
              icon: 'flag-checkered',
              label: t('sales.orders.close'),
              isDestructive: true,
              onPress: closing.run,
            },
          canCancel && {
            icon: 'cancel',
            label: t('sales.orders.cancel'),
            isDestructive: true,
            onPress: cancellation.run,
          },
          allowed.includes('delete') && deletion,
        ]}
      />
      {isMailing && (
        <SendSheet
          title={t('sales.orders.mail')}
          email={order.customer_email}
          send={(body, options) => sendSalesOrder({ path, body, ...options })}
          onClose={() => setIsMailing(false)}
        />
      )}
    </>
  );
}
