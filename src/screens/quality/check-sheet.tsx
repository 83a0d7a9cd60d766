import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FormDecimalField, FormTextField } from '@/components/form';
import { Button, Row, SegmentedControl, Sheet } from '@/components/ui';
import type { InspectionCheck } from '@/services/generated';

import { CHECK_ICONS, createCheckSchema } from './check-form';

/** The iOS decimal pad has no minus sign. */
export const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' } as const);

interface CheckSheetProps {
  /** The check to edit. Without one, the sheet adds a check. */
  check?: InspectionCheck;
  otherNames: string[];
  onSave: (check: InspectionCheck) => void;
  onClose: () => void;
}

export function CheckSheet({ check, otherNames, onSave, onClose }: CheckSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createCheckSchema(otherNames)),
    defaultValues: {
      name: check?.name ?? '',
      kind: check?.kind ?? 'measurement',
      unit: check?.unit ?? '',
      min: check?.min ?? '',
      max: check?.max ?? '',
    },
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const limitProps = { control, flex: 1, inputMode: undefined, keyboardType: SIGNED_KEYBOARD };
  const save = handleSubmit((saved) => {
    onClose();
    onSave(saved);
  });
  return (
    <Sheet title={t(check ? 'quality.editCheck' : 'quality.newCheck')} onClose={onClose}>
      <SegmentedControl
        options={[
          { value: 'measurement', label: t('quality.kinds.measurement'), icon: CHECK_ICONS.measurement },
          { value: 'pass_fail', label: t('quality.kinds.pass_fail'), icon: CHECK_ICONS.pass_fail },
        ]}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormTextField control={control} name="name" label={t('quality.checkName')} />
      {kindField.value === 'measurement' && (
        <Row align="flex-start">
          <FormDecimalField {...limitProps} name="min" label={t('quality.min')} />
          <FormDecimalField {...limitProps} name="max" label={t('quality.max')} />
          <FormTextField flex={1} control={control} name="unit" label={t('quality.unit')} autoCapitalize="none" />
        </Row>
      )}
      <Button icon="check" label={t('quality.saveCheck')} onPress={() => void save()} />
    </Sheet>
  );
}
