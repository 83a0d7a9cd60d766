import { getBom } from '@/services/generated';

import { expect, test } from './support/phone';
import { createWheelPlant } from './support/wheel-plant';

test('editing a released BOM drafts revision 2, whose release replaces revision 1', async ({ phone, admin }) => {
  const { bom } = await createWheelPlant(admin, '0');
  await phone.open(admin, 'Bom', { id: bom.id });

  await phone.tap('Draft revision 2');
  await phone.tap('Increase Quantity of Rim');
  await phone.tap('Save draft');
  await phone.expectText('Rev 2');
  await phone.tap('Release');
  await phone.confirm('Release');
  await phone.expectText(/^Released /);
  await phone.tapText('Changes in revision 2');

  await phone.expectText(/^2\sea → 3\sea$/);
  expect((await getBom({ client: admin.client, path: { id: bom.id } })).data.status).toBe('obsolete');
});

test('releasing a BOM that would contain its own product names the cycle', async ({ phone, admin }) => {
  await createWheelPlant(admin, '0');
  await phone.open(admin, 'BomEditor');
  await phone.choose('Product', 'Rim');
  await phone.tap('Add components');
  await phone.tapText('Wheel');
  await phone.tap('Add 1 item');
  await phone.tap('Add operation');
  await phone.choose('Work centre', 'Bench');
  await phone.fill({ 'Operation name': 'Roll', 'Minutes each': '4' });
  await phone.tap('Save draft');

  await phone.tap('Release');
  await phone.confirm('Release');

  await phone.expectText(/RIM → WHEEL → RIM/);
});
