import noop from 'lodash/noop';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form';
import { ScanButton } from '@/components/scan/scan-button';
import { TextField } from '@/components/ui';

interface TrackingValues {
  carrier: string;
  tracking_reference: string;
}

export function TrackingFields<Values extends TrackingValues>({
  control,
}: {
  control: Control<Values, unknown, FieldValues>;
}) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'tracking_reference' as FieldPath<Values> });
  return (
    <>
      <FormTextField
        control={control}
        name={'carrier' as FieldPath<Values>}
        label={t('sales.dispatch.carrier')}
        autoCapitalize="words"
      />
      <TextField
        label={t('sales.dispatch.tracking')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={String(field.value)}
        onChange={field.onChange}
        accessory={
          <ScanButton
            title={t('sales.dispatch.scanTracking')}
            types={[]}
            onScan={noop}
            onUnmatched={({ code }) => void field.onChange(code)}
          />
        }
      />
    </>
  );
}
