import type { ScreenTable } from '@/navigation/screen-table';

import { ImportsScreen } from './imports-screen';

export type ImportsRoutes = {
  Imports: { type?: string } | undefined;
};

export const importsScreens: ScreenTable<ImportsRoutes> = {
  Imports: { getComponent: () => ImportsScreen },
};
