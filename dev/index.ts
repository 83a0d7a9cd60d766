import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app';
import { deviceServices } from '@/platform/device-services';

import { standInServices } from './stand-ins';

const SERVER_PORT = 8080;
const isPreview = Platform.OS === 'web';
// The dev server runs on the machine that serves the bundle.
const hostname = isPreview ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

registerRootComponent(() =>
  createElement(App, {
    platform: isPreview ? standInServices : deviceServices,
    defaultServerUrl: `http://${hostname}:${SERVER_PORT}`,
  }),
);
