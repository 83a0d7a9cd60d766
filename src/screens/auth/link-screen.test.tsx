import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { clearPendingLink } from '@/services/sign-in-links';
import { useSessionStore } from '@/stores/session';
import { useSettingsStore } from '@/stores/settings';
import { Reply } from '@dev/memory-server';
import { pressButton } from '@dev/testing/press-button';
import { setUpApp } from '@dev/testing/render-app';

const app = setUpApp();
const mockedLinking = jest.mocked(Linking);

const buildUrl = (purpose: string) =>
  `taktline://sign-in-link?${new URLSearchParams({ code: 'CODE', purpose, server: app.server.url })}`;

/** Delivers a URL as the operating system does to a running app. */
function openUrl(url: string): void {
  act(() => mockedLinking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
}

beforeEach(() => {
  clearPendingLink();
  mockedLinking.addEventListener.mockClear();
  mockedLinking.getInitialURL.mockResolvedValue(null);
  app.server.setFixture('GET /healthz', { is_onboarding_open: false, is_mail_configured: true });
  app.server.setFixture('POST /auth/magic/verify', () => new Reply(200, app.server.account.issueTokens()));
});

test('a link that starts a new installation signs in at the link’s server', async () => {
  mockedLinking.getInitialURL.mockResolvedValue(buildUrl('sign_in'));
  app.start({ defaultServerUrl: '' });
  await screen.findByText('Your link is ready to use.');

  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  expect(useSettingsStore.getState().serverUrl).toBe(app.server.url);
});

test('an invitation that reaches the running app sends the chosen password', async () => {
  app.start();
  await screen.findByText('Welcome back');

  openUrl(buildUrl('invitation'));
  fireEvent.changeText(await screen.findByLabelText('New password'), 'a first password');
  await pressButton('Save and sign in');

  await screen.findByRole('tab', { name: 'More' });
  expect(app.server.listRequests('POST /auth/magic/verify')[0]?.body).toEqual({
    code: 'CODE',
    password: 'a first password',
  });
});

test('a link asks a signed-in user before it signs them out', async () => {
  await app.open('More');
  await screen.findByRole('tab', { name: 'More' });

  openUrl(buildUrl('sign_in'));

  expect(await screen.findByText('Sign out to use this link?')).toBeOnTheScreen();
  expect(useSessionStore.getState().isSignedIn).toBe(true);
});

test('a server without mail offers no email link', async () => {
  app.server.setFixture('GET /healthz', { is_onboarding_open: true, is_mail_configured: false });

  app.start();

  await screen.findByRole('button', { name: 'Set up a new company' });
  expect(screen.queryByRole('tab', { name: 'Email link' })).toBeNull();
});
