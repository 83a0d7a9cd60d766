import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, FormTextField, useSubmit } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { useMe } from '@/hooks/use-session';
import { newPassword, requiredText } from '@/lib/schemas';
import { PasswordField } from '@/screens/auth/credential-fields';
import { changePassword, type PasswordChangeInput, updateProfile } from '@/services/generated';
import { saveTokens } from '@/services/http-client';
import { showToast } from '@/stores/overlays';

const nameSchema = z.object({ name: requiredText });
const passwordSchema = z.object({ current_password: z.string(), password: newPassword });

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { name: useMe().name } });
  const { submit, isPending } = useSubmit(form, (body) => updateProfile({ body }), onClose);
  return (
    <Sheet title={t('admin.profile.changeName')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.yourName')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />
    </Sheet>
  );
}

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const isPasswordless = useMe().is_passwordless;
  const form = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { current_password: '', password: '' },
  });
  const { submit, isPending } = useSubmit(form, replacePassword, () => {
    showToast({ message: t('admin.profile.passwordChanged') });
    onClose();
  });
  return (
    <Sheet
      title={t(isPasswordless ? 'admin.profile.choosePassword' : 'admin.profile.changePassword')}
      onClose={onClose}
    >
      {!isPasswordless && (
        <PasswordField control={form.control} name="current_password" label={t('admin.profile.currentPassword')} />
      )}
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button icon="check" label={t('common.save')} isPending={isPending} onPress={submit} />
    </Sheet>
  );
}

/** The change ends every sign-in, so this phone continues with the tokens of the response. */
async function replacePassword(body: PasswordChangeInput) {
  const response = await changePassword({ body });
  await saveTokens(response.data);
  return response;
}
