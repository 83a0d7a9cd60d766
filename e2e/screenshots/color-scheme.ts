import { expect, type Page } from '@playwright/test';

import { darkTheme, lightTheme } from '@/constants/colors';

const RENDER_TIMEOUT_MS = 1_000;

/**
 * Sets the system's colour scheme, and waits until the app shows it. Chromium drops a media query's change event if
 * `matches` is read before the next frame, as each render of useColorScheme does, so a lost switch is repeated.
 */
export async function switchColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  const { colors } = colorScheme === 'dark' ? darkTheme : lightTheme;
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(hasBackground, colors.page, { timeout: RENDER_TIMEOUT_MS });
  }).toPass();
}

/** Runs in the page. */
function hasBackground(hexColor: string): boolean {
  const expected = document.createElement('div').style;
  expected.backgroundColor = hexColor;
  return [...document.querySelectorAll('div')].some(
    (element) => getComputedStyle(element).backgroundColor === expected.backgroundColor,
  );
}
