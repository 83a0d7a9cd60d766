import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformServices } from '@/platform/services';

import { browserFilePicker, browserFiles } from './browser-files';
import { FakePushService } from './fake-push-service';
import { simulatedCamera } from './simulated-camera';
import { TypedDatePicker } from './typed-date-picker';

/** The device capabilities of the browser preview and of tests. */
export const standInServices: PlatformServices = {
  tokenStorage: AsyncStorage,
  DatePicker: TypedDatePicker,
  camera: simulatedCamera,
  filePicker: browserFilePicker,
  files: browserFiles,
  pushService: new FakePushService(),
};
