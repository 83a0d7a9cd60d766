import maxBy from 'lodash/maxBy';

import { getBom, listBoms, listWorkCentres } from '@/services/generated';

import type { Account } from '../support/api';
import { captureScreen, getFirstRow } from './capture';

async function loadBomWithMost({ client }: Account, measure: 'line_count' | 'revision') {
  const row = maxBy((await listBoms({ client, query: { status: 'current' } })).data.data, measure);
  return (await getBom({ client, path: { id: row?.id ?? '' } })).data;
}

const findLargestBom = async (account: Account) => ({ id: (await loadBomWithMost(account, 'line_count')).id });

const findWorkCentre = async ({ client, siteId }: Account) => ({
  id: getFirstRow(await listWorkCentres({ client, query: { site_id: siteId } })).id,
});

captureScreen('Boms');
captureScreen('Bom', {
  getParams: findLargestBom,
  prepare: ({ page }) =>
    page
      .getByRole('button', { name: /^Show the components/ })
      .first()
      .click(),
});
captureScreen('BomEditor', { getParams: findLargestBom });
captureScreen('BomEditor', { variant: 'new' });
captureScreen('BomEditor', {
  variant: 'routing',
  prepare: async (phone) => {
    await phone.tap('Add operation');
    await phone.choose('Work centre', 'Assembly line');
    await phone.fill({ 'Operation name': 'Assemble', 'Minutes each': '12.5' });
  },
});
captureScreen('BomEditor', {
  variant: 'new-item',
  prepare: async (phone) => {
    await phone.tap('Add components');
    await phone.tap('New item');
  },
});
captureScreen('BomRevisions', {
  getParams: async (account) => ({ itemId: (await loadBomWithMost(account, 'revision')).item_id }),
});
captureScreen('BomDifferences', {
  getParams: async (account) => ({ id: (await loadBomWithMost(account, 'revision')).id }),
});
captureScreen('WhereUsed', {
  getParams: async (account) => ({ itemId: (await loadBomWithMost(account, 'line_count')).lines[0]?.item_id ?? '' }),
});
captureScreen('WorkCentres');
captureScreen('WorkCentre', { getParams: findWorkCentre });
captureScreen('WorkCentreEditor', { getParams: findWorkCentre });
