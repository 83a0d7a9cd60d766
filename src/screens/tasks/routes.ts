import type { ScreenTable } from '@/navigation/screen-table';
import type { RecordType } from '@/services/generated';

import { RecordTasksScreen } from './record-tasks-screen';
import { TaskEditorScreen } from './task-editor-screen';
import { TaskScreen } from './task-screen';
import { TasksScreen } from './tasks-screen';
import { WorkflowEditorScreen } from './workflow-editor-screen';
import { WorkflowsScreen } from './workflows-screen';

export type TasksRoutes = {
  Tasks: undefined;
  Task: { id: string };
  TaskEditor: { id?: string; refType?: RecordType; refId?: string } | undefined;
  RecordTasks: { refType: RecordType; refId: string };
  Workflows: undefined;
  WorkflowEditor: { id?: string } | undefined;
};

export const tasksScreens: ScreenTable<TasksRoutes> = {
  Tasks: { getComponent: () => TasksScreen, hasTabBar: true },
  Task: { getComponent: () => TaskScreen },
  TaskEditor: { getComponent: () => TaskEditorScreen },
  RecordTasks: { getComponent: () => RecordTasksScreen },
  Workflows: { getComponent: () => WorkflowsScreen, hasTabBar: true },
  WorkflowEditor: { getComponent: () => WorkflowEditorScreen },
};
