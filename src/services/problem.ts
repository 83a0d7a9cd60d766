import { isAxiosError } from 'axios';
import i18next, { t } from 'i18next';

import { formatQty } from '@/lib/format';

import type { FieldError, Problem, Shortage } from './generated';
import { zProblem } from './generated/zod.gen';

/** Returns the server's problem in a failed request, if it sent one. */
export function getProblem(error: unknown): Problem | undefined {
  return isAxiosError(error) ? zProblem.safeParse(error.response?.data).data : undefined;
}

/** Returns whether a request received no response. */
export const isNetworkError = (error: unknown): boolean => isAxiosError(error) && !error.response;

/** Words any error for the user. */
export function describeError(error: unknown): string {
  const problem = getProblem(error);
  if (problem) return describeProblem(problem);
  if (isAxiosError(error) && error.code === 'ETIMEDOUT') return t('errors.timeout');
  return t(isNetworkError(error) ? 'errors.offline' : 'errors.unexpected');
}

/** Words a problem from the text of its code, in which the problem's values are interpolated. */
export function describeProblem(problem: Problem): string {
  if (problem.shortages?.length) return problem.shortages.map(describeShortage).join('\n');
  const [fieldError] = problem.errors ?? [];
  const fieldMessage =
    problem.code === 'invalid_input' && fieldError && translateCode(`errors.${fieldError.code}`, problem);
  return fieldMessage || (translateCode(`errors.${problem.code}`, problem) ?? t('errors.unexpected'));
}

export function describeFieldError({ code }: FieldError, problem: Problem): string {
  if (problem.shortages?.length) return describeProblem(problem);
  return (
    translateCode(`fieldErrors.${code}`, problem) ??
    translateCode(`errors.${code}`, problem) ??
    t('fieldErrors.invalid')
  );
}

function describeShortage(shortage: Shortage): string {
  return t(shortage.location_code ? 'common.shortageAtLocation' : 'common.shortage', {
    item: shortage.item_name,
    location: shortage.location_code ?? '',
    available: formatQty(shortage.available_qty, shortage.unit),
    required: formatQty(shortage.required_qty, shortage.unit),
  });
}

function translateCode(key: string, problem: Problem): string | undefined {
  return i18next.t(key, { defaultValue: '', replace: problem.values }) || undefined;
}
