import { test as base, expect, type Locator, type Page } from '@playwright/test';
import kebabCase from 'lodash/kebabCase';

import type { RouteName, Routes } from '@/navigation/routes';

import { type Account, createAdmin } from './api';
import { serverUrl } from './environment';

/** Drives the app as a user does. It sees only the screen on top, not the ones under it. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Opens the app signed out. */
  async start(): Promise<void> {
    await this.storeValues({});
    await this.page.goto('/');
  }

  /** Opens a route, as a link does, on a phone where account is signed in. */
  async open<Name extends RouteName>(account: Account, route: Name, params?: Routes[Name]): Promise<void> {
    await this.storeValues({
      'taktline.session': serializeStore({ isSignedIn: true, me: account.me, siteId: account.siteId }),
      'taktline.access-token': account.tokens.access_token,
      'taktline.refresh-token': account.tokens.refresh_token,
    });
    await this.page.goto(`/${kebabCase(route)}?${new URLSearchParams(params)}`);
  }

  /** Closes the app and deletes its cache, drafts and queue. */
  async clearStorage(): Promise<void> {
    await this.page.goto('/metadata.json');
    await this.page.evaluate(() => localStorage.clear());
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getField(label: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  /** Taps a button by its label. */
  async tap(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  /** Taps a row or a card by a text in it. */
  async tapText(text: string | RegExp): Promise<void> {
    await this.getText(text).click();
  }

  /** Taps a bottom tab or a segment. */
  async tapTab(name: string | RegExp): Promise<void> {
    await this.page.getByRole('tab', { name }).last().click();
  }

  async fill(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getField(label).fill(value);
  }

  /** Opens the select field with a label, and taps an option in its sheet. */
  async choose(label: string, option: string): Promise<void> {
    await this.tap(new RegExp(`^${label}(:|$)`));
    await this.page.getByRole('dialog').last().getByText(option, { exact: true }).click();
  }

  /** Taps a button of the confirmation dialog. */
  async confirm(label: string | RegExp): Promise<void> {
    await this.page.getByRole('alertdialog').getByRole('button', { name: label, exact: true }).click();
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
  }

  private async storeValues(values: Record<string, string>): Promise<void> {
    await this.page.goto('/metadata.json');
    const settings = { 'taktline.settings': serializeStore({ serverUrl, themePreference: 'system' }) };
    await this.page.evaluate((entries) => void Object.assign(localStorage, entries), { ...settings, ...values });
  }
}

const serializeStore = (state: object): string => JSON.stringify({ state, version: 0 });

/** Gives each test a phone and the admin of a new company. An uncaught error in the app fails the test. */
export const test = base.extend<{ phone: Phone; admin: Account }>({
  phone: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(new Phone(page));
    expect(errors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  admin: async ({}, provide) => provide(await createAdmin()),
});

export { expect };
