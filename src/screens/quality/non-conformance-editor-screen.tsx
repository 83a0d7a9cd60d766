import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, FormStepper, FormTextField, useSubmit } from '@/components/form';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Section, SelectField, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSite } from '@/hooks/use-session';
import { formatQty, joinParts } from '@/lib/format';
import { allowBlank, positiveDecimal, requiredText } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { createNonConformance } from '@/services/generated';
import { useLotTrace } from '@/services/quality';

import { getStockedLot, type StockedLot } from './stocked-lot';
import { StockedLotPicker } from './stocked-lot-picker';

const schema = z.object({
  description: requiredText,
  stock: z.custom<StockedLot | null>(),
  qty: allowBlank(positiveDecimal),
});

export function NonConformanceEditorScreen() {
  const { itemId, lot } = useRouteParams<'NonConformanceEditor'>() ?? {};
  return itemId && lot ? <LotEditor itemId={itemId} lot={lot} /> : <NonConformanceEditor initialStock={null} />;
}

function LotEditor({ itemId, lot }: { itemId: string; lot: string }) {
  const { t } = useTranslation();
  const site = useSite();
  const query = useLotTrace(itemId, lot);
  return (
    <RecordLoader title={t('quality.nonConformances.one')} query={query}>
      {(trace) => <NonConformanceEditor initialStock={getStockedLot(trace, site.name)} />}
    </RecordLoader>
  );
}

function NonConformanceEditor({ initialStock }: { initialStock: StockedLot | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const site = useSite();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { description: '', stock: initialStock, qty: initialStock?.on_hand_qty ?? '' },
  });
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
      title={t('quality.nonConformances.one')}
      form={form}
      draftKey={`non-conformance.${initialStock ? `${initialStock.item_id}.${initialStock.lot}` : 'new'}`}
      footer={
        <Button
          icon={RECORD_ICONS.non_conformance}
          label={t(stock ? 'quality.nonConformances.raiseAndHold' : 'quality.nonConformances.add')}
          isPending={isPending}
          onPress={submit}
        />
      }
    >
      <SummaryCard
        icon={RECORD_ICONS.non_conformance}
        overline={site.name}
        title={t('quality.nonConformances.newTitle')}
        subtitle={t('quality.nonConformances.newHint')}
      />
      <Card>
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t('quality.nonConformances.description')}
        />
      </Card>
      <Section title={t('quality.nonConformances.affectedStock')}>
        <Card>
          <SelectField
            label={t('stock.lot')}
            text={stock ? joinParts(stock.lot, stock.item_name) : undefined}
            placeholder={t('common.none')}
            hint={stock ? undefined : t('quality.nonConformances.lotHint')}
            onPress={() => setIsPicking(true)}
            onClear={() => setStock(null)}
          />
          {stock && (
            <FormStepper
              control={control}
              name="qty"
              label={t('common.quantity')}
              hint={t('quality.nonConformances.qtyHint', { qty: formatQty(stock.on_hand_qty, stock.unit) })}
            />
          )}
        </Card>
      </Section>
      {isPicking && <StockedLotPicker onPick={setStock} onClose={() => setIsPicking(false)} />}
    </FormScreen>
  );
}
