import { t } from 'i18next';
import { z } from 'zod';

import { requiredText, wholeNumber } from '@/lib/schemas';
import type { Workflow, WorkflowStepInput } from '@/services/generated';
import { zEventName } from '@/services/generated/zod.gen';

import { getAssignee, requiredAssignment } from './assignee';

const stepSchema = z
  .object({ title: requiredText, assignee: requiredAssignment, days_allowed: wholeNumber })
  .transform(({ assignee, ...fields }): WorkflowStepInput => ({ ...fields, ...assignee }));

export const workflowSchema = z.object({
  name: requiredText,
  trigger_event: z.string().pipe(z.enum(zEventName.options, { error: () => t('fieldErrors.choose') })),
  active: z.boolean(),
  steps: z.array(stepSchema),
  version: z.number().optional(),
});

export type WorkflowValues = z.input<typeof workflowSchema>;

export const BLANK_STEP: WorkflowValues['steps'][number] = { title: '', assignee: null, days_allowed: '2' };

export function buildWorkflowValues(workflow: Workflow | undefined): WorkflowValues {
  if (!workflow) return { name: '', trigger_event: '', active: true, steps: [BLANK_STEP] };
  const { name, trigger_event, active, version } = workflow;
  const steps = workflow.steps.map((step) => ({
    title: step.title,
    assignee: getAssignee(step),
    days_allowed: String(step.days_allowed),
  }));
  return { name, trigger_event, active, steps, version };
}
