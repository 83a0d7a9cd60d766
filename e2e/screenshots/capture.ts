import type { Page } from '@playwright/test';
import difference from 'lodash/difference';
import kebabCase from 'lodash/kebabCase';

import type { RouteName, Routes } from '@/navigation/routes';

import logins from '../../dev/logins.json';
import { type Account, createAdmin, signInAccount } from '../support/api';
import { serverUrl } from '../support/environment';
import { expect, type Phone, test } from '../support/phone';
import { switchColorScheme } from './color-scheme';
import { findLayoutDefects } from './layout-defects';
import { lengthenResponses } from './long-values';
import { listVisibleDialogs } from './visible-dialogs';

const OUTPUT_DIRECTORY = 'build/screenshots';
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 360, height: 640 };
const TALL_VIEWPORT = { width: 390, height: 1600 };
const LARGE_TEXT_SCALE = 1.3;
/** Longer than a search field's debounce. */
const LOAD_IDLE_MS = 400;
const LAYOUT_IDLE_MS = 100;

type Picture = 'light' | 'dark' | 'full' | 'offline' | 'small' | 'large-text' | 'error' | 'empty' | 'long-names';

/** SHOTS=light,long-names captures only those pictures. */
const isSelected = (...pictures: Picture[]): boolean =>
  pictures.some((picture) => process.env.SHOTS?.split(',').includes(picture) ?? true);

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

/**
 * Captures a route of the demo factory, then the route's long-names, error and empty pictures.
 * A variant with `prepare` opens as another scenario does, so it does not repeat those three.
 */
export function captureScreen<Name extends RouteName>(
  route: Name,
  { variant, role = 'Admin', getParams, prepare }: Scenario<Name> = {},
): void {
  const name = kebabCase(`${route} ${variant ?? ''}`);
  test(name, async ({ phone, page }) => {
    const account = await signInAccount(logins.users.find((user) => user.role === role)?.email ?? '', logins.password);
    const params = await getParams?.(account);
    const openRoute = async (user: Account) => {
      await phone.clearStorage();
      await phone.open(user, route, params);
      await waitUntilLoaded(page);
    };

    if (isSelected('light', 'dark', 'full', 'offline', 'small', 'large-text')) {
      await openRoute(account);
      await prepare?.(phone);
      await savePictures(page, name);
    }
    if (variant && prepare) return;

    if (isSelected('long-names')) {
      await page.setViewportSize(SMALL_VIEWPORT);
      await lengthenResponses(page);
      await openRoute(account);
      await savePicture(page, name, 'long-names');
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    }
    if (isSelected('error', 'empty')) {
      await page.setViewportSize(DEFAULT_VIEWPORT);
      await failRequests(page);
      // An empty company has no record with the scenario's id, so a detail's empty picture is "Not found".
      await openRoute(await createAdmin());
      await savePicture(page, name, 'error');
      await recoverRequests(page);
      await savePicture(page, name, 'empty');
    }
  });
}

/** Captures the open screen in light, in dark, at full length, on a small phone, with large text and offline. */
export async function savePictures(page: Page, name: string): Promise<void> {
  await waitUntilLoaded(page);
  const openDialogs = await page.evaluate(listVisibleDialogs);
  const saveWithDialogs = (picture: Picture) => savePicture(page, name, picture, openDialogs);
  await saveWithDialogs('light');
  if (isSelected('dark')) {
    await switchColorScheme(page, 'dark');
    await saveWithDialogs('dark');
    await switchColorScheme(page, 'light');
  }
  await page.setViewportSize(TALL_VIEWPORT);
  await saveWithDialogs('full');
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveWithDialogs('small');
  const restoreText = await enlargeText(page);
  await saveWithDialogs('large-text');
  await restoreText();
  await page.setViewportSize(DEFAULT_VIEWPORT);
  await setOffline(page, true);
  await saveWithDialogs('offline');
  await setOffline(page, false);
}

/** Returns the first row of a demo list, for getParams. */
export function getFirstRow<Row>(response: { data: { data: Row[] } }): Row {
  const [row] = response.data.data;
  if (!row) throw new Error('the demo factory has no row for this screenshot');
  return row;
}

async function savePicture(page: Page, name: string, picture: Picture, openDialogs: string[] = []): Promise<void> {
  if (!isSelected(picture)) return;
  const path = `${OUTPUT_DIRECTORY}/${picture === 'light' ? name : `${name}-${picture}`}.png`;
  await waitUntilIdle(page, LAYOUT_IDLE_MS);
  await page.screenshot({ path });
  await expect(page.getByText('This screen stopped working')).toHaveCount(0);
  const closedDialogs = difference(openDialogs, await page.evaluate(listVisibleDialogs));
  expect.soft(closedDialogs, `${path} lacks a dialog of the light picture`).toEqual([]);
  // The dark theme has the light theme's layout.
  if (picture === 'dark') return;
  const reported = test.info().errors.map(({ message }) => message);
  const defects = (await page.evaluate(findLayoutDefects)).filter((defect) => !reported.join().includes(defect));
  expect.soft(defects.length, [path, ...defects].join('\n  ')).toBe(0);
}

async function failRequests(page: Page): Promise<void> {
  await page.route(`${serverUrl}/**`, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

/** A reconnect refetches every failed query, which saves a page load. */
async function recoverRequests(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await setOffline(page, true);
  await setOffline(page, false);
  await waitUntilLoaded(page);
}

async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
  await page.waitForFunction((expected) => navigator.onLine === expected, !isOffline);
  // NetInfo reads navigator.onLine on this event, which Chromium can send before it updates the value.
  await page.evaluate(() => (Reflect.get(navigator, 'connection') as EventTarget).dispatchEvent(new Event('change')));
}

/**
 * Approximates the system's text size setting, which a browser does not have. Icons and timers keep their size, as on a phone.
 * Returns the function that restores the sizes.
 */
async function enlargeText(page: Page): Promise<() => Promise<void>> {
  const restore = await page.evaluateHandle((scale) => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"]:not([role="timer"]), span, input, textarea'),
    ];
    const isIcon = (element: Element) => /^\p{Co}$/u.test(element.textContent);
    const entries = elements
      .filter((element) => !isIcon(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const original = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
        const enlarged = {
          fontSize: `${parseFloat(fontSize) * scale}px`,
          lineHeight: `${parseFloat(lineHeight) * scale}px`,
        };
        return { element, original, enlarged };
      });
    entries.forEach(({ element, enlarged }) => Object.assign(element.style, enlarged));
    return () => entries.forEach(({ element, original }) => Object.assign(element.style, original));
  }, LARGE_TEXT_SCALE);
  return () => restore.evaluate((restoreSizes) => restoreSizes());
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await waitUntilIdle(page, LOAD_IDLE_MS);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Waits until the document has not changed for idleMs. */
async function waitUntilIdle(page: Page, idleMs: number): Promise<void> {
  await page.evaluate(async (durationMs) => {
    let changedAt = performance.now();
    const observer = new MutationObserver(() => (changedAt = performance.now()));
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style', 'class'] });
    for (let frameCount = 0; frameCount < 3 || performance.now() - changedAt < durationMs; frameCount++) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, idleMs);
}
