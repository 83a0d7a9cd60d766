import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BarcodeField } from '@/components/barcode-field';
import {
  FormDecimalField,
  FormOptionField,
  FormReferenceField,
  FormScreen,
  FormSwitch,
  FormTextField,
  useSubmit,
} from '@/components/form';
import { PartnerPicker } from '@/components/partner-picker';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card, Row, Section } from '@/components/ui';
import { ITEM_TYPE_ICONS } from '@/constants/icons';
import { useCan } from '@/hooks/use-session';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import type { Item } from '@/services/generated';
import { zItemType } from '@/services/generated/zod.gen';
import { saveItem, useItem } from '@/services/items';

import { buildItemValues, itemSchema } from './item-form';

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
  const typeOptions = zItemType.options.map((value) => ({
    value,
    label: t(`items.types.${value}`),
    icon: ITEM_TYPE_ICONS[value],
  }));

  return (
    <FormScreen
      title={t(item.id ? 'items.edit' : 'items.new')}
      form={form}
      draftKey={`item.${item.id ?? item.barcode ?? 'new'}`}
      storedValues={storedValues}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormTextField control={control} name="name" label={t('common.name')} />
        <FormTextField
          control={control}
          name="sku"
          label={t('items.sku')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <BarcodeField control={control} name="barcode" />
        <Row align="flex-start">
          <FormOptionField flex={2} control={control} name="type" label={t('items.type')} options={typeOptions} />
          <FormTextField
            flex={1}
            control={control}
            name="unit"
            label={t('items.unit')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Row>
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
            label={t('items.leadTimeDays')}
            inputMode="numeric"
            placeholder="0"
          />
          <Row align="flex-start">
            <FormDecimalField
              flex={1}
              control={control}
              name="reorder_point"
              label={t('items.reorderPoint')}
              placeholder="0"
            />
            <FormDecimalField
              flex={1}
              control={control}
              name="safety_stock"
              label={t('items.safetyStock')}
              placeholder="0"
            />
          </Row>
          <Row align="flex-start">
            <FormDecimalField
              flex={1}
              control={control}
              name="min_order_qty"
              label={t('items.minOrderQty')}
              placeholder="0"
            />
            <FormDecimalField
              flex={1}
              control={control}
              name="order_multiple"
              label={t('items.orderMultiple')}
              placeholder="0"
            />
          </Row>
        </Card>
      </Section>
    </FormScreen>
  );
}
