import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Taktline',
  slug: 'taktline',
  scheme: 'taktline',
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  web: { output: 'single' },
};

export default config;
