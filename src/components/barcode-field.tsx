import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Binding } from './form/fields';
import { ScanButton } from './scan/scan-button';
import { TextField } from './ui';

/** A record's own barcode, typed or read from the camera. */
export function BarcodeField<Values extends FieldValues>({ hint, ...binding }: Binding<Values> & { hint?: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  const { ref, value, onChange } = field;
  return (
    <TextField
      ref={ref}
      label={t('items.barcode')}
      hint={hint}
      autoCapitalize="none"
      autoCorrect={false}
      value={String(value ?? '')}
      error={fieldState.error?.message}
      onChange={onChange}
      accessory={
        <ScanButton
          types={['item', 'location', 'asset']}
          onScan={({ name, code }) => t('items.barcodeTaken', { name: name || code })}
          onUnmatched={({ code, gs1 }) => void onChange(gs1?.gtin ?? code)}
        />
      }
    />
  );
}
