import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form';
import type { Binding } from '@/components/form/fields';
import { IconButton } from '@/components/ui';

export function EmailField<Values extends FieldValues>(binding: Binding<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...binding}
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

interface PasswordFieldProps {
  label?: string;
  isNew?: boolean;
  onSubmitEditing?: () => void;
}

export function PasswordField<Values extends FieldValues>({
  label,
  isNew,
  ...props
}: Binding<Values> & PasswordFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      label={label ?? t('auth.password')}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
