// Exports the Android and iOS bundles, and fails if either holds a module from dev/.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';

// The Hermes compiler has no build for every host, and the module list does not depend on it.
execSync(
  `expo export --platform android --platform ios --no-bytecode --no-minify --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of ['android', 'ios']) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => (JSON.parse(readFileSync(path.join(directory, name), 'utf8')) as { sources: string[] }).sources);
  if (!sources.includes('/src/app.tsx')) throw new Error(`the ${platform} source map does not list /src/app.tsx`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) throw new Error(`the ${platform} bundle holds ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
