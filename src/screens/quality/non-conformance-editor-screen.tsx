import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, FormStepper, FormTextField, useSubmit } from '@/components/form';
import { Button, Card, Section, SelectField } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSite } from '@/hooks/use-session';
import { formatQty, joinParts } from '@/lib/format';
import { allowBlank, positiveDecimal, requiredText } from '@/lib/schemas';
import { useAppNavigation } from '@/navigation/hooks';
import { createNonConformance } from '@/services/generated';

import { type StockedLot, StockedLotPicker } from './stocked-lot-picker';

const schema = z.object({
  description: requiredText,
  stock: z.custom<StockedLot | null>(),
  qty: allowBlank(positiveDecimal),
});

export function NonConformanceEditorScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const site = useSite();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { description: '', stock: null, qty: '' } });
  const { control } = form;
  const stock = useWatch({ control, name: 'stock' });
  const [isPicking, setIsPicking] = useState(false);
  const { submit, isPending } = useSubmit(
    form,
    ({ description, qty }, options) =>
      createNonConformance({
        body: { site_id: site.id, description, item_id: stock?.item_id, lot: stock?.lot, qty },
        ...options,
      }),
    ({ id }) => navigation.replace('NonConformance', { id }),
  );
  const setStock = (lot: StockedLot | null) => {
    form.setValue('stock', lot, { shouldDirty: true });
    form.setValue('qty', lot?.on_hand_qty ?? '', { shouldDirty: true });
  };

  return (
    <FormScreen
      title={t('quality.findings.new')}
      form={form}
      draftKey="non-conformance.new"
      footer={
        <Button
          icon={RECORD_ICONS.non_conformance}
          label={t(stock ? 'quality.findings.raiseAndHold' : 'quality.findings.add')}
          isPending={isPending}
          onPress={submit}
        />
      }
    >
      <Card>
        <FormTextField multiline control={control} name="description" label={t('quality.findings.description')} />
      </Card>
      <Section title={t('quality.findings.affectedStock')}>
        <Card>
          <SelectField
            label={t('quality.lot')}
            text={stock ? joinParts(stock.lot, stock.item_name) : undefined}
            placeholder={t('common.none')}
            hint={stock ? undefined : t('quality.findings.lotHint')}
            onPress={() => setIsPicking(true)}
            onClear={() => setStock(null)}
          />
          {stock && (
            <FormStepper
              control={control}
              name="qty"
              label={t('common.quantity')}
              hint={t('quality.findings.qtyHint', { qty: formatQty(stock.on_hand_qty, stock.unit) })}
            />
          )}
        </Card>
      </Section>
      {isPicking && <StockedLotPicker onPick={setStock} onClose={() => setIsPicking(false)} />}
    </FormScreen>
  );
}
