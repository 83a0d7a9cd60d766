import { SystemDatePicker } from './date-picker';
import type { PlatformServices } from './services';
import { secureTokenStorage } from './token-storage';

export const deviceServices: PlatformServices = {
  tokenStorage: secureTokenStorage,
  DatePicker: SystemDatePicker,
};
