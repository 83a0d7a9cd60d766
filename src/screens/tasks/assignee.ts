import { t } from 'i18next';
import { z } from 'zod';

import type { Task, TaskAssignmentInput } from '@/services/generated';

/** A person or a department, as a form holds it. */
export const optionalAssignee = z
  .object({ kind: z.enum(['user', 'department']), id: z.string(), name: z.string() })
  .nullable();

export type Assignee = NonNullable<z.infer<typeof optionalAssignee>>;

type Assigned = Pick<Task, 'assignee_id' | 'assignee_name' | 'department_id' | 'department_name'>;

export function getAssignee(assigned: Assigned): Assignee | null {
  if (assigned.assignee_id) return { kind: 'user', id: assigned.assignee_id, name: assigned.assignee_name ?? '' };
  if (!assigned.department_id) return null;
  return { kind: 'department', id: assigned.department_id, name: assigned.department_name ?? '' };
}

export const buildAssignment = ({ kind, id }: Assignee): TaskAssignmentInput =>
  kind === 'user' ? { assignee_id: id } : { department_id: id };

export const requiredAssignment = optionalAssignee.transform((assignee, context) => {
  if (assignee) return buildAssignment(assignee);
  context.addIssue({ code: 'custom', message: t('fieldErrors.choose') });
  return z.NEVER;
});

export function describeAssignee(assignee: Assignee | null): string {
  if (!assignee) return t('tasks.unassigned');
  return assignee.kind === 'user' ? assignee.name : t('tasks.anyoneIn', { department: assignee.name });
}
