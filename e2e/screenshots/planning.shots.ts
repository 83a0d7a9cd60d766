import maxBy from 'lodash/maxBy';

import { listMrpRuns, listMrpSuggestions } from '@/services/generated';

import type { Account } from '../support/api';
import { captureScreen, getFirstRow } from './capture';

async function findBuyWithMostDemand({ client, siteId }: Account) {
  const buys = (await listMrpSuggestions({ client, query: { site_id: siteId, action: 'buy' } })).data.data;
  return { id: maxBy(buys, ({ gross_qty }) => Number(gross_qty))?.id ?? '' };
}

captureScreen('Mrp');
captureScreen('Mrp', { variant: 'selection', prepare: (phone) => phone.page.getByRole('checkbox').first().click() });
captureScreen('Mrp', { variant: 'horizon', prepare: (phone) => phone.tap(/^Horizon/) });
captureScreen('MrpSuggestion', { getParams: findBuyWithMostDemand });
captureScreen('MrpSuggestion', {
  variant: 'edit',
  getParams: findBuyWithMostDemand,
  prepare: (phone) => phone.tap('Edit suggestion'),
});
captureScreen('Expedite', {
  getParams: async ({ client, siteId }) => ({
    runId: getFirstRow(await listMrpRuns({ client, query: { site_id: siteId } })).id,
  }),
});
captureScreen('Schedule');
captureScreen('Schedule', { variant: 'entry', prepare: (phone) => phone.tap(/WO-\d/) });
captureScreen('Schedule', { variant: 'week', prepare: (phone) => phone.tapTab('Week') });
captureScreen('Levelling');
captureScreen('WorkingDays');
captureScreen('WorkingDays', {
  variant: 'holiday',
  prepare: async (phone) => {
    await phone.tap('Add holiday');
    await phone.fill({ Name: 'Stocktake' });
    await phone.choose('Date', 'In a week');
  },
});
