import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSwitch, FormTextField } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { requiredText } from '@/lib/schemas';
import type { ChecklistEntry } from '@/services/generated';

const stepSchema = z.object({ title: requiredText, done: z.boolean() });

export function NewStepSheet({ onAdd, onClose }: { onAdd: (step: ChecklistEntry) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(stepSchema), defaultValues: { title: '', done: false } });
  const submit = form.handleSubmit((step) => {
    onClose();
    onAdd(step);
  });
  return (
    <Sheet title={t('maintenance.addStep')} onClose={onClose}>
      <FormTextField control={form.control} name="title" label={t('maintenance.step')} />
      <FormSwitch control={form.control} name="done" label={t('maintenance.stepIsDone')} />
      <Button icon="plus" label={t('maintenance.addToChecklist')} onPress={() => void submit()} />
    </Sheet>
  );
}
