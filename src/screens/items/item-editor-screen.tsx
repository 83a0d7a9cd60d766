import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BarcodeField } from '@/components/barcode-field';
import {
  FormDecimalField,
  FormReferenceField,
  FormScreen,
  FormSwitch,
  FormTextField,
  useSubmit,
} from '@/components/form';
import { ItemIdentityFields } from '@/components/item-identity-fields';
import { PartnerPicker } from '@/components/partner-picker';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Row, Section } from '@/components/ui';
import { useCan } from '@/hooks/use-session';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { Item, ItemInput } from '@/services/generated';
import { saveItem, useItem } from '@/services/items';

import { buildItemValues, itemSchema, type ItemValues } from './item-form';

const PLANNING_QTY_ROWS = [
  ['reorder_point', 'safety_stock'],
  ['min_order_qty', 'order_multiple'],
] as const;

export function ItemEditorScreen() {
  const { id, barcode } = useRouteParams<'ItemEditor'>() ?? {};
  return id ? <StoredItemEditor id={id} /> : <ItemEditor item={{ barcode }} />;
}

function StoredItemEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('items.edit')} query={useItem(id)}>
      {(item) => <ItemEditor item={item} />}
    </RecordLoader>
  );
}

function ItemEditor({ item }: { item: Partial<Item> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  const storedValues = buildItemValues(item);
  const form = useForm({ resolver: zodResolver(itemSchema), defaultValues: storedValues });
  const { control } = form;
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => saveItem(item.id, body, options),
    ({ id }) => (item.id ? navigation.goBack() : navigation.replace('Item', { id })),
  );

  return (
    <FormScreen
      title={t(item.id ? 'items.edit' : 'items.new')}
      form={form}
      draftKey={`item.${item.id ?? item.barcode ?? 'new'}`}
      storedValues={storedValues}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <ItemIdentityFields control={control} />
        <BarcodeField control={control} name="barcode" />
        {item.id ? (
          <FormSwitch
            control={control}
            name="has_integer_qty"
            label={t('items.hasIntegerQty')}
            description={t('items.hasIntegerQtyHint')}
          />
        ) : null}
      </Card>
      <Section title={t('items.prices')}>
        <Card>
          <Row align="flex-start">
            <FormDecimalField flex={1} control={control} name="price" label={t('items.price')} placeholder="0" />
            {can('cost.read') && (
              <FormDecimalField flex={1} control={control} name="cost" label={t('items.cost')} placeholder="0" />
            )}
          </Row>
        </Card>
      </Section>
      <PlanningFields control={control} />
    </FormScreen>
  );
}

function PlanningFields({ control }: { control: Control<ItemValues, unknown, ItemInput> }) {
  const { t } = useTranslation();
  const isStocked = useWatch({ control, name: 'type' }) !== 'service';
  return (
    <Section title={t('items.planning')}>
      <Card>
        <FormReferenceField
          isOptional
          control={control}
          name="supplier"
          label={t('items.supplier')}
          placeholder={t('common.none')}
          renderPicker={(controls) => <PartnerPicker kind="supplier" {...controls} />}
        />
        <FormTextField
          control={control}
          name="lead_time_days"
          label={t('items.leadTime')}
          suffix={t('items.dayUnit')}
          inputMode="numeric"
          placeholder="0"
        />
        {isStocked &&
          PLANNING_QTY_ROWS.map((names) => (
            <Row key={names[0]} align="flex-start">
              {names.map((name) => (
                <FormDecimalField
                  key={name}
                  flex={1}
                  control={control}
                  name={name}
                  label={t(`items.quantities.${name}`)}
                  placeholder="0"
                />
              ))}
            </Row>
          ))}
      </Card>
    </Section>
  );
}
