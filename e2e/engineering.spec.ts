import { test } from './support/phone';
import { createWheelPlant } from './support/wheel-plant';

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
