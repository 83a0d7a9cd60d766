import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { requiredText } from '@/lib/schemas';
import { getHealth } from '@/services/generated';
import { setServerUrl } from '@/services/http-client';
import { useSettingsStore } from '@/stores/settings';

const serverSchema = z.object({
  address: requiredText.transform((text) =>
    (/^https?:\/\//i.test(text) ? text : `https://${text}`).replace(/\/+$/, ''),
  ),
});

/** Asks for the server's address, and stores it once a Taktline server has answered there. */
export function ServerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(serverSchema),
    defaultValues: { address: useSettingsStore((state) => state.serverUrl) },
  });
  const { isSubmitting } = useFormState({ control: form.control });

  const connectServer = async ({ address }: { address: string }) => {
    try {
      await getHealth({ baseURL: address });
    } catch {
      form.setError('address', {
        message: t(/^http:/i.test(address) ? 'auth.serverCleartext' : 'auth.serverUnreachable'),
      });
      return;
    }
    setServerUrl(address);
    onClose();
  };
  const submit = () => void form.handleSubmit(connectServer)();

  return (
    <Sheet title={t('auth.serverAddress')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="address"
        label={t('auth.serverAddress')}
        hint={t('auth.serverHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label={t('auth.connect')} isPending={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
