import { serverUrl } from './environment';
import type { Phone } from './phone';

/** Makes every request to the server fail. Unlike a browser that is offline, the app can still restart. */
export async function disconnectServer({ page }: Phone): Promise<void> {
  await page.route(`${serverUrl}/**`, (route) => route.abort('internetdisconnected'));
}

export async function reconnectServer({ page }: Phone): Promise<void> {
  await page.unroute(`${serverUrl}/**`);
}

/** Waits until the site's codes are stored. The lots are fetched last. */
export async function waitForPrefetch({ page }: Phone): Promise<void> {
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => /scanCodes.*"lot"/.test(key)));
}
