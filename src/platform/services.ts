import { createContext, use } from 'react';

import type { DatePicker } from './date-picker';
import type { TokenStorage } from './token-storage';

/** The device capabilities that an entry point hands to the app. */
export interface PlatformServices {
  tokenStorage: TokenStorage;
  DatePicker: DatePicker;
}

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const services = use(PlatformContext);
  if (!services) throw new Error('usePlatform was called outside PlatformContext');
  return services;
}
