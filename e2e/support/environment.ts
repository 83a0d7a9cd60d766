import { existsSync } from 'node:fs';
import path from 'node:path';

export const previewPort = Number(process.env.E2E_PORT ?? 8090);
export const previewUrl = `http://127.0.0.1:${previewPort}`;
export const serverAddress = `127.0.0.1:${previewPort + 1}`;
export const serverUrl = `http://${serverAddress}`;

/** Returns the browser in CHROMIUM_PATH, or else a Chromium on PATH. The headless shell is the fastest. */
export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

/** Returns the URL of a database on the server of DATABASE_URL that only this port's run uses. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/taktline_e2e_${previewPort}`;
  return url.href;
}
