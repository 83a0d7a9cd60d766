import { addEventListener, getInitialURL } from 'expo-linking';
import { t } from 'i18next';
import { z } from 'zod';
import { create } from 'zustand';

import { askConfirmation } from '@/stores/overlays';
import { useSessionStore } from '@/stores/session';

import { zLinkPurpose } from './generated/zod.gen';

/** Matches taktline://sign-in-link?… and the same route on a development URL. */
const LINK_PATTERN = /\/sign-in-link\/?\?([^#]*)/;

const linkSchema = z.object({
  code: z.string().min(1),
  purpose: zLinkPurpose,
  server: z.url({ protocol: /^https?$/ }),
});

export type SignInLink = z.infer<typeof linkSchema>;

/** The mailed link that the user has opened and not yet used. */
export const usePendingLinkStore = create<{ link: SignInLink | null }>(() => ({ link: null }));

export const clearPendingLink = (): void => usePendingLinkStore.setState({ link: null });

let subscription: { remove: () => void } | undefined;

/** Receives the link that started the app, and each one that arrives while it runs. */
export async function listenForSignInLinks(signOut: () => Promise<void>): Promise<void> {
  subscription?.remove();
  subscription = addEventListener('url', ({ url }) => void receiveUrl(url, signOut));
  const initialUrl = await getInitialURL();
  // The question to a signed-in user needs the screens, so the start must not wait for the answer.
  if (initialUrl) void receiveUrl(initialUrl, signOut);
}

function parseSignInLink(url: string): SignInLink | undefined {
  const query = LINK_PATTERN.exec(url)?.[1];
  return query ? linkSchema.safeParse(Object.fromEntries(new URLSearchParams(query))).data : undefined;
}

async function receiveUrl(url: string, signOut: () => Promise<void>): Promise<void> {
  const link = parseSignInLink(url);
  if (!link) return;
  const { isSignedIn, me } = useSessionStore.getState();
  if (isSignedIn) {
    const isConfirmed = await askConfirmation({
      title: t('auth.link.replaceTitle'),
      message: t('auth.link.replaceMessage', { email: me?.email ?? '' }),
      confirmLabel: t('auth.signOut'),
    });
    if (!isConfirmed) return;
    await signOut();
  }
  usePendingLinkStore.setState({ link });
}
