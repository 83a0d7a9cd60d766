import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, FormStepper, useSubmit } from '@/components/form';
import { Button, ListRow, RowGroup, Sheet } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSite } from '@/hooks/use-session';
import { formatQty } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { createInspection } from '@/services/generated';

import { createQtySchema } from './check-form';
import type { StockedLot } from './stocked-lot';

interface StartInspectionSheetProps {
  lot: StockedLot;
  onClose: () => void;
}

/** Quarantines a quantity of a lot, and opens its new inspection. */
export function StartInspectionSheet({ lot, onClose }: StartInspectionSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const site = useSite();
  const schema = z.object({ qty: createQtySchema(lot.on_hand_qty, lot.unit) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { qty: lot.on_hand_qty } });
  const { submit, isPending } = useSubmit(
    form,
    ({ qty }, options) =>
      createInspection({ body: { site_id: site.id, item_id: lot.item_id, lot: lot.lot, qty }, ...options }),
    ({ id }) => {
      onClose();
      navigation.push('Inspection', { id });
    },
  );
  return (
    <Sheet title={t('quality.start')} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon={RECORD_ICONS.item}
          tone="blue"
          title={lot.item_name}
          subtitle={t('stock.lotCode', { lot: lot.lot })}
          value={formatQty(lot.on_hand_qty, lot.unit)}
        />
      </RowGroup>
      <FormStepper control={form.control} name="qty" label={t('common.quantity')} hint={t('quality.startHint')} />
      <FormError form={form} />
      <Button
        icon={RECORD_ICONS.inspection}
        label={t('quality.holdAndInspect')}
        isPending={isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
