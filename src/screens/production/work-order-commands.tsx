import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { Button, IconButton } from '@/components/ui';
import { useConfirmedCommand } from '@/hooks/use-confirmed-command';
import { useDeletion } from '@/hooks/use-deletion';
import { useAppNavigation } from '@/navigation/hooks';
import { cancelWorkOrder, closeWorkOrder, deleteWorkOrder, type WorkOrder } from '@/services/generated';

import { ReleaseSheet } from './release-sheet';
import { RerouteSheet } from './reroute-sheet';

export function WorkOrderActions({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isRerouting, setIsRerouting] = useState(false);
  const { id, number, allowed_actions: allowed } = order;
  const cancel = useConfirmedCommand(
    {
      title: t('production.order.cancelTitle', { number }),
      message: t('production.order.cancelMessage'),
      confirmLabel: t('production.order.cancel'),
      isDestructive: true,
    },
    (_, options) => cancelWorkOrder({ path: { id }, ...options }),
  );
  const deletion = useDeletion(() => deleteWorkOrder({ path: { id } }), {
    title: t('production.order.deleteTitle', { number }),
    message: t('production.order.deleteMessage'),
  });

  return (
    <>
      {allowed.includes('edit') && (
        <IconButton
          icon="pencil"
          label={t('production.order.edit')}
          onPress={() => navigation.navigate('WorkOrderEditor', { id })}
        />
      )}
      <ActionMenu
        actions={[
          allowed.includes('reroute') && {
            icon: 'swap-horizontal',
            label: t('production.operation.changeWorkCentre'),
            onPress: () => setIsRerouting(true),
          },
          allowed.includes('cancel') && {
            icon: 'cancel',
            label: t('production.order.cancel'),
            isDestructive: true,
            onPress: cancel.run,
          },
          allowed.includes('delete') && deletion,
        ]}
      />
      {isRerouting && <RerouteSheet order={order} onClose={() => setIsRerouting(false)} />}
    </>
  );
}

export const hasNextStep = ({ allowed_actions: allowed }: WorkOrder): boolean =>
  allowed.includes('release') || allowed.includes('book') || allowed.includes('close');

export function NextStepButton({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (order.allowed_actions.includes('release')) return <ReleaseButton order={order} />;
  if (order.allowed_actions.includes('close')) return <CloseButton order={order} />;
  return (
    <Button
      icon="factory"
      label={t('production.order.openShopFloor')}
      onPress={() => navigation.push('Operation', { workOrderId: order.id })}
    />
  );
}

function ReleaseButton({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="play" label={t('production.release.action')} onPress={() => setIsOpen(true)} />
      {isOpen && <ReleaseSheet order={order} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function CloseButton({ order: { id, number } }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const label = t('production.order.close');
  const close = useConfirmedCommand(
    {
      title: t('production.order.closeTitle', { number }),
      message: t('production.order.closeMessage'),
      confirmLabel: label,
    },
    (_, options) => closeWorkOrder({ path: { id }, ...options }),
  );
  return <Button icon="lock" label={label} isPending={close.isPending} onPress={close.run} />;
}
