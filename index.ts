import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { deviceServices } from '@/platform/device-services';

registerRootComponent(() =>
  createElement(App, { platform: deviceServices, defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '' }),
);
