import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformServices } from '@/platform/services';

import { TypedDatePicker } from './typed-date-picker';

/** The device capabilities of the browser preview and of tests. */
export const standInServices: PlatformServices = {
  tokenStorage: AsyncStorage,
  DatePicker: TypedDatePicker,
};
