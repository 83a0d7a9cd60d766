import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ITEM_TYPE_ICONS } from '@/constants/icons';
import { requiredText } from '@/lib/schemas';
import { zItemType } from '@/services/generated/zod.gen';

import { FormOptionField, FormTextField } from './form';
import { Row } from './ui';

export const DEFAULT_UNIT = 'ea';

export const itemIdentitySchema = z.object({
  sku: requiredText,
  name: requiredText,
  type: zItemType,
  unit: requiredText,
});

type IdentityValues = z.input<typeof itemIdentitySchema>;

/** The four fields that every item needs. */
export function ItemIdentityFields<Values extends IdentityValues>(props: {
  control: Control<Values, unknown, FieldValues>;
}) {
  const { t } = useTranslation();
  // react-hook-form cannot resolve the field paths of a generic form.
  const control = props.control as unknown as Control<IdentityValues, unknown, FieldValues>;
  const typeOptions = zItemType.options.map((value) => ({
    value,
    label: t(`items.types.${value}`),
    description: t(`items.typeHints.${value}`),
    icon: ITEM_TYPE_ICONS[value],
  }));
  return (
    <>
      <FormTextField control={control} name="name" label={t('common.name')} />
      <FormTextField
        control={control}
        name="sku"
        label={t('items.sku')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Row align="flex-start">
        <FormOptionField flex={5} control={control} name="type" label={t('items.type')} options={typeOptions} />
        <FormTextField
          flex={2}
          control={control}
          name="unit"
          label={t('items.unit')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Row>
    </>
  );
}
