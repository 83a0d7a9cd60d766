import { createOperationLog, listWorkOrders } from '@/services/generated';

import { denyCamera, showCodeToCamera, typeCode } from '../support/camera';
import { disconnectServer, reconnectServer, waitForPrefetch } from '../support/network';
import { test } from '../support/phone';
import { createWheelPlant } from '../support/wheel-plant';
import { captureScreen, getFirstRow, savePictures } from './capture';

let workOrderNumber = '';

captureScreen('Scan');
captureScreen('Scan', {
  variant: 'work order',
  getParams: async ({ client, siteId }) => {
    workOrderNumber = getFirstRow(
      await listWorkOrders({ client, query: { site_id: siteId, status: 'in_progress' } }),
    ).number;
    return undefined;
  },
  prepare: async (phone) => {
    await typeCode(phone, workOrderNumber);
    await phone.tap('Back');
  },
});
captureScreen('Scan', {
  variant: 'item',
  prepare: async (phone) => {
    await typeCode(phone, 'CP-40');
    await phone.tap('Back');
  },
});
captureScreen('Scan', { variant: 'unknown', prepare: (phone) => showCodeToCamera(phone, '9524000123459') });
captureScreen('Scan', {
  variant: 'denied',
  prepare: async (phone) => {
    await denyCamera(phone);
    await phone.page.reload();
  },
});
captureScreen('ShopFloor', { variant: 'scanner', prepare: (phone) => phone.tap('Scan a traveller') });
captureScreen('SyncQueue', { variant: 'empty' });

test('sync-queue', async ({ phone, page, admin }) => {
  const plant = await createWheelPlant(admin, '160');
  const [refused, waiting] = [await plant.releaseOrder('40'), await plant.releaseOrder('40')];
  await phone.open(admin, 'Scan');
  await waitForPrefetch(phone);
  await disconnectServer(phone);
  await typeCode(phone, `${refused.number}/20`);
  await phone.tap('Start');
  await phone.tap('Pause');
  await phone.fill({ Good: '36' });
  await phone.tap('Book 36 and pause');
  await phone.tap('Resume');
  await createOperationLog({
    client: admin.client,
    body: { wo_id: refused.id, seq: 20, event: 'pause', good_qty: '10', occurred_at: refused.released_at },
  });
  await reconnectServer(phone);
  await phone.expectText(/needs a fix/);

  await disconnectServer(phone);
  await page.goto('/scan');
  await typeCode(phone, 'A-01-03');
  await typeCode(phone, `${waiting.number}/10`);
  await phone.tap('Start');
  await phone.tap('Complete');
  await phone.tap('Book 40 and finish');
  await phone.expectText('Done');
  await page.goto('/sync-queue');
  await savePictures(page, 'sync-queue');
});
