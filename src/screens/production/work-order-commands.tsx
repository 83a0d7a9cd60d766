import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/action-menu';
import { Button, IconButton } from '@/components/ui';
import { useAppNavigation } from '@/navigation/hooks';
import { cancelWorkOrder, closeWorkOrder, deleteWorkOrder, type WorkOrder } from '@/services/generated';
import { useCommand } from '@/services/use-command';
import { askConfirmation } from '@/stores/overlays';

import { ReleaseSheet } from './release-sheet';
import { RerouteSheet } from './reroute-sheet';

export function WorkOrderActions({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isRerouting, setIsRerouting] = useState(false);
  const { id, number, allowed_actions: allowed } = order;
  const commands = {
    cancel: useCommand((_: void, options) => cancelWorkOrder({ path: { id }, ...options })),
    delete: useCommand(() => deleteWorkOrder({ path: { id } }), { onSuccess: () => navigation.goBack() }),
  };

  const confirmCommand = async (name: keyof typeof commands) => {
    const isConfirmed = await askConfirmation({
      title: t(`production.order.${name}Title`, { number }),
      message: t(`production.order.${name}Message`),
      confirmLabel: t(`production.order.${name}`),
      isDestructive: true,
    });
    if (isConfirmed) commands[name].run();
  };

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
            onPress: () => void confirmCommand('cancel'),
          },
          allowed.includes('delete') && {
            icon: 'delete',
            label: t('production.order.delete'),
            isDestructive: true,
            onPress: () => void confirmCommand('delete'),
          },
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
  const close = useCommand((_: void, options) => closeWorkOrder({ path: { id }, ...options }));
  const label = t('production.order.close');
  const confirmClosing = async () => {
    const title = t('production.order.closeTitle', { number });
    if (await askConfirmation({ title, message: t('production.order.closeMessage'), confirmLabel: label })) close.run();
  };
  return <Button icon="lock" label={label} isPending={close.isPending} onPress={() => void confirmClosing()} />;
}
