import { getInspection, listInspections, listNonConformances, updateInspectionTemplate } from '@/services/generated';

import { type Account, createColleague } from './support/api';
import { expect, type Phone, test } from './support/phone';
import { createPart, getQuarantineQty, receiveHubs } from './support/quality';

const DIAMETER = { name: 'Diameter', kind: 'measurement', unit: 'mm', min: '9.8', max: '10.2' } as const;

/** Receives 30 hubs whose template allows a diameter of 9.8 to 10.2, and returns the item's id. */
async function receiveCheckedHubs(admin: Account, options: { isInspected: boolean }): Promise<string> {
  const id = await createPart(admin, 'Hub');
  await updateInspectionTemplate({ client: admin.client, path: { id }, body: { version: 1, checks: [DIAMETER] } });
  await receiveHubs(admin, id, options);
  return id;
}

async function openPendingInspection(phone: Phone, admin: Account): Promise<void> {
  await phone.open(await createColleague(admin, 'Inspector'), 'Inspections');
  await phone.tapText('Hub');
}

test('acceptance check 7: 10.4 against limits of 9.8 to 10.2 fails, holds the lot and opens a non-conformance', async ({
  phone,
  admin,
}) => {
  const itemId = await receiveCheckedHubs(admin, { isInspected: true });
  await openPendingInspection(phone, admin);

  await phone.fill({ Diameter: '10.4' });
  await phone.tap('Submit as failed');
  await phone.tap(/^Reject 30/);
  await phone.tap(/^Open NC-/);

  await phone.expectText('Diameter: 10.4 mm, above the maximum of 10.2');
  expect(await getQuarantineQty(admin, itemId)).toBe('30');
  expect((await listNonConformances({ client: admin.client, query: { status: 'open' } })).data.data).toHaveLength(1);
});

test('a saved reading and a photo are there when the inspection is finished later', async ({ phone, page, admin }) => {
  await receiveCheckedHubs(admin, { isInspected: true });
  await openPendingInspection(phone, admin);
  await phone.fill({ Diameter: '10.1' });
  await phone.tap('Add photo');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tapText(/Choose a photo/)]);
  await chooser.setFiles({ name: 'hub.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await expect(phone.getButton('Photo 1')).toBeVisible();
  await phone.tap('Save');
  await phone.expectText('1 lot to inspect');

  await phone.tapText('Hub');
  await phone.tap('Submit as passed');

  await phone.expectText(/^Passed\. 30/);
  const [listed] = (await listInspections({ client: admin.client })).data.data;
  const { data: inspection } = await getInspection({ client: admin.client, path: { id: listed?.id ?? '' } });
  expect(inspection).toMatchObject({ status: 'passed', results: [{ value: '10.1' }], photos: [expect.any(String)] });
});

test('an inspection started by hand takes an added check', async ({ phone, page, admin }) => {
  await receiveCheckedHubs(admin, { isInspected: false });
  await phone.open(admin, 'Inspections');
  await phone.tap('Start an inspection');
  await phone.tapText('Lot L1');
  await phone.tap('Hold and inspect');
  await phone.tap('Add a check');
  await phone.tapTab('Pass or fail');
  await phone.fill({ 'What to check': 'Paint' });
  await phone.tap('Save check');

  await phone.fill({ Diameter: '10' });
  await page.getByRole('radio', { name: 'Paint: Fail' }).click();

  await phone.expectText(/^1 of 2 checks failed/);
});
