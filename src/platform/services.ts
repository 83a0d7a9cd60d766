import { createContext, use } from 'react';

import type { Camera } from './camera';
import type { DatePicker } from './date-picker';
import type { FilePicker } from './file-picker';
import type { Files } from './files';
import type { PushService } from './push-service';
import type { TokenStorage } from './token-storage';

/** The device capabilities that an entry point hands to the app. */
export interface PlatformServices {
  tokenStorage: TokenStorage;
  DatePicker: DatePicker;
  camera: Camera;
  filePicker: FilePicker;
  files: Files;
  pushService: PushService;
}

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const services = use(PlatformContext);
  if (!services) throw new Error('usePlatform was called outside PlatformContext');
  return services;
}
