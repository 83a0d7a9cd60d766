import { t } from 'i18next';
import has from 'lodash/has';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { describeError, describeFieldError, getProblem } from '@/services/problem';
import { type Send, useCommand } from '@/services/use-command';

export type AnyForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** Shows a failed request on a form: each field error beside its field, and anything else as the root error. */
export function showRequestError<Values extends FieldValues, Output>(
  form: AnyForm<Values, Output>,
  error: unknown,
): void {
  const problem = getProblem(error);
  let hasFieldError = false;
  for (const fieldError of problem?.errors ?? []) {
    // A reference field is named after its record: customer_id is the form's customer.
    const name = [fieldError.field, fieldError.field.replace(/_id$/, '')].find((path) => has(form.getValues(), path));
    if (!problem || !name || name === 'version') continue;
    form.setError(
      name as Path<Values>,
      { message: describeFieldError(fieldError, problem) },
      { shouldFocus: !hasFieldError },
    );
    hasFieldError = true;
  }
  const isFieldsOnly = hasFieldError && problem?.code !== 'insufficient_stock' && problem?.status === 422;
  form.setError('root', {
    type: problem?.code,
    message: isFieldsOnly ? t('common.checkFields') : describeError(error),
  });
}

export interface Submission {
  /** Validates, then sends. */
  submit: () => void;
  isPending: boolean;
}

/** Connects a form to a write. On success the form is clean, so leaving it asks nothing. */
export function useSubmit<Values extends FieldValues, Output, Result>(
  form: AnyForm<Values, Output>,
  send: Send<Output, Result>,
  onSuccess: (result: Result) => void,
): Submission {
  const command = useCommand(send, {
    onSuccess: (result) => {
      markFormSaved(form);
      onSuccess(result);
    },
    onError: (error) => showRequestError(form, error),
  });
  const submit = () =>
    void form.handleSubmit(command.run, () => form.setError('root', { message: t('common.checkFields') }))();
  return { submit, isPending: command.isPending };
}

/** Makes the current values the form's defaults, which ends the leave guard and deletes the draft. */
export function markFormSaved<Values extends FieldValues, Output>(form: AnyForm<Values, Output>): void {
  form.reset(form.getValues());
}
