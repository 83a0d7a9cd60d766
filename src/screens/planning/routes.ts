import type { ScreenTable } from '@/navigation/screen-table';

import { ExpediteScreen } from './mrp/expedite-screen';
import { LevellingScreen } from './schedule/levelling-screen';
import { MrpScreen } from './mrp/mrp-screen';
import { ScheduleScreen } from './schedule/schedule-screen';
import { SuggestionScreen } from './mrp/suggestion-screen';
import { WorkingDaysScreen } from './schedule/working-days-screen';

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
