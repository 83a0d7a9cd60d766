import type { ScreenTable } from '@/navigation/screen-table';

export type PlanningRoutes = {
  Mrp: undefined;
  MrpSuggestion: { id: string };
  Schedule: undefined;
};

export const planningScreens: ScreenTable<PlanningRoutes> = {};
