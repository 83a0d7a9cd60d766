import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormDateField,
  FormDecimalField,
  FormReferenceField,
  FormScreen,
  FormTextField,
  useSubmit,
} from '@/components/form';
import { ItemPicker } from '@/components/item-picker';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Row, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSite } from '@/hooks/use-session';
import { addDays, getToday } from '@/lib/dates';
import { formatQty } from '@/lib/format';
import { optionalText, positiveDecimal, type Reference, requiredReference } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { WorkOrder } from '@/services/generated';
import { useItem } from '@/services/items';
import { saveWorkOrder, useWorkOrder } from '@/services/production';

import { ProductPreview } from './product-preview';

const DEFAULT_DURATION_DAYS = 7;

const workOrderSchema = z
  .object({
    item: requiredReference,
    qty: positiveDecimal,
    start_date: z.string(),
    due_date: z.string(),
    notes: optionalText,
    version: z.number().optional(),
  })
  .transform(({ item, ...fields }) => ({ ...fields, item_id: item.id }));

function buildValues(stored: WorkOrder | undefined, item: Reference | null): z.input<typeof workOrderSchema> {
  if (!stored) {
    return { item, qty: '', start_date: getToday(), due_date: addDays(getToday(), DEFAULT_DURATION_DAYS), notes: '' };
  }
  const { qty, start_date, due_date, notes, version } = stored;
  return { item: { id: stored.item_id, name: stored.item_name }, qty, start_date, due_date, notes, version };
}

export function WorkOrderEditorScreen() {
  const { id, itemId } = useRouteParams<'WorkOrderEditor'>() ?? {};
  if (id) return <StoredOrderEditor id={id} />;
  return itemId ? <ItemOrderEditor itemId={itemId} /> : <WorkOrderEditor />;
}

function StoredOrderEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('production.order.edit')} query={useWorkOrder(id)}>
      {(stored) => <WorkOrderEditor stored={stored} />}
    </RecordLoader>
  );
}

function ItemOrderEditor({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('production.order.new')} query={useItem(itemId)}>
      {({ id, name }) => <WorkOrderEditor item={{ id, name }} />}
    </RecordLoader>
  );
}

function WorkOrderEditor({ stored, item }: { stored?: WorkOrder; item?: Reference }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const site = useSite();
  const storedValues = buildValues(stored, item ?? null);
  const form = useForm({ resolver: zodResolver(workOrderSchema), defaultValues: storedValues });
  const { control } = form;
  const [product, qty] = useWatch({ control, name: ['item', 'qty'] });
  const fixedFields = { site_id: stored?.site_id ?? site.id, sales_order_line_id: stored?.sales_order_line_id };
  const { submit, isPending } = useSubmit(
    form,
    (fields, options) => saveWorkOrder(stored?.id, { ...fields, ...fixedFields }, options),
    ({ id }) => (stored ? navigation.goBack() : navigation.replace('WorkOrder', { id })),
  );

  return (
    <FormScreen
      title={t(stored ? 'production.order.edit' : 'production.order.new')}
      form={form}
      draftKey={`work-order.${stored?.id ?? item?.id ?? 'new'}`}
      storedValues={storedValues}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      {stored ? (
        <SummaryCard
          icon={RECORD_ICONS.work_order}
          overline={stored.number}
          title={stored.item_name}
          subtitle={
            stored.released_at && t('production.order.qtyFixedHint', { qty: formatQty(stored.qty, stored.unit) })
          }
        />
      ) : (
        <SummaryCard
          icon={RECORD_ICONS.work_order}
          overline={site.name}
          title={t('production.order.newTitle')}
          subtitle={t('production.order.newHint')}
        />
      )}
      <Card>
        {!stored && (
          <FormReferenceField
            control={control}
            name="item"
            label={t('production.order.product')}
            renderPicker={({ onPick, onClose }) => (
              <ItemPicker filter={{ has_bom: true }} onPick={([picked]) => onPick(picked)} onClose={onClose} />
            )}
          />
        )}
        {!stored?.released_at && <FormDecimalField control={control} name="qty" label={t('common.quantity')} />}
        <Row align="flex-start">
          <FormDateField flex={1} control={control} name="start_date" label={t('production.order.startDate')} />
          <FormDateField flex={1} control={control} name="due_date" label={t('production.order.dueDate')} />
        </Row>
        <FormTextField multiline control={control} name="notes" label={t('production.order.notes')} />
      </Card>
      {!stored && product && <ProductPreview itemId={product.id} qty={qty} />}
    </FormScreen>
  );
}
