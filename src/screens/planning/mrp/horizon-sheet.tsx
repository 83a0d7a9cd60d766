import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/form';
import { Button, SegmentedControl, Sheet } from '@/components/ui';
import { wholeNumber } from '@/lib/schemas';

const PRESET_DAY_COUNTS = [14, 30, 90];
const MAX_DAY_COUNT = 3650;

const horizonSchema = z.object({
  dayCount: wholeNumber.pipe(z.number().max(MAX_DAY_COUNT, { error: () => t('fieldErrors.too_large') })),
});

interface HorizonSheetProps {
  horizonDays: number;
  onRun: (horizonDays: number) => void;
  onClose: () => void;
}

export function HorizonSheet({ horizonDays, onRun, onClose }: HorizonSheetProps) {
  const form = useForm({ resolver: zodResolver(horizonSchema), defaultValues: { dayCount: String(horizonDays) } });
  const typedDayCount = useWatch({ control: form.control, name: 'dayCount' });
  const submit = form.handleSubmit(({ dayCount }) => {
    onClose();
    onRun(dayCount);
  });
  return (
    <Sheet title={t('planning.mrp.horizon')} onClose={onClose}>
      <SegmentedControl
        options={PRESET_DAY_COUNTS.map((count) => ({ value: String(count), label: t('common.days', { count }) }))}
        value={typedDayCount}
        onChange={(value) => form.setValue('dayCount', value, { shouldValidate: true })}
      />
      <FormTextField
        control={form.control}
        name="dayCount"
        label={t('planning.mrp.horizonDays')}
        hint={t('planning.mrp.horizonHint')}
        inputMode="numeric"
      />
      <Button icon="play" label={t('planning.mrp.run')} onPress={() => void submit()} />
    </Sheet>
  );
}
