import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { getCalendars, getLocales } from 'expo-localization';
import noop from 'lodash/noop';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, FormTextField, useSubmit } from '@/components/form';
import { Button, Section } from '@/components/ui';
import { email, newPassword, requiredText } from '@/lib/schemas';
import { createCompany } from '@/services/generated';
import { startSession } from '@/services/session';

import { AuthLayout } from './auth-layout';
import { EmailField, PasswordField } from './credential-fields';
import { CurrencyField, TimezoneField } from './region-fields';

const onboardingSchema = z.object({
  company_name: requiredText,
  site_name: requiredText,
  currency: requiredText,
  timezone: requiredText,
  name: requiredText,
  email,
  password: newPassword,
});

export function OnboardingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(onboardingSchema),
    defaultValues: {
      company_name: '',
      site_name: '',
      currency: getLocales()[0].currencyCode ?? 'USD',
      timezone: getCalendars()[0].timeZone ?? 'UTC',
      name: '',
      email: '',
      password: '',
    },
  });
  const { control } = form;
  const { submit, isPending } = useSubmit(form, (body) => startSession(createCompany({ body })), noop);

  return (
    <AuthLayout
      title={t('auth.setUpTitle')}
      hasIllustration={false}
      footer={<Button variant="text" label={t('auth.haveAccount')} onPress={() => navigation.goBack()} />}
    >
      <FormTextField control={control} name="company_name" label={t('auth.companyName')} autoCapitalize="words" />
      <FormTextField control={control} name="site_name" label={t('auth.siteName')} autoCapitalize="words" />
      <TimezoneField control={control} name="timezone" />
      <CurrencyField control={control} name="currency" />
      <Section title={t('auth.yourAccount')} />
      <FormTextField
        control={control}
        name="name"
        label={t('auth.yourName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField control={control} name="email" />
      <PasswordField isNew control={control} name="password" onSubmitEditing={submit} />
      <FormError form={form} />
      <Button label={t('auth.createCompany')} isPending={isPending} onPress={submit} />
    </AuthLayout>
  );
}
