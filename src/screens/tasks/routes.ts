import type { ScreenTable } from '@/navigation/screen-table';
import type { RecordType } from '@/services/generated';

export type TasksRoutes = {
  Tasks: undefined;
  Task: { id: string };
  RecordTasks: { refType: RecordType; refId: string };
  Workflows: undefined;
};

export const tasksScreens: ScreenTable<TasksRoutes> = {};
