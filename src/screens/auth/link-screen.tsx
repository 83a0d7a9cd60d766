import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormError, useSubmit } from '@/components/form';
import { Button, Notice, Text } from '@/components/ui';
import { newPassword } from '@/lib/schemas';
import { getHost } from '@/lib/urls';
import { verifyLink } from '@/services/generated';
import { setServerUrl } from '@/services/http-client';
import { startSession } from '@/services/session';
import { clearPendingLink, type SignInLink } from '@/services/sign-in-links';
import { useSettingsStore } from '@/stores/settings';

import { AuthLayout } from './auth-layout';
import { PasswordField } from './credential-fields';
import { LinkRequestForm } from './link-request-form';

/** Uses a mailed link. It waits for a tap, so that opening a link never signs anyone in by itself. */
export function LinkScreen({ link }: { link: SignInLink }) {
  const { t } = useTranslation();
  const serverUrl = useSettingsStore((state) => state.serverUrl);
  const needsPassword = link.purpose !== 'sign_in';
  const form = useForm({
    resolver: zodResolver(z.object({ password: needsPassword ? newPassword : z.string() })),
    defaultValues: { password: '' },
  });
  const { submit, isPending } = useSubmit(
    form,
    ({ password }) => signInWithLink(link, password || undefined),
    clearPendingLink,
  );
  const isExpired = useFormState({ control: form.control }).errors.root?.type === 'invalid_link';

  return (
    <AuthLayout
      title={t(isExpired ? 'auth.link.expiredTitle' : `auth.link.titles.${link.purpose}`)}
      footer={<Button variant="text" label={t('auth.backToSignIn')} onPress={clearPendingLink} />}
    >
      <Text color="textSecondary">
        {t(isExpired ? 'auth.link.expiredMessage' : `auth.link.messages.${link.purpose}`)}
      </Text>
      {link.server !== serverUrl && (
        <Notice
          tone={serverUrl ? 'amber' : 'blue'}
          icon="server-network"
          message={t('auth.link.otherServer', { server: getHost(link.server) })}
        />
      )}
      {isExpired ? (
        <LinkRequestForm isPasswordReset={needsPassword} serverUrl={link.server} />
      ) : (
        <>
          {needsPassword && (
            <PasswordField
              isNew
              control={form.control}
              name="password"
              label={t('auth.newPassword')}
              onSubmitEditing={submit}
            />
          )}
          <FormError form={form} />
          <Button
            label={t(needsPassword ? 'auth.saveAndSignIn' : 'auth.signIn')}
            isPending={isPending}
            onPress={submit}
          />
        </>
      )}
    </AuthLayout>
  );
}

/** Switches to the link's server only after that server has accepted the code. */
async function signInWithLink({ code, server }: SignInLink, password: string | undefined) {
  const response = await verifyLink({ baseURL: server, body: { code, password } });
  setServerUrl(server);
  return startSession(Promise.resolve(response));
}
