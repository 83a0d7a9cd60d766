import type { Phone } from './phone';

/** Holds a code in front of the preview's simulated camera, which must be open. */
export async function showCodeToCamera({ page }: Phone, code: string): Promise<void> {
  await page.getByTestId('camera-preview').last().waitFor({ state: 'attached' });
  await page.evaluate(`showCodeToCamera(${JSON.stringify(code)})`);
}

/** Enters a code as a keyboard-wedge scanner does. */
export async function typeCode(phone: Phone, code: string, label = 'Type a code'): Promise<void> {
  await phone.getField(label).fill(code);
  await phone.getField(label).press('Enter');
}

export async function denyCamera({ page }: Phone): Promise<void> {
  await page.addInitScript(() => localStorage.setItem('dev.camera-permission', 'denied'));
}
