import { useEffect, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';

import { queryClient } from '@/services/query-cache';

import { mergeValues } from './merge-values';
import type { AnyForm } from './use-submit';

export interface Conflict<Values> {
  /** What this user started from, and what someone else has saved since. */
  previous: Values;
  latest: Values;
}

/**
 * After a version conflict, refetches the record and merges it into the form: each field or line that this user
 * changed keeps their input, and every other field, the version included, takes the stored value.
 */
export function useConflictMerge<Values extends FieldValues, Output>(
  form: AnyForm<Values, Output>,
  storedValues: Values | undefined,
): Conflict<Values> | undefined {
  const { errors, defaultValues, isDirty } = useFormState({ control: form.control });
  const [conflict, setConflict] = useState<Conflict<Values>>();
  const { reset, getValues } = form;
  const isRefused = errors.root?.type === 'version_conflict';
  const isOutdated = storedValues !== undefined && storedValues.version > (defaultValues as FieldValues).version;

  useEffect(() => {
    if (isRefused) void queryClient.invalidateQueries();
  }, [isRefused]);

  useEffect(() => {
    if (!isOutdated || (isDirty && !isRefused)) return;
    const previous = defaultValues as Values;
    const merged = mergeValues(previous, storedValues, getValues());
    reset(storedValues);
    if (!isDirty) return;
    reset(merged, { keepDefaultValues: true });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The merge is a one-time reaction to refetched data.
    setConflict({ previous, latest: storedValues });
  }, [isOutdated, isDirty, isRefused, storedValues, defaultValues, reset, getValues]);

  return conflict;
}
