import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

function listMatches(directory: string, fileSuffix: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(fileSuffix))
    .flatMap((path) =>
      [...readFileSync(`${directory}/${path}`, 'utf8').matchAll(pattern)].map(([, name]) => String(name)),
    );
}

// The route tables import every screen, which only a bundler can load, so both lists are read from the source.
test('every registered route has a capture', () => {
  const registeredRoutes = listMatches('src/screens', 'routes.ts', /(\w+): \{\s*getComponent/g);
  const capturedRoutes = listMatches('e2e/screenshots', '.shots.ts', /captureScreen\(\s*'(\w+)'/g);

  expect(registeredRoutes).toContain('Home');
  expect(registeredRoutes.filter((route) => !capturedRoutes.includes(route))).toEqual([]);
});
