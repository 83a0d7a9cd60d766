import { useQuery } from '@tanstack/react-query';

import { useSite } from '@/hooks/use-session';

import {
  createTask,
  createWorkflow,
  type ListTasksData,
  type TaskInput,
  updateTask,
  updateWorkflow,
  type WorkflowInput,
} from './generated';
import {
  getTaskOptions,
  getWorkflowOptions,
  listTasksInfiniteOptions,
  listWorkflowsInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { usePagedQuery } from './paging';
import type { CommandOptions } from './use-command';

export function useTasks(filter: ListTasksData['query']) {
  const site = useSite();
  return usePagedQuery(listTasksInfiniteOptions({ query: { site_id: site.id, ...filter } }));
}

/** Shares its query with the first list of the Tasks tab. */
export function useOpenTaskCount(): number | undefined {
  return useTasks({ scope: 'mine', status: 'open' }).data?.pages[0]?.summary?.mine_count;
}

export const useRecordTasks = (refId: string, q: string | undefined) =>
  usePagedQuery(listTasksInfiniteOptions({ query: { ref_id: refId, q } }));

export const useTask = (id: string) => useQuery(getTaskOptions({ path: { id } }));

export const useWorkflows = (q: string | undefined) => usePagedQuery(listWorkflowsInfiniteOptions({ query: { q } }));

export const useWorkflow = (id: string) => useQuery(getWorkflowOptions({ path: { id } }));

export function saveTask(id: string | undefined, body: TaskInput, options: CommandOptions) {
  return id ? updateTask({ path: { id }, body }) : createTask({ body, ...options });
}

export function saveWorkflow(id: string | undefined, body: WorkflowInput, options: CommandOptions) {
  return id ? updateWorkflow({ path: { id }, body }) : createWorkflow({ body, ...options });
}
