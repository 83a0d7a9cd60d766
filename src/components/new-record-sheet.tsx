import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requiredText } from '@/lib/schemas';
import type { Send } from '@/services/use-command';

import { FormError, FormTextField, useSubmit } from './form';
import type { CreationControls } from './picker-sheet';
import { Button, Sheet } from './ui';

const nameSchema = z.object({ name: requiredText });

interface NewRecordSheetProps<Created> extends CreationControls<Created> {
  title: string;
  /** Says where the record's other fields are. */
  hint: string;
  create: Send<{ name: string }, Created>;
}

/** Creates a record from its name alone, so that the form under a picker stays open. */
export function NewRecordSheet<Created>({
  title,
  hint,
  name,
  create,
  onCreated,
  onClose,
}: NewRecordSheetProps<Created>) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { name } });
  const { submit, isPending } = useSubmit(form, create, onCreated);
  return (
    <Sheet title={title} onClose={onClose}>
      <FormTextField control={form.control} name="name" label={t('common.name')} hint={hint} />
      <FormError form={form} />
      <Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />
    </Sheet>
  );
}
