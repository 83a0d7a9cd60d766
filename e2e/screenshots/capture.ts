import type { Page } from '@playwright/test';
import kebabCase from 'lodash/kebabCase';

import type { RouteName, Routes } from '@/navigation/routes';

import logins from '../../dev/logins.json';
import { type Account, createAdmin, signInAccount } from '../support/api';
import { serverUrl } from '../support/environment';
import { expect, type Phone, test } from '../support/phone';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_TEXT_SCALE = 1.3;
/** Lets a sheet and a list's layout finish. */
const SETTLE_MS = 500;
/** SHOTS=light captures only the first picture of each screen. */
const isLightOnly = process.env.SHOTS === 'light';

interface Scenario<Name extends RouteName> {
  /** Distinguishes several pictures of one route, such as an open sheet. */
  variant?: string;
  /** A role of the demo factory. The default is Admin. */
  role?: string;
  /** Finds the record to open in the demo factory. */
  getParams?: (account: Account) => Promise<Routes[Name]>;
  /** Runs after the screen has loaded. */
  prepare?: (phone: Phone) => Promise<void>;
}

/** Captures a route of the demo factory in light, in dark, on a small phone, at full length and with large text. */
export function captureScreen<Name extends RouteName>(
  route: Name,
  { variant, role = 'Admin', getParams, prepare }: Scenario<Name> = {},
): void {
  const name = kebabCase(`${route} ${variant ?? ''}`);
  test(name, async ({ phone, page }) => {
    const account = await signInAccount(logins.users.find((user) => user.role === role)?.email ?? '', logins.password);
    await phone.open(account, route, await getParams?.(account));
    await waitUntilLoaded(page);
    await prepare?.(phone);
    await savePictures(page, name);
  });
}

/** Captures a list in an empty company, when the server fails, and offline. */
export function captureListStates(route: RouteName): void {
  const name = kebabCase(route);
  test(`${name} states`, async ({ phone, page }) => {
    const account = await createAdmin();
    await page.route(`${serverUrl}/**`, (request) =>
      request.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await phone.open(account, route);
    await savePicture(page, `${name}-error`);
    await page.unrouteAll();
    await page.reload();
    await savePicture(page, `${name}-empty`);
    await page.context().setOffline(true);
    await savePicture(page, `${name}-offline`);
  });
}

export async function savePictures(page: Page, name: string): Promise<void> {
  await savePicture(page, name);
  if (isLightOnly) return;
  await page.emulateMedia({ colorScheme: 'dark' });
  await savePicture(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(SMALL_VIEWPORT);
  await savePicture(page, `${name}-small`);
  await page.setViewportSize({ width: 390, height: 1600 });
  await savePicture(page, `${name}-full`);
  await page.setViewportSize(SMALL_VIEWPORT);
  await enlargeText(page);
  await savePicture(page, `${name}-large-text`);
}

/** Approximates the system's text size setting, which a browser does not have. Icons keep their size, as on a phone. */
async function enlargeText(page: Page): Promise<void> {
  await page.locator('[dir="auto"]:not([aria-hidden]), span, input, textarea').evaluateAll((elements, scale) => {
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: `${parseFloat(fontSize) * scale}px`, lineHeight: `${parseFloat(lineHeight) * scale}px` };
    });
    elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
  }, LARGE_TEXT_SCALE);
}

/** Returns the first row of a demo list, for getParams. */
export function getFirstRow<Row>(response: { data: { data: Row[] } }): Row {
  const [row] = response.data.data;
  if (!row) throw new Error('the demo factory has no row for this screenshot');
  return row;
}

async function savePicture(page: Page, name: string): Promise<void> {
  await waitUntilLoaded(page);
  await page.waitForTimeout(SETTLE_MS);
  await expect(page.getByText('This screen stopped working')).toHaveCount(0);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}
