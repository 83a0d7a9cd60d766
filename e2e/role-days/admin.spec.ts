import { getCompany, listUsers } from '@/services/generated';

import { generateEmail, PASSWORD, signInAccount } from '../support/api';
import { serverUrl } from '../support/environment';
import { chooseImportFile } from '../support/import-file';
import { expect, test } from '../support/phone';

test('an admin sets up a new company', async ({ phone, page }) => {
  const email = generateEmail();
  const toggleSwitch = (name: string) => page.getByRole('switch', { name, exact: true }).last().click();
  const searchAndChoose = async (label: string, searchText: string, option: string) => {
    await phone.tap(new RegExp(`^${label}:`));
    await page.getByRole('dialog').getByRole('searchbox').fill(searchText);
    await page.getByRole('dialog').getByText(option, { exact: true }).click();
  };

  await test.step('create the company', async () => {
    await phone.start();
    await phone.tap('Set up a new company');
    await phone.fill({ 'Company name': 'Oak Works', 'First site': 'Mill' });
    await searchAndChoose('Time zone', 'dub', 'Dublin');
    await searchAndChoose('Currency', 'euro', 'Euro');
    await phone.fill({ 'Your name': 'Orla Byrne', Email: email, Password: PASSWORD });
    await phone.tap('Create company');
    await phone.expectText('€0.00');
  });

  await test.step('enter the tax rate and a scrap reason', async () => {
    await phone.tapTab('More');
    await phone.tapText('Settings');
    await phone.tapText('Company details');
    await phone.fill({ Address: '4 Quay Road', 'Default tax rate': '23' });
    await phone.tap('Save');
    await phone.expectText('EUR · 23% tax by default');
    await phone.tapText('Scrap reasons');
    await phone.tap('Add a reason');
    await phone.fill({ 'Reason 4': 'Porosity' });
    await phone.tap('Save');
    await phone.expectText('Out of tolerance, Damaged, Material fault, Porosity');
  });

  await test.step('add a site and a department', async () => {
    await phone.tap('Add a site');
    await phone.fill({ Name: 'North shed' });
    await phone.tap('Save');
    await phone.expectText('North shed');
    await phone.tapText('Departments');
    await phone.tap('Add a department');
    await phone.fill({ Name: 'Stores' });
    await phone.tap('Save');
    await phone.expectText('Mill · 0 users');
    await phone.tap('Back');
    await phone.tap('Back');
  });

  await test.step('add a role and invite a user with it', async () => {
    await phone.tapText('Roles');
    await phone.tap('New role');
    await phone.fill({ Name: 'Goods in' });
    await toggleSwitch('Receive goods');
    await phone.tap('Save');
    await phone.expectText('Goods in');
    await phone.tap('Back');
    await phone.tapText('Users');
    await phone.tap('Invite a user');
    await phone.fill({ Name: 'Ana Ruiz', Email: generateEmail() });
    await phone.choose('Role', 'Goods in');
    await toggleSwitch('Stores');
    await phone.tap('Send invitation');
    await phone.expectText('Goods in · Mill');
    await phone.expectText('Invited');
    await phone.tap('Back');
  });

  await test.step('import items', async () => {
    await phone.tapText('Integrations');
    await phone.tapText('Import and export');
    await phone.tapText('Items');
    await chooseImportFile(phone, 'items.csv', 'SKU,Name\nLEG,Table leg\nTOP,Table top\n');
    await phone.tap('Import 2 rows');
    await phone.tap('Show the list');
    await phone.expectText('Table leg');
    await phone.tap('Back');
    await phone.tap('Done');
    await phone.tap('Back');
  });

  await test.step('add a webhook, whose private address is refused', async () => {
    await phone.tapText('Webhooks');
    await phone.tap('Add a webhook');
    await phone.fill({ 'Receiver’s address': `${serverUrl}/receiver` });
    await toggleSwitch('A quote is sent');
    await phone.tap('Save');
    await phone.tap('Send a test event');
    await phone.expectText(/^This is a private address/);
    await phone.tap('Back');
    await phone.tap('Back');
    await phone.tap('Back');
  });

  await test.step('find the change of the tax rate in the audit log', async () => {
    await phone.tapText('Audit log');
    await page.getByRole('searchbox').last().fill('Oak Works');
    await phone.expectText('Tax rate 0% → 23%');
  });

  const { client, me } = await signInAccount(email, PASSWORD);
  expect(me.sites.map(({ timezone }) => timezone)).toEqual(['Europe/Dublin', 'Europe/Dublin']);
  expect((await getCompany({ client })).data.address).toBe('4 Quay Road');
  expect((await listUsers({ client, query: { q: 'Ana' } })).data.data[0]?.department_ids).toHaveLength(1);
});
