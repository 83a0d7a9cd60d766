import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ActionMenu } from '@/components/action-menu';
import { FormError, ReasonSheet, useSubmit } from '@/components/form';
import { SendSheet, useIsMailConfigured } from '@/components/send-sheet';
import { Button, Sheet } from '@/components/ui';
import { optionalText } from '@/lib/schemas';
import { reverseShipment, sendShipment, type Shipment, updateShipment } from '@/services/generated';

import { TrackingFields } from './tracking-fields';

const trackingSchema = z.object({ carrier: optionalText, tracking_reference: optionalText, version: z.number() });

export function ShipmentActions({ shipment }: { shipment: Shipment }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'tracking' | 'mail' | 'reversal'>();
  const isMailConfigured = useIsMailConfigured();
  const allowed = shipment.allowed_actions;
  const path = { id: shipment.id };
  const closeSheet = () => setSheet(undefined);

  return (
    <>
      <ActionMenu
        actions={[
          allowed.includes('edit') && {
            icon: 'pencil',
            label: t('sales.shipments.editTracking'),
            onPress: () => setSheet('tracking'),
          },
          allowed.includes('send') &&
            isMailConfigured && { icon: 'email', label: t('sales.shipments.mail'), onPress: () => setSheet('mail') },
          allowed.includes('reverse') && {
            icon: 'undo-variant',
            label: t('sales.shipments.reverse'),
            isDestructive: true,
            onPress: () => setSheet('reversal'),
          },
        ]}
      />
      {sheet === 'tracking' && <TrackingSheet shipment={shipment} onClose={closeSheet} />}
      {sheet === 'mail' && (
        <SendSheet
          title={t('sales.shipments.mail')}
          email={shipment.customer_email}
          send={(body, options) => sendShipment({ path, body, ...options })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'reversal' && (
        <ReasonSheet
          title={t('sales.shipments.reverse')}
          message={t('sales.shipments.reverseMessage')}
          confirmLabel={t('sales.shipments.reverse')}
          send={(body, options) => reverseShipment({ path, body, ...options })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function TrackingSheet({ shipment, onClose }: { shipment: Shipment; onClose: () => void }) {
  const { t } = useTranslation();
  const { id, carrier, tracking_reference, version } = shipment;
  const form = useForm({
    resolver: zodResolver(trackingSchema),
    defaultValues: { carrier, tracking_reference, version },
  });
  const { submit, isPending } = useSubmit(form, (body) => updateShipment({ path: { id }, body }), onClose);
  return (
    <Sheet title={t('sales.shipments.editTracking')} onClose={onClose}>
      <TrackingFields control={form.control} />
      <FormError form={form} />
      <Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />
    </Sheet>
  );
}
