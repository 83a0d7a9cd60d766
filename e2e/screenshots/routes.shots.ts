import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

function listMatches(directory: string, fileSuffix: string, pattern: RegExp): RegExpExecArray[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(fileSuffix))
    .flatMap((path) => [...readFileSync(`${directory}/${path}`, 'utf8').matchAll(pattern)]);
}

// The route tables import every screen, which only a bundler can load, so both lists are read from the source.
test('every registered route has a scenario that captures all its states', () => {
  const registeredRoutes = listMatches('src/screens', 'routes.ts', /(\w+): \{\s*getComponent/g).map(([, name]) => name);
  const capturedRoutes = listMatches('e2e/screenshots', '.shots.ts', /captureScreen\(\s*'(\w+)'(?:\)|.*?\}\));/gs)
    .filter(([call]) => !(call.includes('variant:') && call.includes('prepare:')))
    .map(([, name]) => name);

  expect(registeredRoutes).toContain('Home');
  expect(registeredRoutes.filter((route) => !capturedRoutes.includes(route))).toEqual([]);
});
