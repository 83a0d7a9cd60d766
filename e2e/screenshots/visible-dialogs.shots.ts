import { expect, test } from '@playwright/test';

import { listVisibleDialogs } from './visible-dialogs';

const buildDialog = (name: string, contentTop: string) =>
  `<div role="dialog" aria-label="${name}" style="position: fixed; inset: 0">
    <div dir="auto" style="position: absolute; top: ${contentTop}">${name}</div>
  </div>`;

test('listVisibleDialogs omits a dialog whose content is below the viewport', async ({ page }) => {
  await page.setContent(buildDialog('Pause', '50vh') + buildDialog('Complete', '110vh'));

  expect(await page.evaluate(listVisibleDialogs)).toEqual(['Pause']);
});
