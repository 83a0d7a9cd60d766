import { expect, test } from '@playwright/test';

import { findLayoutDefects } from './layout-defects';

const TARGET = 'width: 48px; height: 48px';
const ONE_LINE = 'width: 30px; overflow: hidden; white-space: nowrap';

const PAGES_BY_DEFECT = {
  'control without a role': `<div tabindex="0" style="${TARGET}">Save</div>`,
  'control without a name': `<button style="${TARGET}"></button>`,
  'target of 40 px, under 44': '<button style="width: 80px; height: 40px">Save</button>',
  'control overflows horizontally': `<div style="overflow: hidden"><button style="${TARGET}; margin-left: 380px">Save</button></div>`,
  'text overflows horizontally': '<div style="overflow: hidden"><div dir="auto" style="width: 500px">Pump</div></div>',
  'number cut off': `<div dir="auto" style="${ONE_LINE}">12,345,678.90</div>`,
  'label cut off': `<button aria-label="Release" style="${TARGET}"><div dir="auto" style="${ONE_LINE}">Release</div></button>`,
  '"12,345.90" wraps in the middle': '<div dir="auto" style="width: 30px; overflow-wrap: break-word">12,345.90</div>',
};

for (const [defect, html] of Object.entries(PAGES_BY_DEFECT)) {
  test(`findLayoutDefects reports ${defect}`, async ({ page }) => {
    await page.setContent(html);

    expect(await page.evaluate(findLayoutDefects)).toEqual([expect.stringContaining(defect)]);
  });
}
