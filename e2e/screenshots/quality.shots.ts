import {
  getLotTrace,
  type InspectionStatusFilter,
  listInspections,
  listInspectionTemplates,
  listNonConformances,
  listTraceableLots,
} from '@/services/generated';

import type { Account } from '../support/api';
import type { Phone } from '../support/phone';
import { captureScreen, getFirstRow } from './capture';

const role = 'Inspector';
const CASTING_SEARCH = 'casting';

const findInspection =
  (status: InspectionStatusFilter) =>
  async ({ client }: Account) => ({
    id: getFirstRow(await listInspections({ client, query: { status, q: CASTING_SEARCH } })).id,
  });

const findOpenNonConformance = async ({ client }: Account) => ({
  id: getFirstRow(await listNonConformances({ client, query: { status: 'open' } })).id,
});

/** Finds the newest lot that has reached a customer. */
const findShippedLot =
  (q: string) =>
  async ({ client }: Account) => {
    for (const { item_id: itemId, lot } of (await listTraceableLots({ client, query: { q } })).data.data) {
      const { recall_scope: scope } = (await getLotTrace({ client, query: { item_id: itemId, lot } })).data;
      if (scope.customer_count > 0) return { itemId, lot };
    }
    throw new Error(`the demo factory has no shipped lot that matches ${q}`);
  };

async function enterFailingReadings(phone: Phone): Promise<void> {
  await phone.fill({ 'Seal bore diameter': '35.02', 'Flange thickness': '10.4' });
  await phone.page.getByRole('radio', { name: /: Pass$/ }).click();
}

captureScreen('Inspections', { role });
captureScreen('Inspections', { role, variant: 'start', prepare: (phone) => phone.tap('Start an inspection') });
captureScreen('Inspection', { role, getParams: findInspection('pending'), prepare: enterFailingReadings });
captureScreen('Inspection', {
  role,
  variant: 'reject',
  getParams: findInspection('pending'),
  prepare: async (phone) => {
    await enterFailingReadings(phone);
    await phone.tap('Submit as failed');
  },
});
captureScreen('Inspection', { role, variant: 'failed', getParams: findInspection('failed') });

const findTemplate = async ({ client }: Account) => ({
  itemId: getFirstRow(await listInspectionTemplates({ client })).item_id,
});

captureScreen('InspectionTemplates', { role });
captureScreen('InspectionTemplate', { role, getParams: findTemplate });
captureScreen('InspectionTemplate', {
  role,
  variant: 'check',
  getParams: findTemplate,
  prepare: (phone) => phone.tap('Add a check'),
});

captureScreen('NonConformances', { role });
captureScreen('NonConformance', { role, getParams: findOpenNonConformance });
captureScreen('NonConformance', {
  role,
  variant: 'decide',
  getParams: findOpenNonConformance,
  prepare: (phone) => phone.tap('Decide what happens'),
});
captureScreen('NonConformanceEditor', { role });

captureScreen('Lot', {
  role,
  variant: 'quality',
  getParams: async ({ client }) => {
    const { item_id: itemId, lot } = getFirstRow(
      await listInspections({ client, query: { status: 'pending', q: CASTING_SEARCH } }),
    );
    return { itemId, lot };
  },
});
captureScreen('LotSearch', { role });
captureScreen('LotTrace', { role, getParams: findShippedLot(CASTING_SEARCH) });
captureScreen('LotTrace', {
  role,
  variant: 'backward',
  getParams: findShippedLot('CP-40'),
  prepare: (phone) => phone.tapTab('Made from'),
});
captureScreen('LotTrace', {
  role,
  variant: 'recall',
  getParams: findShippedLot(CASTING_SEARCH),
  prepare: (phone) => phone.tap('Hold this lot and its products'),
});
