import type { ScreenTable } from '@/navigation/screen-table';

export type EngineeringRoutes = {
  Boms: undefined;
  Bom: { id: string };
  BomEditor: { id?: string; itemId?: string } | undefined;
  WhereUsed: { itemId: string };
  WorkCentres: undefined;
  WorkCentre: { id: string };
};

export const engineeringScreens: ScreenTable<EngineeringRoutes> = {};
