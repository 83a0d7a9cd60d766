import { zodResolver } from '@hookform/resolvers/zod';
import compact from 'lodash/compact';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormReferenceField, FormScreen, FormStepper, FormTextField } from '@/components/form';
import { ItemPicker } from '@/components/item-picker';
import { LocationPicker, useLocationNamer } from '@/components/location-picker';
import { ScanBar } from '@/components/scan/scan-field';
import { Button, Card, Notice, Row, Section, SelectField } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useQueuedPosting } from '@/hooks/use-posting';
import { formatQty } from '@/lib/format';
import type { ScannedRecord } from '@/lib/scan/scanned-record';
import { useRouteParams } from '@/navigation/hooks';
import type { Problem } from '@/services/generated';
import { describeProblem } from '@/services/problem';

import { sumQty } from './lot-rows';
import { buildMoveDraft, getNextStep, listSources, moveSchema, type MoveValues, selectSource } from './move-form';
import { MoveSources } from './move-sources';
import { PostingStart } from './posting-start';
import { useProjectedLots } from './projection/use-projected-lots';
import { toStockItem } from './stock-item';
import { useStockPosting } from './use-stock-posting';

export function MoveScreen() {
  const { t } = useTranslation();
  const params = useRouteParams<'StockMove'>() ?? {};
  const queued = useQueuedPosting('stock_transfer', params.queuedEventId);
  const payload = queued?.payload;
  const { itemId = payload?.item_id, locationId = payload?.from_location_id, lot = payload?.lot } = params;
  const { rows, isOutdated } = useProjectedLots({ item_id: itemId }, { isEnabled: Boolean(itemId) && !queued });
  const [onlyRow, ...otherRows] = listSources(rows ?? []).filter(
    (row) => (!lot || row.lot === lot) && (!locationId || row.location_id === locationId),
  );

  return (
    <PostingStart
      title={t('stock.move.action')}
      itemIds={compact([itemId])}
      locationIds={compact([locationId, payload?.to_location_id])}
      isLoading={isOutdated}
    >
      {({ getItem, getLocation }) => (
        <MoveForm
          queuedEventId={params.queuedEventId}
          refusal={queued?.refusal}
          defaultValues={{
            item: itemId ? getItem(itemId) : null,
            from_location: locationId ? getLocation(locationId) : null,
            to_location: payload ? getLocation(payload.to_location_id) : null,
            lot: lot ?? '',
            qty: payload?.qty ?? '',
            quarantine_first: payload?.quarantine_first ?? false,
            ...(!queued && itemId && onlyRow && otherRows.length === 0 && selectSource(onlyRow)),
          }}
        />
      )}
    </PostingStart>
  );
}

interface MoveFormProps {
  defaultValues: MoveValues;
  queuedEventId?: string;
  refusal?: Problem;
}

function MoveForm({ defaultValues, queuedEventId, refusal }: MoveFormProps) {
  const { t } = useTranslation();
  const nameLocation = useLocationNamer();
  const form = useForm({ resolver: zodResolver(moveSchema), defaultValues });
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const values = useWatch({ control }) as MoveValues;
  const { item, from_location: from, lot } = values;
  const [isPickingItem, setIsPickingItem] = useState(false);
  const { rows } = useProjectedLots(item ? { item_id: item.id } : { location_id: from?.id }, {
    isEnabled: Boolean(item ?? from),
    queuedEventId,
  });
  const { submit, isPending } = useStockPosting(form, {
    queuedEventId,
    resultRoute: 'StockTransfer',
    buildDraft: buildMoveDraft,
  });

  const update = (changes: Partial<MoveValues>) => {
    for (const name of Object.keys(changes) as (keyof MoveValues)[])
      form.setValue(name, changes[name] ?? null, { shouldDirty: true, shouldValidate: isSubmitted });
  };
  const applyScan = (record: ScannedRecord) => {
    const current = form.getValues();
    if (record.type !== 'location')
      return update({
        item: toStockItem(record),
        lot: record.lot ?? '',
        qty: record.qty ?? current.qty,
        quarantine_first: false,
      });
    if (!current.from_location) return update({ from_location: nameLocation(record) });
    if (current.from_location.id !== record.id) update({ to_location: nameLocation(record) });
  };

  const sourceRows = rows?.filter((row) => row.location_id === from?.id && (!lot || row.lot === lot));
  const stockHint =
    item && from && sourceRows
      ? t('stock.move.here', { qty: formatQty(sumQty(sourceRows), item.unit), location: from.name })
      : undefined;
  const isLastScan = [item, from, values.to_location].filter((value) => !value).length <= 1;
  const nextStep = t(`stock.move.steps.${getNextStep(values)}`);

  return (
    <FormScreen
      title={t('stock.move.action')}
      form={form}
      footer={
        <Button
          icon={RECORD_ICONS.stock_transfer}
          label={t('stock.move.action')}
          isPending={isPending}
          onPress={submit}
        />
      }
    >
      {refusal && <Notice tone="red" message={describeProblem(refusal)} />}
      <Section title={nextStep}>
        <ScanBar isContinuous={!isLastScan} title={nextStep} types={['item', 'lot', 'location']} onScan={applyScan} />
      </Section>
      <Card>
        <SelectField
          label={t('items.one')}
          text={item?.name}
          error={errors.item?.message}
          onPress={() => setIsPickingItem(true)}
        />
        <Row align="flex-start">
          <FormReferenceField
            flex={1}
            control={control}
            name="from_location"
            label={t('stock.move.from')}
            renderPicker={(controls) => <LocationPicker {...controls} />}
          />
          <FormReferenceField
            flex={1}
            control={control}
            name="to_location"
            label={t('stock.move.to')}
            renderPicker={(controls) => <LocationPicker hasAllSites {...controls} />}
          />
        </Row>
        <FormTextField
          control={control}
          name="lot"
          label={t('stock.lot')}
          placeholder={t('stock.move.oldestFirst')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormStepper
          control={control}
          name="qty"
          label={t('common.quantity')}
          hint={stockHint ?? t('stock.move.qtyHint')}
        />
      </Card>
      {rows && (item ?? from) && (
        <MoveSources rows={rows} values={values} onSelect={(row) => update(selectSource(row))} />
      )}
      {isPickingItem && (
        <ItemPicker
          onPick={([picked]) => update({ item: toStockItem(picked), lot: '', quarantine_first: false })}
          onClose={() => setIsPickingItem(false)}
        />
      )}
    </FormScreen>
  );
}
