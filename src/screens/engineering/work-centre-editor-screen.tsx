import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDecimalField, FormScreen, FormTextField, useSubmit } from '@/components/form';
import { padPrice } from '@/components/priced-lines/line-values';
import { RecordLoader } from '@/components/record-detail';
import { Button, Card } from '@/components/ui';
import { useCan, useSite } from '@/hooks/use-session';
import { allowBlank, nonNegativeDecimal, requiredText, wholeNumber } from '@/lib/schemas';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { DEFAULT_CAPACITY_MIN, saveWorkCentre, useWorkCentre } from '@/services/engineering';
import type { WorkCentre } from '@/services/generated';

const workCentreSchema = z.object({
  name: requiredText,
  capacity_min_per_day: wholeNumber,
  hourly_rate: allowBlank(nonNegativeDecimal),
  version: z.number().optional(),
});

export function WorkCentreEditorScreen() {
  const id = useRouteParams<'WorkCentreEditor'>()?.id;
  return id ? <StoredWorkCentreEditor id={id} /> : <WorkCentreEditor />;
}

function StoredWorkCentreEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('engineering.workCentre.edit')} query={useWorkCentre(id)}>
      {(stored) => <WorkCentreEditor stored={stored} />}
    </RecordLoader>
  );
}

function WorkCentreEditor({ stored }: { stored?: WorkCentre }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const site = useSite();
  const can = useCan();
  const storedValues = {
    name: stored?.name ?? '',
    capacity_min_per_day: String(stored?.capacity_min_per_day ?? DEFAULT_CAPACITY_MIN),
    hourly_rate: padPrice(stored?.hourly_rate ?? ''),
    ...(stored && { version: stored.version }),
  };
  const form = useForm({ resolver: zodResolver(workCentreSchema), defaultValues: storedValues });
  const { submit, isPending } = useSubmit(
    form,
    (fields, options) => saveWorkCentre(stored?.id, { ...fields, site_id: stored?.site_id ?? site.id }, options),
    ({ id }) => (stored ? navigation.goBack() : navigation.replace('WorkCentre', { id })),
  );

  return (
    <FormScreen
      title={t(stored ? 'engineering.workCentre.edit' : 'engineering.workCentre.new')}
      form={form}
      draftKey={`work-centre.${stored?.id ?? 'new'}`}
      storedValues={storedValues}
      footer={<Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />}
    >
      <Card>
        <FormTextField control={form.control} name="name" label={t('common.name')} />
        <FormTextField
          control={form.control}
          name="capacity_min_per_day"
          label={t('engineering.workCentre.capacityField')}
          hint={t('engineering.workCentre.capacityHint')}
          inputMode="numeric"
        />
        {can('cost.read') && (
          <FormDecimalField
            control={form.control}
            name="hourly_rate"
            label={t('engineering.workCentre.hourlyRate')}
            hint={t('engineering.workCentre.hourlyRateHint')}
            placeholder="0"
          />
        )}
      </Card>
    </FormScreen>
  );
}
