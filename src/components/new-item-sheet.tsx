import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createItem, type Item, type ItemType } from '@/services/generated';

import { FormError, useSubmit } from './form';
import { DEFAULT_UNIT, ItemIdentityFields, itemIdentitySchema } from './item-identity-fields';
import type { CreationControls } from './picker-sheet';
import { Button, Sheet, Text } from './ui';

/** Creates an item from its required fields, so that the form under a picker stays open. */
export function NewItemSheet({ name, type, onCreated, onClose }: CreationControls<Item> & { type: ItemType }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(itemIdentitySchema),
    defaultValues: { name, sku: '', type, unit: DEFAULT_UNIT },
  });
  const { submit, isPending } = useSubmit(form, (body, options) => createItem({ body, ...options }), onCreated);
  return (
    <Sheet title={t('items.new')} onClose={onClose}>
      <Text color="textSecondary">{t('items.newHint')}</Text>
      <ItemIdentityFields control={form.control} />
      <FormError form={form} />
      <Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />
    </Sheet>
  );
}
