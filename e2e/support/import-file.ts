import type { Phone } from './phone';

/** Picks a CSV file on an import screen. */
export async function chooseImportFile(phone: Phone, name: string, content: string | Buffer): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
