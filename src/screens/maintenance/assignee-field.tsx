import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ColleaguePicker } from '@/components/colleague-picker';
import { type Binding, FormReferenceField } from '@/components/form/fields';

export function AssigneeField<Values extends FieldValues>(binding: Binding<Values>) {
  const { t } = useTranslation();
  return (
    <FormReferenceField
      {...binding}
      isOptional
      label={t('maintenance.assignee')}
      placeholder={t('maintenance.anyTechnician')}
      renderPicker={(controls) => <ColleaguePicker {...controls} />}
    />
  );
}
