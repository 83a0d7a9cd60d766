import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import { randomUUID } from 'node:crypto';

import { cleanupAsync, configure } from '@testing-library/react-native';
import { WebSocket } from 'ws';

/* eslint-disable @typescript-eslint/no-require-imports, @typescript-eslint/no-unsafe-return, @typescript-eslint/no-unsafe-member-access -- The libraries' own mocks are untyped CommonJS. */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

const mockRandomUuid = randomUUID;
jest.mock('expo-crypto', () => ({ randomUUID: mockRandomUuid }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', currencyCode: 'USD' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));

Object.assign(globalThis, { WebSocket });
configure({ asyncUtilTimeout: 10_000 });

// The library's own cleanup first yields to the event loop, where a late response would update the app outside act.
afterEach(cleanupAsync);
