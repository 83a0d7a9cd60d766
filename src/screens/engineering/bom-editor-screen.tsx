import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormReferenceField, FormScreen, useSubmit } from '@/components/form';
import { ItemPicker } from '@/components/item-picker';
import { RecordLoader } from '@/components/record-detail';
import { TotalFooter } from '@/components/total-footer';
import { Button, Card, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { formatMinutes } from '@/lib/durations';
import { parseDecimal } from '@/lib/schemas';
import { sumDecimals } from '@/lib/totals';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { saveBom, useBom } from '@/services/engineering';
import type { Bom } from '@/services/generated';
import { useItem } from '@/services/items';

import { type BomControl, bomSchema, type BomValues, buildBomValues, buildEmptyBomValues } from './bom-form';
import { BomLineFields } from './bom-line-fields';
import { BomOperationFields } from './bom-operation-fields';

export function BomEditorScreen() {
  const { id, itemId } = useRouteParams<'BomEditor'>() ?? {};
  if (id) return <StoredBomEditor id={id} />;
  return itemId ? <ItemBomEditor itemId={itemId} /> : <BomEditor storedValues={buildEmptyBomValues(null)} />;
}

function StoredBomEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('engineering.bom.one')} query={useBom(id)}>
      {(source) => <BomEditor source={source} storedValues={buildBomValues(source)} />}
    </RecordLoader>
  );
}

function ItemBomEditor({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('engineering.editor.newTitle')} query={useItem(itemId)}>
      {({ id, name }) => <BomEditor storedValues={buildEmptyBomValues({ id, name })} />}
    </RecordLoader>
  );
}

function BomEditor({ source, storedValues }: { source?: Bom; storedValues: BomValues }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draftId = source?.status === 'draft' ? source.id : undefined;
  const form = useForm({ resolver: zodResolver(bomSchema), defaultValues: storedValues });
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => saveBom(draftId, body, options),
    ({ id }) => (draftId ? navigation.goBack() : navigation.replace('Bom', { id })),
  );

  return (
    <FormScreen
      title={
        source
          ? t('engineering.bom.draftRevision', { revision: draftId ? source.revision : source.next_revision })
          : t('engineering.editor.newTitle')
      }
      form={form}
      draftKey={`bom.${source?.id ?? storedValues.item?.id ?? 'new'}`}
      storedValues={storedValues}
      footer={
        <RoutingTimeFooter control={form.control}>
          <Button icon="check" label={t('engineering.editor.saveDraft')} isPending={isPending} onPress={submit} />
        </RoutingTimeFooter>
      }
    >
      {source ? (
        <SummaryCard icon={RECORD_ICONS.bom} overline={source.sku} title={source.item_name} />
      ) : (
        <Card>
          <FormReferenceField
            control={form.control}
            name="item"
            label={t('engineering.editor.product')}
            renderPicker={({ onPick, onClose }) => (
              <ItemPicker newItemType="finished" onPick={([item]) => onPick(item)} onClose={onClose} />
            )}
          />
        </Card>
      )}
      <BomLineFields control={form.control} />
      <BomOperationFields control={form.control} />
    </FormScreen>
  );
}

function RoutingTimeFooter({ control, children }: { control: BomControl; children: ReactNode }) {
  const { t } = useTranslation();
  const operations = useWatch({ control, name: 'operations' });
  const minutes = sumDecimals(operations.map((operation) => parseDecimal(operation.minutes_per_unit) ?? 0));
  return (
    <TotalFooter label={t('engineering.editor.routingTime')} value={formatMinutes(minutes)}>
      {children}
    </TotalFooter>
  );
}
