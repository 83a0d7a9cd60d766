import { HubPushService } from '@/services/hub-push-service';

import { deviceCamera } from './camera';
import { SystemDatePicker } from './date-picker';
import { deviceFilePicker } from './file-picker';
import { deviceFiles } from './files';
import type { PlatformServices } from './services';
import { secureTokenStorage } from './token-storage';

export const deviceServices: PlatformServices = {
  tokenStorage: secureTokenStorage,
  DatePicker: SystemDatePicker,
  camera: deviceCamera,
  filePicker: deviceFilePicker,
  files: deviceFiles,
  pushService: new HubPushService(),
};
