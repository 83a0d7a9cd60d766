import type { Locator, Page } from '@playwright/test';

import logins from '../dev/logins.json';
import { createColleague, signInAccount } from './support/api';
import { expect, type Phone, test } from './support/phone';
import { RequestMonitor } from './support/request-monitor';

const RECOVERY_TITLE = 'This screen stopped working';

async function waitUntilLoaded(page: Page, monitor: RequestMonitor): Promise<void> {
  const skeletons = page.getByRole('progressbar', { name: 'Loading' });
  await expect.poll(async () => (await skeletons.count()) + monitor.pendingCount, { intervals: [25] }).toBe(0);
  expect(await page.getByText(RECOVERY_TITLE).count(), page.url()).toBe(0);
}

/** Taps a link, follows the first row of the list that it opens, if any, and returns. */
async function visitLink(phone: Phone, monitor: RequestMonitor, link: Locator, depth = 0): Promise<void> {
  const { page } = phone;
  const startUrl = page.url();
  await link.click();
  await expect(page).not.toHaveURL(startUrl);
  await waitUntilLoaded(page, monitor);
  const firstRecord = page.getByTestId('record-row').getByRole('button').first();
  // An audit entry has no screen of its own.
  const opensRecords = depth === 0 && !page.url().endsWith('/AuditLog');
  if (opensRecords && (await firstRecord.isVisible())) await visitLink(phone, monitor, firstRecord, depth + 1);
  await phone.tap('Back');
  await expect(page).toHaveURL(startUrl);
}

for (const { role, email } of logins.users) {
  test(`${role} opens every link of Work and More, and the first record of each list`, async ({ phone, page }) => {
    const monitor = new RequestMonitor(page);
    await phone.open(await signInAccount(email, logins.password), 'Home');

    for (const tab of ['Work', 'More']) {
      await phone.tapTab(tab);
      const links = page.getByTestId(`${tab.toLowerCase()}-links`).getByRole('button');
      await expect(links.first()).toBeVisible();
      for (const link of await links.all()) await visitLink(phone, monitor, link);
    }

    expect(monitor.failures).toEqual([]);
  });
}

test('Sales finds the import of partners and orders under More', async ({ phone, admin }) => {
  await phone.open(await createColleague(admin, 'Sales'), 'More');

  await phone.tapText('Import and export');

  await phone.expectText('Open sales orders');
});
