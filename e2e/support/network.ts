import { serverUrl } from './environment';
import type { Phone } from './phone';

/** Makes every request to the server fail. Unlike a browser that is offline, the app can still restart. */
export async function disconnectServer({ page }: Phone): Promise<void> {
  await page.route(`${serverUrl}/**`, (route) => route.abort('internetdisconnected'));
}

export async function reconnectServer({ page }: Phone): Promise<void> {
  await page.unroute(`${serverUrl}/**`);
}

/** Waits until the site's codes are stored, with `lot` among them if it is given. The lots are fetched last. */
export async function waitForPrefetch({ page }: Phone, lot = ''): Promise<void> {
  await page.waitForFunction(
    (expectedLot) =>
      Object.entries(localStorage).some(([key, value]) => /scanCodes.*"lot"/.test(key) && String(value).includes(expectedLot)),
    lot && `"lot":"${lot}"`,
  );
}
