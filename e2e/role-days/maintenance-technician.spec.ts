import { createItem, createStockCount, getItem, listMaintenanceJobs } from '@/services/generated';

import { type Account, createColleague } from '../support/api';
import { expect, test } from '../support/phone';

async function stockFilters({ client, locationId }: Account, qty: string): Promise<string> {
  const { id } = (await createItem({ client, body: { sku: 'FLT', name: 'Filter', type: 'part', unit: 'ea' } })).data;
  const lines = [{ item_id: id, lot: 'L1', counted_qty: qty }];
  await createStockCount({ client, body: { location_id: locationId, lines } });
  return id;
}

test('a maintenance technician’s day in an empty company', async ({ phone, page, admin }) => {
  const { client } = admin;
  const filterId = await stockFilters(admin, '5');
  await phone.open(await createColleague(admin, 'Maintenance technician'), 'Work');

  await test.step('add an asset and its plan', async () => {
    await phone.tapText('Maintenance');
    await phone.tap('Assets and plans');
    await phone.tap('Add asset');
    await phone.fill({ Name: 'Compressor', 'The meter shows': '1000' });
    await phone.tap('Save');
    await phone.tap('Add a plan');
    await phone.fill({
      'What needs doing': 'Oil change',
      'Run-hours between': '250',
      'Steps, one on each line': 'Drain',
    });
    await phone.tap('Save');
    await phone.expectText(/^Next in 250\sh$/);
  });

  await test.step('record a reading that makes the plan due', async () => {
    await phone.tap('Add reading');
    await phone.fill({ 'The meter shows': '1250' });
    await phone.tap('Save reading');
    await phone.expectText('Due now');
    await phone.tap('Back');
  });

  await test.step('start the job from its task, and save the work so far', async () => {
    await phone.tapTab('Tasks, 1');
    await phone.tap('Open the job of Compressor: Oil change');
    await phone.tap('Start job');
    await phone.confirm('Stop it and start');
    await page.getByRole('checkbox', { name: 'Drain' }).click();
    await phone.choose('Expected back', 'Tomorrow');
    await phone.tap('Save');
  });

  await test.step('complete it with an extra step, parts and downtime', async () => {
    await phone.tap('Open the job of Compressor: Oil change');
    await phone.tap('Clear Expected back');
    await phone.tap('Save');
    await phone.tap('Open the job of Compressor: Oil change');
    await phone.expectText('Not known yet');
    await phone.tap('Add a step');
    await phone.fill({ Step: 'Replace the filter' });
    await page.getByRole('switch', { name: 'Already done' }).click();
    await phone.tap('Add to the checklist');
    await phone.tap('Add parts');
    await phone.tapText('Filter');
    await phone.tap('Add 1 item');
    await phone.fill({ 'Quantity of Filter': '2', Downtime: '90' });
    await phone.tap('Complete job');
    await phone.expectText(/^1\sh 30\smin$/);
    await phone.tap('Back');
    await phone.expectText('All caught up');
  });

  await test.step('note a follow-up, and complete it', async () => {
    await phone.tap('Add a task');
    await phone.fill({ 'What needs doing': 'File the manual' });
    await phone.tap('Save');
    await phone.tap('Complete');
    await phone.expectText('Completed by');
    await phone.tap('Back');
  });

  await test.step('attach the manual to the asset', async () => {
    await phone.tapTab('More');
    await phone.tapText('Documents');
    await phone.tap('Add a document');
    await page.getByRole('searchbox').last().fill('Compr');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Compressor Asset/ })
      .click();
    const chooser = page.waitForEvent('filechooser');
    await phone.tapText('Choose a file');
    await (
      await chooser
    ).setFiles({ name: 'Manual.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') });
    await phone.tap('Upload');
    await expect(phone.getButton(/^Manual Compressor/)).toBeVisible();
  });

  expect((await getItem({ client, path: { id: filterId } })).data.on_hand_qty).toBe('3');
  expect((await listMaintenanceJobs({ client })).data.data).toMatchObject([
    { status: 'done', downtime_min: 90, checklist: [{ done: true }, { done: true }] },
  ]);
});
