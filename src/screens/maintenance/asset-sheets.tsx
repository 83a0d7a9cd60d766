import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDecimalField, FormError, FormSwitch, FormTextField, useSubmit } from '@/components/form';
import { Button, Notice, Sheet } from '@/components/ui';
import { nonNegativeDecimal, parseDecimal, requiredText } from '@/lib/schemas';
import { type Asset, createMeterReading, reportBreakdown } from '@/services/generated';
import { showToast } from '@/stores/overlays';

import { formatRunHours } from './descriptions';

interface AssetSheetProps {
  asset: Asset;
  onClose: () => void;
}

const readingSchema = z.object({ run_hours: nonNegativeDecimal });

export function ReadingSheet({ asset, onClose }: AssetSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(readingSchema), defaultValues: { run_hours: '' } });
  const reading = parseDecimal(useWatch({ control: form.control, name: 'run_hours' }));
  const isLower = Boolean(reading?.lt(asset.run_hours));
  const { submit, isPending } = useSubmit(
    form,
    (values, options) =>
      createMeterReading({ body: { ...values, asset_id: asset.id, confirm_lower: isLower }, ...options }),
    onClose,
  );
  return (
    <Sheet title={t('maintenance.newReading')} onClose={onClose}>
      <FormDecimalField
        control={form.control}
        name="run_hours"
        label={t('maintenance.meterShows')}
        suffix={t('maintenance.hourUnit')}
        hint={t('maintenance.currentReading', { hours: formatRunHours(asset.run_hours) })}
      />
      {isLower && <Notice message={t('maintenance.lowerReading')} />}
      <FormError form={form} />
      <Button
        icon="check"
        label={t(isLower ? 'maintenance.saveLowerReading' : 'maintenance.saveReading')}
        isPending={isPending}
        onPress={submit}
      />
    </Sheet>
  );
}

const breakdownSchema = z.object({ description: requiredText, is_down: z.boolean() });

export function BreakdownSheet({ asset, onClose }: AssetSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(breakdownSchema), defaultValues: { description: '', is_down: true } });
  const { submit, isPending } = useSubmit(
    form,
    (body, options) => reportBreakdown({ path: { id: asset.id }, body, ...options }),
    () => {
      onClose();
      showToast({ message: t('maintenance.reported') });
    },
  );
  return (
    <Sheet title={t('maintenance.reportBreakdown')} onClose={onClose}>
      <FormTextField
        multiline
        maxLength={1000}
        control={form.control}
        name="description"
        label={t('maintenance.whatHappened')}
      />
      <FormSwitch
        control={form.control}
        name="is_down"
        label={t('maintenance.hasStopped')}
        description={t('maintenance.hasStoppedHint')}
      />
      <FormError form={form} />
      <Button variant="danger" icon="send" label={t('maintenance.sendReport')} isPending={isPending} onPress={submit} />
    </Sheet>
  );
}
