import { useTranslation } from 'react-i18next';

import { FormDateField, FormTextField } from '@/components/form';
import { Card } from '@/components/ui';

import type { WorkControl } from './work-form';

export function JobDetailsCard({ control }: { control: WorkControl }) {
  const { t } = useTranslation();
  return (
    <Card>
      <FormTextField control={control} name="title" label={t('maintenance.jobTitle')} />
      <FormDateField control={control} name="due_date" label={t('maintenance.due')} />
    </Card>
  );
}
