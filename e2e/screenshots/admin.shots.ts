import { createWebhook, listRoles, listSalesOrders, listUsers, testWebhook } from '@/services/generated';

import type { Account } from '../support/api';
import { serverUrl } from '../support/environment';
import { test } from '../support/phone';
import { captureScreen, getFirstRow, savePictures } from './capture';

const findRoleId = async ({ client }: Account, q: string) => getFirstRow(await listRoles({ client, query: { q } })).id;

/** The receiver is the test server itself, whose private address is refused. */
async function addWebhook({ client }: Account) {
  const events = ['quote.rejected', 'shipment.reversed'] as const;
  const { id } = (await createWebhook({ client, body: { url: `${serverUrl}/receiver`, events: [...events] } })).data;
  await testWebhook({ client, path: { id } });
  return { id };
}

captureScreen('Users');
captureScreen('UserEditor', { variant: 'new' });
captureScreen('UserEditor', { variant: 'role', prepare: (phone) => phone.tap('Role') });
captureScreen('UserEditor', {
  getParams: async ({ client }) => ({ id: getFirstRow(await listUsers({ client, query: { q: 'Operator' } })).id }),
});
captureScreen('Roles');
captureScreen('RoleEditor', { getParams: async (account) => ({ id: await findRoleId(account, 'Storekeeper') }) });
captureScreen('Settings');
captureScreen('CompanyEditor');
captureScreen('ScrapReasons');
captureScreen('SiteEditor');
captureScreen('SiteEditor', { variant: 'timezone', prepare: (phone) => phone.tap(/^Time zone/) });
captureScreen('Departments', { prepare: (phone) => phone.tap('New department') });
captureScreen('DocumentNumbers');
captureScreen('Profile');
captureScreen('Profile', { variant: 'password', prepare: (phone) => phone.tapText('Change password') });
captureScreen('Integrations');
captureScreen('Webhook', { getParams: addWebhook });
captureScreen('Webhooks');
captureScreen('WebhookEditor');
captureScreen('ApiKeyEditor');
captureScreen('ApiKeyEditor', {
  variant: 'created',
  prepare: async (phone) => {
    await phone.fill({ Name: 'Web shop' });
    await phone.choose('Role', 'Buyer');
    await phone.tap('Create key');
    await phone.expectText(/^tkl_/);
  },
});
captureScreen('ApiKeys');
captureScreen('AuditLog', { prepare: (phone) => phone.page.getByRole('searchbox').last().fill('WO-') });
captureScreen('AuditLog', { variant: 'filters', prepare: (phone) => phone.tap('Filter by user and date') });
captureScreen('RecordHistory', {
  getParams: async ({ client }) => ({
    refType: 'sales_order' as const,
    refId: getFirstRow(await listSalesOrders({ client, query: { status: 'invoiced' } })).id,
  }),
});

test('forgot-password', async ({ phone, page }) => {
  await phone.start();
  await phone.tap('Forgot password?');
  await savePictures(page, 'forgot-password');
});

test('invitation', async ({ phone, page }) => {
  await phone.start();
  await page.goto(`/sign-in-link?${new URLSearchParams({ code: 'CODE', purpose: 'invitation', server: serverUrl })}`);
  await savePictures(page, 'invitation');
});
