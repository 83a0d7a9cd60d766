import type { ScreenTable } from '@/navigation/screen-table';

export type ImportsRoutes = {
  Imports: { type?: string } | undefined;
};

export const importsScreens: ScreenTable<ImportsRoutes> = {};
