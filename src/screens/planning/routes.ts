import type { ScreenTable } from '@/navigation/screen-table';

import { ExpediteScreen } from './expedite-screen';
import { LevellingScreen } from './levelling-screen';
import { MrpScreen } from './mrp-screen';
import { ScheduleScreen } from './schedule-screen';
import { SuggestionScreen } from './suggestion-screen';
import { WorkingDaysScreen } from './working-days-screen';

export type PlanningRoutes = {
  Mrp: undefined;
  MrpSuggestion: { id: string };
  Expedite: { runId: string };
  Schedule: undefined;
  Levelling: undefined;
  WorkingDays: undefined;
};

export const planningScreens: ScreenTable<PlanningRoutes> = {
  Mrp: { getComponent: () => MrpScreen },
  MrpSuggestion: { getComponent: () => SuggestionScreen },
  Expedite: { getComponent: () => ExpediteScreen },
  Schedule: { getComponent: () => ScheduleScreen, hasTabBar: true },
  Levelling: { getComponent: () => LevellingScreen },
  WorkingDays: { getComponent: () => WorkingDaysScreen },
};
