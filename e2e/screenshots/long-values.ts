import type { Page } from '@playwright/test';

import { serverUrl } from '../support/environment';

const NAME_LENGTH = 60;
const NAME_SUFFIX = 'with reinforced stainless steel mounting flange and housing';
const LARGE_AMOUNT = '12345678.90';
/** An editor multiplies a price by a quantity, which gives totals of about LARGE_AMOUNT. */
const LARGE_PRICE = '123456.78';

const NAME_KEY = /^(?!file_)(\w+_)?(name|title|label)$/;
const PRICE_KEY = /^(price|unit_cost|hourly_rate)$/;
const AMOUNT_KEY = /^(?!qty_)(\w+_)?(amount|balance|cost|credit|margin|net|tax|total|value)$/;
const ENUM_VALUE = /^[a-z_-]*$/;
const NONZERO_DECIMAL = /^-?(?=.*[1-9])\d+(\.\d+)?$/;

function lengthenValue(key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (NAME_KEY.test(key) && !ENUM_VALUE.test(value)) return `${value} ${NAME_SUFFIX}`.slice(0, NAME_LENGTH).trim();
  if (!NONZERO_DECIMAL.test(value)) return value;
  if (PRICE_KEY.test(key)) return LARGE_PRICE;
  return AMOUNT_KEY.test(key) ? LARGE_AMOUNT : value;
}

/** Rewrites the server's JSON responses, so that names have 60 characters and amounts are 12,345,678.90. */
export async function lengthenResponses(page: Page): Promise<void> {
  await page.route(`${serverUrl}/**`, async (route) => {
    const response = await route.fetch();
    const isJson = response.headers()['content-type']?.startsWith('application/json');
    const json: unknown = isJson ? JSON.parse(await response.text(), lengthenValue) : undefined;
    await route.fulfill({ response, json });
  });
}
