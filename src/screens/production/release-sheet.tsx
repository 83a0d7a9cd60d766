import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Notice, Pill, RowGroup, Sheet, Text } from '@/components/ui';
import { formatQty } from '@/lib/format';
import { releaseWorkOrder, type WorkOrder } from '@/services/generated';
import { describeError } from '@/services/problem';
import { queryClient } from '@/services/query-cache';
import { useCommand } from '@/services/use-command';
import { showToast } from '@/stores/overlays';

import { listShortComponents } from './materials';

/** States what releasing will issue. It allows a shortage only while it is showing one. */
export function ReleaseSheet({ order, onClose }: { order: WorkOrder; onClose: () => void }) {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const shortComponents = listShortComponents(order);
  const isShort = shortComponents.length > 0;
  const release = useCommand(
    (_: void, options) => releaseWorkOrder({ path: { id: order.id }, body: { allow_shortage: isShort }, ...options }),
    {
      onSuccess: () => {
        onClose();
        showToast({ message: t('production.release.done', { number: order.number }) });
      },
      onError: (error) => {
        setErrorMessage(describeError(error));
        // Stock may have moved since the order was read.
        void queryClient.invalidateQueries();
      },
    },
  );
  const count = order.components.length;
  const readyMessage =
    count > 0 ? t('production.release.readyMessage', { count }) : t('production.release.noMaterialMessage');

  return (
    <Sheet title={t('production.release.title', { number: order.number })} onClose={onClose}>
      <RowGroup tone="amber">
        {shortComponents.map((component) => (
          <ListRow
            key={component.id}
            title={component.item_name}
            subtitle={t('production.release.shortLine', {
              required: formatQty(component.required_qty, component.unit),
              available: formatQty(component.available_qty),
            })}
            trailing={
              <Pill tone="amber" label={t('production.materials.short', { qty: formatQty(component.short_qty) })} />
            }
          />
        ))}
      </RowGroup>
      <Text color="textSecondary">{isShort ? t('production.release.shortMessage') : readyMessage}</Text>
      {errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
      <Button
        icon="play"
        label={t(isShort ? 'production.release.withShortage' : 'production.release.confirm')}
        isPending={release.isPending}
        onPress={release.run}
      />
    </Sheet>
  );
}
